import { measureYarn } from '@crochet/geometry';
import { getSum } from '@crochet/geometry/math';
import type { MaterialItem, PatternContent } from '@crochet/pattern';

import { removeRoundingError } from '../../numbers/removeRoundingError';
import { isYarnLength } from '../../yarn/patternYarn';
import { markAsOriginal, markOriginalFigures } from './prose';

/** Returns the factor by which the yarn of one color grows or, without a key, that of all colors. */
export type YarnScale = (colorKey?: string) => number;

const SKEIN_NAME = /^(?:balls?|skeins?|hanks?|cakes?)\b/i;
const YARN_AMOUNT = /\d ?(?:g|grams?|oz|m|met(?:er|re)s?|yds?|yards?|balls?|skeins?|hanks?|cakes?)\b/i;
const STUFFING_NAME = /\b(?:stuffing|filling|fib(?:er|re) ?fill)\b/i;
/** Meters and grams are rounded up to a multiple of this. */
const MEASURED_AMOUNT_STEP = 5;

export function measureYarnScale(original: PatternContent, resized: PatternContent): YarnScale {
  const [originalLengths, resizedLengths] = [measureYarn(original), measureYarn(resized)];
  return (key) => {
    const isUsed = originalLengths.some(({ colorKey }) => colorKey === key);
    const sumMeters = (lengths: typeof originalLengths): number =>
      getSum(lengths.filter(({ colorKey }) => !isUsed || colorKey === key).map(({ meters }) => meters));
    return sumMeters(resizedLengths) / sumMeters(originalLengths);
  };
}

/** Marks text such as "400 yds of worsted", where a figure may describe either the project or one skein. */
export function markYarnAmounts(text: string): string {
  return YARN_AMOUNT.test(text) ? markAsOriginal(text) : text;
}

export function resizeMaterials(materials: readonly MaterialItem[], getYarnScale: YarnScale): MaterialItem[] {
  return materials.map((material) => {
    const { name, qty, unit, colorKey } = material;
    if (!isYarnLength(material) && !YARN_AMOUNT.test(`${qty} ${unit}`) && !SKEIN_NAME.test(name)) {
      return { ...material, name: markOriginalFigures(markYarnAmounts(name)) };
    }
    // Yarn grows with the area, and stuffing with the volume.
    const scale = STUFFING_NAME.test(name) ? getYarnScale() ** 1.5 : getYarnScale(colorKey);
    const step = isYarnLength(material) || unit === 'g' ? MEASURED_AMOUNT_STEP : 1;
    return { ...material, qty: step * Math.max(1, Math.ceil(removeRoundingError((qty * scale) / step))) };
  });
}
