import type { Token } from '../tokenizer/token';
import { COMMON_WORDS, COUNT_WORDS, isUnfamiliarWord } from './familiarWords';
import { guessUnknownMeaning } from './guessUnknownMeaning';
import { createRemarkNode, findLastInstruction, isPlaceable, isStitchWork } from './nodes';
import { isHookMovement } from './parseHookMovements';
import { isRowComplete } from './parseRowTotals';
import { Sequence } from './Sequence';
import type { InstructionNode, RemarkNode } from './syntaxTree';
import { createWordSet, isMarker, type TokenStream } from './TokenStream';

/** A clause that opens with one of these is a remark, even when it mentions stitches or numbers. */
const REMARK_OPENERS = createWordSet(`
  place pm sm mark marking move moving remove replace stuff stuffing fill weave sew embroider glue cut break drop pull
  tighten thread secure fasten see note notes tip not no hold holding keep keeping carry carrying being be taking
  ensure check you you'll you're your this these it there i we if when leave for here now photo fig approx rs ws dnt right
  wrong with change instead so as tog without draw align fold flatten push pushing insert inserting set stop`);
/** A clause with one of these is a remark unless it names a stitch to make. */
const REMARK_TOPICS = createWordSet(`
  marker eyes eye safety nose stuff stuffing fiberfill fibrefill filling tail needle facing made apart twist hook mm cm
  inch inches " spiral continuous increased decreased color stripe yarn thicknesses layers knot`);
/** A row that is worked through two layers does not consume the previous row one stitch at a time. */
const LAYER_NOUNS = createWordSet('thicknesses layers');
const FOLDING_VERBS = createWordSet('fold flatten');
const REMARK_END_WORDS = createWordSet('facing hook yarn color');
const INTRODUCTION_END_WORDS = createWordSet('row rnd work make do tail');
const ASIDE_OPENERS = createWordSet('if or note tip alternatively alternative optional');
const COMMENTARY_VERBS = createWordSet('should will may might can is are looks');
const QUANTIFYING_WORDS = createWordSet(
  'each across around along evenly rep times x until skip tog rem all but except chart pat work continue omit ending',
);
const CHANGE_PARTICIPLES = createWordSet('increased decreased added');
const MANNER_PREPOSITIONS = createWordSet('around over behind');
const PLACEMENT_OPENERS = createWordSet('in st over next');
const POSITION_WORDS = createWordSet('next last each corner sp');
const ROW_NOUNS = createWordSet('row rnd');
const EARLY_END_PHRASE =
  /\b(?:incomplete|unfinished|partial|stop(?! inc| dec)|not (?:finish|complete))\b|^to center of\b/;
const MIN_DESCRIPTION_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 8;
const INSTRUCTION_VERBS = createWordSet('join turn fo working skip');
const INSTRUCTION_CONNECTIVES = createWordSet('and then');
const NOUN_MARKERS = createWordSet('first last next each of in on this that previous center beg turning skipped same');

/** True when the clause tells the user to make a stitch, as opposed to mentioning one: "sc in", "3 dc". */
function hasStitchInstruction(tokens: readonly Token[]): boolean {
  return tokens.some(({ kind }, index) => {
    const previous = tokens[index - 1];
    const following = tokens[index + 1];
    const marker = previous?.kind === 'number' ? tokens[index - 2] : previous;
    if (kind !== 'stitch' || marker?.kind === 'ordinal' || NOUN_MARKERS.has(marker?.text ?? '')) {
      return false;
    }
    const isPlaced = following?.text === 'in' || COUNT_WORDS.has(following?.text ?? '');
    return previous?.kind === 'number' || following?.kind === 'number' || isPlaced;
  });
}

function isRemark(tokens: readonly Token[], isAttached: boolean): boolean {
  const [firstText = '', secondText = ''] = tokens.map(({ text }) => text);
  if (firstText === 'including' || secondText === 'not' || firstText === 'not' || tokens.at(-1)?.text === 'made') {
    return true;
  }
  if ((firstText === 'working' && secondText === 'last') || (firstText === 'to' && secondText === 'make')) {
    return true;
  }
  if (
    hasStitchInstruction(tokens) ||
    (tokens[0] && isHookMovement(tokens[0], tokens[1]) && tokens.some(({ text }) => text === 'next'))
  ) {
    return false;
  }
  const isStitchName = (firstText === 'ws' || firstText === 'rs') && secondText === 'in';
  if (
    (REMARK_OPENERS.has(firstText) && !isStitchName) ||
    firstText === 'count' ||
    tokens.some(({ text }) => REMARK_TOPICS.has(text))
  ) {
    return !tokens.some(({ text }) => text === 'rep' || text === 'chart');
  }
  if (tokens.some(({ kind, text }) => kind === 'stitch' || kind === 'number' || COUNT_WORDS.has(text))) {
    // "(inc row)", "(4 rounds)"
    const isRowNote = secondText === 'row' || secondText === 'rnd';
    return isRowNote || (tokens.length === 1 && firstText === 'st');
  }
  const isUnknownPosition = isAttached && firstText === 'in';
  const hasWords = tokens.some(({ kind }) => kind === 'word');
  return !isUnknownPosition && (!hasWords || tokens.some(({ text }) => COMMON_WORDS.has(text)));
}

