import { readFileSync } from 'node:fs';

import { ConfigurationError } from './ConfigurationError';

/** Reads and parses the file at `path`, and reports a failure under the variable that named it. */
export function parseConfiguredFile<Content>(
  variableName: string,
  path: string,
  parseContent: (content: Buffer) => Content,
): Content {
  try {
    return parseContent(readFileSync(path));
  } catch (error) {
    throw ConfigurationError.fromCause(`Cannot read ${variableName}`, error);
  }
}
