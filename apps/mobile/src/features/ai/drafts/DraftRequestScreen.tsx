import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AlternateDraftNotice } from '../../../ui/AlternateDraftNotice';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { AiErrorNotice } from '../AiErrorNotice';
import { RemainingUsesCaption } from '../RemainingUsesCaption';
import { DRAFT_HISTORY_KEYS, type DraftTool } from './draftHistory';

interface DraftRequestScreenProps {
  tool: DraftTool;
  error: unknown;
  /** Omitted while there is nothing to submit. */
  action?: { label: string; icon: LucideIcon; onPress: () => void };
  children: ReactNode;
}

/** The form that requests a draft. Its error scrolls with the content, since large text makes it taller than a phone. */
export function DraftRequestScreen({ tool, error, action, children }: DraftRequestScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function submitForm(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    action?.onPress();
  }

  const footer = (
    <>
      {action && <Button {...action} onPress={submitForm} />}
      <RemainingUsesCaption tool={tool} />
    </>
  );
  return (
    <Screen footer={footer} scrollRef={scrollRef}>
      <AiErrorNotice error={error} />
      <AlternateDraftNotice draftKey={DRAFT_HISTORY_KEYS[tool]} />
      {children}
    </Screen>
  );
}
