import { BASE_STITCH_IDS, type BaseStitchId, type Gauge, type PatternContent, STITCHES } from '@crochet/pattern';

import { RELATIVE_HEIGHTS } from '../chart/layoutPhysicalFabric';
import { findMaximum, getItem } from '../math/lists';
import { clamp, roundToHalf } from '../math/numbers';
import { MM_PER_CM } from '../math/units';
import { getYarnWeight } from '../tables/yarnWeights';

/** The size of one single crochet. */
export interface StitchSize {
  widthMm: number;
  /** Width divided by height. */
  aspectRatio: number;
}

type YarnAndHook = Pick<PatternContent, 'yarnWeight' | 'hookMm'>;

export const DEFAULT_YARN_WEIGHT = 4;
export const GAUGE_SIZE_CM = 10;
/** By yarn weight, from the middle of its range of wraps per inch. */
const YARN_DIAMETERS_MM = [0.75, 1.2, 1.7, 2, 2.4, 3.4, 4.6, 9];
/** A linear fit of the stitch width to the gauges on yarn labels and in toy patterns. */
const WIDTH_PER_HOOK_MM = 1.15;
const WIDTH_PER_YARN_MM = 0.6;
/** A hook below this multiple of the yarn diameter gives the tight fabric of toys and baskets. */
const TIGHT_HOOK_RATIO = 1.7;
const ASPECT_RATIOS = { tight: 1.08, relaxed: 1.16, minimum: 0.7, maximum: 1.7 };
const MIN_WHOLE_GAUGE_COUNT = 8;

function getRelativeHeight(stitchId: BaseStitchId): number {
  return getItem(RELATIVE_HEIGHTS, STITCHES[stitchId].height);
}

/** Returns the stitch size that is usual for the yarn and the hook. */
export function estimateStitchSize({ yarnWeight = DEFAULT_YARN_WEIGHT, hookMm }: YarnAndHook): StitchSize {
  const yarnDiameterMm = getItem(YARN_DIAMETERS_MM, yarnWeight);
  const usedHookMm = hookMm ?? getYarnWeight(yarnWeight).hookMm[0];
  return {
    widthMm: WIDTH_PER_HOOK_MM * usedHookMm + WIDTH_PER_YARN_MM * yarnDiameterMm,
    aspectRatio: usedHookMm < TIGHT_HOOK_RATIO * yarnDiameterMm ? ASPECT_RATIOS.tight : ASPECT_RATIOS.relaxed,
  };
}

/** Returns the usual gauge in `stitchId`, in whole stitches and rows, or in halves where there are few. */
export function estimateGauge(yarnAndHook: YarnAndHook, stitchId: BaseStitchId): Gauge {
  const { widthMm, aspectRatio } = estimateStitchSize(yarnAndHook);
  const roundCount = (count: number): number =>
    count < MIN_WHOLE_GAUGE_COUNT ? roundToHalf(count) : Math.round(count);
  const stitches = roundCount((GAUGE_SIZE_CM * MM_PER_CM) / widthMm);
  const rows = roundCount((stitches * aspectRatio) / getRelativeHeight(stitchId));
  return { stitches, rows, sizeCm: GAUGE_SIZE_CM, stitchName: stitchId };
}

/** Derives the stitch size from the gauge, or else from the yarn and the hook. */
export function getStitchSize(content: PatternContent): StitchSize {
  const { gauge, termsStyle } = content;
  const estimate = estimateStitchSize(content);
  if (!gauge) return estimate;
  const getAspectRatio = (id: BaseStitchId): number => (gauge.rows * getRelativeHeight(id)) / gauge.stitches;
  // A gauge that names no plain stitch is read as the one whose proportions it matches best.
  const stitchId =
    BASE_STITCH_IDS.find((id) => STITCHES[id].terms[termsStyle].abbreviation === gauge.stitchName) ??
    findMaximum(BASE_STITCH_IDS, (id) => -Math.abs(getAspectRatio(id) - estimate.aspectRatio));
  return {
    widthMm: (gauge.sizeCm * MM_PER_CM) / gauge.stitches,
    aspectRatio: clamp(getAspectRatio(stitchId), ASPECT_RATIOS.minimum, ASPECT_RATIOS.maximum),
  };
}
