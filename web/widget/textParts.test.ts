import * as fc from 'fast-check';

import { splitText } from './textParts';

const partsOf = (kind: string, message: string) =>
  splitText(message).flatMap((part) => (part.kind === kind ? [part.text] : []));

it('keeps the groups of a phone number together inside Arabic', () => {
  expect(partsOf('number', 'اتصل على +971 50 000 0123 اليوم')).toEqual(['+971 50 000 0123']);
});

it('leaves the end of the sentence out of a link', () => {
  expect(partsOf('link', 'See https://dealer.example/patrol?trim=2.')).toEqual([
    'https://dealer.example/patrol?trim=2',
  ]);
});

it('links to web pages only', () => {
  expect(partsOf('link', 'javascript:alert(1) data:text/html,hi')).toEqual([]);
});

it('loses no character', () => {
  const message = fc
    .array(fc.oneof(fc.string(), fc.webUrl(), fc.nat()))
    .map((words) => words.join(' '));

  fc.assert(
    fc.property(message, (text) => {
      expect(
        splitText(text)
          .map((part) => part.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 4 },
  );
});
