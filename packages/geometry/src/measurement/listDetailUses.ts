import type { Detail, PatternContent } from '@crochet/pattern';

import { buildModel } from '../assembly/buildModel';
import { countPositionsOn } from '../assembly/countCopies';
import { listFringeRays } from '../assembly/details/createOrnaments';
import type { Instance } from '../assembly/instance';
import type { ShapedPiece } from '../assembly/piece';

export interface DetailUse {
  detail: Detail;
  piece: ShapedPiece;
  /** The number of eyes, tassels or the like, or of the knots of a fringe. */
  count: number;
}

function countDetailCopies(detail: Detail, instance: Instance): number {
  if (detail.kind === 'fringe') return listFringeRays(instance, detail).length;
  return detail.kind === 'drawstring' ? 1 : countPositionsOn(instance.piece, detail.at);
}

/** Lists the details of every instance of every piece of `content`. */
export function listDetailUses(content: PatternContent): DetailUse[] {
  if (!content.assembly) return [];
  return buildModel(content).items.flatMap(({ instances, copyCount }) =>
    instances.flatMap((instance) =>
      (instance.piece.definition.details ?? []).map((detail) => ({
        detail,
        piece: instance.piece,
        count: copyCount * countDetailCopies(detail, instance),
      })),
    ),
  );
}
