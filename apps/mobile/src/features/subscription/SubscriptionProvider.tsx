import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { PurchaseManager } from './PurchaseManager';
import { useProjectLimitEnforcement } from './useProjectLimitEnforcement';
import { PurchaseManagerContext } from './usePurchaseManager';

export function SubscriptionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const accountManager = useAccountManager();
  const [purchaseManager] = useState(() => new PurchaseManager(services, accountManager));
  useEffect(() => purchaseManager.start(), [purchaseManager]);
  useProjectLimitEnforcement(purchaseManager);
  return <PurchaseManagerContext value={purchaseManager}>{children}</PurchaseManagerContext>;
}
