import { MM_PER_CM } from '../math/units';
import { estimateStitchSize, getStitchSize } from '../measurement/stitchSize';
import { getYarnWeight } from '../tables/yarnWeights';
import type { ContentRule } from './contentRule';

/** Toys use a hook far below the standard range, and lace one above it. */
const HOOK_RANGE_SCALE = { minimum: 0.5, maximum: 1.35 };
const MAX_LACE_HOOK_MM = 4;
const MAX_WIDTH_ERROR = 0.25;
const ASPECT_RATIO_RANGE = { minimum: 0.8, maximum: 1.55 };

/** The hook suits the yarn weight, and the gauge suits both. */
export const checkGaugeIsPlausible: ContentRule = (content) => {
  const { yarnWeight, hookMm, gauge } = content;
  if (yarnWeight === undefined || hookMm === undefined) return [];
  const standardHooksMm = getYarnWeight(yarnWeight).hookMm;
  const minHookMm = standardHooksMm[0] * HOOK_RANGE_SCALE.minimum;
  const maxHookMm = Math.max(MAX_LACE_HOOK_MM, standardHooksMm[1] * HOOK_RANGE_SCALE.maximum);
  if (hookMm < minHookMm || hookMm > maxHookMm) {
    return [
      { message: `a ${hookMm} mm hook is too ${hookMm < minHookMm ? 'small' : 'large'} for yarn weight ${yarnWeight}` },
    ];
  }
  if (!gauge) return [];
  const expectedCount = (gauge.sizeCm * MM_PER_CM) / estimateStitchSize(content).widthMm;
  if (Math.abs(gauge.stitches / expectedCount - 1) > MAX_WIDTH_ERROR) {
    return [
      {
        message: `the gauge has ${gauge.stitches} stitches, but this yarn and hook give about ${Math.round(expectedCount)}`,
      },
    ];
  }
  const { aspectRatio } = getStitchSize(content);
  const isProportionate = aspectRatio >= ASPECT_RATIO_RANGE.minimum && aspectRatio <= ASPECT_RATIO_RANGE.maximum;
  return isProportionate ? [] : [{ message: `a gauge of ${gauge.rows} rows does not suit ${gauge.stitches} stitches` }];
};
