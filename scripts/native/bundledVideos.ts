import { basename } from 'node:path';

import { FREE_VIDEO_IDS } from '@crochet/contracts';

/** Checks that the videos among a release bundle's `sourcePaths` are exactly the free ones. */
export function findBundledVideoErrors(sourcePaths: string[]): string[] {
  const bundledIds = sourcePaths.filter((path) => path.endsWith('.mp4')).map((path) => basename(path, '.mp4'));
  return [
    ...FREE_VIDEO_IDS.filter((id) => !bundledIds.includes(id)).map((id) => `The release bundle lacks ${id}.mp4`),
    ...bundledIds.filter((id) => !FREE_VIDEO_IDS.includes(id)).map((id) => `The release bundle contains ${id}.mp4`),
  ];
}
