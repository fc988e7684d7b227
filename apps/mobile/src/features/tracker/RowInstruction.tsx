import type { ExpandedRow, PatternContent, StitchRun } from '@crochet/pattern';
import { memo, type ReactElement, useMemo } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';

import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { splitRowText } from './splitRowText';
import { MAX_FONT_SCALE, useTrackerLayout } from './useTrackerLayout';

/** A longer row is set in smaller type. */
const MAX_SHORT_ROW_LENGTH = 32;

interface RowTextProps {
  variant: 'body' | 'bodyLarge';
  maxFontSizeMultiplier: number | undefined;
}

interface RowInstructionProps {
  row: ExpandedRow;
  sizes: PatternContent['sizes'];
  /** The offset in `row.sourceText` of the instruction that is being worked. */
  activeOffset: number | undefined;
  onPressRun: (row: ExpandedRow, run: StitchRun) => void;
  /** Receives the vertical offset of each chip that becomes active. */
  onActiveChipLayout: (y: number) => void;
}

/** The row as written, with a chip for each instruction. */
export const RowInstruction = memo(function RowInstruction({
  row,
  sizes,
  activeOffset = -1,
  onPressRun,
  onActiveChipLayout,
}: RowInstructionProps): ReactElement {
  const segments = useMemo(() => splitRowText(row, sizes), [row, sizes]);
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useTrackerLayout();
  const textProps: RowTextProps = {
    variant: row.sourceText.length > MAX_SHORT_ROW_LENGTH ? 'body' : 'bodyLarge',
    // A small window has room for one line of chips.
    maxFontSizeMultiplier: isCompact ? MAX_FONT_SCALE : undefined,
  };
  const { labelRemark } = row.row;

  return (
    <HStack gap="xs" justify="center" wrap style={{ columnGap: SPACING.xs * fontScale }}>
      {labelRemark !== undefined && <Text {...textProps}>({labelRemark})</Text>}
      {segments.map(({ start, end, text, run }) => {
        if (!run) {
          return (
            <Text key={start} {...textProps}>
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
            textProps={textProps}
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
  textProps: RowTextProps;
  isActive: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function InstructionChip({ text, textProps, isActive, onPress, onLayout }: InstructionChipProps): ReactElement {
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
      <Text {...textProps} color={isActive ? 'primary' : 'text'}>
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
