import { checkPattern, type PatternIssue } from '@crochet/pattern';

import type { ContentRule } from './contentRule';

function describeIssue({ rule, expected, found, source, unknownSpans, fixes }: PatternIssue): string {
  const [expectedText, foundText] = [String(expected), String(found)];
  const causes = {
    knownTokens: `cannot count "${unknownSpans.map(({ start, end }) => source.text.slice(start, end)).join('", "') || source.text}"`,
    repeatFits: `the repeat needs ${expectedText} stitches, but the previous row has ${foundText}`,
    totalMatches: `makes ${expectedText} stitches, but states ${foundText}`,
    previousRowFits: `uses ${foundText} stitches, but the previous row has ${expectedText}`,
    sequentialNumbers: `is numbered ${foundText}, but ${expectedText} comes next`,
  };
  return fixes[0] ? `${causes[rule]}; try "${fixes[0].text}"` : causes[rule];
}

export const checkRowsAreVerified: ContentRule = (content) => {
  const { rows, issues } = checkPattern(content);
  const uncheckedRows = rows.filter(({ status, issue }) => status === 'unchecked' && !issue);
  return [...issues, ...uncheckedRows]
    .filter(({ source }, index, all) => all.findIndex((other) => other.source === source) === index)
    .map((row) => ({
      sectionName: content.sections[row.sectionIndex]?.name,
      rowIndex: row.rowIndex,
      message:
        'fixes' in row
          ? describeIssue(row)
          : 'cannot be verified, because the number of stitches that it is worked into is unknown',
    }));
};
