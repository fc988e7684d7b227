import type { Token } from '../tokenizer/token';
import { createPlacement, createRemarkNode } from './nodes';
import { parseExtent } from './parseExtent';
import { parseLoop } from './parseLoop';
import { parsePosition } from './parsePosition';
import { parseStitchName } from './parseStitch';
import type { DirectiveNode, InstructionNode, Placement, Quantity } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const CONNECTIVES = createWordSet('and then');
const TURN_SUFFIXES = createWordSet('your work piece over around');
const ROTATION_WORDS = createWordSet('your work piece ch 180 degrees °');
const EVEN_WORDS = createWordSet('even unchanged');
const RING_PREFIXES = createWordSet('start with in a an your on');
const RING_SUFFIXES = createWordSet('with of in');
const LOOP_PREFIXES = createWordSet('working work continue this all st row rnd is for complete whole entire but');
const LOOP_SUFFIXES = createWordSet('for of in this each all st row rnd only previous foundation start beg base your');
const LOOP_OWNERS = createWordSet('st row rnd only');
const DIRECTION_VERBS = createWordSet('working work continue rotate turn pivot on along down across in up going');
const OPPOSITE_WORDS = createWordSet('opposite other underside bottom');
const SIDE_WORDS = createWordSet('side edge ch');
const FREE_LOOP_WORDS = createWordSet('rem unworked free');
const ELSEWHERE_WORDS = createWordSet('edge side sideways end');
const UNWORKED_WORDS = createWordSet('unworked rem');
const NOUN_PREFIXES = createWordSet('of first previous next');
const USED_STITCH_WORDS = createWordSet('behind under underneath');
/** Ends "continue alternating to end", which stays on the row. */
const TO_END_PHRASE = /\b(?:to|until) end(?: of (?:row|rnd))?$/;

/** Consumes the words of a clause, up to a stitch instruction that follows without punctuation. */
function skipWords(stream: TokenStream): string[] {
  const texts: string[] = [];
  const isAtInstruction = ({ kind, text }: Token): boolean =>
    kind === 'number'
      ? stream.peek(1).kind === 'stitch'
      : kind === 'stitch' && (text !== 'ch' || stream.peek(1).kind === 'number');
  while (
    !stream.isAtClauseEnd() &&
    !stream.isAtAny(CONNECTIVES) &&
    (stream.isAtAny(NOUN_PREFIXES, -1) || !isAtInstruction(stream.peek()))
  ) {
    texts.push(stream.next().text);
  }
  return texts;
}

function classifyDirection(texts: string[]): DirectiveNode['directive'] | null {
  const hasWord = (words: ReadonlySet<string>): boolean => texts.some((text) => words.has(text));
  if (texts.join(' ').includes('back of ch')) {
    return 'oppositeSide';
  }
  const isFreeLoops = hasWord(FREE_LOOP_WORDS) && ['lp', 'flo', 'blo'].some((text) => texts.includes(text));
  if (
    (hasWord(OPPOSITE_WORDS) && hasWord(SIDE_WORDS) && !texts.includes('row')) ||
    (isFreeLoops && texts.includes('ch'))
  ) {
    return 'oppositeSide';
  }
  const namesRow = texts.some((text) => Number(text) > 0);
  const isFacing = texts.includes('right') || texts.includes('wrong');
  const isExtent = TO_END_PHRASE.test(texts.join(' '));
  return (isFreeLoops && !namesRow) || (hasWord(ELSEWHERE_WORDS) && !isFacing && !isExtent) ? 'workElsewhere' : null;
}

function parseDirectiveKind(stream: TokenStream): DirectiveNode['directive'] | null {
  const startIndex = stream.index;
  const { text } = stream.peek();
  if (text === 'fo') {
    stream.skipClause(CONNECTIVES);
    return 'fastenOff';
  }
  // The tokens of "do not work last st".
  const omitsLast = text === 'do' && stream.isAt('unworked', 1) && stream.isAt('last', 2);
  if (text === 'leave' || text === 'rem' || omitsLast) {
    const texts = stream.skipClause(CONNECTIVES).map((token) => token.text);
    return texts.slice(1).some((word) => UNWORKED_WORDS.has(word) || word === 'st') ? 'leaveUnworked' : null;
  }
  if (
    stream.acceptAny(EVEN_WORDS) ||
    stream.acceptSequence('work', 'even') ||
    stream.acceptSequence('work', 'straight')
  ) {
    stream.skipClause(CONNECTIVES);
    return 'workEven';
  }
  if (stream.accept('rotate') && stream.skipClause(CONNECTIVES).every((token) => ROTATION_WORDS.has(token.text))) {
    return 'oppositeSide';
  }
  stream.backtrack(startIndex);
  const direction = DIRECTION_VERBS.has(text) && !stream.isAtClauseEnd(1) ? classifyDirection(skipWords(stream)) : null;
  if (direction) {
    return direction;
  }
  stream.backtrack(startIndex);
  if (stream.accept('turn') || stream.acceptSequence('to', 'turn')) {
    stream.skipAll(TURN_SUFFIXES);
    return 'turn';
  }
  return null;
}

