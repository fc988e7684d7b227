import type { PatternContent } from '@crochet/pattern';

import { listPieceUses } from '../assembly/countCopies';
import { getSum } from '../math/numbers';
import { measureFabricYarn } from './measureYarn';

/** An unhurried pace. Other stitches take time in proportion to their yarn. */
const SC_PER_MINUTE = 20;
const MINUTES_PER_ROW = 0.2;
/** Starting a piece, weaving in its ends and sewing it on. */
const MINUTES_PER_PIECE = 6;

export function estimateWorkingMinutes(content: PatternContent): number {
  const minutes = listPieceUses(content).map(({ piece: { fabric }, count }) => {
    const stitchMinutes = getSum([...measureFabricYarn(fabric).values()]) / SC_PER_MINUTE;
    return count * (stitchMinutes + fabric.rows.length * MINUTES_PER_ROW + MINUTES_PER_PIECE);
  });
  return Math.round(getSum(minutes));
}
