import type { PdfText } from '@crochet/contracts';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { PickedDocument } from '../../services/DocumentPicker';
import { Button } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { PatternTextField } from '../check/PatternTextField';
import { useDraftCheck } from '../check/useDraftCheck';
import { deleteUnusedDraftPdf, getDraftPdfPath, IMPORT_DRAFT_KEY, type ImportDraft } from './importDraft';
import { ImportReview } from './ImportReview';
import { PdfSource } from './PdfSource';
import { PhotoTextButtons } from './PhotoTextButtons';

export function ImportScreen(): ReactElement {
  const { files } = useServices();
  const stores = useStores();
  const { draft, check, errorMessage, editDraft, appendText, submitDraft } = useDraftCheck(IMPORT_DRAFT_KEY);
  const [clearedDraft, setClearedDraft] = useState<ImportDraft>();
  // Clearing the text can be undone until the screen closes.
  useEffect(() => () => deleteUnusedDraftPdf(files, stores), [files, stores]);

  function handlePdf({ name, path }: PickedDocument, { text, pageNumbersWithoutText }: PdfText): void {
    files.moveFile(path, getDraftPdfPath(stores));
    appendText(text);
    submitDraft({ pdf: { name, pageNumbersWithoutText } });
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
  return (
    <Screen footer={<Button label="Review pattern" onPress={submitDraft} />}>
      {draft.text === '' && <PdfSource onRead={handlePdf} />}
      <PhotoTextButtons onText={appendText} />
      <PatternTextField
        label="Pattern text"
        hint={draft.pdf && `From “${draft.pdf.name}”`}
        value={draft.text}
        onChangeText={changeText}
        error={errorMessage}
      />
    </Screen>
  );
}
