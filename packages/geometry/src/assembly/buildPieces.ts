import type { PatternContent } from '@crochet/pattern';

import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { AssemblyError } from './AssemblyError';
import { findPiece } from './buildSheet';
import { listWorkedPieces } from './listWorkedPieces';
import type { PieceSet, ShapedPiece, WorkedPiece } from './piece';
import { shapePiece } from './shapePiece';

function assertPieceExists(pieces: readonly WorkedPiece[], name: string, referrer: string): void {
  findPiece(pieces, name, referrer);
}

function isPartOfSheet({ definition }: WorkedPiece, pieces: readonly WorkedPiece[]): boolean {
  const variants = pieces.flatMap((piece) => piece.definition.motifs?.variants ?? []);
  const isFurtherMotif = !definition.motifs && variants.some(({ piece }) => piece === definition.name);
  return isFurtherMotif || definition.attach?.along !== undefined;
}

/**
 * Shapes every piece of `content`.
 *
 * @throws {AssemblyError} When the assembly data does not fit the sections.
 */
export const buildPieces = memoizeByIdentity((content: PatternContent): PieceSet => {
  const workedPieces = listWorkedPieces(content);
  for (const { name, attach } of content.assembly?.pieces ?? []) {
    assertPieceExists(workedPieces, name, name);
    if (attach) assertPieceExists(workedPieces, attach.to, name);
  }

  const ownPieces = workedPieces.filter((piece) => !isPartOfSheet(piece, workedPieces));
  const shapeDescendants = (parent: ShapedPiece | null): ShapedPiece[] =>
    ownPieces
      .filter(({ definition }) => definition.attach?.to === parent?.definition.name)
      .flatMap((piece) => {
        const shaped = shapePiece(piece, parent, content);
        return [shaped, ...shapeDescendants(shaped)];
      });
  const shapedPieces = shapeDescendants(null);

  const placedFabrics = new Set(
    shapedPieces.flatMap(({ fabric, borders }) => [fabric, ...borders.map(({ piece }) => piece.fabric)]),
  );
  const unplaced = workedPieces.find(({ definition, fabric }) => definition.attach && !placedFabrics.has(fabric));
  if (unplaced) {
    const reason = unplaced.definition.attach?.along
      ? 'a border needs a flat parent'
      : 'its parent is a border or is attached to it';
    throw new AssemblyError(unplaced.definition.name, `cannot be attached: ${reason}`);
  }
  return { workedPieces, shapedPieces };
});

/** Returns the pieces that are attached to `parent`, or the roots for `null`. */
export function listChildren(parent: ShapedPiece | null, content: PatternContent): ShapedPiece[] {
  return buildPieces(content).shapedPieces.filter((piece) => piece.parent === parent);
}
