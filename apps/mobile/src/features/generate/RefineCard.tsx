import type { RefineInput } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useEffect, useState } from 'react';

import { joinSentences } from '../../formatting/formatText';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { LiveText } from '../../ui/LiveText';
import { Sheet } from '../../ui/Sheet';
import { HStack, VStack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { AiErrorNotice } from '../ai/AiErrorNotice';
import { DRAFT_HISTORY_KEYS } from '../ai/drafts/draftHistory';
import { RemainingUsesCaption } from '../ai/RemainingUsesCaption';
import type { AiRequestState } from '../ai/useAiRequest';
import { getPromptError, REFINE_INSTRUCTION } from './generateValues';

export function RefineCard({
  pattern,
  request,
}: {
  pattern: Pattern;
  request: AiRequestState<RefineInput>;
}): ReactElement {
  const { toasts } = useServices();
  const [unsentInstruction] = useStoredValue(REFINE_INSTRUCTION);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The card with the cause can be scrolled out of view.
  useEffect(() => {
    if (request.error !== undefined) {
      toasts.showError('The pattern was not changed');
    }
  }, [request.error, toasts]);

  function submitInstruction(instruction: string): void {
    setIsSheetOpen(false);
    request.submit({ instruction, pattern });
  }

  return (
    <Card>
      <AiErrorNotice error={request.error} />
      <ListItem
        icon={WandSparkles}
        title="Refine"
        description={
          unsentInstruction ? `Not sent yet: “${unsentInstruction}”` : 'Ask for another size, colour or stitch'
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <AlternateDraftNotice draftKey={REFINE_INSTRUCTION} noun="request" />
      <VersionControls />
      {isSheetOpen && <RefineSheet onSubmit={submitInstruction} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function VersionControls(): ReactElement | null {
  const [{ drafts, currentIndex }, setHistory] = useStoredValue(DRAFT_HISTORY_KEYS.generate);
  const selectVersion = (index: number): void => setHistory((history) => ({ ...history, currentIndex: index }));
  if (drafts.length < 2) {
    return null;
  }
  const version = `Version ${currentIndex + 1} of ${drafts.length}.`;
  return (
    <VStack gap="sm">
      <LiveText color="textSecondary">
        {joinSentences(version, currentIndex > 0 && 'The rows that changed are marked below.')}
      </LiveText>
      <HStack gap="sm" wrap>
        {currentIndex > 0 && (
          <Button label="Undo" icon={Undo2} variant="secondary" onPress={() => selectVersion(currentIndex - 1)} />
        )}
        {currentIndex < drafts.length - 1 && (
          <Button label="Redo" icon={Redo2} variant="secondary" onPress={() => selectVersion(currentIndex + 1)} />
        )}
      </HStack>
    </VStack>
  );
}

function RefineSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: (instruction: string) => void;
  onClose: () => void;
}): ReactElement {
  const [instruction, setInstruction] = useStoredValue(REFINE_INSTRUCTION);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitForm(): void {
    setIsSubmitted(true);
    if (getPromptError(instruction, true) === undefined) {
      onSubmit(instruction);
    }
  }

  return (
    <Sheet title="Refine this pattern" onClose={onClose}>
      <TextField
        label="What should change?"
        placeholder="Make it twice as tall, with stripes"
        multiline
        autoFocus
        value={instruction}
        onChangeText={setInstruction}
        error={getPromptError(instruction, isSubmitted)}
      />
      <VStack gap="sm">
        <Button label="Refine pattern" onPress={submitForm} />
        <RemainingUsesCaption tool="generate" />
      </VStack>
    </Sheet>
  );
}
