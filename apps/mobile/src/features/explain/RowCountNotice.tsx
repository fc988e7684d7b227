import { capitalize, formatCount, type RowExplanation } from '@crochet/pattern';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { describeFinding, ISSUE_TITLES } from '../check/describeIssue';

/** Says how many stitches an explained row uses and makes, and whether that adds up. */
export function RowCountNotice({ explanation }: { explanation: RowExplanation }): ReactElement {
  const { finding, previousCount, consumedCount, producedCount, statedCount } = explanation;
  if (finding) {
    return (
      <Notice
        tone={finding.kind === 'unknownToken' ? 'neutral' : 'warning'}
        title={capitalize(ISSUE_TITLES[finding.kind])}
        message={describeFinding({ ...explanation, ...finding }, 'row')}
      />
    );
  }
  if (producedCount === null) {
    const message =
      previousCount === null
        ? 'To count this row, enter the number of stitches in the row before.'
        : 'This row depends on the rows before it. To count it, paste the whole pattern into Check.';
    return <Notice message={message} />;
  }
  const consumption = consumedCount ? `uses ${formatCount(consumedCount, 'stitch')} and ` : '';
  const message = `This row ${consumption}makes ${formatCount(producedCount, 'stitch')}.`;
  const isVerified = statedCount !== null || (previousCount !== null && consumedCount !== null);
  return isVerified ? <Notice tone="success" title="It adds up" message={message} /> : <Notice message={message} />;
}
