import { foldText, shorten } from './text';

it.each([
  ['أَحْمَد', 'احمد'],
  ['فاطمـــة', 'فاطمه'],
  ['ليلى', 'ليلي'],
  ['  JOSÉ  ٨۵ ', 'jose 85'],
])('folds %s to %s', (typed, folded) => {
  expect(foldText(typed)).toBe(folded);
});

it('shortens without splitting an emoji', () => {
  expect(shorten('🚗🚗🚗🚗', 3)).toBe('🚗🚗…');
});
