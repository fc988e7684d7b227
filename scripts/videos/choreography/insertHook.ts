import { FULL_TURN, getItem } from '@crochet/geometry/math';
import type { InsertHook } from '@crochet/pattern';

import { type FabricNode, HOLE_OFFSET, isPostPart, RING_HOLE_OFFSET, STITCH_PITCH, type TargetLoop } from '../scene';
import type { Choreographer, HookPose, Insertion } from './Choreographer';
import { createCenterNode, createNode, createOffsetNode } from './fabric';
import { foldPicot } from './specialMotions';

const POST_GRIP_OFFSET = 66;
/** The distance from the hole to the nearest loop on the hook, and to the nearest finished stitch. */
const LOOP_CLEARANCE = 76;
const STITCH_CLEARANCE = 84;
/** The chain that locks a magic ring is narrower than a stitch. */
const LOCKING_CHAIN_PITCH = 92;

interface HookPath {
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
/** Keeps the handle high, so that earlier loops from the same hole do not lie along the shaft. */
const ABOVE_SHARED_HOLE: HookPath = { ...UNDER_TOP, inserted: { shaftOffset: 112, x: 0, y: -122, degrees: -6 } };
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

function getHookPath({ target, part }: InsertHook, loopCount: number): HookPath {
  if (target === 'same' && loopCount > 2) {
    return ABOVE_SHARED_HOLE;
  }
  if (target === 'ring') {
    return INTO_RING;
  }
  if (part === 'back') {
    return { ...UNDER_TOP, inserted: { ...UNDER_TOP.inserted, y: UNDER_TOP.inserted.y + HOLE_OFFSET - 6 } };
  }
  if (part === 'side') {
    return INTO_CHAIN;
  }
  return isPostPart(part) ? AROUND_POST : UNDER_TOP;
}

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

function resolveInsertion(work: Choreographer, motion: InsertHook): Insertion {
  const previous = work.lastInsertion;
  if (motion.target === 'same' && previous) {
    return { ...previous, motion };
  }
  if (motion.target === 'ring') {
    const pitch = work.stitchTops.length === 1 ? LOCKING_CHAIN_PITCH : STITCH_PITCH;
    return { motion, node: previous ? createOffsetNode(previous.node, -pitch, 0) : createNode(0, RING_HOLE_OFFSET) };
  }
  const target = selectTarget(work, motion);
  if (motion.part === 'side') {
    foldPicot(work, target);
  }
  const { foundation, tracks } = work.scene;
  // The first stitch of a closed ring comes round again after one circumference.
  const circumference = foundation === 'magicRing' ? FULL_TURN / tracks.ringRadiansPerUnit.finalValue : 0;
  return { motion, target, node: createOffsetNode(createHoleNode(target), -circumference, 0) };
}

function highlightTarget(work: Choreographer, { node, target }: Insertion): void {
  if (work.insertions.length === 0) {
    work.animateScene({ scrollX: node.x.finalValue }, [0, 0.3]);
  }
  if (target) {
    work.animate(target.tracks, { highlight: 1 }, [0, 0.15]);
    work.animate(target.tracks, { onHookProgress: 1 }, [0.42, 0.43]);
  } else {
    work.animateScene({ ringHighlight: work.hookLoops.length > 0 ? 1 : 0 }, [0, 0.15]);
    work.markFinishedLoops([0, 0.15]);
  }
}

export function insertHook(work: Choreographer, motion: InsertHook): void {
  const insertion = resolveInsertion(work, motion);
  const { node } = insertion;
  const path = getHookPath(motion, work.hookLoops.length);
  const { approach, entry, inserted } = path;
  highlightTarget(work, insertion);
  work.lastInsertion = insertion;
  work.insertions.push(insertion);
  work.openInsertions.push(insertion);
  work.levelCount = 0;

  const [nearestLoop] = work.hookLoops;
  const followsYarnOver = nearestLoop?.gates.length === 0;
  if (followsYarnOver) {
    nearestLoop.edgeNode = isPostPart(motion.part) ? createOffsetNode(node, 30, -92) : createOffsetNode(node, 40, -88);
  }
  if (path === ABOVE_SHARED_HOLE) {
    // The yarn overs hang down beside the loops, toward the same hole.
    for (const edgeNode of work.hookLoops.flatMap((loop) => loop.edgeNode ?? [])) {
      work.animate(edgeNode, { x: node.x.finalValue + 26, y: node.y.finalValue - HOLE_OFFSET }, [0.5, 0.9]);
    }
  }
  const loopDistance = LOOP_CLEARANCE + (followsYarnOver ? 14 : 0) + (work.openInsertions.length - 1) * STITCH_PITCH;
  const bendsFabric = motion.part !== 'side';

  work.moveHook(node, approach, [0.05, 0.4]);
  work.arrangeLoops(work.hookLoops, loopDistance - 6, [0.05, 0.4]);
  if (bendsFabric) {
    work.pullFabric([0.03, 0.36], STITCH_CLEARANCE);
  }
  const goesBehindFabric = motion.part !== 'front' && !isPostPart(motion.part);
  work.animateScene({ isPiercing: Number(goesBehindFabric) }, [0.42, 0.43]);
  if (entry) {
    work.moveHook(node, entry, [0.45, 0.6]);
    work.moveHook(node, { ...inserted, shaftOffset: 40 }, [0.58, 0.86]);
    work.animateScene({ liftProgress: 1 }, [0.62, 0.88]);
  }
  const advanceStart = entry ? 0.72 : 0.48;
  work.moveHook(node, inserted, [advanceStart, 1]);
  work.arrangeLoops(work.hookLoops, inserted.shaftOffset + loopDistance, [entry ? 0.6 : advanceStart, 1]);
  if (bendsFabric) {
    work.pullFabric([0.55, 1], STITCH_CLEARANCE);
  }
}
