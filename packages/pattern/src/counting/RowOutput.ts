import { MAX_STITCHES_PER_ROW } from '../document/limits';
import { PatternError } from '../document/patternError';
import type { ExpandedStitch, RepeatPass, StitchRole, StitchRun, StitchTarget } from '../expansion/expandedRow';
import type { Loop } from '../parser/syntaxTree';
import { STITCHES, type StitchDefinition } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';

export const NO_TARGET: StitchTarget = { kind: 'none', rowOffset: 0, indexes: [] };

/** Allows a foundation chain and a turning chain beside a row of the maximum length. */
const MAX_UNCOUNTED_STITCHES = 2 * MAX_STITCHES_PER_ROW;

export function createStitchLimitError(): PatternError {
  return new PatternError('tooManyStitches', `A row exceeds ${MAX_STITCHES_PER_ROW} stitches`);
}

/** Collects what a row makes. It always keeps the counts, and lists each stitch only when `isRecording`. */
export class RowOutput {
  readonly isRecording: boolean;
  readonly stitches: ExpandedStitch[] = [];
  readonly runs: StitchRun[] = [];
  /** The counted stitches by kind. */
  readonly stitchCounts = new Map<StitchDefinition, number>();
  producedCount = 0;
  slotCount = 0;
  spaceCount = 0;
  spaceChainCount = 0;
  /** The ch-1 spaces that `producedCount` excludes. */
  uncountedSingleChainCount = 0;
  /** The number of identical passes that the current pass stands for; 0 in a trial. Always 1 when recording. */
  weight: number;
  /** `null` until the row names a color. */
  colorKey: string | null = null;
  loop: Loop = 'both';
  repeats: readonly RepeatPass[] = [];
  /** True while the definition of a special stitch is worked, whose spans refer to another text. */
  isRunLocked = false;
  private uncountedCount = 0;

  constructor(isRecording: boolean, weight = 1) {
    this.isRecording = isRecording;
    this.weight = weight;
  }

  startRun(span: Span | null, stitch: StitchDefinition): void {
    if (!this.isRecording || this.isRunLocked) {
      return;
    }
    if (this.runs.at(-1)?.stitchCount === 0) {
      this.runs.pop();
    }
    const firstStitchIndex = this.stitches.length;
    this.runs.push({ span: span && { start: span.start, end: span.end }, stitch, firstStitchIndex, stitchCount: 0 });
  }

  /** Adds a stitch of the total. `countedAs` is the dc that the top of a turning chain stands for. */
  addCounted(stitch: StitchDefinition, role: StitchRole, target: StitchTarget, countedAs = stitch): void {
    this.producedCount += this.weight;
    this.slotCount += this.weight;
    this.stitchCounts.set(countedAs, (this.stitchCounts.get(countedAs) ?? 0) + this.weight);
    this.record(stitch, role, target, true);
  }

  addUncounted(stitch: StitchDefinition, role: StitchRole, target: StitchTarget): void {
    this.uncountedCount += this.weight;
    this.record(stitch, role, target, false);
  }

  addChains(count: number, role: 'turningChain' | 'foundation'): void {
    for (let index = 0; index < count && this.weight > 0; index++) {
      this.addUncounted(STITCHES.ch, role, NO_TARGET);
    }
  }

  addSpace(chainCount: number, isCounted: boolean): void {
    this.spaceCount += chainCount > 0 ? this.weight : 0;
    this.spaceChainCount += chainCount * this.weight;
    this.uncountedSingleChainCount += chainCount === 1 && !isCounted ? this.weight : 0;
    for (let index = 0; index < chainCount && this.weight > 0; index++) {
      if (isCounted) {
        this.addCounted(STITCHES.ch, 'spaceChain', NO_TARGET);
      } else {
        this.slotCount += this.weight;
        this.addUncounted(STITCHES.ch, 'spaceChain', NO_TARGET);
      }
    }
  }

  private record(stitch: StitchDefinition, role: StitchRole, target: StitchTarget, isCounted: boolean): void {
    if (this.producedCount > MAX_STITCHES_PER_ROW || this.uncountedCount > MAX_UNCOUNTED_STITCHES) {
      throw createStitchLimitError();
    }
    const run = this.isRecording ? this.runs.at(-1) : undefined;
    if (run) {
      const { repeats, colorKey } = this;
      const loop = role === 'fabric' ? this.loop : 'both';
      run.stitchCount += 1;
      this.stitches.push({ stitch, role, isCounted, run, repeats, colorKey, loop, target });
    }
  }
}
