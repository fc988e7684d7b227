import {
  createRemarkNode,
  createRepeatNode,
  findLastInstruction,
  isAnnotation,
  isPlaceable,
  isStitchWork,
  type Multiplier,
  TO_END,
} from './nodes';
import { parseExtent } from './parseExtent';
import { parseMultiplier, parseNumericMultiplier, parseRepeatCount } from './parseMultiplier';
import { parseBracketedTotals } from './parseTotals';
import type { Marker, Sequence } from './Sequence';
import type { InstructionNode, RepeatCount, RepeatNode } from './syntaxTree';
import { createWordSet, isMarker, type TokenStream } from './TokenStream';

const REPEAT_FILLERS = createWordSet('this that these pat sequence steps instructions it again all of : in brackets');
const MANNER_WORDS = createWordSet('alternate in this way manner');
const RANGE_OPENERS = createWordSet('from between');
const RANGE_SEPARATORS = createWordSet('to and - .');
const ENDING_VERBS = createWordSet('ending end finish');
const ENDING_FILLERS = createWordSet('last rep row rnd your');
const ENDING_PREPOSITIONS = createWordSet('with by');

interface MarkerRange {
  from: string;
  to: string | null;
}

/** Parses "from *", "from * to **", "between * and *" or "between *'s". */
function parseMarkerRange(stream: TokenStream): MarkerRange | null {
  const startIndex = stream.index;
  stream.acceptAny(RANGE_OPENERS);
  if (!isMarker(stream.peek())) {
    return stream.backtrack(startIndex);
  }
  const from = stream.next().text;
  stream.accept('s');
  const endIndex = stream.index;
  stream.skipAll(RANGE_SEPARATORS);
  if (isMarker(stream.peek()) && !(stream.isAt('.', -1) && stream.index === endIndex + 1)) {
    return { from, to: stream.next().text };
  }
  stream.backtrack(endIndex);
  return { from, to: null };
}

/** Parses the 3 of "rep 3". */
function parseBareCount(stream: TokenStream): RepeatCount {
  const quantity = stream.isAtClauseEnd(1) ? stream.acceptNumber() : null;
  return quantity ? { kind: 'ambiguous', quantity, likelyKind: 'total' } : { kind: 'unstated' };
}

/** True at the brackets of "repeat (sc, inc) to end", and false at those of "repeat (18 sc)". */
function isAtBracketedStitches(stream: TokenStream): boolean {
  const startIndex = stream.index;
  const namesStitch = stream.peek(1).kind === 'stitch' || stream.peek(2).kind === 'stitch' || stream.isAt('skip', 1);
  const isInstruction = stream.isAt('(') && namesStitch && parseBracketedTotals(stream) === null;
  stream.backtrack(startIndex);
  return isInstruction;
}

function isAtSequenceEnd(sequence: Sequence, marker: Marker): boolean {
  return sequence.nodes.slice(marker.nodeIndex).every(isAnnotation);
}

/** Returns the marker at which "rep from *" starts. A marker with no instruction after it closes the repeat. */
function findOpeningMarker(sequence: Sequence, text: string | undefined): Marker | undefined {
  return sequence.markers.findLast(
    (marker) => (text === undefined || marker.token.text === text) && !isAtSequenceEnd(sequence, marker),
  );
}

/** Applies `multiplier` to the preceding brackets, or else to every stitch of the sequence so far. */
export function applyBareMultiplier(sequence: Sequence, multiplier: Multiplier): boolean {
  const previous = findLastInstruction(sequence.nodes);
  if (previous?.kind === 'repeat' && previous.count.kind === 'unstated') {
    previous.count = multiplier.count;
    previous.countSpan = { start: multiplier.start, end: multiplier.end };
    previous.end = multiplier.end;
    return true;
  }
  const firstIndex = sequence.nodes.findIndex((node) => isStitchWork(node) || node.kind === 'skip');
  if (firstIndex === -1) {
    return false;
  }
  if (previous?.kind === 'repeat' && previous.notation !== 'bare') {
    // "Rep from * around, 6 times" states one count twice.
    sequence.push(createRemarkNode(multiplier.start, multiplier.end));
  } else {
    sequence.wrapNodes(firstIndex, 'bare', multiplier);
  }
  return true;
}

