import type { Foundation, InsertHook, ScheduledMotion } from '@crochet/pattern';

import { Frame } from '../point';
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
  /** The node of each pull-through that belongs to this post alone, from the bottom up. */
  postNodes: FabricNode[];
  /** The loops of the post, in order along the yarn. */
  loops: YarnLoop[];
}

/** The insertions into one hole: one for a plain stitch, and five for a shell or a bobble. */
export interface StitchGroup {
  /** Each post of a fan is a finished stitch. One pull-through closes all the posts of a cluster. */
  kind: 'single' | 'fan' | 'cluster';
  insertions: Insertion[];
  /** The length of `insertions` once the group is complete. */
  size: number;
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
  /** Every insertion so far, grouped by hole. */
  readonly groups: StitchGroup[] = [];
  /** The number of pull-throughs since the last insertion. */
  levelCount = 0;
  timing: Pick<ScheduledMotion, 'startSeconds' | 'durationSeconds'> = { startSeconds: -Infinity, durationSeconds: 0 };

  /** `topLayer` is the layer of the stitch tops and of the loops on the hook. */
  constructor(
    foundation: Foundation,
    slotSpacing: number,
    private readonly topLayer: number,
  ) {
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

  get lastInsertion(): Insertion | undefined {
    return this.groups.at(-1)?.insertions.at(-1);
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

  animateLoops(loops: YarnLoop[], values: Partial<LoopValues>, interval: Interval): void {
    loops.forEach(({ tracks }) => this.animate(tracks, values, interval));
  }

  addLoop(values: Partial<LoopValues> = {}): YarnLoop {
    const loop: YarnLoop = {
      tracks: createTracks({ ...INITIAL_LOOP_VALUES, layer: this.topLayer, ...values }),
      startSeconds: this.timing.startSeconds,
      gates: [],
      rests: [],
      isSecondColor: this.scene.tracks.yarnChangeProgress.finalValue > 0,
    };
    this.scene.loops.push(loop);
    this.hookLoops.unshift(loop);
    this.insertions.at(-1)?.loops.push(loop);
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
}
