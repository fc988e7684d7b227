import { getItem, getLastItem } from '@crochet/geometry/math';
import type { PullThroughLoops } from '@crochet/pattern';

import { type FabricNode, HOLE_OFFSET, LEVEL_HEIGHT, LOOP_AGES, STITCH_PITCH, type YarnLoop } from '../scene';
import { Track } from '../Track';
import { type Choreographer, FIRST_SLOT, type HookPose, type Interval } from './Choreographer';
import { roundCluster } from './clusters';
import { createCenterNode, createNode, createOffsetNode, createTargetLoop } from './fabric';
import { PULL_OPTIONS, pullFabric, relaxFabric } from './pullFabric';
import { getPassingFraction, releaseLoops, RETRACTION_END } from './releaseLoops';
import { getLevelHeight, getPostPosition, getWorkingLeanDegrees, openFan, shadePosts } from './stitchGroups';

const CHAIN_OFFSETS = { up: [0, -78], forward: [-104, -8], backward: [STITCH_PITCH, 0] } as const;
const SLIP_STITCH_HEIGHT = 92;
/** The slip stitch that joins a round lies flat on its edge. */
const JOIN_HEIGHT = 66;
/** What yarn overs add when they are closed together with the pulled-up loops. */
const HDC_EXTRA_HEIGHT = 34;
const PUFF_EXTRA_HEIGHT = 76;
/** The scene scrolls to keep a new stitch top within this distance left of its origin. */
const MAX_TOP_DISTANCE = 172;
const RISING: Interval = [RETRACTION_END, 0.98];
const SETTLING: Interval = [RETRACTION_END, 0.95];

const UNFINISHED_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -10, y: -98, degrees: -12 };
const CROWDED_POSE: HookPose = { ...UNFINISHED_POSE, degrees: -5 };
const FINISHED_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -24, y: -92, degrees: 4 };
const BESIDE_PICOT_POSE: HookPose = { shaftOffset: FIRST_SLOT, x: -112, y: -104, degrees: -38 };

function createChainNode(work: Choreographer, { chainDirection = 'up' }: PullThroughLoops, loop: YarnLoop): FabricNode {
  const { node, kind } = getLastItem(loop.gates);
  const [x, y] = CHAIN_OFFSETS[chainDirection];
  const locksMagicRing = kind !== 'loops' && work.scene.foundation === 'magicRing';
  return createOffsetNode(node, x, locksMagicRing ? y - 14 : y);
}

function createSlipStitchNode(work: Choreographer): FabricNode {
  const { node, motion } = getLastItem(work.insertions);
  if (motion.part === 'side') {
    return createOffsetNode(node, 22, 16);
  }
  return createOffsetNode(node, 0, work.scene.foundation === 'magicRing' ? -JOIN_HEIGHT : -SLIP_STITCH_HEIGHT);
}

/** Returns the height above their hole at which `releasedLoops` come to rest. */
function getRestHeight(work: Choreographer, releasedLoops: YarnLoop[]): number {
  const group = getLastItem(work.groups);
  const baseHeight = getLastItem(work.insertions).motion.part === 'back' ? HOLE_OFFSET / 2 : HOLE_OFFSET;
  const height = baseHeight + work.levelCount * getLevelHeight(group);
  const closesYarnOver = work.hookLoops.length === 1 && releasedLoops.some((loop) => loop.gates.length === 0);
  if (!closesYarnOver) {
    return height;
  }
  return height + (group.size > 1 ? PUFF_EXTRA_HEIGHT : HDC_EXTRA_HEIGHT);
}

function createRestNode(work: Choreographer, motion: PullThroughLoops, releasedLoops: YarnLoop[]): FabricNode {
  if (releasedLoops.length === 1) {
    const isChain = getItem(work.hookLoops, 0).gates.length === 0;
    return isChain ? createChainNode(work, motion, getItem(releasedLoops, 0)) : createSlipStitchNode(work);
  }
  const height = getRestHeight(work, releasedLoops);
  const closesCluster = work.hookLoops.length === 1 && work.insertions.length > 1;
  if (closesCluster) {
    return createOffsetNode(createCenterNode(work.insertions.map(({ node }) => node)), 0, -height);
  }
  const insertion = getLastItem(work.insertions);
  const { x, y } = getPostPosition(insertion, getWorkingLeanDegrees(getLastItem(work.groups)), height);
  const node = createNode(x, y);
  insertion.postNodes.push(node);
  return node;
}

