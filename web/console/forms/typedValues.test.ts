import { wholeNumber } from './typedValues';

it.each(['239900', ' 239,900 ', '239 900', '٢٣٩٬٩٠٠', '۲۳۹۹۰۰'])(
  'reads "%s" as 239900',
  (typed) => {
    expect(wholeNumber(typed)).toBe(239_900);
  },
);

it.each(['239.900', '239,90', '240k', '-5'])('does not guess at "%s"', (typed) => {
  expect(wholeNumber(typed)).toBeNaN();
});

it('reads an empty field as no number, not as zero', () => {
  expect(wholeNumber(' ')).toBeNull();
});
