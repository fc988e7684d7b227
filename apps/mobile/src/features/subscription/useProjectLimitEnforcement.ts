import { hasProAccess } from '@crochet/contracts';
import { useEffect, useSyncExternalStore } from 'react';

import { useSyncClient } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStores } from '../../hooks/useStores';
import { isActiveProject } from '../projects/isActiveProject';
import { PAUSED_PROJECT_IDS, pauseExcessProjects, resumeExcessProjects } from './projectLimit';
import type { PurchaseManager } from './PurchaseManager';

/** Pauses the projects that exceed the limit after an expiry, a sync or a restore, and resumes them with Pro. */
export function useProjectLimitEnforcement(purchaseManager: PurchaseManager): void {
  const stores = useStores();
  const { subscribe, getStatus } = useSyncClient();
  const { freeLimits } = useRemoteConfig();
  const isPro = hasProAccess(useEntitlement().tier);
  const activeCount = useRecords('project').filter(isActiveProject).length;
  const excessCount = isPro ? 0 : activeCount - freeLimits.activeProjects;
  const [pausedProjectIds] = useStoredValue(PAUSED_PROJECT_IDS);
  const needsResume = isPro && pausedProjectIds.length > 0;
  const needsWrite = excessCount > 0 || needsResume;
  // A write before the pull has finished could overwrite another device's edit of the same project.
  const canWrite = useSyncExternalStore(subscribe, () => needsWrite && getStatus().connection !== 'connecting');

  useEffect(() => {
    if (excessCount <= 0 || !canWrite) {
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
  }, [excessCount, canWrite, purchaseManager, stores]);

  useEffect(() => {
    if (needsResume && canWrite) {
      resumeExcessProjects(stores);
    }
  }, [needsResume, canWrite, stores]);
}
