import type { InstructionNode, ParseResult, Placement } from '../parser/syntaxTree';
import type { Span } from '../tokenizer/token';
import type { RowContext } from './describePlacement';
import { explainInstruction, explainPlacement, explainRepeatDelimiter, explainTotal } from './explainNotation';
import type { Explanation } from './explanation';

export type ChipKind = 'stitch' | 'placement' | 'bracket' | 'repeat' | 'total' | 'note' | 'unknown';

/** A part of a row's text that has an explanation of its own. */
export interface RowChip extends Span {
  kind: ChipKind;
  text: string;
  explanation: Explanation;
}

type ChipSpan = Omit<RowChip, 'text'>;

const LEADING_SEPARATORS = /^(?:[\s,;:.]|(?:and|then)\b)+/i;
const TRAILING_SEPARATOR = /[\s,;:.]/;

const CHIP_KINDS: Partial<Record<InstructionNode['kind'], ChipKind>> = {
  stitch: 'stitch',
  chain: 'stitch',
  join: 'stitch',
  ring: 'stitch',
  skip: 'placement',
  loop: 'placement',
  group: 'bracket',
  repeat: 'bracket',
  reference: 'repeat',
  unknown: 'unknown',
};

function createChipSpan({ start, end }: Span, kind: ChipKind, explanation: Explanation): ChipSpan {
  return { start, end, kind, explanation };
}

function listPlacementSpans(placements: Placement[], context: RowContext): ChipSpan[] {
  return placements.map((placement) => createChipSpan(placement, 'placement', explainPlacement(placement, context)));
}

function listInnerSpans(node: InstructionNode, context: RowContext): ChipSpan[] {
  switch (node.kind) {
    case 'stitch':
      return listPlacementSpans(node.placements, context);
    case 'group':
      return [
        ...listNodeSpans(node.children, { ...context, defaultPosition: 'group' }),
        ...listPlacementSpans(node.placements, context),
      ];
    case 'repeat':
      return [
        ...listNodeSpans(node.children, context),
        createChipSpan(node.countSpan, 'repeat', explainInstruction(node, context)),
      ];
    default:
      return [];
  }
}

/** Sorts `spans`, drops the empty ones, and ends each where the next begins. */
function sortWithoutOverlaps(spans: ChipSpan[]): ChipSpan[] {
  return spans
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start)
    .map((span, index, sorted) => ({ ...span, end: Math.min(span.end, sorted[index + 1]?.start ?? span.end) }));
}

/** Returns `innerSpans` with the parts of `outer` that lie around them. */
function splitAround(outer: ChipSpan, innerSpans: ChipSpan[]): ChipSpan[] {
  const spans: ChipSpan[] = [];
  let offset = outer.start;
  for (const inner of sortWithoutOverlaps(innerSpans)) {
    spans.push({ ...outer, start: offset, end: inner.start }, inner);
    offset = inner.end;
  }
  return [...spans, { ...outer, start: offset }];
}

function listNodeSpans(nodes: InstructionNode[], context: RowContext): ChipSpan[] {
  return nodes.flatMap((node) => {
    const explanation =
      node.kind === 'repeat' ? explainRepeatDelimiter(node, context) : explainInstruction(node, context);
    const outer = createChipSpan(node, CHIP_KINDS[node.kind] ?? 'note', explanation);
    return splitAround(outer, listInnerSpans(node, context));
  });
}

function trimSeparators(span: ChipSpan, rowText: string): RowChip {
  const start = span.end - rowText.slice(span.start, span.end).replace(LEADING_SEPARATORS, '').length;
  let { end } = span;
  while (end > start && TRAILING_SEPARATOR.test(rowText.charAt(end - 1))) {
    end -= 1;
  }
  return { ...span, start, end, text: rowText.slice(start, end) };
}

/** Returns the chips of a row in text order. Commas and conjunctions between them belong to no chip. */
export function listChips({ nodes, totals }: ParseResult, context: RowContext): RowChip[] {
  const totalSpans = totals.map((total) => createChipSpan(total, 'total', explainTotal(total, context)));
  return sortWithoutOverlaps([...listNodeSpans(nodes, context), ...totalSpans])
    .map((span) => trimSeparators(span, context.text))
    .filter(({ text }) => text !== '');
}
