import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { ToolValues } from './toolForms';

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
