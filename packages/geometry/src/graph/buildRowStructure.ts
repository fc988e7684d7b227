import type { ExpandedStitch } from '@crochet/pattern';

import type { Attachment, GraphNode, NodeGroup, RowStructure } from './stitchGraph';

interface RowInput {
  stitches: readonly ExpandedStitch[];
  isReadable: boolean;
  /** The number of leading `stitches` that form the foundation, which is then `base`. */
  foundationLength: number;
  base: RowStructure;
}

export const EMPTY_STRUCTURE: RowStructure = { nodes: [], groups: [], attachments: [], nodeIndexes: [] };

export function haveSameBase(first: GraphNode, second: GraphNode): boolean {
  const { baseIndexes } = first;
  return baseIndexes.length === second.baseIndexes.length && baseIndexes[0] === second.baseIndexes[0];
}

export function groupNodes(nodes: readonly GraphNode[]): NodeGroup[] {
  const groups: NodeGroup[] = [];
  let previousNode: GraphNode | undefined;
  nodes.forEach((node, index) => {
    if (node.baseIndexes.length === 0) return;
    const group = groups[groups.length - 1];
    if (group && previousNode && haveSameBase(previousNode, node)) group.lastIndex = index;
    else groups.push({ firstIndex: index, lastIndex: index });
    previousNode = node;
  });
  return groups;
}

function getBaseIndexes({ target }: ExpandedStitch, { base, foundationLength }: RowInput): number[] {
  const baseRowOffset = foundationLength > 0 ? 0 : 1;
  const baseIndexes: number[] = [];
  if (target.rowOffset !== baseRowOffset || target.kind === 'ring') return baseIndexes;
  for (const stitchIndex of target.indexes) {
    const nodeIndex = base.nodeIndexes[stitchIndex];
    if (nodeIndex !== undefined && !baseIndexes.includes(nodeIndex)) baseIndexes.push(nodeIndex);
  }
  return baseIndexes;
}

function getNodeKind(entry: ExpandedStitch, stitchIndex: number, input: RowInput): GraphNode['kind'] {
  if (entry.stitch.id === 'ch') {
    return entry.role === 'turningChain' || entry.role === 'foundation' ? 'turningChain' : 'chain';
  }
  // A last stitch into the top of the round's first stitch replaces chains, as in "ch 1, hdc in top of ch-3".
  const { rowOffset, indexes } = entry.target;
  const ownTarget = rowOffset === 0 && stitchIndex === input.stitches.length - 1 && input.stitches[indexes[0] ?? -1];
  return ownTarget && ownTarget.isCounted ? 'chain' : 'stitch';
}

/** Returns the indexes of the chains after the foundation that the same row is worked into. */
function findExtensionChains({ stitches, foundationLength }: RowInput): Set<number> {
  const chainIndexes = new Set<number>();
  for (const { target, role } of stitches) {
    if (target.rowOffset !== 0 || role !== 'fabric') continue;
    for (const index of target.indexes) {
      if (index >= foundationLength && stitches[index]?.role === 'foundation') chainIndexes.add(index);
    }
  }
  return chainIndexes;
}

/** Converts the stitches of a row, after its foundation, to nodes whose bases are nodes of `input.base`. */
export function buildRowStructure(input: RowInput): RowStructure {
  const nodes: GraphNode[] = [];
  const attachments: Attachment[] = [];
  const extensionChains = findExtensionChains(input);

  function addStitch(entry: ExpandedStitch, stitchIndex: number): void {
    const { loop, colorKey, isCounted, target } = entry;
    const baseIndexes = getBaseIndexes(entry, input);
    if (entry.stitch.id === 'picot') {
      attachments.push({ kind: 'picot', nodeIndex: Math.max(0, nodes.length - 1), stitchIndex, colorKey });
      return;
    }
    if (entry.role === 'join') {
      const nodeIndex = baseIndexes[0];
      const kind = nodeIndex === undefined ? 'closingJoin' : 'openingJoin';
      attachments.push({ kind, nodeIndex: nodeIndex ?? 0, stitchIndex, colorKey });
      return;
    }
    const chainIndex = target.rowOffset === 0 ? target.indexes[0] : undefined;
    if (chainIndex !== undefined && extensionChains.delete(chainIndex)) {
      attachments.push({ kind: 'extensionChain', nodeIndex: nodes.length, stitchIndex: chainIndex, colorKey });
    }
    const kind = getNodeKind(entry, stitchIndex, input);
    const previous = nodes[nodes.length - 1];
    const targetKind = target.kind;
    if (kind === 'turningChain' && previous?.kind === kind && !previous.isCounted) {
      nodes[nodes.length - 1] = {
        ...previous,
        isCounted,
        targetKind,
        baseIndexes,
        stitchCount: previous.stitchCount + 1,
      };
      return;
    }
    const stitch = input.isReadable ? entry.stitch : null;
    nodes.push({ kind, stitch, loop, colorKey, isCounted, stitchIndex, stitchCount: 1, targetKind, baseIndexes });
  }

  const nodeIndexes = input.stitches.map((entry, stitchIndex) => {
    if (stitchIndex >= input.foundationLength && !extensionChains.has(stitchIndex)) addStitch(entry, stitchIndex);
    return Math.max(0, nodes.length - 1);
  });
  return { nodes, groups: groupNodes(nodes), attachments, nodeIndexes };
}
