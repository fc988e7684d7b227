import {
  type CheckIssue,
  type Finding,
  formatCount,
  type IssueKind,
  type RowCounts,
  type RowUnit,
} from '@crochet/pattern';

export const ISSUE_TITLES: Record<IssueKind, string> = {
  countMismatch: 'the count is off',
  badRepeat: 'the repeat does not fit',
  rowNumbering: 'the numbering is off',
  unknownToken: 'not checked',
};

function describeConsumption(consumedCount: number, previousCount: number, unit: RowUnit): string {
  return consumedCount < previousCount
    ? `uses only ${consumedCount} of the ${formatCount(previousCount, 'stitch')} in the ${unit} before`
    : `needs ${formatCount(consumedCount, 'stitch')}, and the ${unit} before has ${previousCount}`;
}

function describeTotalMismatch(issue: Finding & RowCounts, unit: RowUnit): string {
  const { expected, found, consumedCount, previousCount } = issue;
  const total = `This makes ${formatCount(expected ?? 0, 'stitch')}, not ${found ?? 0}.`;
  if (consumedCount === null || previousCount === null || consumedCount === previousCount) {
    return total;
  }
  return `${total} It also ${describeConsumption(consumedCount, previousCount, unit)}.`;
}

/** Says in the user's words what is wrong with a row, or why it could not be checked. */
export function describeFinding(issue: Finding & RowCounts, unit: RowUnit): string {
  const expected = issue.expected ?? 0;
  const found = issue.found ?? 0;
  switch (issue.rule) {
    case 'knownTokens':
      return `The app could not count part of this ${unit}.`;
    case 'totalMatches':
      return describeTotalMismatch(issue, unit);
    case 'previousRowFits':
      return `This ${describeConsumption(found, expected, unit)}.`;
    case 'repeatFits':
      return `The repeat would come out even on ${formatCount(expected, 'stitch')}, but the ${unit} before has ${found}.`;
    case 'sequentialNumbers':
      return found > expected
        ? `The numbers jump to ${found}. Either ${unit} ${expected} is missing, or this one is misnumbered.`
        : `This is numbered ${found}, but ${unit} ${expected} comes next.`;
  }
}

/** Like `describeFinding`, and quotes the text that could not be counted. */
export function describeIssue(issue: CheckIssue, unit: RowUnit): string {
  const tokens = new Set(issue.unknownSpans.map(({ start, end }) => `“${issue.source.text.slice(start, end)}”`));
  return tokens.size > 0 ? `The app could not count ${[...tokens].join(' or ')}.` : describeFinding(issue, unit);
}
