import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { type Backup, readBackup } from '../../sync/backup/readBackup';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { ListItem } from '../../ui/ListItem';
import { Sheet } from '../../ui/Sheet';
import { RestoreSheet } from './RestoreSheet';

/** Storage providers disagree on the type of an archive. */
const ANY_MIME_TYPE = '*/*';

export function RestoreItem(): ReactElement {
  const { documentPicker, files } = useServices();

  async function pickBackup(): Promise<Backup | null> {
    const document = await documentPicker.pickDocument(ANY_MIME_TYPE);
    if (!document) {
      return null;
    }
    try {
      return await readBackup(files, document.path);
    } catch (readError) {
      files.deleteFile(document.path);
      throw readError;
    }
  }

  const { mutate, reset, isPending, error, data: backup } = useMutation({ mutationFn: pickBackup });

  function closeBackup({ path }: Backup): void {
    files.deleteFile(path);
    reset();
  }

  return (
    <>
      <ListItem
        title="Restore from a file"
        description="Brings back what you exported"
        icon={ArchiveRestore}
        isBusy={isPending}
        onPress={mutate}
      />
      {error && (
        <Sheet title="Nothing was restored" onClose={reset}>
          <ErrorNotice error={error} />
          <Button label="OK" variant="secondary" onPress={reset} />
        </Sheet>
      )}
      {backup && <RestoreSheet backup={backup} onClose={() => closeBackup(backup)} />}
    </>
  );
}
