import { canActivateProject } from '@crochet/contracts';

import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStores } from '../../hooks/useStores';
import { listActiveProjects } from './projectLimit';
import { usePurchaseManager } from './usePurchaseManager';
import { useRequirePro } from './useRequirePro';

/**
 * Returns a function that calls `activateProject` if one more project may be active. At the limit it opens the
 * paywall, and calls `activateProject` after the user has subscribed or paused a project.
 */
export function useProjectLimit(): (activateProject: () => void) => void {
  const { recordStore } = useStores();
  const { freeLimits } = useRemoteConfig();
  const purchaseManager = usePurchaseManager();
  const requirePro = useRequirePro();
  const isBelowLimit = (): boolean =>
    canActivateProject(listActiveProjects(recordStore).length, purchaseManager.getTier(), freeLimits);
  return (activateProject) => {
    if (isBelowLimit()) {
      activateProject();
      return;
    }
    void requirePro({ kind: 'projects' }).then(() => {
      if (isBelowLimit()) {
        activateProject();
      }
    });
  };
}
