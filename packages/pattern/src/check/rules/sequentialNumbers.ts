import { isVariantOf } from '../../document/findVariantLabels';
import type { DocumentBlock, DocumentRow } from '../../document/patternDocument';
import type { Finding } from '../checkResult';

/** Prose with one of these words may stand for rows: "Work 6 rows even". */
const ROW_WORK_WORD = /\b(?:rep|repeat|continue|cont|work|follow|crochet|sizes?|option|version|or)\b/i;
const ROW_COUNT = /\d (?:more )?(?:rows|rounds|rnds)\b/i;

/** True when the number of rows in `block` is not certain, so that any number can follow it. */
function interruptsNumbering(block: DocumentBlock): boolean {
  if (block.kind === 'step') {
    return block.reference !== null || ROW_WORK_WORD.test(block.text) || ROW_COUNT.test(block.text);
  }
  return !block.isNumbered || block.isOpenEnded || (block.rowNumbers.length === 1 && ROW_COUNT.test(block.text));
}

/** Reports the rows of one section whose number is duplicated or leaves a gap. One wrong number gives one finding. */
export function checkSequentialNumbers(blocks: readonly DocumentBlock[]): Map<DocumentRow, Finding> {
  const findings = new Map<DocumentRow, Finding>();
  const rows = blocks.filter((block) => block.kind === 'row').filter((row) => row.isNumbered);
  const isCountdown =
    rows.length > 2 &&
    rows.every((row, index) => index === 0 || (row.rowNumbers[0] ?? 0) < (rows[index - 1]?.rowNumbers[0] ?? 0));
  // "Rows 8 and 10" supplies row 10 ahead of its position.
  const listedAhead = new Set<number>();
  let isAlternating = false;
  let accepted: number[] = [];
  for (const block of isCountdown ? [] : blocks) {
    if (block.kind === 'step' || !block.isNumbered) {
      accepted = interruptsNumbering(block) ? [] : accepted;
      continue;
    }
    const [found = 0] = block.rowNumbers;
    const [expected = found] = accepted;
    const isWrong =
      accepted.length > 0 && !accepted.includes(found) && !isVariantOf(block, rows[rows.indexOf(block) - 1]);
    if (isWrong) {
      findings.set(block, { kind: 'rowNumbering', rule: 'sequentialNumbers', expected, found });
    }
    const consecutiveCount = block.rowNumbers.filter((rowNumber, index) => rowNumber === found + index).length;
    block.rowNumbers.slice(consecutiveCount).forEach((rowNumber) => listedAhead.add(rowNumber));
    isAlternating ||= block.isAlternating ?? false;
    let next = found + consecutiveCount;
    while (listedAhead.has(next)) {
      next += 1;
    }
    accepted = interruptsNumbering(block)
      ? []
      : [next, isWrong ? expected + consecutiveCount : next, isAlternating ? next + 1 : next];
  }
  return findings;
}
