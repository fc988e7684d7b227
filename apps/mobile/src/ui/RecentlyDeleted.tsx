import { type RecordData, type RecordKind, RESTORE_PERIOD_DAYS } from '@crochet/contracts';
import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { useStores } from '../hooks/useStores';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { HStack } from './Stack';
import { Text } from './Text';
import { WrappingColumn } from './WrappingColumn';

interface RecentlyDeletedProps<Kind extends RecordKind> {
  kind: Kind;
  getName: (data: RecordData<Kind>) => string;
}

/** A button that lists the deleted records of `kind` that can be restored. It is hidden when there are none. */
export function RecentlyDeleted<Kind extends RecordKind>({
  kind,
  getName,
}: RecentlyDeletedProps<Kind>): ReactElement | null {
  const { recordStore } = useStores();
  const records = useSyncExternalStore(recordStore.subscribe, () => recordStore.listDeletedRecords(kind));
  const [isOpen, setIsOpen] = useState(false);

  function handleRestore(id: string): void {
    setIsOpen(false);
    recordStore.restoreRecord(kind, id);
  }

  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <Button label="Recently deleted" variant="text" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Recently deleted" onClose={() => setIsOpen(false)}>
          <Text color="textSecondary">These are kept for {RESTORE_PERIOD_DAYS} days after you delete them.</Text>
          {records.map(({ id, data }) => (
            <HStack key={id} gap="none" justify="flex-end" wrap>
              <WrappingColumn minWidth={120}>
                <Text variant="bodyBold">{getName(data)}</Text>
              </WrappingColumn>
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${getName(data)}`}
                variant="text"
                onPress={() => handleRestore(id)}
              />
            </HStack>
          ))}
        </Sheet>
      )}
    </>
  );
}
