import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import type { ValueKey } from '../../storage/ValueStore';
import { editorFormSchema, type EditorValues, editorValuesSchema } from './editorForm';
import { toEditorValues } from './toEditorValues';
import type { EditorTarget } from './useEditorTarget';

interface EditorForm {
  form: UseFormReturn<EditorValues>;
  draftKey: ValueKey<EditorValues | null>;
  /** Set when the form opened with changes from an earlier visit. An outdated draft predates the stored pattern. */
  restoredDraft: { isOutdated: boolean } | null;
  /** Deletes the draft and resets the form to the original pattern. */
  discardDraft: () => void;
  deleteDraft: () => void;
}

function createDraftKey(draftId: string): ValueKey<EditorValues | null> {
  return { name: `editorDraft/${draftId}`, schema: editorValuesSchema.nullable(), defaultValue: null };
}

/** The editor's form. Every change is stored as a draft, which survives leaving the screen and a restart. */
export function useEditorForm({ original, updatedAt, draftId }: EditorTarget): EditorForm {
  const { createId } = useServices();
  const { accountValueStore } = useStores();
  const { units } = useSettings();
  const draftKey = useMemo(() => createDraftKey(draftId), [draftId]);
  const [draft, setDraft] = useState(() => accountValueStore.getValue(draftKey));
  const [originalValues] = useState(() => ({ ...toEditorValues(original, createId, units), baseUpdatedAt: updatedAt }));
  const form = useForm<EditorValues>({
    resolver: zodResolver(editorFormSchema),
    defaultValues: draft ?? originalValues,
    mode: 'onTouched',
  });

  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        name: 'sections',
        formState: { values: true },
        callback: ({ type }) => type === 'change' && clearErrors('root'),
      }),
    [subscribe, clearErrors],
  );
  useEffect(() => {
    const originalJson = JSON.stringify(originalValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        accountValueStore.setValue(draftKey, JSON.stringify(values) === originalJson ? null : values),
    });
  }, [subscribe, accountValueStore, draftKey, originalValues]);

  function deleteDraft(): void {
    accountValueStore.setValue(draftKey, null);
  }

  function discardDraft(): void {
    form.reset(originalValues);
    setDraft(null);
    deleteDraft();
  }

  const isOutdated = draft?.baseUpdatedAt !== undefined && draft.baseUpdatedAt !== originalValues.baseUpdatedAt;
  return { form, draftKey, restoredDraft: draft && { isOutdated }, discardDraft, deleteDraft };
}
