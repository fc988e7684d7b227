import { type TokenDefinition, tokenDefinitionSchema } from '@crochet/contracts';
import {
  capitalize,
  checkPattern,
  collapseWhitespace,
  convertTerms,
  type PatternCheck,
  type PatternContent,
  PatternError,
  type TermsStyle,
  termsStyleSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import type { ValueKey } from '../../../storage/ValueStore';

const WORD_SEPARATOR = /[\s\d.,;:*()[\]{}×-]+/g;

const storedDefinitionSchema = tokenDefinitionSchema.extend({
  /** The terms of `meaning`. Absent in a definition that an earlier version stored. */
  termsStyle: termsStyleSchema.optional(),
});
type StoredDefinition = z.infer<typeof storedDefinitionSchema>;

/** A stored definition costs no second use, and applies offline. */
export const TOKEN_DEFINITIONS: ValueKey<StoredDefinition[]> = {
  name: 'tokenDefinitions',
  schema: z.array(storedDefinitionSchema),
  defaultValue: [],
};

/** Returns the words of `text`, with a space before and after each. */
function toWordList(text: string): string {
  return ` ${text.toLowerCase()} `.replace(WORD_SEPARATOR, ' ');
}

export function containsToken(text: string, { token }: TokenDefinition): boolean {
  return toWordList(text).includes(toWordList(token));
}

/** Returns the definitions of the tokens in `unknownText`, worded in `termsStyle`. */
export function selectDefinitions(
  definitions: StoredDefinition[],
  unknownText: string,
  termsStyle: TermsStyle,
): TokenDefinition[] {
  return definitions
    .filter((definition) => containsToken(unknownText, definition))
    .map(({ termsStyle: storedStyle = termsStyle, ...definition }) => ({
      ...definition,
      meaning: convertTerms(definition.meaning, storedStyle, termsStyle),
    }));
}

export function omitDefinitions(definitions: StoredDefinition[], omitted: TokenDefinition[]): StoredDefinition[] {
  const omittedTokens = new Set(omitted.map(({ token }) => token.toLowerCase()));
  return definitions.filter(({ token }) => !omittedTokens.has(token.toLowerCase()));
}

/** Returns the text of each row that has an unknown token. */
export function listUnknownRows({ issues }: PatternCheck): string[] {
  const texts = issues.flatMap(({ unknownSpans, source }) =>
    unknownSpans.length > 0 ? collapseWhitespace(source.text) : [],
  );
  return [...new Set(texts)];
}

/** Adds the `definitions` that the rows of `content` need to its special stitches, so that any device can count them. */
export function addTokenDefinitions<Content extends PatternContent>(
  content: Content,
  definitions: StoredDefinition[],
): Content {
  if (definitions.length === 0) {
    return content;
  }
  const unknownText = listUnknownRows(checkPattern(content)).join('\n');
  const definedStitches = selectDefinitions(definitions, unknownText, content.termsStyle).map(
    ({ token, meaning, consumedCount, producedCount }) => ({
      name: capitalize(token),
      definition: `${meaning} (From an AI, so it can be wrong.)`,
      counts: { consumedCount, producedCount },
    }),
  );
  const definedContent = { ...content, specialStitches: [...content.specialStitches, ...definedStitches] };
  return definedStitches.length > 0 && checkWithinLimits(() => checkPattern(definedContent)) ? definedContent : content;
}

/** Returns `undefined` when a definition takes a row past the stitch limit. */
export function checkWithinLimits(runCheck: () => PatternCheck): PatternCheck | undefined {
  try {
    return runCheck();
  } catch (error) {
    if (error instanceof PatternError) {
      return undefined;
    }
    throw error;
  }
}
