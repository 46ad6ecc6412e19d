import { inReadingOrder } from './bidi';

it('marks an Arabic line that starts with a Latin word as right-to-left', () => {
  expect(inReadingOrder('Patrol 2024 متوفرة عندكم؟', 'ar')).toBe('\u200FPatrol 2024 متوفرة عندكم؟');
});

it('marks an English line that starts with an Arabic name as left-to-right', () => {
  expect(inReadingOrder('سارة took over', 'en')).toBe('\u200Eسارة took over');
});

it('marks each line by itself', () => {
  expect(inReadingOrder('مرحبا\nPatrol متوفرة؟', 'ar')).toBe('مرحبا\n\u200FPatrol متوفرة؟');
});

it.each(['+971 50 000 0123', '050-000-0123', '(04) 000 0123', '٠٥٠ ٠٠٠ ٠١٢٣'])(
  'keeps the groups of %s in order and on one line inside Arabic',
  (number) => {
    const unbroken = number.replaceAll(' ', '\u00A0');

    expect(inReadingOrder(`رقمي ${number} شكراً`, 'ar')).toBe(`رقمي \u2066${unbroken}\u2069 شكراً`);
  },
);

it.each([
  ['عندكم Patrol 2024؟', 'ar'],
  ['Call +971 50 000 0123', 'en'],
] as const)('leaves "%s" as it is', (text, language) => {
  expect(inReadingOrder(text, language)).toBe(text);
});
