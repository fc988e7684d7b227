import { getItem } from '@crochet/geometry/math';
import {
  flattenNodes,
  type InstructionNode,
  isStitchWork,
  type PatternContent,
  type RepeatNode,
  type TextEdit,
} from '@crochet/pattern';

import type { SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { createQuantityEdit, getValue, rewriteText } from './quantities';
import { listRowParts, type RowPart } from './rowParts';

export interface RoundCounts {
  previousCount: number;
  producedCount: number;
}

/** A round of evenly spaced increases or decreases, such as "[sc 4, inc] x 6". */
export interface ShapingRound extends RoundCounts {
  row: SourceRow;
  repeat: RowPart;
  passCount: number;
  /** The plain stitches within the repeat. */
  innerRuns: RowPart[];
  /** The plain stitches of a first pass that is written out before the repeat. */
  outerRuns: RowPart[];
  /** The stitches that do not fill a pass: the "sc 2" of "[sc 7, inc] x 4, sc 2". */
  remainderRun: RowPart | undefined;
  /** True for corners, spokes or colored wedges, whose number must not change. */
  hasFixedPassCount: boolean;
}

function listRuns(parts: readonly RowPart[]): RowPart[] {
  return parts.filter(
    ({ node, quantity, period }) =>
      node.kind === 'stitch' && node.stitch.producedCount === 1 && quantity && period === 1,
  );
}

function describeNode(node: InstructionNode): string[] {
  if (node.kind === 'stitch') {
    const isShaping = node.stitch.group === 'increase' || node.stitch.group === 'decrease';
    return isShaping ? [] : [`${node.stitch.id} ${node.stitch.post ?? node.loop ?? ''}`];
  }
  return ['color', 'loop', 'skip'].includes(node.kind) ? [node.kind] : [];
}

/** Lists what distinguishes the fabric of `nodes`, apart from counts and shaping. */
export function listTextures(nodes: readonly InstructionNode[]): string[] {
  return [...new Set(flattenNodes(nodes).flatMap(describeNode))].sort();
}

function isRepeatPart(part: RowPart): part is RowPart & { node: RepeatNode } {
  return part.node.kind === 'repeat';
}

/** A longer run than one pass makes the shaping one-sided, as in a peak. */
function findRemainderRun({ syntax }: SourceRow, repeat: RowPart, [run]: readonly RowPart[]): RowPart | undefined {
  if (!run || !repeat.quantity || run.passCount > (repeat.period ?? 0)) {
    return undefined;
  }
  const isAdjacent = Math.abs(syntax.nodes.indexOf(run.node) - syntax.nodes.indexOf(repeat.node)) === 1;
  return isAdjacent && syntax.nodes.filter(isStitchWork).length === 2 ? run : undefined;
}

export function parseShapingRound(row: SourceRow, content: PatternContent): ShapingRound | null {
  const { previousCount, producedCount } = row.checked;
  if (
    previousCount === null ||
    producedCount === null ||
    previousCount === producedCount ||
    row.syntax.totals.length > 1
  ) {
    return null;
  }
  const parts = listRowParts(row.syntax.nodes, row.stored.text, content);
  const [repeat, secondRepeat] = parts.filter(isRepeatPart);
  if (!repeat?.period || secondRepeat || repeat.node.children.some(({ kind }) => kind === 'chain' || kind === 'skip')) {
    return null;
  }
  const runs = listRuns(parts);
  const remainderRun = findRemainderRun(row, repeat, runs);
  const passCount = remainderRun ? repeat.passCount : previousCount / repeat.period;
  const growthPerPass = Math.abs(producedCount - previousCount) / passCount;
  const innerRuns = listRuns(listRowParts(repeat.node.children, row.stored.text, content));
  if (!Number.isInteger(passCount) || !Number.isInteger(growthPerPass) || innerRuns.length === 0) {
    return null;
  }
  const hasFixedPassCount = growthPerPass > 1 || listTextures(repeat.node.children).length > 1;
  return {
    row,
    previousCount,
    producedCount,
    repeat,
    passCount,
    innerRuns,
    outerRuns: remainderRun ? [] : runs,
    remainderRun,
    hasFixedPassCount,
  };
}

/** Shares `addedCount` stitches evenly among `runs`. */
function lengthenRuns(text: string, runs: readonly RowPart[], addedCount: number): TextEdit[] {
  return runs.flatMap(({ quantity, passCount }, index) => {
    const length = passCount + Math.floor((addedCount + index) / runs.length);
    return quantity ? createQuantityEdit(text, quantity, length) : [];
  });
}

/** Writes `stitchCount` plain stitches in the notation of the round's own run. */
function formatRun({ row, innerRuns }: ShapingRound, stitchCount: number): string {
  const run = getItem(innerRuns, 0);
  const { text } = row.stored;
  return rewriteText(text.slice(0, run.node.end), lengthenRuns(text, [run], stitchCount - run.passCount)).slice(
    run.node.start,
  );
}

function listTotalEdits({ row, producedCount }: ShapingRound, newCount: number): TextEdit[] {
  return row.syntax.totals.map(({ quantity }) =>
    createQuantityEdit(row.stored.text, quantity, getValue(quantity) + newCount - producedCount),
  );
}

/** Inserts, changes or removes the run of `remainder` stitches next to the repeat. */
function listRemainderEdits(round: ShapingRound, remainder: number): TextEdit[] {
  const { row, repeat, remainderRun } = round;
  const { start, end } = repeat.node;
  if (!remainderRun) {
    return remainder > 0 ? [{ start, end: start, replacement: `${formatRun(round, remainder)}, ` }] : [];
  }
  if (remainder > 0) {
    return lengthenRuns(row.stored.text, [remainderRun], remainder - remainderRun.passCount);
  }
  const { node } = remainderRun;
  return [
    node.start < start
      ? { start: node.start, end: start, replacement: '' }
      : { start: end, end: node.end, replacement: '' },
  ];
}

/** Rewrites `round` for other counts. Stitches that do not fill a pass are worked plain. */
export function rewriteShapingRound(round: ShapingRound, { previousCount, producedCount }: RoundCounts): string {
  const { row, repeat, innerRuns, outerRuns } = round;
  const { text } = row.stored;
  const passCount = (round.passCount * (producedCount - previousCount)) / (round.producedCount - round.previousCount);
  const remainder = previousCount % passCount;
  const writtenPassCount = repeat.quantity ? getValue(repeat.quantity) + passCount - round.passCount : passCount;
  const isLopsided = remainder > previousCount / passCount;
  if (
    writtenPassCount < 2 ||
    isLopsided ||
    (round.hasFixedPassCount && (passCount !== round.passCount || remainder > 0))
  ) {
    throw new ResizeError('sizeUnavailable', `"${text}" cannot turn ${previousCount} stitches into ${producedCount}`);
  }
  const addedPerPass = Math.floor(previousCount / passCount) - (repeat.period ?? 0);
  return rewriteText(text, [
    ...listRemainderEdits(round, remainder),
    ...lengthenRuns(text, innerRuns, addedPerPass),
    ...lengthenRuns(text, outerRuns, addedPerPass),
    ...(repeat.quantity ? [createQuantityEdit(text, repeat.quantity, writtenPassCount)] : []),
    ...listTotalEdits(round, producedCount),
  ]);
}

/** Rewrites `round` without its shaping. */
export function rewriteAsPlainRound(round: ShapingRound, stitchCount: number): string {
  const { start, end } = round.repeat.node;
  const runEdit = { start, end, replacement: formatRun(round, stitchCount) };
  return rewriteText(round.row.stored.text, [
    runEdit,
    ...listRemainderEdits(round, 0),
    ...listTotalEdits(round, stitchCount),
  ]);
}