/** True when `tokens` hold a number other than that of a row. */
function hasCount(tokens: readonly Token[]): boolean {
  return tokens.some(({ kind }, index) => kind === 'number' && !ROW_NOUNS.has(tokens[index - 1]?.text ?? ''));
}

/** True for words that only describe a position or the work, such as "next to the last post st" after a stitch. */
function isDescription(tokens: readonly Token[], followsPlacement: boolean): boolean {
  if (tokens[0]?.text === 'working' && MANNER_PREPOSITIONS.has(tokens[1]?.text ?? '') && tokens[2]?.text === 'ch') {
    return true;
  }
  const isAboutJoin = tokens.some(({ text }) => text === 'join');
  const instructionTokens = isAboutJoin ? tokens.filter(({ text }) => text !== 'sl st' && text !== 'ch') : tokens;
  if (hasStitchInstruction(instructionTokens) || tokens.some(({ text }) => QUANTIFYING_WORDS.has(text))) {
    return false;
  }
  const [first] = tokens;
  if (
    first?.kind !== 'word' ||
    isHookMovement(first, tokens[1]) ||
    tokens.some(({ stitch }) => stitch && stitch.group !== 'basic' && stitch.group !== 'post')
  ) {
    return false;
  }
  const mayNameStitch = tokens.some(
    (token, index) => isUnfamiliarWord(token) && PLACEMENT_OPENERS.has(tokens[index + 1]?.text ?? ''),
  );
  const isSentence = tokens.length >= MIN_DESCRIPTION_LENGTH && (isAboutJoin || !hasCount(tokens));
  return !mayNameStitch && (isSentence || (followsPlacement && (tokens.length > 1 || !isUnfamiliarWord(first))));
}

/** True for a remark that could also be a step in words that the grammar lacks: "sc 3, do a twirl, sc 3". */
function mayBeInstruction(tokens: readonly Token[], stream: TokenStream): boolean {
  const isRecognized = REMARK_OPENERS.has(tokens[0]?.text ?? '') || tokens.some(({ text }) => REMARK_TOPICS.has(text));
  const isPhrase = tokens.length > 1 || stream.isAt(',');
  const mentionsLayers = tokens.some(({ text }) => LAYER_NOUNS.has(text) || FOLDING_VERBS.has(text) || text === 'tog');
  return mentionsLayers || (isPhrase && !isRecognized && tokens.some(isUnfamiliarWord));
}

/** True at the start of an instruction that follows a remark without punctuation: "with RS facing join yarn". */
function isAtInstruction(stream: TokenStream, hasStitches: boolean): boolean {
  const offset = stream.isAtAny(INSTRUCTION_CONNECTIVES) ? 1 : 0;
  const { kind, text } = stream.peek(offset);
  if (stream.isAt('not', -1) || stream.isAt('or', -1) || stream.isAtAny(NOUN_MARKERS, -1)) {
    return false;
  }
  const isChain = text === 'ch' && stream.peek(offset + 1).kind === 'number' && stream.isAtClauseEnd(offset + 2);
  const isStitch = kind === 'stitch' || (kind === 'number' && stream.peek(offset + 1).kind === 'stitch');
  const isAfterRemark =
    offset === 1 ||
    stream.isAtAny(REMARK_END_WORDS, -1) ||
    (!hasStitches && isStitch && stream.isAtAny(INTRODUCTION_END_WORDS, -1));
  return isChain || (isAfterRemark && (isStitch || INSTRUCTION_VERBS.has(text)));
}

/** True for a sentence such as "Repeat for the second ear", which names no stitch and follows a complete row. */
function isAfterword(tokens: readonly Token[], nodes: readonly InstructionNode[]): boolean {
  const previous = findLastInstruction(nodes);
  const namesWork = tokens.some(({ kind, text }) => kind === 'stitch' || POSITION_WORDS.has(text));
  return (
    previous !== undefined &&
    isStitchWork(previous) &&
    isRowComplete(previous) &&
    tokens.length >= MIN_DESCRIPTION_LENGTH &&
    !namesWork
  );
}

