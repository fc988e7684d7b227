import { calculateYardage, type Yardage, YARDAGE_MARGIN } from '@crochet/calculators';
import { type ReactElement, useState } from 'react';

import { formatYarnLength, type Units, YARN_UNITS } from '../../formatting/formatMeasurements';
import { formatPercentage } from '../../formatting/formatText';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { CalculatorScreen } from './CalculatorScreen';
import { ComparisonBars } from './ComparisonBars';
import { describeYardage } from './describeResults';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { SizePresetSheet } from './SizePresetSheet';
import { createYardageForm } from './toolForms';
import { useToolForm } from './useToolForm';

const METHOD_CHOICES = [
  { value: 'length', label: 'Measured it' },
  { value: 'weight', label: 'Weighed it' },
];

export function YardageScreen(): ReactElement {
  const { control, setValue, values, input, units } = useToolForm(createYardageForm);
  const [isChoosingSize, setIsChoosingSize] = useState(false);
  const isWeighed = values.method === 'weight';
  const yardage = input && calculateYardage(input);
  const text = yardage && describeYardage(yardage, input.skeinMeters, units);

  function applyPreset(width: number, length: number): void {
    setValue('projectWidth', String(width));
    setValue('projectLength', String(length));
    setIsChoosingSize(false);
  }

  return (
    <CalculatorScreen headline={text?.headline}>
      <FieldGroup title="Your swatch">
        <NumberField control={control} name="swatchWidth" label="Swatch width" unit={units} />
        <NumberField control={control} name="swatchLength" label="Swatch height" unit={units} />
      </FieldGroup>
      <ChoiceGroup
        label="To find the yarn it took, you"
        choices={METHOD_CHOICES}
        value={values.method}
        onChange={(method) => setValue('method', method)}
      />
      <FieldGroup
        key={values.method}
        hint={isWeighed ? 'A ball’s weight and length are on its label.' : 'Unravel the swatch and measure its yarn.'}
      >
        {isWeighed ? (
          <>
            <NumberField control={control} name="swatchGrams" label="Swatch weight" unit="g" />
            <NumberField control={control} name="skeinGrams" label="Weight of one ball" unit="g" />
          </>
        ) : (
          <NumberField control={control} name="swatchYarn" label="Yarn in the swatch" unit={YARN_UNITS[units]} />
        )}
        <NumberField
          control={control}
          name="skeinLength"
          label="Length of one ball"
          unit={YARN_UNITS[units]}
          placeholder={isWeighed ? undefined : 'Optional'}
        />
      </FieldGroup>
      <FieldGroup title="Your project">
        <NumberField control={control} name="projectWidth" label="Width" unit={units} />
        <NumberField control={control} name="projectLength" label="Length" unit={units} />
      </FieldGroup>
      <Button label="Choose a standard size" variant="text" onPress={() => setIsChoosingSize(true)} />
      {yardage && text ? (
        <ResultCard {...text}>
          <MarginBars yardage={yardage} units={units} />
        </ResultCard>
      ) : (
        <PendingResult
          control={control}
          message="Enter your swatch and your project’s size to see how much yarn to buy."
        />
      )}
      {isChoosingSize && (
        <SizePresetSheet units={units} onSelect={applyPreset} onClose={() => setIsChoosingSize(false)} />
      )}
    </CalculatorScreen>
  );
}

function MarginBars({ yardage, units }: { yardage: Yardage; units: Units }): ReactElement {
  const { fabricMeters, totalMeters } = yardage;
  const marginLabel = `With a ${formatPercentage(YARDAGE_MARGIN)} margin`;
  return (
    <ComparisonBars
      reference={{ label: 'The fabric alone', value: fabricMeters, valueText: formatYarnLength(fabricMeters, units) }}
      result={{ label: marginLabel, value: totalMeters, valueText: formatYarnLength(totalMeters, units) }}
    />
  );
}
