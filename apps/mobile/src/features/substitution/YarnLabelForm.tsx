import { MAX_YARN_NAME_LENGTH } from '@crochet/contracts';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { SWATCH_SIZES, YARN_UNITS } from '../patterns/formatMeasurements';
import { YARN_WEIGHT_CHOICES } from '../patterns/patternChoices';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { useToolForm } from '../tools/useToolForm';
import { DescribeYarnButton } from './DescribeYarnButton';
import { createLabelForm, toLabelValues } from './labelForm';
import type { OriginalYarn } from './originalYarn';

interface YarnLabelFormProps {
  /** What the user searched for. Another name than the remembered one starts a new label. */
  searchedName: string;
  onSubmit: (yarn: OriginalYarn) => void;
  onCancel: () => void;
}

const WEIGHT_CHOICES = YARN_WEIGHT_CHOICES.map(({ value, label }) => ({ value: String(value), label }));
const MAX_FIBER_TEXT_LENGTH = 200;

export function YarnLabelForm({ searchedName, onSubmit, onCancel }: YarnLabelFormProps): ReactElement {
  const { features } = useRemoteConfig();
  const { control, reset, handleSubmit, values, units } = useToolForm(createLabelForm);
  const weight = useController({ control, name: 'weight' });
  const submitLabel = handleSubmit((yarn) => onSubmit(yarn));
  const startLabel = useEffectEvent(() => {
    if (searchedName !== '' && searchedName !== values.name) {
      reset({ ...createLabelForm(units).defaultValues, name: searchedName });
    }
  });
  useEffect(() => startLabel(), []);

  return (
    <Screen footer={<Button label="Find substitutes" onPress={() => void submitLabel()} />}>
      <ScreenTitle
        title="What is on its label?"
        subtitle="Only the weight is needed. The rest makes the matches closer."
      />
      <FormTextField
        control={control}
        name="name"
        label="Brand and name"
        maxLength={MAX_YARN_NAME_LENGTH}
        autoCorrect={false}
      />
      {features.aiText && (
        <DescribeYarnButton
          name={values.name.trim()}
          onDescribe={(name, description) => reset(toLabelValues(name, description, units))}
        />
      )}
      <ChoiceGroup
        label="Weight"
        choices={WEIGHT_CHOICES}
        value={weight.field.value}
        onChange={weight.field.onChange}
      />
      {weight.fieldState.error && (
        <Text role="alert" variant="captionBold" color="error">
          {weight.fieldState.error.message}
        </Text>
      )}
      <FormTextField
        control={control}
        name="fibers"
        label="Fibre and texture"
        placeholder="100% polyester, chenille"
        autoCapitalize="none"
        maxLength={MAX_FIBER_TEXT_LENGTH}
      />
      <FieldGroup>
        <NumberField control={control} name="skeinGrams" label="Weight of one ball" unit="g" />
        <NumberField control={control} name="skeinLength" label="Length of one ball" unit={YARN_UNITS[units]} />
      </FieldGroup>
      <FieldGroup hint={`Stitches in ${SWATCH_SIZES[units]} ${units}, beside the needles or the hook on the label.`}>
        <NumberField control={control} name="knitGauge" label="Knit gauge" />
        <NumberField control={control} name="crochetGauge" label="Crochet gauge" />
      </FieldGroup>
      <Button label="Back to the search" variant="text" onPress={onCancel} />
    </Screen>
  );
}
