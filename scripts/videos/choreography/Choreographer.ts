import { clamp, clampFraction, getSmoothStep } from '@crochet/geometry/math';
import type { Foundation, InsertHook, ScheduledMotion } from '@crochet/pattern';

import { Frame, getDistance, type Point } from '../point';
import { Projection } from '../Projection';
import {
  type FabricNode,
  INITIAL_LOOP_VALUES,
  INITIAL_SCENE_VALUES,
  LOOP_AGES,
  type LoopValues,
  type Scene,
  type SceneValues,
  type TargetLoop,
  type YarnLoop,
} from '../scene';
import { createTracks, type Track } from '../Track';
import { createRows } from './fabric';

/** The shaft offset of the loop nearest to the throat. */
export const FIRST_SLOT = 82;
/** The range of distances from the oldest loop on the hook to the stitch that it comes out of. */
const MIN_LOOP_LENGTH = 76;
const MAX_LOOP_LENGTH = 112;
const PULL_REACH = 480;

/** Start and end, as fractions of the current motion. */
export type Interval = [start: number, end: number];

/** Puts the point of the shaft at `shaftOffset` at (`x`, `y`) from the anchor. */
export interface HookPose {
  shaftOffset: number;
  x: number;
  y: number;
  degrees: number;
}

export interface Insertion {
  motion: InsertHook;
  /** The middle of the hole or post. */
  node: FabricNode;
  /** Undefined for a ring. */
  target?: TargetLoop;
}

/** The state of the work after the motions so far, and the operations that motions share. */
export class Choreographer {
  readonly scene: Scene;
  /** The loop nearest to the throat comes first. */
  readonly hookLoops: YarnLoop[] = [];
  /** Every V that can be worked into, in the order in which they were made. */
  readonly stitchTops: TargetLoop[];
  /** The nodes of the stitches that the script has worked. */
  readonly workedNodes: FabricNode[] = [];
  /** The index in `stitchTops` of the last stitch of the previous row that was worked into. */
  targetIndex: number;
  /** The insertions of the unfinished stitch. */
  insertions: Insertion[] = [];
  /** The insertions that the hook is still inside. */
  openInsertions: Insertion[] = [];
  lastInsertion?: Insertion;
  /** The number of pull-throughs since the last insertion. */
  levelCount = 0;
  timing: Pick<ScheduledMotion, 'startSeconds' | 'durationSeconds'> = { startSeconds: -Infinity, durationSeconds: 0 };

  constructor(foundation: Foundation, slotSpacing: number) {
    const rows = createRows(foundation);
    this.stitchTops = [...(rows[0]?.tops ?? [])];
    this.targetIndex = this.stitchTops.length;
    this.scene = {
      foundation,
      slotSpacing,
      tracks: createTracks(INITIAL_SCENE_VALUES),
      loops: [],
      motionIntervals: [],
      rowTops: rows.flatMap((row) => row.tops),
      rowPosts: rows.flatMap((row) => row.posts),
    };
  }

  animate<Name extends string>(
    tracks: Record<Name, Track>,
    values: Partial<Record<NoInfer<Name>, number>>,
    [start, end]: Interval,
  ): void {
    const { startSeconds, durationSeconds } = this.timing;
    const period: [number, number] = [startSeconds + start * durationSeconds, startSeconds + end * durationSeconds];
    this.scene.motionIntervals.push(period);
    for (const [name, value] of Object.entries(values) as [Name, number][]) {
      tracks[name].addTween(value, ...period);
    }
  }

  animateScene(values: Partial<SceneValues>, interval: Interval): void {
    this.animate(this.scene.tracks, values, interval);
  }

  addLoop(values: Partial<LoopValues> = {}): YarnLoop {
    const loop: YarnLoop = {
      tracks: createTracks({ ...INITIAL_LOOP_VALUES, ...values }),
      startSeconds: this.timing.startSeconds,
      gates: [],
      isSecondColor: this.scene.tracks.yarnChangeProgress.finalValue > 0,
    };
    this.scene.loops.push(loop);
    this.hookLoops.unshift(loop);
    return loop;
  }

  moveHook(anchor: FabricNode, { shaftOffset, x, y, degrees }: HookPose, interval: Interval): void {
    const [hookX, hookY] = Frame.fromDegrees([x, y, 0], degrees).toScene([-shaftOffset, 0, 0]);
    this.animateScene(
      { anchorX: anchor.x.finalValue, anchorY: anchor.y.finalValue, hookX, hookY, hookDegrees: degrees },
      interval,
    );
  }

