/** The strands of a stitch that the hook passes under. `side` is one leg of an upright chain. */
export type StitchPart = 'both' | 'back' | 'front' | 'side' | 'frontPost' | 'backPost';

export interface InsertHook {
  kind: 'insertHook';
  /** A number counts finished stitches and chains back from the hook: 2 is "the second chain from the hook". */
  target: 'next' | 'same' | 'ring' | number;
  part: StitchPart;
  skipCount: number;
  /** The angle of the new stitch from upright. It is positive toward the stitches that are already worked. */
  leanDegrees: number;
}

export interface PullThroughLoops {
  kind: 'pullThroughLoops';
  loopCount: number;
  /** The direction in which a chain lies, relative to the direction of work. Defaults to `up`. */
  chainDirection?: 'up' | 'forward' | 'backward';
}

interface SimpleMotion {
  kind:
    | 'hold'
    | 'wrapYarn'
    | 'pullUpLoop'
    | 'formRing'
    | 'closeRing'
    | 'turnWork'
    | 'changeYarn'
    | 'cutYarn'
    | 'pullTail'
    | 'tightenLoop'
    | 'dropLoop'
    | 'catchLoop';
}

/** One movement of the hook or the yarn. `speed` multiplies its slow teaching speed. */
export type Motion = (InsertHook | PullThroughLoops | SimpleMotion) & { speed?: number };

/** What the first stitch of a script is worked into. */
export type Foundation =
  'slipKnot' | 'magicRing' | 'chain' | 'row' | 'shortRow' | 'frontPosts' | 'backPosts' | 'spaces';

/** The source of one video. Both its animation and its step times derive from it. */
export interface VideoScript {
  foundation: Foundation;
  /** Worked before the first frame. */
  setup: Motion[];
  /** The motions of each written step of the entry. */
  steps: Motion[][];
  /** Each is one more demonstration, at working speed. If there are none, `steps` are replayed at that speed. */
  repeats: Motion[][];
}
