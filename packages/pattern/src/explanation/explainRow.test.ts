import fc from 'fast-check';
import { expect, it } from 'vitest';

import { explainRow } from './explainRow';

function getChip(rowText, chipText, options) {
  return explainRow(rowText, options).chips.find(({ text }) => text === chipText);
}

it('splits a bracket repeat into chips', () => {
  const { chips } = explainRow('[sc, inc] × 6 (18)');

  expect(chips.map(({ text, explanation }) => [text, explanation.title])).toEqual([
    ['[', 'Brackets'],
    ['sc', 'Single crochet'],
    ['inc', 'Increase'],
    [']', 'Brackets'],
    ['× 6', 'Repeat'],
    ['(18)', 'Stitch total'],
  ]);
});

it('separates a stitch from its placements', () => {
  const { chips } = explainRow('sc in 2nd ch from hook and in each ch across, turn');

  expect(chips.map(({ text }) => text)).toEqual(['sc', 'in 2nd ch from hook', 'in each ch across', 'turn']);
});

it('distinguishes the brackets of a group from those of a repeat', () => {
  expect(getChip('(2 dc, ch 1, 2 dc) in next st', '(').explanation.title).toBe('All in one place');
});

it('gives unknown text a chip', () => {
  expect(getChip('sc 3, zigzag 2', 'zigzag 2').kind).toBe('unknown');
});

it('explains an increase with the stitch of its row', () => {
  expect(getChip('hdc 2, inc', 'inc').explanation.steps[0]).toBe('Work 1 half double crochet in the next stitch.');
});

it('explains a UK dc as the short stitch', () => {
  expect(getChip('dc 6', 'dc 6', { termsStyle: 'UK' }).explanation.stitch.id).toBe('sc');
});

it.each([
  [
    '[sc, inc] × 6 (18)',
    'Do this 6 times: work 1 single crochet in the next stitch, then work 2 single crochet in the next stitch. You should end with 18 stitches.',
  ],
  ['sc 8', 'Work 1 single crochet in each of the next 8 stitches.'],
  ['2 hdc in each of next 3 sts', 'Work 2 half double crochet in each of the next 3 stitches.'],
  ['sc2tog over next 2 sts', 'Work 2 stitches together as one single crochet.'],
  ['dc3tog in next st', 'Work 3 double crochet closed together in the next stitch.'],
  ['FPdc around next st', 'Work 1 front post double crochet around the next stitch.'],
  ['mr of 7 sc', 'Make a magic ring, then work 7 single crochet in the ring.'],
  ['inc (12)', 'Work 2 single crochet in each stitch to the end. You should end with 12 stitches.'],
  [
    'Ch 3 (counts as dc), skip 2 sts',
    'Make 3 chains (count that chain as 1 double crochet), then skip the next 2 stitches.',
  ],
  ['hdc to last 3 sts', 'Work 1 half double crochet in each stitch until 3 stitches are left.'],
])('describes %s', (text, expectedDescription) => {
  expect(explainRow(text).description).toBe(expectedDescription);
});

it.each([
  [undefined, '5 or 6 times in all, whichever fits your stitches'],
  [10, '5 times in all'],
  [12, '6 times in all'],
])('resolves an ambiguous repeat after %s stitches', (previousCount, expectedCount) => {
  const chip = getChip('*sc, inc; rep from * 5 times', 'rep from * 5 times', { previousCount });

  expect(chip.explanation.summary).toBe(`Work the repeated part ${expectedCount}.`);
});

it('returns ordered chips that do not overlap, for any sequence of terms', () => {
  const terms = 'sc|2 dc|inc|ch 3|in next st|around|skip 2|[|]|(|)|*|x 3|rep from *|(12)|BLO|join|zigzag|,|.'.split(
    '|',
  );
  const rowTexts = fc.array(fc.constantFrom(...terms), { maxLength: 8 }).map((words) => words.join(' '));

  fc.assert(
    fc.property(rowTexts, (text) => {
      const { chips } = explainRow(text);
      return chips.every((chip, index) => chip.start >= (chips[index - 1]?.end ?? 0));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
