import { deriveShapingStitch, type StitchDefinition, STITCHES, TRIPLE_INCREASE } from '../stitches/stitchTable';
import { createStitchLexeme, createToken, createWordLexeme } from './lexicon';
import type { Token } from './token';

const BASE_LETTERS = { x: STITCHES.sc, t: STITCHES.hdc, f: STITCHES.dc, e: STITCHES.tr };

const SHORTHAND_STITCHES = new Map<string, StitchDefinition>([
  ['v', STITCHES.inc],
  ['a', STITCHES.dec],
  ['w', TRIPLE_INCREASE],
  ['m', STITCHES.sc3tog],
  ...Object.entries(BASE_LETTERS).flatMap(([letter, base]): [string, StitchDefinition][] => [
    [letter, base],
    [`${letter}v`, deriveShapingStitch(base, STITCHES.inc)],
    [`${letter}a`, deriveShapingStitch(base, STITCHES.dec)],
  ]),
]);

/** The words and stitches that occur beside the letters in a shorthand row. */
const COMPANION_TEXTS = new Set(['times', 'blo', 'flo', 'in', 'ring', 'turn', 'fo', 'join', 'ch', 'sl st', 'mr']);

const RUN_DELIMITERS = new Set([',', '(', ')']);

function isMultiplier(token: Token, index: number, tokens: readonly Token[]): boolean {
  const isBeforeNumber =
    tokens[index + 1]?.kind === 'number' && [')', 'v', 'a'].includes(tokens[index - 1]?.text ?? '');
  const isAfterNumber = tokens[index - 1]?.kind === 'number' && tokens[index - 2]?.text === ')';
  return token.text === 'x' && (isBeforeNumber || isAfterNumber);
}

/** Returns the number of leading tokens that are in X/V/A shorthand. A remark can follow them. */
function measureShorthand(tokens: readonly Token[]): number {
  const proseIndex = tokens.findIndex(
    ({ kind, text }) =>
      (kind === 'word' || kind === 'stitch') && !SHORTHAND_STITCHES.has(text) && !COMPANION_TEXTS.has(text),
  );
  if (proseIndex === -1) {
    return tokens.length;
  }
  const isRemark = proseIndex > 1 && tokens[proseIndex - 1]?.kind === 'punctuation';
  return isRemark && tokens.every(({ kind, text }) => kind !== 'stitch' || COMPANION_TEXTS.has(text)) ? proseIndex : 0;
}

/** Turns the letters of a row such as "(4X.V)*5" into stitch tokens. Returns `tokens` for any other row. */
export function resolveShorthand(tokens: Token[]): Token[] {
  const length = measureShorthand(tokens);
  if (length === 0 || !tokens.slice(0, length).some(({ text }) => SHORTHAND_STITCHES.has(text))) {
    return tokens;
  }
  return tokens.map((token, index) => {
    const isArticle = token.text === 'a' && COMPANION_TEXTS.has(tokens[index + 1]?.text ?? '');
    if (index >= length || isArticle || isMultiplier(token, index, tokens)) {
      return token;
    }
    const stitch = SHORTHAND_STITCHES.get(token.text);
    if (stitch) {
      return createToken(createStitchLexeme(stitch), token.start, token.end);
    }
    return token.text === '.' ? createToken(createWordLexeme(',', 'punctuation'), token.start, token.end) : token;
  });
}

function isBareRun({ kind }: Token, index: number, tokens: readonly Token[]): boolean {
  const before = index > 0 ? (tokens[index - 1]?.text ?? '') : ',';
  const after = tokens[index + 1]?.text ?? '(';
  return (
    kind === 'number' &&
    (before === ',' || after === ',') &&
    RUN_DELIMITERS.has(before) &&
    RUN_DELIMITERS.has(after) &&
    before !== ')'
  );
}

/** Adds the sc that a row such as "3, inc, 6, inc, 3" omits. The added tokens have no width. */
export function resolveBareRuns(tokens: Token[]): Token[] {
  if (
    tokens.some(({ stitch }) => stitch?.baseId) ||
    !tokens.some(({ stitch }) => stitch?.consumedCount) ||
    !tokens.some(isBareRun)
  ) {
    return tokens;
  }
  return tokens.flatMap((token, index) =>
    isBareRun(token, index, tokens)
      ? [token, createToken(createStitchLexeme(STITCHES.sc), token.end, token.end)]
      : token,
  );
}
