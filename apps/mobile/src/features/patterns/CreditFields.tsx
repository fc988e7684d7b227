import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../ui/FormTextField';
import type { CreditValues } from './patternCredit';

/** Requires a `FormProvider` whose values include `CreditValues`. */
export function CreditFields(): ReactElement {
  const { control } = useFormContext<CreditValues>();
  return (
    <>
      <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
      <FormTextField control={control} name="designerName" label="Designer (optional)" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="sourceUrl"
        label="Link to the original (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
