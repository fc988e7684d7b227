import { compareTension, type TensionResult } from '@crochet/calculators';
import type { ReactElement } from 'react';

import { formatSwatchSize } from '../../formatting/formatMeasurements';
import { formatPercentage } from '../../formatting/formatText';
import { CalculatorScreen } from './CalculatorScreen';
import { ComparisonBars } from './ComparisonBars';
import { describeTension } from './describeResults';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { createTensionForm } from './toolForms';
import { useToolForm } from './useToolForm';

export function TensionScreen(): ReactElement {
  const { control, input, units } = useToolForm(createTensionForm);
  const result = input && compareTension(input);
  return (
    <CalculatorScreen headline={result && describeTension(result).headline}>
      <FieldGroup
        title={`Stitches in ${formatSwatchSize(units)}`}
        hint="Count half stitches too: over a whole piece they add up."
      >
        <NumberField control={control} name="targetCount" label="The pattern asks for" />
        <NumberField control={control} name="measuredCount" label="Your swatch has" />
      </FieldGroup>
      <FieldGroup>
        <NumberField control={control} name="hookMm" label="The hook you used" unit="mm" placeholder="Optional" />
      </FieldGroup>
      {result ? (
        <TensionCard result={result} />
      ) : (
        <PendingResult control={control} message="Enter both counts to see whether to change hooks." />
      )}
    </CalculatorScreen>
  );
}

function TensionCard({ result }: { result: TensionResult }): ReactElement {
  const tone = result.advice === 'keep' ? 'success' : 'warning';
  return (
    <ResultCard tone={tone} {...describeTension(result)}>
      <ComparisonBars
        color={tone}
        reference={{ label: 'Width in the pattern', value: 1, valueText: formatPercentage(1) }}
        result={{
          label: 'Your width with this hook',
          value: result.widthRatio,
          valueText: formatPercentage(result.widthRatio),
        }}
      />
    </ResultCard>
  );
}
