import { buildPieces } from '../assembly/buildPieces';
import { listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getLastItem } from '../math/lists';
import type { ContentRule } from './contentRule';

/** Gathering more stitches than this leaves a hole through which stuffing shows. */
const MAX_GATHERED_COUNT = 12;
const CLOSING_WORDS = /\b(?:sew|sewing|close|closed|attach|join|seam)\b/i;

function isCovered(piece: ShapedPiece, end: 'start' | 'end', pieces: readonly ShapedPiece[]): boolean {
  const isAtEnd = ({ definition }: ShapedPiece): boolean =>
    listLocations(definition.attach?.at).some(({ landmark }) => landmark === end);
  return (
    piece.join === end || piece.join === 'ends' || pieces.some((child) => child.parent === piece && isAtEnd(child))
  );
}

/** Each end of a stuffed piece is closed or is joined to another piece. */
export const checkClosedPiecesClose: ContentRule = (content) => {
  const { shapedPieces } = buildPieces(content);
  const texts = content.sections.flatMap(({ steps, rows }) => [...steps, ...rows.slice(-1)]);
  if (!content.assembly && texts.some(({ text }) => CLOSING_WORDS.test(text))) return [];

  return shapedPieces.flatMap((piece) => {
    const { shape, form, fabric, definition, closeEnd } = piece;
    if (shape !== 'stuffed' || form.kind !== 'tube') return [];
    const sectionName = definition.name;
    if (fabric.start === 'line' && !definition.closeStart && !isCovered(piece, 'start', shapedPieces)) {
      return { sectionName, message: 'is stuffed, but its starting edge stays open' };
    }
    const { perimeter, rowNumber } = getLastItem(form.rounds);
    const closes = closeEnd === 'seam' || (closeEnd === 'gather' && perimeter <= MAX_GATHERED_COUNT);
    if (closes || isCovered(piece, 'end', shapedPieces)) return [];
    return {
      sectionName,
      rowIndex: rowNumber ?? undefined,
      message: `is stuffed, but ends with an opening of ${Math.round(perimeter)} stitches`,
    };
  });
};
