import fc from 'fast-check';
import { expect, it } from 'vitest';

import { explainRow } from './explainRow';

function getChip(rowText, chipText, options) {
  return explainRow(rowText, options).chips.find(({ text }) => text === chipText);
}

function listStepTexts(steps) {
  return steps.flatMap(({ text, substeps }) => (substeps.length > 0 ? [text, listStepTexts(substeps)] : text));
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

it('says that a stitch of a group shares its position', () => {
  expect(getChip('(2 dc, ch 1, 3 dc) in next st', '2 dc').explanation.summary).toMatch(
    /^Work 2 double crochet in the same place/,
  );
});

it('explains the abbreviations in a remark', () => {
  expect(getChip('sc 6, PM', 'PM').explanation.tips).toEqual(['“PM” means place a stitch marker.']);
});

it('nests the steps of a repeat', () => {
  expect(listStepTexts(explainRow('[sc, inc] × 6 (18)').steps)).toEqual([
    'Do this 6 times:',
    ['Work 1 single crochet in the next stitch.', 'Work 2 single crochet in the next stitch.'],
    'Count the row. You should have 18 stitches.',
  ]);
});

it.each([
  ['sc 8', 'Work 1 single crochet in each of the next 8 stitches.'],
  ['2 hdc in each of next 3 sts', 'Work 2 half double crochet in each of the next 3 stitches.'],
  ['3 sc in next 3 sts', 'Work 1 single crochet in each of the next 3 stitches.'],
  ['24 sc around', 'Work 1 single crochet in each of the next 24 stitches.'],
  ['sc2tog over next 2 sts', 'Work the next 2 stitches together as one single crochet.'],
  ['dc3tog in next st', 'Work 3 double crochet closed together in the next stitch.'],
  ['FPdc around next st', 'Work 1 front post double crochet around the next stitch.'],
  ['2 dc, (3 dc, ch 2) 3 times in ring', 'Work 2 double crochet in the ring.'],
  ['inc (12)', 'Work 2 single crochet in each stitch to the end.'],
  ['Ch 3 (counts as dc), skip 2 sts', 'Make 3 chains. Count the chain at the start as 1 double crochet.'],
  ['hdc to last 3 sts', 'Work 1 half double crochet in each stitch until 3 stitches are left.'],
  ['sc in every other st across', 'Work 1 single crochet in every other stitch to the end.'],
  ['inc 1 st at each end', 'Increase by 1 stitch at each end of the row.'],
  ['Rep Rows 2-5 nine times', 'Work rows 2 to 5 again, 9 times over.'],
  ['Stuff the head and add the eyes, sc 6', 'Stuff the head and add the eyes.'],
])('describes the first step of %s', (text, expectedText) => {
  expect(explainRow(text).steps[0].text).toBe(expectedText);
});

it.each(['sc, inc (18)', 'sc, inc x 6 (18)', 'sc, inc around (18)', '(sc, 2 sc) x 6 (18)'])(
  'describes %s after 12 stitches as it was counted',
  (text) => {
    expect(listStepTexts(explainRow(text, { previousCount: 12 }).steps)[1]).toEqual([
      'Work 1 single crochet in the next stitch.',
      'Work 2 single crochet in the next stitch.',
    ]);
  },
);

it('repeats only the last stitch when the row was counted that way', () => {
  expect(listStepTexts(explainRow('2 sc, inc, 3 times (8)', { previousCount: 5 }).steps)).toContain(
    'Work 2 single crochet in the next stitch. Do this 3 times.',
  );
});

it.each([
  ['sc, inc3 (4)', 'Work 3 single crochet in the next stitch.'],
  ['sc, 3 sc in same st (4)', 'Work 3 single crochet in the next stitch.'],
  ['sc, (hdc, dc) (3)', 'Work 1 half double crochet, 1 double crochet, all in the next stitch.'],
])('describes the second step of %s as it was counted', (text, expectedText) => {
  expect(explainRow(text, { previousCount: 2 }).steps[1].text).toBe(expectedText);
});

it('marks where the last pass of a repeat ends', () => {
  const { steps } = explainRow('*sc**, ch 2; rep from * 3 more times, ending last rep at **');

  expect(steps[0].substeps[1].text).toBe('The last time, stop here.');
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
