import type { ReactElement } from 'react';
import { DateTimeInput, RadioButtonGroupInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormSection } from '../ui/FormLayout';
import { toChoices } from '../ui/toChoices';
import type { PatternFormValues } from './formValues';
import { type PublicationStatus, STATUS_LABELS } from './publicationStatus';

const STATUS_HINTS: Record<PublicationStatus, string> = {
  draft: 'Only editors see it.',
  scheduled: 'It appears in the app at the time below.',
  published: 'It is in the app as soon as you save.',
};
const WITHDRAWAL_HINT = 'It leaves the library. Anyone who has saved or started it keeps their copy.';

function validateScheduledAt(value: string | null, { status }: PatternFormValues): string | undefined {
  return status !== 'scheduled' || (value && new Date(value) > new Date()) ? undefined : 'Choose a time in the future';
}

export function PublishingSection(): ReactElement {
  const wasPublished = useRecordContext<PatternFormValues>()?.status === 'published';
  const status = useWatch<PatternFormValues, 'status'>({ name: 'status' });
  const choices = toChoices(wasPublished ? { ...STATUS_LABELS, draft: 'Withdrawn' } : STATUS_LABELS);
  const hint = wasPublished && status === 'draft' ? WITHDRAWAL_HINT : STATUS_HINTS[status];
  return (
    <FormSection title="Publishing">
      <RadioButtonGroupInput source="status" label={false} choices={choices} helperText={hint} />
      {status === 'scheduled' && (
        <DateTimeInput
          source="scheduledAt"
          label="Publish at"
          helperText="In your time zone"
          validate={validateScheduledAt}
        />
      )}
    </FormSection>
  );
}
