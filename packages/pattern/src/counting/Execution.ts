import { MAX_STITCHES_PER_ROW } from '../document/limits';
import type { StitchTarget } from '../expansion/expandedRow';
import { getSizeValue } from '../parser/nodes';
import type { InstructionNode, Quantity } from '../parser/syntaxTree';
import type { StitchDefinition } from '../stitches/stitchTable';
import { Cursor } from './Cursor';
import type { Choice, Interpretation } from './Interpretation';
import type { RowPlan } from './planRow';
import type { RowContext } from './rowContext';
import { createStitchLimitError, RowOutput } from './RowOutput';
import type { Track } from './Track';

export const RING_TARGET: StitchTarget = { kind: 'ring', rowOffset: 0, indexes: [] };

/** Bounds the work for a row whose repeats make no stitches, which the stitch limit would not stop. */
const MAX_PASS_COUNT = 30 * MAX_STITCHES_PER_ROW;

/** The inputs of one execution of a row. */
export interface RowSetup {
  plan: RowPlan;
  context: RowContext;
  interpretation: Interpretation;
  sizeIndex: number;
  sizeCount: number;
  isRound: boolean;
  /** True when the row is worked in the direction opposite to the previous row. */
  isTurned: boolean;
  isInRing: boolean;
  /** The previous row; `null` when it is unknown. */
  track: Track | null;
  baseStitch: StitchDefinition;
}

/** Works `nodes` in order. */
export type WorkNodes = (execution: Execution, nodes: readonly InstructionNode[]) => void;

/** The state of one pass through a row's instructions. Counting and expansion differ only in the `output`. */
export class Execution {
  readonly setup: RowSetup;
  readonly output: RowOutput;
  readonly cursor: Cursor;
  /** The resolved number of passes of each repeat. */
  readonly passCounts: [InstructionNode, number][] = [];
  /** What made the cursor's current target: the start of the row, a counting turning chain, or a stitch. */
  phase: 'start' | 'chainBase' | 'body' = 'start';
  /** True while stitches without a placement go into a ring. */
  isInRing = false;
  hasUsedChain = false;
  isOval = false;
  isRejoined = false;
  turningChainLength = 0;
  isCountable = true;
  /** True when the count rests on an assumption that the text does not confirm. */
  isGuess = false;
  dependsOnPrevious = false;
  /** True from a run of unknown length ("sc to marker") until a run to the end makes up the difference. */
  hasUnmeasuredRun = false;
  /** For an open repeat that does not fit: the slots that the nearest whole number of passes lacks, or leaves (< 0). */
  repeatShortfall = 0;
  /** The stitches of this execution, once they are listed. */
  recording: RowOutput | null;
  private readonly budget: { passCount: number };

  constructor(setup: RowSetup, output: RowOutput, cursor = new Cursor(), budget = { passCount: 0 }) {
    this.setup = setup;
    this.output = output;
    this.recording = output.isRecording ? output : null;
    this.cursor = cursor;
    this.budget = budget;
  }

  /** Returns a copy on which instructions can be tried without making stitches. */
  createTrial(): Execution {
    this.chargePasses(1);
    const trial = new Execution(this.setup, new RowOutput(false, 0), this.cursor.clone(), this.budget);
    trial.output.isRunLocked = this.output.isRunLocked;
    trial.phase = this.phase;
    trial.isInRing = this.isInRing;
    trial.isOval = this.isOval;
    return trial;
  }

  choose(choice: Choice, likelyAnswer: boolean): boolean {
    return this.setup.interpretation.choose(choice, likelyAnswer);
  }

  /** Returns the value of `quantity` for the size that is being counted; 1 when no number is written. */
  getValue(quantity: Quantity | null): number {
    if (!quantity) {
      return 1;
    }
    const { values } = quantity;
    const { sizeIndex, sizeCount } = this.setup;
    // A passage for some of the sizes has shorter lists, whose first values still belong together.
    this.isGuess ||= sizeIndex > 0 && values.length > 1 && values.length !== sizeCount;
    return getSizeValue(quantity, sizeIndex);
  }

  /**
   * Calls `workPass` for `passCount` passes. When only counts are needed and the passes do not depend on the order of
   * the slots, the second pass stands for all later ones, so that the time does not grow with the stitch count.
   */
  repeat(passCount: number, workPass: (passIndex: number) => void): void {
    const { cursor, output } = this;
    const { layoutReadCount } = cursor;
    this.chargePasses(passCount);
    for (let passIndex = 0; passIndex < passCount; passIndex++) {
      if (passIndex > 0 && !output.isRecording && cursor.layoutReadCount === layoutReadCount && !cursor.isOnChain()) {
        const { position } = cursor;
        const { weight } = output;
        output.weight *= passCount - passIndex;
        workPass(passIndex);
        output.weight = weight;
        cursor.position += (cursor.position - position) * (passCount - passIndex - 1);
        return;
      }
      workPass(passIndex);
    }
  }

  private chargePasses(passCount: number): void {
    this.budget.passCount += passCount * Math.max(1, this.output.weight);
    if (passCount > MAX_STITCHES_PER_ROW || this.budget.passCount > MAX_PASS_COUNT) {
      throw createStitchLimitError();
    }
  }
}
