import type { NodeGroup, RowStructure } from '../../graph/stitchGraph';
import { getItem, getLastItem } from '../../math/lists';
import { type FramePosition, unwrapAlong } from './frame';

/** A group of nodes, and the part of the row below that it is worked into. */
export interface Anchor extends NodeGroup {
  /** In working order. */
  bases: FramePosition[];
  /** The middle of `bases`. */
  along: number;
  /** The resistance of the group to being moved away from `along`. */
  weight: number;
}

/** Returns one anchor for each group. In a round, `along` keeps increasing past the end of the period. */
export function findAnchors(
  { nodes, groups }: RowStructure,
  basePositions: readonly FramePosition[],
  period: number | null,
): Anchor[] {
  let previousAlong = 0;
  return groups.map(({ firstIndex, lastIndex }) => {
    let bases = getItem(nodes, firstIndex).baseIndexes.map((index) => getItem(basePositions, index));
    if (period !== null) {
      const reference = unwrapAlong(getItem(bases, 0).along, previousAlong + period / 4, period);
      bases = bases.map(({ along, level }) => ({ along: unwrapAlong(along, reference, period), level }));
    }
    if (bases.length > 1) bases.sort((first, second) => first.along - second.along);
    previousAlong = (getItem(bases, 0).along + getLastItem(bases).along) / 2;
    return { firstIndex, lastIndex, bases, along: previousAlong, weight: 1 };
  });
}

export function getGroupCenter({ firstIndex, lastIndex }: NodeGroup, alongs: readonly number[]): number {
  return (getItem(alongs, firstIndex) + getItem(alongs, lastIndex)) / 2;
}
