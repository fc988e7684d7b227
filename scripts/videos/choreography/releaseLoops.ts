import { clampFraction, getItem, getLastItem } from '@crochet/geometry/math';

import { type FabricNode, LOOP_AGES, type LoopRest, type YarnLoop } from '../scene';
import { type Choreographer, FIRST_SLOT, type Interval } from './Choreographer';
import { createOffsetNode } from './fabric';
import { BEHIND_POSTS_LAYER, getPostLayer } from './stitchGroups';

/** The fraction of a pull-through in which the hook draws back. */
export const RETRACTION_END = 0.6;
/** The distance that the hook draws back to leave its last loop. */
export const RELEASE_DISTANCE = 260;

/** The shaft offset at which a loop has left the tip, and the spacing of the loops beyond it. */
const TIP_OFFSET = -50;
const RELEASED_SPACING = 30;
/** The distance that the hook draws back for each loop after the first. The loops slide the rest. */
const RETRACTION_PER_LOOP = 23;
const RELEASED_DEPTH_RANGE = 46;
const SLIP_STITCH_DEPTH_OFFSET = 17;
/** The yarn overs of a puff become long loops that start this far above the hole. */
const PUFF_YARN_OVER_BASE_HEIGHT = 16;

function invertSmoothStep(value: number): number {
  return 0.5 - Math.sin(Math.asin(1 - 2 * value) / 3);
}

/** Returns the fraction of a pull-through at which a sliding loop passes `shaftOffset`. */
export function getPassingFraction(shaftOffset: number, startOffset: number, endOffset: number): number {
  return RETRACTION_END * invertSmoothStep(clampFraction((startOffset - shaftOffset) / (startOffset - endOffset)));
}

/** Puts a released `loop` in the layer of its post, and returns how it lies there. */
function joinPost(work: Choreographer, loop: YarnLoop): Pick<LoopRest, 'baseNode' | 'isInFan'> {
  const group = getLastItem(work.groups);
  const insertion = group.insertions.findLast(({ loops }) => loops.includes(loop));
  if (group.kind === 'single' || !insertion) {
    return {};
  }
  const isPuffYarnOver = group.kind === 'cluster' && loop.gates.length === 0 && insertion.postNodes.length === 0;
  work.animate(
    loop.tracks,
    { layer: isPuffYarnOver ? BEHIND_POSTS_LAYER : getPostLayer(group, insertion) },
    [0.82, 0.86],
  );
  return isPuffYarnOver
    ? { baseNode: createOffsetNode(insertion.node, insertion.motion.leanDegrees / 2, -PUFF_YARN_OVER_BASE_HEIGHT) }
    : { isInFan: group.kind === 'fan' };
}

/** Slides `loops` off the tip, to rest around `node`. The loop that leaves last lies in front. */
export function releaseLoops(work: Choreographer, loops: YarnLoop[], node: FabricNode): void {
  const isSlipStitch = loops.length === 1 && work.insertions.length > 0;
  const startOffset = getItem(loops, 0).tracks.shaftOffset.finalValue;
  work.slideHook(startOffset - TIP_OFFSET + RETRACTION_PER_LOOP * (loops.length - 1), [0, RETRACTION_END]);
  loops.forEach((loop, index) => {
    const laterCount = loops.length - 1 - index;
    const isStitchTop = laterCount === 0 && work.hookLoops.length === 1;
    loop.rests.push({
      startSeconds: work.timing.startSeconds,
      node,
      depthOffset: isSlipStitch
        ? SLIP_STITCH_DEPTH_OFFSET
        : (-RELEASED_DEPTH_RANGE * laterCount) / Math.max(2, loops.length - 1),
      ...(isStitchTop ? {} : joinPost(work, loop)),
    });
    work.animate(loop.tracks, { shaftOffset: TIP_OFFSET - RELEASED_SPACING * laterCount }, [0, RETRACTION_END]);
  });
  work.animateLoops(loops, { releaseProgress: 1 }, [RETRACTION_END - 0.06, 0.92]);
  work.animateLoops(loops, { age: LOOP_AGES.released }, [0.8, 1]);
}

/** Draws the hook out of its only loop, which comes to rest around `node` during `interval`. */
export function releaseLastLoop(work: Choreographer, node: FabricNode, interval: Interval): void {
  const loop = getItem(work.hookLoops.splice(0), 0);
  loop.rests.push({ startSeconds: work.timing.startSeconds, node, depthOffset: 0 });
  work.slideHook(RELEASE_DISTANCE, [0, 0.5]);
  work.animate(loop.tracks, { shaftOffset: FIRST_SLOT - RELEASE_DISTANCE }, [0, 0.5]);
  work.animate(loop.tracks, { releaseProgress: 1 }, interval);
}
