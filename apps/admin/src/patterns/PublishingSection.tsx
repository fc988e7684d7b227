import type { ReactElement } from 'react';
import { DateTimeInput, RadioButtonGroupInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormSection } from '../ui/FormLayout';
import { toChoices } from '../ui/toChoices';
import type { PatternFormValues } from './formValues';
import { type PublicationStatus, STATUS_LABELS } from './publicationStatus';

const STATUS_HINTS: Record<PublicationStatus, string> = {
  draft: 'Only editors see it. Anyone who has saved or started it keeps their copy.',
  scheduled: 'It appears in the app at the time below.',
  published: 'It is in the app as soon as you save.',
};

function validateScheduledAt(value: string | null, { status }: PatternFormValues): string | undefined {
  return status !== 'scheduled' || (value && new Date(value) > new Date()) ? undefined : 'Choose a time in the future';
}

export function PublishingSection(): ReactElement {
  const wasPublished = useRecordContext<PatternFormValues>()?.status === 'published';
  const status = useWatch<PatternFormValues, 'status'>({ name: 'status' });
  const choices = toChoices(wasPublished ? { ...STATUS_LABELS, draft: 'Withdrawn' } : STATUS_LABELS);
  return (
    <FormSection title="Publishing">
      <RadioButtonGroupInput source="status" label={false} choices={choices} helperText={STATUS_HINTS[status]} />
      {status === 'scheduled' && (
        <DateTimeInput source="scheduledAt" label="Publish at" validate={validateScheduledAt} />
      )}
    </FormSection>
  );
}
