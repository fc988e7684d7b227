import { expect, it } from 'vitest';

import { countRow } from './countRow';

it('counts a fixed row without a previous count', () => {
  expect(countRow('[sc, inc] × 6 (18)')).toMatchObject({ producedCount: 18, consumedCount: 12, finding: null });
});

it('has no count for an open-ended row without a previous count', () => {
  expect(countRow('sc in each st around (18)')).toMatchObject({ producedCount: null, statedCount: 18, finding: null });
});

it('resolves the passes of an open repeat from the previous count', () => {
  const { parseResult, passCounts } = countRow('*sc, inc; rep from * around', { previousCount: 14 });

  expect(passCounts.get(parseResult.nodes[0])).toBe(7);
});

it('checks the row against the previous count', () => {
  expect(countRow('6 dec', { previousCount: 14 }).finding).toMatchObject({ expected: 14, found: 12 });
});

it.each([
  ['Ch 1, sc in each dc and ch-1 sp across, turn (19)', 10],
  ['sc in each sc and ch across (20)', 16],
  ['sc in next 16 sc, sc in next 4 ch (20)', 16],
  ['Ch 5, turn, sc in 2nd ch from hook and in each ch and sc across (20)', undefined],
])('reports nothing for "%s", which is worked into more than the %s known stitches', (text, previousCount) => {
  expect(countRow(text, { previousCount }).finding).toBeNull();
});

it('returns how each ambiguity was resolved', () => {
  const { answers } = countRow('(sc, 2 sc) x 4', { previousCount: 8, unit: 'round' });
  expect(answers.get('pairIsIncrease')).toBe(true);
});

it('does not work a stitch into the position of a marker', () => {
  expect(countRow('Work 9 sc in ring. Place Marker (PM) on last stitch.').producedCount).toBe(9);
});
