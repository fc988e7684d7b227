import { FULL_TURN, getCyclicItem, getItem, getLastItem, interpolate } from '@crochet/geometry/math';
import type { Motion } from '@crochet/pattern';

import { type FabricNode, LEVEL_HEIGHT, LOOP_AGES, STITCH_PITCH, type TargetLoop } from '../scene';
import { type Choreographer, FIRST_SLOT, type Interval } from './Choreographer';
import { createOffsetNode } from './fabric';

const KNOT_RADIUS = 29;
const CLOSED_RING_RADIUS = 50;
/** The angle that the locking chain and the gap before it take in a closed ring, in stitches. */
const RING_JOIN_WIDTH = 0.55;
/** The positions of a picot's three chains, relative to the top of the stitch below. */
const PICOT_OFFSETS = [
  [-24, -78],
  [30, -136],
  [84, -88],
] as const;
const POPCORN_STITCH_COUNT = 5;
/** The distance that the hook draws back to leave its last loop. */
const RELEASE_DISTANCE = 260;

/** Before an insertion into a counted stitch, lights up the stitches one by one, back from the hook. */
function highlightCountedStitches(work: Choreographer, nextMotion: Motion | undefined): void {
  const count = nextMotion?.kind === 'insertHook' && typeof nextMotion.target === 'number' ? nextMotion.target : 0;
  for (let number = 1; number <= count; number++) {
    const { tracks } = getCyclicItem(work.stitchTops, -number);
    work.animate(tracks, { highlight: 1 }, [(number - 1) / count, (number - 0.7) / count]);
    work.animate(tracks, { highlight: 0 }, [(number - 0.1) / count, (number + 0.1) / count]);
  }
}

function changeYarn(work: Choreographer): void {
  work.animateScene({ yarnChangeProgress: 1 }, [0, 1]);
}

function formRing(work: Choreographer): void {
  work.animateScene({ fingerProgress: 1 }, [-1, -0.9]);
  work.animateScene({ ringWindProgress: 1 }, [0, 1]);
}

function closeRing(work: Choreographer): void {
  const { node } = getLastItem(getItem(work.hookLoops, 0).gates);
  work.insertions = [];
  if (work.scene.foundation !== 'magicRing') {
    work.animateScene({ ringRadius: KNOT_RADIUS, ringCloseProgress: 1 }, [0.05, 0.9]);
    work.moveHook(node, { shaftOffset: FIRST_SLOT, x: 0, y: -112, degrees: 4 }, [0.4, 1]);
    return;
  }
  const circumference = RING_JOIN_WIDTH * STITCH_PITCH - node.x.finalValue;
  work.animateScene({ ringHighlight: 1 }, [0, 0.12]);
  work.animateScene(
    { ringRadius: CLOSED_RING_RADIUS, ringRadiansPerUnit: FULL_TURN / circumference, ringCloseProgress: 1 },
    [0.15, 0.9],
  );
  work.animateScene({ ringHighlight: 0 }, [0.92, 1]);
  work.markFinishedLoops([0, 0.12]);
}

function turnWork(work: Choreographer): void {
  work.animateScene({ turnProgress: 1 }, [0, 1]);
  // The last two loops are the turning chain and the loop on the hook.
  work.scene.loops.slice(0, -2).forEach(({ tracks }) => work.animate(tracks, { age: LOOP_AGES.previousRow }, [0.7, 1]));
}

function cutYarn(work: Choreographer): void {
  work.animateScene({ scissorsProgress: 1 }, [0, 0.35]);
  work.animateScene({ cutProgress: 1 }, [0.4, 0.55]);
  work.animateScene({ separationProgress: 1, scissorsProgress: 0 }, [0.55, 1]);
}

function pullTail(work: Choreographer): void {
  const { node } = getLastItem(getItem(work.hookLoops, 0).gates);
  work.moveHook(node, { shaftOffset: FIRST_SLOT, x: 0, y: -190, degrees: 4 }, [0, 0.8]);
  work.animateScene({ tailProgress: 1 }, [0, 1]);
}

/** Takes the hook away from the tail and slides the last chain down onto its stitch. */
function tightenLoop(work: Choreographer): void {
  const { gateNode, restNode } = getLastItem(work.stitchTops);
  releaseLastLoop(work, createOffsetNode(restNode, -110, -150), [0, 0.6]);
  work.slideHook(RELEASE_DISTANCE, [0, 0.5]);
  work.slideHook(RELEASE_DISTANCE, [0.4, 0.9]);
  work.animate(restNode, { x: gateNode.x.finalValue - 10, y: gateNode.y.finalValue - 30 }, [0.4, 1]);
}

