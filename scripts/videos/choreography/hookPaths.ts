import type { InsertHook } from '@crochet/pattern';

import { HOLE_OFFSET, isPostPart } from '../scene';
import type { HookPose } from './Choreographer';

export interface HookPath {
  approach: HookPose;
  /** The tip is in the hole, before the hook levers it up behind the strands. */
  entry?: HookPose;
  inserted: HookPose;
}

const UNDER_TOP: HookPath = {
  approach: { shaftOffset: -34, x: 0, y: 0, degrees: -27 },
  entry: { shaftOffset: 6, x: 0, y: 0, degrees: -20 },
  inserted: { shaftOffset: 122, x: 0, y: -90, degrees: 9 },
};
const UNDER_BACK_LOOP: HookPath = {
  ...UNDER_TOP,
  inserted: { ...UNDER_TOP.inserted, y: UNDER_TOP.inserted.y + HOLE_OFFSET - 6 },
};
/** Keeps the handle high, so that the unfinished posts of a cluster fit below the shaft. */
export const ABOVE_CLUSTER: HookPath = {
  approach: { shaftOffset: -34, x: -12, y: 0, degrees: -52 },
  entry: { shaftOffset: 0, x: -12, y: 0, degrees: -48 },
  inserted: { shaftOffset: 112, x: -8, y: -146, degrees: -18 },
};
/** Lifts the tip clear of the other stitches, where it catches the dropped loop. */
export const INTO_POPCORN: HookPath = { ...UNDER_TOP, inserted: { shaftOffset: 150, x: 0, y: -112, degrees: 14 } };
const INTO_RING: HookPath = {
  approach: { shaftOffset: -34, x: 0, y: 14, degrees: -20 },
  inserted: { shaftOffset: 168, x: 0, y: 6, degrees: 19 },
};
const AROUND_POST: HookPath = {
  approach: { shaftOffset: -34, x: 44, y: 0, degrees: -24 },
  inserted: { shaftOffset: 88, x: 0, y: 0, degrees: -8 },
};
const INTO_CHAIN: HookPath = {
  approach: { shaftOffset: -34, x: 0, y: 0, degrees: -8 },
  inserted: { shaftOffset: 122, x: 0, y: 0, degrees: 4 },
};

export function getHookPath({ target, part }: InsertHook): HookPath {
  if (target === 'ring') {
    return INTO_RING;
  }
  if (part === 'back') {
    return UNDER_BACK_LOOP;
  }
  if (part === 'side') {
    return INTO_CHAIN;
  }
  return isPostPart(part) ? AROUND_POST : UNDER_TOP;
}
