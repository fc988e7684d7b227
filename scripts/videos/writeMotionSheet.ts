import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { getGuideEntry, type GuideId } from '@crochet/pattern';
import sharp from 'sharp';

import { type SheetEntry, writeContactSheet } from '../content/contactSheet';
import { createAnimation } from './createAnimation';
import { buildPose } from './pose/buildPose';
import { createFrameRenderer } from './raster/createFrameRenderer';
import { loadSprites } from './raster/sprites';

const SHEET_DIRECTORY = '.data/drafts';
const STILL_WIDTH = 720;

/** Writes a still of the end of each motion and a contact sheet of them, and prints the written steps. */
export async function writeMotionSheet(id: GuideId): Promise<void> {
  const { scene, schedule, viewport } = createAnimation(id);
  const renderFrame = createFrameRenderer(STILL_WIDTH, viewport, await loadSprites());
  mkdirSync(join(SHEET_DIRECTORY, id), { recursive: true });
  const entries: SheetEntry[] = [];
  for (const { motion, startSeconds, durationSeconds } of schedule.motions.filter((item) => item.startSeconds >= 0)) {
    const isRepeat = startSeconds >= (schedule.repeatStartSeconds ?? Infinity);
    const stepNumber = schedule.stepStartSeconds.filter((seconds) => seconds <= startSeconds).length;
    const slug = `${entries.length + 1}-${isRepeat ? 'repeat' : `step${stepNumber}`}-${motion.kind}`;
    const imagePath = join(SHEET_DIRECTORY, id, `${slug}.jpg`);
    const pixels = renderFrame(buildPose(scene, startSeconds + durationSeconds));
    await sharp(pixels, { raw: { width: STILL_WIDTH, height: STILL_WIDTH, channels: 4 } }).toFile(imagePath);
    entries.push({ slug, imagePath });
  }
  const sheetPath = join(SHEET_DIRECTORY, `${id}.jpg`);
  await writeContactSheet(entries, sheetPath);
  const steps = getGuideEntry(id, 'US').steps.map((step, index) => `${index + 1}. ${step}`);
  console.log([sheetPath, ...steps].join('\n'));
}
