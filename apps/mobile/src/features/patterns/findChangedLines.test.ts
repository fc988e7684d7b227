import { randomUUID } from 'node:crypto';

import { importPattern } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { findChangedLines } from './findChangedLines';
import { listInstructionLines } from './listInstructionLines';

function listLines(rows) {
  return listInstructionLines(
    importPattern(['Rnd 1: 6 sc in MR (6)', ...rows].join('\n'), { createId: randomUUID }),
    'cm',
  );
}

it.each([
  ['an edited row', ['Rnd 2: sc BLO 6 (6)', 'Rnd 3: inc x 6 (12)'], ['Rnd 2']],
  ['a longer range, and not the renumbered row after it', ['Rnds 2-4: sc 6 (6)', 'Rnd 5: inc x 6 (12)'], ['Rnds 2-4']],
  ['a second copy of a row', ['Rnd 2: sc 6 (6)', 'Rnd 3: sc 6 (6)', 'Rnd 4: inc x 6 (12)'], ['Rnd 3']],
])('marks %s', (_name, rows, expectedLabels) => {
  const changedLines = findChangedLines(listLines(rows), listLines(['Rnd 2: sc 6 (6)', 'Rnd 3: inc x 6 (12)']));
  expect([...changedLines].map(({ label }) => label)).toEqual(expectedLabels);
});
