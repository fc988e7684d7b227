import { calculateGauge } from '@crochet/calculators';
import type { ReactElement } from 'react';

import { CalculatorScreen } from './CalculatorScreen';
import { describeGauge } from './describeResults';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { createGaugeForm } from './toolForms';
import { useToolForm } from './useToolForm';

export function GaugeScreen(): ReactElement {
  const { control, input, units } = useToolForm(createGaugeForm);
  const stitches = input && calculateGauge(input.stitchCount, input.swatchWidth, input.targetWidth);
  const rows =
    input?.rowCount === undefined ? undefined : calculateGauge(input.rowCount, input.swatchHeight, input.targetLength);
  const text = stitches && describeGauge(stitches, rows, units);
  return (
    <CalculatorScreen headline={text?.headline}>
      <FieldGroup title="Your swatch">
        <NumberField control={control} name="stitchCount" label="Stitches" />
        <NumberField control={control} name="swatchWidth" label="Over a width of" unit={units} />
      </FieldGroup>
      <FieldGroup hint="Lay the swatch flat and count in the middle, away from the edges.">
        <NumberField control={control} name="rowCount" label="Rows" placeholder="Optional" />
        <NumberField control={control} name="swatchHeight" label="Over a height of" unit={units} />
      </FieldGroup>
      <FieldGroup title="The size you want">
        <NumberField control={control} name="targetWidth" label="Width" unit={units} placeholder="Optional" />
        <NumberField control={control} name="targetLength" label="Length" unit={units} placeholder="Optional" />
      </FieldGroup>
      {text ? (
        <ResultCard {...text} />
      ) : (
        <PendingResult control={control} message="Enter the stitches in your swatch to see your gauge." />
      )}
    </CalculatorScreen>
  );
}
