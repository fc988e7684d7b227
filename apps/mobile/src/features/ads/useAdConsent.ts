import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { AdConsent, Ads } from '../../services/Ads';

export const AD_CONSENT_QUERY_KEY = ['adConsent'];

/** Runs the consent flow, only while the calling screen is visible, so that its forms never cover the tracker. */
export function useAdConsent(ads: Ads): AdConsent | undefined {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: AD_CONSENT_QUERY_KEY,
    queryFn: ads.gatherConsent,
    enabled: isFocused && isOnline,
    staleTime: Infinity,
  }).data;
}
