import {
  createRemarkNode,
  createRepeatNode,
  getSizeValue,
  isAnnotation,
  isPlaceable,
  isStitchWork,
  type Multiplier,
} from './nodes';
import { parseMultiplier, parseNumericMultiplier } from './parseMultiplier';
import { parsePlacements } from './parsePlacements';
import { generalizePlacement } from './parseStitchClause';
import { parseBracketedTotals } from './parseTotals';
import type { Sequence } from './Sequence';
import type { InstructionNode, Placement, Quantity } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const ROW_NOUNS = createWordSet('row rnd last');
const GROUP_PREPOSITIONS = createWordSet('in all over between under on next each same');

type ParseChildren = (stream: TokenStream, parent: Sequence) => InstructionNode[];

/** True at the brackets of "sc, inc, 6 times (18 sc)" and "MR 6 (6)", which hold no less than the `quantity` before them. */
function isAtTotal(stream: TokenStream, quantity: Quantity): boolean {
  const startIndex = stream.index;
  const [total, otherTotal] = parseBracketedTotals(stream)?.totals ?? [];
  stream.backtrack(startIndex);
  return total !== undefined && !otherTotal && getSizeValue(total.quantity, 0) >= getSizeValue(quantity, 0);
}

/** Parses the multiplier of "5(4 sc, inc)" or "5 x (4 sc, inc)". */
function parseLeadingMultiplier(stream: TokenStream): Multiplier | null {
  const startIndex = stream.index;
  const quantity = stream.acceptNumber();
  stream.index += stream.isAt('x') || stream.isAt('*') || stream.isAt('times') ? 1 : 0;
  if (!quantity || !stream.isAt('(') || isAtTotal(stream, quantity)) {
    return stream.backtrack(startIndex);
  }
  return { count: { kind: 'total', quantity }, start: quantity.start, end: stream.getEnd() };
}

function parseTrailingMultiplier(stream: TokenStream, sequence: Sequence): Multiplier | null {
  const startIndex = stream.index;
  // After "*(sc, inc)", an asterisk closes the pair.
  const isClosingMarker = stream.isAt('*') && sequence.findMarker('*') !== undefined;
  stream.index += stream.isAt('-') && stream.isAt('times', 2) ? 1 : 0;
  const multiplier = parseMultiplier(stream) ?? (isClosingMarker ? null : parseNumericMultiplier(stream));
  return multiplier ?? stream.backtrack(startIndex);
}

function parseGroupPlacements(stream: TokenStream): Placement[] {
  const isPost = stream.isAt('around') && (stream.isAt('next', 1) || stream.isAt('post', 1));
  return isPost || stream.isAtAny(GROUP_PREPOSITIONS) ? parsePlacements(stream, null).placements : [];
}

/** True when `children` move along the row, so that "in each st around" after them is the extent of a repeat. */
function isAdvancing(children: readonly InstructionNode[]): boolean {
  return children.some(
    (node) =>
      node.kind === 'skip' ||
      (node.kind === 'stitch' &&
        (node.placements[0]?.position === 'next' ||
          (node.stitch.baseId === null && node.stitch.height > 0 && node.stitch.group !== 'special'))),
  );
}

/** Parses what follows the closing bracket: a placement, a multiplier, or both in either order. */
function parseSuffixes(
  stream: TokenStream,
  sequence: Sequence,
  children: InstructionNode[],
  start: number,
): InstructionNode | null {
  const innerMultiplier = stream.isAt('next', 1) ? null : parseTrailingMultiplier(stream, sequence);
  const repeat = innerMultiplier && createRepeatNode('bracket', children, innerMultiplier, start);
  const placements = parseGroupPlacements(stream);
  const [placement] = placements;
  if (!placement) {
    return repeat;
  }
  // "(Sc2tog) twice over last 4 sts" names the stitches that the repeat consumes.
  const isDecreaseSpan =
    placement.count !== null &&
    !placement.hasEach &&
    children.some((node) => node.kind === 'stitch' && node.stitch.group === 'decrease');
  if (isDecreaseSpan || isAdvancing(children)) {
    const { extent } = placement;
    const count = extent ? ({ kind: 'open', extent } as const) : ({ kind: 'unstated' } as const);
    return (
      repeat ?? createRepeatNode('bracket', children, { count, start: placement.start, end: placement.end }, start)
    );
  }
  const group: InstructionNode = {
    kind: 'group',
    children: repeat ? [repeat] : children,
    placements,
    start,
    end: stream.getEnd(),
  };
  const outerMultiplier = parseMultiplier(stream);
  return outerMultiplier ? createRepeatNode('bracket', [group], outerMultiplier, start) : group;
}

