import { detectLanguage, languageAfter } from './language';

it.each([
  ['Land Cruiser 2025 موجودة؟', 'ar'],
  ['شوف https://dealer.example/cars/new/patrol/white', 'ar'],
  ['Hello, my name is أحمد and I need a service', 'en'],
  ['2021 👍', null],
])('reads %s as %s', (text, language) => {
  expect(detectLanguage(text)).toBe(language);
});

it('keeps an Arabic chat Arabic after an English model name', () => {
  expect(languageAfter('ar', 'Toyota Land Cruiser 2021')).toBe('ar');
});

it('moves a chat to English after an English sentence', () => {
  expect(languageAfter('ar', 'Can we continue in English?')).toBe('en');
});

it('moves a chat to Arabic after one Arabic word', () => {
  expect(languageAfter('en', 'مرحبا')).toBe('ar');
});
