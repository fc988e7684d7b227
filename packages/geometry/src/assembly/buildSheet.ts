import type { MotifLayout, MotifVariant } from '@crochet/pattern';

import { addBorder } from '../surfaces/addBorder';
import { createFlatSheet } from '../surfaces/createFlatSheet';
import { joinMotifs, listMotifCells, listVariants } from '../surfaces/joinMotifs';
import { layoutTube } from '../surfaces/layoutTube';
import { createPath, getCornerPolygon, listEdges } from '../surfaces/outline';
import type { Sheet } from '../surfaces/sheet';
import { AssemblyError } from './AssemblyError';
import { listColorKeys } from './listWorkedPieces';
import type { Border, WorkedPiece } from './piece';

/** One colorway of a motif, and how often a layout uses it. */
export interface MotifUse {
  variant: MotifVariant;
  piece: WorkedPiece;
  count: number;
  replaceColor: (colorKey: string | null) => string | null;
}

export function findPiece<Piece extends WorkedPiece>(pieces: readonly Piece[], name: string, referrer: string): Piece {
  const piece = pieces.find(({ definition }) => definition.name === name);
  if (!piece) throw new AssemblyError(referrer, `refers to "${name}", which is not a piece with rows`);
  return piece;
}

export function listMotifUses(piece: WorkedPiece, layout: MotifLayout, pieces: readonly WorkedPiece[]): MotifUse[] {
  const { name } = piece.definition;
  const cells = listMotifCells(layout);
  const variants = listVariants(layout);
  if (cells.some(({ variantIndex }) => variantIndex >= variants.length)) {
    throw new AssemblyError(name, `motifs.tile must use numbers from 1 to ${variants.length}`);
  }
  return variants.map((variant, index) => {
    const motif = findPiece(pieces, variant.piece ?? name, name);
    const colorKeys = listColorKeys(motif.fabric);
    if (variant.colors && variant.colors.length !== colorKeys.length) {
      throw new AssemblyError(name, `motifs.variants[${index}].colors must replace each of ${colorKeys.join(', ')}`);
    }
    return {
      variant,
      piece: motif,
      count: cells.filter(({ variantIndex }) => variantIndex === index).length,
      replaceColor: (colorKey) => variant.colors?.[colorKeys.indexOf(colorKey ?? '')] ?? colorKey,
    };
  });
}

function createMotifSheet({ piece, replaceColor }: MotifUse, aspectRatio: number): Sheet {
  const sheet = createFlatSheet(piece.fabric, piece.isInRounds, aspectRatio);
  const listDrawnRows: Sheet['listDrawnRows'] = () =>
    sheet.listDrawnRows().map((row) => ({
      ...row,
      stitches: row.stitches.map((stitch) => ({ ...stitch, colorKey: replaceColor(stitch.colorKey) })),
    }));
  return { ...sheet, listDrawnRows };
}

/** Lays `piece` out flat, with its motifs joined and the borders among `pieces` added. */
export function buildSheet(
  piece: WorkedPiece,
  pieces: readonly WorkedPiece[],
  aspectRatio: number,
): { sheet: Sheet; borders: Border[] } {
  const { name, motifs } = piece.definition;
  let sheet = motifs
    ? joinMotifs(
        motifs,
        listMotifUses(piece, motifs, pieces).map((use) => createMotifSheet(use, aspectRatio)),
      )
    : createFlatSheet(piece.fabric, piece.isInRounds, aspectRatio);
  const borders: Border[] = [];
  for (const border of pieces) {
    const { to, along } = border.definition.attach ?? {};
    if (to !== name || !along) continue;
    const edges = listEdges(motifs ? sheet.outline : getCornerPolygon(sheet.outline), along);
    borders.push({ piece: border, edgeLengths: edges.map((edge) => createPath(edge).length) });
    sheet = addBorder(sheet, edges, layoutTube(border.fabric, aspectRatio));
  }
  return { sheet, borders };
}
