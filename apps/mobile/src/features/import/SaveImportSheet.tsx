import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { CreditFields } from '../patterns/CreditFields';
import { creditFormSchema, type CreditValues, toCreditValues } from '../patterns/patternCredit';
import { IMPORT_DRAFT, type ImportDraft, saveImportDraft, toPatternContent } from './importDraft';

interface SaveImportSheetProps {
  draft: ImportDraft;
  /** Receives what the user typed, if anything. */
  onClose: (credit: CreditValues | undefined) => void;
  onSaved: () => void;
}

/** Asks for the title, designer and link, saves the pattern and opens it. */
export function SaveImportSheet({ draft, onClose, onSaved }: SaveImportSheetProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const stores = useStores();
  const [defaultValues] = useState(() => draft.credit ?? toCreditValues(toPatternContent(draft, services.createId)));
  const form = useForm({ resolver: zodResolver(creditFormSchema), defaultValues });
  const { isDirty, isSubmitting, errors } = form.formState;

  function savePattern(credit: CreditValues): void {
    const patternId = saveImportDraft(services, stores, draft, credit);
    stores.accountValueStore.setValue(IMPORT_DRAFT, IMPORT_DRAFT.defaultValue);
    onSaved();
    navigation.dispatch(StackActions.replace('UserPattern', { patternId }));
    services.toasts.showSuccess('Saved to My patterns');
  }

  function submitForm(): void {
    form
      .handleSubmit(savePattern)()
      .catch((error: unknown) => form.setError('root', { message: getErrorMessage(error) }));
  }

  return (
    <Sheet title="Save to My patterns" onClose={() => onClose(isDirty ? form.getValues() : draft.credit)}>
      <FormProvider {...form}>
        <CreditFields />
      </FormProvider>
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <Button label="Save pattern" isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
