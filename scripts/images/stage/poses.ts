import {
  chainWarps,
  createSequence,
  findMaximum,
  FULL_TURN,
  getBox,
  getGaussian,
  toRadians,
  type Vector,
  type Warp,
} from '@crochet/geometry/math';
import type { Item } from '@crochet/geometry/model';
import type { AssemblyView, Category } from '@crochet/pattern';

import { createLoop } from './createLoop';
import { createFold, createRidges, createRipples, createRoll, createSpin, rotateWarp } from './folds';

export type PoseName = NonNullable<AssemblyView['pose']>;

/** How an item is shown. */
export interface Pose {
  /** Maps the item, centered on the origin, to a space in which y is up. */
  warp: Warp;
  elevation: number;
  azimuth?: number;
  /** For a close-up, the point at the center of the image and the width that the image shows. */
  focus?: { center: Vector; width: number };
}

/** A close-up shows about this many stitches across. */
const CLOSE_UP_WIDTH = 68;
const STACK_LAYER_SPACING = 1.9;
const MIN_STRIP_ASPECT_RATIO = 3.5;
/** These are in stitch widths. */
const ROLL_LAYER_SPACING = 1.7;
const STRIP_FOLD_HEIGHT = 2.4;
const MAX_SMOOTH_SIDE_LENGTH = 40;
/** The angle of the camera above the ground. */
const ELEVATION_DEGREES = {
  standing: 14,
  standingFirm: 24,
  slouched: 27,
  rolled: 36,
  stacked: 40,
  rippled: 42,
  corner: 48,
  wrapped: 52,
  folded: 55,
  looped: 56,
  lying: 66,
};

const layDown: Warp = ([x, y, z]) => [x, z, -y];

function createFlatPose(elevation: number, ...warps: Warp[]): Pose {
  return { warp: chainWarps(...warps, layDown), elevation };
}

/** Shows the bottom right corner, which is moved to the origin and points at the viewer. */
function createCornerPose(
  [width, length]: Vector,
  createDrape: (viewWidth: number) => Warp,
  focusDistance: number,
): Pose {
  const viewWidth = Math.min(CLOSE_UP_WIDTH, 0.95 * Math.min(width, length));
  const moveCorner: Warp = ([x, y, z]) => [x - width / 2, y + length / 2, z];
  return {
    ...createFlatPose(
      ELEVATION_DEGREES.corner,
      moveCorner,
      createSpin(-33),
      createDrape(viewWidth),
      createRipples(0.5 * viewWidth),
    ),
    focus: { center: [-0.17 * viewWidth, 0, -focusDistance * viewWidth], width: viewWidth },
  };
}

function createDrapeRidges(viewWidth: number): Warp {
  const ridges = [
    { y: 0.12, height: 0.06, width: 0.065 },
    { y: 0.5, height: 0.085, width: 0.08 },
    { y: 0.86, height: 0.07, width: 0.07 },
  ];
  return rotateWarp(
    createRidges(
      ridges.map(({ y, height, width }) => ({
        y: y * viewWidth,
        height: height * viewWidth,
        width: width * viewWidth,
      })),
    ),
    62,
  );
}

function createTurnedCorner(viewWidth: number): Warp {
  const ridge = createRidges([{ y: 0.98 * viewWidth, height: 0.07 * viewWidth, width: 0.08 * viewWidth }]);
  return chainWarps(rotateWarp(createFold(-0.44 * viewWidth, 4.4), 196), rotateWarp(ridge, 34));
}

/** Folds a blanket in half and then in three, like a Z, so that its edge lies on top of a rounded fold. */
function createStack([width, length]: Vector): Pose {
  const spacing = STACK_LAYER_SPACING;
  const turnOver: Warp = ([x, y, z]) => [x, -y, spacing - z];
  const folds = [
    rotateWarp(createFold(1.5, spacing), -90),
    createSlantedFold(0.2 * length, 3, 3 * spacing),
    turnOver,
    createFold(0.18 * length, 3 * spacing),
    turnOver,
  ];
  const pose = createFlatPose(ELEVATION_DEGREES.stacked, ...folds, createRipples(0.3 * width));
  return {
    ...pose,
    azimuth: 22,
    focus: { center: [-0.22 * width, 0, 0.02 * length], width: 0.5 * width + 0.17 * length },
  };
}

/** Hangs a shawl around a cone, as it is seen from behind on the shoulders. */
function createCape({ bodySamples }: Item, [width, height]: Vector): Pose {
  const { center } = getBox(bodySamples);
  const wingTip = findMaximum(bodySamples, ([x]) => Math.abs(x - center[0]));
  const neckSide = wingTip[1] > center[1] ? 1 : -1;
  const neckDistance = 0.13 * width;
  const coneSine = 0.44;
  const warp: Warp = ([x, y, z]) => {
    const drop = height / 2 - neckSide * y + neckDistance;
    const slant = Math.hypot(x, drop);
    const angle = Math.atan2(x, drop) / coneSine;
    const radius = slant * coneSine * (1 + ((0.13 * slant) / width) * Math.cos(7 * angle)) + z;
    return [1.15 * radius * Math.sin(angle), -slant * Math.sqrt(1 - coneSine ** 2), 0.8 * radius * Math.cos(angle)];
  };
  return { warp, elevation: ELEVATION_DEGREES.standing };
}