function createUnstatedRepeat(children: InstructionNode[], start: number, end: number): InstructionNode {
  return createRepeatNode('bracket', children, { count: { kind: 'unstated' }, start: end, end }, start);
}

function mayChangeWork(node: InstructionNode): boolean {
  return isStitchWork(node) || (node.kind === 'remark' && node.isInstruction);
}

/** Classifies brackets that neither a multiplier nor a placement follows. */
function resolvePlainBrackets(
  children: InstructionNode[],
  isAttached: boolean,
  start: number,
  end: number,
): InstructionNode[] {
  const instructions = children.filter((node) => !isAnnotation(node));
  const [first] = instructions;
  if (first?.kind === 'stitch' && first.placements[0]?.target.kind === 'corner' && isAttached) {
    // "sc around (3 sc in corners)"
    return [{ ...first, placements: first.placements.map(generalizePlacement) }];
  }
  const isLabelNote =
    first?.kind === 'stitch' && first.stitch.baseId === null && !first.quantity && first.placements.length === 0;
  // "inc (2 sc in next st)" explains the stitch, and "(Inc)" after a label describes the row.
  const isExplanation = instructions.length === 1 && instructions.some(isStitchWork) && (isAttached || isLabelNote);
  const isProse = children[0]?.kind === 'remark' || first?.kind === 'unknown' || first?.kind === 'reference';
  if (isExplanation || isProse || children.length === 0) {
    const rule = children.find((node) => node.kind === 'chainRule');
    return [
      rule ? { ...rule, start, end } : createRemarkNode(start, end, !isExplanation && children.some(mayChangeWork)),
    ];
  }
  if (instructions.some(isStitchWork)) {
    return [createUnstatedRepeat(children, start, end)];
  }
  return children.length === 1 ? children.map((node) => ({ ...node, start, end })) : children;
}

/** Parses brackets as a repeat, a group or a remark, depending on their content and on what follows them. */
export function parseBrackets(
  stream: TokenStream,
  sequence: Sequence,
  parseChildren: ParseChildren,
): InstructionNode[] | null {
  const { start } = stream.peek();
  const previous = sequence.nodes.at(-1);
  const isAttached = isPlaceable(previous) && previous.end === stream.getEnd();
  const isAfterJoin =
    previous?.kind === 'join' && previous.purpose === 'closeRound' && previous.end === stream.getEnd();
  const leadingMultiplier = parseLeadingMultiplier(stream);
  if (!stream.accept('(')) {
    return null;
  }
  const children = parseChildren(stream, sequence);
  if (!stream.accept(')') && children.some(isStitchWork)) {
    return [{ kind: 'unknown', tokenSpan: { start, end: start + 1 }, start, end: start + 1 }, ...children];
  }
  const end = stream.getEnd();
  if (leadingMultiplier) {
    return [{ ...createRepeatNode('bracket', children, leadingMultiplier, start), end }];
  }
  // "sc (dc) in next st" gives one stitch in both US and UK terms.
  const isTranslation = isAttached && previous.placements.length === 0 && children.length === 1 && stream.isAt('in');
  const node = isTranslation || children.every(isAnnotation) ? null : parseSuffixes(stream, sequence, children, start);
  if (!node && stream.isAt('rep') && !stream.isAtAny(ROW_NOUNS, 1) && !isAttached && children.some(isStitchWork)) {
    // The count of "(inc) repeat 6 times" follows as a clause of its own.
    return [createUnstatedRepeat(children, start, end)];
  }
  return node ? [node] : resolvePlainBrackets(children, isAttached || isAfterJoin, start, end);
}
