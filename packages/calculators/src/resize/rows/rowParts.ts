import {
  countRow,
  flattenNodes,
  type InstructionNode,
  type PatternContent,
  type Quantity,
  type RepeatNode,
  type StitchNode,
} from '@crochet/pattern';

import { getValue } from './quantities';

/** An instruction that can be worked more or fewer times: "sc 32", "[sc, dc] 12 times", "dc in each st across". */
export interface RowPart {
  node: InstructionNode;
  /** `null` for an open-ended instruction. */
  quantity: Quantity | null;
  /** 0 for an open-ended instruction. */
  passCount: number;
  /** The stitches that one pass consumes; `null` when it is worked into chain spaces. */
  period: number | null;
}

/** No one works this many stitches into one position, so "sc 20 across" is a run. */
const MIN_BARE_RUN_LENGTH = 10;

function countPassStitches({ children }: RepeatNode, text: string, content: PatternContent): number | null {
  const extraStitches = flattenNodes(children).flatMap((node) =>
    node.kind === 'stitch' && node.stitch.group === 'special'
      ? {
          token: text.slice(node.stitchSpan.start, node.stitchSpan.end),
          consumedCount: node.stitch.consumedCount,
          producedCount: 1,
        }
      : [],
  );
  // A color node precedes the stitch that it follows in the text.
  const passText = text.slice(
    Math.min(...children.map(({ start }) => start)),
    Math.max(...children.map(({ end }) => end)),
  );
  // Within a repeat, a lone "sc" is one stitch and not a whole row.
  const { consumedCount } = countRow(`[${passText}] x 2`, { ...content, extraStitches });
  return consumedCount && consumedCount % 2 === 0 ? consumedCount / 2 : null;
}

function isRunLength({ quantity, placements }: StitchNode): boolean {
  return (
    quantity !== null &&
    placements.every(
      ({ position, target }) =>
        position === 'evenly' || (target.kind !== 'ring' && getValue(quantity) >= MIN_BARE_RUN_LENGTH),
    )
  );
}

function createPart(node: InstructionNode, quantity: Quantity | null, period: number | null): RowPart {
  const firstPassCount = node.kind === 'repeat' && node.count.kind === 'more' ? 1 : 0;
  return { node, quantity, period, passCount: quantity ? getValue(quantity) + firstPassCount : 0 };
}

function toRowPart(node: InstructionNode, text: string, content: PatternContent): RowPart | null {
  if (node.kind === 'repeat') {
    return createPart(
      node,
      'quantity' in node.count ? node.count.quantity : null,
      countPassStitches(node, text, content),
    );
  }
  if (node.kind === 'evenShaping' || (node.kind === 'directive' && node.directive === 'workEven')) {
    return createPart(node, null, 1);
  }
  if (node.kind !== 'stitch' && node.kind !== 'group') {
    return null;
  }
  const period = node.kind === 'stitch' ? Math.max(1, node.stitch.consumedCount) : 1;
  if (node.kind === 'stitch' && isRunLength(node)) {
    return createPart(node, node.quantity, period);
  }
  const run = node.placements.findLast(
    ({ position, count }) =>
      position === 'each' ||
      position === 'evenly' ||
      (count !== null && period === 1 && position !== 'nth' && position !== 'fromHook'),
  );
  return run ? createPart(node, run.count, run.isAlternate ? 2 * period : period) : null;
}

/** Lists the parts among `nodes`, without those inside a repeat. */
export function listRowParts(nodes: readonly InstructionNode[], text: string, content: PatternContent): RowPart[] {
  return nodes.map((node) => toRowPart(node, text, content)).filter((part) => part !== null);
}

/** Returns the stitches that a counted part consumes. */
export function getCoveredCount({ passCount, period }: RowPart): number {
  return passCount * (period ?? 0);
}
