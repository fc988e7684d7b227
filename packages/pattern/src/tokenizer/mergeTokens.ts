import {
  deriveExtendedStitch,
  deriveFoundationStitch,
  derivePostStitch,
  deriveTogetherStitch,
  type StitchDefinition,
  STITCHES,
} from '../stitches/stitchTable';
import { createStitchLexeme, createToken, type Lexeme, type PhraseTable } from './lexicon';
import type { Token } from './token';

interface TokenMatch {
  lexeme: Lexeme;
  tokenCount: number;
}

type TokenMatcher = (token: Token, index: number, tokens: readonly Token[]) => TokenMatch | null;

/** Replaces each sequence of tokens that `matchTokens` matches with one token. */
function mergeTokens(tokens: Token[], matchTokens: TokenMatcher): Token[] {
  // Most rows have no match, so `tokens` is copied only at the first one.
  let merged: Token[] | null = null;
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const match = matchTokens(token, index, tokens);
    merged ??= match && tokens.slice(0, index);
    index += match?.tokenCount ?? 1;
    merged?.push(match ? createToken(match.lexeme, token.start, (tokens[index - 1] ?? token).end) : token);
  }
  return merged ?? tokens;
}

export function mergePhrases(tokens: Token[], table: PhraseTable): Token[] {
  return mergeTokens(tokens, (token, index) => {
    const phrase = (token.kind === 'punctuation' ? undefined : table.get(token.text))?.find(({ texts }) =>
      texts.every((text, offset) => tokens[index + offset]?.text === text),
    );
    return phrase ? { lexeme: phrase.lexeme, tokenCount: phrase.texts.length } : null;
  });
}

const TOGETHER_INFIXES = new Set(['-', 'st', 'blo', 'flo']);
const POSITION_WORDS = new Set(['next', 'first', 'last', 'rem']);

const STITCH_PREFIXES = new Map<string, (base: StitchDefinition) => StitchDefinition>([
  ['fp', (base) => derivePostStitch(base, 'front')],
  ['bp', (base) => derivePostStitch(base, 'back')],
  ['extended', deriveExtendedStitch],
  ['foundation', deriveFoundationStitch],
  ['reverse', () => STITCHES.revsc],
  ['spike', () => STITCHES.spike],
  ...[
    'standing',
    'long',
    'linked',
    'stacked',
    'split',
    'regular',
    'normal',
    'mosaic',
    'cross',
    'modified',
    'twisted',
    'waistcoat',
    'herringbone',
  ].map((word) => [word, (base: StitchDefinition) => base] as const),
]);

function matchStitch(stitch: StitchDefinition, tokenCount: number): TokenMatch {
  return { lexeme: createStitchLexeme(stitch), tokenCount };
}

/** Matches "sc2tog", "scbl2tog", "sc 2 sts tog", "2 sc tog" and "2tog", but not "4 sc together with the arm". */
function matchTogetherStitch(index: number, tokens: readonly Token[]): TokenMatch | null {
  let base: StitchDefinition | null = null;
  let consumedCount: number | undefined;
  for (let offset = 0, token = tokens[index]; token; token = tokens[index + ++offset]) {
    if (token.stitch?.baseId && !base) {
      base = token.stitch;
    } else if (token.kind === 'number' && consumedCount === undefined) {
      [consumedCount] = token.values;
    } else if (
      token.text === 'tog' &&
      consumedCount &&
      consumedCount > 1 &&
      tokens[index + offset + 1]?.text !== 'with'
    ) {
      return matchStitch(
        base || consumedCount > 2 ? deriveTogetherStitch(base ?? STITCHES.sc, consumedCount) : STITCHES.dec,
        offset + 1,
      );
    } else if (offset === 0 || !TOGETHER_INFIXES.has(token.text)) {
      break;
    }
  }
  return null;
}

/** Matches a stitch that is derived from a plain one: a decrease, or "front post dc". */
function matchDerivedStitch(token: Token, index: number, tokens: readonly Token[]): TokenMatch | null {
  if (token.kind !== 'word') {
    // In "sc next 2 sts tog" the number belongs to the placement.
    const isPlacement =
      token.kind === 'number' &&
      index > 0 &&
      POSITION_WORDS.has(tokens[index - 1]?.text ?? '') &&
      tokens[index - 2]?.text !== 'work';
    return token.kind === 'punctuation' || isPlacement ? null : matchTogetherStitch(index, tokens);
  }
  const base = tokens[index + 1]?.stitch;
  const deriveFromBase = STITCH_PREFIXES.get(token.text);
  return base?.baseId && deriveFromBase ? matchStitch(deriveFromBase(base), 2) : null;
}

export function mergeDerivedStitches(tokens: Token[]): Token[] {
  const hasModifier = tokens.some(({ kind, text }) => kind === 'word' && (text === 'tog' || STITCH_PREFIXES.has(text)));
  return hasModifier ? mergeTokens(tokens, matchDerivedStitch) : tokens;
}
