import { FULL_TURN, getItem } from '@crochet/geometry/math';
import type { InsertHook } from '@crochet/pattern';

import { type FabricNode, HOLE_OFFSET, isPostPart, RING_HOLE_OFFSET, STITCH_PITCH, type TargetLoop } from '../scene';
import type { Choreographer, Insertion } from './Choreographer';
import { createCenterNode, createNode, createOffsetNode } from './fabric';
import { foldPicot } from './foldPicot';

/** From the top of a post down to where the hook goes around it. */
const POST_GRIP_OFFSET = 66;
/** The chain that locks a magic ring is narrower than a stitch. */
const LOCKING_CHAIN_PITCH = 92;

function createHoleNode({ part, gateNode, restNode }: TargetLoop): FabricNode {
  if (isPostPart(part)) {
    return createOffsetNode(restNode, 0, POST_GRIP_OFFSET);
  }
  const center = createCenterNode([gateNode, restNode]);
  return part === 'back' || part === 'side' ? center : createOffsetNode(center, 0, HOLE_OFFSET);
}

function selectTarget(work: Choreographer, { target, part, skipCount }: InsertHook): TargetLoop {
  const isCounted = typeof target === 'number';
  const index = isCounted ? work.stitchTops.length - target : work.targetIndex - 1 - skipCount;
  // A counted target starts a new row only when the previous row is used up.
  if (!isCounted || work.targetIndex === 0) {
    work.targetIndex = index;
  }
  return Object.assign(getItem(isPostPart(part) ? work.scene.rowPosts : work.stitchTops, index), { part });
}

/** Returns where `motion` inserts the hook, and advances `work` to that stitch. */
export function locateHole(work: Choreographer, motion: InsertHook): Pick<Insertion, 'node' | 'target'> {
  const previous = work.lastInsertion;
  if (motion.target === 'same' && previous) {
    return { node: previous.node, target: previous.target };
  }
  if (motion.target === 'ring') {
    const pitch = work.stitchTops.length === 1 ? LOCKING_CHAIN_PITCH : STITCH_PITCH;
    return { node: previous ? createOffsetNode(previous.node, -pitch, 0) : createNode(0, RING_HOLE_OFFSET) };
  }
  const target = selectTarget(work, motion);
  if (motion.part === 'side') {
    foldPicot(work, target);
  }
  const { foundation, tracks } = work.scene;
  // The first stitch of a closed ring comes round again after one circumference.
  const circumference = foundation === 'magicRing' ? FULL_TURN / tracks.ringRadiansPerUnit.finalValue : 0;
  return { target, node: createOffsetNode(createHoleNode(target), -circumference, 0) };
}
