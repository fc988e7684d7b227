import { capitalize } from '@crochet/pattern';

/** A finding about the whole pattern has no section name before its verb. */
const LEADING_VERB = /^(?:is|has|needs|measures) /;
const QUOTED_TEXT = /"([^"]*)"/g;

/** Turns a finding such as "Tail: is never attached" into a sentence. */
export function formatWarning(finding: string): string {
  const clause = finding.replace(': ', ' ').replace(QUOTED_TEXT, '“$1”');
  return LEADING_VERB.test(clause) ? `The pattern ${clause}.` : `${capitalize(clause)}.`;
}
