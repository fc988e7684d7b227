import { clampFraction, getItem, getLastItem } from '@crochet/geometry/math';
import type { PullThroughLoops } from '@crochet/pattern';

import { Frame } from '../point';
import { type FabricNode, HOLE_OFFSET, LEVEL_HEIGHT, LOOP_AGES, STITCH_PITCH, type YarnLoop } from '../scene';
import { Track } from '../Track';
import { type Choreographer, FIRST_SLOT, type HookPose } from './Choreographer';
import { createCenterNode, createOffsetNode, createTargetLoop } from './fabric';

const CHAIN_OFFSETS = { up: [0, -78], forward: [-104, -8], backward: [STITCH_PITCH, 0] } as const;
const SLIP_STITCH_HEIGHT = 92;
const SLIP_STITCH_DEPTH_OFFSET = 17;
/** What a yarn over adds when it is closed together with the pulled-up loop, as in hdc. */
const HALF_LEVEL_HEIGHT = 34;
/** The shaft offset at which a loop has left the tip, and the spacing of the loops beyond it. */
const TIP_OFFSET = -50;
const RELEASED_SPACING = 30;
const RELEASED_DEPTH_RANGE = 46;
const RELEASED_AGE = 1.52;
const BULGE_PER_DEGREE = 1.15;
/** The fraction of the motion in which the hook draws back. */
const RETRACTION_END = 0.6;

const UNFINISHED_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -10, y: -98, degrees: -12 };
const FINISHED_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -24, y: -92, degrees: 4 };
const BESIDE_PICOT_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -104, y: -92, degrees: -32 };

function createChainNode(work: Choreographer, { chainDirection = 'up' }: PullThroughLoops, loop: YarnLoop): FabricNode {
  const { node, kind } = getLastItem(loop.gates);
  const [x, y] = CHAIN_OFFSETS[chainDirection];
  const locksMagicRing = kind !== 'loops' && work.scene.foundation === 'magicRing';
  return createOffsetNode(node, x, locksMagicRing ? y - 14 : y);
}

function createStitchNode(work: Choreographer, releasedLoops: YarnLoop[]): FabricNode {
  const { node, motion } = getLastItem(work.insertions);
  if (releasedLoops.length === 1) {
    return motion.part === 'side' ? createOffsetNode(node, 22, 16) : createOffsetNode(node, 0, -SLIP_STITCH_HEIGHT);
  }
  const isFinished = work.hookLoops.length === 1;
  const closesYarnOver = isFinished && releasedLoops.some((loop) => loop.gates.length === 0);
  const baseHeight = motion.part === 'back' ? HOLE_OFFSET / 2 : HOLE_OFFSET;
  const joinsStitches = isFinished && work.insertions.length > 1;
  const puffHeight = work.insertions.length > 2 ? HALF_LEVEL_HEIGHT : 0;
  const height = baseHeight + work.levelCount * LEVEL_HEIGHT + (closesYarnOver ? HALF_LEVEL_HEIGHT + puffHeight : 0);
  if (joinsStitches) {
    return createOffsetNode(createCenterNode(work.insertions.map((insertion) => insertion.node)), 0, -height);
  }
  const [x, y] = Frame.fromDegrees([motion.leanDegrees / 3, 0, 0], motion.leanDegrees).toScene([0, -height, 0]);
  return createOffsetNode(node, x, y);
}

