import { parseDocument } from 'yaml';

import { patternSourceSchema, type PatternSource } from './patternSource';

/** Text that is not valid YAML or does not match the source schema. */
export class PatternSourceError extends Error {
  override name = 'PatternSourceError';
}

/** @throws {PatternSourceError} With one line for each syntax error or invalid field. */
export function parsePatternSource(yamlText: string): PatternSource {
  const document = parseDocument(yamlText);
  if (document.errors.length > 0) {
    throw new PatternSourceError(document.errors.map(({ message }) => message.split('\n')[0]).join('\n'));
  }
  const result = patternSourceSchema.safeParse(document.toJS());
  if (result.success) return result.data;
  throw new PatternSourceError(result.error.issues.map(({ path, message }) => `${path.join('.') || 'pattern'}: ${message}`).join('\n'));
}
