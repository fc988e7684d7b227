import { createSequence } from '@crochet/geometry/math';
import type { Foundation } from '@crochet/pattern';

import { type Point, translatePoint } from './point';
import { Projection } from './Projection';
import type { Viewport } from './raster/Canvas';
import { findRest, type Scene } from './scene';
import { sampleTracks } from './Track';

const MIN_VIEWPORT_SIZE = 470;
/** Loops that slide further than this toward the handle may leave the frame. */
const MAX_REACH = 330;
const VIEWPORT_MARGIN = 34;
const FIT_INTERVAL_SECONDS = 0.25;
/** A loop of this age or more has faded into the finished work, and may leave the frame. */
const FADED_AGE = 1.9;
const SCISSORS_CORNER: Point = [-280, -300, 0];

/** Returns the y down to which a viewer must see the foundation. */
function getFoundationBottom(foundation: Foundation, ringRadius: number): number {
  switch (foundation) {
    case 'row':
    case 'shortRow':
      return 104;
    case 'frontPosts':
    case 'backPosts':
    case 'spaces':
      return 200;
    case 'slipKnot':
    case 'chain':
      return 2 * ringRadius + 50;
    case 'magicRing':
      return Math.max(2 * ringRadius + 100, 250);
  }
}

/** Returns the positions that a viewer must see at one time. */
function listFocusPoints(projection: Projection): Point[] {
  const { scene, hook, seconds, values } = projection;
  const points: Point[] = [[0, getFoundationBottom(scene.foundation, values.ringRadius), 0]];
  if (values.scissorsProgress > 0) {
    points.push(SCISSORS_CORNER);
  }
  for (const loop of scene.loops.filter(({ startSeconds }) => startSeconds <= seconds)) {
    const { shaftOffset, releaseProgress, age } = sampleTracks(loop.tracks, seconds);
    const rest = findRest(loop, seconds);
    if (releaseProgress === 0) {
      points.push(hook.toScene([-56, -40, 0]), hook.toScene([shaftOffset + 20, -40, 0]));
    } else if (rest && age < FADED_AGE) {
      const center = projection.projectNode(rest.node);
      points.push(translatePoint(center, -20, -20), translatePoint(center, 20, 0));
    }
  }
  return points;
}

/** Returns the smallest square that shows the work throughout the video. */
export function fitViewport(scene: Scene, durationSeconds: number): Viewport {
  const sampleCount = Math.ceil(durationSeconds / FIT_INTERVAL_SECONDS);
  const points = createSequence(sampleCount, (index) =>
    listFocusPoints(new Projection(scene, index * FIT_INTERVAL_SECONDS)),
  ).flat();
  const getRange = (axis: 0 | 1): [min: number, max: number] => {
    const coordinates = points.map((point) => point[axis]);
    return [Math.min(...coordinates) - VIEWPORT_MARGIN, Math.max(...coordinates) + VIEWPORT_MARGIN];
  };
  const [left, maxX] = getRange(0);
  const right = Math.min(maxX, MAX_REACH);
  const [top, bottom] = getRange(1);
  const size = Math.max(MIN_VIEWPORT_SIZE, right - left, bottom - top);
  const spareBelow = (size - (bottom - top)) / 2;
  return {
    left: (left + right - size) / 2,
    top: bottom + spareBelow - size,
    size,
    fadeY: bottom + Math.min(spareBelow, 16),
  };
}