/** Slides `loops` off the tip. Returns a function from a shaft offset to the time at which the first loop passes it. */
function releaseLoops(work: Choreographer, loops: YarnLoop[], node: FabricNode): (shaftOffset: number) => number {
  const firstTrack = getItem(loops, 0).tracks.shaftOffset;
  const isSlipStitch = loops.length === 1 && work.insertions.length > 0;
  const startOffset = firstTrack.finalValue;
  const pulledUpLoops = loops.filter(({ gates }) => gates.length === 1 && gates[0]?.kind !== 'loops');
  const sharesHole =
    work.insertions.length > 1 && work.lastInsertion?.motion.target === 'same' && pulledUpLoops.length > 1;
  work.slideHook(startOffset - TIP_OFFSET + (RELEASED_SPACING / 2 + 8) * (loops.length - 1), [0, RETRACTION_END]);
  loops.forEach((loop, index) => {
    const laterCount = loops.length - 1 - index;
    const insertion =
      sharesHole && pulledUpLoops.includes(loop) ? work.insertions.at(-1 - pulledUpLoops.indexOf(loop)) : undefined;
    loop.rest = {
      node,
      depthOffset: isSlipStitch
        ? SLIP_STITCH_DEPTH_OFFSET
        : (-RELEASED_DEPTH_RANGE * laterCount) / Math.max(2, loops.length - 1),
      bulge: (insertion?.motion.leanDegrees ?? 0) * BULGE_PER_DEGREE,
    };
    work.animate(loop.tracks, { shaftOffset: TIP_OFFSET - RELEASED_SPACING * laterCount }, [0, RETRACTION_END]);
    work.animate(loop.tracks, { releaseProgress: 1 }, [RETRACTION_END - 0.06, 0.92]);
    work.animate(loop.tracks, { age: RELEASED_AGE }, [0.8, 1]);
  });
  const travel = startOffset - firstTrack.finalValue;
  return (shaftOffset) => RETRACTION_END * invertSmoothstep(clampFraction((startOffset - shaftOffset) / travel));
}

function invertSmoothstep(value: number): number {
  return 0.5 - Math.sin(Math.asin(1 - 2 * value) / 3);
}

function getPoseAboveStitch({ hookLoops, insertions }: Choreographer): HookPose {
  const motion = insertions[0]?.motion;
  if (motion?.part === 'side') {
    return BESIDE_PICOT_POSE;
  }
  if (hookLoops.length > 3) {
    return { ...UNFINISHED_POSE, degrees: -5 };
  }
  // On the far side of a fan, the handle rises to clear the middle stitches.
  const pose = hookLoops.length === 1 ? FINISHED_POSE : UNFINISHED_POSE;
  return { ...pose, degrees: Math.min(pose.degrees, 4 + (motion?.leanDegrees ?? 0) * 0.6) };
}

function finishStitch(work: Choreographer, topLoop: YarnLoop, node: FabricNode): void {
  topLoop.stitchTop = createTargetLoop(getLastItem(topLoop.gates).node, node);
  work.stitchTops.push(topLoop.stitchTop);
  work.insertions = [];
  work.relaxFabric([RETRACTION_END, 0.95]);
  if (work.scene.foundation === 'slipKnot') {
    work.animateScene({ scrollY: Math.min(0, node.y.finalValue + 2 * LEVEL_HEIGHT) }, [RETRACTION_END, 1]);
  } else if (work.scene.foundation === 'chain' && work.targetIndex === 0) {
    work.animateScene({ scrollX: node.x.finalValue - STITCH_PITCH / 2 }, [RETRACTION_END, 1]);
  }
}

export function pullThroughLoops(work: Choreographer, motion: PullThroughLoops): void {
  const loop = getItem(work.hookLoops, 0);
  const releasedLoops = work.hookLoops.splice(1, motion.loopCount);
  const topLoop = getLastItem(releasedLoops);
  const isChain = motion.loopCount === 1 && loop.gates.length === 0;
  const isFinished = work.hookLoops.length === 1;
  work.levelCount += 1;
  const node = isChain ? createChainNode(work, motion, topLoop) : createStitchNode(work, releasedLoops);
  work.workedNodes.push(node);

  const getPassingTime = releaseLoops(work, releasedLoops, node);
  const progress = new Track();
  loop.gates.push({ node, kind: 'loops', progress, releasedLoops });
  work.animate({ progress }, { progress: 1 }, [getPassingTime(70), getPassingTime(-5)]);
  work.arrangeLoops(work.hookLoops.slice(1), FIRST_SLOT - 8, [0, RETRACTION_END]);

  work.moveHook(node, getPoseAboveStitch(work), [RETRACTION_END, 0.98]);
  work.arrangeLoops(work.hookLoops, FIRST_SLOT, [0.74, 1]);
  work.animate(loop.tracks, { age: LOOP_AGES.onHook }, [0.84, 1]);
  if (isFinished) {
    finishStitch(work, topLoop, node);
  } else {
    work.pullFabric([RETRACTION_END, 0.98]);
  }
}
