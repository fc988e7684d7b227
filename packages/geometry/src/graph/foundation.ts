import type { ExpandedStitch } from '@crochet/pattern';

import { groupNodes } from './buildRowStructure';
import type { Fabric, GraphNode, RowStructure } from './stitchGraph';

function isFoundationPart({ stitch, role }: ExpandedStitch): boolean {
  return stitch.id === 'ch' || stitch.id === 'mr' || role === 'join';
}

/** True for a row such as "Ch 20" or "Ch 4, join to form a ring". */
export function isFoundationOnly(stitches: readonly ExpandedStitch[]): boolean {
  return stitches.length > 0 && stitches.every(isFoundationPart);
}

/** Returns the number of leading stitches that a first row is worked into. Chains skipped at the hook are excluded. */
export function getFoundationLength(stitches: readonly ExpandedStitch[]): number {
  const leadingCount = stitches.findIndex(
    ({ stitch, role }) => !(stitch.id === 'mr' || role === 'join' || (role === 'foundation' && stitch.id === 'ch')),
  );
  const lastTargetIndex = stitches
    .filter(({ role, target }) => role !== 'join' && target.rowOffset === 0 && target.kind === 'stitch')
    .flatMap(({ target }) => target.indexes)
    .reduce((maximum, index) => (index < leadingCount ? Math.max(maximum, index) : maximum), -1);
  const isJoined = stitches[leadingCount - 1]?.role === 'join';
  return lastTargetIndex === -1 || isJoined ? Math.max(0, leadingCount) : lastTargetIndex + 1;
}

export function buildFoundationStructure(stitches: readonly ExpandedStitch[]): RowStructure {
  const nodes: GraphNode[] = [];
  const nodeIndexes = stitches.map(({ stitch, loop, colorKey, isCounted }, stitchIndex) => {
    if (stitch.id === 'ch') {
      const position = { stitchIndex, stitchCount: 1 };
      nodes.push({
        kind: 'chain',
        stitch,
        loop,
        colorKey,
        isCounted,
        ...position,
        targetKind: 'none',
        baseIndexes: [],
      });
    }
    return Math.max(0, nodes.length - 1);
  });
  return { nodes, groups: [], attachments: [], nodeIndexes: nodes.length > 0 ? nodeIndexes : [] };
}

/** Returns the index of the first node on the far side of the chain, or -1 when the row does not go round its end. */
function findReturnIndex({ nodes, groups }: RowStructure): number {
  const chainIndexes = groups.map(({ firstIndex }) => nodes[firstIndex]?.baseIndexes[0] ?? 0);
  const endGroupIndex = chainIndexes.findIndex((chainIndex, index) => chainIndex < (chainIndexes[index + 1] ?? -1));
  const returnsPastMiddle = 2 * (chainIndexes.at(-1) ?? 0) > (chainIndexes[0] ?? 0);
  const reusesChains = new Set(chainIndexes).size < chainIndexes.length;
  return endGroupIndex > 0 && returnsPastMiddle && reusesChains ? (groups[endGroupIndex + 1]?.firstIndex ?? -1) : -1;
}

/**
 * Determines how a first row starts. Of a ring, the returned structure has no bases. Of an oval on `chainCount` chains,
 * it refers to the far side of chain `index` as `chainCount + index`.
 */
export function resolveStart(
  structure: RowStructure,
  chainCount: number,
): { start: Fabric['start']; structure: RowStructure } {
  const isInOneChain = chainCount === 1 && structure.nodes.filter(({ kind }) => kind === 'stitch').length > 1;
  if (isInOneChain || structure.nodes.some(({ targetKind }) => targetKind === 'ring')) {
    const nodes = structure.nodes.map((node) => ({ ...node, baseIndexes: [] }));
    return { start: 'ring', structure: { ...structure, nodes, groups: [] } };
  }
  const returnIndex = findReturnIndex(structure);
  if (returnIndex === -1) return { start: 'line', structure };
  const nodes = structure.nodes.map((node, index) =>
    index < returnIndex ? node : { ...node, baseIndexes: node.baseIndexes.map((base) => base + chainCount) },
  );
  return { start: 'oval', structure: { ...structure, nodes, groups: groupNodes(nodes) } };
}

/** True when the first row starts at the first chain, as a round does on a chain that is joined into a ring. */
export function startsAtFirstChain({ rows }: Fabric): boolean {
  const baseIndexes = rows[0]?.structure.nodes.flatMap((node) => node.baseIndexes) ?? [];
  return (baseIndexes[0] ?? 0) < (baseIndexes[Math.floor(baseIndexes.length / 2)] ?? 0);
}