/** Folds a strip at `foldY`, so that the folded part lies at an angle of twice `degrees` to the rest. */
function createSlantedFold(foldY: number, degrees: number, height: number): Warp {
  return rotateWarp(createFold(foldY * Math.cos(toRadians(degrees)), height), degrees);
}

/** Lets a standing tube sag into soft folds, lower at the front. */
function createSlouch([width, height]: Vector): Pose {
  const foldCount = Math.max(1, height / 13);
  const warp: Warp = ([x, y, z]) => {
    const angle = Math.atan2(x, z);
    const level = y / height + 0.5;
    const fold = Math.sin(FULL_TURN * foldCount * level + 1.5 * Math.sin(angle + 0.5) + 0.7 * Math.sin(2 * angle));
    const scale =
      1.06 -
      0.2 * level +
      ((2.3 * fold) / width) * Math.sin(Math.PI * (0.1 + 0.8 * level)) +
      0.025 * Math.sin(3 * angle + 4 * level);
    return [1.06 * x * scale, level * height * (0.95 - 0.17 * getGaussian(angle, 1.2)), 0.92 * z * scale];
  };
  return { warp, elevation: ELEVATION_DEGREES.slouched };
}

function createRippledStrip(width: number, length: number): Pose {
  const ridges = createSequence(Math.ceil(length / width), (index) => ({
    y: (1.3 + 1.25 * index) * width - length / 2,
    height: 0.3 * width,
    width: 0.26 * width,
  }));
  const pose = createFlatPose(ELEVATION_DEGREES.rippled, createRidges(ridges), createSpin(42));
  const [x, , z] = pose.warp([0, 0.8 * width - length / 2, 0]);
  return { ...pose, focus: { center: [x, 0, z], width: 2.9 * width } };
}

function createRolledStrip(width: number, length: number): Pose {
  const tailLength = Math.min(0.5 * length, 1.5 * width);
  const roll = createRoll(tailLength - length / 2, 1.06 * length - tailLength, ROLL_LAYER_SPACING);
  return { ...createFlatPose(ELEVATION_DEGREES.rolled, roll), azimuth: 34 };
}

function createFoldedStrip(width: number, length: number, ripples: Warp): Pose {
  const slantDegrees = (46 * width) / length;
  const fold = createSlantedFold(0.03 * length, slantDegrees, STRIP_FOLD_HEIGHT);
  const pose = createFlatPose(ELEVATION_DEGREES.folded, fold, ripples, createSpin(-30));
  return { ...pose, focus: { center: pose.warp([0.3 * width, width * 0.8 - length / 2, 0]), width: 3.2 * width } };
}

function createStripPose(name: PoseName, width: number, length: number): Pose {
  const ripples = createRipples(1.7 * width);
  switch (name) {
    case 'looped':
      return createFlatPose(
        ELEVATION_DEGREES.looped,
        createLoop({ width, length, loopFraction: 0.42, turnDegrees: 246, bankDegrees: 48 }),
        ripples,
      );
    case 'wrapped':
      return createFlatPose(
        ELEVATION_DEGREES.wrapped,
        createLoop({ width, length, loopFraction: 0.34, turnDegrees: 208, bankDegrees: 62 }),
        ripples,
        createSpin(-32),
      );
    case 'rippled':
      return createRippledStrip(width, length);
    case 'rolled':
      return createRolledStrip(width, length);
    default:
      return createFoldedStrip(width, length, ripples);
  }
}

function createLyingPose({ root }: Item, [width, length]: Vector): Pose {
  const longerSide = Math.max(width, length);
  const hasRipples = root.shape === 'flat' && longerSide > MAX_SMOOTH_SIDE_LENGTH;
  return createFlatPose(ELEVATION_DEGREES.lying, ...(hasRipples ? [createRipples(0.4 * longerSide)] : []));
}

export function choosePose({ root }: Item, [width, length]: Vector, category: Category | undefined): PoseName {
  if (category === 'gloves') return 'lying';
  if (root.shape !== 'flat') return category === 'scarves' ? 'draped' : 'standing';
  if (category === 'scarves') {
    return Math.max(width / length, length / width) > MIN_STRIP_ASPECT_RATIO ? 'looped' : 'worn';
  }
  const isRectangle = root.definition.motifs !== undefined || root.fabric.start === 'line';
  return isRectangle && (category === 'blankets' || Math.min(width, length) > CLOSE_UP_WIDTH) ? 'draped' : 'lying';
}

/** `size` is that of the item before it is posed. */
export function createPose(name: PoseName, item: Item, size: Vector): Pose {
  const { root } = item;
  const [width, length] = size;
  switch (name) {
    case 'standing':
      return {
        warp: chainWarps(),
        elevation: root.shape === 'firm' ? ELEVATION_DEGREES.standingFirm : ELEVATION_DEGREES.standing,
      };
    case 'lying':
      return createLyingPose(item, size);
    case 'draped':
      return root.form.kind === 'tube' ? createSlouch(size) : createCornerPose(size, createDrapeRidges, 0.48);
    case 'turnedBack':
      return createCornerPose(size, createTurnedCorner, 0.66);
    case 'worn':
      return createCape(item, size);
    case 'stacked':
      return createStack(size);
    default: {
      const pose = createStripPose(name, Math.min(width, length), Math.max(width, length));
      return width > length ? { ...pose, warp: chainWarps(createSpin(90), pose.warp) } : pose;
    }
  }
}
