import { capitalize, type MaterialItem, type PatternContent } from '@crochet/pattern';

import { annotateLengths } from '../../formatting/annotateLengths';
import type { Units } from '../../formatting/formatMeasurements';
import { preventLineBreaks } from '../../formatting/formatText';

const COLOR_KEY_SUFFIX = / \(\w{1,3}\)$/;

export type MaterialSource = Pick<PatternContent, 'materials' | 'hookMm'>;

const HOOK_WORD = /\bhooks?\b/i;

/** Returns the materials with the hook after the yarn. An empty list, or one that names a hook, is unchanged. */
export function listMaterials({ materials, hookMm }: MaterialSource): MaterialItem[] {
  if (hookMm === undefined || materials.length === 0 || materials.some(({ name }) => HOOK_WORD.test(name))) {
    return materials;
  }
  const hookIndex = materials.findLastIndex(({ colorKey }) => colorKey !== undefined) + 1;
  return materials.toSpliced(hookIndex, 0, { name: `${hookMm} mm crochet hook`, qty: 1, unit: '' });
}

export function formatMaterialName({ name }: MaterialItem, units: Units): string {
  return capitalize(annotateLengths(name, units)).replace(COLOR_KEY_SUFFIX, preventLineBreaks);
}
