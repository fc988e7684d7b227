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
export const LOOP_AGES = { workingYarn: 0, onHook: 1, released: 1.52, finished: 2, previousRow: 3 };

export const INITIAL_LOOP_VALUES = {
  /** The distance from the hook's throat toward its handle. */
  shaftOffset: 0,
  wrapPhase: WRAP_PHASES.straight,
  /** From caught in the throat to sitting around the shaft. */
  openProgress: 0,
  /** From running straight to its gate to hanging down from the shaft first. */
  sagProgress: 0,
  releaseProgress: 0,
  /** How far the legs of a released loop curve to the right. */
  bulge: 0,
  /** See `YarnSection.layer`. */
  layer: 0,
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

/** Where a loop lies after it has left the hook. */
export interface LoopRest {
  startSeconds: number;
  node: FabricNode;
  depthOffset: number;
  /** Whether the yarn that leads to this loop must keep out of the gap beside its post. */
  isInFan?: boolean;
  /** Set for a yarn over that hangs down to this node instead of winding around a post. */
  baseNode?: FabricNode;
}

export interface YarnLoop {
  tracks: Tracks<LoopValues>;
  startSeconds: number;
  /** Empty for a yarn over that stays on the hook. A slip stitch has two. */
  gates: Gate[];
  isSecondColor: boolean;
  /** One for each time that it leaves the hook. The dropped loop of a popcorn leaves it twice. */
  rests: LoopRest[];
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

export function findRest({ rests }: YarnLoop, seconds: number): LoopRest | undefined {
  return rests.findLast(({ startSeconds }) => startSeconds <= seconds);
}

export function startsWithRing(foundation: Foundation): boolean {
  return foundation === 'slipKnot' || foundation === 'magicRing' || foundation === 'chain';
}

export function isPostPart(part: Gate['kind']): boolean {
  return part === 'frontPost' || part === 'backPost';
}
