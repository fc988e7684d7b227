import type { Token } from './token';

function isGloss(tokens: readonly Token[], index: number): boolean {
  const term = tokens[index];
  return (
    index >= 2 &&
    tokens[index - 1]?.text === '(' &&
    tokens[index + 1]?.text === ')' &&
    term?.kind !== 'number' &&
    term?.text === tokens[index - 2]?.text
  );
}

/** Removes each abbreviation that follows its own term, as in "single crochet (sc)" and "chain (ch) 4". */
export function omitGlosses(tokens: Token[]): Token[] {
  if (!tokens.some((_, index) => isGloss(tokens, index))) {
    return tokens;
  }
  return tokens.filter((_, index) => [index - 1, index, index + 1].every((center) => !isGloss(tokens, center)));
}
