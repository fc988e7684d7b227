import type { AiTool } from '@crochet/contracts';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useRemainingUses } from './useRemainingUses';

/** Returns the remaining uses of `tool`, or why no model can be reached. */
export function useToolStatus(tool: AiTool): { label: string; isReachable: boolean } {
  const isOnline = useIsOnline();
  const { features } = useRemoteConfig();
  const label = useRemainingUses(tool);
  if (isOnline && features.aiText) {
    return { label, isReachable: true };
  }
  return { label: isOnline ? 'Not available at the moment' : 'Needs a connection', isReachable: false };
}
