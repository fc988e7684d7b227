import { clamp } from '../math/numbers';
import { addScaled, type Point } from '../math/point';
import {
  addVectors,
  FULL_TURN,
  getCrossProduct,
  getDotProduct,
  getUnitVector,
  normalizeVector,
  orthogonalizeVector,
  scaleVector,
  type Vector,
  type Warp,
} from '../math/vector';
import type { TubeForm } from '../surfaces/form';
import { type Anchor, getOutwardDirection, type Instance, resolveDirection } from './instance';

/** Flat coordinates that lie on a surface: x is to the right, y is up, and z is the height above the fabric. */
export interface Decal {
  getPoint: (x: number, y: number) => Point;
  warp: Warp;
}

const MIN_CONE_SLOPE = 0.08;
/** Keeps a point off the pole of a closed end, where the normal is undefined. */
export const POLE_MARGIN = 0.03;
const MIN_PERIMETER = 0.01;
const MAX_POLE_PERIMETER = 2;
/** A surface is horizontal when its normal is this near to the vertical. */
const MIN_HORIZONTAL_COSINE = 0.95;

/** Returns a function that moves from `origin` over the cone that touches `form` there, as if it were unrolled. */
function unrollTube(
  { getPerimeterAt, length }: TubeForm,
  origin: Point,
  followsRound: boolean,
): (offset: Point) => Point {
  const perimeter = Math.max(MIN_PERIMETER, getPerimeterAt(origin.y));
  const [below, above] = [clamp(origin.y - 1, 0, length), clamp(origin.y + 1, 0, length)];
  const slope = clamp((getPerimeterAt(above) - getPerimeterAt(below)) / FULL_TURN / (above - below), -1, 1);
  if (followsRound || !(Math.abs(slope) > MIN_CONE_SLOPE)) {
    return ({ x, y }) => ({ x: origin.x + x / perimeter, y: origin.y + y });
  }
  // At a pole the fabric surrounds the origin, whatever its slope.
  const coneSlope = perimeter < MAX_POLE_PERIMETER ? Math.sign(slope) : slope;
  const apexDistance = perimeter / FULL_TURN / coneSlope;
  return ({ x, y }) => ({
    x: origin.x + Math.atan2(x, Math.sign(slope) * (apexDistance + y)) / Math.abs(coneSlope) / FULL_TURN,
    y: origin.y + Math.sign(slope) * Math.max(POLE_MARGIN, Math.hypot(x, apexDistance + y)) - apexDistance,
  });
}

interface DecalOptions {
  /** By default the item's up, or its back where the surface is horizontal. */
  up?: Vector;
  /** Makes x follow the round, as a band that encircles the piece does. */
  followsRound?: boolean;
}

export function createDecal(
  instance: Instance,
  anchor: Pick<Anchor, 'point' | 'symmetry'>,
  options: DecalOptions = {},
): Decal {
  const { piece, surface } = instance;
  const { point, symmetry } = anchor;
  const movePoint =
    piece.form.kind === 'tube'
      ? unrollTube(piece.form, point, options.followsRound ?? false)
      : (offset: Point) => addScaled(point, offset, 1);
  const getTangent = (x: number, y: number): Vector =>
    getUnitVector(surface(movePoint({ x: -x, y: -y })), surface(movePoint({ x, y })));
  const [xTangent, yTangent] = [getTangent(0.5, 0), getTangent(0, 0.5)];
  const normal = scaleVector(normalizeVector(getCrossProduct(xTangent, yTangent)), instance.symmetry.handedness);
  const itemUp = resolveDirection('up', symmetry);
  const defaultUp =
    Math.abs(getDotProduct(itemUp, normal)) > MIN_HORIZONTAL_COSINE ? resolveDirection('back', symmetry) : itemUp;
  const up = orthogonalizeVector(options.up ?? defaultUp, normal);
  const right = scaleVector(getCrossProduct(up, normal), symmetry.handedness);

  const getPoint = (x: number, y: number): Point => {
    const offset = addVectors(scaleVector(right, x), up, y);
    return movePoint({ x: getDotProduct(offset, xTangent), y: getDotProduct(offset, yTangent) });
  };
  const warp: Warp = ([x, y, z]) => {
    const target = getPoint(x, y);
    return addVectors(surface(target), getOutwardDirection(instance, target), z);
  };
  return { getPoint, warp };
}
