import type { RecordKind } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';

import { formatDate } from '../../formatting/formatDates';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { Backup } from '../../sync/backup/readBackup';
import { listRevertedProjects, restoreBackup } from '../../sync/backup/restoreBackup';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

function describeContent({ records, photosByKey }: Backup): string {
  const countRecords = (kind: RecordKind): number =>
    records.filter((record) => record.kind === kind && record.deletedAt === null).length;
  const projects = formatCount(countRecords('project'), 'project');
  const patterns = formatCount(countRecords('pattern'), 'pattern');
  return `${projects}, ${patterns} and ${formatCount(photosByKey.size, 'photo')}`;
}

function RevertedProjectsNotice({ backup }: { backup: Backup }): ReactElement | null {
  const stores = useStores();
  const [projects] = useState(() => listRevertedProjects(stores, backup));
  return projects.length === 0 ? null : (
    <Notice
      tone="warning"
      title={`${formatCount(projects.length, 'project')} will go back to that day`}
      message={`This undoes later counting and pattern edits in ${projects.map(({ data }) => `“${data.name}”`).join(', ')}.`}
    />
  );
}

export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactElement {
  const services = useServices();
  const stores = useStores();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => restoreBackup(services, stores, backup),
    onSuccess: () => {
      services.toasts.showSuccess('Your data is restored');
      onClose();
    },
  });
  return (
    <Sheet title="Restore this file?" onClose={isPending ? () => undefined : onClose}>
      <Card>
        <ListRow
          accessible
          icon={Archive}
          tone="neutral"
          title={`Exported ${formatDate(backup.createdAt)}`}
          description={describeContent(backup)}
        />
      </Card>
      <RevertedProjectsNotice backup={backup} />
      <Text>
        Everything in the file comes back as it was. Anything that you have added since stays, and an edited note or
        pattern of your own is kept in both versions.
      </Text>
      {isError && (
        <Notice tone="error" title="Not everything was restored" message="Free up some storage, and try again." />
      )}
      <Button label="Restore" isBusy={isPending} onPress={mutate} />
      <Button label="Cancel" variant="text" disabled={isPending} onPress={onClose} />
    </Sheet>
  );
}