function releaseLastLoop(work: Choreographer, node: FabricNode, interval: Interval): void {
  const loop = getItem(work.hookLoops.splice(0), 0);
  loop.rest = { node, depthOffset: 0, bulge: 0 };
  work.animate(loop.tracks, { shaftOffset: FIRST_SLOT - RELEASE_DISTANCE }, [0, 0.5]);
  work.animate(loop.tracks, { releaseProgress: 1 }, interval);
}

function dropLoop(work: Choreographer): void {
  const firstTop = getCyclicItem(work.stitchTops, -POPCORN_STITCH_COUNT);
  work.slideHook(RELEASE_DISTANCE, [0, 0.5]);
  const droppedNode = createOffsetNode(getLastItem(work.stitchTops).restNode, -24, -112);
  releaseLastLoop(work, droppedNode, [0.3, 0.7]);
  work.moveHook(firstTop.restNode, { shaftOffset: 0, x: 60, y: -100, degrees: -10 }, [0.5, 1]);
}

/** Draws the tops of a popcorn's stitches toward the first one, and the dropped loop onto the hook. */
function catchLoop(work: Choreographer): void {
  const loop = getLastItem(work.scene.loops);
  const tops = work.stitchTops.slice(-POPCORN_STITCH_COUNT).map((top) => top.restNode);
  const { x, y } = getItem(tops, 0);
  for (const node of tops) {
    work.animate(
      node,
      { x: interpolate(node.x.finalValue, x.finalValue, 0.5), y: interpolate(node.y.finalValue, y.finalValue, 0.6) },
      [0, 0.6],
    );
  }
  work.hookLoops.push(loop);
  work.animate(loop.tracks, { shaftOffset: -70 }, [-0.1, 0]);
  work.animate(loop.tracks, { releaseProgress: 0, age: LOOP_AGES.workingYarn }, [0, 0.5]);
  work.animate(loop.tracks, { shaftOffset: 24 }, [0.4, 0.8]);
  work.animate(loop.tracks, { shaftOffset: 0, openProgress: 0 }, [0.8, 1]);
}

export function closePopcorn(work: Choreographer, gateNode: FabricNode): void {
  const tops = work.stitchTops.slice(-POPCORN_STITCH_COUNT).map((top) => top.restNode);
  const middleIndex = (POPCORN_STITCH_COUNT - 1) / 2;
  const { x, y } = getItem(tops, 0);
  const [centerX, centerY] = [x.finalValue - 24, y.finalValue];
  tops.forEach((node, index) => {
    const postNode = getItem(work.workedNodes, work.workedNodes.indexOf(node) - 1);
    work.animate(node, { x: centerX + (middleIndex - index) * 13, y: centerY }, [0.5, 1]);
    work.animate(postNode, { x: centerX + (middleIndex - index) * 38, y: centerY + LEVEL_HEIGHT }, [0.5, 1]);
  });
  work.animate(gateNode, { x: centerX + 6, y: centerY + 26 }, [0.5, 1]);
  work.moveHook(gateNode, { shaftOffset: FIRST_SLOT, x: -20, y: -124, degrees: 2 }, [0.5, 1]);
  work.insertions = [];
}

/** Bends the three chains above `firstChain` into a loop, which brings the hook beside that chain. */
export function foldPicot(work: Choreographer, firstChain: TargetLoop): void {
  const { x, y } = firstChain.gateNode;
  PICOT_OFFSETS.forEach(([offsetX, offsetY], index) => {
    const { restNode } = getCyclicItem(work.stitchTops, index - PICOT_OFFSETS.length);
    work.animate(restNode, { x: x.finalValue + offsetX }, [0, 0.3]);
    work.animate(restNode, { y: y.finalValue + offsetY }, [0.08, 0.4]);
    work.workedNodes.splice(work.workedNodes.indexOf(restNode), 1);
  });
}

/** The motions that only a few entries use, by `Motion.kind`. */
export const SPECIAL_MOTIONS = {
  hold: highlightCountedStitches,
  changeYarn,
  formRing,
  closeRing,
  turnWork,
  cutYarn,
  pullTail,
  tightenLoop,
  dropLoop,
  catchLoop,
};
