import {
  addVectors,
  chainWarps,
  createSequence,
  getBox,
  getItem,
  getSum,
  rotateVector,
  subtractVectors,
  toRadians,
  type Vector,
  type Warp,
  Y_AXIS,
} from '@crochet/geometry/math';
import { buildModel, type Item, type Ornament, warpOrnament } from '@crochet/geometry/model';
import type { PatternContent } from '@crochet/pattern';

import { listStitchFrames, orientOutwards, type StitchFrame } from '../yarn/stitchFrame';
import { choosePose, createPose, type Pose } from './poses';

/** Everything that an image shows, standing on the plane y = 0. */
export interface Stage extends Omit<Pose, 'warp'> {
  frames: StitchFrame[];
  ornaments: Ornament[];
  /** Points that span the fabric, without straps. */
  bodySamples: Vector[];
}

/** The distance from the middle of the fabric to the ground that it rests on. */
const GROUND_CLEARANCE = { lying: 0.45, standing: -0.05 };
const PAIR_SPLAY_DEGREES = -9;
/** The space between the items of a set, as a fraction of the widest. */
const ITEM_GAP = 0.05;
/** A pose that is seen from higher than this lies on the ground. */
const MAX_STANDING_ELEVATION_DEGREES = 30;

/** Lays the part of a cord or a fringe that would hang below the ground on it. */
function restOnGround(ornament: Ornament): Ornament {
  const minY = ornament.kind === 'pompom' ? 0.8 * ornament.radius : 0.2;
  return warpOrnament(ornament, ([x, y, z]) =>
    y >= minY ? [x, y, z] : [x, minY + 0.2 * (1 + Math.sin(9 * z)), z + minY - y],
  );
}

function moveStage(stage: Stage, offset: Vector): Stage {
  const move: Warp = (position) => addVectors(position, offset);
  return {
    ...stage,
    frames: stage.frames.map((frame) => ({
      ...frame,
      base: move(frame.base),
      middle: move(frame.middle),
      top: move(frame.top),
    })),
    ornaments: stage.ornaments.map((ornament) => restOnGround(warpOrnament(ornament, move))),
    bodySamples: stage.bodySamples.map(move),
    focus: stage.focus && { ...stage.focus, center: move(stage.focus.center) },
  };
}

function poseItem(item: Item, copyIndex: number, content: PatternContent): Stage {
  const { pair, view } = content.assembly ?? {};
  const { center, size } = getBox(item.bodySamples);
  const { warp: poseWarp, ...pose } = createPose(view?.pose ?? choosePose(item, size, content.category), item, size);
  const splayDegrees = pair ? PAIR_SPLAY_DEGREES : 14 * Math.sin(2.4 * copyIndex);
  const warp = chainWarps(
    (position) => subtractVectors(position, center),
    poseWarp,
    (position) => rotateVector(position, Y_AXIS, toRadians(splayDegrees)),
    ([x, y, z]) => [pair && copyIndex === 0 ? -x : x, y, z],
  );
  return {
    ...pose,
    frames: item.layers.flatMap(({ listRows, surface, isClosed }) => {
      const frames = listStitchFrames(listRows(), (point) => warp(surface(point)));
      return isClosed ? orientOutwards(frames) : frames;
    }),
    ornaments: item.listOrnaments().map((ornament) => warpOrnament(ornament, warp)),
    bodySamples: item.bodySamples.map(warp),
  };
}

/** Stands `stages` on the ground in centered lines, with the first line at the back. */
function arrangeStages(stages: readonly Stage[]): Stage[] {
  const boxes = stages.map(({ frames }) => getBox(frames.flatMap(({ base, top }) => [base, top])));
  const isLying = getItem(stages, 0).elevation > MAX_STANDING_ELEVATION_DEGREES;
  const columnCount = isLying || stages.length > 3 ? Math.ceil(Math.sqrt(stages.length)) : stages.length;
  const gap = ITEM_GAP * Math.max(...boxes.map(({ size }) => size[0])) + 1;
  const lineDepth = Math.max(...boxes.map(({ size }) => size[2])) + gap;
  const widths = boxes.map(({ size }) => size[0] + gap);
  return stages.map((stage, index) => {
    const { center, minimum } = getItem(boxes, index);
    const lineIndex = Math.floor(index / columnCount);
    const firstIndex = lineIndex * columnCount;
    const lineStart =
      (isLying ? 0 : 0.4 * lineIndex * getItem(widths, 0)) -
      getSum(widths.slice(firstIndex, firstIndex + columnCount)) / 2;
    const x = lineStart + getSum(widths.slice(firstIndex, index)) + getItem(widths, index) / 2;
    const y = GROUND_CLEARANCE[isLying ? 'lying' : 'standing'];
    return moveStage(stage, [x - center[0], y - minimum[1], lineIndex * lineDepth - center[2]]);
  });
}

/** Poses every copy of every item of `content`, and arranges them on the ground. */
export function createStage(content: PatternContent): Stage {
  const stages = arrangeStages(
    buildModel(content).items.flatMap((item) =>
      createSequence(item.copyCount, (copyIndex) => poseItem(item, copyIndex, content)),
    ),
  );
  return {
    ...getItem(stages, 0),
    frames: stages.flatMap(({ frames }) => frames),
    ornaments: stages.flatMap(({ ornaments }) => ornaments),
    bodySamples: stages.flatMap(({ bodySamples }) => bodySamples),
  };
}
