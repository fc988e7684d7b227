import { hasProAccess } from '@crochet/contracts';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { VStack } from '../../ui/Stack';
import { TitledCard } from '../../ui/TitledCard';
import { describeEntitlement } from './describeEntitlement';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { RestorePurchasesButton } from './RestorePurchasesButton';
import { useRequirePro } from './useRequirePro';

export function SubscriptionSection(): ReactElement {
  const { clock, toasts } = useServices();
  const { freeLimits } = useRemoteConfig();
  const entitlement = useEntitlement();
  const requirePro = useRequirePro();
  const isPro = hasProAccess(entitlement.tier);
  return (
    <TitledCard title="Subscription">
      <ListRow accessible icon={Crown} {...describeEntitlement(entitlement, freeLimits, clock.getTime())} />
      <VStack gap="sm">
        {!isPro && (
          <Button label="See what Pro adds" variant="secondary" onPress={() => void requirePro({ kind: 'request' })} />
        )}
        {/* The store can still be retrying the payment of a subscription that has ended here. */}
        {(isPro || entitlement.subscription) && <ManageSubscriptionButton />}
        <RestorePurchasesButton key={entitlement.tier} onRestored={() => toasts.showSuccess('Pro is active')} />
      </VStack>
    </TitledCard>
  );
}
