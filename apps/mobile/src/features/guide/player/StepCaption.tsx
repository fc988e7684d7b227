import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { HStack, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

interface StepCaptionProps {
  steps: string[];
  /** One past the last step is the demonstration at working speed. */
  chapterIndex: number;
  chapterCount: number;
  onSelectChapter: (index: number) => void;
}

export function StepCaption({ steps, chapterIndex, chapterCount, onSelectChapter }: StepCaptionProps): ReactElement {
  const step = steps[chapterIndex];
  return (
    <Card justify="center" style={styles.card}>
      <HStack gap="none">
        <IconButton
          icon={ChevronLeft}
          label="Previous step"
          disabled={chapterIndex === 0}
          onPress={() => onSelectChapter(chapterIndex - 1)}
        />
        <VStack accessible aria-live="polite" flex={1} gap="none">
          <Text variant="captionBold" color="primary" align="center">
            {step === undefined ? 'Once more' : `Step ${chapterIndex + 1} of ${steps.length}`}
          </Text>
          <Text align="center">{step ?? 'This is how it looks at working speed.'}</Text>
        </VStack>
        <IconButton
          icon={ChevronRight}
          label="Next step"
          disabled={chapterIndex === chapterCount - 1}
          onPress={() => onSelectChapter(chapterIndex + 1)}
        />
      </HStack>
    </Card>
  );
}

// The height fits three lines, so that the content below stays still when the step changes.
const styles = StyleSheet.create({ card: { minHeight: 104, paddingHorizontal: 0, paddingVertical: SPACING.sm } });
