import { getModulo } from '../math/numbers';
import type { Point } from '../math/point';
import { FULL_TURN } from '../math/vector';

/** A rectangle with rounded corners. `width` and `depth` are the lengths of its straight sides. */
export interface CrossSection {
  width: number;
  depth: number;
  cornerRadius: number;
}

export function getPerimeter({ width, depth, cornerRadius }: CrossSection): number {
  return 2 * (width + depth) + FULL_TURN * cornerRadius;
}

/** See `Ring` for the parameters. */
export function createCrossSection(radius: number, spine: number, squareness: number): CrossSection {
  const side = (FULL_TURN * radius * squareness) / 4;
  return {
    width: side + Math.max(0, spine),
    depth: side + Math.max(0, -spine),
    cornerRadius: radius * (1 - squareness),
  };
}

/** Returns the thickness of an oval with `perimeter` whose thickness is `depthRatio` times its width. */
export function getOvalThickness(perimeter: number, depthRatio: number): number {
  return perimeter / (Math.PI + 2 * (1 / depthRatio - 1));
}

export function getThickness({ depth, cornerRadius }: CrossSection): number {
  return depth + 2 * cornerRadius;
}

/** Presses `section` from the front and the back to at most `maxThickness`. It widens and keeps its perimeter. */
export function flattenCrossSection(section: CrossSection, maxThickness: number): CrossSection {
  if (getThickness(section) <= maxThickness) return section;
  const scale = maxThickness / getThickness(section);
  const [depth, cornerRadius] = [section.depth * scale, section.cornerRadius * scale];
  return { width: (getPerimeter(section) - FULL_TURN * cornerRadius) / 2 - depth, depth, cornerRadius };
}

/** Returns the point in the first quadrant at `distance` along the perimeter from the center front. */
function getQuadrantPoint({ width, depth, cornerRadius }: CrossSection, distance: number): Point {
  const arcDistance = distance - width / 2;
  const arcLength = (cornerRadius * Math.PI) / 2;
  if (arcDistance <= 0) return { x: distance, y: depth / 2 + cornerRadius };
  if (arcDistance >= arcLength) return { x: width / 2 + cornerRadius, y: depth / 2 - (arcDistance - arcLength) };
  const angle = arcDistance / cornerRadius;
  return { x: width / 2 + cornerRadius * Math.sin(angle), y: depth / 2 + cornerRadius * Math.cos(angle) };
}

/** Returns the point at the fraction `turn` of the perimeter. Turn 0 is at positive y, and turn 0.25 at negative x. */
export function getPerimeterPoint(section: CrossSection, turn: number): Point {
  const signedTurn = getModulo(turn + 0.5, 1) - 0.5;
  const isFront = Math.abs(signedTurn) <= 0.25;
  const quadrantTurn = isFront ? Math.abs(signedTurn) : 0.5 - Math.abs(signedTurn);
  const { x, y } = getQuadrantPoint(section, quadrantTurn * getPerimeter(section));
  return { x: signedTurn > 0 ? -x : x, y: isFront ? y : -y };
}
