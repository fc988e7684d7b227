import Files from 'lucide-react-native/icons/files';
import { type ReactElement, useMemo, useState } from 'react';

import { useStoredValue } from '../hooks/useStoredValue';
import { useStores } from '../hooks/useStores';
import { switchToAlternate } from '../storage/switchToAlternate';
import { getAlternatesKey, type ValueKey } from '../storage/ValueStore';
import { Button } from './Button';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Notice } from './Notice';
import { HStack } from './Stack';

interface AlternateDraftNoticeProps<Draft> {
  draftKey: ValueKey<Draft>;
  /** Distinguishes two notices on one screen. */
  noun?: string;
  /** For a form that keeps its own copy of the draft. */
  onSwitch?: (draft: Draft) => void;
}

/** Renders nothing unless the form had a draft both in the account and on the signed-out device at sign-in. */
export function AlternateDraftNotice<Draft>({
  draftKey,
  noun = 'draft',
  onSwitch,
}: AlternateDraftNoticeProps<Draft>): ReactElement | null {
  const { accountValueStore } = useStores();
  const [alternates, setAlternates] = useStoredValue(useMemo(() => getAlternatesKey(draftKey), [draftKey]));
  const [isDeleting, setIsDeleting] = useState(false);

  function switchDraft(): void {
    switchToAlternate(accountValueStore, draftKey);
    onSwitch?.(accountValueStore.getValue(draftKey));
  }

  if (alternates.length === 0) {
    return null;
  }
  return (
    <Notice tone="primary" icon={Files} message={`You have another ${noun} here, from before you signed in.`}>
      <HStack justify="space-between" gap="none" wrap>
        <Button label={`Switch ${noun}s`} variant="text" onPress={switchDraft} />
        <Button label="Delete it" variant="text" onPress={() => setIsDeleting(true)} />
      </HStack>
      {isDeleting && (
        <ConfirmationSheet
          title={`Delete the other ${noun}?`}
          message={`What you see now stays, and any other ${noun} here is deleted. To look at it first, switch ${noun}s.`}
          confirmLabel={`Delete ${noun}`}
          cancelLabel={`Keep ${noun}`}
          onConfirm={() => setAlternates([])}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Notice>
  );
}
