import { getSum } from '@crochet/geometry/math';

import { FIBERS } from './fibers';
import type { YarnProfile } from './yarn';

export type Drape = 'low' | 'medium' | 'high';
export type Surface = 'smooth' | 'chenille' | 'fluffy' | 'furry' | 'scrubby' | 'textured';

const SURFACE_WORDS: readonly [Surface, RegExp][] = [
  ['chenille', /\b(?:chenille|velvety?|plush)\b/i],
  ['fluffy', /\b(?:fluffy|brushed|blown)\b/i],
  ['scrubby', /\bscrub/i],
  ['furry', /\b(?:eyelash|fur|faux)\b/i],
  ['textured', /\b(?:boucl|binder\b|slub)/i],
];
/** Model-labelled. */
const DRAPE_OFFSETS: Record<Surface, number> = {
  smooth: 0,
  chenille: 0.1,
  fluffy: 0.1,
  furry: 0,
  scrubby: -0.3,
  textured: -0.05,
};
const MIN_FLUFFY_MOHAIR_PERCENTAGE = 50;
const NEUTRAL_DRAPE = 0.5;
const DRAPE_THRESHOLDS = { medium: 0.38, high: 0.62 };

/** A yarn is taken to be smooth unless its texture, the name of its line or its mohair says otherwise. */
export function classifySurface({ texture = '', line = '', fibers }: YarnProfile): Surface {
  const isMohair = fibers.some(
    ({ name, percentage }) => name === 'mohair' && percentage >= MIN_FLUFFY_MOHAIR_PERCENTAGE,
  );
  const text = `${line} ${texture}`;
  return SURFACE_WORDS.find(([, words]) => words.test(text))?.[0] ?? (isMohair ? 'fluffy' : 'smooth');
}

/** Estimates drape from 0 to 1. Returns `undefined` when the fibers are unknown. */
export function estimateDrapeScore(yarn: YarnProfile): number | undefined {
  const { fibers } = yarn;
  if (fibers.length === 0) {
    return undefined;
  }
  const shares = fibers.map(({ name, percentage }) => ((FIBERS.get(name)?.drape ?? NEUTRAL_DRAPE) * percentage) / 100);
  return getSum(shares) + DRAPE_OFFSETS[classifySurface(yarn)];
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
