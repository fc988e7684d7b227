import { startsAtFirstChain } from '../../graph/foundation';
import type { Fabric, GraphRow } from '../../graph/stitchGraph';
import { LEFT, ORIGIN, type Point, rotatePoint } from '../../math/point';
import { FULL_TURN } from '../../math/vector';
import { CHAIN_THICKNESS } from './measureRow';
import { placeChain } from './placeRow';
import type { PlacedNode, PlacedRow } from './rowShape';

export interface PlacedFoundation {
  placedRow: PlacedRow;
  /** The points that the `baseIndexes` of the first row refer to. Of a ring, one point on its rim. */
  edge: Point[];
  spineLength: number;
}

export const MAGIC_RING_RADIUS = 0.6;

const RING_CHAIN_LENGTH = 0.8;
const HALF_THICKNESS = CHAIN_THICKNESS / 2;

function createPlacedRow(row: GraphRow, nodes: PlacedNode[], bandPoints: Point[], bandHeight = 1): PlacedRow {
  const band = { points: bandPoints, height: bandHeight, isClosed: false };
  return {
    row,
    shape: { structure: row.structure, direction: row.direction, nodes, basePoints: [], band },
    offsetY: 0,
  };
}

function placeRing(row: GraphRow): PlacedFoundation {
  const chainCount = row.structure.nodes.length;
  const radius = Math.max(MAGIC_RING_RADIUS, (chainCount * RING_CHAIN_LENGTH) / FULL_TURN + HALF_THICKNESS);
  const nodes = row.structure.nodes.map((_, index) => {
    const angle = (FULL_TURN * index) / chainCount;
    const top = rotatePoint({ x: 0, y: chainCount === 1 ? -HALF_THICKNESS : -radius }, angle);
    return placeChain(top, rotatePoint(LEFT, angle), RING_CHAIN_LENGTH);
  });
  return {
    placedRow: createPlacedRow(row, nodes, [ORIGIN, ORIGIN], 2 * radius),
    edge: [{ x: 0, y: -radius }],
    spineLength: 0,
  };
}

/** Returns the near side of every chain followed by the far side. The ends face outwards along the spine. */
function getOvalEdge(nearSide: readonly Point[], endX: number): Point[] {
  const edge = [...nearSide, ...nearSide.map(({ x, y }) => ({ x, y: -y }))];
  edge[0] = { x: -endX - HALF_THICKNESS, y: 0 };
  edge[edge.length - 1] = { x: endX + HALF_THICKNESS * Math.SQRT1_2, y: HALF_THICKNESS * Math.SQRT1_2 };
  return edge;
}

/** Places the foundation of `fabric` around the origin. */
export function placeFoundation(fabric: Fabric): PlacedFoundation {
  const { start, foundation } = fabric;
  if (start === 'ring') return placeRing(foundation);
  const endX = Math.max(0, foundation.structure.nodes.length - 1) / 2;
  const sign = start === 'line' && startsAtFirstChain(fabric) ? -1 : 1;
  const tops = foundation.structure.nodes.map((_, index) => ({ x: sign * (index - endX), y: -HALF_THICKNESS }));
  const bandPoints = [-endX, endX].map((x) => ({ x: sign * x, y: 0 }));
  const placedRow = createPlacedRow(
    foundation,
    tops.map((top) => placeChain(top, LEFT, 1)),
    bandPoints,
  );
  return { placedRow, edge: start === 'oval' ? getOvalEdge(tops, endX) : tops, spineLength: 2 * endX };
}
