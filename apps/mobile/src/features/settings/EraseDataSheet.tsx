import type { ReactElement } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function EraseDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  return (
    <Sheet title="Erase your data?" onClose={onClose}>
      <Text>
        All projects, patterns, notes and photos on this device are removed, including any unsent work of an account
        that has signed out. This cannot be undone. To keep a copy, export your data first.
      </Text>
      <Button label="Erase everything" variant="destructive" onPress={() => accountManager.eraseLocalData()} />
      <Button label="Keep my data" variant="text" onPress={onClose} />
    </Sheet>
  );
}
