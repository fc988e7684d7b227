import { type AiTool, getAiUsageEndpoint, getRemainingAiUses } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import { useQuery } from '@tanstack/react-query';

import { useApi, useAuthState } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';

export const AI_USAGE_QUERY_KEY = ['aiUsage'];

/** Returns a label such as "2 free uses left". */
export function useRemainingUses(tool: AiTool): string {
  const api = useApi();
  const { tier } = useEntitlement();
  const { freeLimits } = useRemoteConfig();
  const { data: usage } = useQuery({
    queryKey: AI_USAGE_QUERY_KEY,
    queryFn: ({ signal }) => api.request(getAiUsageEndpoint, { signal }),
    enabled: useAuthState().status === 'signedIn',
  });
  const remainingCount = getRemainingAiUses(usage?.usedCounts[tool] ?? 0, tier, freeLimits);
  if (remainingCount === null) {
    return 'Unlimited';
  }
  const uses = remainingCount === 0 ? 'No free uses' : formatCount(remainingCount, 'free use');
  return `${uses} ${usage ? 'left' : 'a month'}`;
}
