import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getVideoScript, GUIDE_IDS, type GuideId, scheduleMotions } from '@crochet/pattern';

import { loadSprites } from './raster/sprites';
import { renderVideo } from './renderVideo';

const VIDEO_DIRECTORY = join(import.meta.dirname, '../../content/videos');
const MANIFEST_PATH = join(VIDEO_DIRECTORY, 'manifest.json');

/** The manifest maps each video's id to its version. */
function readManifest(): Partial<Record<GuideId, string>> {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Partial<Record<GuideId, string>>;
}

/** Covers the file too, so that apps download a video again whenever it has been rendered anew. */
function computeVersion(id: GuideId): string {
  const script = getVideoScript(id);
  return createHash('sha256')
    .update(JSON.stringify([script.foundation, scheduleMotions(script)]))
    .update(readFileSync(join(VIDEO_DIRECTORY, `${id}.mp4`)))
    .digest('hex')
    .slice(0, 16);
}

export function listStaleVideos(): GuideId[] {
  const manifest = readManifest();
  const hasFiles = (id: GuideId): boolean =>
    ['mp4', 'webp'].every((extension) => existsSync(join(VIDEO_DIRECTORY, `${id}.${extension}`)));
  return GUIDE_IDS.filter((id) => !hasFiles(id) || manifest[id] !== computeVersion(id));
}

export async function renderVideos(ids = listStaleVideos()): Promise<void> {
  const sprites = await loadSprites();
  for (const id of ids) {
    await renderVideo(id, VIDEO_DIRECTORY, sprites);
    writeFileSync(MANIFEST_PATH, `${JSON.stringify({ ...readManifest(), [id]: computeVersion(id) }, GUIDE_IDS, 2)}\n`);
    console.log(`Rendered content/videos/${id}.mp4`);
  }
}
