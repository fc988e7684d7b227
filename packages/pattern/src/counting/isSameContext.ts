import { hasSameCounts, hasSameSlots } from './fabric';
import { INITIAL_CONTEXT, type RowContext } from './rowContext';

const COMPARED_KEYS = (Object.keys(INITIAL_CONTEXT) as (keyof RowContext)[]).filter(
  (key) => key !== 'fabric' && key !== 'colorKey',
);

/** True when a row makes the same stitches after `a` and `b`, apart from their color. */
export function isSameContext(a: RowContext | undefined, b: RowContext, readsLayout: boolean): boolean {
  if (a !== b && (!a || !COMPARED_KEYS.every((key) => a[key] === b[key]))) {
    return false;
  }
  if (a.fabric === b.fabric || !a.fabric || !b.fabric) {
    return a.fabric === b.fabric;
  }
  return hasSameCounts(a.fabric, b.fabric) && (!readsLayout || hasSameSlots(a.fabric, b.fabric));
}
