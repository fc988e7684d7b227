import type { TypedRecord } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';

interface ResolveFlagButtonProps {
  flag: TypedRecord<'mistakeFlag'>;
  onChange?: () => void;
}

export function ResolveFlagButton({ flag, onChange }: ResolveFlagButtonProps): ReactElement {
  const { recordStore } = useStores();
  const { resolved } = flag.data;

  function toggleResolved(): void {
    recordStore.updateRecord('mistakeFlag', flag.id, { resolved: !resolved });
    onChange?.();
  }

  return <Button label={resolved ? 'Flag again' : 'Mark as fixed'} variant="text" onPress={toggleResolved} />;
}
