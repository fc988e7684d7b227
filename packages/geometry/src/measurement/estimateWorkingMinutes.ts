import type { Detail, PatternContent } from '@crochet/pattern';

import { listPieceUses } from '../assembly/countCopies';
import type { Fabric } from '../graph/stitchGraph';
import { getSum } from '../math/numbers';
import { countColorChanges } from './countColorChanges';
import { listDetailUses } from './listDetailUses';
import { measureFabricYarn } from './measureYarn';

/** An unhurried pace. Other stitches take time in proportion to their yarn. */
const SC_PER_MINUTE = 20;
const MINUTES_PER_ROW = 0.2;
const MINUTES_PER_COLOR_CHANGE = 0.15;
/** Starting a piece, weaving in its ends and sewing it on. */
const MINUTES_PER_PIECE = 6;
/** For one copy, or for one knot of a fringe. */
const MINUTES_PER_DETAIL: Record<Detail['kind'], number> = {
  safetyEyes: 2,
  blush: 1,
  embroidery: 3,
  button: 3,
  pompom: 15,
  tassel: 8,
  tuft: 1,
  fringe: 1,
  loop: 4,
  cord: 5,
  drawstring: 12,
};

function estimateFabricMinutes(fabric: Fabric): number {
  const stitchMinutes = getSum([...measureFabricYarn(fabric).values()]) / SC_PER_MINUTE;
  const colorChangeCount = getSum(fabric.rows.map(({ structure }) => countColorChanges(structure)));
  return stitchMinutes + fabric.rows.length * MINUTES_PER_ROW + colorChangeCount * MINUTES_PER_COLOR_CHANGE;
}

export function estimateWorkingMinutes(content: PatternContent): number {
  const pieceMinutes = listPieceUses(content).map(
    ({ piece, count }) => count * (estimateFabricMinutes(piece.fabric) + MINUTES_PER_PIECE),
  );
  const detailMinutes = listDetailUses(content).map(({ detail, count }) => count * MINUTES_PER_DETAIL[detail.kind]);
  return Math.round(getSum([...pieceMinutes, ...detailMinutes]));
}
