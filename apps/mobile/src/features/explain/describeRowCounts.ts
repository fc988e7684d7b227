import { capitalize, formatCount, type RowExplanation } from '@crochet/pattern';

import { describeFinding, ISSUE_TITLES } from '../check/describeIssue';

interface CountDescription {
  tone?: 'success' | 'warning';
  title?: string;
  message: string;
}

/** "Sc, inc (18)" often means that the instructions repeat, which only the count of the row before can confirm. */
function mayRepeat({ previousCount, producedCount, statedCount }: RowExplanation): boolean {
  return previousCount === null && producedCount !== null && statedCount !== null && statedCount % producedCount === 0;
}

/** Says how many stitches an explained row uses and makes, and whether that adds up. */
export function describeRowCounts(explanation: RowExplanation): CountDescription {
  const { unit, chips, finding, previousCount, consumedCount, producedCount, statedCount } = explanation;
  const countRequest = `enter the number of stitches in the ${unit} before.`;
  if (finding) {
    const message = describeFinding({ ...explanation, ...finding }, unit);
    if (mayRepeat(explanation)) {
      return { title: 'It may be meant to repeat', message: `${message} To find out, ${countRequest}` };
    }
    const tone = finding.kind === 'unknownToken' ? undefined : 'warning';
    return { tone, title: capitalize(ISSUE_TITLES[finding.kind]), message };
  }
  if (producedCount !== null) {
    const consumption = consumedCount ? `uses ${formatCount(consumedCount, 'stitch')} and ` : '';
    const message = `This ${unit} ${consumption}makes ${formatCount(producedCount, 'stitch')}.`;
    const isVerified = statedCount !== null || (previousCount !== null && consumedCount !== null);
    return isVerified ? { tone: 'success', title: 'It adds up', message } : { message };
  }
  if (chips.every(({ kind }) => kind === 'note')) {
    return { message: 'This text names no stitches to count.' };
  }
  return previousCount === null
    ? { message: `To count this ${unit}, ${countRequest}` }
    : { message: `This ${unit} depends on the ${unit}s before it. To count it, paste the whole pattern into Check.` };
}
