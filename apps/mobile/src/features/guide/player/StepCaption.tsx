import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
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
  const captions = [...steps, 'This is how it looks at working speed.'];
  const title = chapterIndex === steps.length ? 'Once more' : `Step ${chapterIndex + 1} of ${steps.length}`;
  const spokenText = `${title}. ${captions[chapterIndex] ?? ''}`;
  useVoiceOverAnnouncement(spokenText);
  return (
    <Card style={styles.card}>
      <HStack gap="none">
        <IconButton
          icon={ChevronLeft}
          label="Previous step"
          disabled={chapterIndex === 0}
          onPress={() => onSelectChapter(chapterIndex - 1)}
        />
        <VStack accessible aria-label={spokenText} aria-live="polite" flex={1} gap="none">
          <Text variant="captionBold" color="primary" align="center">
            {title}
          </Text>
          {/* The captions overlap, so the longest sets the height and the controls below stay still. */}
          <HStack gap="none">
            {captions.map((caption, index) => (
              <Text
                key={index}
                align="center"
                aria-hidden={index !== chapterIndex}
                style={[styles.caption, index !== chapterIndex && styles.hidden]}
              >
                {caption}
              </Text>
            ))}
          </HStack>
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

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.md },
  caption: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0 },
});