  /** Moves the hook along its own axis. A positive `distance` draws it back. */
  slideHook(distance: number, interval: Interval): void {
    const { hookX, hookY, hookDegrees } = this.scene.tracks;
    const hook = Frame.fromDegrees([hookX.finalValue, hookY.finalValue, 0], hookDegrees.finalValue);
    const [x, y] = hook.toScene([distance, 0, 0]);
    this.animateScene({ hookX: x, hookY: y }, interval);
  }

  arrangeLoops(loops: YarnLoop[], firstOffset: number, interval: Interval): void {
    loops.forEach(({ tracks }, index) => {
      this.animate(tracks, { shaftOffset: firstOffset + index * this.scene.slotSpacing, openProgress: 1 }, interval);
    });
  }

  /** Gives the loops that have left the hook the color of finished work. */
  markFinishedLoops(interval: Interval): void {
    for (const loop of this.scene.loops.filter((candidate) => !this.hookLoops.includes(candidate))) {
      this.animate(loop.tracks, { age: Math.max(LOOP_AGES.finished, loop.tracks.age.finalValue) }, interval);
    }
  }

  /**
   * Bends the finished stitches after the hook, so that the oldest loop on it keeps a natural length.
   * With `clearance`, every stitch also leans at least that far away from the hook's anchor.
   */
  pullFabric(interval: Interval, clearance?: number): void {
    const oldestLoop = this.hookLoops.at(-1);
    const topNode = oldestLoop?.gates.at(-1)?.node;
    if (!oldestLoop || !topNode) {
      return;
    }
    const projection = new Projection(this.scene, Infinity);
    const getRestPosition = (node: FabricNode): Point =>
      projection.projectPosition(node.x.finalValue, node.y.finalValue);
    const top = getRestPosition(topNode);
    // Beside a hole there is no room below the shaft.
    const maxAboveY = clearance === undefined ? -30 : 12;
    const [goalX, goalY] = findReachablePosition(
      projection.hook,
      oldestLoop.tracks.shaftOffset.finalValue,
      top,
      maxAboveY,
    );
    const [anchorX] = projection.anchor;
    const baseY = this.lastInsertion?.node.y.finalValue ?? 0;
    const topHeight = Math.max(MIN_LOOP_LENGTH, baseY - topNode.y.finalValue);
    const topIndex = this.workedNodes.indexOf(topNode);
    const raisedNodes = this.workedNodes.filter((node) => baseY - node.y.finalValue > MIN_LOOP_LENGTH);
    const leftmostX = Math.min(...raisedNodes.map((node) => getRestPosition(node)[0]));
    const pushX = clearance === undefined ? 0 : Math.max(0, anchorX + clearance - leftmostX);
    for (const node of raisedNodes) {
      const position = getRestPosition(node);
      const falloff = getSmoothStep(PULL_REACH, 0, getDistance(position, top));
      const isFinished = this.workedNodes.indexOf(node) <= topIndex;
      const weight = isFinished ? falloff * clampFraction((baseY - node.y.finalValue) / topHeight) ** 1.5 : 0;
      const pullX = Math.max((goalX - top[0]) * weight, pushX * falloff);
      this.animate(node, { pullX, pullY: (goalY - top[1]) * weight }, interval);
    }
  }

  relaxFabric(interval: Interval): void {
    for (const node of this.workedNodes) {
      this.animate(node, { pullX: 0, pullY: 0 }, interval);
    }
  }
}

/**
 * Returns the position nearest to `position` that the loop at `shaftOffset` reaches without lying along the shaft.
 * It is above the shaft if the y of `position` in the hook's frame is less than `maxAboveY`.
 */
function findReachablePosition(hook: Frame, shaftOffset: number, position: Point, maxAboveY: number): Point {
  const [along, across] = hook.toLocal(position);
  const clearAcross = across < maxAboveY ? Math.min(across, -58) : Math.max(across, 62);
  const length = Math.hypot(along - shaftOffset, clearAcross);
  const scale = clamp(length, MIN_LOOP_LENGTH, Math.max(MAX_LOOP_LENGTH, length * 0.6)) / length;
  return hook.toScene([shaftOffset + (along - shaftOffset) * scale, clearAcross * scale, 0]);
}
