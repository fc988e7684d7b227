import { addScaled, type Point } from '../math/point';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getUnitVector,
  normalizeVector,
  orthogonalizeVector,
  scaleVector,
  type Vector,
  type Warp,
} from '../math/vector';
import { type Anchor, getOutwardDirection, type Instance, resolveDirection } from './instance';
import { unrollTube } from './unrollTube';

/** Flat coordinates that lie on a surface: x is to the right, y is up, and z is the height above the fabric. */
export interface Decal {
  getPoint: (x: number, y: number) => Point;
  warp: Warp;
}

/** A surface is horizontal when its normal is this near to the vertical. */
const MIN_HORIZONTAL_COSINE = 0.95;
/** Half the distance over which a tangent is measured, in stitch widths. */
const TANGENT_STEP = 0.5;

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
  const [xTangent, yTangent] = [getTangent(TANGENT_STEP, 0), getTangent(0, TANGENT_STEP)];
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
