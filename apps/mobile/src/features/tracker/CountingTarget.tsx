import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventLineBreaks } from '../../formatting/formatText';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type TEXT_VARIANTS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import type { Prompt } from './Prompt';
import { TargetButton } from './TargetButton';
import { useLastTapLabel } from './useLastTapLabel';
import { MAX_FONT_SCALE, useTrackerLayout } from './useTrackerLayout';

interface CountingTargetProps {
  prompt: Prompt;
  countedAt: string | null;
  /** Replaces the time since `countedAt`, under the action label. */
  voiceHint?: string;
  onPress: () => void;
  onUndo?: () => void;
  /** A `TargetButton` for the lower right corner. */
  accessory?: ReactNode;
}

const TEXT_PROPS = {
  color: 'onPrimary',
  align: 'center',
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

/** A longer instruction is set in smaller type. */
const MAX_SHORT_INSTRUCTION_LENGTH = 60;

const SPACE_AFTER_NUMBER = /(?<=\d) /g;

/** The one large target, which shows what to do next. */
export function CountingTarget({
  prompt,
  countedAt,
  voiceHint,
  onPress,
  onUndo,
  accessory,
}: CountingTargetProps): ReactElement {
  const colors = useColors();
  const { isCompact, targetHeight } = useTrackerLayout();
  const lastTapLabel = useLastTapLabel(countedAt);
  const hint = voiceHint ?? lastTapLabel;
  const { status, title, instruction, actionLabel, colorHex } = prompt;
  return (
    <View style={{ height: targetHeight }}>
      <Touchable
        label={[title, instruction.replace(/\.$/, ''), status, actionLabel].filter(Boolean).join('. ')}
        aria-live="polite"
        onPress={() => onPress()}
        style={[styles.target, isCompact && styles.compactTarget, { backgroundColor: colors.primary }]}
      >
        <HStack gap="sm" justify="center">
          {colorHex !== undefined && (
            <View style={[styles.swatch, { backgroundColor: colorHex, borderColor: colors.onPrimary }]} />
          )}
          <Text {...TEXT_PROPS} variant={isCompact ? 'caption' : 'body'} numberOfLines={1} style={styles.shrinking}>
            {status}
          </Text>
        </HStack>
        <VStack flex={1} gap={isCompact ? 'none' : 'xs'} justify="center">
          {title !== undefined && (
            <Text
              {...TEXT_PROPS}
              variant="title"
              allowFontScaling={false}
              numberOfLines={1}
              style={!isCompact && getTitleSize(title)}
            >
              {title}
            </Text>
          )}
          <Text
            {...TEXT_PROPS}
            variant={getInstructionVariant(prompt, isCompact)}
            numberOfLines={title === undefined ? 4 : 3}
            style={styles.shrinking}
          >
            {instruction.replace(SPACE_AFTER_NUMBER, preventLineBreaks)}
          </Text>
        </VStack>
        <View style={styles.action}>
          <Text {...TEXT_PROPS} variant="bodyBold" numberOfLines={1}>
            {actionLabel}
          </Text>
          {hint !== null && (
            <Text {...TEXT_PROPS} variant="caption" numberOfLines={1} allowFontScaling={false}>
              {hint}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.leftCorner}>{onUndo && <TargetButton icon={Undo2} label="Undo" onPress={onUndo} />}</View>
      <View style={styles.rightCorner}>{accessory}</View>
    </View>
  );
}

function getInstructionVariant({ title, instruction }: Prompt, isCompact: boolean): keyof typeof TEXT_VARIANTS {
  if (title === undefined) {
    return isCompact ? 'body' : 'heading';
  }
  if (instruction.length > MAX_SHORT_INSTRUCTION_LENGTH) {
    return isCompact ? 'caption' : 'body';
  }
  return isCompact ? 'body' : 'bodyLarge';
}

/** "Increase" is as large as a counter, and "Half double crochet" still fits one line. */
function getTitleSize(title: string): { fontSize: number; lineHeight: number } {
  const lineWidth = 290;
  const characterWidthEm = 0.54;
  const fontSize = Math.min(52, Math.max(24, lineWidth / (title.length * characterWidthEm)));
  return { fontSize, lineHeight: fontSize * 1.2 };
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.screen,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  compactTarget: { paddingTop: SPACING.md },
  shrinking: { flexShrink: 1 },
  swatch: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  action: { height: MIN_TARGET_SIZE, justifyContent: 'center', marginHorizontal: MIN_TARGET_SIZE + SPACING.sm },
  leftCorner: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
  rightCorner: { position: 'absolute', right: SPACING.sm, bottom: SPACING.xs },
});
