import { FULL_TURN, getCyclicItem, getItem, getLastItem } from '@crochet/geometry/math';
import type { Motion } from '@crochet/pattern';

import { LOOP_AGES, STITCH_PITCH } from '../scene';
import { type Choreographer, FIRST_SLOT } from './Choreographer';
import { createOffsetNode } from './fabric';
import { catchLoop, dropLoop } from './popcornMotions';
import { RELEASE_DISTANCE, releaseLastLoop } from './releaseLoops';
import { shadePosts } from './stitchGroups';

const KNOT_RADIUS = 29;
const CLOSED_RING_RADIUS = 50;
/** The angle that the locking chain and the gap before it take in a closed ring, in stitches. */
const RING_JOIN_WIDTH = 0.55;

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
  // The first group is the locking chain, which does not count as a stitch.
  shadePosts(
    work,
    work.groups.slice(1).flatMap(({ insertions }) => insertions),
    [0.85, 1],
  );
}

function turnWork(work: Choreographer): void {
  work.animateScene({ turnProgress: 1 }, [0, 1]);
  // The last two loops are the turning chain and the loop on the hook.
  work.animateLoops(work.scene.loops.slice(0, -2), { age: LOOP_AGES.previousRow }, [0.7, 1]);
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
  work.slideHook(RELEASE_DISTANCE, [0.4, 0.9]);
  work.animate(restNode, { x: gateNode.x.finalValue - 10, y: gateNode.y.finalValue - 30 }, [0.4, 1]);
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
