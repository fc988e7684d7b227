import { hasProAccess } from '@crochet/contracts';
import { useEffect, useSyncExternalStore } from 'react';

import { useSyncClient } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStores } from '../../hooks/useStores';
import { pauseExcessProjects, resumeExcessProjects } from './projectLimit';
import type { PurchaseManager } from './PurchaseManager';

/** Pauses the projects that exceed the limit after an expiry, a sync or a restore, and resumes them with Pro. */
export function useProjectLimitEnforcement(purchaseManager: PurchaseManager): void {
  const stores = useStores();
  const { subscribe, getStatus } = useSyncClient();
  const { freeLimits } = useRemoteConfig();
  const isPro = hasProAccess(useEntitlement().tier);
  const activeCount = useRecords('project').filter(({ data }) => data.status === 'active').length;
  const excessCount = isPro ? 0 : activeCount - freeLimits.activeProjects;
  // A write before the pull has finished could overwrite another device's edit of the same project.
  const isPulling = useSyncExternalStore(subscribe, () => getStatus().connection === 'connecting');

  useEffect(() => {
    if (excessCount <= 0 || isPulling) {
      return undefined;
    }
    let isCurrent = true;
    const pauseProjects = (): void => {
      if (isCurrent) {
        pauseExcessProjects(stores, purchaseManager.getTier());
      }
    };
    // The cached tier can predate a renewal or a purchase on another device. It applies only if the refresh fails.
    purchaseManager.refreshEntitlement().then(pauseProjects, pauseProjects);
    return () => {
      isCurrent = false;
    };
  }, [excessCount, isPulling, purchaseManager, stores]);

  useEffect(() => {
    if (isPro && !isPulling) {
      resumeExcessProjects(stores);
    }
  }, [isPro, isPulling, stores]);
}
