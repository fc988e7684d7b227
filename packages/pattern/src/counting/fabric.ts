import type { ExpandedStitch, StitchTarget } from '../expansion/expandedRow';
import { STITCHES, type StitchDefinition } from '../stitches/stitchTable';

/** A position along the top of a row that the next row can be worked into: a stitch, or one chain of a space. */
export interface Slot {
  stitch: StitchDefinition;
  /** The shell that this dc belongs to. */
  writtenStitch: StitchDefinition;
  isChain: boolean;
  /** True for a turning chain that counts as `stitch`. */
  isTurningChain?: boolean;
  /** Stitches that share a position share this object. */
  target: StitchTarget | null;
}

/** The top edge of a finished row. */
export interface Fabric {
  /** The row's total. */
  stitchCount: number;
  slotCount: number;
  hasChains: boolean;
  /** The distinct stitches of the row. Empty when only a stated total is known. */
  stitches: readonly StitchDefinition[];
  /** True when the last slot is next to the first. */
  isRound: boolean;
  /** True for a row of chains only. */
  isFoundation: boolean;
  /** In working order. Computed on demand, since most rows need only the counts of the row below. */
  getSlots: () => readonly Slot[];
}

export function memoize<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** True for a chain of a space, and for the stitch that replaces a round's last chains. */
function isSpacePart({ role, stitch }: ExpandedStitch): boolean {
  return role === 'spaceChain' || (role === 'join' && stitch.height > 0);
}

export function isSlot(stitch: ExpandedStitch): boolean {
  return stitch.isCounted || isSpacePart(stitch);
}

/** `chainStitch` is the stitch that a counting turning chain replaces. */
export function listSlots(stitches: readonly ExpandedStitch[], chainStitch: StitchDefinition): Slot[] {
  return stitches.filter(isSlot).map((entry) => ({
    stitch: entry.role === 'turningChain' ? chainStitch : entry.stitch,
    writtenStitch: entry.run.stitch,
    isChain: isSpacePart(entry),
    isTurningChain: entry.role === 'turningChain',
    target: entry.target.kind === 'none' ? null : entry.target,
  }));
}

/** Creates the fabric of a row of which only the totals are known. Its spaces are assumed to be evenly spread. */
export function createAssumedFabric(stitchCount: number, spaceCount = 0, chainLength = 1): Fabric {
  const stitchSlot: Slot = { stitch: STITCHES.sc, writtenStitch: STITCHES.sc, isChain: false, target: null };
  const chainSlot: Slot = { stitch: STITCHES.ch, writtenStitch: STITCHES.ch, isChain: true, target: null };
  // A round ends with a space, and a flat row with stitches.
  const runCount = spaceCount > 0 && stitchCount % spaceCount === 0 ? spaceCount : spaceCount + 1;
  const getRunEnd = (runIndex: number): number => Math.round(((runIndex + 1) * stitchCount) / runCount);
  const listRunSlots = (runIndex: number): Slot[] => [
    ...Array<Slot>(getRunEnd(runIndex) - getRunEnd(runIndex - 1)).fill(stitchSlot),
    ...Array<Slot>(runIndex < spaceCount ? chainLength : 0).fill(chainSlot),
  ];
  return {
    stitchCount,
    slotCount: stitchCount + spaceCount * chainLength,
    hasChains: spaceCount > 0,
    stitches: [],
    isRound: false,
    isFoundation: false,
    getSlots: memoize(() => Array.from({ length: runCount }, (_, runIndex) => listRunSlots(runIndex)).flat()),
  };
}

export function hasSameCounts(a: Fabric, b: Fabric): boolean {
  return (
    a.stitchCount === b.stitchCount &&
    a.slotCount === b.slotCount &&
    a.hasChains === b.hasChains &&
    a.isRound === b.isRound &&
    a.isFoundation === b.isFoundation &&
    a.stitches.length === b.stitches.length &&
    a.stitches.every((stitch) => b.stitches.includes(stitch))
  );
}

export function hasSameSlots(a: Fabric, b: Fabric): boolean {
  const otherSlots = b.getSlots();
  const sharesTarget = (slots: readonly Slot[], index: number): boolean =>
    slots[index]?.target === slots[index + 1]?.target;
  return a
    .getSlots()
    .every(
      ({ stitch, writtenStitch }, index, slots) =>
        stitch === otherSlots[index]?.stitch &&
        writtenStitch === otherSlots[index].writtenStitch &&
        sharesTarget(slots, index) === sharesTarget(otherSlots, index),
    );
}
