import type { HookMatch } from '@crochet/calculators';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';
import { Caption } from '../../ui/Text';
import { CalculatorScreen } from './CalculatorScreen';
import { describeHook } from './describeResults';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { createHookForm } from './toolForms';
import { useToolForm } from './useToolForm';

const TYPE_CHOICES = [
  { value: 'regular', label: 'Regular' },
  { value: 'steel', label: 'Steel, for thread' },
];
const SYSTEM_CHOICES = [
  { value: 'mm', label: 'Metric' },
  { value: 'us', label: 'US' },
  { value: 'uk', label: 'Old UK' },
];
const MAX_NAME_LENGTH = 20;

export function HookConverterScreen(): ReactElement {
  const { control, setValue, values, input } = useToolForm(createHookForm);
  const [hook, secondHook] = input?.isExact ? input.hooks : [];
  const headline = input && hook && !secondHook ? describeHook(hook, input.type).headline : undefined;
  return (
    <CalculatorScreen headline={headline}>
      <ChoiceGroup
        label="Kind of hook"
        choices={TYPE_CHOICES}
        value={values.type}
        onChange={(type) => setValue('type', type)}
      />
      <ChoiceGroup
        label="Convert from"
        choices={SYSTEM_CHOICES}
        value={values.system}
        onChange={(system) => setValue('system', system)}
      />
      {values.system === 'mm' ? (
        <FieldGroup>
          <NumberField control={control} name="diameter" label="Hook size" unit="mm" />
        </FieldGroup>
      ) : (
        <FormTextField
          control={control}
          name="name"
          label={values.system === 'us' ? 'US letter or number' : 'Old UK number'}
          inputMode={values.system === 'us' ? 'text' : 'decimal'}
          returnKeyType="done"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      {input ? (
        <HookResults {...input} />
      ) : (
        <PendingResult control={control} message="Enter a hook size to see its other names." />
      )}
      <Caption>
        When in doubt, go by the millimetres. US sizes are the Craft Yarn Council’s. Old UK sizes are from
        crochetcalc.com, matifs.com and Tanulj horgolni.
      </Caption>
    </CalculatorScreen>
  );
}

function HookResults({ type, isExact, hooks }: HookMatch): ReactElement {
  if (hooks.length === 0) {
    return (
      <Notice
        tone="warning"
        message={`No ${type} hook has this size. Check the kind of hook and what you are converting from.`}
      />
    );
  }
  return (
    <>
      {!isExact && <Notice message="This size has no US or old UK name. Here is what comes nearest." />}
      {hooks.map((hook, index) => (
        <ResultCard key={index} {...describeHook(hook, type)} />
      ))}
    </>
  );
}
