import type { AssemblyPiece } from '@crochet/pattern';

import { getSmoothStep, interpolateAt } from '../math/interpolation';
import { getItem, getLastItem } from '../math/lists';
import { clamp } from '../math/numbers';
import { FULL_TURN } from '../math/vector';
import { closeIntoTorus, createProfile, type Profile, type ProfileOptions } from './createProfile';
import {
  createCrossSection,
  type CrossSection,
  flattenCrossSection,
  getOvalThickness,
  getPerimeter,
  getPerimeterPoint,
  getThickness,
} from './crossSection';
import type { Ring } from './measureRings';
import type { Surface } from './sheet';

export type TubeShape = 'stuffed' | 'firm' | 'soft' | 'flattened' | 'ring';

export interface TubeOptions extends Pick<AssemblyPiece, 'depth' | 'closeStart' | 'closeEnd' | 'lobes'> {
  shape: TubeShape;
  /** The length of fabric that is folded outwards at the open end. */
  cuffLength: number;
  drawstringLevel?: number;
}

/** A surface around the y axis that starts at the origin and runs downwards. Turn 0 faces the viewer. */
export interface Tube {
  surface: Surface;
  length: number;
  /** `Ring.spine` at level 0: the foundation chain of an oval, and otherwise 0. */
  startSpine: number;
  getPerimeterAt: (level: number) => number;
}

const PROFILE_OPTIONS: Record<TubeShape, Omit<ProfileOptions, 'gathers'>> = {
  stuffed: { rounding: 0.5, minRise: 0, axialScale: 1.08 },
  firm: { rounding: 0.1, minRise: 0, axialScale: 1 },
  soft: { rounding: 0.36, minRise: 0, axialScale: 1 },
  flattened: { rounding: 0.62, minRise: 0.3, axialScale: 1.15 },
  ring: { rounding: 0, minRise: 0, axialScale: 1 },
};
/** The distance between the centers of two layers of fabric that touch. */
export const LAYER_SPACING = 0.9;
/** The distance between a cuff or a flap and the fabric that it is folded over. */
export const FOLD_SPACING = 1.3 * LAYER_SPACING;
/** Flattened fabric is narrower than half its perimeter, because the folds take some of it. */
const FLATTENED_WIDTH_SCALE = 0.88;
const SEAM_THICKNESS = 0.4;
const DRAWSTRING_RADIUS_FRACTION = 0.3;
const LOBE_DEPTH = 0.2;
const WRINKLE_AMPLITUDE = 0.016;
const WAVES = { countPerRadius: 1.1, minCount: 6, maxCount: 13, amplitudeScale: 1.5, minExcess: 0.001 };
const OVAL_BULGE = { atCenter: 0.1, falloff: 0.3 };

function listGathers(rings: readonly Ring[], options: TubeOptions): ProfileOptions['gathers'] {
  const { level, radius } = getLastItem(rings);
  const { closeStart, closeEnd, drawstringLevel } = options;
  return [
    ...(closeStart === 'gather' ? [{ level: 0, radius: 0 }] : []),
    ...(closeEnd === 'gather' ? [{ level, radius: 0 }] : []),
    ...(drawstringLevel === undefined ? [] : [{ level: drawstringLevel, radius: radius * DRAWSTRING_RADIUS_FRACTION }]),
  ];
}

/** Returns the thickness to which `depth`, flattening or a nearby seam presses `section`. */
function getMaxThickness(section: CrossSection, seamDistance: number, { shape, depth }: TubeOptions): number {
  const defaultThickness = shape === 'flattened' ? LAYER_SPACING : Infinity;
  const statedThickness = depth === undefined ? defaultThickness : getOvalThickness(getPerimeter(section), depth);
  const thickness = Math.min(statedThickness, getThickness(section));
  if (seamDistance >= thickness) return thickness;
  return Math.max(SEAM_THICKNESS, thickness * Math.sin((Math.PI / 2) * (Math.max(0, seamDistance) / thickness) ** 0.8));
}

/** Returns the factor by which lobes and wrinkles scale the distance from the axis. */
function getRadialScale(angle: number, levelFraction: number, { shape, lobes }: TubeOptions): number {
  if (lobes) return 1.04 - LOBE_DEPTH * (1 - Math.abs(Math.cos((lobes * angle) / 2))) ** 2;
  if (shape !== 'soft') return 1;
  return 1 + WRINKLE_AMPLITUDE * (Math.sin(5 * angle + 6 * levelFraction) + Math.sin(3 * angle - 10 * levelFraction));
}

