import { getPerpendicular, type Point } from '../../math/point';

export interface Stroke {
  /** The vertices of a polyline or, when `isCurved`, a start point and three points for each cubic Bézier segment. */
  points: readonly Point[];
  isCurved: boolean;
}

/** A position in a symbol's own axes: to the right of its stem, and up from its foot. */
export type GlyphPoint = readonly [right: number, up: number];

export interface GlyphAxes {
  toPoint: (point: GlyphPoint) => Point;
  drawLine: (...points: GlyphPoint[]) => Stroke;
  drawCurve: (...points: GlyphPoint[]) => Stroke;
  drawEllipse: (center: GlyphPoint, halfWidth: number, halfHeight: number) => Stroke;
}

/** The control point distance at which one cubic Bézier segment approximates half of a unit circle. */
const HALF_CIRCLE_CONTROL_DISTANCE = 4 / 3;

export function createGlyphAxes(origin: Point, upDirection: Point): GlyphAxes {
  const rightDirection = getPerpendicular(upDirection);
  const toPoint = (point: GlyphPoint): Point => ({
    x: origin.x + rightDirection.x * point[0] + upDirection.x * point[1],
    y: origin.y + rightDirection.y * point[0] + upDirection.y * point[1],
  });
  const drawCurve = (...points: GlyphPoint[]): Stroke => ({ points: points.map(toPoint), isCurved: true });
  return {
    toPoint,
    drawCurve,
    drawLine: (...points) => ({ points: points.map(toPoint), isCurved: false }),
    drawEllipse: ([right, up], halfWidth, halfHeight) => {
      const controlDistance = halfWidth * HALF_CIRCLE_CONTROL_DISTANCE;
      const top = up + halfHeight;
      const bottom = up - halfHeight;
      return drawCurve(
        [right, top],
        [right + controlDistance, top],
        [right + controlDistance, bottom],
        [right, bottom],
        [right - controlDistance, bottom],
        [right - controlDistance, top],
        [right, top],
      );
    },
  };
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatStroke({ points, isCurved }: Stroke): string {
  const commands = ['M', isCurved ? 'C' : 'L'];
  return points
    .map(({ x, y }, index) => `${commands[index] ?? ' '}${roundCoordinate(x)} ${roundCoordinate(y)}`)
    .join('');
}

/** Returns SVG path data, to be stroked and not filled. */
export function formatPath(strokes: readonly Stroke[]): string {
  return strokes.map(formatStroke).join('');
}
