import type { ResizePlan, ResizeTarget } from '@crochet/calculators';
import { convertPatternTerms, type Pattern } from '@crochet/pattern';
import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';

import { formatGauge, type Units } from '../../formatting/formatMeasurements';
import { useSettings } from '../../hooks/useSettings';
import { DIMENSION_LABELS, GAUGE_LABELS } from '../patterns/patternLabels';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { getSizeHint } from './describeResize';
import type { ResizeValues } from './resizeForm';

interface ResizeFieldsProps {
  control: Control<ResizeValues, unknown, ResizeTarget>;
  pattern: Pattern;
  plan: ResizePlan;
  units: Units;
}

const ASSUMED_GAUGE_LABEL = 'The pattern gives none, so sizes are a guess until you enter yours. Assumed';

export function ResizeFields({ control, pattern, plan, units }: ResizeFieldsProps): ReactElement {
  const { termsStyle } = useSettings();
  const gauge = useMemo(
    () => convertPatternTerms({ ...pattern, sections: [], gauge: plan.gauge }, termsStyle).gauge,
    [pattern, plan, termsStyle],
  );
  const { width, length } = plan.original.fields;
  return (
    <>
      <FieldGroup title="The size you want" hint={getSizeHint(plan, units)}>
        {plan.canSetWidth && (
          <NumberField control={control} name="width" label={DIMENSION_LABELS[width]} unit={units} />
        )}
        {plan.canSetLength && (
          <NumberField
            control={control}
            name="length"
            label={DIMENSION_LABELS[length]}
            unit={units}
            placeholder={plan.canSetWidth ? 'To scale' : undefined}
          />
        )}
      </FieldGroup>
      <FieldGroup
        title={`Your ${GAUGE_LABELS[termsStyle].toLowerCase()}`}
        hint={`${pattern.gauge ? 'In the pattern' : ASSUMED_GAUGE_LABEL}: ${formatGauge(gauge, units)}`}
      >
        <NumberField control={control} name="stitches" label="Stitches" placeholder="Optional" />
        <NumberField control={control} name="rows" label="Rows" placeholder="Optional" />
      </FieldGroup>
    </>
  );
}
