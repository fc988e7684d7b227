import { findFractionalIndex, getGaussian, interpolate, interpolateAt, sampleFractions } from '../math/interpolation';
import { createSequence, getClampedItem, getItem, getLastItem } from '../math/lists';
import { accumulateValues, clamp, getSum } from '../math/numbers';
import { FULL_TURN } from '../math/vector';
import type { Ring } from './measureRings';

/** The cross-sections of a tube, sampled every `step` along its level. */
export interface Profile {
  step: number;
  radii: number[];
  /** The distance from the start along the axis. */
  depths: number[];
  spines: number[];
  centerXs: number[];
  centerZs: number[];
  /** The fabric that exceeds the perimeter and forms ruffles or pleats, as a fraction of the fabric. */
  excesses: number[];
}

export interface ProfileOptions {
  /** How far stuffing or drape rounds the profile, as a fraction of the radius. */
  rounding: number;
  /** The least advance along the axis for each unit of level. */
  minRise: number;
  axialScale: number;
  /** Levels at which a thread draws the fabric in to a radius. */
  gathers: readonly { level: number; radius: number }[];
}

const SAMPLE_STEP = 0.3;
const MAX_SAMPLE_COUNT = 400;
/** Slopes are the change in radius for each unit of level. Above `ruffle`, a round cannot lie flat. */
const SLOPES = { ruffle: 2.3, ruffled: 0.85, gathered: 0.8, decrease: 2.3 };
/** A neck or the start of a brim, where the slope increases by this much, stays sharp. */
const MIN_CREASE_CONCAVITY = 0.8;
const MIN_SMOOTHING = 0.45;
/** A short segment is rounded as if its radius were at most this fraction of its length. */
const MAX_RADIUS_PER_LENGTH = 0.42;
const KERNEL_RADIUS_IN_SIGMAS = 2.5;
const MAX_BULGE_SCALE = 1.15;
/** These are in stitch widths. */
const SMOOTHING_SIGMAS = { axis: 0.7, excess: 0.5 };
const MAX_POLE_RADIUS = 0.5;
const MIN_RESTORED_BULGE = 0.1;

/** Limits each radius to what the fabric between it and its neighbors can reach. */
function limitRadii(rings: readonly Ring[]): number[] {
  const radii = rings.map(({ radius }) => radius);
  const getRise = (index: number): number => getItem(rings, index).level - getItem(rings, index - 1).level;
  for (let index = 1; index < rings.length; index++) {
    const below = getItem(radii, index - 1);
    const isRuffled = below > 0 && getItem(radii, index) - below > SLOPES.ruffle * getRise(index);
    if (isRuffled) radii[index] = below + SLOPES.ruffled * getRise(index);
  }
  for (let index = rings.length - 1; index > 0; index--) {
    radii[index - 1] = Math.min(getItem(radii, index - 1), getItem(radii, index) + SLOPES.decrease * getRise(index));
  }
  return radii;
}

function listCreaseLevels(rings: readonly Ring[]): number[] {
  const getSlope = (first: Ring, last: Ring): number => (last.radius - first.radius) / (last.level - first.level);
  const concavities = rings.map((ring, index) =>
    index < 2 || index === rings.length - 1
      ? 0
      : getSlope(ring, getClampedItem(rings, index + 2)) - getSlope(getItem(rings, index - 2), ring),
  );
  const isNeck = (index: number): boolean =>
    getItem(concavities, index) >=
    Math.max(MIN_CREASE_CONCAVITY, ...concavities.slice(Math.max(0, index - 1), index + 2));
  return rings.filter(({ isCrease }, index) => isCrease || isNeck(index)).map(({ level }) => level);
}

/** Applies a Gaussian filter. Beyond an end, values are reflected through its pivot, or repeat where that is `null`. */
function smoothValues(values: readonly number[], sigma: number, pivots: readonly (number | null)[]): number[] {
  const lastIndex = values.length - 1;
  const reach = Math.min(lastIndex, Math.ceil(KERNEL_RADIUS_IN_SIGMAS * sigma));
  const weights = sampleFractions(2 * reach, (fraction) => getGaussian((2 * fraction - 1) * reach, Math.SQRT2 * sigma));
  const weightSum = getSum(weights);
  const padded = createSequence(values.length + 2 * reach, (paddedIndex) => {
    const index = paddedIndex - reach;
    const endIndex = clamp(index, 0, lastIndex);
    const pivot = index === endIndex ? null : (pivots[index < 0 ? 0 : 1] ?? null);
    return pivot === null ? getItem(values, endIndex) : 2 * pivot - getItem(values, 2 * endIndex - index);
  });
  return values.map(
    (_, index) => weights.reduce((sum, weight, offset) => sum + weight * (padded[index + offset] ?? 0), 0) / weightSum,
  );
}

