import { ResizeError, resizePattern, type ResizePlan, type ResizeTarget } from '@crochet/calculators';
import type { Pattern } from '@crochet/pattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import type { Units } from '../../formatting/formatMeasurements';
import { useSavePattern } from '../../hooks/useSavePattern';
import { useServices } from '../../hooks/useServices';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { VStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useToolForm } from '../tools/useToolForm';
import { createResizedPattern } from './createResizedPattern';
import { describeDimensions, formatSize, getMainChange, RESIZE_ERROR_MESSAGES } from './describeResize';
import { ResizeFields } from './ResizeFields';
import { createResizeForm } from './resizeForm';
import { ResizeResult } from './ResizeResult';
import { YarnSizeTable } from './YarnSizeTable';

export function ResizeEditor({ pattern, plan }: { pattern: Pattern; plan: ResizePlan }): ReactElement {
  const navigation = useNavigation();
  const { createId } = useServices();
  const savePattern = useSavePattern();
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
  useVoiceOverAnnouncement(resized ? describeDimensions(resized, plan, units) : '');

  function submitSize(): void {
    void handleSubmit(() => {
      Keyboard.dismiss();
      setSubmittedTarget(input);
    })();
  }

  function saveAndOpen(): void {
    if (resized) {
      const sizeLabel = formatSize(getMainChange(resized, plan).resizedCm, units);
      savePattern(createResizedPattern(pattern, resized, patternId, sizeLabel));
      navigation.dispatch(StackActions.replace('UserPattern', { patternId }));
    }
  }

  function scrollToResult({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg });
  }

  const footer = resized ? (
    <Button label="Save as a new pattern" onPress={saveAndOpen} />
  ) : (
    <Button label="Rewrite the rows" isBusy={target !== submittedTarget} onPress={submitSize} />
  );
  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <ScreenTitle
        title={pattern.title}
        subtitle={`As written, about ${describeDimensions(plan.original, plan, units)}.`}
      />
      <ResizeFields control={control} pattern={pattern} plan={plan} units={units} />
      {result instanceof ResizeError && (
        <VStack onLayout={scrollToResult}>
          <Notice tone="error" message={RESIZE_ERROR_MESSAGES.sizeUnavailable} />
        </VStack>
      )}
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
