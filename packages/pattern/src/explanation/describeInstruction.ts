import type {
  ChainRule,
  DirectiveNode,
  InstructionNode,
  JoinNode,
  ParseResult,
  ReferenceNode,
  RepeatNode,
  TotalNode,
} from '../parser/syntaxTree';
import type { Span } from '../tokenizer/token';
import {
  describeExtent,
  describePlacement,
  describePositions,
  getQuantityValue,
  LOOP_PHRASES,
  type RowContext,
} from './describePlacement';
import { describePlacements, describeStitchNode, formatStitchCount } from './describeStitchNode';
import { formatCount, formatSentence, formatTimes } from './wording';

const DIRECTIVE_PHRASES: Record<DirectiveNode['directive'], string> = {
  turn: 'turn your work',
  fastenOff: 'cut the yarn and pull the end through the last loop',
  leaveUnworked: 'leave the remaining stitches unworked',
  oppositeSide: 'carry on along the other side of the starting chain',
  workElsewhere: 'carry on along the edge or piece that the pattern names',
  workEven: 'work 1 stitch in each stitch, without increasing or decreasing',
};

const YARN_LETTER = /^[A-Z]{1,2}\d?$/;

export function quoteSpan({ start, end }: Span, { text }: RowContext): string {
  return `“${text.slice(start, end)}”`;
}

function describeChainRule({ isCounted, stitch, spaceLength }: ChainRule, { termsStyle }: RowContext): string {
  if (!isCounted) {
    return 'do not count that chain as a stitch';
  }
  const space = spaceLength > 0 ? ` and a ${spaceLength}-chain space` : '';
  return `count that chain as 1 ${stitch?.terms[termsStyle].name ?? 'stitch'}${space}`;
}

function describeJoin({ purpose, stitch, placement }: JoinNode, context: RowContext): string {
  const { name } = stitch.terms[context.termsStyle];
  const where = placement && describePlacement(placement, context);
  switch (purpose) {
    case 'closeRound':
      return `close the round with a ${name} ${where ?? 'in its first stitch'}`;
    case 'formRing':
      return `form a ring with a ${name} in the first chain`;
    case 'attachYarn':
      return `attach the yarn with a ${name} ${where ?? 'where the row begins'}`;
  }
}

function describeReferencedRows({ rows }: ReferenceNode): string {
  if (rows.kind === 'last') {
    return rows.rowCount === 1 ? 'the last row' : `the last ${rows.rowCount} rows`;
  }
  const { firstIndex, lastIndex } = rows;
  return firstIndex === lastIndex ? `row ${firstIndex}` : `rows ${firstIndex} to ${lastIndex}`;
}

/** Returns "6 times" or "again and again to the end". */
export function describeRepeatCount(node: RepeatNode, context: RowContext): string {
  const { count } = node;
  const passCount = context.passCounts.get(node);
  if (passCount && count.kind !== 'total') {
    return `${formatTimes(passCount)} in all`;
  }
  if (count.kind === 'open') {
    return `again and again ${describeExtent(count.extent, context)}`;
  }
  if (count.kind === 'unstated') {
    return 'as many times as fit your stitches';
  }
  const value = getQuantityValue(count.quantity, context);
  switch (count.kind) {
    case 'total':
      return formatTimes(value);
    case 'more':
      return `${formatTimes(value + 1)} in all`;
    case 'ambiguous':
      return `${value} or ${value + 1} times in all, whichever fits your stitches`;
  }
}

function describeRepeat(node: RepeatNode, context: RowContext): string {
  const phrase = `do this ${describeRepeatCount(node, context)}: ${describeSequence(node.children, context)}`;
  if (node.lastPassLength === null) {
    return phrase;
  }
  return `${phrase}; the last time, only ${describeSequence(node.children.slice(0, node.lastPassLength), context)}`;
}

