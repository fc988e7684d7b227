import { z } from 'zod';

import type { FreeLimits } from '../api/config';
import { hasProAccess, type Tier } from './tier';

/** Each tool has its own monthly limit. Refine counts as `generate`. */
export const aiToolSchema = z.enum(['generate', 'scan', 'explain', 'check', 'substitute', 'chat']);
export type AiTool = z.infer<typeof aiToolSchema>;

/** Returns the UTC calendar month of `time` (epoch milliseconds) as YYYY-MM. */
export function getUsageMonth(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM'.length);
}

/** Returns `null` when uses are unlimited. */
export function getRemainingAiUses(usedCount: number, tier: Tier, limits: FreeLimits): number | null {
  return hasProAccess(tier) ? null : Math.max(0, limits.aiUsesPerMonth - usedCount);
}
