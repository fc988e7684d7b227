import { getLastItem } from '@crochet/geometry/math';
import type { InsertHook, Motion } from '@crochet/pattern';

import { isPostPart, STITCH_PITCH } from '../scene';
import type { Choreographer, Insertion, Interval } from './Choreographer';
import { hasHangingLoops, lowerCluster } from './clusters';
import { createOffsetNode } from './fabric';
import { ABOVE_CLUSTER, getHookPath, type HookPath, INTO_POPCORN } from './hookPaths';
import { locateHole } from './locateHole';
import { PULL_OPTIONS, pullFabric, type PullOptions } from './pullFabric';
import { createGroup, foldFan, getWorkingLeanDegrees } from './stitchGroups';

/** The distance from the hole to the nearest loop on the hook. A yarn over is wider than a loop. */
const LOOP_CLEARANCE = 76;
const YARN_OVER_CLEARANCE = 90;
const HANGING_LOOP_CLEARANCE = 66;
/** Each skipped stitch keeps the loops this much further along the shaft, nearer to the stitch they come from. */
const SKIPPED_STITCH_CLEARANCE = 26;
const SCROLL_PER_LEAN_DEGREE = 1.8;
/** The work moves out of the way just ahead of the approaching hook. */
const CLEARING: Interval = [0.03, 0.36];

/** Centers the hole of a new stitch, or its post if that leans back toward the finished work. */
function scrollToHole(work: Choreographer, { node }: Insertion): void {
  if (work.insertions.length > 1) {
    return;
  }
  const backwardLeanDegrees = Math.max(0, getWorkingLeanDegrees(getLastItem(work.groups)));
  work.animateScene({ scrollX: node.x.finalValue + backwardLeanDegrees * SCROLL_PER_LEAN_DEGREE }, [0, 0.3]);
}

function highlightTarget(work: Choreographer, { target }: Insertion): void {
  if (target) {
    work.animate(target.tracks, { highlight: 1 }, [0, 0.15]);
    work.animate(target.tracks, { onHookProgress: 1 }, [0.42, 0.43]);
  } else {
    work.animateScene({ ringHighlight: work.hookLoops.length > 0 ? 1 : 0 }, [0, 0.15]);
    work.markFinishedLoops([0, 0.15]);
  }
}

function createInsertion(work: Choreographer, motion: InsertHook): Insertion {
  const yarnOverCount = work.hookLoops.findIndex(({ gates }) => gates.length > 0);
  // The first post of a stitch also has the loop that becomes its top.
  const startsStitch = work.insertions.length === 0;
  return {
    ...locateHole(work, motion),
    motion,
    postNodes: [],
    loops: work.hookLoops.slice(0, startsStitch ? undefined : yarnOverCount).reverse(),
  };
}

function recordInsertion(work: Choreographer, insertion: Insertion, laterMotions: Motion[]): void {
  if (insertion.motion.target !== 'same') {
    work.groups.push(createGroup(laterMotions));
  }
  getLastItem(work.groups).insertions.push(insertion);
  work.insertions.push(insertion);
  work.openInsertions.push(insertion);
  work.levelCount = 0;
}

/** Leads the yarn from the yarn over before an insertion, if there is one, to the top edge of the fabric. */
function routeYarnOver(work: Choreographer, { node, motion }: Insertion): void {
  const [nearestLoop] = work.hookLoops;
  if (nearestLoop?.gates.length === 0) {
    nearestLoop.edgeNode = isPostPart(motion.part) ? createOffsetNode(node, 30, -92) : createOffsetNode(node, 40, -88);
  }
}

/** Returns the distance along the shaft from the hole to the nearest loop on the hook. */
function getLoopDistance(work: Choreographer, { skipCount }: InsertHook): number {
  if (hasHangingLoops(work)) {
    return HANGING_LOOP_CLEARANCE;
  }
  const clearance = work.hookLoops[0]?.gates.length === 0 ? YARN_OVER_CLEARANCE : LOOP_CLEARANCE;
  return clearance + skipCount * SKIPPED_STITCH_CLEARANCE + (work.openInsertions.length - 1) * STITCH_PITCH;
}

function followPath(work: Choreographer, { node, motion }: Insertion, path: HookPath, pullOptions: PullOptions): void {
  const { approach, entry, inserted } = path;
  const loopDistance = getLoopDistance(work, motion);
  const bendsFabric = motion.part !== 'side';
  const goesBehindFabric = motion.part !== 'front' && !isPostPart(motion.part);

  work.moveHook(node, approach, [0.05, 0.4]);
  work.arrangeLoops(work.hookLoops, loopDistance - 6, [0.05, 0.4]);
  if (bendsFabric) {
    pullFabric(work, CLEARING, pullOptions);
  }
  work.animateScene({ isPiercing: Number(goesBehindFabric) }, [0.42, 0.43]);
  if (entry) {
    work.moveHook(node, entry, [0.45, 0.6]);
    work.moveHook(node, { ...inserted, shaftOffset: 40 }, [0.58, 0.86]);
    work.animateScene({ liftProgress: 1 }, [0.62, 0.88]);
  }
  work.moveHook(node, inserted, [entry ? 0.72 : 0.48, 1]);
  work.arrangeLoops(work.hookLoops, inserted.shaftOffset + loopDistance, [entry ? 0.6 : 0.48, 1]);
  if (bendsFabric) {
    pullFabric(work, [0.55, 1], pullOptions);
  }
}

export function insertHook(work: Choreographer, motion: InsertHook, laterMotions: Motion[]): void {
  const insertion = createInsertion(work, motion);
  highlightTarget(work, insertion);
  recordInsertion(work, insertion, laterMotions);
  routeYarnOver(work, insertion);
  if (motion.target === 'same') {
    // Earlier posts in the hole fade, so that the loops on the hook stand out against them.
    work.markFinishedLoops([0, 0.3]);
  }
  const closesPopcorn = work.hookLoops.length === 0 && insertion.target !== undefined;
  if (closesPopcorn) {
    followPath(work, insertion, INTO_POPCORN, PULL_OPTIONS.besideHole);
  } else if (hasHangingLoops(work)) {
    lowerCluster(work, CLEARING);
    followPath(work, insertion, ABOVE_CLUSTER, PULL_OPTIONS.belowShaft);
  } else {
    scrollToHole(work, insertion);
    foldFan(work, CLEARING);
    followPath(work, insertion, getHookPath(motion), PULL_OPTIONS.besideHole);
  }
}
