import { type ExpandedRow, parseRow, type Step, type StitchRun } from '@crochet/pattern';

import { type Cursor, getCurrentStep, isAfterLastRow } from './cursor';
import type { RowSequence } from './RowSequence';

/** What one tap completes: one written stitch (an increase is one), or a whole run such as "sc 8". */
export type TapUnit = 'stitch' | 'run';

/** The entries `row.stitches[startIndex]` to `row.stitches[endIndex - 1]`, all of `run`. */
export interface StitchFocus {
  kind: 'stitches';
  sequence: RowSequence;
  row: ExpandedRow;
  run: StitchRun;
  startIndex: number;
  endIndex: number;
}

/** What the user does next. */
export type Focus =
  | { kind: 'step'; step: Step }
  | StitchFocus
  /** A row of a blank project, or one that the engine cannot read. `stitchCount` is its stated total. */
  | { kind: 'manual'; stitchCount: number | null }
  | { kind: 'complete' };

export function getFocus(cursor: Cursor, tapUnit: TapUnit): Focus {
  const step = getCurrentStep(cursor);
  if (step) {
    return { kind: 'step', step };
  }
  if (isAfterLastRow(cursor)) {
    return { kind: 'complete' };
  }
  const { sequence } = cursor;
  const row = sequence?.expandRow(cursor.workedRowIndex);
  const stitchFocus = sequence && row?.isReadable ? getStitchFocus(sequence, row, cursor.stitchIndex, tapUnit) : null;
  return stitchFocus ?? { kind: 'manual', stitchCount: sequence && row ? getManualStitchCount(sequence, row) : null };
}

/** Without a stated total, `stitches` only assumes the count of the previous row. */
function getManualStitchCount({ pattern }: RowSequence, { sourceText, stitches }: ExpandedRow): number | null {
  const { totals } = parseRow(sourceText, { termsStyle: pattern.termsStyle });
  return totals.length > 0 && stitches.length > 0 ? stitches.length : null;
}

/** Skips a foundation chain that is written in the step before the row, since the user has worked it in that step. */
export function getFirstStitchIndex(row: ExpandedRow): number {
  const firstWrittenRun = row.runs.find(({ span }) => span !== null);
  return firstWrittenRun && row.stitches[0]?.role === 'foundation' ? firstWrittenRun.firstStitchIndex : 0;
}

function getStitchFocus(
  sequence: RowSequence,
  row: ExpandedRow,
  completedCount: number,
  tapUnit: TapUnit,
): StitchFocus | null {
  // A correction can make the row shorter than `completedCount`.
  const stitchIndex = Math.min(Math.max(completedCount, getFirstStitchIndex(row)), row.stitches.length - 1);
  const run = row.stitches[stitchIndex]?.run;
  if (!run) {
    return null;
  }
  const runEndIndex = run.firstStitchIndex + run.stitchCount;
  const entryCount = countEntriesPerStitch(row, run);
  const startIndex = stitchIndex - ((stitchIndex - run.firstStitchIndex) % entryCount);
  const endIndex = tapUnit === 'run' ? runEndIndex : Math.min(startIndex + entryCount, runEndIndex);
  return { kind: 'stitches', sequence, row, run, startIndex, endIndex };
}

/** Returns the number of `row.stitches` that one written stitch of `run` makes: 2 for inc, 5 for a five-dc shell. */
function countEntriesPerStitch(row: ExpandedRow, { stitch, firstStitchIndex, stitchCount }: StitchRun): number {
  if (stitch.group === 'increase') {
    return stitch.producedCount ?? 1;
  }
  if (stitch.id !== 'shell' && stitch.id !== 'vst') {
    return 1;
  }
  const entries = row.stitches.slice(firstStitchIndex, firstStitchIndex + stitchCount);
  const targetCount = new Set(entries.flatMap(({ target }) => target.indexes[0] ?? [])).size;
  return Math.ceil(stitchCount / Math.max(1, targetCount));
}