/** Consumes a clause that no rule of the grammar matches. It is a remark unless it may affect the count. */
export function parseProse(stream: TokenStream, { hasStitches, nodes }: Sequence): InstructionNode {
  const isAttached = stream.index > 0 && !stream.isAtClauseEnd(-1);
  const isSetApart = stream.isAt('.', -1) || nodes.at(-1)?.kind === 'remark' || nodes.at(-1)?.kind === 'color';
  const isPieceName = stream.isAt('of', -1) && stream.peek().kind === 'word' && stream.isAtClauseEnd(1);
  const { start } = stream.peek();
  const tokens = [stream.next()];
  while (!stream.isAtClauseEnd() && !isAtInstruction(stream, hasStitches)) {
    tokens.push(stream.next());
  }
  const end = stream.getEnd();
  if (hasStitches && !hasCount(tokens) && EARLY_END_PHRASE.test(tokens.map(({ text }) => text).join(' '))) {
    return { kind: 'directive', directive: 'leaveUnworked', start, end };
  }
  // "Buttonhole: Ch 1, …" titles the row.
  const isTitle =
    !hasStitches && stream.isAt(':') && tokens.every(({ kind, text }) => kind === 'word' && text !== 'rep');
  if (isTitle || isRemark(tokens, isAttached)) {
    // After the stitches, "fold it in half" is a later step.
    const joinsLayers = tokens.some(({ text }) => LAYER_NOUNS.has(text) || (!hasStitches && FOLDING_VERBS.has(text)));
    return { ...createRemarkNode(start, end, !isTitle && mayBeInstruction(tokens, stream)), joinsLayers };
  }
  const previous = nodes.at(-1);
  if (
    isPieceName ||
    (isSetApart && isAfterword(tokens, nodes)) ||
    isDescription(tokens, isAttached && isPlaceable(previous) && previous.placements.length > 0)
  ) {
    return createRemarkNode(start, end, true);
  }
  const unknownToken = tokens.find(isUnfamiliarWord) ?? { start, end };
  const tokenSpan = { start: unknownToken.start, end: unknownToken.end };
  return { kind: 'unknown', tokenSpan, likelyMeaning: guessUnknownMeaning(tokens, stream.source), start, end };
}

function measureSentence(stream: TokenStream): number {
  let length = 0;
  while (!stream.isAt('', length) && !stream.isAt('.', length) && !isMarker(stream.peek(length))) {
    const isTotal = stream.isAt('(', length) && stream.peek(length + 1).kind === 'number';
    if (isTotal && (stream.isAt('or') || stream.isAt('', length + 3) || stream.isAt('', length + 4))) {
      break;
    }
    length += 1;
  }
  return length;
}

/** Consumes a sentence of commentary, whose later clauses can look like instructions: "If you prefer, ch 2, 6 sc…". */
export function parseProseSentence(stream: TokenStream): RemarkNode | null {
  const { kind, start } = stream.peek();
  const isSentenceStart = stream.isAt('.', -1) || stream.isAt(')', -1) || stream.isAtAny(ASIDE_OPENERS);
  if (!isSentenceStart || kind === 'stitch' || kind === 'number' || stream.index === 0) {
    return null;
  }
  const isAside = stream.isAtAny(ASIDE_OPENERS);
  let isCommentary = isAside;
  for (let offset = 0; offset < MAX_SUBJECT_LENGTH && !stream.isAtClauseEnd(offset); offset++) {
    if (stream.isAt('count', offset) || stream.isAt('until', offset) || stream.isAt('rep', offset)) {
      return null;
    }
    isCommentary ||= stream.isAtAny(COMMENTARY_VERBS, offset);
  }
  if (!isCommentary) {
    return null;
  }
  const startIndex = stream.index;
  stream.index += measureSentence(stream);
  const isInstruction = hasStitchInstruction(stream.listSince(startIndex));
  return isInstruction && !isAside
    ? stream.backtrack(startIndex)
    : createRemarkNode(start, stream.getEnd(), isInstruction);
}

/** Consumes "8 hdc increased", which is a difference and not an instruction. */
export function parseCountChange(stream: TokenStream): RemarkNode | null {
  const { kind, start } = stream.peek();
  if (kind !== 'number' || stream.peek(1).kind !== 'stitch' || !stream.isAtAny(CHANGE_PARTICIPLES, 2)) {
    return null;
  }
  stream.skipClause();
  return createRemarkNode(start, stream.getEnd());
}

/** Consumes the "3 rounds of" of "3 rounds of 18 sc", or "x 3 rounds", which the row's label already gives. */
export function parseRowCount(stream: TokenStream): RemarkNode | null {
  const { start } = stream.peek();
  const offset = stream.isAt('x') ? 1 : 0;
  const isRowCount =
    (stream.peek(offset).kind === 'number' || stream.isAt('a')) && stream.isAtAny(ROW_NOUNS, offset + 1);
  // "1 round with 6 bobbles" names only a part of the round.
  const isBeforeStitches = stream.isAt('of', 2) || (stream.isAt('with', 2) && stream.peek(4).stitch?.group === 'basic');
  if (!isRowCount || (offset === 0 && !isBeforeStitches)) {
    return null;
  }
  stream.index += 3;
  return createRemarkNode(start, stream.getEnd());
}
