import { replyLanguage } from './replyLanguage';

it.each(['ok', 'Toyota Land Cruiser VXR 2021', 'oil change', '👍'])(
  'stays in Arabic after "%s"',
  (text) => {
    expect(replyLanguage('ar', text)).toBe('ar');
  },
);

it('stays in English after a single Arabic courtesy', () => {
  expect(replyLanguage('en', 'شكراً')).toBe('en');
});

it('follows a customer who goes on in the other language', () => {
  expect(replyLanguage('ar', 'Sorry, can you tell me when you are open')).toBe('en');
});

it('switches when asked to', () => {
  expect(replyLanguage('ar', 'English please')).toBe('en');
});

it('answers Arabizi in Arabic', () => {
  expect(replyLanguage(null, '3ayez a7gez seyana')).toBe('ar');
});

it('does not take digits in English for Arabizi', () => {
  expect(replyLanguage(null, 'RAV4 7seater 2moro 3pm')).toBe('en');
});
