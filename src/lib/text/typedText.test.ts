import fc from 'fast-check';

import { clipEdit, lengthOf, tidyLine, tidyParagraphs } from './typedText';

const FAMILY = '👨‍👩‍👧';

it.each([
  ['  Harbor \n\t run\u00a0', 'Harbor run'],
  [' \u200b ', ''],
  ['a\0b', 'a b'],
  ['x'.repeat(79) + '🛹🛹', 'x'.repeat(79) + '🛹'],
  ['x'.repeat(79) + '🇩🇪', 'x'.repeat(79)],
  ['x'.repeat(77) + FAMILY, 'x'.repeat(77)],
])('tidies the title %j', (typed, title) => {
  expect(tidyLine(typed, 80)).toBe(title);
});

it('keeps the lines of a note', () => {
  expect(tidyParagraphs('\n wet\n\nleaves \n', 2000)).toBe('wet\n\nleaves');
});

it('cuts what is pasted into a full field, not what was there', () => {
  expect(clipEdit('abcdef', 'abcXYZdef', 7)).toBe('abcXdef');
  expect(clipEdit('abcdef', 'Xabcdef', 6)).toBe('abcdef');
  expect(clipEdit('', 'x'.repeat(5_000_000), 40)).toHaveLength(40);
});

it('never exceeds the limit or splits a character', () => {
  const characters = fc.array(fc.constantFrom('a', 'ü', 'u\u0308', '🛹', '🇩🇪', '👍🏽', FAMILY), { maxLength: 30 });
  fc.assert(
    fc.property(characters, fc.nat(20), (typed, limit) => {
      const kept = clipEdit('', typed.join(''), limit);
      const fitting = ['', ...typed.map((_, index) => typed.slice(0, index + 1).join(''))];
      expect(kept).toBe(fitting.findLast((text) => lengthOf(text) <= limit));
    }),
    { seed: 1 },
  );
});
