import type { Span } from '../../tokenizer/token';
import type { Finding } from '../checkResult';

/** Reports a row that has text which may affect the count and is not understood. */
export function checkKnownTokens(unknownSpans: readonly Span[]): Finding | null {
  return unknownSpans.length > 0 ? { kind: 'unknownToken', rule: 'knownTokens', expected: null, found: null } : null;
}