/** Finds the 4 of "leave last 4 sts unworked", or the 1 that "leave last st unworked" implies. */
function findUnworkedCount(tokens: readonly Token[]): Quantity | undefined {
  const token = tokens.find(({ kind }) => kind === 'number') ?? tokens.find(({ text }) => text === 'last');
  return token && { values: token.kind === 'number' ? token.values : [1], start: token.start, end: token.end };
}

/** Parses "turn", "fasten off", "leave rem sts unworked" or "working along the other side of the chain". */
export function parseDirective(stream: TokenStream): InstructionNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const directive = parseDirectiveKind(stream);
  if (!directive) {
    return stream.backtrack(startIndex);
  }
  const node: DirectiveNode = { kind: 'directive', directive, start, end: stream.getEnd() };
  const unworkedCount = directive === 'leaveUnworked' ? findUnworkedCount(stream.listSince(startIndex)) : undefined;
  return unworkedCount ? { ...node, unworkedCount } : node;
}

/** Parses "magic ring", "start with a magic ring" or the "mr of" of "mr of 6 sc". */
export function parseRing(stream: TokenStream): InstructionNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.skipAll(RING_PREFIXES);
  if (!stream.accept('mr') && !stream.accept('ring')) {
    return stream.backtrack(startIndex);
  }
  const end = stream.getEnd();
  stream.index += stream.isAtAny(RING_SUFFIXES) && stream.peek(1).kind === 'number' ? 1 : 0;
  return { kind: 'ring', start, end };
}

/** Parses "BLO" or "working in back loops only" as a clause of its own. */
export function parseRowLoop(stream: TokenStream): InstructionNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.skipAll(LOOP_PREFIXES);
  const loop = parseLoop(stream);
  if (!loop) {
    return stream.backtrack(startIndex);
  }
  stream.skipAll(LOOP_SUFFIXES);
  const isOwnerNext = stream.source.slice(start, stream.getEnd()).toLowerCase().includes(' of');
  if (isOwnerNext && stream.peek().kind === 'stitch' && !stream.isAtAny(LOOP_OWNERS, -1)) {
    // "in 3rd loop of hdc"
    stream.next();
    stream.skipAll(LOOP_OWNERS);
  }
  return { kind: 'loop', loop, start, end: stream.getEnd() };
}

/** Parses "shell made". */
export function parseDefinition(stream: TokenStream): InstructionNode | null {
  if (!stream.isAt('made', 1) && !stream.isAt('made', 2) && !stream.isAt('made', 3)) {
    return null;
  }
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.index += stream.peek().values.length > 0 && stream.isAt('made', 2) ? 1 : 0;
  const isStart = stream.isAt('beg');
  const stitch = parseStitchName(stream);
  if (!stitch || !stream.accept('made')) {
    return stream.backtrack(startIndex);
  }
  const end = stream.getEnd();
  if (isStart && stitch.group === 'decrease' && !stream.listSince(0).some(({ text }) => text === 'through')) {
    // In "ch 2, dc in next st (beginning dc2tog made)" the chain is one leg of the decrease.
    return { kind: 'chainRule', rule: { isCounted: true, stitch, spaceLength: 0 }, start, end };
  }
  return isStart ? createRemarkNode(start, end) : { kind: 'definition', stitch, start, end };
}

function parseSkippedPositions(stream: TokenStream): Placement[] {
  const placements: Placement[] = [];
  for (let placement = parsePosition(stream); placement;) {
    placements.push(placement);
    const index = stream.index;
    placement = stream.accept('and') ? parsePosition(stream) : null;
    const isNoun = stream.isAt('sp', -1) || stream.peek(index + 1 - stream.index).text === 'next';
    if (!placement || !isNoun) {
      placement = stream.backtrack(index);
    }
  }
  return placements;
}

/** Parses "skip next 2 sts", "sk 2" or "skip to next ch-sp". */
export function parseSkip(stream: TokenStream, isRowStart: boolean): InstructionNode | null {
  const firstToken = stream.peek();
  if (!stream.accept('skip')) {
    return null;
  }
  const { start } = firstToken;
  if (stream.acceptSequence('to', 'rnd') || stream.acceptSequence('to', 'row')) {
    stream.skipClause();
    return createRemarkNode(start, stream.getEnd());
  }
  stream.accept('over');
  const placements = parseSkippedPositions(stream);
  const extent = parseExtent(stream);
  if (stream.isAtAny(USED_STITCH_WORDS) || stream.isAtAny(USED_STITCH_WORDS, 1)) {
    // "Skip the st behind the post st" names a stitch that is already consumed.
    stream.skipClause(CONNECTIVES);
    return createRemarkNode(start, stream.getEnd());
  }
  const [placement = createPlacement(extent ? 'each' : 'next', 'stitch', firstToken), ...others] = placements;
  if (isRowStart && placement.target.kind === 'chain' && others.length === 0) {
    // "Skip 3 ch" at the start of a row means "start in the 4th ch from hook".
    const count = placement.count ?? { values: [1], start, end: start };
    placement.position = 'fromHook';
    placement.count = { ...count, values: count.values.map((value) => value + 1) };
  }
  placement.extent &&= extent ?? placement.extent;
  return { kind: 'skip', placements: [placement, ...others], start, end: stream.getEnd() };
}
