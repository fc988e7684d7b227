import { findFractionalIndex, sampleFractions } from '../math/interpolation';
import { getItem, getLastItem } from '../math/lists';
import { accumulateValues } from '../math/numbers';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getSeparation,
  getUnitVector,
  mixVectors,
  normalizeVector,
  orthogonalizeVector,
  type Vector,
  type Warp,
} from '../math/vector';
import type { Anchor } from './instance';

const INTERVAL_COUNT = 48;
const HEIGHT_ITERATION_COUNT = 5;
/** How far a tall arch widens beyond its ends, as a fraction of its height. */
const BULGE = 0.1;
const MIN_HEIGHT = 0.5;
const TANGENT_STEP = 0.001;
/** The weight of the arch's normal against that of the fabric, at the middle. The ends keep a fraction of it. */
const MAX_TWIST_WEIGHT = 1.2;
const MIN_TWIST_FRACTION = 0.05;

/** Bends the y axis from 0 to `length` into an arch from `start` to `end` that rises towards `direction`. */
export function createArch(start: Anchor, end: Anchor, direction: Vector, length: number): Warp {
  const across = getUnitVector(start.position, end.position);
  const getPosition = (fraction: number, height: number): Vector => {
    const angle = Math.PI * fraction;
    const chord = mixVectors(start.position, end.position, (1 - Math.cos(angle)) / 2);
    const widening = -BULGE * height * Math.sin(2 * angle) * Math.sin(angle);
    return addVectors(addVectors(chord, direction, height * Math.sin(angle)), across, widening);
  };
  const measureArch = (height: number): number[] => {
    const positions = sampleFractions(INTERVAL_COUNT, (fraction) => getPosition(fraction, height));
    return accumulateValues(
      positions.slice(1).map((position, index) => getSeparation(getItem(positions, index), position)),
    );
  };
  let height = length / 2;
  for (let iteration = 0; iteration < HEIGHT_ITERATION_COUNT; iteration++) {
    height = Math.max(MIN_HEIGHT, height + (length - getLastItem(measureArch(height))) / 2);
  }
  const distances = measureArch(height);

  // Between its ends, the strap twists to lie in the plane of the arch.
  const planeNormal = normalizeVector(getCrossProduct(across, direction));
  const twist =
    getDotProduct(planeNormal, addVectors(start.outward, end.outward)) < 0 ? -MAX_TWIST_WEIGHT : MAX_TWIST_WEIGHT;
  return ([x, y, z]) => {
    const fraction = findFractionalIndex(distances, (y / length) * getLastItem(distances)) / INTERVAL_COUNT;
    const position = getPosition(fraction, height);
    const tangent = getUnitVector(position, getPosition(fraction + TANGENT_STEP, height));
    const twistWeight = twist * Math.max(MIN_TWIST_FRACTION, Math.sin(Math.PI * fraction));
    const normal = orthogonalizeVector(
      addVectors(mixVectors(start.outward, end.outward, fraction), planeNormal, twistWeight),
      tangent,
    );
    return addVectors(addVectors(position, getCrossProduct(tangent, normal), x), normal, z);
  };
}
