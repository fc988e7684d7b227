import type { MaterialItem, PatternContent } from '@crochet/pattern';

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
