import { getItem } from '@crochet/geometry/math';

import { markSpelledCounts } from '../output/prose';
import { createDraftRow, getProducedCount, type Piece, type PieceDraft, type Scales } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { planLength } from '../rows/planLength';
import { planStretch } from '../rows/planStretch';
import { addToQuantities, type QuantityChange } from '../rows/quantities';
import { listRowParts } from '../rows/rowParts';
import { stretchRows } from '../rows/stretchRows';

interface ThumbDraft {
  draft: PieceDraft;
  /** The change in both the chain and the skipped stitches of the opening. */
  addedOpeningCount: number;
}

/**
 * Plans a thumb whose first round is "sc in each of the 8 skipped sts, work 4 sc evenly along the chain".
 *
 * @throws {ResizeError} When it is picked up in another way.
 */
export function planThumb(
  piece: Piece,
  chainCount: number,
  { content }: ResizeContext,
): (scales: Scales) => ThumbDraft {
  const firstRow = getItem(piece.rows, 0);
  const { stored, syntax } = firstRow;
  const [skipRun, chainRun, thirdRun] = listRowParts(syntax.nodes, stored.text, content).map(
    ({ quantity }) => quantity,
  );
  if (!piece.isInRounds || !skipRun || !chainRun || thirdRun !== undefined) {
    throw new ResizeError('dependentPiece', `"${stored.text}" is not worked into the skipped stitches and the chain`);
  }
  const width = getProducedCount(firstRow);
  const stretch = planStretch(piece.rows.slice(1), { width, isInRounds: true }, content);
  const { multiple } = stretch;
  const length = planLength(piece, piece.rows);
  // The chain keeps at least one stitch.
  const minMultipleCount = Math.ceil((2 * (1 - chainCount)) / multiple);
  const steps = piece.sections.flatMap((section) => section.steps);

  return (scales) => {
    const addedCount = multiple * Math.max(minMultipleCount, Math.round((width * (scales.stitches - 1)) / multiple));
    const addedOpeningCount = Math.floor(addedCount / 2);
    const firstText = addToQuantities(stored.text, [
      [skipRun, addedOpeningCount],
      [chainRun, addedCount - addedOpeningCount],
      ...syntax.totals.map(({ quantity }): QuantityChange => [quantity, addedCount]),
    ]);
    const widened = {
      piece,
      scales,
      rows: [createDraftRow(firstRow, firstText), ...stretchRows(stretch, addedCount)],
      stepTexts: new Map(addedCount === 0 ? [] : steps.map((step) => [step, markSpelledCounts(step.text)])),
    };
    return { draft: length.resize(widened, (scales.rows - 1) * length.rowCount, scales.rows).draft, addedOpeningCount };
  };
}
