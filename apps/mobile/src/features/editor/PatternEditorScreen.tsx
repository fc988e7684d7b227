import { checkPattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { useServices } from '../../hooks/useServices';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { HeaderButton } from '../../ui/HeaderButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MissingPattern } from '../patterns/MissingPattern';
import { applyEditorValues } from './applyEditorValues';
import { DetailsPage } from './DetailsPage';
import type { EditorValues } from './editorForm';
import { LineCorrection } from './LineCorrection';
import { MaterialsPage } from './MaterialsPage';
import { type Page, PageTabs } from './PageTabs';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { RowsPage } from './RowsPage';
import { findSectionLine } from './sectionLine';
import { useEditorForm } from './useEditorForm';
import { type EditorParams, type EditorTarget, useEditorTarget } from './useEditorTarget';

const NO_ROWS_MESSAGE = 'Write at least one row, starting with “Row 1:” or “Rnd 1:”.';

function findPageWithError(errors: FieldErrors<EditorValues>): Page {
  if (errors.title ?? errors.sourceUrl ?? errors.finishedSize ?? errors.specialStitches) {
    return 'Details';
  }
  return errors.sections ? 'Rows' : 'Materials';
}

export function PatternEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactElement {
  const target = useEditorTarget(route.params);
  return target ? <PatternEditor target={target} params={route.params} /> : <MissingPattern />;
}

function PatternEditor({ target, params }: { target: EditorTarget; params: EditorParams }): ReactElement {
  const { createId, toasts } = useServices();
  const { original } = target;
  const { form, draftKey, restoredDraft, discardDraft, deleteDraft } = useEditorForm(target);
  const [page, setPage] = useState<Page>(original.title === '' ? 'Details' : 'Rows');
  const [sectionId, setSectionId] = useState(params.sectionId);
  const [line] = useState(() => findSectionLine(original, params.sectionId, params.instructionId));
  const scrollRef = useRef<ScrollView>(null);
  const isProjectCopy = params.projectId !== undefined;
  const saveErrorMessage = form.formState.errors.root?.message;

  function saveValues(values: EditorValues): void {
    const pattern = applyEditorValues(original, values, createId);
    if (checkPattern(pattern).rows.length === 0) {
      showSaveError(NO_ROWS_MESSAGE);
      return;
    }
    target.savePattern(pattern, values.baseUpdatedAt);
    deleteDraft();
    toasts.showSuccess('Pattern saved');
  }

  function showSaveError(message: string): void {
    form.setError('root', { message });
    setPage('Rows');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function selectSection(selectedId: string): void {
    setSectionId(selectedId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showInvalidField(errors: FieldErrors<EditorValues>): void {
    const invalidSection = form.getValues('sections').find((_, index) => errors.sections?.[index]);
    setSectionId(invalidSection?.sectionId ?? sectionId);
    setPage(findPageWithError(errors));
    toasts.showError('Correct the marked field first');
  }

  function submitForm(): void {
    form
      .handleSubmit(saveValues, showInvalidField)()
      .catch((error: unknown) => showSaveError(getErrorMessage(error)));
  }

  const pages = (
    <>
      <PageTabs page={page} onChange={setPage} />
      {page === 'Details' && <DetailsPage sizeNames={original.sizes?.names} />}
      {page === 'Materials' && <MaterialsPage />}
      {page === 'Rows' && <RowsPage original={original} sectionId={sectionId} onSelectSection={selectSection} />}
    </>
  );
  return (
    <FormProvider {...form}>
      <HeaderButton label="Save" accessibilityLabel="Save pattern" onPress={submitForm} />
      <Screen scrollRef={scrollRef}>
        <AlternateDraftNotice draftKey={draftKey} onSwitch={(draft) => draft && form.reset(draft)} />
        {restoredDraft && (
          <RestoredDraftNotice {...restoredDraft} isProjectCopy={isProjectCopy} onDiscard={discardDraft} />
        )}
        {saveErrorMessage !== undefined && <Notice tone="error" message={saveErrorMessage} />}
        {isProjectCopy && (
          <Text color="textSecondary">This changes only this project. Your place and notes are kept.</Text>
        )}
        {line ? (
          <LineCorrection original={original} line={line}>
            {pages}
          </LineCorrection>
        ) : (
          pages
        )}
      </Screen>
    </FormProvider>
  );
}
