import { checkPatternText } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { listCheckEntries } from './listCheckEntries';

it('lists a range as one entry', () => {
  const entries = listCheckEntries(checkPatternText('Row 1: sc 8 (8)\nRows 2-4: sc 8 (8)'));

  expect(entries.map(({ label }) => label)).toEqual(['Row 1', 'Rows 2–4']);
});

it('reports the issue in the last row of a range', () => {
  const entries = listCheckEntries(checkPatternText('Row 1: sc 8 (8)\nRows 2-4: sc in each st (9)'));

  expect(entries[1].issue).toMatchObject({ rowIndex: 4, expected: 8, found: 9 });
});

it('labels bare numbers as rounds when the section starts with a ring', () => {
  const entries = listCheckEntries(checkPatternText('1) 6 sc in magic ring (6)\n2) inc 6 (12)'));

  expect(entries.map(({ label }) => label)).toEqual(['Rnd 1', 'Rnd 2']);
});

it('keeps the written label of a row without a number', () => {
  const entries = listCheckEntries(checkPatternText('Row 1: sc 8 (8)\nNext row: sc 8 (8)'));

  expect(entries[1].label).toBe('Next row');
});
