import { getVideoScript, type GuideId, type MotionSchedule, scheduleMotions } from '@crochet/pattern';

import { buildScene } from './choreography/buildScene';
import { fitViewport } from './fitViewport';
import type { Viewport } from './raster/Canvas';
import type { Scene } from './scene';

interface Animation {
  scene: Scene;
  schedule: MotionSchedule;
  viewport: Viewport;
}

export function createAnimation(id: GuideId): Animation {
  const script = getVideoScript(id);
  const schedule = scheduleMotions(script);
  const scene = buildScene(script.foundation, schedule.motions);
  return { scene, schedule, viewport: fitViewport(scene, schedule.durationSeconds) };
}
