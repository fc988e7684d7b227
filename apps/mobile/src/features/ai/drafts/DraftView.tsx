import type { PatternDraft } from '@crochet/contracts';
import { formatPattern } from '@crochet/pattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSavePattern } from '../../../hooks/useSavePattern';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../../ui/AlternateDraftNotice';
import { Button } from '../../../ui/Button';
import { ConfirmationSheet } from '../../../ui/ConfirmationSheet';
import { HeaderAction } from '../../../ui/HeaderAction';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { HStack, VStack } from '../../../ui/Stack';
import { PatternView } from '../../patterns/PatternView';
import { useProjectActivation } from '../../projects/useProjectActivation';
import { ReportButton } from '../ReportButton';
import { DRAFT_HISTORY_KEYS, type DraftTool, EMPTY_HISTORY } from './draftHistory';
import { formatWarning } from './formatWarning';

interface DraftViewProps extends Pick<ComponentProps<typeof PatternView>, 'image' | 'previousPattern' | 'children'> {
  tool: DraftTool;
  draft: PatternDraft;
  /** Replaces Save and Start project while the draft is changing. */
  progress?: ReactNode;
}

/** A whole screen that shows an unsaved AI pattern, and saves, starts, reports or discards it. */
export function DraftView({ tool, draft, progress, children, ...viewProps }: DraftViewProps): ReactElement {
  const { pattern, warnings } = draft;
  const navigation = useNavigation();
  const savePattern = useSavePattern();
  const { startProject } = useProjectActivation();
  const [, setHistory] = useStoredValue(DRAFT_HISTORY_KEYS[tool]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardDraft = (): void => setHistory(EMPTY_HISTORY);

  function saveAndOpen(): void {
    savePattern(pattern);
    discardDraft();
    navigation.dispatch(StackActions.replace('UserPattern', { patternId: pattern.id }));
  }

  function saveAndStart(): void {
    savePattern(pattern);
    discardDraft();
    startProject({ pattern });
  }

  const actions = (
    <HStack gap="sm" wrap>
      <Button label="Save" variant="secondary" onPress={saveAndOpen} style={styles.action} />
      <Button label="Start project" onPress={saveAndStart} style={styles.action} />
    </HStack>
  );
  return (
    <>
      <HeaderAction>
        <IconButton icon={X} label="Close and keep the draft" onPress={() => navigation.goBack()} />
      </HeaderAction>
      <PatternView {...viewProps} pattern={pattern} footer={progress ?? actions}>
        {!progress && <AlternateDraftNotice draftKey={DRAFT_HISTORY_KEYS[tool]} />}
        {warnings.length > 0 && (
          <Notice
            tone="warning"
            title="Worth a look before you start"
            message={warnings.map(formatWarning).join('\n')}
          />
        )}
        <VStack gap="none">
          {children}
          <HStack justify="space-between" wrap>
            <ReportButton tool={tool} answer={formatPattern(pattern)} />
            {!progress && <Button label="Start again" variant="text" onPress={() => setIsConfirmingDiscard(true)} />}
          </HStack>
        </VStack>
      </PatternView>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title="Discard this draft?"
          message="It has not been saved, and cannot be brought back."
          confirmLabel="Discard draft"
          cancelLabel="Keep draft"
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
