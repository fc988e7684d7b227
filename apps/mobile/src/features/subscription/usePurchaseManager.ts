import { createContext } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { PurchaseManager } from './PurchaseManager';

export const PurchaseManagerContext = createContext<PurchaseManager | null>(null);

export function usePurchaseManager(): PurchaseManager {
  return useRequiredContext(PurchaseManagerContext, 'PurchaseManagerContext');
}
