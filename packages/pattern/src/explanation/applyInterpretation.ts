import type { CountRowResult } from '../check/countRow';
import { findFirstPlacement } from '../counting/planRow';
import { createPlacement, createRemarkNode, flattenNodes } from '../parser/nodes';
import type { InstructionNode, Placement, RepeatNode, StitchNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';

/** A stitch that the row spells out, as in "yo, insert hook in next st, …", has no name that is certain. */
const HOOK_MOVEMENT = /\binsert\b/i;

/** Its span is empty, so it gets no chip. */
function createNextPlacement({ end }: Span): Placement {
  return createPlacement('next', 'stitch', { start: end, end });
}

function resolvePlacement(
  placement: Placement,
  isSeveral: boolean,
  { parseResult, answers }: CountRowResult,
): Placement {
  if (placement.position !== 'same') {
    return placement;
  }
  if (placement === findFirstPlacement(parseResult.nodes)) {
    return { ...placement, position: 'start' };
  }
  const isNext = isSeveral && placement.target.kind !== 'space' && answers.get('sameMeansNext');
  return isNext ? { ...placement, position: 'next' } : placement;
}

function resolveUnplacedStitch(node: StitchNode, { answers }: CountRowResult): StitchNode[] {
  const { stitch } = node;
  const quantity = node.quantity?.values[0];
  const isShaping = stitch.id === 'inc' || stitch.id === 'dec' || stitch.id === 'invdec';
  if (quantity === 2 && answers.get('pairIsIncrease')) {
    return [{ ...node, placements: [createNextPlacement(node)] }];
  }
  if (isShaping && quantity === 3 && answers.get('quantityIsSize')) {
    return [
      { ...node, quantity: null, stitch: stitch.id === 'inc' ? { ...stitch, producedCount: 3 } : STITCHES.sc3tog },
    ];
  }
  if (isShaping && stitch.baseId && answers.get('commaIsOmitted')) {
    return [
      { ...node, stitch: STITCHES[stitch.baseId] },
      { ...node, quantity: null },
    ];
  }
  return [node];
}

function resolveStitch(node: StitchNode, row: CountRowResult): StitchNode[] {
  const [placement] = node.placements;
  if (!placement) {
    return resolveUnplacedStitch(node, row);
  }
  const quantity = node.quantity?.values[0] ?? 1;
  // By default, "3 sc in next 3 sts" and "24 sc around" are one in each, whereas "2 sc in next 2 sts" is two increases.
  const isSpread = quantity > 1 && (row.answers.get('quantityIsSpread') ?? (quantity > 2 && !placement.hasEach));
  if (isSpread && quantity === placement.count?.values[0] && placement.position !== 'fromHook') {
    return [{ ...node, quantity: null }];
  }
  if (isSpread && placement.position === 'each' && !placement.hasEach) {
    return [
      { ...node, quantity: null, placements: [{ ...placement, position: 'next', count: node.quantity, extent: null }] },
    ];
  }
  return [{ ...node, placements: node.placements.map((other) => resolvePlacement(other, quantity > 1, row)) }];
}

function resolveNode(node: InstructionNode, text: string, row: CountRowResult): InstructionNode[] {
  const { start, end } = node;
  switch (node.kind) {
    case 'stitch':
      return HOOK_MOVEMENT.test(text.slice(start, end))
        ? [createRemarkNode(start, end, true)]
        : resolveStitch(node, row);
    case 'group':
      return [{ ...node, placements: node.placements.map((placement) => resolvePlacement(placement, true, row)) }];
    case 'repeat':
      return node.count.kind === 'unstated' && !row.passCounts.has(node) && row.answers.get('bracketsAreGroup')
        ? [{ kind: 'group', children: node.children, placements: [createNextPlacement(node)], start, end }]
        : [{ ...node, children: resolveNodes(node.children, text, row) }];
    default:
      return [node];
  }
}

function resolveNodes(nodes: InstructionNode[], text: string, row: CountRowResult): InstructionNode[] {
  return nodes.flatMap((node) => resolveNode(node, text, row));
}

/** Counting makes a repeat of its own where more or less is repeated than was parsed, as in "3 sc, inc x 6". */
function insertImpliedRepeat({ parseResult: { nodes }, passCounts }: CountRowResult): InstructionNode[] {
  const writtenNodes = flattenNodes(nodes);
  const repeat = [...passCounts.keys()].find(
    (node): node is RepeatNode => node.kind === 'repeat' && !writtenNodes.includes(node),
  );
  if (!repeat) {
    return nodes;
  }
  const start = repeat.children[0]?.start ?? repeat.start;
  const unwrappedNodes = nodes.flatMap((node) =>
    node.kind === 'repeat' && node.end === repeat.end ? node.children : node,
  );
  return [
    ...unwrappedNodes.filter((node) => node.start < start),
    { ...repeat, start },
    ...nodes.filter((node) => node.start >= repeat.end),
  ];
}

/** The parser splits prose at every comma and "and". */
function mergeRemarks(nodes: InstructionNode[]): InstructionNode[] {
  const merged: InstructionNode[] = [];
  for (const node of nodes) {
    const previous = merged.at(-1);
    if (node.kind === 'remark' && previous?.kind === 'remark') {
      merged[merged.length - 1] = { ...previous, end: node.end };
    } else {
      merged.push(node);
    }
  }
  return merged;
}

/** Returns the instructions of `text` with its ambiguous notation spelled out the way in which `row` was counted. */
export function applyInterpretation(text: string, row: CountRowResult): InstructionNode[] {
  return mergeRemarks(resolveNodes(insertImpliedRepeat(row), text, row));
}
