import type { CountedRow } from '../counting/countStitches';
import type { Span } from '../tokenizer/token';
import type { Finding } from './checkResult';
import { checkKnownTokens } from './rules/knownTokens';
import { checkPreviousRowFits } from './rules/previousRowFits';
import { checkRepeatFits } from './rules/repeatFits';
import { checkTotalMatches } from './rules/totalMatches';

/** Applies the rules about a row's counts in order of precedence, and returns the first finding. */
export function findCountIssue(row: CountedRow, unknownSpans: readonly Span[]): Finding | null {
  return checkKnownTokens(unknownSpans) ?? checkRepeatFits(row) ?? checkTotalMatches(row) ?? checkPreviousRowFits(row);
}
