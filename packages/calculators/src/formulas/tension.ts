import { findAdjacentHook } from '../hooks/findHooks';
import type { HookSize } from '../hooks/hookSizes';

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
/** Keeps a difference of exactly the tolerance within it. */
const ROUNDING_ERROR = 1e-9;

export function compareTension({ targetCount, measuredCount, hookMm }: TensionInput): TensionResult {
  const relativeDifference = (measuredCount - targetCount) / targetCount;
  const widthRatio = targetCount / measuredCount;
  if (Math.abs(relativeDifference) <= TENSION_TOLERANCE + ROUNDING_ERROR) {
    return { relativeDifference, widthRatio, advice: 'keep' };
  }
  const advice = relativeDifference > 0 ? 'up' : 'down';
  const suggestedHook = hookMm === undefined ? undefined : findAdjacentHook(hookMm, advice);
  return { relativeDifference, widthRatio, advice, suggestedHook };
}
