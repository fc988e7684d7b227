import { ResizeError, resizePattern, type ResizePlan, type ResizeTarget } from '@crochet/calculators';
import { convertPatternTerms, type Pattern } from '@crochet/pattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { VStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { formatGauge, formatLength, type Units } from '../patterns/formatMeasurements';
import { DIMENSION_LABELS } from '../patterns/patternLabels';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { useToolForm } from '../tools/useToolForm';
import { createResizedPattern } from './createResizedPattern';
import { describeDimensions, getMainChange, getSizeHint, RESIZE_ERROR_MESSAGES } from './describeResize';
import { createResizeForm } from './resizeForm';
import { ResizeResult } from './ResizeResult';
import { YarnSizeTable } from './YarnSizeTable';

export function ResizeEditor({ pattern, plan }: { pattern: Pattern; plan: ResizePlan }): ReactElement {
  const navigation = useNavigation();
  const { createId, toasts } = useServices();
  const { recordStore } = useStores();
  const { termsStyle } = useSettings();
  const scrollRef = useRef<ScrollView>(null);
  // One id for the screen, so that a double tap saves one pattern.
  const [patternId] = useState(createId);
  const { control, handleSubmit, input, units } = useToolForm(
    useCallback((formUnits: Units) => createResizeForm(plan, formUnits), [plan]),
  );
  // Resizing blocks the JavaScript thread for many frames. It never runs while the user types, and the busy button is
  // drawn before it starts.
  const [submittedTarget, setSubmittedTarget] = useState<ResizeTarget>();
  const target = useDeferredValue(submittedTarget);
  const lastResult = useMemo(() => target && resizePattern(plan, target), [plan, target]);
  const result = target === input ? lastResult : undefined;
  const resized = result instanceof ResizeError ? undefined : result;
  const gauge = useMemo(
    () => convertPatternTerms({ ...pattern, sections: [], gauge: plan.gauge }, termsStyle).gauge,
    [pattern, plan, termsStyle],
  );
  const { original } = plan;
  useVoiceOverAnnouncement(resized ? describeDimensions(resized, plan, units) : '');

  function submitSize(): void {
    void handleSubmit(() => {
      Keyboard.dismiss();
      setSubmittedTarget(input);
    })();
  }

  function savePattern(): void {
    if (resized) {
      const sizeLabel = formatLength(getMainChange(resized, plan).resizedCm, units);
      recordStore.saveRecord('pattern', patternId, createResizedPattern(pattern, resized, patternId, sizeLabel));
      toasts.showSuccess('Saved to My patterns');
      navigation.dispatch(StackActions.replace('UserPattern', { patternId }));
    }
  }

  function scrollToResult({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg });
  }

  const footer = resized ? (
    <Button label="Save as a new pattern" onPress={savePattern} />
  ) : (
    <VStack gap="sm">
      {result instanceof ResizeError && <Notice tone="warning" message={RESIZE_ERROR_MESSAGES.sizeUnavailable} />}
      <Button label="Rewrite the rows" isBusy={target !== submittedTarget} onPress={submitSize} />
    </VStack>
  );
  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <ScreenTitle title={pattern.title} subtitle={`As written, about ${describeDimensions(original, plan, units)}.`} />
      <FieldGroup title="The size you want" hint={getSizeHint(plan, units)}>
        {plan.canSetWidth && (
          <NumberField control={control} name="width" label={DIMENSION_LABELS[original.fields.width]} unit={units} />
        )}
        {plan.canSetLength && (
          <NumberField
            control={control}
            name="length"
            label={DIMENSION_LABELS[original.fields.length]}
            unit={units}
            placeholder={plan.canSetWidth ? 'To scale' : undefined}
          />
        )}
      </FieldGroup>
      <FieldGroup
        title={termsStyle === 'UK' ? 'Your tension' : 'Your gauge'}
        hint={`${pattern.gauge ? 'In the pattern' : 'The pattern gives none, so sizes are a guess until you enter yours. Assumed'}: ${formatGauge(gauge, units)}`}
      >
        <NumberField control={control} name="stitches" label="Stitches" placeholder="Optional" />
        <NumberField control={control} name="rows" label="Rows" placeholder="Optional" />
      </FieldGroup>
      {target && resized ? (
        <VStack gap="lg" onLayout={scrollToResult}>
          <ResizeResult resized={resized} target={target} plan={plan} units={units} />
        </VStack>
      ) : (
        <YarnSizeTable pattern={pattern} />
      )}
    </Screen>
  );
}
