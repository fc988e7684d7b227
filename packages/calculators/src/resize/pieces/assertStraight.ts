import { flattenNodes } from '@crochet/pattern';

import { getProducedCount, type Piece, type SourceRow } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { listRepeatSteps } from '../rows/planLength';
import { MAX_EDGE_STITCH_COUNT, type StretchPlan } from '../rows/planStretch';

/** The counts of lace go up and down. This many small changes in one direction are a slope. */
const MIN_SLOPE_CHANGE_COUNT = 3;
/** Four corners of three stitches each, or a flat circle of double crochet. */
const MAX_SLOPE_CHANGE = 3 * MAX_EDGE_STITCH_COUNT;
/** Beyond this, the shaping makes the piece, as in a beret, and no longer only a brim or a waist. */
const MAX_DECREASED_SHARE = 0.2;

function hasSlope({ rows }: StretchPlan): boolean {
  const directions = rows.flatMap(({ row, parts, shaping }, index) => {
    const change = getProducedCount(row) - getProducedCount(rows[index - 1]?.row ?? row);
    const isHandled =
      shaping !== null || parts.some(({ edgeIndex, halfIndex }) => (edgeIndex ?? halfIndex) !== undefined);
    if (change === 0 || isHandled) {
      return [];
    }
    return Math.abs(change) <= MAX_SLOPE_CHANGE ? Math.sign(change) : 0;
  });
  return directions.some(
    (direction, index) =>
      direction !== 0 &&
      directions.slice(index, index + MIN_SLOPE_CHANGE_COUNT).filter((other) => other === direction).length ===
        MIN_SLOPE_CHANGE_COUNT,
  );
}

function isTapered({ rows }: StretchPlan): boolean {
  const decreases = rows.flatMap(({ shaping }) =>
    shaping && shaping.producedCount < shaping.previousCount ? shaping : [],
  );
  return decreases.some(
    ({ producedCount }) => producedCount < (1 - MAX_DECREASED_SHARE) * (decreases[0]?.previousCount ?? 0),
  );
}

/** True for "Repeat Row 3 until it is wide enough", where Row 3 increases. */
function growsWhenRepeated(piece: Piece, { expandRow }: ResizeContext): boolean {
  const firstRowIds = listRepeatSteps(piece).map(({ repeat }) => repeat.firstRowId);
  return piece.rows.some(
    ({ stored, position }) =>
      firstRowIds.includes(stored.id) && expandRow(position, 1).producedCount !== expandRow(position).producedCount,
  );
}

function leavesPreviousRow({ syntax }: SourceRow): boolean {
  return flattenNodes(syntax.nodes).some((node) =>
    node.kind === 'directive'
      ? node.directive === 'workElsewhere'
      : 'placements' in node &&
        node.placements.some(({ position, target }) => position === 'evenly' || target.kind === 'elsewhere'),
  );
}

export function continuesAlongEdges({ rows }: Piece): boolean {
  return rows.slice(1).some(leavesPreviousRow);
}

/** Adding the same stitches to every row of a sloping piece would change its shape, not only its size. */
export function assertStraight(piece: Piece, stretch: StretchPlan, context: ResizeContext): void {
  if (hasSlope(stretch) || isTapered(stretch) || growsWhenRepeated(piece, context)) {
    throw new ResizeError('shaped', `the width of "${piece.name}" changes along its rows`);
  }
  if (continuesAlongEdges(piece)) {
    throw new ResizeError('dependentPiece', `"${piece.name}" continues along its own edges`);
  }
}
