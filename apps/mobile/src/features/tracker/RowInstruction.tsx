import type { ExpandedRow, StitchRun } from '@crochet/pattern';
import { memo, type ReactElement, useMemo } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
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
  /** Receives the vertical offset of each chip that becomes active. */
  onActiveChipLayout: (y: number) => void;
}

/** The row as written, with a chip for each instruction. */
export const RowInstruction = memo(function RowInstruction({
  row,
  activeOffset = -1,
  onPressRun,
  onActiveChipLayout,
}: RowInstructionProps): ReactElement {
  const segments = useMemo(() => splitRowText(row), [row]);
  const variant = row.sourceText.length > MAX_SHORT_ROW_LENGTH ? 'body' : 'bodyLarge';

  return (
    <HStack gap="xs" justify="center" wrap>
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
            onLayout={isActive ? ({ nativeEvent }) => onActiveChipLayout(nativeEvent.layout.y) : undefined}
            onPress={() => onPressRun(row, run)}
          />
        );
      })}
    </HStack>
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
  chip: { maxWidth: '100%', paddingHorizontal: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 },
  /** The same outer size as `chip`, so that a tap does not reflow the row. */
  activeChip: { paddingHorizontal: SPACING.md - 1, borderWidth: 2 },
});
