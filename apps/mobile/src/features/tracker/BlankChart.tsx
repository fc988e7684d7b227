import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type ColorName, RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const ROW_HEIGHT = 28;

/** Stands for the rows of a blank project, which has no stitches to draw. Rows grow upward, as in a chart. */
export function BlankChart({ rowNumber }: { rowNumber: number }): ReactElement {
  const colors = useColors();
  const [visibleCount, setVisibleCount] = useState(1);
  const firstNumber = Math.max(1, rowNumber - Math.floor(visibleCount / 2));
  const numbers = Array.from({ length: visibleCount }, (_, index) => firstNumber + index);
  return (
    <Card
      flex={1}
      gap="none"
      justify="center"
      accessible
      role="img"
      aria-label={`Chart, row ${rowNumber} highlighted`}
      onLayout={({ nativeEvent }) =>
        setVisibleCount(Math.max(1, Math.floor((nativeEvent.layout.height - 2 * SPACING.sm) / ROW_HEIGHT)))
      }
      style={styles.chart}
    >
      {numbers.map((number) => (
        <HStack key={number} style={[styles.row, number === rowNumber && { backgroundColor: colors.primaryContainer }]}>
          <View style={[styles.bar, { backgroundColor: colors[getBarColor(number, rowNumber)] }]} />
          <Text
            variant="captionBold"
            color={number === rowNumber ? 'primary' : 'textSecondary'}
            align="right"
            allowFontScaling={false}
            style={styles.number}
          >
            {number}
          </Text>
        </HStack>
      ))}
    </Card>
  );
}

function getBarColor(rowNumber: number, currentRowNumber: number): ColorName {
  if (rowNumber === currentRowNumber) {
    return 'primary';
  }
  return rowNumber < currentRowNumber ? 'outline' : 'border';
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'column-reverse', padding: SPACING.sm },
  row: { height: ROW_HEIGHT, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
  bar: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  number: { minWidth: SPACING.xl },
});
