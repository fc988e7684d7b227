import type { PdfText } from '@crochet/contracts';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { PickedDocument } from '../../services/DocumentPicker';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { Button } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { PatternTextField } from '../check/PatternTextField';
import { useDraftCheck } from '../check/useDraftCheck';
import { deleteUnusedDraftPdfs, IMPORT_DRAFT, type ImportDraft, storeDraftPdf } from './importDraft';
import { ImportReview } from './ImportReview';
import { PdfSource } from './PdfSource';
import { PhotoTextButtons } from './PhotoTextButtons';

export function ImportScreen(): ReactElement {
  const services = useServices();
  const stores = useStores();
  const { draft, check, errorMessage, editDraft, appendText, submitDraft } = useDraftCheck(IMPORT_DRAFT);
  const [clearedDraft, setClearedDraft] = useState<ImportDraft>();
  // Clearing the text can be undone until the screen closes.
  useEffect(() => () => deleteUnusedDraftPdfs(services.files, stores), [services, stores]);

  function handlePdf({ name, path }: PickedDocument, { text, pageNumbersWithoutText }: PdfText): void {
    const documentId = storeDraftPdf(services, stores, path);
    appendText(text);
    submitDraft({ pdf: { name, documentId, pageNumbersWithoutText } });
  }

  function changeText(text: string): void {
    if (text === '') {
      setClearedDraft(draft);
      editDraft({ text });
    } else if (draft.text === '' && text === clearedDraft?.text) {
      editDraft(clearedDraft);
    } else {
      editDraft({ text, pdf: draft.pdf, credit: draft.credit });
    }
  }

  if (check) {
    return (
      <>
        <HeaderButton label="Edit" accessibilityLabel="Edit the text" onPress={() => editDraft(draft)} />
        <ImportReview draft={draft} check={check} onChange={submitDraft} />
      </>
    );
  }
  const hasText = draft.text !== '';
  const hint = draft.pdf
    ? `From “${draft.pdf.name}”. Clear it to import something else.`
    : 'Photos add to this text. Clear it to choose a PDF instead.';
  return (
    <Screen footer={hasText && <Button label="Review pattern" onPress={submitDraft} />}>
      <AlternateDraftNotice draftKey={IMPORT_DRAFT} onSwitch={editDraft} />
      {!hasText && <PdfSource onRead={handlePdf} />}
      <PhotoTextButtons hasText={hasText} onText={appendText} />
      <PatternTextField
        label="Pattern text"
        hint={hasText ? hint : undefined}
        value={draft.text}
        onChangeText={changeText}
        error={errorMessage}
      />
    </Screen>
  );
}
