import { join } from 'node:path';

import { getSceneSeconds, type GuideId, type MotionSchedule } from '@crochet/pattern';
import sharp from 'sharp';

import { createAnimation } from './createAnimation';
import { encodeVideo } from './encodeVideo';
import { buildPose } from './pose/buildPose';
import { createFrameRenderer } from './raster/createFrameRenderer';
import type { Sprites } from './raster/sprites';
import type { Scene } from './scene';

const VIDEO_WIDTH = 720;
const POSTER_WIDTH = 540;

/** The poster shows where the hook goes if that is what sets the entry apart, and the result otherwise. */
function getPosterSeconds({ motions, repeatStartSeconds, durationSeconds }: MotionSchedule): number {
  const showsInsertion = motions.some(({ motion, startSeconds }) => startSeconds >= 0 && motion.kind === 'insertHook');
  if (!showsInsertion) {
    return durationSeconds;
  }
  const oneLoopInsertion = motions.findLast(
    ({ motion, startSeconds }) =>
      motion.kind === 'insertHook' &&
      ['back', 'front'].includes(motion.part) &&
      startSeconds < (repeatStartSeconds ?? 0),
  );
  return oneLoopInsertion
    ? oneLoopInsertion.startSeconds + oneLoopInsertion.durationSeconds
    : (repeatStartSeconds ?? durationSeconds);
}

function hasMotionBetween({ motionIntervals }: Scene, fromSeconds: number, toSeconds: number): boolean {
  return motionIntervals.some(([startSeconds, endSeconds]) => startSeconds < toSeconds && endSeconds > fromSeconds);
}

/** Writes `id`.mp4 and its poster `id`.webp. */
export async function renderVideo(id: GuideId, outputDirectory: string, sprites: Sprites): Promise<void> {
  const { scene, schedule, viewport } = createAnimation(id);
  const renderFrame = createFrameRenderer(VIDEO_WIDTH, viewport, sprites);
  let frame = renderFrame(buildPose(scene, 0));
  let frameSeconds = 0;
  await encodeVideo(join(outputDirectory, `${id}.mp4`), VIDEO_WIDTH, schedule.durationSeconds, (videoSeconds) => {
    const seconds = getSceneSeconds(schedule, videoSeconds);
    if (seconds < frameSeconds || hasMotionBetween(scene, frameSeconds, seconds)) {
      frame = renderFrame(buildPose(scene, seconds));
      frameSeconds = seconds;
    }
    return frame;
  });
  const poster = renderFrame(buildPose(scene, getPosterSeconds(schedule)));
  await sharp(poster, { raw: { width: VIDEO_WIDTH, height: VIDEO_WIDTH, channels: 4 } })
    .removeAlpha()
    .resize(POSTER_WIDTH)
    .webp({ quality: 70 })
    .toFile(join(outputDirectory, `${id}.webp`));
}
