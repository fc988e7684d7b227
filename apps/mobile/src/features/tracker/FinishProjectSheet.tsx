import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function FinishProjectSheet({ projectId, onClose }: { projectId: string; onClose: () => void }): ReactElement {
  const { recordStore } = useStores();

  function finishProject(): void {
    onClose();
    recordStore.updateRecord('project', projectId, { status: 'finished' });
  }

  return (
    <Sheet title="You made it!" onClose={onClose}>
      <Text>Move this project to Finished? You can open it again at any time.</Text>
      <Button label="Mark as finished" onPress={finishProject} />
      <Button label="Not yet" variant="text" onPress={onClose} />
    </Sheet>
  );
}
