import { collapseWhitespace, foldText } from './foldText';
import { parseRowLabel, type RowLabel } from './parseRowLabel';

/** Splits one pasted row, such as "Rnd 1: 6 sc (6)" or "6 sc (6)", into its label and its instruction on one line. */
export function splitRowLabel(rowText: string): { label: RowLabel | null; instruction: string } {
  const text = collapseWhitespace(rowText);
  const label = parseRowLabel(foldText(text));
  const isCount = label?.form === 'bare' && label.terminator === 'none';
  return label === null || isCount
    ? { label: null, instruction: text }
    : { label, instruction: text.slice(label.end).trimStart() };
}
