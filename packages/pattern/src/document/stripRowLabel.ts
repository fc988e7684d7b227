import { collapseWhitespace, foldText } from './foldText';
import { parseRowLabel } from './parseRowLabel';

/** Returns the instruction of one pasted row on one line: "6 sc (6)" for "Rnd 1: 6 sc (6)" and for "6 sc (6)". */
export function stripRowLabel(rowText: string): string {
  const text = collapseWhitespace(rowText);
  const label = parseRowLabel(foldText(text));
  const isCount = label?.form === 'bare' && label.terminator === 'none';
  return label === null || isCount ? text : text.slice(label.end).trimStart();
}
