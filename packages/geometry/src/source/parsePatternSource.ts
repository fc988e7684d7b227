import { parseDocument } from 'yaml';
import type { z } from 'zod';

import { patternSourceSchema, type PatternSource } from './patternSource';

/** Text that is not valid YAML or does not match the source schema. */
class PatternSourceError extends Error {
  override name = 'PatternSourceError';
}

/** Of a union, describes the alternative that has the type of the input. */
function describeIssue(issue: z.core.$ZodIssue, parentPath: readonly PropertyKey[]): string[] {
  const path = [...parentPath, ...issue.path];
  const alternatives = issue.code === 'invalid_union' ? issue.errors : [];
  const innerIssues = alternatives.find((issues) => issues.some((inner) => inner.path.length > 0)) ?? alternatives[0];
  return (
    innerIssues?.flatMap((inner) => describeIssue(inner, path)) ?? [`${path.join('.') || 'pattern'}: ${issue.message}`]
  );
}

/** @throws {PatternSourceError} With one line for each syntax error or invalid field. */
export function parsePatternSource(yamlText: string): PatternSource {
  const document = parseDocument(yamlText);
  if (document.errors.length > 0) {
    throw new PatternSourceError(document.errors.map(({ message }) => message.split('\n')[0]).join('\n'));
  }
  const result = patternSourceSchema.safeParse(document.toJS());
  if (result.success) return result.data;
  throw new PatternSourceError(result.error.issues.flatMap((issue) => describeIssue(issue, [])).join('\n'));
}
