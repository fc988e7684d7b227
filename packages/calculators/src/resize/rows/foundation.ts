import { findMaximum, getItem } from '@crochet/geometry/math';
import type { ParseResult, Quantity, Step } from '@crochet/pattern';

import type { DraftRow, Piece, PieceDraft } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { MAX_EDGE_STITCH_COUNT } from './planStretch';
import { createQuantityEdit, getValue, rewriteText } from './quantities';

/** The starting chain of a piece. */
export interface Foundation {
  /** `null` when the chain is written in the first row. */
  step: Step | null;
  chainCount: number;
}

/** A shorter chain is a turning chain or a center ring. */
const MIN_CHAIN_COUNT = 7;

function findChainQuantity({ nodes }: ParseResult): Quantity | undefined {
  const quantities = nodes.flatMap((node) =>
    node.kind === 'chain' && node.quantity && getValue(node.quantity) >= MIN_CHAIN_COUNT ? node.quantity : [],
  );
  return quantities.length > 0 ? findMaximum(quantities, getValue) : undefined;
}

export function findFoundation(piece: Piece, { parser }: ResizeContext): Foundation | null {
  const openingSteps = getItem(piece.sections, 0).steps.filter(({ afterRowId }) => afterRowId === null);
  for (const step of [null, ...openingSteps]) {
    const quantity = findChainQuantity(parser.parse((step ?? getItem(piece.rows, 0).stored).text));
    if (quantity) {
      return { step, chainCount: getValue(quantity) };
    }
  }
  return null;
}

/** Adds `addedCount` chains to the foundation, which is either a step or the start of the first of `rows`. */
export function lengthenFoundation(
  foundation: Foundation | null,
  rows: DraftRow[],
  addedCount: number,
  { parser }: ResizeContext,
): Pick<PieceDraft, 'rows' | 'stepTexts'> {
  if (!foundation) {
    return { rows, stepTexts: new Map() };
  }
  const { step, chainCount } = foundation;
  const { text } = step ?? getItem(rows, 0);
  const syntax = parser.parse(text);
  // The total of a row is already rewritten.
  const totals = step
    ? syntax.totals
        .map(({ quantity }) => quantity)
        .filter((total) => Math.abs(getValue(total) - chainCount) <= MAX_EDGE_STITCH_COUNT)
    : [];
  const quantities = [findChainQuantity(syntax), ...totals].filter((quantity) => quantity !== undefined);
  const newText = rewriteText(
    text,
    quantities.map((quantity) => createQuantityEdit(text, quantity, getValue(quantity) + addedCount)),
  );
  return step
    ? { rows, stepTexts: new Map([[step, newText]]) }
    : { rows: [{ ...getItem(rows, 0), text: newText }, ...rows.slice(1)], stepTexts: new Map() };
}
