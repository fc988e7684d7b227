import type { TypedRecord } from '@crochet/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { FormTextField } from '../../ui/FormTextField';
import { counterFormSchema, MAX_COUNTER_LABEL_LENGTH } from './counterForm';

interface CounterSheetProps {
  /** The counter to edit. Without it, the sheet creates one. */
  counter?: TypedRecord<'counter'>;
  /** The project of a new counter; absent for a standalone one. */
  projectId?: string;
  /** Offered while the count is above 0 and the form has no other change. */
  onReset?: () => void;
  onClose: () => void;
}

export function CounterSheet({ counter, projectId, onReset, onClose }: CounterSheetProps): ReactElement {
  const { recordStore } = useStores();
  const { label = '', value = 0, step = 1 } = counter?.data ?? {};
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(counterFormSchema),
    defaultValues: { label, value: String(value), step: String(step) },
  });

  const isValueEdited = formState.dirtyFields.value === true;

  const saveCounter = handleSubmit((values) => {
    if (counter) {
      // Another device can have changed `value` since the form was opened.
      recordStore.updateRecord('counter', counter.id, { ...values, value: isValueEdited ? values.value : value });
    } else {
      recordStore.createRecord('counter', { ...values, projectId });
    }
    onClose();
  });

  return (
    <FormSheet
      title={counter ? 'Edit counter' : 'New counter'}
      noun="counter"
      isDirty={formState.isDirty}
      onDelete={counter && (() => recordStore.deleteRecord('counter', counter.id))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label="Name"
        placeholder="Squares made"
        maxLength={MAX_COUNTER_LABEL_LENGTH}
      />
      <FormTextField control={control} name="value" label="Count" inputMode="numeric" selectTextOnFocus />
      <FormTextField control={control} name="step" label="Each tap adds" inputMode="numeric" selectTextOnFocus />
      <Button label="Save counter" onPress={() => void saveCounter()} />
      {onReset && value > 0 && !formState.isDirty && <Button label="Reset to 0" variant="text" onPress={onReset} />}
    </FormSheet>
  );
}
