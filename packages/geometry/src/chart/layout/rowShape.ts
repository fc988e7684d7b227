import type { GraphRow, RowStructure } from '../../graph/stitchGraph';
import type { Point } from '../../math/point';

export interface PlacedNode {
  /** On the top edge of the row. */
  top: Point;
  /** On the top edge of the row below. For a chain, its underside. */
  foot: Point;
  /** For a decrease, the foot of each leg. */
  legFeet: readonly Point[];
  /** The unit direction of the top edge, leftwards on an upright stitch. */
  tangent: Point;
  /** The distance to the nearer neighbor. */
  width: number;
}

/** The geometry of a row. Rows that differ only by a vertical translation share one object. */
export interface RowShape {
  structure: RowStructure;
  direction: 1 | -1;
  /** One for each of `structure.nodes`. */
  nodes: readonly PlacedNode[];
  /** The top edge of the row below. */
  basePoints: readonly Point[];
  /** The center line of the row, in working order, and the height of the row around it. */
  band: { points: readonly Point[]; height: number; isClosed: boolean };
}

export interface PlacedRow {
  row: GraphRow;
  /** Its `structure` can be that of a congruent row in other colors. */
  shape: RowShape;
  /** Added to every y of `shape`. */
  offsetY: number;
}

export interface ShapeTransform {
  mapPoint: (point: Point) => Point;
  mapTangent: (tangent: Point, point: Point) => Point;
}

/** One shared array, since most of the stitches of a blanket have no legs. */
export const NO_LEGS: readonly Point[] = [];

export function listNodePoints(nodes: readonly PlacedNode[]): Point[] {
  return nodes.map(({ top }) => top).concat(nodes.map(({ foot }) => foot));
}

export function transformShape(shape: RowShape, { mapPoint, mapTangent }: ShapeTransform): RowShape {
  return {
    ...shape,
    nodes: shape.nodes.map(({ top, foot, legFeet, tangent, width }) => ({
      top: mapPoint(top),
      foot: mapPoint(foot),
      legFeet: legFeet.length > 0 ? legFeet.map(mapPoint) : legFeet,
      tangent: mapTangent(tangent, top),
      width,
    })),
    basePoints: shape.basePoints.map(mapPoint),
    band: { ...shape.band, points: shape.band.points.map(mapPoint) },
  };
}
