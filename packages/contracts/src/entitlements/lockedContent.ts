import { hasProAccess, type Tier } from './tier';

/** The ids of the stitch guide entries whose videos are free and bundled with the app. */
export const FREE_VIDEO_IDS: readonly string[] = ['chain', 'single-crochet', 'magic-ring'];

export function isPatternLocked(pattern: { isPro: boolean }, tier: Tier): boolean {
  return pattern.isPro && !hasProAccess(tier);
}

export function isVideoLocked(videoId: string, tier: Tier): boolean {
  return !FREE_VIDEO_IDS.includes(videoId) && !hasProAccess(tier);
}