/** Maps a level to the level at which it lies once the cuff is folded, and its distance outside the fabric there. */
function foldCuff(level: number, length: number, cuffLength: number, isAtEnd: boolean): [level: number, lift: number] {
  const distancePastFold = isAtEnd ? level - (length - cuffLength) : cuffLength - level;
  const lift = FOLD_SPACING * getSmoothStep(-0.8, 0.8, distancePastFold);
  return [level + (isAtEnd ? -2 : 2) * Math.max(0, distancePastFold), lift];
}

/** Excess fabric forms irregular waves that are perpendicular to the profile. */
function getWaveHeight(excess: number, radius: number, angle: number, waveCount: number): number {
  if (excess <= WAVES.minExcess) return 0;
  const amplitude = ((WAVES.amplitudeScale * radius) / waveCount) * Math.sqrt(excess);
  return amplitude * Math.sin(waveCount * angle + Math.sin(2 * angle));
}

/** Returns the factor by which the long sides of an oval bulge at `x`. */
function getOvalBulge({ width, cornerRadius }: CrossSection, lift: number, x: number): number {
  if (width === 0) return 1;
  const halfWidth = width / 2 + cornerRadius + lift;
  return 1 + (width / halfWidth) * (OVAL_BULGE.atCenter - OVAL_BULGE.falloff * (x / halfWidth) ** 2);
}

function createSurface(profile: Profile, squareness: number, options: TubeOptions): Surface {
  const { step, radii, depths, spines, centerXs, centerZs, excesses } = profile;
  const { shape, closeStart, closeEnd, cuffLength } = options;
  const lastIndex = radii.length - 1;
  const length = step * lastIndex;
  const isCuffAtEnd = getItem(radii, 0) === 0 || closeStart !== undefined;
  const waveCount = Math.round(clamp(WAVES.countPerRadius * Math.max(...radii), WAVES.minCount, WAVES.maxCount));
  const widthScale = shape === 'flattened' ? FLATTENED_WIDTH_SCALE : 1;
  // Flattening widens one-sided shaping as much as the rest, so the opposite edge stays straight.
  const centerScale = options.depth ? getOvalThickness(Math.PI, options.depth) / options.depth : 1;

  return ({ x: turn, y }) => {
    const [level, lift] = cuffLength > 0 ? foldCuff(y, length, cuffLength, isCuffAtEnd) : [y, 0];
    const position = level / step;
    const innerPosition = clamp(position, 0, lastIndex);
    const radius = Math.max(0, interpolateAt(radii, position));
    const angle = turn * FULL_TURN;

    const wave = getWaveHeight(interpolateAt(excesses, innerPosition), radius, angle, waveCount);
    const slope = wave === 0 ? 0 : clamp((interpolateAt(radii, position + 1) - radius) / step, -1, 1);
    const radialWave = wave * Math.sqrt(1 - slope * slope);

    const round = createCrossSection(radius + radialWave, interpolateAt(spines, innerPosition), squareness);
    const seamDistance = Math.min(
      closeStart === 'seam' ? level : Infinity,
      closeEnd === 'seam' ? length - level : Infinity,
    );
    const section = flattenCrossSection(round, getMaxThickness(round, seamDistance, options));
    const point = getPerimeterPoint(
      lift > 0 ? { ...section, cornerRadius: section.cornerRadius + lift } : section,
      turn,
    );
    const bulge = squareness > 0 ? 1 : getOvalBulge(section, lift, point.x);
    const scale = getRadialScale(angle, level / length, options);
    return [
      interpolateAt(centerXs, innerPosition) * centerScale + point.x * scale * widthScale,
      wave * slope - interpolateAt(depths, position),
      interpolateAt(centerZs, innerPosition) + point.y * scale * bulge,
    ];
  };
}

export function createTube(rings: readonly Ring[], options: TubeOptions): Tube {
  const openProfile = createProfile(rings, { ...PROFILE_OPTIONS[options.shape], gathers: listGathers(rings, options) });
  const profile = options.shape === 'ring' ? closeIntoTorus(openProfile) : openProfile;
  const { level: length, squareness } = getLastItem(rings);
  const getPerimeterAt = (level: number): number => {
    const position = clamp(level, 0, length) / profile.step;
    return FULL_TURN * interpolateAt(profile.radii, position) + 2 * Math.abs(interpolateAt(profile.spines, position));
  };
  const startSpine = getItem(rings, 0).spine;
  return { surface: createSurface(profile, squareness, options), length, startSpine, getPerimeterAt };
}
