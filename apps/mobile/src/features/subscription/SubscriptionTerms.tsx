import type { ReactElement } from 'react';

import { useOpenLegalPage } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { HStack, VStack } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { STORE_DETAILS } from './storeDetails';

export function SubscriptionTerms(): ReactElement {
  const { billing } = useServices();
  const openLegalPage = useOpenLegalPage();
  return (
    <VStack gap="xs">
      <Caption align="center">
        Pro renews automatically, and is billed by {STORE_DETAILS[billing.store].label}. To avoid a charge, cancel there
        at least 24 hours before it is due. Nothing you have made is deleted when Pro ends.
      </Caption>
      <HStack justify="center" wrap>
        <Button label="Terms of use" variant="text" onPress={() => openLegalPage('terms')} />
        <Button label="Privacy policy" variant="text" onPress={() => openLegalPage('privacy')} />
      </HStack>
    </VStack>
  );
}