function getFinishedPose({ insertions }: Choreographer): HookPose {
  const motion = insertions[0]?.motion;
  if (motion?.part === 'side') {
    return BESIDE_PICOT_POSE;
  }
  // On the far side of a fan, the handle rises to clear the middle stitches.
  const forwardLeanDegrees = Math.min(0, motion?.leanDegrees ?? 0);
  return { ...FINISHED_POSE, degrees: FINISHED_POSE.degrees + forwardLeanDegrees * 0.6 };
}

function scrollToStitchTop(work: Choreographer, node: FabricNode, interval: Interval): void {
  const { foundation, tracks } = work.scene;
  if (foundation === 'slipKnot') {
    work.animateScene({ scrollY: Math.min(0, node.y.finalValue + 2 * LEVEL_HEIGHT) }, interval);
  } else if (foundation === 'chain' && work.targetIndex === 0) {
    work.animateScene({ scrollX: node.x.finalValue - STITCH_PITCH / 2 }, interval);
  } else {
    work.animateScene({ scrollX: Math.min(tracks.scrollX.finalValue, node.x.finalValue + MAX_TOP_DISTANCE) }, interval);
  }
}

/** Gives the stitches that share the current hole their final shape and, after the last one, their shades. */
function settleGroup(work: Choreographer): void {
  const { kind, insertions, size } = getLastItem(work.groups);
  if (kind === 'single') {
    return;
  }
  if (kind === 'cluster') {
    roundCluster(work, SETTLING);
  } else {
    openFan(work, SETTLING);
  }
  if (insertions.length === size) {
    shadePosts(work, insertions, [0.8, 1]);
  }
}

function finishStitch(work: Choreographer, topLoop: YarnLoop, node: FabricNode): void {
  topLoop.stitchTop = createTargetLoop(getLastItem(topLoop.gates).node, node);
  work.stitchTops.push(topLoop.stitchTop);
  if (work.insertions.length > 0) {
    settleGroup(work);
  }
  work.moveHook(node, getFinishedPose(work), RISING);
  work.insertions = [];
  relaxFabric(work, SETTLING);
  scrollToStitchTop(work, node, [RETRACTION_END, 1]);
}

export function pullThroughLoops(work: Choreographer, motion: PullThroughLoops): void {
  const loop = getItem(work.hookLoops, 0);
  const releasedLoops = work.hookLoops.splice(1, motion.loopCount);
  work.levelCount += 1;
  const node = createRestNode(work, motion, releasedLoops);
  work.workedNodes.push(node);

  const { shaftOffset } = getItem(releasedLoops, 0).tracks;
  const startOffset = shaftOffset.finalValue;
  releaseLoops(work, releasedLoops, node);
  // The new loop enters its gate while the first released loop passes the hook's head.
  const progress = new Track();
  loop.gates.push({ node, kind: 'loops', progress, releasedLoops });
  work.animate({ progress }, { progress: 1 }, [
    getPassingFraction(70, startOffset, shaftOffset.finalValue),
    getPassingFraction(-5, startOffset, shaftOffset.finalValue),
  ]);
  work.arrangeLoops(work.hookLoops.slice(1), FIRST_SLOT - 8, [0, RETRACTION_END]);

  work.arrangeLoops(work.hookLoops, FIRST_SLOT, [0.74, 1]);
  work.animate(loop.tracks, { age: LOOP_AGES.onHook }, [0.84, 1]);
  if (work.hookLoops.length === 1) {
    finishStitch(work, getLastItem(releasedLoops), node);
  } else {
    work.moveHook(node, work.hookLoops.length > 3 ? CROWDED_POSE : UNFINISHED_POSE, RISING);
    pullFabric(work, RISING, PULL_OPTIONS.nearestSide);
  }
}
