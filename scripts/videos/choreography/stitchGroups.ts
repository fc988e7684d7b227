import { getItem, getLastItem, getMean, interpolate } from '@crochet/geometry/math';
import type { Motion } from '@crochet/pattern';

import { Frame } from '../point';
import { HOLE_OFFSET, LEVEL_HEIGHT } from '../scene';
import type { Choreographer, Insertion, Interval, StitchGroup } from './Choreographer';

/** In front of the plain stitches, and behind every post of a fan or a cluster. */
export const BEHIND_POSTS_LAYER = 1;

/** A group of this size or more has taller posts, so that there is room between them. */
const MIN_LARGE_GROUP_SIZE = 3;
const LARGE_GROUP_LEVEL_HEIGHT = 100;
/** A post that leaned further while it is worked would bring the hook across the posts before it. */
const MIN_WORKING_LEAN_DEGREES = -12;
/** The share of a fan's folding angle by which its first post moves. */
const FIRST_POST_FOLD_SHARE = 0.25;
/** The lean of each stitch before a group, nearest first, as a share of the angle given to `leanNeighbors`. */
const NEIGHBOR_LEAN_SHARES = [1.05, 0.7, 0.35];
/** Neighboring posts of a complete group alternate between these two ages, so that they can be counted. */
const POST_AGES = [1.3, 1.68];

/** Returns the empty group for an insertion into a new hole that `laterMotions` follow. */
export function createGroup(laterMotions: Motion[]): StitchGroup {
  const endIndex = laterMotions.findIndex((motion) => motion.kind === 'insertHook' && motion.target !== 'same');
  const motions = endIndex === -1 ? laterMotions : laterMotions.slice(0, endIndex);
  const size = 1 + motions.filter(({ kind }) => kind === 'insertHook').length;
  if (size === 1) {
    return { kind: 'single', size, insertions: [] };
  }
  const closesAllPosts = motions.some((motion) => motion.kind === 'pullThroughLoops' && motion.loopCount > size);
  return { kind: closesAllPosts ? 'cluster' : 'fan', size, insertions: [] };
}

/** Returns the height that one "pull through 2" adds to a post of `group`. */
export function getLevelHeight(group: StitchGroup): number {
  return group.size >= MIN_LARGE_GROUP_SIZE ? LARGE_GROUP_LEVEL_HEIGHT : LEVEL_HEIGHT;
}

/** Each post of a fan or a cluster has a layer of its own, with the middle one foremost. */
export function getPostLayer({ insertions, size }: StitchGroup, insertion: Insertion): number {
  const index = insertions.indexOf(insertion);
  return BEHIND_POSTS_LAYER + Math.min(2 * index + 1, 2 * (size - index));
}

/** Returns the angle of a post while `group` is worked. It ends at `motion.leanDegrees`. */
export function getWorkingLeanDegrees(group: StitchGroup, { motion } = getLastItem(group.insertions)): number {
  if (group.kind === 'cluster') {
    // A cluster stays centered above its hole as it grows.
    return motion.leanDegrees - getMean(group.insertions.map((insertion) => insertion.motion.leanDegrees));
  }
  return Math.max(motion.leanDegrees, MIN_WORKING_LEAN_DEGREES);
}

/** Returns the fabric position `height` above the hole of `insertion`, along a post that leans by `degrees`. */
export function getPostPosition({ node }: Insertion, degrees: number, height: number): { x: number; y: number } {
  const [offsetX, offsetY] = Frame.fromDegrees([degrees / 3, 0, 0], degrees).toScene([0, -height, 0]);
  return { x: node.x.finalValue + offsetX, y: node.y.finalValue + offsetY };
}

/** Turns each post of `group` about its hole to the angle that `getDegrees` returns. */
export function leanPosts(
  work: Choreographer,
  group: StitchGroup,
  getDegrees: (insertion: Insertion, index: number) => number,
  interval: Interval,
): void {
  group.insertions.forEach((insertion, index) => {
    insertion.postNodes.forEach((node, levelIndex) => {
      const height = HOLE_OFFSET + (levelIndex + 1) * getLevelHeight(group);
      work.animate(node, getPostPosition(insertion, getDegrees(insertion, index), height), interval);
    });
  });
}

/** Leans the stitches before `group` away from it, unless skipped stitches leave it enough room. */
export function leanNeighbors(work: Choreographer, group: StitchGroup, degrees: number, interval: Interval): void {
  if (group.size < MIN_LARGE_GROUP_SIZE || getItem(group.insertions, 0).motion.skipCount > 0) {
    return;
  }
  const groupIndex = work.groups.indexOf(group);
  for (const [index, share] of NEIGHBOR_LEAN_SHARES.entries()) {
    const neighbor = work.groups[groupIndex - 1 - index];
    if (neighbor?.size !== 1) {
      return;
    }
    leanPosts(work, neighbor, () => degrees * share, interval);
  }
}

function leanFan(work: Choreographer, fan: StitchGroup, foldDegrees: number, interval: Interval): void {
  const lastFoldedIndex = Math.max(1, fan.insertions.length - 2);
  const getDegrees = ({ motion }: Insertion, index: number): number =>
    motion.leanDegrees + foldDegrees * interpolate(FIRST_POST_FOLD_SHARE, 1, index / lastFoldedIndex);
  leanPosts(work, fan, getDegrees, interval);
  leanNeighbors(work, fan, getDegrees(getItem(fan.insertions, 0), 0), interval);
}

/** If the current insertion is part of a fan, folds its finished stitches aside to make room for the new one. */
export function foldFan(work: Choreographer, interval: Interval): void {
  const group = getLastItem(work.groups);
  if (group.kind === 'fan') {
    leanFan(work, group, getWorkingLeanDegrees(group) - getLastItem(group.insertions).motion.leanDegrees, interval);
  }
}

export function openFan(work: Choreographer, interval: Interval): void {
  leanFan(work, getLastItem(work.groups), 0, interval);
}

/** Gives the posts of `insertions` alternating shades, the darker one last. The loop on the hook keeps its color. */
export function shadePosts(work: Choreographer, insertions: Insertion[], interval: Interval): void {
  insertions.forEach(({ loops }, index) => {
    const releasedLoops = loops.filter((loop) => !work.hookLoops.includes(loop));
    work.animateLoops(releasedLoops, { age: getItem(POST_AGES, (insertions.length - 1 - index) % 2) }, interval);
  });
}
