import { getItem } from '../chart/numbers';
import { isUncountedTurningChain, type RowStructure } from '../graph/stitchGraph';

/** Returns the indexes of the nodes of `below` that no node of `structure` is worked into. */
export function listSkippedIndexes(structure: RowStructure, below: RowStructure): number[] {
  const usedIndexes = new Set(structure.nodes.flatMap(({ baseIndexes }) => baseIndexes));
  if (usedIndexes.size === 0) return [];
  return [...below.nodes.keys()].filter(
    (index) => !usedIndexes.has(index) && !isUncountedTurningChain(getItem(below.nodes, index)),
  );
}