/** Repeats `segment`, which other instructions have followed, so that every pass is an additional one. */
function repeatSegment(sequence: Sequence, segment: InstructionNode[], multiplier: Multiplier): void {
  const { count, start } = multiplier;
  const quantity = 'quantity' in count ? count.quantity : { values: [1], start, end: start };
  const passes: RepeatCount = count.kind === 'open' ? count : { kind: 'total', quantity };
  sequence.push(createRepeatNode('asterisk', segment, { ...multiplier, count: passes }, start));
}

function applyRepeat(sequence: Sequence, range: MarkerRange | null, multiplier: Multiplier): boolean {
  const lastMarker = sequence.markers.at(-1);
  const isClosed = lastMarker !== undefined && isAtSequenceEnd(sequence, lastMarker);
  const segment = range?.to ? sequence.findSegment(range.from, range.to) : undefined;
  if (segment && !isClosed) {
    repeatSegment(sequence, segment, multiplier);
    return true;
  }
  const marker = findOpeningMarker(sequence, range?.from) ?? findOpeningMarker(sequence, undefined);
  let { count } = multiplier;
  if (count.kind === 'unstated') {
    count = { kind: 'open', extent: TO_END };
  } else if (count.kind === 'ambiguous' && count.quantity.values[0] === 1) {
    count = { kind: 'more', quantity: count.quantity };
  } else if (count.kind === 'ambiguous' && marker && !isClosed) {
    count = { ...count, likelyKind: 'more' };
  }
  const previous = findLastInstruction(sequence.nodes);
  const isAfterBrackets = previous?.kind === 'repeat' && previous.count.kind === 'unstated';
  if (marker && (range || !isAfterBrackets)) {
    sequence.wrapFromMarker(marker, { ...multiplier, count });
    return true;
  }
  // Without its asterisk, "rep from *" repeats the row so far.
  return (!range?.to || isAfterBrackets) && applyBareMultiplier(sequence, { ...multiplier, count });
}

/** Parses "rep from * around", "repeat 5 times more from *", "then from * to ** once" or a bare "repeat". */
export function parseRepeatClause(stream: TokenStream, sequence: Sequence): boolean {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const isBracketed = stream.acceptSequence('(', 'rep');
  if (!isBracketed && !stream.accept('rep') && !(stream.isAt('from') && isMarker(stream.peek(1)))) {
    return false;
  }
  stream.skipAll(REPEAT_FILLERS);
  stream.acceptSequence('between', 'brackets');
  const leadingRange = stream.isAt('*') && stream.peek(1).kind === 'stitch' ? null : parseMarkerRange(stream);
  // Markdown removes the asterisk of "rep from * around".
  stream.index += leadingRange === null && stream.isAt('from') ? 1 : 0;
  stream.index += stream.isAt(',') && (stream.isAt('times', 2) || stream.isAt('times', 3)) ? 1 : 0;
  const count = parseRepeatCount(stream) ?? parseBareCount(stream);
  const range = leadingRange ?? (stream.isAt('from') ? parseMarkerRange(stream) : null);
  const isComplete = isBracketed
    ? stream.accept(')')
    : count.kind !== 'unstated' || range !== null || (stream.isAtClauseEnd() && !isAtBracketedStitches(stream));
  if (isComplete && applyRepeat(sequence, range, { count, start, end: stream.getEnd() })) {
    return true;
  }
  stream.backtrack(startIndex);
  return false;
}

/** Parses "continue alternating to end" or "continue in this way around". Without that extent, it is about later rows. */
export function parseContinuation(stream: TokenStream, sequence: Sequence): boolean {
  const startIndex = stream.index;
  const { start } = stream.peek();
  if (!stream.isAt('continue') || !stream.isAtAny(MANNER_WORDS, 1)) {
    return false;
  }
  stream.next();
  stream.skipAll(MANNER_WORDS);
  const extent = parseExtent(stream);
  const multiplier: Multiplier = { count: { kind: 'open', extent: TO_END }, start, end: stream.getEnd() };
  if (extent?.kind === 'end' && applyRepeat(sequence, null, multiplier)) {
    return true;
  }
  stream.backtrack(startIndex);
  return false;
}

