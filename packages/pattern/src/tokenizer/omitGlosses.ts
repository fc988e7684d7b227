import type { Token } from './token';

function isGloss(tokens: readonly Token[], index: number): boolean {
  if (index < 2 || index + 1 >= tokens.length || tokens[index + 1]?.text !== ')') {
    return false;
  }
  const term = tokens[index];
  return term?.kind !== 'number' && tokens[index - 1]?.text === '(' && term?.text === tokens[index - 2]?.text;
}

/** Removes each abbreviation that follows its own term, as in "single crochet (sc)" and "chain (ch) 4". */
export function omitGlosses(tokens: Token[]): Token[] {
  if (!tokens.some(({ text }, index) => text === '(' && isGloss(tokens, index + 1))) {
    return tokens;
  }
  return tokens.filter((_, index) => [index - 1, index, index + 1].every((center) => !isGloss(tokens, center)));
}
