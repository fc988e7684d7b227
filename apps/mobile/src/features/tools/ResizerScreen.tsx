import { resizeStitchCount } from '@crochet/calculators';
import type { ReactElement } from 'react';

import { formatLength, formatSwatchSize } from '../../formatting/formatMeasurements';
import { Caption } from '../../ui/Text';
import { CalculatorScreen } from './CalculatorScreen';
import { ComparisonBars } from './ComparisonBars';
import { describeResizedCount } from './describeResults';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { createResizerForm } from './toolForms';
import { useToolForm } from './useToolForm';

export function ResizerScreen(): ReactElement {
  const { control, input, units } = useToolForm(createResizerForm);
  const result = input && resizeStitchCount(input);
  const text = input && result && describeResizedCount(input, result, units);
  return (
    <CalculatorScreen headline={text?.headline}>
      <FieldGroup title="The pattern">
        <NumberField control={control} name="stitchCount" label="Stitches across" />
        <NumberField control={control} name="originalWidth" label="Width as written" unit={units} />
      </FieldGroup>
      <FieldGroup hint="For a repeat such as “multiple of 6 plus 1”.">
        <NumberField control={control} name="multiple" label="Multiple of" placeholder="Optional" />
        <NumberField control={control} name="offset" label="Plus" placeholder="Optional" />
      </FieldGroup>
      <FieldGroup title="Yours" hint="Add the stitches of your own swatch if you use another yarn or hook.">
        <NumberField control={control} name="targetWidth" label="Width you want" unit={units} />
        <NumberField
          control={control}
          name="ownGauge"
          label={`Stitches in ${formatSwatchSize(units)}`}
          placeholder="Optional"
        />
      </FieldGroup>
      {input && result && text ? (
        <ResultCard {...text}>
          <ComparisonBars
            reference={{
              label: 'As written',
              value: input.originalWidthCm,
              valueText: formatLength(input.originalWidthCm, units),
            }}
            result={{ label: 'Resized', value: result.widthCm, valueText: formatLength(result.widthCm, units) }}
          />
        </ResultCard>
      ) : (
        <PendingResult control={control} message="Enter the stitches and both widths to see your new count." />
      )}
      <Caption>To have every row rewritten for you, open a pattern and tap Resize.</Caption>
    </CalculatorScreen>
  );
}
