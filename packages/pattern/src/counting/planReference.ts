import type { InstructionNode } from '../parser/syntaxTree';
import { planRow, type RowPlan } from './planRow';

const OVERRIDE_KINDS = ['color', 'loop'] as const;

function findReferenceIndex(nodes: readonly InstructionNode[]): number {
  return nodes.findIndex((node) => node.kind === 'reference');
}

/**
 * Plans `targetNodes` as worked through references, whose nodes `referringNodeLists` holds, outermost first. In
 * "With B, as Row 3" the color of the referring row replaces those of row 3.
 */
export function planReference(
  targetNodes: readonly InstructionNode[],
  referringNodeLists: readonly InstructionNode[][],
): RowPlan {
  const prefixNodes = referringNodeLists.flatMap((nodes) => nodes.slice(0, findReferenceIndex(nodes) + 1));
  const overrides = OVERRIDE_KINDS.flatMap((kind) => prefixNodes.find((node) => node.kind === kind) ?? []);
  const closingNodes = referringNodeLists
    .map((nodes) =>
      nodes.slice(findReferenceIndex(nodes) + 1).filter(({ kind }) => kind === 'color' || kind === 'directive'),
    )
    .find((nodes) => nodes.length > 0);
  const keptNodes = targetNodes.filter((node) => overrides.every(({ kind }) => kind !== node.kind));
  return planRow([...overrides, ...keptNodes, ...(closingNodes ?? [])]);
}
