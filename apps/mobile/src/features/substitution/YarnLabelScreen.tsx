import { MAX_YARN_NAME_LENGTH } from '@crochet/contracts';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { formatSwatchSize, YARN_UNITS } from '../../formatting/formatMeasurements';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FieldError } from '../../ui/FieldError';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { VStack } from '../../ui/Stack';
import { YARN_WEIGHT_CHOICES } from '../patterns/patternChoices';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { useToolForm } from '../tools/useToolForm';
import { DescribeYarnButton } from './DescribeYarnButton';
import { createLabelForm, toLabelValues } from './labelForm';
import { useSelectYarn } from './useSelectYarn';

const WEIGHT_CHOICES = YARN_WEIGHT_CHOICES.map(({ value, label }) => ({ value: String(value), label }));
const MAX_FIBER_TEXT_LENGTH = 200;

/** A `searchedName` other than the remembered name starts a new label. */
export function YarnLabelScreen({ route }: StaticScreenProps<{ searchedName: string }>): ReactElement {
  const { searchedName } = route.params;
  const selectYarn = useSelectYarn();
  const scrollRef = useRef<ScrollView>(null);
  const [weightOffset, setWeightOffset] = useState(0);
  const { features } = useRemoteConfig();
  const { control, reset, handleSubmit, values, units } = useToolForm(createLabelForm);
  const weight = useController({ control, name: 'weight' });
  const weightError = weight.fieldState.error?.message;
  const startLabel = useEffectEvent(() => {
    if (searchedName !== '' && searchedName !== values.name) {
      reset({ ...createLabelForm(units).defaultValues, name: searchedName });
    }
  });
  useEffect(() => startLabel(), []);

  function submitLabel(): void {
    // The form focuses an invalid text field by itself, but chips take no focus.
    void handleSubmit(selectYarn, (errors) => errors.weight && scrollRef.current?.scrollTo({ y: weightOffset }))();
  }

  return (
    <Screen scrollRef={scrollRef} footer={<Button label="Find substitutes" onPress={submitLabel} />}>
      <ScreenTitle
        title="What is on its label?"
        subtitle="Only the yarn weight is needed. The rest makes the matches closer."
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
      <VStack gap="xs" onLayout={({ nativeEvent }) => setWeightOffset(nativeEvent.layout.y)}>
        <ChoiceGroup
          label="Yarn weight"
          choices={WEIGHT_CHOICES}
          value={weight.field.value}
          onChange={weight.field.onChange}
        />
        {weightError !== undefined && <FieldError message={weightError} />}
      </VStack>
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
      <FieldGroup hint={`Stitches in ${formatSwatchSize(units)}, beside the needles or the hook on the label.`}>
        <NumberField control={control} name="knitGauge" label="Knit gauge" />
        <NumberField control={control} name="crochetGauge" label="Crochet gauge" />
      </FieldGroup>
    </Screen>
  );
}
