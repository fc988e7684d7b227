import { hash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getVideoScript, GUIDE_IDS, type GuideId, scheduleMotions } from '@crochet/pattern';

import { loadSprites } from './raster/sprites';
import { renderVideo } from './renderVideo';

/** Increment it after a change to the drawing, to make every video stale. */
const RENDERER_VERSION = 1;
const VIDEO_DIRECTORY = join(import.meta.dirname, '../../content/videos');
const MANIFEST_PATH = join(VIDEO_DIRECTORY, 'manifest.json');

/** The manifest maps each video's id to the hash of what it was rendered from. */
function readManifest(): Partial<Record<GuideId, string>> {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Partial<Record<GuideId, string>>;
}

function getSourceHash(id: GuideId): string {
  const script = getVideoScript(id);
  const source = JSON.stringify([RENDERER_VERSION, script.foundation, scheduleMotions(script)]);
  return hash('sha256', source).slice(0, 16);
}

export function listStaleVideos(): GuideId[] {
  const manifest = readManifest();
  const hasFiles = (id: GuideId): boolean =>
    ['mp4', 'webp'].every((extension) => existsSync(join(VIDEO_DIRECTORY, `${id}.${extension}`)));
  return GUIDE_IDS.filter((id) => manifest[id] !== getSourceHash(id) || !hasFiles(id));
}

export async function renderVideos(ids = listStaleVideos()): Promise<void> {
  const sprites = await loadSprites();
  for (const id of ids) {
    await renderVideo(id, VIDEO_DIRECTORY, sprites);
    writeFileSync(MANIFEST_PATH, `${JSON.stringify({ ...readManifest(), [id]: getSourceHash(id) }, GUIDE_IDS, 2)}\n`);
    console.log(`Rendered content/videos/${id}.mp4`);
  }
}
