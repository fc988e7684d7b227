import { isUnfamiliarWord } from './familiarWords';
import type { ColorNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const COLOR_NAMES = createWordSet(`
  white black red green blue yellow orange pink purple brown grey gray cream beige tan gold silver navy teal aqua mint
  lilac lavender violet peach coral rust ivory ecru turquoise burgundy maroon mustard olive lime charcoal taupe aran
  skin flesh nude natural magenta fuchsia plum sage khaki rose cherry chocolate caramel sand`);
const COLOR_ADJECTIVES = createWordSet('light dark pale bright hot off soft medium deep lt dk baby royal');
const COLOR_ROLES = createWordSet('main contrasting accent body new next background first');
const COLOR_LETTERS = createWordSet('a b c d e f g h mc cc ca cb');
const COLOR_NOUNS = createWordSet('color yarn');
const COLOR_VERBS = createWordSet('with in change color yarn to back pick up continue start');
const CLAUSE_CONNECTIVES = createWordSet('and then');
const MAX_COLOR_NAME_WORDS = 3;
/** After these, "a" is the color A and not the article. */
const WORDS_AFTER_COLOR = createWordSet('with in to and at on for ch work make');

function parseDeclaredColor(stream: TokenStream): string | null {
  for (let length = MAX_COLOR_NAME_WORDS; length > 0 && stream.colorKeys.size > 0; length--) {
    const lastToken = stream.peek(length - 1);
    const colorKey = stream.colorKeys.get(stream.source.slice(stream.peek().start, lastToken.end).toLowerCase());
    if (colorKey !== undefined && lastToken.text !== '') {
      stream.index += length;
      return colorKey;
    }
  }
  return null;
}

/** Parses "B", "MC" or "C2". */
function parseColorLetter(stream: TokenStream): string | null {
  const isLabel = stream.peek().kind === 'word' && stream.peek().text.length === 1 && stream.isAt(':', 1);
  if (!stream.isAtAny(COLOR_LETTERS) && !isLabel) {
    return null;
  }
  const { text, end } = stream.next();
  const hasDigit = text.includes('c') && stream.peek().kind === 'number' && stream.peek().start === end;
  return text.toUpperCase() + (hasDigit ? stream.next().text : '');
}

/** Parses "light blue", "Color 2" or "main colour". */
function parseColorWords(stream: TokenStream): string | null {
  const { start } = stream.peek();
  const isNumbered = stream.isAt('color') && stream.peek(1).kind === 'number';
  const isRole = (stream.isAtAny(COLOR_ROLES) || stream.peek().kind === 'ordinal') && stream.isAt('color', 1);
  if (isNumbered || isRole || (stream.isAtAny(COLOR_ADJECTIVES) && stream.isAtAny(COLOR_NAMES, 1))) {
    stream.index += 2;
  } else if (!stream.acceptAny(COLOR_NAMES)) {
    return null;
  }
  return stream.source.slice(start, stream.getEnd());
}

/** Parses the name of a color and returns its key. */
export function parseColorName(stream: TokenStream): string | null {
  const startIndex = stream.index;
  const following = stream.peek(1);
  const isBeforeNoun = following.kind === 'word' || following.kind === 'stitch';
  if (stream.isAt('a') && isBeforeNoun && !WORDS_AFTER_COLOR.has(following.text)) {
    return null;
  }
  if (following.kind === 'word') {
    stream.acceptAny(COLOR_NOUNS);
  }
  const colorKey = parseDeclaredColor(stream) ?? parseColorLetter(stream) ?? parseColorWords(stream);
  if (colorKey === null) {
    return stream.backtrack(startIndex);
  }
  stream.skipAll(COLOR_NOUNS);
  return colorKey;
}

/** Parses the name in "change to Ocean" or "with honey yarn", which only its position marks as a color. */
function parseUnlistedColor(stream: TokenStream): string | null {
  const { start } = stream.peek();
  const isAfterVerb = stream.isAt('to', -1) || (stream.isAt('with', -1) && stream.isAtClauseEnd(-2));
  const length = isUnfamiliarWord(stream.peek(1)) && !stream.isAtAny(COLOR_NOUNS, 1) ? 2 : 1;
  const isColor = stream.isAtAny(COLOR_NOUNS, length) || (isAfterVerb && stream.isAtClauseEnd(length));
  if (!isUnfamiliarWord(stream.peek()) || !isColor || (stream.isAtClauseEnd(-2) && stream.isAt('to', -1))) {
    return null;
  }
  stream.index += length;
  const name = stream.source.slice(start, stream.getEnd());
  stream.skipAll(COLOR_NOUNS);
  return name;
}

/** Parses "With B", "change to MC in last st", "tan yarn" or the "A" of "A 6 sc". */
export function parseColor(stream: TokenStream): ColorNode | null {
  const startIndex = stream.index;
  const { start, text } = stream.peek();
  let colorKey = parseColorName(stream);
  while (colorKey === null && stream.acceptAny(COLOR_VERBS)) {
    colorKey = parseColorName(stream);
  }
  colorKey ??= stream.index > startIndex ? parseUnlistedColor(stream) : null;
  if (colorKey === null) {
    return stream.backtrack(startIndex);
  }
  if (text === 'change' && stream.peek().kind === 'word') {
    stream.skipClause(CLAUSE_CONNECTIVES);
  }
  return { kind: 'color', colorKey, start, end: stream.getEnd() };
}
