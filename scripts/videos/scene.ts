import type { Foundation, StitchPart } from '@crochet/pattern';

import type { Track, Tracks } from './Track';

export const STITCH_PITCH = 112;
/** From the middle of a V to the middle of the hole below it. */
export const HOLE_OFFSET = 42;
/** The height that one "pull through 2" adds. */
export const LEVEL_HEIGHT = 84;
/** The width of a loop along the shaft, unless there are too many to fit. */
export const SLOT_SPACING = 62;
/** From the top of a starting ring to the point inside it where loops come through. */
export const RING_HOLE_OFFSET = 34;

/** The hook is at depth 0. */
export const FABRIC_DEPTH = -120;
export const BACK_DEPTH = -180;

export const INITIAL_SCENE_VALUES = {
  /** The fabric position that the hook follows. */
  anchorX: 0,
  anchorY: 0,
  /** The hook's throat relative to the anchor. */
  hookX: 460,
  hookY: -130,
  /** Positive values raise the tip. */
  hookDegrees: -10,
  /** The fabric position at the scene's origin. */
  scrollX: 0,
  scrollY: 0,
  /** From 0 to 1 while the work is turned over. */
  turnProgress: 0,
  /** How far the inserted hook lifts the fabric around its anchor. */
  liftProgress: 0,
  /** 1 while the part of the hook left of its anchor is behind the fabric. */
  isPiercing: 0,
  ringRadius: 124,
  /** The angle by which one unit of fabric x turns around a magic ring. */
  ringRadiansPerUnit: 0.0049,
  ringWindProgress: 0,
  ringCloseProgress: 0,
  ringHighlight: 0,
  fingerProgress: 0,
  scissorsProgress: 0,
  cutProgress: 0,
  /** How far the yarn from the ball has moved away after the cut. */
  separationProgress: 0,
  tailProgress: 0,
  yarnChangeProgress: 0,
};
export type SceneValues = typeof INITIAL_SCENE_VALUES;

/** A yarn over rises behind the hook, drapes in front of it, and is caught in the throat. */
export const WRAP_PHASES = { straight: 0, raised: 1, draped: 2, caught: 3 };
/** The age of a loop sets its color. */
export const LOOP_AGES = { workingYarn: 0, onHook: 1, finished: 2, previousRow: 3 };

export const INITIAL_LOOP_VALUES = {
  /** The distance from the hook's throat toward its handle. */
  shaftOffset: 0,
  wrapPhase: WRAP_PHASES.straight,
  /** From caught in the throat to sitting around the shaft. */
  openProgress: 0,
  releaseProgress: 0,
  age: LOOP_AGES.workingYarn,
};
export type LoopValues = typeof INITIAL_LOOP_VALUES;

/** A position in the fabric. `pullX` and `pullY` displace it in the scene while the hook pulls at it. */
export type FabricNode = Tracks<{ x: number; y: number; pullX: number; pullY: number }>;

/** An opening that a loop is pulled through. */
export interface Gate {
  node: FabricNode;
  /** `loops` is the opening of the loops that leave the hook. */
  kind: StitchPart | 'loops';
  progress: Track;
  /** The loops that form the opening, in the order in which they leave the hook. */
  releasedLoops: YarnLoop[];
}

export interface YarnLoop {
  tracks: Tracks<LoopValues>;
  startSeconds: number;
  /** Empty for a yarn over that stays on the hook. A slip stitch has two. */
  gates: Gate[];
  isSecondColor: boolean;
  rest?: { node: FabricNode; depthOffset: number; bulge: number };
  /** For a yarn over that precedes an insertion: where the yarn after it crosses the top edge of the fabric. */
  edgeNode?: FabricNode;
  /** Set if this loop is the V on top of a stitch. */
  stitchTop?: TargetLoop;
}

/** A loop of the fabric that the hook can work under. */
export interface TargetLoop {
  gateNode: FabricNode;
  restNode: FabricNode;
  part: StitchPart;
  /** `shiftX` draws the middle of the selected strands toward a neighboring stitch. */
  tracks: Tracks<{ highlight: number; onHookProgress: number; shiftX: number }>;
}

export interface Scene {
  foundation: Foundation;
  tracks: Tracks<SceneValues>;
  slotSpacing: number;
  /** In order along the yarn. */
  loops: YarnLoop[];
  /** The rows below the one that is worked. */
  rowTops: TargetLoop[];
  rowPosts: TargetLoop[];
  /** Nothing changes outside these periods. */
  motionIntervals: [startSeconds: number, endSeconds: number][];
}

export function startsWithRing(foundation: Foundation): boolean {
  return foundation === 'slipKnot' || foundation === 'magicRing' || foundation === 'chain';
}

export function isPostPart(part: Gate['kind']): boolean {
  return part === 'frontPost' || part === 'backPost';
}
