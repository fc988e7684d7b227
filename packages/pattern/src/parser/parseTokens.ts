import type { Token } from '../tokenizer/token';
import { createRemarkNode, flattenNodes, isStitchWork } from './nodes';
import { CLAUSE_SEPARATORS, parseClause } from './parseClause';
import { findLoopRowNumber, isLoopNoun } from './parseLoop';
import { closeMarkerPair } from './parseRepeat';
import { parseRowTotals } from './parseRowTotals';
import { Sequence } from './Sequence';
import type { InstructionNode, ParseResult, RemarkNode, TotalNode } from './syntaxTree';
import { TokenStream } from './TokenStream';

/** Totals in the row. `remark` stands for them among the nodes, and remains if they turn out to be a subtotal. */
interface TotalCandidate {
  totals: TotalNode[];
  remark: RemarkNode;
}

/** A longer text is not a row. Backtracking would make its parse time quadratic. */
const MAX_TOKEN_COUNT = 2_500;

function isInstruction(node: InstructionNode): boolean {
  return isStitchWork(node) || node.kind === 'unknown' || node.kind === 'reference' || node.kind === 'skip';
}

function isClosing(node: InstructionNode | undefined): boolean {
  return node?.kind === 'join' || (node?.kind === 'directive' && node.directive === 'turn');
}

/** Returns the candidate that ends the row's instructions, or that precedes all of them. */
function selectTotals(nodes: readonly InstructionNode[], candidates: TotalCandidate[]): TotalCandidate | undefined {
  if (candidates.length === 1 && candidates[0]?.remark === nodes.at(-1)) {
    return candidates[0];
  }
  const topLevel = candidates.filter(({ remark }) => nodes.includes(remark));
  const closing = topLevel.find(({ remark }) => {
    const index = nodes.indexOf(remark);
    const following = nodes.slice(index + 1);
    const workIndex = following.findIndex(isStitchWork);
    const isBeforeProse = following
      .slice(0, workIndex)
      .some((node) => node.kind === 'unknown' || (node.kind === 'directive' && node.directive === 'fastenOff'));
    // In "2 sc in each st (2 sc), join (16 sc)" the first brackets only explain the stitch.
    const isRestated = isClosing(following[0]) && topLevel.some((other) => other.remark === following[1]);
    return (workIndex === -1 && !isRestated) || (isBeforeProse && index > 0 && remark === topLevel.at(-1)?.remark);
  });
  return closing ?? topLevel.find(({ remark }) => !nodes.slice(0, nodes.indexOf(remark)).some(isInstruction));
}

/** Returns the index of a turn or a join that separates the last stitch from unknown text, or else `nodes.length`. */
function findClosingIndex(nodes: readonly InstructionNode[]): number {
  const lastWorkIndex = nodes.findLastIndex((node) => isStitchWork(node) || node.kind === 'skip');
  const closingIndex = nodes.findIndex((node, index) => index > lastWorkIndex && isClosing(node));
  const isProseNext = nodes.slice(closingIndex).find(isInstruction)?.kind === 'unknown';
  return lastWorkIndex !== -1 && closingIndex !== -1 && isProseNext ? closingIndex : nodes.length;
}

/** Returns the index from which the nodes are trailing remarks: after the total, the closing turn or the fastening off. */
function findRowEnd(nodes: readonly InstructionNode[], total: TotalCandidate | undefined): number {
  const firstWorkIndex = nodes.findIndex(isInstruction);
  const totalIndex = total ? nodes.indexOf(total.remark) : -1;
  if (firstWorkIndex === -1) {
    return nodes.length;
  }
  if (totalIndex > firstWorkIndex) {
    return totalIndex;
  }
  const fastenIndex = nodes.findLastIndex((node) => node.kind === 'directive' && node.directive === 'fastenOff');
  const isRejoined = nodes
    .slice(fastenIndex, nodes.findLastIndex(isStitchWork))
    .some((node) => node.kind === 'join' || node.kind === 'color');
  if (fastenIndex > firstWorkIndex && !isRejoined) {
    return Math.min(fastenIndex, findClosingIndex(nodes));
  }
  return findClosingIndex(nodes);
}

/** Parses the `tokens` of `text`. `colorKeys` maps the pattern's color keys and names, in lower case, to the keys. */
export function parseTokens(
  text: string,
  tokens: readonly Token[],
  colorKeys: ReadonlyMap<string, string>,
): ParseResult {
  if (tokens.length > MAX_TOKEN_COUNT) {
    const span = { start: 0, end: text.length };
    return {
      nodes: [{ kind: 'unknown', tokenSpan: span, ...span }],
      totals: [],
      unknownSpans: [span],
      baseRowNumber: null,
      sizeCount: 1,
    };
  }
  const stream = new TokenStream(text, tokens, colorKeys);
  const sequence = new Sequence();
  const candidates: TotalCandidate[] = [];
  stream.skipAll(CLAUSE_SEPARATORS);
  while (!stream.isAtEnd()) {
    const { start } = stream.peek();
    const totals = parseRowTotals(stream, sequence.nodes);
    if (totals) {
      const remark = createRemarkNode(start, stream.getEnd());
      candidates.push({ totals, remark });
      sequence.push(remark);
    } else if (!stream.accept(')')) {
      parseClause(stream, sequence);
    }
    stream.skipAll(CLAUSE_SEPARATORS);
  }
  closeMarkerPair(sequence);

  const total = selectTotals(sequence.nodes, candidates);
  const endIndex = findRowEnd(sequence.nodes, total);
  const nodes = sequence.nodes
    .map((node, index) =>
      index > endIndex && isInstruction(node) ? createRemarkNode(node.start, node.end, true) : node,
    )
    .filter((node) => node !== total?.remark);
  return {
    nodes,
    totals: total?.totals ?? [],
    unknownSpans: flattenNodes(nodes)
      .filter((node) => node.kind === 'unknown')
      .map((node) => node.tokenSpan),
    baseRowNumber: tokens.some(isLoopNoun) ? findLoopRowNumber(stream) : null,
    sizeCount: tokens.reduce((sizeCount, { values }) => Math.max(sizeCount, values.length), 1),
  };
}
