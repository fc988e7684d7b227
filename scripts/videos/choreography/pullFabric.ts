import { clamp, clampFraction, getSmoothStep } from '@crochet/geometry/math';

import { type Frame, getDistance, type Point } from '../point';
import { Projection } from '../Projection';
import type { FabricNode } from '../scene';
import type { Choreographer, Interval } from './Choreographer';

/** The range of distances from the oldest loop on the hook to the stitch top that it comes out of. */
const MIN_LOOP_LENGTH = 76;
const MAX_LOOP_LENGTH = 112;
/** The share of a distance beyond that range that the loop spans by stretching. */
const LOOP_STRETCH = 0.6;
const MIN_DISTANCE_ABOVE_SHAFT = 58;
const MIN_DISTANCE_BELOW_SHAFT = 62;
const PULL_RADIUS = 480;

export interface PullOptions {
  /** The last stitch top goes above the shaft if its y in the hook's frame is less than this, and below otherwise. */
  maxAboveY: number;
  /** The least x distance from the hook's anchor to any stitch. */
  clearance: number;
}

export const PULL_OPTIONS = {
  nearestSide: { maxAboveY: -30, clearance: -Infinity },
  besideHole: { maxAboveY: 12, clearance: 84 },
  belowShaft: { maxAboveY: -Infinity, clearance: -Infinity },
} satisfies Record<string, PullOptions>;

/** Returns the position nearest to `position` that the loop at `shaftOffset` reaches without lying along the shaft. */
function findReachablePosition(hook: Frame, shaftOffset: number, position: Point, maxAboveY: number): Point {
  const [along, across] = hook.toLocal(position);
  const clearAcross =
    across < maxAboveY ? Math.min(across, -MIN_DISTANCE_ABOVE_SHAFT) : Math.max(across, MIN_DISTANCE_BELOW_SHAFT);
  const length = Math.hypot(along - shaftOffset, clearAcross);
  const scale = clamp(length, MIN_LOOP_LENGTH, Math.max(MAX_LOOP_LENGTH, length * LOOP_STRETCH)) / length;
  return hook.toScene([shaftOffset + (along - shaftOffset) * scale, clearAcross * scale, 0]);
}

/** Bends the finished stitches after the hook, so that the oldest loop on it keeps a natural length. */
export function pullFabric(work: Choreographer, interval: Interval, { maxAboveY, clearance }: PullOptions): void {
  const oldestLoop = work.hookLoops.at(-1);
  const topNode = oldestLoop?.gates.at(-1)?.node;
  if (!oldestLoop || !topNode) {
    return;
  }
  const projection = new Projection(work.scene, Infinity);
  const baseY = work.lastInsertion?.node.y.finalValue ?? 0;
  const getHeight = (node: FabricNode): number => baseY - node.y.finalValue;
  const getRestPosition = (node: FabricNode): Point => projection.projectPosition(node.x.finalValue, node.y.finalValue);

  const top = getRestPosition(topNode);
  const topHeight = Math.max(MIN_LOOP_LENGTH, getHeight(topNode));
  const [goalX, goalY] = findReachablePosition(
    projection.hook,
    oldestLoop.tracks.shaftOffset.finalValue,
    top,
    maxAboveY,
  );

  const [anchorX, anchorY] = projection.anchor;
  const raisedNodes = work.workedNodes.filter((node) => getHeight(node) > MIN_LOOP_LENGTH);
  // The stitches on the far side of a ring are below the anchor, and not in the hook's way.
  const obstacles = raisedNodes.map(getRestPosition).filter(([, y]) => y < anchorY);
  const pushX = Math.max(0, ...obstacles.map(([x]) => anchorX + clearance - x));

  for (const node of raisedNodes) {
    const falloff = getSmoothStep(PULL_RADIUS, 0, getDistance(getRestPosition(node), top));
    const isFinished = work.workedNodes.indexOf(node) <= work.workedNodes.indexOf(topNode);
    const weight = isFinished ? falloff * clampFraction(getHeight(node) / topHeight) ** 1.5 : 0;
    const pullX = Math.max((goalX - top[0]) * weight, pushX * falloff);
    work.animate(node, { pullX, pullY: (goalY - top[1]) * weight }, interval);
  }
}

export function relaxFabric(work: Choreographer, interval: Interval): void {
  for (const node of work.workedNodes) {
    work.animate(node, { pullX: 0, pullY: 0 }, interval);
  }
}
