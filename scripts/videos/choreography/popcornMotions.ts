import { getCyclicItem, getItem, getLastItem } from '@crochet/geometry/math';

import { type FabricNode, LOOP_AGES } from '../scene';
import { type Choreographer, FIRST_SLOT, type Interval, type StitchGroup } from './Choreographer';
import { createOffsetNode } from './fabric';
import { releaseLastLoop } from './releaseLoops';
import { BEHIND_POSTS_LAYER, leanNeighbors } from './stitchGroups';

type Offset = [x: number, y: number];
/** The middle and the top of each of the five posts, relative to their hole. */
type PopcornShape = [middle: Offset, top: Offset][];

// prettier-ignore
const HALF_FOLDED: PopcornShape = [
  [[66, -134], [96, -226]], [[24, -122], [30, -196]], [[-38, -108], [-66, -176]],
  [[-96, -102], [-150, -194]], [[-112, -140], [-104, -252]],
];
/** The posts curve forward into a dome, which hides the ring of their tops. */
// prettier-ignore
const CLOSED: PopcornShape = [
  [[100, -126], [76, -226]], [[54, -124], [42, -246]], [[0, -122], [0, -250]],
  [[-54, -124], [-42, -246]], [[-100, -126], [-76, -226]],
];
const CLOSING_GATE_OFFSET: Offset = [4, -262];
const NEIGHBOR_LEAN_DEGREES = 16;
/** The bulge of a closed post, as a share of the x offset of its middle. */
const BULGE_SHARE = 0.2;

/** Returns the five stitches. The last group is the insertion into the top of the first one. */
function getPopcorn(work: Choreographer): StitchGroup {
  return getCyclicItem(work.groups, -2);
}

function moveNode(work: Choreographer, node: FabricNode, [x, y]: Offset, interval: Interval): void {
  const hole = getItem(getPopcorn(work).insertions, 0).node;
  work.animate(node, { x: hole.x.finalValue + x, y: hole.y.finalValue + y }, interval);
}

function shapePopcorn(work: Choreographer, shape: PopcornShape, interval: Interval): void {
  getPopcorn(work).insertions.forEach(({ postNodes, loops }, index) => {
    const [middle, top] = getItem(shape, index);
    moveNode(work, getItem(postNodes, 0), middle, interval);
    moveNode(work, getItem(postNodes, 1), top, interval);
    // The first loop is the top of this stitch, and the last one is the top of the next.
    const postLoops = loops.slice(1, -1);
    work.animateLoops(postLoops, { bulge: middle[0] * BULGE_SHARE }, interval);
  });
}

export function dropLoop(work: Choreographer): void {
  const { insertions } = getLastItem(work.groups);
  const tops = insertions.map(({ postNodes }) => getLastItem(postNodes));
  releaseLastLoop(work, createOffsetNode(getLastItem(tops), -30, -128), [0.3, 0.7]);
  work.animateScene({ scrollX: getItem(insertions, 0).node.x.finalValue }, [0.5, 1]);
  work.moveHook(getItem(tops, 0), { shaftOffset: 0, x: 60, y: -100, degrees: -10 }, [0.5, 1]);
}

/** Folds the last stitch toward the first one, and puts the dropped loop into the hook's throat. */
export function catchLoop(work: Choreographer): void {
  const loop = getLastItem(work.scene.loops);
  shapePopcorn(work, HALF_FOLDED, [0, 0.6]);
  work.hookLoops.push(loop);
  work.animate(loop.tracks, { shaftOffset: -70 }, [-0.1, 0]);
  work.animate(loop.tracks, { releaseProgress: 0, age: LOOP_AGES.workingYarn }, [0, 0.5]);
  work.animate(loop.tracks, { shaftOffset: 24 }, [0.4, 0.8]);
  work.animate(loop.tracks, { shaftOffset: 0, openProgress: 0 }, [0.8, 1]);
}

/** Closes the cup around `gateNode`, where the caught loop comes through the first stitch. */
export function closePopcorn(work: Choreographer, gateNode: FabricNode, interval: Interval): void {
  const popcorn = getPopcorn(work);
  shapePopcorn(work, CLOSED, interval);
  leanNeighbors(work, popcorn, NEIGHBOR_LEAN_DEGREES, interval);
  const hiddenTops = popcorn.insertions.slice(1).map(({ loops }) => getItem(loops, 0));
  work.animateLoops(hiddenTops, { layer: BEHIND_POSTS_LAYER }, interval);
  work.workedNodes.push(gateNode);
  moveNode(work, gateNode, CLOSING_GATE_OFFSET, interval);
  work.moveHook(gateNode, { shaftOffset: FIRST_SLOT, x: -12, y: -100, degrees: 2 }, interval);
  work.insertions = [];
}
