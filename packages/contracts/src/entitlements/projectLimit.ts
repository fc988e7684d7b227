import type { FreeLimits } from '../api/config';
import { hasProAccess, type Tier } from './tier';

/** Applies to every path to an active project: new, started from a pattern, and resumed. */
export function canActivateProject(activeProjectCount: number, tier: Tier, limits: FreeLimits): boolean {
  return hasProAccess(tier) || activeProjectCount < limits.activeProjects;
}

/** Returns the active projects past the limit. The most recently used stay active; ties resolve alike on all devices. */
export function selectProjectsToPause<ActiveProject extends { id: string; lastUsedAt: string }>(
  activeProjects: readonly ActiveProject[],
  tier: Tier,
  limits: FreeLimits,
): ActiveProject[] {
  if (hasProAccess(tier)) {
    return [];
  }
  return [...activeProjects]
    .sort(
      (first, second) =>
        Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt) || (first.id < second.id ? -1 : 1),
    )
    .slice(limits.activeProjects);
}
