import type { StitchDefinition } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';
import type {
  Extent,
  GroupNode,
  InstructionNode,
  Placement,
  Quantity,
  RemarkNode,
  RepeatCount,
  RepeatNode,
  StitchNode,
  TargetNoun,
} from './syntaxTree';

export const TO_END: Extent = { kind: 'end' };

export interface Multiplier extends Span {
  count: RepeatCount;
}

/** A number without a size list applies to every size. */
export function getSizeValue({ values }: Quantity, sizeIndex: number): number {
  return values[Math.min(sizeIndex, values.length - 1)] ?? 0;
}

export function createTarget(kind: TargetNoun['kind']): TargetNoun {
  return { kind, stitch: null, chainLength: null, isCorner: false, isCenter: false, isAtHook: false };
}

export function createPlacement(position: Placement['position'], kind: TargetNoun['kind'], span: Span): Placement {
  const extent = position === 'each' ? TO_END : null;
  return {
    position,
    count: null,
    hasEach: false,
    isAlternate: false,
    isNextToEnd: false,
    target: createTarget(kind),
    rowNumber: null,
    extent,
    start: span.start,
    end: span.end,
  };
}

export function createStitchNode(stitch: StitchDefinition, { start, end }: Span): StitchNode {
  return { kind: 'stitch', stitch, stitchSpan: { start, end }, quantity: null, placements: [], loop: null, start, end };
}

export function createRemarkNode(start: number, end: number, isInstruction = false): RemarkNode {
  return { kind: 'remark', isInstruction, start, end };
}

export function createRepeatNode(
  notation: RepeatNode['notation'],
  children: InstructionNode[],
  multiplier: Multiplier,
  start: number,
): RepeatNode {
  const { count, end } = multiplier;
  const countSpan = { start: multiplier.start, end };
  return { kind: 'repeat', notation, children, count, countSpan, lastPassLength: null, hasEnding: false, start, end };
}

export function isPlaceable(node: InstructionNode | undefined): node is StitchNode | GroupNode {
  return node?.kind === 'stitch' || node?.kind === 'group';
}

/** True for a node that makes stitches other than chains and joins. */
export function isStitchWork(node: InstructionNode): boolean {
  return node.kind === 'stitch' || node.kind === 'group' || node.kind === 'repeat';
}

/** True for a node that involves no movement of the hook. */
export function isAnnotation({ kind }: InstructionNode): boolean {
  return kind === 'remark' || kind === 'color' || kind === 'loop' || kind === 'chainRule' || kind === 'definition';
}

export function findLastInstruction(nodes: readonly InstructionNode[]): InstructionNode | undefined {
  return nodes.findLast((node) => !isAnnotation(node));
}

/** False for "then from * to ** once", whose children are nodes that precede it. */
export function hasOwnChildren(node: InstructionNode): node is RepeatNode | GroupNode {
  return (node.kind === 'repeat' || node.kind === 'group') && (node.children.at(-1)?.end ?? 0) > node.start;
}

/** Lists `nodes` and their descendants in text order, each once. */
export function flattenNodes(nodes: readonly InstructionNode[], flattened: InstructionNode[] = []): InstructionNode[] {
  for (const node of nodes) {
    flattened.push(node);
    if (hasOwnChildren(node)) {
      flattenNodes(node.children, flattened);
    }
  }
  return flattened;
}
