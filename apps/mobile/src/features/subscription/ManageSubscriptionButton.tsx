import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { STORE_DETAILS } from './storeDetails';

/** Opens the store that bills the subscription, which need not be this device's store. */
export function ManageSubscriptionButton(): ReactElement {
  const { billing } = useServices();
  const { subscription } = useEntitlement();
  const openUrl = useOpenUrl();
  const { subscriptionsUrl } = STORE_DETAILS[subscription?.store ?? billing.store];
  return (
    <Button label="Manage subscription" icon={ExternalLink} variant="text" onPress={() => openUrl(subscriptionsUrl)} />
  );
}
