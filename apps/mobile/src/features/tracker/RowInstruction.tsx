import type { ExpandedRow, StitchRun } from '@crochet/pattern';
import { memo, type ReactElement, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { splitRowText } from './splitRowText';

/** A longer row is set in smaller type. */
const MAX_SHORT_ROW_LENGTH = 32;

interface RowInstructionProps {
  row: ExpandedRow;
  /** The offset in `row.sourceText` of the instruction that is being worked. */
  activeOffset: number | undefined;
  onPressRun: (row: ExpandedRow, run: StitchRun) => void;
}

/** The row as written, with a chip for each instruction. A long row scrolls to keep the active chip in view. */
export const RowInstruction = memo(function RowInstruction({
  row,
  activeOffset = -1,
  onPressRun,
}: RowInstructionProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const segments = useMemo(() => splitRowText(row), [row]);
  const variant = row.sourceText.length > MAX_SHORT_ROW_LENGTH ? 'body' : 'bodyLarge';

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} persistentScrollbar style={styles.scroll} contentContainerStyle={styles.segments}>
      {segments.map(({ start, end, text, run }) => {
        if (!run) {
          return (
            <Text key={start} variant={variant}>
              {text}
            </Text>
          );
        }
        const isActive = start <= activeOffset && activeOffset < end;
        // The key remounts a chip that becomes active, which makes it report its layout.
        return (
          <InstructionChip
            key={isActive ? `active-${start}` : start}
            text={text}
            variant={variant}
            isActive={isActive}
            onLayout={isActive ? scrollToChip : undefined}
            onPress={() => onPressRun(row, run)}
          />
        );
      })}
    </ScrollView>
  );
});

interface InstructionChipProps {
  text: string;
  variant: 'body' | 'bodyLarge';
  isActive: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function InstructionChip({ text, variant, isActive, onPress, onLayout }: InstructionChipProps): ReactElement {
  const colors = useColors();
  const stateStyle = isActive
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      label={text}
      accessibilityHint="Explains this stitch"
      aria-selected={isActive}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, isActive && styles.activeChip, stateStyle]}
    >
      <Text variant={variant} color={isActive ? 'primary' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, minHeight: MIN_TARGET_SIZE },
  segments: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  chip: { maxWidth: '100%', paddingHorizontal: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 },
  /** The same outer size as `chip`, so that a tap does not reflow the row. */
  activeChip: { paddingHorizontal: SPACING.md - 1, borderWidth: 2 },
});
