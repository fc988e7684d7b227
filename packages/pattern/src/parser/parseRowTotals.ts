import { findLastInstruction, isPlaceable, isStitchWork } from './nodes';
import { parseMultiplier } from './parseMultiplier';
import { parseBareTotal, parseBracketedTotals, parseTotalList, type TotalList } from './parseTotals';
import type { InstructionNode, TotalNode } from './syntaxTree';
import { createWordSet, isMarker, type TokenStream } from './TokenStream';

const SEPARATORS = createWordSet('. , ; : - = ( and then');
const TOTAL_SEPARATORS = createWordSet('. ; - =');
const ROW_NOUNS = createWordSet('row rnd');
const INSTRUCTION_WORDS = createWordSet('rep skip x in all work');

const RESULT_PARTICIPLE = /^(?:making|giving)$/i;

/** True when another stitch instruction or a total follows. */
function isWorkAhead(stream: TokenStream): boolean {
  const startIndex = stream.index;
  const hasMultiplier = parseMultiplier(stream) !== null;
  stream.skipAll(SEPARATORS);
  const token = stream.peek();
  const isRowCount = stream.isAt('rnd', 1) || stream.isAt('row', 1);
  const isRepeatStart = isMarker(token) && !stream.isAtClauseEnd(1);
  stream.backtrack(startIndex);
  const isStitch = token.stitch !== null && token.stitch.id !== 'ch' && token.stitch.id !== 'slst';
  const isQuantity = token.kind === 'number' && !isRowCount;
  return hasMultiplier || isStitch || isQuantity || isRepeatStart || INSTRUCTION_WORDS.has(token.text);
}

/** True when no stitch can follow `node`, because it reaches the end of the row. */
export function isRowComplete(node: InstructionNode): boolean {
  if (node.kind === 'repeat') {
    return node.count.kind === 'open' && node.count.extent.kind === 'end' && !node.hasEnding;
  }
  if (isPlaceable(node)) {
    const placement = node.placements.at(-1);
    const isClosingSlipStitch = node.kind === 'stitch' && node.stitch.id === 'slst' && placement?.position === 'first';
    return isClosingSlipStitch || (isOpenRun(node) && placement?.target.kind !== 'chain');
  }
  const isRowEnd = node.kind === 'directive' && node.directive !== 'oppositeSide' && node.directive !== 'workElsewhere';
  return isRowEnd || node.kind === 'reference' || (node.kind === 'join' && node.placement?.target.kind !== 'elsewhere');
}

function isOpenRun(node: InstructionNode): boolean {
  return isPlaceable(node) && node.placements.at(-1)?.extent?.kind === 'end';
}

/** True when `separator` also stands between the row's earlier runs, as the dashes of "2 sc - inc - 2 sc" do. */
function isRunSeparator(stream: TokenStream, separator: string): boolean {
  const tokens = stream.listSince(0).slice(0, -1);
  const isTerse = tokens.every(({ text }) => text !== 'in');
  return isTerse && tokens.some((token, index) => token.text === separator && tokens[index - 1]?.stitch?.id === 'sc');
}

/** True at the 6 of "Rows 2-6,". */
function isAtRangeEnd(stream: TokenStream): boolean {
  const isJoined = stream.peek(-2).end + 1 === stream.peek().start;
  return stream.isAt('-', -1) && isJoined && stream.isAtAny(ROW_NOUNS, -3) && stream.isAtClauseEnd(1);
}

function hasWork(nodes: readonly InstructionNode[]): boolean {
  return nodes.some(
    (node) =>
      isPlaceable(node) ||
      ['repeat', 'reference', 'unknown', 'evenShaping'].includes(node.kind) ||
      (node.kind === 'directive' && node.directive === 'workEven'),
  );
}

function parseUnbracketedTotals(stream: TokenStream, nodes: readonly InstructionNode[]): TotalList | null {
  const startIndex = stream.index;
  const separator = stream.peek(-1).text;
  const isProse = stream.peek().kind === 'word';
  const isResult =
    separator === ',' && RESULT_PARTICIPLE.test(stream.source.slice(stream.peek().start, stream.peek().end));
  const list = parseTotalList(stream) ?? (separator === '=' ? parseBareTotal(stream) : null);
  const previous = findLastInstruction(nodes);
  if (!list || !previous || !hasWork(nodes)) {
    return list?.isDefinite && (isProse || (previous && previous.kind !== 'ring' && separator !== ',')) ? list : null;
  }
  const endIndex = stream.index;
  stream.backtrack(startIndex);
  const isAmongRuns = !TOTAL_SEPARATORS.has(separator) || isRunSeparator(stream, separator);
  stream.index = endIndex;
  const [first] = list.totals;
  // Several instructions make more than one stitch, so a final "1 sc." is another instruction.
  const isSingleStitch =
    separator === '.' && first?.stitch && first.quantity.values[0] === 1 && list.totals.length === 1;
  if (
    (first?.unit === 'chain' && separator !== '-') ||
    (isSingleStitch && !isRowComplete(previous) && nodes.filter(isStitchWork).length > 1)
  ) {
    return null;
  }
  if (!isAmongRuns || isResult || isRowComplete(previous) || (isOpenRun(previous) && !isWorkAhead(stream))) {
    return list;
  }
  return (first?.stitch && !(isProse && list.isDefinite)) || isWorkAhead(stream) ? null : list;
}

/** Parses "(dc 12)" at the end of the text. */
function parseStitchFirstTotal(stream: TokenStream): TotalNode[] | null {
  if (stream.peek(2).kind !== 'number' || !stream.isAt(')', 3) || !stream.isAt('', 4) || stream.isAt('ch', 1)) {
    return null;
  }
  const { start } = stream.next();
  const { stitch } = stream.next();
  const quantity = stream.nextQuantity();
  return [{ quantity, unit: 'stitch', stitch, chainLength: null, start, end: stream.next().end }];
}

/** Parses the stated totals at the current position, if `nodes`, the row so far, leave no other interpretation. */
export function parseRowTotals(stream: TokenStream, nodes: readonly InstructionNode[]): TotalNode[] | null {
  const startIndex = stream.index;
  // "Ch 3 (= 1 dc)" is about the chain.
  const isChainRule = nodes.at(-1)?.kind === 'chain' && stream.isAt('=', 1) && stream.isAt('1', 2);
  const isBracketedStitch = stream.isAt('(') && stream.peek(1).kind === 'stitch';
  if (stream.peek().kind === 'stitch' || isBracketedStitch || isChainRule || isAtRangeEnd(stream)) {
    return isBracketedStitch && nodes.at(-1)?.kind === 'join' && hasWork(nodes) ? parseStitchFirstTotal(stream) : null;
  }
  const list = stream.isAt('(') ? parseBracketedTotals(stream) : parseUnbracketedTotals(stream, nodes);
  const isChainTotal = list?.totals[0]?.unit === 'chain' && nodes.length > 0;
  const isTotal = list && (list.isDefinite || ((isChainTotal || hasWork(nodes)) && !isWorkAhead(stream)));
  return isTotal ? list.totals : stream.backtrack(startIndex);
}
