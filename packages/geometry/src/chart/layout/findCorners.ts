import { haveSameBase } from '../../graph/buildRowStructure';
import type { GraphRow, NodeGroup, RowStructure } from '../../graph/stitchGraph';
import { getItem } from '../../math/lists';

/** The groups at one corner: two where a round starts and ends in it, otherwise one. */
export type Corner = NodeGroup[];

const MIN_CORNER_NODE_COUNT = 3;
/** A corner is at least this fraction of the widest group of its round. */
const MIN_CORNER_SHARE = 0.7;
const MIN_CORNER_COUNT = 3;
const MAX_CORNER_COUNT = 8;

/** Returns the widest groups of a row, if they are wide enough to turn a corner. */
function findWidestGroups({ nodes, groups }: RowStructure): Corner[] {
  const candidates = groups.map((group) => ({ corner: [group], nodeCount: group.lastIndex - group.firstIndex + 1 }));
  const first = groups[0];
  const last = groups.at(-1);
  if (
    first &&
    last &&
    first !== last &&
    haveSameBase(getItem(nodes, first.firstIndex), getItem(nodes, last.firstIndex))
  ) {
    candidates.pop();
    candidates[0] = { corner: [first, last], nodeCount: first.lastIndex + 1 + nodes.length - last.firstIndex };
  }
  const maxNodeCount = candidates.reduce((maximum, { nodeCount }) => Math.max(maximum, nodeCount), 0);
  const minNodeCount = Math.max(MIN_CORNER_NODE_COUNT, maxNodeCount * MIN_CORNER_SHARE);
  return candidates.filter(({ nodeCount }) => nodeCount >= minNodeCount).map(({ corner }) => corner);
}

export function getCornerBaseIndexes({ nodes }: RowStructure, corner: Corner): readonly number[] {
  return getItem(nodes, getItem(corner, 0).firstIndex).baseIndexes;
}

function containsNode([first, last]: Corner, nodeIndex: number): boolean {
  if (!first) return false;
  if (last) return nodeIndex <= first.lastIndex || nodeIndex >= last.firstIndex;
  return nodeIndex >= first.firstIndex && nodeIndex <= first.lastIndex;
}

/**
 * Returns the corners of each round. Wide groups are corners when they are stacked in consecutive rounds, which
 * distinguishes them from petals and shells, or when four of them finish a motif.
 */
export function findCorners(rounds: readonly GraphRow[]): Corner[][] {
  const candidates = rounds
    .map(({ structure }) => findWidestGroups(structure))
    .map((corners) => (corners.length >= MIN_CORNER_COUNT && corners.length <= MAX_CORNER_COUNT ? corners : []));
  const isStacked = (index: number): boolean => {
    const corners = candidates[index] ?? [];
    const cornersBelow = candidates[index - 1] ?? [];
    const isOnCorner = (corner: Corner): boolean => {
      const baseIndex = getItem(getCornerBaseIndexes(getItem(rounds, index).structure, corner), 0);
      return cornersBelow.some((cornerBelow) => containsNode(cornerBelow, baseIndex));
    };
    return corners.length === cornersBelow.length && corners.every(isOnCorner);
  };
  return candidates.map((corners, index) => {
    const finishesSquare = corners.length === 4 && index === rounds.length - 1;
    return isStacked(index) || isStacked(index + 1) || finishesSquare ? corners : [];
  });
}
