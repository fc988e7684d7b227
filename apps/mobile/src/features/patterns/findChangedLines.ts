import type { InstructionLine } from './listInstructionLines';

/** A key omits the row number, so that an inserted row does not mark every later one. */
function listKeyedLines(lines: InstructionLine[]): { line: InstructionLine; key: string }[] {
  let heading = '';
  return lines.map((line) => {
    heading = line.kind === 'heading' ? line.text : heading;
    return { line, key: JSON.stringify([heading, line.text, line.kind === 'row' ? line.rowCount : null]) };
  });
}

/** Returns the lines that have no equal in the same section of `previousLines`. Each previous line matches once. */
export function findChangedLines(lines: InstructionLine[], previousLines: InstructionLine[]): Set<InstructionLine> {
  const unmatchedKeys = listKeyedLines(previousLines).map(({ key }) => key);
  const changedLines = new Set<InstructionLine>();
  for (const { line, key } of listKeyedLines(lines)) {
    const matchIndex = unmatchedKeys.indexOf(key);
    if (matchIndex === -1) {
      changedLines.add(line);
    } else {
      unmatchedKeys.splice(matchIndex, 1);
    }
  }
  return changedLines;
}
