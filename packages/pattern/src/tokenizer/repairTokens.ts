import { STITCHES, TRIPLE_INCREASE } from '../stitches/stitchTable';
import { createNumberLexeme, createStitchLexeme, createToken, defineCustomStitch, type Lexicon } from './lexicon';
import type { Token } from './token';

/** Abbreviations that cannot end a sentence. */
const LEADING_ABBREVIATIONS = new Set(['skip', 'beg', 'previous', 'approx', 'invisible']);
/** Words that continue the clause after an abbreviation's full stop, as in "rep. from" and "sc. in". */
const CONTINUING_WORDS = new Set(['from', 'in', 'st', 'sp', 'of', 'tog', 'to', 'across', 'around', 'and', ',', ';']);
const CLAUSE_SEPARATORS = new Set(['.', ',', ';', '(', '*']);
const REPEAT_SYMBOLS = new Set(['"', '#', '^', '@']);
/** Text recognition reads the digit 1 as one of these letters. */
const MISREAD_ONES = new Set(['i', 'l']);

/** A designer's own variant of a plain stitch, such as "splsc", "ldc" or "scp". */
const VARIANT_ABBREVIATION = /^(?:[b-df-hj-np-tv-z]{0,3}?|ex)(hdc|sc|dc)[b-df-hj-np-tv-z]{0,3}$/;

function isAbbreviationDot(before: Token | undefined, previous: Token, next: Token): boolean {
  if (previous.text === 'ch' && next.kind === 'number') {
    return before === undefined || CLAUSE_SEPARATORS.has(before.text);
  }
  if ((previous.text === 'inc' || previous.text === 'dec') && next.kind === 'number') {
    return next.start === previous.end + 1;
  }
  if (previous.text === 'st' || previous.text === 'sp') {
    return CONTINUING_WORDS.has(next.text) && (next.text !== 'in' || before?.kind === 'stitch' || before?.text === '.');
  }
  const isAbbreviation = previous.kind === 'stitch' || previous.text === 'rep' || previous.text === 'rem';
  if (previous.text === 'rem' && next.kind === 'stitch') {
    return before?.text !== 'st';
  }
  const isTarget = before?.text === 'next' && next.text === 'in';
  const isSpelledOut = previous.end - previous.start > previous.text.length;
  return (
    (LEADING_ABBREVIATIONS.has(previous.text) && !isSpelledOut) ||
    (isAbbreviation && !isTarget && CONTINUING_WORDS.has(next.text))
  );
}

/** True for the hyphens of "V-st", "ch-2" and "3-dc", and false for the dash of "turn-15 sc". */
function isWordHyphen(previous: Token, hyphen: Token, next: Token, after: Token | undefined): boolean {
  if (next.kind === 'number') {
    const isTotal = after !== undefined && (after.kind === 'stitch' || after.text === 'st');
    const isJoined = previous.end === hyphen.start || after?.text === 'sp';
    return (previous.text === 'ch' || previous.text === 'in') && isJoined && !isTotal;
  }
  const isJoined = previous.end === hyphen.start && (hyphen.end === next.start || next.text === 'sp');
  return isJoined && previous.kind !== 'punctuation' && next.kind !== 'punctuation';
}

function isInsideTerm(token: Token, index: number, tokens: readonly Token[]): boolean {
  if (index === 0 || token.text === '(' || token.text === ')') {
    return false;
  }
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (!previous || !next) {
    return false;
  }
  const before = index > 1 ? tokens[index - 2] : undefined;
  switch (token.text) {
    case '.':
      return isAbbreviationDot(before, previous, next);
    case '-':
      return isWordHyphen(previous, token, next, tokens[index + 2]);
    case ',':
      // "9, sc"
      return previous.kind === 'number' && next.stitch?.id === 'sc' && (!before || before.text === ',');
    default:
      return false;
  }
}

/** True for the 2 of "dc2inc" and "dc2dec". With a space, "dc2 inc" is a run before an increase. */
function isInsideShapingCode({ text, start, end }: Token, index: number, tokens: readonly Token[]): boolean {
  const next = text === '2' && index > 0 ? tokens[index + 1] : undefined;
  return (
    next?.start === end &&
    (next.text === 'inc' || next.text === 'dec') &&
    tokens[index - 1]?.kind === 'stitch' &&
    tokens[index - 1]?.end === start
  );
}

