import { foldText } from '../document/foldText';
import { parseRowReference } from '../document/parseRowReference';
import type {
  ChainRule,
  DirectiveNode,
  EvenShapingNode,
  InstructionNode,
  JoinNode,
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
import { formatCount, formatTimes } from './wording';

const DIRECTIVE_PHRASES: Record<DirectiveNode['directive'], string> = {
  turn: 'turn your work',
  fastenOff: 'cut the yarn and pull the end through the last loop',
  leaveUnworked: 'leave the remaining stitches unworked',
  oppositeSide: 'carry on along the other side of the starting chain',
  workElsewhere: 'carry on along the edge or piece that the pattern names',
  workEven: 'work 1 stitch in each stitch, without increasing or decreasing',
};

const YARN_LETTER = /^[A-Z]{1,2}\d?$/;
const ENCLOSED_TEXT = /^[([]([^()[\]]*)[)\]]$/;
const CLOSING_PUNCTUATION = /[\s.,;:!–—-]+$/;
const REMARK_PHRASES = new Map([
  ['PM', 'place a stitch marker'],
  ['RS', 'have the right side, which shows when it is finished, facing you'],
  ['WS', 'have the wrong side, the back of the work, facing you'],
]);

export function quoteSpan({ start, end }: Span, { text }: RowContext): string {
  return `“${text.slice(start, end)}”`;
}

function describeChainRule({ isCounted, stitch, spaceLength }: ChainRule, { termsStyle }: RowContext): string {
  if (!isCounted) {
    return 'do not count the chain at the start as a stitch';
  }
  const space = spaceLength > 0 ? ` and a ${spaceLength}-chain space` : '';
  return `count the chain at the start as 1 ${stitch?.terms[termsStyle].name ?? 'stitch'}${space}`;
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

function describeReferencedRows({ rows }: ReferenceNode, { unit }: RowContext): string {
  if (rows.kind === 'last') {
    return rows.rowCount === 1 ? `the last ${unit}` : `the last ${rows.rowCount} ${unit}s`;
  }
  const { firstIndex, lastIndex } = rows;
  return firstIndex === lastIndex ? `${unit} ${firstIndex}` : `${unit}s ${firstIndex} to ${lastIndex}`;
}

function describeReferenceExtent({ start }: ReferenceNode, { text, unit }: RowContext): string {
  const extent = parseRowReference(foldText(text), start)?.extent;
  switch (extent?.kind) {
    case 'passes': {
      const [passCount = 1] = extent.passCounts;
      return passCount === 1 ? 'again' : `again, ${formatTimes(passCount)} over`;
    }
    case 'rows':
      return `again and again, for ${formatCount(extent.rowCounts[0] ?? 1, unit)}`;
    case 'untilRow':
      return `again and again, up to ${unit} ${extent.rowNumber}`;
    case 'open':
      return 'again and again, for as long as the pattern says';
    default:
      return 'again';
  }
}

/** Returns "6 times" or "again and again to the end". */
export function describeRepeatCount(node: RepeatNode, context: RowContext): string {
  const { count } = node;
  const passCount = context.passCounts.get(node.countSpan);
  if (passCount && count.kind !== 'total') {
    return `${formatTimes(passCount)} in all`;
  }
  if (count.kind === 'open') {
    return `again and again ${describeExtent(count.extent, context)}`;
  }
  if (count.kind === 'unstated') {
    return 'once, or to the end if the total needs it';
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

function describeGroupMember(node: InstructionNode, context: RowContext): string {
  if (node.kind === 'repeat') {
    return `(${describeGroupMembers(node.children, context)}) ${describeRepeatCount(node, context)}`;
  }
  if (node.kind !== 'stitch' && node.kind !== 'chain') {
    return quoteSpan(node, context);
  }
  const count = node.quantity ? getQuantityValue(node.quantity, context) : 1;
  return node.kind === 'chain'
    ? formatCount(count, 'chain')
    : formatStitchCount(count, node.stitch, context.termsStyle);
}

function describeGroupMembers(nodes: InstructionNode[], context: RowContext): string {
  return nodes.map((node) => describeGroupMember(node, context)).join(', ');
}

function describeEvenShaping({ direction, quantity, isAtBothEnds }: EvenShapingNode, context: RowContext): string {
  const count = getQuantityValue(quantity, context);
  return isAtBothEnds
    ? `${direction} by ${formatCount(count / 2, 'stitch')} at each end of the ${context.unit}`
    : `${direction} by ${formatCount(count, 'stitch')}, spaced evenly`;
}

/** Returns the designer's own words without their brackets. */
function describeRemark({ start, end }: Span, { text }: RowContext): string {
  const remark = text.slice(start, end).replace(ENCLOSED_TEXT, '$1').replace(CLOSING_PUNCTUATION, '');
  return REMARK_PHRASES.get(remark.toUpperCase()) ?? remark;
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
    case 'group':
      return `work ${describeGroupMembers(node.children, context)}, all ${describePlacements(node.placements, context) || 'in the same place'}`;
    case 'repeat':
      return `do this ${describeRepeatCount(node, context)}: ${describeSequence(node.children, context)}`;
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
      return `work ${describeReferencedRows(node, context)}${node.sectionName === null ? '' : ` of ${node.sectionName}`} ${describeReferenceExtent(node, context)}`;
    case 'evenShaping':
      return describeEvenShaping(node, context);
    case 'definition':
      return `remember this as a “${node.stitch.terms[context.termsStyle].name}”`;
    case 'remark':
      return describeRemark(node, context);
    case 'unknown':
      return `work ${quoteSpan(node, context)} as your pattern describes it`;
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
    return describeRemark(total, context);
  }
  if (total.unit === 'stitch' && total.stitch) {
    return formatStitchCount(count, total.stitch, context.termsStyle);
  }
  return formatCount(count, total.unit === 'space' ? 'chain space' : total.unit);
}
