import type { ReactElement, ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type Tone, TONES } from '../../ui/theme';
import type { ResultText } from './describeResults';
import type { ToolValues } from './toolForms';

export function ResultCard({
  headline,
  sentence,
  tone = 'primary',
  children,
}: ResultText & { tone?: Tone; children?: ReactNode }): ReactElement {
  return (
    <Card tone={tone}>
      <VStack accessible aria-live="polite" gap="xs">
        <Text variant="title" color={TONES[tone].foreground}>
          {headline}
        </Text>
        <Text>{sentence}</Text>
      </VStack>
      {children}
    </Card>
  );
}

/** Replaces the result, and says what is missing. */
export function PendingResult<Values extends ToolValues, Input>({
  control,
  message,
}: {
  control: Control<Values, unknown, Input>;
  message: string;
}): ReactElement {
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;
  return (
    <Card>
      <Text color="textSecondary">{hasErrors ? 'Correct the marked field to see the result.' : message}</Text>
    </Card>
  );
}
