import { getItem, getLastItem } from '@crochet/geometry/math';
import type { Motion } from '@crochet/pattern';

import { Frame } from '../point';
import { type FabricNode, isPostPart, LEVEL_HEIGHT, LOOP_AGES, STITCH_PITCH } from '../scene';
import { Track } from '../Track';
import { type Choreographer, FIRST_SLOT, type HookPose } from './Choreographer';
import { hasHangingLoops, raiseCluster } from './clusters';
import { createCenterNode, createOffsetNode } from './fabric';
import { closePopcorn } from './popcornMotions';
import { PULL_OPTIONS, pullFabric, relaxFabric } from './pullFabric';
import { getLevelHeight, getWorkingLeanDegrees } from './stitchGroups';

/** Stitches that share a hole stand side by side in it. */
const GATE_SHIFT_PER_DEGREE = 0.42;
const SLIP_STITCH_POSE: HookPose = { shaftOffset: 0, x: -14, y: -166, degrees: -6 };
const WITHDRAWN_ABOVE_CLUSTER: HookPose = { shaftOffset: 0, x: 16, y: -52, degrees: -48 };

function getRaisedPose(work: Choreographer): HookPose {
  const { motion } = getLastItem(work.insertions);
  const group = getLastItem(work.groups);
  const loopCount = work.hookLoops.length;
  if (loopCount === 1) {
    return { shaftOffset: FIRST_SLOT, x: 0, y: -128, degrees: 2 };
  }
  const extraHeight = 2 * (getLevelHeight(group) - LEVEL_HEIGHT);
  const height = (motion.part === 'back' ? 136 : 164) + extraHeight;
  const [x, y] = Frame.fromDegrees([-14, 0, 0], getWorkingLeanDegrees(group) / 2).toScene([0, -height, 0]);
  const extraLoopCount = Math.max(0, loopCount - 3);
  return {
    shaftOffset: FIRST_SLOT,
    x: x - extraLoopCount * 20,
    y: y - Math.min(extraLoopCount, 2) * 14,
    degrees: extraLoopCount > 1 ? -6 : -12,
  };
}

/** Draws the hook out of the fabric, with the caught yarn in its throat. */
function withdrawHook(work: Choreographer): void {
  const { node, motion } = getLastItem(work.openInsertions);
  const x = (isPostPart(motion.part) ? 96 : 62) + (work.openInsertions.length - 1) * STITCH_PITCH;
  const isLifted = work.scene.tracks.liftProgress.finalValue > 0;
  const pose = { shaftOffset: 0, x, y: isLifted ? -34 : 4, degrees: isLifted ? -6 : 0 };
  work.moveHook(node, hasHangingLoops(work) ? WITHDRAWN_ABOVE_CLUSTER : pose, [0, 0.48]);
  work.arrangeLoops(work.hookLoops.slice(1), FIRST_SLOT, [0, 0.45]);
  work.animateScene({ isPiercing: 0 }, [0.48, 0.49]);
  work.animateScene({ liftProgress: 0, fingerProgress: 0 }, [0.5, 0.9]);
  work.animateScene({ ringHighlight: 0 }, [0.85, 1]);
}

/** Lets the strands that the hook was under drop back, drawn toward `center`. Their highlight outlasts the motion. */
function releaseTargets(work: Choreographer, center: FabricNode): void {
  for (const { target, node: holeNode } of work.openInsertions.splice(0)) {
    if (target) {
      work.animate(target.tracks, { onHookProgress: 0 }, [0.46, 0.54]);
      work.animate(target.tracks, { shiftX: (center.x.finalValue - holeNode.x.finalValue) / 2 }, [0.5, 0.9]);
      work.animate(target.tracks, { highlight: 0 }, [1.2, 1.5]);
    }
  }
}

export function pullUpLoop(work: Choreographer, nextMotion: Motion | undefined): void {
  const { part, leanDegrees } = getLastItem(work.openInsertions).motion;
  const loop = getItem(work.hookLoops, 0);
  const center = createCenterNode(work.openInsertions.map(({ node }) => node));
  const node = createOffsetNode(center, leanDegrees * GATE_SHIFT_PER_DEGREE, 0);
  const progress = new Track();
  loop.gates.push({ node, kind: part, progress, releasedLoops: [] });

  withdrawHook(work);
  work.animate({ progress }, { progress: 1 }, [0.12, 0.34]);
  releaseTargets(work, center);

  const isSlipStitch = nextMotion?.kind === 'pullThroughLoops';
  if (isSlipStitch) {
    if (part !== 'side') {
      work.moveHook(node, SLIP_STITCH_POSE, [0.5, 1]);
      relaxFabric(work, [0.5, 1]);
    }
    return;
  }
  work.arrangeLoops(work.hookLoops, FIRST_SLOT, [0.66, 1]);
  work.animate(loop.tracks, { age: LOOP_AGES.onHook }, [0.82, 1]);
  const isDroppedLoop = loop.rests.length > 0;
  if (isDroppedLoop) {
    closePopcorn(work, node, [0.5, 1]);
    return;
  }
  work.moveHook(node, getRaisedPose(work), [0.5, 0.92]);
  if (hasHangingLoops(work)) {
    raiseCluster(work, [0.58, 0.98]);
  }
  pullFabric(work, [0.5, 0.95], PULL_OPTIONS.nearestSide);
}
