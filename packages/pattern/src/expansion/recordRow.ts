import type { CountedRow } from '../counting/countStitches';
import { createUnknownTarget } from '../counting/Cursor';
import { recordStitches } from '../counting/executeRow';
import { isSlot } from '../counting/fabric';
import { INITIAL_CONTEXT } from '../counting/rowContext';
import { RowOutput } from '../counting/RowOutput';
import type { ExpandedStitch, StitchRun, StitchTarget } from './expandedRow';

/** The stitches of a row. A target in the previous row is still an index into that row's slots. */
export interface Recording {
  stitches: ExpandedStitch[];
  runs: StitchRun[];
  /** The color of the stitches before the row names one. */
  startColorKey: string | null;
}

/** Records the fabric that the stated totals of an unreadable row describe. */
function recordPlaceholders({ nextContexts: [context = INITIAL_CONTEXT] }: CountedRow): RowOutput {
  const output = new RowOutput(true);
  output.colorKey = context.colorKey;
  output.startRun(null, context.baseStitch);
  for (const { isChain } of context.fabric?.getSlots() ?? []) {
    if (isChain) {
      output.addSpace(1, false);
    } else {
      output.addCounted(context.baseStitch, 'fabric', createUnknownTarget());
    }
  }
  return output;
}

export function recordRow(row: CountedRow): Recording {
  const { stitches, runs } = row.assessment ? recordStitches(row.assessment.execution) : recordPlaceholders(row);
  return {
    stitches,
    runs: runs.filter(({ stitchCount }) => stitchCount > 0),
    startColorKey: row.assessment?.context.colorKey ?? null,
  };
}

/** Returns the stitches of `recording` with their colors, and with targets that index the stitches of `previous`. */
export function resolveStitches(recording: Recording, previous: Recording | undefined): ExpandedStitch[] {
  const stitchIndexes: number[] = [];
  previous?.stitches.forEach((stitch, index) => {
    if (isSlot(stitch)) {
      stitchIndexes.push(index);
    }
  });
  const resolveTarget = (target: StitchTarget): StitchTarget => {
    const indexes = target.indexes.map((slotIndex) => stitchIndexes[slotIndex]).filter((index) => index !== undefined);
    return indexes.length === target.indexes.length
      ? { kind: target.kind, rowOffset: 1, indexes }
      : createUnknownTarget();
  };
  return recording.stitches.map(({ stitch, role, isCounted, run, repeats, colorKey, loop, target }) => ({
    stitch,
    role,
    isCounted,
    run,
    repeats,
    colorKey: colorKey ?? recording.startColorKey,
    loop,
    target: target.rowOffset === 1 ? resolveTarget(target) : target,
  }));
}
