import { getCyclicItem, getLastItem } from '@crochet/geometry/math';

import { HOLE_OFFSET, type YarnLoop } from '../scene';
import type { Choreographer, Insertion, Interval } from './Choreographer';
import { getLevelHeight, getWorkingLeanDegrees, leanNeighbors, leanPosts } from './stitchGroups';

// A cluster is several posts that one pull-through closes, such as a puff, a bobble or dc2tog.

/** The lean of the newest unfinished post while the hook is in the same hole, and the angle between such posts. */
const SAME_HOLE_LEAN_DEGREES = 42;
const SAME_HOLE_SPACING_DEGREES = 8;
const PREVIOUS_HOLE_LEAN_DEGREES = 22;
/** The stitches before a cluster lean away by this angle for each of its posts. */
const NEIGHBOR_DEGREES_PER_POST = 3.5;
/** Where a yarn over meets the edge of the fabric, relative to its hole. */
const LOWERED_YARN_OVER_X = 26;
const RAISED_YARN_OVER_X = 14;
/** For each degree of lean in a closed cluster: the x offset of a post's middle, and the bulge of its loops. */
const BOBBLE_OFFSET_PER_DEGREE = 2.4;
const BOBBLE_BULGE_PER_DEGREE = 0.4;
const PUFF_BULGE_PER_DEGREE = 0.8;
const PUFF_YARN_OVER_BULGE_PER_DEGREE = 1.8;

/** Whether the loops on the hook would lie along the shaft during the current insertion, unless they hang below it. */
export function hasHangingLoops({ insertions }: Choreographer): boolean {
  const sharesHole = insertions.length > 1 && getLastItem(insertions).motion.target === 'same';
  return sharesHole || insertions.slice(0, -1).some(({ postNodes }) => postNodes.length > 0);
}

/** Leads each yarn over down to the edge of the fabric, at `getOffsetX` from its hole. */
function moveYarnOverEnds(work: Choreographer, getOffsetX: (insertion: Insertion) => number, interval: Interval): void {
  for (const insertion of work.insertions) {
    const { x, y } = insertion.node;
    for (const edgeNode of insertion.loops.flatMap((loop) => loop.edgeNode ?? [])) {
      work.animate(edgeNode, { x: x.finalValue + getOffsetX(insertion), y: y.finalValue - HOLE_OFFSET }, interval);
    }
  }
}

/** Moves the unfinished posts out of the hook's way, and lets each loop hang separately from the shaft. */
export function lowerCluster(work: Choreographer, interval: Interval): void {
  const group = getLastItem(work.groups);
  work.animateLoops(work.hookLoops, { sagProgress: 1 }, interval);
  moveYarnOverEnds(work, () => LOWERED_YARN_OVER_X, interval);
  if (group.kind === 'cluster') {
    const newestIndex = group.insertions.length - 2;
    leanPosts(
      work,
      group,
      (_, index) => SAME_HOLE_LEAN_DEGREES + (newestIndex - index) * SAME_HOLE_SPACING_DEGREES,
      interval,
    );
  } else {
    leanPosts(work, getCyclicItem(work.groups, -2), () => PREVIOUS_HOLE_LEAN_DEGREES, interval);
  }
}

/** Reverses `lowerCluster`. */
export function raiseCluster(work: Choreographer, interval: Interval): void {
  const group = getLastItem(work.groups);
  const loweredGroup = group.kind === 'cluster' ? group : getCyclicItem(work.groups, -2);
  work.animateLoops(work.hookLoops, { sagProgress: 0 }, interval);
  moveYarnOverEnds(work, ({ motion }) => RAISED_YARN_OVER_X + motion.leanDegrees * 0.8, interval);
  leanPosts(work, loweredGroup, (insertion) => getWorkingLeanDegrees(loweredGroup, insertion), interval);
  leanNeighbors(work, group, group.insertions.length * NEIGHBOR_DEGREES_PER_POST, interval);
}

function getPuffBulgePerDegree({ gates }: YarnLoop): number {
  return gates.length === 0 ? PUFF_YARN_OVER_BULGE_PER_DEGREE : PUFF_BULGE_PER_DEGREE;
}

/** Curves the posts of the current group outward, into the round shape of a closed puff or bobble. */
export function roundCluster(work: Choreographer, interval: Interval): void {
  const group = getLastItem(work.groups);
  for (const { motion, node, postNodes, loops } of group.insertions) {
    const [middleNode] = postNodes;
    if (middleNode) {
      const x = node.x.finalValue + motion.leanDegrees * BOBBLE_OFFSET_PER_DEGREE;
      work.animate(middleNode, { x, y: node.y.finalValue - HOLE_OFFSET / 2 - getLevelHeight(group) }, interval);
    }
    for (const loop of loops.filter(({ rests, stitchTop }) => rests.length > 0 && !stitchTop)) {
      const bulgePerDegree = middleNode ? BOBBLE_BULGE_PER_DEGREE : getPuffBulgePerDegree(loop);
      work.animate(loop.tracks, { bulge: motion.leanDegrees * bulgePerDegree }, interval);
    }
  }
}
