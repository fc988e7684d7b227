import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Plan } from '../../services/Billing';
import { Button } from '../../ui/Button';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describePlan } from './describePlan';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchaseManager } from './usePurchaseManager';

/** The terms of `plan` and the button that buys it. Both are hidden while a purchase awaits its confirmation. */
export function PurchaseAction({ plan }: { plan: Plan }): ReactElement {
  const purchaseManager = usePurchaseManager();
  const {
    mutate,
    isPending,
    error,
    data: outcome,
  } = useMutation({ mutationFn: () => purchaseManager.purchasePlan(plan) });
  const { terms, action } = describePlan(plan);
  return (
    <VStack gap="sm">
      <PurchaseNotice outcome={outcome} error={error} />
      {outcome !== 'pending' && outcome !== 'unconfirmed' && (
        <>
          <Text variant="captionBold" align="center">
            {terms}
          </Text>
          <Button label={action} isBusy={isPending} onPress={mutate} />
        </>
      )}
    </VStack>
  );
}
