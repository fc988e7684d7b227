import { correctSpelling } from './correctSpelling';
import { createNumberLexeme, createToken, createWordLexeme, type Lexeme, type Lexicon } from './lexicon';
import { normalizeCharacters } from './normalizeCharacters';
import type { Token } from './token';
import { FREQUENCY_WORDS, IGNORED_WORDS } from './vocabulary';

const WORD = /[\u0307a-zà-öø-ž\u0400-\u04ff\u3040-\u9fff\uac00-\ud7afﬀﬁﬂ]+(?:'[a-z]+)?(?:\(e?s\))?|&/y;
const NUMBER = /\d+(?:\.\d+(?= ?(?:mm|cm|inch|")))?/y;
const ORDINAL_SUFFIX = /(?:st|nd|rd|th)(?![a-z])/y;
const MARKER = /\*+|†+/y;
const IRREGULAR_WORD_PART = /[ﬀﬁﬂ]|\u0307|\(e?s\)|'s$/g;
const LIGATURES: Readonly<Record<string, string>> = { ﬀ: 'ff', ﬁ: 'fi', ﬂ: 'fl' };
/** "scbl", "hdctbl", "BLdc", "scinc" and "incx6": a stitch code and a modifier written as one word. */
const COMPOUND_WORD =
  /^(?:(sc|hdc|dc|htr|tr|slst|st|inc|dec)(t?[bf]lo?|inc|dec|tog|x)|([bf]lo?)(sc|hdc|dc|htr|tr|slst|inc|dec))$/;
const IGNORED_CHARACTERS = new Set("\t\r\n_'`");

const PUNCTUATION = new Map<string, Lexeme>(
  Object.entries({ '(': '([{<', ')': ')]}>', '.': '.!?', ',': ',+', ';': ';|', '-': '-~' }).flatMap(
    ([text, characters]) => characters.split('').map((character) => [character, createWordLexeme(text, 'punctuation')]),
  ),
);

/** Returns the end offset of the match of the sticky `pattern` at `start`, or `start` without a match. */
function matchAt(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : start;
}

function pushWord(tokens: Token[], spelling: string, start: number, lexicon: Lexicon): void {
  const end = start + spelling.length;
  const knownLexeme = lexicon.words.get(spelling);
  const word =
    knownLexeme || spelling.length === 1
      ? spelling
      : correctSpelling(spelling.replace(IRREGULAR_WORD_PART, (part) => LIGATURES[part] ?? ''));
  const lexeme = knownLexeme ?? lexicon.words.get(word);
  if (lexeme) {
    tokens.push(createToken(lexeme, start, end));
    return;
  }
  const frequency = FREQUENCY_WORDS.get(word);
  const compound = COMPOUND_WORD.exec(word);
  const firstPart = compound?.[1] ?? compound?.[3];
  if (frequency !== undefined) {
    tokens.push(
      createToken(createNumberLexeme(frequency), start, end),
      createToken(createWordLexeme('times'), end, end),
    );
  } else if (firstPart !== undefined) {
    pushWord(tokens, firstPart, start, lexicon);
    pushWord(tokens, word.slice(firstPart.length), start + firstPart.length, lexicon);
  } else if (!IGNORED_WORDS.has(word)) {
    tokens.push(createToken(createWordLexeme(word), start, end));
  }
}

function pushNumber(tokens: Token[], text: string, start: number): number {
  const digitsEnd = matchAt(NUMBER, text, start);
  const value = Number(text.slice(start, digitsEnd));
  const suffixEnd = text.charAt(digitsEnd) >= 'a' ? matchAt(ORDINAL_SUFFIX, text, digitsEnd) : digitsEnd;
  // "34st" is 34 stitches, since the ordinal is written "34th".
  const isStitchCount = text[digitsEnd] === 's' && (value % 10 !== 1 || value === 11);
  const isOrdinal = suffixEnd > digitsEnd && !isStitchCount;
  const end = isOrdinal ? suffixEnd : digitsEnd;
  tokens.push(createToken(createNumberLexeme(value, isOrdinal ? 'ordinal' : 'number'), start, end));
  return end;
}

/** Splits `source` into single words, numbers and punctuation marks. `IGNORED_WORDS` are omitted. */
export function scanTokens(source: string, lexicon: Lexicon): Token[] {
  const text = normalizeCharacters(source);
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < text.length) {
    const start = offset;
    const character = text.charAt(start);
    const punctuation = character === ' ' ? undefined : PUNCTUATION.get(character);
    if (character === ' ' || IGNORED_CHARACTERS.has(character)) {
      offset += 1;
    } else if (punctuation) {
      offset += 1;
      tokens.push(createToken(punctuation, start, offset));
    } else if (character >= '0' && character <= '9') {
      offset = pushNumber(tokens, text, start);
    } else {
      offset = matchAt(WORD, text, start);
      if (offset > start) {
        pushWord(tokens, text.slice(start, offset), start, lexicon);
      } else {
        offset = Math.max(matchAt(MARKER, text, start), start + 1);
        tokens.push(createToken(createWordLexeme(text.slice(start, offset), 'punctuation'), start, offset));
      }
    }
  }
  return tokens;
}
