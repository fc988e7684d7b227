import { foldText } from './foldText';
import type { DocumentRow, DocumentStep, PatternDocument } from './patternDocument';
import { startsPiece } from './vocabulary';

/** The "(left arm)" of "Rnd 3 (left arm):" or the "b" of "Rnd 3b:". "(RS)" and "(4 rows)" are no variants. */
const VARIANT_MARK = /[([](?![rw]s\W|(?:right|wrong) side)[a-z]|\d[a-d]\b/i;

/** True when the label of `row` marks it as another version of `previousRow`, whose number it repeats. */
export function isVariantOf(row: DocumentRow, previousRow: DocumentRow | undefined): boolean {
  const isSameNumber = previousRow !== undefined && row.rowNumbers[0] === previousRow.rowNumbers[0];
  return isSameNumber && row.label.text !== previousRow.label.text && VARIANT_MARK.test(row.label.text);
}

/** True for a step that supplies the stitches of the next row itself. */
function suppliesRows({ reference, text }: DocumentStep): boolean {
  return reference !== null || startsPiece(foldText(text));
}

/** Finds the rows that go back to an earlier number on purpose: under a heading, after prose, or by their label. */
export function findVariantLabels({ sections }: PatternDocument): Set<DocumentRow['label']> {
  const labels = new Set<DocumentRow['label']>();
  let previousRow: DocumentRow | undefined;
  for (const { blocks } of sections) {
    let steps: DocumentStep[] = [];
    for (const block of blocks) {
      if (block.kind === 'step') {
        steps.push(block);
        continue;
      }
      const rowNumber = block.rowNumbers[0] ?? 1;
      const goesBack = block.isNumbered && rowNumber > 1 && rowNumber <= (previousRow?.rowNumbers.at(-1) ?? 0);
      const isSetApart = block === blocks[0] || steps.length > 0;
      if (goesBack && (isSetApart || isVariantOf(block, previousRow)) && !steps.some(suppliesRows)) {
        labels.add(block.label);
      }
      previousRow = block;
      steps = [];
    }
  }
  return labels;
}
