import { createSequence } from '@crochet/geometry/math';
import { getVideoScript, type GuideId, type MotionSchedule, scheduleMotions } from '@crochet/pattern';

import { buildScene } from './choreography/buildScene';
import { type Point, translatePoint } from './point';
import { Projection } from './Projection';
import type { Viewport } from './raster/Canvas';
import { type Scene, startsWithRing } from './scene';
import { sampleTracks } from './Track';

const MIN_VIEWPORT_SIZE = 470;
/** Loops that slide further than this toward the handle may leave the frame. */
const MAX_REACH = 330;
const VIEWPORT_MARGIN = 34;
const FIT_INTERVAL_SECONDS = 0.25;

export interface Animation {
  scene: Scene;
  schedule: MotionSchedule;
  viewport: Viewport;
}

/** Returns the positions that a viewer must see at one time. */
function listFocusPoints(projection: Projection): Point[] {
  const { scene, hook, seconds, values } = projection;
  const points: Point[] = [[0, scene.foundation.endsWith('Posts') ? 200 : 104, 0]];
  if (startsWithRing(scene.foundation)) {
    points.push([0, 2 * values.ringRadius + (scene.foundation === 'magicRing' ? 76 : 50), 0]);
  }
  if (values.scissorsProgress > 0) {
    points.push([-280, -300, 0]);
  }
  for (const { tracks, rest } of scene.loops.filter(({ startSeconds }) => startSeconds <= seconds)) {
    const { shaftOffset, releaseProgress, age } = sampleTracks(tracks, seconds);
    if (releaseProgress === 0) {
      points.push(hook.toScene([-56, -40, 0]), hook.toScene([shaftOffset + 20, -40, 0]));
    } else if (rest && age < 1.9) {
      const center = projection.projectNode(rest.node);
      points.push(translatePoint(center, -20, -20), translatePoint(center, 20, 0));
    }
  }
  return points;
}

/** Returns the smallest square that shows the work throughout the video. */
function fitViewport(scene: Scene, durationSeconds: number): Viewport {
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

export function createAnimation(id: GuideId): Animation {
  const script = getVideoScript(id);
  const schedule = scheduleMotions(script);
  const scene = buildScene(script.foundation, schedule.motions);
  return { scene, schedule, viewport: fitViewport(scene, schedule.durationSeconds) };
}
