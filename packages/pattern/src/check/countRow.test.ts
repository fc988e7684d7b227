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