/** True when the token at `index` is a clause of its own, with at most a quantity: "(sc, in) 6", "in 6". */
function standsAlone(index: number, tokens: readonly Token[]): boolean {
  const hasLeadingNumber = tokens[index - 1]?.kind === 'number';
  const before = tokens[hasLeadingNumber ? index - 2 : index - 1];
  const after = tokens[!hasLeadingNumber && tokens[index + 1]?.kind === 'number' ? index + 2 : index + 1];
  // "(4 in)" is a measurement.
  const isClauseStart = !before || (hasLeadingNumber ? before.text === ',' : CLAUSE_SEPARATORS.has(before.text));
  return isClauseStart && (!after || after.kind === 'punctuation');
}

function hasSingleCrochet(tokens: readonly Token[]): boolean {
  return tokens.some(({ stitch }) => stitch?.id === 'sc');
}

function repairWord(token: Token, index: number, tokens: readonly Token[], lexicon: Lexicon): Token {
  if (token.kind !== 'word') {
    return token;
  }
  const isPlaced = tokens[index + 1]?.text === 'in' || tokens[index + 1]?.text === 'around';
  const base = isPlaced ? lexicon.words.get(VARIANT_ABBREVIATION.exec(token.text)?.[1] ?? '')?.stitch : null;
  if (base) {
    return createToken(createStitchLexeme(defineCustomStitch(token.text, base)), token.start, token.end);
  }
  const canBeIncrease = token.text === 'in' || (token.text === 'v' && hasSingleCrochet(tokens));
  if (canBeIncrease && standsAlone(index, tokens)) {
    return createToken(createStitchLexeme(STITCHES.inc), token.start, token.end);
  }
  // Elsewhere MC is the main color.
  const isRingCount = token.text === 'mc' && index === 0 && tokens[1]?.kind === 'number' && standsAlone(index, tokens);
  if (isRingCount && tokens.every(({ text }) => text !== ',')) {
    return createToken(createStitchLexeme(STITCHES.mr), token.start, token.end);
  }
  const isLetterW = token.text === 'w' && tokens[index + 1]?.text !== ':';
  if (isLetterW && hasSingleCrochet(tokens) && (isPlaced || standsAlone(index, tokens))) {
    return createToken(createStitchLexeme(TRIPLE_INCREASE), token.start, token.end);
  }
  const neighbors = token.text === 'a' ? `${tokens[index - 1]?.text ?? ''}${tokens[index + 1]?.text ?? ''}` : '';
  if ((neighbors === '(,' || neighbors === ',)') && hasSingleCrochet(tokens)) {
    return createToken(createStitchLexeme(STITCHES.dec), token.start, token.end);
  }
  const isQuantity =
    MISREAD_ONES.has(token.text) && (tokens[index + 1]?.kind === 'stitch' || tokens[index - 1]?.text === 'ch');
  return isQuantity ? createToken(createNumberLexeme(1), token.start, token.end) : token;
}

/** Turns the symbol that "rep from # to #" names into an asterisk. Quotation marks serve as such a symbol too. */
function replaceRepeatSymbol(tokens: Token[]): Token[] {
  const symbol = tokens.find(
    ({ kind, text }, index) => kind === 'punctuation' && REPEAT_SYMBOLS.has(text) && tokens[index - 1]?.text === 'from',
  );
  return symbol ? tokens.map((token) => (token.text === symbol.text ? { ...token, text: '*' } : token)) : tokens;
}

/** Removes punctuation that does not separate clauses, and repairs words whose neighbors show their meaning. */
export function repairTokens(tokens: Token[], lexicon: Lexicon): Token[] {
  return replaceRepeatSymbol(tokens)
    .filter((token, index) =>
      token.kind === 'punctuation' ? !isInsideTerm(token, index, tokens) : !isInsideShapingCode(token, index, tokens),
    )
    .map((token, index, kept) => repairWord(token, index, kept, lexicon));
}
