import type { PatternContent } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import type { ShapedPiece } from '../assembly/piece';

export function listChildren(piece: ShapedPiece, content: PatternContent): ShapedPiece[] {
  return buildPieces(content).shapedPieces.filter(({ parent }) => parent === piece);
}
