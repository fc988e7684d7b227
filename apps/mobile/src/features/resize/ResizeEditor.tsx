import { ResizeError, resizePattern, type ResizePlan } from '@crochet/calculators';
import { convertPatternTerms, type Pattern } from '@crochet/pattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { HStack } from '../../ui/Stack';
import { formatGauge, formatLength, type Units } from '../patterns/formatMeasurements';
import { MaterialList } from '../patterns/MaterialList';
import { DIMENSION_LABELS } from '../patterns/patternLabels';
import { ComparisonBars } from '../tools/ComparisonBars';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { PendingResult } from '../tools/PendingResult';
import { ResultCard } from '../tools/ResultCard';
import { useToolForm } from '../tools/useToolForm';
import { createResizedPattern } from './createResizedPattern';
import { describeDimensions, describeResized, RESIZE_ERROR_MESSAGES } from './describeResize';
import { createResizeForm } from './resizeForm';
import { YarnSizeTable } from './YarnSizeTable';

/** Resizing blocks the JavaScript thread for many frames, so it waits for a pause in typing. */
const RESIZE_DELAY_MS = 500;
const HAT_HINTS = {
  cm: 'A hat stays on when it is 2 to 5 cm smaller around than the head.',
  in: 'A hat stays on when it is 1 to 2 in smaller around than the head.',
};

export function ResizeEditor({ pattern, plan }: { pattern: Pattern; plan: ResizePlan }): ReactElement {
  const navigation = useNavigation();
  const { createId, toasts } = useServices();
  const { recordStore } = useStores();
  const { termsStyle } = useSettings();
  // One id for the screen, so that a double tap saves one pattern.
  const [patternId] = useState(createId);
  const { control, input, units } = useToolForm(
    useCallback((formUnits: Units) => createResizeForm(plan, formUnits), [plan]),
  );
  const target = useDebouncedValue(input, RESIZE_DELAY_MS);
  const result = useMemo(() => target && resizePattern(plan, target), [plan, target]);
  const resized = result instanceof ResizeError ? undefined : result;
  const gauge = useMemo(
    () => convertPatternTerms({ ...pattern, gauge: plan.gauge }, termsStyle).gauge,
    [pattern, plan, termsStyle],
  );
  const { original } = plan;

  function savePattern(): void {
    if (resized) {
      recordStore.saveRecord('pattern', patternId, createResizedPattern(pattern, resized, patternId, units));
      toasts.showSuccess('Saved to My patterns');
      navigation.dispatch(StackActions.replace('UserPattern', { patternId }));
    }
  }

  return (
    <Screen
      footer={<Button label="Save as a new pattern" disabled={!resized || target !== input} onPress={savePattern} />}
    >
      <ScreenTitle title={pattern.title} subtitle={`As written, about ${describeDimensions(original, plan, units)}.`} />
      <FieldGroup title="The size you want" hint={plan.isHat ? HAT_HINTS[units] : undefined}>
        <NumberField control={control} name="width" label={DIMENSION_LABELS[original.fields.width]} unit={units} />
        {plan.canSetLength && (
          <NumberField
            control={control}
            name="length"
            label={DIMENSION_LABELS[original.fields.length]}
            unit={units}
            placeholder="To scale"
          />
        )}
      </FieldGroup>
      {!result && <PendingResult control={control} message="Enter a size, and every row is rewritten for it." />}
      {result instanceof ResizeError && <Notice tone="warning" message={RESIZE_ERROR_MESSAGES.sizeUnavailable} />}
      {target && resized && (
        <ResultCard {...describeResized(resized, target, plan, units)}>
          <ComparisonBars
            reference={{
              label: 'As written',
              value: original.widthCm,
              valueText: formatLength(original.widthCm, units),
            }}
            result={{ label: 'Resized', value: resized.widthCm, valueText: formatLength(resized.widthCm, units) }}
          />
          <HStack>
            <Badge label="Every new row adds up" tone="success" icon={CircleCheck} />
          </HStack>
        </ResultCard>
      )}
      <FieldGroup
        title={termsStyle === 'UK' ? 'Your tension' : 'Your gauge'}
        hint={`${pattern.gauge ? 'In the pattern' : 'The pattern gives none, so sizes are a guess until you enter yours. Assumed'}: ${formatGauge(gauge, units)}`}
      >
        <NumberField control={control} name="stitches" label="Stitches" placeholder="Optional" />
        <NumberField control={control} name="rows" label="Rows" placeholder="Optional" />
      </FieldGroup>
      {resized ? <MaterialList pattern={resized.content} /> : <YarnSizeTable pattern={pattern} />}
    </Screen>
  );
}
