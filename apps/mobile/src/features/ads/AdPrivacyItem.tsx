import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Ads } from '../../services/Ads';
import { ListItem } from '../../ui/ListItem';
import { AD_CONSENT_QUERY_KEY } from './useAdConsent';

/** Reopens the consent form, in the regions that have one. */
export function AdPrivacyItem({ ads }: { ads: Ads }): ReactElement | null {
  const { toasts } = useServices();
  const queryClient = useQueryClient();
  const { data: hasPrivacyOptions } = useQuery({ queryKey: ['adPrivacyOptions'], queryFn: ads.hasPrivacyOptions });
  const { mutate: showPrivacyOptions } = useMutation({
    mutationFn: ads.showPrivacyOptions,
    // Removes the banner that was requested under the previous answer.
    onSuccess: () => queryClient.resetQueries({ queryKey: AD_CONSENT_QUERY_KEY }),
    onError: () => toasts.showError('The options could not be loaded'),
  });
  return hasPrivacyOptions ? (
    <ListItem
      title="Ad privacy options"
      description="Choose what advertisers may use"
      icon={SlidersHorizontal}
      onPress={showPrivacyOptions}
    />
  ) : null;
}
