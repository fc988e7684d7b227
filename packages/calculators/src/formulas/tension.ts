import { findAdjacentHook } from '../hooks/findHooks';
import type { HookSize } from '../hooks/hookSizes';
import { removeRoundingError } from '../numbers/removeRoundingError';

export interface TensionInput {
  /** Both counts are stitches over the same width. */
  targetCount: number;
  measuredCount: number;
  hookMm?: number;
}

export interface TensionResult {
  /** Positive when the swatch has more stitches than the target. */
  relativeDifference: number;
  /** The width of the user's work as a fraction of the intended width. */
  widthRatio: number;
  advice: 'keep' | 'up' | 'down';
  /** `undefined` without `hookMm`, and past the end of the table. */
  suggestedHook?: HookSize;
}

export const TENSION_TOLERANCE = 0.05;

export function compareTension({ targetCount, measuredCount, hookMm }: TensionInput): TensionResult {
  const relativeDifference = removeRoundingError((measuredCount - targetCount) / targetCount);
  const widthRatio = targetCount / measuredCount;
  if (Math.abs(relativeDifference) <= TENSION_TOLERANCE) {
    return { relativeDifference, widthRatio, advice: 'keep' };
  }
  const advice = relativeDifference > 0 ? 'up' : 'down';
  const suggestedHook = hookMm === undefined ? undefined : findAdjacentHook(hookMm, advice);
  return { relativeDifference, widthRatio, advice, suggestedHook };
}
