import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { GUIDE_IDS, type GuideId } from '@crochet/pattern';
import sharp from 'sharp';
import { z } from 'zod';

import { type SheetEntry, writeContactSheet } from '../content/contactSheet';
import { createAnimation } from './createAnimation';
import { buildPose } from './pose/buildPose';
import { createFrameRenderer } from './raster/createFrameRenderer';
import { loadSprites } from './raster/sprites';
import { renderVideos } from './renderVideos';

const SHEET_DIRECTORY = '.data/drafts';
const STILL_WIDTH = 720;

/** Writes a still of the end of each motion, and a contact sheet of them. */
async function writeMotionSheet(id: GuideId): Promise<void> {
  const { scene, schedule, viewport } = createAnimation(id);
  const renderFrame = createFrameRenderer(STILL_WIDTH, viewport, await loadSprites());
  mkdirSync(join(SHEET_DIRECTORY, id), { recursive: true });
  const entries: SheetEntry[] = [];
  for (const { motion, startSeconds, durationSeconds } of schedule.motions.filter((item) => item.startSeconds >= 0)) {
    const slug = `${entries.length + 1}-${motion.kind}`;
    const imagePath = join(SHEET_DIRECTORY, id, `${slug}.jpg`);
    const pixels = renderFrame(buildPose(scene, startSeconds + durationSeconds));
    await sharp(pixels, { raw: { width: STILL_WIDTH, height: STILL_WIDTH, channels: 4 } }).toFile(imagePath);
    entries.push({ slug, imagePath });
  }
  const sheetPath = join(SHEET_DIRECTORY, `${id}.jpg`);
  await writeContactSheet(entries, sheetPath);
  console.log(sheetPath);
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { sheet: { type: 'boolean' } } });
const { data: ids } = z.array(z.enum(GUIDE_IDS)).min(1).safeParse(positionals);
if (!ids) {
  console.error(`Usage: npm run videos:render -- [--sheet] ID...\nAn ID is one of: ${GUIDE_IDS.join(', ')}`);
  process.exitCode = 2;
} else if (values.sheet) {
  await Promise.all(ids.map(writeMotionSheet));
} else {
  await renderVideos(ids);
}
