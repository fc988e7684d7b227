import fc from 'fast-check';
import { expect, it } from 'vitest';

import { checkLines } from '../check/testing/checkLines';
import { PatternError } from '../document/patternError';
import { expandLines } from './testing/expandLines';

const PARAMETERS = { seed: 7, numRuns: 300 };

const PHRASES =
  `sc|2 dc|sc 3|inc|dec|dc3tog|sl st|V-st|picot|fsc 2|ch 1|ch 3|ch 0|skip 2|skip next ch-1 sp|0|7|40 (44, 0)
|in next st|in same sp|in each st|in each ch-1 sp|in next corner|in last 2 sts|in 2nd ch from hook|in 9th ch from hook
|in top of turning ch|in center st|in ring|between next 2 groups|to last st|to next sp|around|evenly|join|turn|(|)|*|**
|x 3|rep from *|ending at **|from * to **|(counts as dc)|(shell made)|shell|dec 3 sts evenly|on the other side|BLO
|with B|and|,|,|,|,|.|(6)`.split(/\n?\|/);

const firstRow = fc.constantFrom(
  'Rnd 1: 8 sc in MR',
  'Rnd 1: Ch 3, dc in MR, ch 1, [2 dc in ring, ch 1] 3 times, join',
  'Row 1: Ch 9, sc in 2nd ch from hook and in each ch, turn',
  'Row 1: Ch 9',
);
const rowText = fc
  .array(fc.constantFrom(...PHRASES), { maxLength: 16, size: 'max' })
  .map((phrases) => phrases.join(' '));
const patternLines = fc
  .tuple(firstRow, rowText, rowText)
  .map(([first, second, third]) => [
    first,
    `${first.slice(0, 3)} 2: ${second} sc`,
    `${first.slice(0, 3)} 3: ${third} sc`,
  ]);

/** Returns no rows for a pattern beyond the input limits. */
function expandAllRows(lines) {
  try {
    checkLines(lines);
    const { workedRows, expandRow } = expandLines(lines);
    return workedRows.map((_, index) => expandRow(index));
  } catch (error) {
    expect(error).toBeInstanceOf(PatternError);
    return [];
  }
}

it('lists exactly as many counted stitches as the count, for any sequence of phrases', () => {
  fc.assert(
    fc.property(patternLines, (lines) => {
      for (const { stitches, producedCount } of expandAllRows(lines).filter(({ isReadable }) => isReadable)) {
        expect(stitches.filter(({ isCounted }) => isCounted)).toHaveLength(producedCount);
      }
    }),
    PARAMETERS,
  );
});

it('targets only stitches that exist already, for any sequence of phrases', () => {
  fc.assert(
    fc.property(patternLines, (lines) => {
      const invalidTargets = expandAllRows(lines).flatMap(({ stitches }, rowIndex, rows) =>
        stitches.filter(({ target }, stitchIndex) => {
          const limit = target.rowOffset === 0 ? stitchIndex : (rows[rowIndex - 1]?.stitches.length ?? 0);
          return target.indexes.some((index) => !(index >= 0 && index < limit));
        }),
      );

      expect(invalidTargets).toEqual([]);
    }),
    PARAMETERS,
  );
});

const AMBIGUOUS_ROWS = [
  'Next row: Ch 2, hdc in each st across, turn.',
  'Next row: Ch 2, hdc in same st, hdc across, turn.',
  'Next row: Ch 3, 2 dc in first st, dc across, turn.',
  'Next row: Ch 1, *sc, inc; rep from * 2 times, sc to end, turn.',
  'Next row: Sl st in first 2 sts, sc across, turn.',
  'Rep last row 2 more times.',
  'Rep last row until you have 24 sts.',
];

it('gives every row the count of the checker, when a later total decides between interpretations', () => {
  const middleRows = fc.array(fc.constantFrom(...AMBIGUOUS_ROWS), { maxLength: 4 });
  fc.assert(
    fc.property(middleRows, fc.integer({ min: 16, max: 24 }), (rows, statedCount) => {
      const lines = [
        'Ch 20.',
        'Row 1: Hdc in 3rd ch from hook and in each ch, turn.',
        ...rows,
        `Next row: Ch 1, sc across (${statedCount})`,
      ];
      const { workedRows, expandRow } = expandLines(lines);
      const expandedCounts = workedRows.flatMap(({ repeatStepId }, index) =>
        repeatStepId === null ? [expandRow(index).producedCount] : [],
      );
      const checkedCounts = checkLines(lines).rows.map(
        ({ producedCount }, index) => producedCount ?? expandedCounts[index],
      );
      expect(expandedCounts).toEqual(checkedCounts);
    }),
    PARAMETERS,
  );
});
