import { endsWithFullStop, type RowContext } from './lineContinuation';
import type { Line } from './splitLines';
import { endsWithBracketedTotal } from './vocabulary';

const MIN_FULL_STOP_SHARE = 0.7;

function isFirstRow(line: Line | undefined): boolean {
  return line?.label?.rowNumbers[0] === 1;
}

/** Looks ahead from each line to the next row label. */
export function listRowContexts(lines: Line[], hasWordedLabels: boolean): RowContext[] {
  const startsRow = (line: Line | undefined): boolean =>
    Boolean(line?.label) && (!hasWordedLabels || line?.label?.terminator === 'colon' || line?.label?.form === 'worded');
  const rowEndings = lines.filter((_, index) => startsRow(lines[index + 1]) && !isFirstRow(lines[index + 1]));
  const endsRowsWithFullStop = rowEndings.filter(endsWithFullStop).length > rowEndings.length * MIN_FULL_STOP_SHARE;

  const contexts: RowContext[] = [];
  let nextLabel: RowContext['nextLabel'] = 'none';
  let leadsToTotal = false;
  for (const line of lines.toReversed()) {
    leadsToTotal = !startsRow(line) && (leadsToTotal || endsWithBracketedTotal(line.foldedText));
    contexts.push({ endsRowsWithFullStop, nextLabel, leadsToTotal });
    leadsToTotal &&= !line.followsBlankLine;
    if (startsRow(line)) {
      nextLabel = isFirstRow(line) ? 'firstRow' : 'laterRow';
    }
  }
  return contexts.reverse();
}
