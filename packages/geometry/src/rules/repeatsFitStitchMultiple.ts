import {
  checkPattern,
  countRow,
  flattenNodes,
  parseRow,
  type InstructionNode,
  type PatternContent,
} from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import type { ContentRule } from './contentRule';

/** Two passes are usually the halves of a symmetric row, and not a stitch pattern. */
const MIN_PASS_COUNT = 3;

/** "in next ch-2 sp" and "in next dc" pass over an unstated number of positions. */
function hasImplicitSkip(node: InstructionNode): boolean {
  return (
    'placements' in node && node.placements.some(({ target }) => target.kind === 'space' || target.stitch !== null)
  );
}

/** Returns the stitches that one pass consumes, for each repeat that covers more than half of `rowWidth`. */
function listRepeatWidths(text: string, rowWidth: number, { termsStyle, colors }: PatternContent): number[] {
  const options = { termsStyle, colors };
  return parseRow(text, options).nodes.flatMap((node) => {
    if (node.kind !== 'repeat' || node.count.kind !== 'total') return [];
    const [passCount = 0] = node.count.quantity.values;
    if (passCount < MIN_PASS_COUNT || flattenNodes(node.children).some(hasImplicitSkip)) return [];
    const { consumedCount } = countRow(text.slice(node.start, node.end), options);
    return consumedCount !== null && consumedCount > rowWidth / 2 ? consumedCount / passCount : [];
  });
}

/** Adding `stitchMultiple.multiple` chains adds a whole number of passes to each repeat of the main piece. */
export const checkRepeatsFitStitchMultiple: ContentRule = (content) => {
  const [piece] = buildPieces(content).shapedPieces;
  if (!piece || !content.stitchMultiple) return [];
  const { multiple } = content.stitchMultiple;
  const rows = checkPattern(content).rows.filter(
    ({ sectionIndex }) => content.sections[sectionIndex]?.id === piece.section.id,
  );
  const rowWidth = rows[0]?.producedCount;
  if (!rowWidth) return [];

  // Only a row that is worked into as many stitches as the first row has is measured in foundation chains.
  for (const { source, rowIndex } of rows.filter(({ previousCount }) => previousCount === rowWidth)) {
    const width = listRepeatWidths(source.text, rowWidth, content).find((repeatWidth) => multiple % repeatWidth !== 0);
    if (width !== undefined) {
      const message = `repeats every ${width} stitches, which does not divide the stitchMultiple of ${multiple}`;
      return [{ sectionName: piece.section.name, rowIndex, message }];
    }
  }
  return [];
};