/** Parses an asterisk: the start of a repeat, its end with a multiplier ("*sc, inc* x 6"), or the sign of "inc*6". */
export function parseMarker(stream: TokenStream, sequence: Sequence): void {
  const token = stream.next();
  const startIndex = stream.index;
  const opening = findOpeningMarker(sequence, token.text) ?? findOpeningMarker(sequence, undefined);
  const multiplier = parseMultiplier(stream) ?? parseNumericMultiplier(stream);
  if (multiplier && !opening && sequence.nodes.at(-1)?.kind === 'stitch') {
    sequence.wrapNodes(sequence.nodes.length - 1, 'bare', { ...multiplier, start: token.start });
    return;
  }
  sequence.addMarker(token);
  if (multiplier && opening) {
    sequence.wrapFromMarker(opening, multiplier);
  } else {
    stream.backtrack(startIndex);
  }
}

/** Turns "*sc, inc*" or "*sc, inc", which no count followed, into a repeat. */
export function closeMarkerPair({ markers, nodes }: Sequence): void {
  const opening = markers.at(0);
  const closing = markers.at(1);
  if (!opening || (closing && opening.token.text !== closing.token.text)) {
    return;
  }
  const children = nodes.slice(opening.nodeIndex, closing?.nodeIndex ?? nodes.findLastIndex(isStitchWork) + 1);
  const end = closing?.token.end ?? children.at(-1)?.end;
  const isOpenEnded = children.some((node) => isPlaceable(node) && node.placements.some(({ extent }) => extent));
  if (end !== undefined && children.some(isStitchWork) && !isOpenEnded && (closing || opening.token.text === '*')) {
    const multiplier: Multiplier = { count: { kind: 'unstated' }, start: end, end };
    nodes.splice(
      opening.nodeIndex,
      children.length,
      createRepeatNode('asterisk', children, multiplier, opening.token.start),
    );
  }
}

/** Returns the number of children of `repeat` before the marker `text`, or -1 when no such marker is among them. */
function countChildrenBefore(text: string, { children, countSpan }: RepeatNode, stream: TokenStream): number {
  const marker = stream.listSince(0).findLast((token) => token.text === text && token.start < countSpan.start);
  return children.filter(({ start }) => start < (marker?.start ?? 0)).length || -1;
}

/** Parses what changes a repeat's last pass: "ending last rep at **", "omit last sc", or the "ending with" of a tail. */
export function parseRepeatEnding(stream: TokenStream, sequence: Sequence): boolean {
  const startIndex = stream.index;
  const isOmission = stream.isAt('omit');
  if (!isOmission && !stream.isAtAny(ENDING_VERBS)) {
    return false;
  }
  const previous = findLastInstruction(sequence.nodes);
  const repeat = previous?.kind === 'repeat' ? previous : null;
  stream.next();
  stream.skipAll(ENDING_FILLERS);
  let lastPassLength = -1;
  if (repeat && isOmission) {
    const omittedId = stream.skipClause().find(({ stitch }) => stitch)?.stitch?.id;
    lastPassLength = repeat.children.findLastIndex((node) =>
      node.kind === 'stitch' ? node.stitch.id === omittedId : node.kind === 'chain' && omittedId === 'ch',
    );
  } else if (repeat && stream.isAt('at') && isMarker(stream.peek(1))) {
    stream.next();
    lastPassLength = countChildrenBefore(stream.next().text, repeat, stream);
  } else if (!isOmission && (stream.acceptAny(ENDING_PREPOSITIONS) || stream.peek().kind !== 'word')) {
    if (repeat) {
      repeat.hasEnding = true;
    }
    return true;
  }
  if (!repeat || lastPassLength === -1) {
    stream.backtrack(startIndex);
    return false;
  }
  repeat.lastPassLength = lastPassLength;
  repeat.end = repeat.countSpan.end = stream.getEnd();
  return true;
}
