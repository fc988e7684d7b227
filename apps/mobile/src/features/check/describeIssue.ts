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

function describeConsumption(consumedCount: number, previousCount: number, baseName: string): string {
  return consumedCount < previousCount
    ? `uses only ${consumedCount} of the ${formatCount(previousCount, 'stitch')} in ${baseName}`
    : `needs ${formatCount(consumedCount, 'stitch')}, and ${baseName} has ${previousCount}`;
}

function describeTotalMismatch(issue: Finding & RowCounts, baseName: string): string {
  const { expected, found, consumedCount, previousCount } = issue;
  const total = `This makes ${formatCount(expected ?? 0, 'stitch')}, not ${found ?? 0}.`;
  if (consumedCount === null || previousCount === null || consumedCount === previousCount) {
    return total;
  }
  return `${total} It also ${describeConsumption(consumedCount, previousCount, baseName)}.`;
}

function describeNumbering(expected: number, found: number, unit: RowUnit): string {
  if (found < expected) {
    return `This is numbered ${found}, but ${unit} ${expected} comes next.`;
  }
  const missingRows = found === expected + 1 ? `${unit} ${expected} is` : `${unit}s ${expected} to ${found - 1} are`;
  return `The numbers jump to ${found}. Either ${missingRows} missing, or this one is misnumbered.`;
}

/** Says in the user's words what is wrong with a row. `baseName` names the fabric that the row is worked into. */
export function describeFinding(issue: Finding & RowCounts, unit: RowUnit, baseName = `the ${unit} before`): string {
  const expected = issue.expected ?? 0;
  const found = issue.found ?? 0;
  switch (issue.rule) {
    case 'knownTokens':
      return `The app could not count part of this ${unit}.`;
    case 'totalMatches':
      return describeTotalMismatch(issue, baseName);
    case 'previousRowFits':
      return `This ${describeConsumption(found, expected, baseName)}.`;
    case 'repeatFits':
      return `To finish on a whole repeat, this needs ${formatCount(expected, 'stitch')}, and ${baseName} has ${found}.`;
    case 'sequentialNumbers':
      return describeNumbering(expected, found, unit);
  }
}

/** Like `describeFinding`, and quotes the text that could not be counted. */
export function describeIssue(issue: CheckIssue, unit: RowUnit): string {
  const tokens = new Set(issue.unknownSpans.map(({ start, end }) => `“${issue.source.text.slice(start, end)}”`));
  if (tokens.size > 0) {
    return `The app cannot tell what ${[...tokens].join(' or ')} means here.`;
  }
  return describeFinding(issue, unit, issue.rowIndex === 1 ? 'the foundation' : undefined);
}