/** Rounds the part of a profile between two creases. Returns its radii and the advance along the axis between them. */
function roundSegment(radii: readonly number[], step: number, rounding: number): { radii: number[]; rises: number[] } {
  const [startRadius, endRadius] = [getItem(radii, 0), getLastItem(radii)];
  const maxRadius = Math.max(...radii);
  const smoothing = rounding * Math.min(maxRadius, MAX_RADIUS_PER_LENGTH * step * radii.length);
  const sigma = Math.max(MIN_SMOOTHING, smoothing) / step;
  const angles = radii
    .slice(1)
    .map((radius, index) => Math.acos(clamp((radius - getItem(radii, index)) / step, -1, 1)));
  const poleAngles = [startRadius < MAX_POLE_RADIUS ? 0 : null, endRadius < MAX_POLE_RADIUS ? Math.PI : null];
  const rises = (angles.length > 1 ? smoothValues(angles, sigma, poleAngles) : angles).map(Math.sin);

  // Smoothing lowers the widest point, so the bulge beyond the chord is scaled back to it.
  const smoothed = smoothValues(radii, sigma, [startRadius, endRadius]);
  const getChord = (index: number): number => interpolate(startRadius, endRadius, index / angles.length);
  const peakIndex = smoothed.indexOf(Math.max(...smoothed));
  const peakBulge = getItem(smoothed, peakIndex) - getChord(peakIndex);
  const scale =
    peakBulge > MIN_RESTORED_BULGE ? clamp((maxRadius - getChord(peakIndex)) / peakBulge, 1, MAX_BULGE_SCALE) : 1;
  return {
    radii: smoothed.map((radius, index) => Math.min(maxRadius, interpolate(getChord(index), radius, scale))),
    rises,
  };
}

/** Derives the shape of a tube from its rings: where the radius changes quickly, the fabric advances little. */
export function createProfile(rings: readonly Ring[], options: ProfileOptions): Profile {
  const { rounding, minRise, axialScale, gathers } = options;
  const ringLevels = rings.map(({ level }) => level);
  const length = getLastItem(ringLevels);
  const intervalCount = clamp(Math.ceil(length / SAMPLE_STEP), 2, MAX_SAMPLE_COUNT);
  const step = length / intervalCount;
  const positions = sampleFractions(intervalCount, (fraction) => findFractionalIndex(ringLevels, fraction * length));
  const resample = (values: readonly number[]): number[] =>
    positions.map((position) => interpolateAt(values, position));
  const resampleSmoothly = (getValue: (ring: Ring) => number): number[] =>
    smoothValues(resample(rings.map(getValue)), SMOOTHING_SIGMAS.axis / step, []);

  const fabricRadii = resample(rings.map(({ radius }) => radius));
  const limitedRadii = resample(limitRadii(rings)).map((radius, index) =>
    Math.min(
      radius,
      ...gathers.map((gather) => gather.radius + SLOPES.gathered * Math.abs(index * step - gather.level)),
    ),
  );
  const creaseLevels = [0, length, ...listCreaseLevels(rings), ...gathers.map(({ level }) => level)];
  const creaseIndexes = [...new Set(creaseLevels.map((level) => Math.round(level / step)))].sort(
    (first, second) => first - second,
  );
  const segments = creaseIndexes
    .slice(1)
    .map((endIndex, index) =>
      roundSegment(limitedRadii.slice(getItem(creaseIndexes, index), endIndex + 1), step, rounding),
    );
  const rises = segments.flatMap((segment) => segment.rises);
  const excesses = fabricRadii.map((radius, index) => (radius > 0 ? 1 - getItem(limitedRadii, index) / radius : 0));
  return {
    step,
    radii: [getItem(limitedRadii, 0), ...segments.flatMap(({ radii }) => radii.slice(1))],
    depths: accumulateValues(rises.map((rise) => Math.max(minRise, rise) * step * axialScale)),
    spines: resampleSmoothly(({ spine }) => spine),
    centerXs: resampleSmoothly(({ center }) => center[0]),
    centerZs: resampleSmoothly(({ center }) => center[2]),
    excesses: smoothValues(excesses, SMOOTHING_SIGMAS.excess / step, []),
  };
}

/** Returns `profile` closed into a torus, whose inner edge is its start and its end. */
export function closeIntoTorus(profile: Profile): Profile {
  const intervalCount = profile.radii.length - 1;
  const innerRadius = getItem(profile.radii, 0);
  const tubeRadius = (profile.step * intervalCount) / FULL_TURN;
  const angles = sampleFractions(intervalCount, (fraction) => FULL_TURN * fraction);
  return {
    ...profile,
    radii: angles.map((angle) => innerRadius + tubeRadius * (1 - Math.cos(angle))),
    depths: angles.map((angle) => -tubeRadius * Math.sin(angle)),
    excesses: angles.map(() => 0),
  };
}
