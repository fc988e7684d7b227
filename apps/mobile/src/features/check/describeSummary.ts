import { type CheckSummary, formatCount, type RowUnit } from '@crochet/pattern';

import { joinLabelParts, preventLineBreaks } from '../../formatting/formatText';

/** Returns the headline of a check. It never says that all is well while a row is unchecked. */
export function getSummaryTitle({ verifiedCount, issueCount, uncheckedCount }: CheckSummary, unit: RowUnit): string {
  if (issueCount > 0) {
    return `${formatCount(issueCount, unit)} ${issueCount === 1 ? 'needs' : 'need'} a fix`;
  }
  if (uncheckedCount === 0) {
    return `Every ${unit} adds up`;
  }
  if (verifiedCount === 0) {
    return 'Nothing could be checked';
  }
  return `${verifiedCount} of ${formatCount(verifiedCount + uncheckedCount, unit)} ${verifiedCount === 1 ? 'adds' : 'add'} up`;
}

export function formatSummaryCounts({ verifiedCount, issueCount, uncheckedCount }: CheckSummary): string {
  const counts = [`${verifiedCount} correct`, `${issueCount} to fix`, `${uncheckedCount} not checked`];
  return joinLabelParts(counts.map(preventLineBreaks));
}
