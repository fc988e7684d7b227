import type { PatternContent, PieceLocations, Section } from '@crochet/pattern';

import { getSum } from '../math/numbers';
import { listCorners } from '../surfaces/outline';
import { buildPieces } from './buildPieces';
import { listMotifUses, type MotifUse } from './buildSheet';
import { listWorkedPieces } from './listWorkedPieces';
import { countPositions, listLocations } from './locations';
import type { ShapedPiece } from './piece';

/** A piece in one colorway, and the number of times that it is made. */
export type PieceUse = Omit<MotifUse, 'variant'>;

export function countPositionsOn({ sheet }: ShapedPiece, locations: PieceLocations | undefined): number {
  const usesCorners = listLocations(locations).some(({ landmark }) => landmark === 'corners');
  return countPositions(locations, sheet && usesCorners ? listCorners(sheet.outline).length : 0);
}

/** Returns the number of copies of `piece` on one copy of its parent. A strap takes a pair of positions. */
export function countCopiesPerParent({ definition, parent, join }: ShapedPiece): number {
  if (!parent) return definition.separate ?? 1;
  const counts = listLocations(definition.attach?.at).map((location) => countPositionsOn(parent, location));
  return getSum(counts.map((count) => (join === 'ends' ? Math.ceil(count / 2) : count)));
}

/** Returns the number of finished copies of `piece` in all. */
export function countInstances(piece: ShapedPiece, content: PatternContent): number {
  if (!content.assembly) return piece.section.copyCount;
  if (piece.parent) return countCopiesPerParent(piece) * countInstances(piece.parent, content);
  return piece.definition.separate ?? (content.assembly.pair ? 2 : 1);
}

export function countPanels(piece: ShapedPiece, content: PatternContent): number {
  return countInstances(piece, content) * (piece.shape === 'pillow' || piece.shape === 'pouch' ? 2 : 1);
}

/** Lists everything that is crocheted for `content`. */
export function listPieceUses(content: PatternContent): PieceUse[] {
  const replaceColor: PieceUse['replaceColor'] = (colorKey) => colorKey;
  // Shaping is slow, and only assembly data can add motifs, borders or panels.
  if (!content.assembly) {
    return listWorkedPieces(content).map((piece) => ({ piece, count: piece.section.copyCount, replaceColor }));
  }
  const { shapedPieces, workedPieces } = buildPieces(content);
  return shapedPieces.flatMap((piece) => {
    const { motifs } = piece.definition;
    const uses = [
      ...(motifs ? listMotifUses(piece, motifs, workedPieces) : [{ piece, count: 1, replaceColor }]),
      ...piece.borders.map((border) => ({ piece: border.piece, count: border.edgeLengths.length, replaceColor })),
    ];
    return uses.map((use) => ({ ...use, count: use.count * countPanels(piece, content) }));
  });
}

/** Returns the number of times that `section` is crocheted. */
export function countSectionCopies(section: Section, content: PatternContent): number {
  return getSum(listPieceUses(content).map(({ piece, count }) => (piece.section === section ? count : 0)));
}