function describeGroupMember(node: InstructionNode, context: RowContext): string {
  if (node.kind !== 'stitch' && node.kind !== 'chain') {
    return quoteSpan(node, context);
  }
  const count = node.quantity ? getQuantityValue(node.quantity, context) : 1;
  return node.kind === 'chain'
    ? formatCount(count, 'chain')
    : formatStitchCount(count, node.stitch, context.termsStyle);
}

/** Returns an imperative phrase in lower case, without a full stop. */
export function describeInstruction(node: InstructionNode, context: RowContext): string {
  switch (node.kind) {
    case 'stitch':
      return describeStitchNode(node, context);
    case 'chain':
      return `make ${describeGroupMember(node, context)}`;
    case 'chainRule':
      return describeChainRule(node.rule, context);
    case 'skip':
      return `skip ${node.placements.map((placement) => describePositions(placement, context)).join(' and ') || 'the next stitch'}`;
    case 'group': {
      const members = node.children.map((child) => describeGroupMember(child, context));
      return `work ${members.join(', ')}, all ${describePlacements(node.placements, context) || 'in the same place'}`;
    }
    case 'repeat':
      return describeRepeat(node, context);
    case 'join':
      return describeJoin(node, context);
    case 'ring':
      return 'make a magic ring';
    case 'color':
      return YARN_LETTER.test(node.colorKey) ? `use yarn ${node.colorKey}` : `use ${node.colorKey}`;
    case 'loop':
      return `work the following stitches ${LOOP_PHRASES[node.loop]}`;
    case 'directive':
      return DIRECTIVE_PHRASES[node.directive];
    case 'reference':
      return `work ${describeReferencedRows(node)}${node.sectionName === null ? '' : ` of ${node.sectionName}`} again`;
    case 'evenShaping':
      return `${node.direction} by ${formatCount(getQuantityValue(node.quantity, context), 'stitch')}, spaced evenly`;
    case 'definition':
      return `remember this as a “${node.stitch.terms[context.termsStyle].name}”`;
    case 'remark':
    case 'unknown':
      return quoteSpan(node, context);
  }
}

/** A repeat among other instructions is bracketed, to show where it ends. */
export function describeSequence(nodes: InstructionNode[], context: RowContext): string {
  const instructions = nodes.filter(({ kind }) => kind !== 'remark' && kind !== 'definition');
  const phrases = instructions.map((node, index) => {
    const phrase = describeInstruction(node, context);
    if (node.kind === 'chainRule' && index > 0) {
      return ` (${phrase})`;
    }
    const separator = index === 0 ? '' : ', then ';
    return separator + (node.kind === 'repeat' && instructions.length > 1 ? `(${phrase})` : phrase);
  });
  return phrases.join('');
}

/** Returns "18 stitches", "6 shells" or "4 chain spaces". */
export function describeTotal(total: TotalNode, context: RowContext): string {
  const count = getQuantityValue(total.quantity, context);
  if (total.unit === 'other') {
    return quoteSpan(total, context);
  }
  if (total.unit === 'stitch' && total.stitch) {
    return formatStitchCount(count, total.stitch, context.termsStyle);
  }
  return formatCount(count, total.unit === 'space' ? 'chain space' : total.unit);
}

/** Returns the row in plain English. Each outer repeat is a sentence of its own. */
export function describeRow({ nodes, totals }: ParseResult, context: RowContext): string {
  const sequences: InstructionNode[][] = [[]];
  for (const node of nodes) {
    if (node.kind === 'repeat') {
      sequences.push([node], []);
    } else {
      sequences.at(-1)?.push(node);
    }
  }
  const phrases = sequences
    .map((sequence) => describeSequence(sequence, context))
    .filter((phrase) => phrase !== '')
    .map((phrase, index) => (index === 0 ? phrase : `after that, ${phrase}`));
  if (totals.length > 0) {
    phrases.push(`you should end with ${totals.map((total) => describeTotal(total, context)).join(' and ')}`);
  }
  return phrases.map(formatSentence).join(' ');
}
