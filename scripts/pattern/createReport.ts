import type { PatternCheck, PatternIssue, TermsStyle } from '@crochet/pattern';
import { applyFirstFixes } from '@crochet/pattern/checker';

/** One line of `pattern:check --json`. These fields are public. */
interface JsonReport {
  termsStyle: TermsStyle;
  rows: Pick<PatternIssue, 'sectionIndex' | 'rowIndex' | 'producedCount' | 'consumedCount' | 'statedCount'>[];
  issues: (Pick<PatternIssue, 'sectionIndex' | 'rowIndex' | 'kind' | 'expected' | 'found'> & {
    suggestion: string | null;
  })[];
  correctedText: string;
}

export function createJsonReport(text: string, { termsStyle, rows, issues }: PatternCheck): JsonReport {
  return {
    termsStyle,
    rows: rows
      .toSorted((first, second) => first.source.start - second.source.start)
      .map(({ sectionIndex, rowIndex, producedCount, consumedCount, statedCount }) => ({
        sectionIndex,
        rowIndex,
        producedCount,
        consumedCount,
        statedCount,
      })),
    issues: issues.map(({ sectionIndex, rowIndex, kind, expected, found, fixes }) => ({
      sectionIndex,
      rowIndex,
      kind,
      expected,
      found,
      suggestion: fixes[0]?.text ?? null,
    })),
    correctedText: applyFirstFixes(text, issues),
  };
}

function describeIssue(issue: PatternIssue): string {
  const [expected, found] = [String(issue.expected), String(issue.found)];
  switch (issue.rule) {
    case 'knownTokens': {
      const tokens = issue.unknownSpans.map(({ start, end }) => `"${issue.source.text.slice(start, end)}"`);
      return tokens.length === 0 ? 'cannot be counted' : `cannot read ${tokens.join(', ')}`;
    }
    case 'repeatFits':
      return `the repeat needs ${expected} stitches, but the previous row has ${found}`;
    case 'totalMatches':
      return `makes ${expected} stitches, but states ${found}`;
    case 'previousRowFits':
      return `uses ${found} stitches, but the previous row has ${expected}`;
    case 'sequentialNumbers':
      return `row ${expected} should come next`;
  }
}

/** Returns one `file:line:` entry for each issue, then a summary. */
export function createTextReport(filePath: string, text: string, { issues, summary }: PatternCheck): string {
  const issueLines = issues.flatMap((issue) => {
    const lineNumber = text.slice(0, issue.source.label.start).split('\n').length;
    const suggestions = issue.fixes.slice(0, 1).map((fix) => `  suggestion: ${fix.text}`);
    return [`${filePath}:${lineNumber}: row ${issue.rowIndex}: ${issue.kind}: ${describeIssue(issue)}`, ...suggestions];
  });
  const { verifiedCount, issueCount, uncheckedCount } = summary;
  const summaryLine = `${filePath}: ${verifiedCount} verified, ${issueCount} with an issue, ${uncheckedCount} not checked`;
  return [...issueLines, summaryLine].join('\n');
}
