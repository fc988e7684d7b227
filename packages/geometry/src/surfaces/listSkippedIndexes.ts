import { isUncountedTurningChain, type RowStructure } from '../graph/stitchGraph';

/** Returns the indexes of the nodes of `below` that no node of `structure` is worked into. */
export function listSkippedIndexes({ nodes, groups }: RowStructure, below: RowStructure): number[] {
  if (groups.length === 0) return [];
  const usedFlags = new Uint8Array(below.nodes.length);
  nodes.forEach(({ baseIndexes }) => baseIndexes.forEach((index) => (usedFlags[index] = 1)));
  const skippedIndexes: number[] = [];
  below.nodes.forEach((node, index) => {
    if (!usedFlags[index] && !isUncountedTurningChain(node)) skippedIndexes.push(index);
  });
  return skippedIndexes;
}
