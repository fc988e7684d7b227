import { type ReactElement, useState } from 'react';

import { joinSentences } from '../../formatting/formatText';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Notice } from '../../ui/Notice';

interface RestoredDraftNoticeProps {
  isOutdated: boolean;
  isProjectCopy: boolean;
  onDiscard: () => void;
}

export function RestoredDraftNotice({ isOutdated, isProjectCopy, onDiscard }: RestoredDraftNoticeProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const outcome = isProjectCopy ? 'replaces that change' : 'keeps both versions';
  const message = joinSentences(
    'Your unsaved changes from last time are here.',
    isOutdated && `The pattern was changed elsewhere since then, and saving ${outcome}.`,
  );
  return (
    <Notice tone={isOutdated ? 'warning' : 'primary'} message={message}>
      <Button label="Discard all changes" variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title="Discard all changes?"
          message="Everything that you have typed since you last saved will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
