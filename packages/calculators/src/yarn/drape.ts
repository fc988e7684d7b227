import { getSum } from '@crochet/geometry/math';

import { FIBERS } from './fibers';
import type { YarnProfile } from './yarn';

export type Drape = 'low' | 'medium' | 'high';
export type Surface = 'smooth' | 'chenille' | 'fluffy' | 'textured';

const SURFACE_WORDS: readonly [Surface, RegExp][] = [
  ['chenille', /\b(?:chenille|velvet|plush)\b/i],
  ['fluffy', /\b(?:fluffy|brushed|blown)\b/i],
  ['textured', /\b(?:eyelash|fur\b|boucl)/i],
];
/** Model-labelled. */
const DRAPE_OFFSETS: Record<Surface, number> = { smooth: 0, chenille: 0.1, fluffy: 0.1, textured: -0.05 };
const NEUTRAL_DRAPE = 0.5;
const DRAPE_THRESHOLDS = { medium: 0.38, high: 0.62 };

/** A yarn is taken to be smooth unless `texture` says otherwise. */
export function classifySurface(texture = ''): Surface {
  return SURFACE_WORDS.find(([, words]) => words.test(texture))?.[0] ?? 'smooth';
}

/** Estimates drape from 0 to 1. Returns `undefined` when the fibers are unknown. */
export function estimateDrapeScore({ fibers, texture }: YarnProfile): number | undefined {
  if (fibers.length === 0) {
    return undefined;
  }
  const shares = fibers.map(({ name, percentage }) => ((FIBERS.get(name)?.drape ?? NEUTRAL_DRAPE) * percentage) / 100);
  return getSum(shares) + DRAPE_OFFSETS[classifySurface(texture)];
}

export function estimateDrape(yarn: YarnProfile): Drape | undefined {
  const score = estimateDrapeScore(yarn);
  if (score === undefined) {
    return undefined;
  }
  if (score < DRAPE_THRESHOLDS.medium) {
    return 'low';
  }
  return score < DRAPE_THRESHOLDS.high ? 'medium' : 'high';
}
