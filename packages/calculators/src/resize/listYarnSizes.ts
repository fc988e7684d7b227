import { DEFAULT_YARN_WEIGHT, estimateStitchSize, YARN_WEIGHTS } from '@crochet/geometry';
import { getItem, roundSizeCm } from '@crochet/geometry/math';
import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { findNearestHook } from '../hooks/findHooks';

/** What the unchanged rows make in another yarn. */
export interface YarnSize {
  yarnWeight: number;
  hookMm: number;
  /** The size, and the length of yarn, relative to the pattern as written. */
  scale: number;
  finishedSize: FinishedSize | undefined;
  isOriginal: boolean;
}

/** Model-labelled, by yarn weight. Toys and baskets take the tight hook. */
const HOOKS_MM = { usual: [2, 3, 3.5, 4, 5, 6.5, 9, 15], tight: [1.25, 2.25, 2.5, 3, 3.5, 4.5, 6.5, 12] };

function scaleSize(size: FinishedSize, scale: number): FinishedSize {
  return Object.fromEntries(
    Object.entries(size).map(([field, sizeCm]) => [field, sizeCm && roundSizeCm(sizeCm * scale)]),
  );
}

/** Lists the size that each yarn weight gives, with a hook that keeps the fabric about as firm as the original. */
export function listYarnSizes(content: PatternContent): YarnSize[] {
  const { yarnWeight: originalWeight = DEFAULT_YARN_WEIGHT, finishedSize, category } = content;
  const [usualMm, tightMm] = [getItem(HOOKS_MM.usual, originalWeight), getItem(HOOKS_MM.tight, originalWeight)];
  const originalHookMm = content.hookMm ?? (category === 'amigurumi' ? tightMm : usualMm);
  const hooksMm = originalHookMm < (usualMm + tightMm) / 2 ? HOOKS_MM.tight : HOOKS_MM.usual;
  const originalWidthMm = estimateStitchSize({ yarnWeight: originalWeight, hookMm: originalHookMm }).widthMm;
  return YARN_WEIGHTS.map(({ weight: yarnWeight }) => {
    const isOriginal = yarnWeight === originalWeight;
    const hookMm = isOriginal
      ? originalHookMm
      : findNearestHook((getItem(hooksMm, yarnWeight) * originalHookMm) / getItem(hooksMm, originalWeight)).mm;
    const scale = estimateStitchSize({ yarnWeight, hookMm }).widthMm / originalWidthMm;
    return { yarnWeight, hookMm, scale, isOriginal, finishedSize: finishedSize && scaleSize(finishedSize, scale) };
  });
}
