import type { PatternContent } from '@crochet/pattern';

import { memoizeByIdentity } from '../chart/memoizeByIdentity';
import { AssemblyError } from './AssemblyError';
import { findPiece } from './buildSheet';
import { listWorkedPieces } from './listWorkedPieces';
import type { PieceSet, ShapedPiece, WorkedPiece } from './piece';
import { shapePiece } from './shapePiece';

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
  content.assembly?.pieces.forEach(({ name, attach }) =>
    [name, attach?.to ?? name].map((used) => findPiece(workedPieces, used, name)),
  );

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
