import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VStack } from '../../../ui/Stack';
import { Heading } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useColors } from '../../../ui/useColors';
import { NumberedStep } from '../../explain/ExplanationDetails';

interface StepListProps {
  steps: string[];
  currentIndex: number;
  onStepPress: (index: number) => void;
}

/** The written steps as links into the video. */
export function StepList({ steps, currentIndex, onStepPress }: StepListProps): ReactElement {
  const colors = useColors();
  return (
    <VStack gap="xs">
      <Heading variant="bodyBold">How to work it</Heading>
      {steps.map((step, index) => (
        <Touchable
          key={index}
          label={`Play step ${index + 1}: ${step}`}
          aria-selected={index === currentIndex}
          onPress={() => onStepPress(index)}
          style={[styles.step, index === currentIndex && { backgroundColor: colors.primaryContainer }]}
        >
          <NumberedStep index={index} text={step} />
        </Touchable>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
