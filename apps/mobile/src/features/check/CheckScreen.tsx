import { importPattern, type TermsStyle } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSavePattern } from '../../hooks/useSavePattern';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { Button } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { addTokenDefinitions, TOKEN_DEFINITIONS } from '../ai/tokens/tokenDefinitions';
import { PhotoTextButtons } from '../import/PhotoTextButtons';
import { createUserPattern } from '../patterns/createUserPattern';
import { useProjectActivation } from '../projects/useProjectActivation';
import { DraftReport } from './DraftReport';
import { CHECK_DRAFT } from './patternTextDraft';
import { PatternTextField } from './PatternTextField';
import { useDraftCheck } from './useDraftCheck';

export function CheckScreen(): ReactElement {
  const { createId } = useServices();
  const { accountValueStore } = useStores();
  const savePattern = useSavePattern();
  const { startProject } = useProjectActivation();
  const { draft, check, errorMessage, editDraft, appendText, submitDraft } = useDraftCheck(CHECK_DRAFT);

  function saveAndStartProject(termsStyle: TermsStyle): void {
    const content = importPattern(draft.text, { createId, termsStyle, sizeIndex: draft.sizeIndex });
    const pattern = createUserPattern(
      addTokenDefinitions(content, accountValueStore.getValue(TOKEN_DEFINITIONS)),
      createId(),
      'imported',
    );
    savePattern(pattern);
    editDraft(CHECK_DRAFT.defaultValue);
    startProject({ pattern });
  }

  if (!check) {
    return (
      <Screen footer={<Button label="Check pattern" onPress={submitDraft} />}>
        <AlternateDraftNotice draftKey={CHECK_DRAFT} onSwitch={editDraft} />
        <PatternTextField
          label="Pattern text"
          hint="Paste a whole pattern, notes and all. Every row is counted on this device, even offline."
          value={draft.text}
          onChangeText={(text) => editDraft({ text })}
          error={errorMessage}
          style={styles.input}
        />
        <PhotoTextButtons hasText={draft.text !== ''} onText={appendText} />
      </Screen>
    );
  }
  const footer = (
    <Button
      label="Save and start project"
      variant={check.summary.issueCount > 0 ? 'secondary' : 'primary'}
      onPress={() => saveAndStartProject(check.termsStyle)}
    />
  );
  return (
    <>
      <HeaderButton label="Edit" onPress={() => editDraft(draft)} />
      <DraftReport draft={draft} check={check} onChange={submitDraft} footer={footer} />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
