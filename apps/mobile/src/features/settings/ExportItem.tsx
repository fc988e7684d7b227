import { formatCount } from '@crochet/pattern';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useSyncClient } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { BACKUP_MIME_TYPE } from '../../sync/backup/backupFormat';
import { exportBackup } from '../../sync/backup/exportBackup';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';

export function ExportItem(): ReactElement {
  const services = useServices();
  const syncClient = useSyncClient();
  const {
    mutate,
    isPending,
    isError,
    data: missingPhotoCount = 0,
  } = useMutation({
    mutationFn: async () => {
      const result = await exportBackup(services, syncClient);
      await services.shareSheet.shareFile(result.path, BACKUP_MIME_TYPE);
      return result.missingPhotoCount;
    },
  });
  return (
    <>
      <ListItem
        title="Export my data"
        description="Projects, patterns, photos and PDFs in one file"
        icon={Share}
        isBusy={isPending}
        onPress={mutate}
      />
      {isError && (
        <Notice
          tone="error"
          title="Nothing was exported"
          message="Check that this device has free storage, and try again."
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`The file is missing ${formatCount(missingPhotoCount, 'photo')}`}
          message="Photos from your other devices could not be downloaded. Export again once all of them have synced."
        />
      )}
    </>
  );
}
