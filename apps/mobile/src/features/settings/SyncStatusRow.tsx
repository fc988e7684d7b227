import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { useSyncClient } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import type { Tone } from '../../ui/theme';
import { describeSyncStatus, type SyncDescription } from './describeSyncStatus';
import { useSyncStatus } from './useSyncStatus';

const APPEARANCE_BY_STATE: Record<SyncDescription['state'], { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'warning' },
};

export function SyncStatusRow(): ReactElement {
  const syncClient = useSyncClient();
  const { state, title, description } = describeSyncStatus(useSyncStatus());
  return (
    <>
      <ListRow accessible {...APPEARANCE_BY_STATE[state]} title={title} description={description} />
      {state === 'failed' && <Button label="Try now" variant="secondary" onPress={() => syncClient.restart()} />}
    </>
  );
}
