import {
  deriveExtendedStitch,
  deriveFoundationStitch,
  derivePostStitch,
  deriveTogetherStitch,
  STITCHES,
  type StitchDefinition,
} from '../stitches/stitchTable';
import { createStitchLexeme, createToken, type Lexeme, type PhraseTable } from './lexicon';
import type { Token } from './token';

export interface TokenMatch {
  lexeme: Lexeme;
  tokenCount: number;
}

type TokenMatcher = (token: Token, index: number, tokens: readonly Token[]) => TokenMatch | null;

/** Replaces each sequence of tokens that `matchTokens` matches with one token. */
export function mergeTokens(tokens: readonly Token[], matchTokens: TokenMatcher): Token[] {
  const merged: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const match = matchTokens(token, index, tokens);
    index += match?.tokenCount ?? 1;
    merged.push(match ? createToken(match.lexeme, token.start, (tokens[index - 1] ?? token).end) : token);
  }
  return merged;
}

export function mergePhrases(tokens: readonly Token[], table: PhraseTable): Token[] {
  return mergeTokens(tokens, (token, index) => {
    const phrase = table
      .get(token.text)
      ?.find(({ texts }) => texts.every((text, offset) => tokens[index + offset]?.text === text));
    return phrase ? { lexeme: phrase.lexeme, tokenCount: phrase.texts.length } : null;
  });
}

const STITCH_PREFIXES = new Map<string, (base: StitchDefinition) => StitchDefinition>([
  ['fp', (base) => derivePostStitch(base, 'front')],
  ['bp', (base) => derivePostStitch(base, 'back')],
  ['extended', deriveExtendedStitch],
  ['foundation', deriveFoundationStitch],
  ['reverse', () => STITCHES.revsc],
  ['spike', () => STITCHES.spike],
  ...['standing', 'long', 'linked', 'stacked', 'split', 'regular', 'normal', 'mosaic'].map(
    (word) => [word, (base: StitchDefinition) => base] as const,
  ),
]);

function matchStitch(stitch: StitchDefinition, tokenCount: number): TokenMatch {
  return { lexeme: createStitchLexeme(stitch), tokenCount };
}

/** Matches "front post dc", "sc2tog", "scbl2tog", "sc 2 sts tog" and "2 sc tog". */
export function matchDerivedStitch(token: Token, index: number, tokens: readonly Token[]): TokenMatch | null {
  const next = tokens[index + 1];
  if (token.stitch?.baseId && (next?.text === 'blo' || next?.text === 'flo') && tokens[index + 3]?.text === 'tog') {
    return matchStitch(deriveTogetherStitch(token.stitch, tokens[index + 2]?.values[0] ?? 2), 4);
  }
  const base = token.stitch?.baseId && next?.kind === 'number' ? token.stitch : next?.stitch;
  if (!next || !base?.baseId) {
    return null;
  }
  const togetherOffset = tokens[index + 2]?.text === 'st' ? 3 : 2;
  const [consumedCount = 0] = token.kind === 'number' ? token.values : next.values;
  if (tokens[index + togetherOffset]?.text === 'tog' && consumedCount >= 2) {
    return matchStitch(deriveTogetherStitch(base, consumedCount), togetherOffset + 1);
  }
  const deriveFromBase = next.stitch ? STITCH_PREFIXES.get(token.text) : undefined;
  return deriveFromBase ? matchStitch(deriveFromBase(base), 2) : null;
}
