import { describeReadingOrder, formatYarnLabel, listLegendEntries } from '@crochet/geometry';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { HStack, VStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { Caption, Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { StitchSymbol } from './StitchSymbol';
import type { StyledChart } from './useStyledChart';

const SYMBOL_SIZE = 28;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <HStack gap="xs" style={styles.item}>
      {children}
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </HStack>
  );
}

/** The symbols and yarn colors of a chart, named in the user's terms. */
export function ChartLegend({ styledChart }: { styledChart: StyledChart }): ReactElement {
  const { chart, yarnColors, isMirrored } = styledChart;
  const { termsStyle } = useSettings();
  const entries = useMemo(() => listLegendEntries(chart, termsStyle), [chart, termsStyle]);
  return (
    <VStack gap="sm">
      <Heading variant="bodyBold">{`Key · ${termsStyle} terms${isMirrored ? ' · left-handed' : ''}`}</Heading>
      <HStack wrap gap="xs">
        {entries.map(({ stitch, loop, label }) => (
          <LegendItem key={label} label={label}>
            <StitchSymbol stitch={stitch} loop={loop} size={SYMBOL_SIZE} />
          </LegendItem>
        ))}
        {yarnColors.map((color) => (
          <LegendItem key={color.key} label={formatYarnLabel(color)}>
            <View style={styles.swatch}>
              <Swatch hex={color.hex} size={20} />
            </View>
          </LegendItem>
        ))}
      </HStack>
      <Caption>{describeReadingOrder(chart, isMirrored).join(' ')}</Caption>
    </VStack>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', paddingRight: SPACING.sm },
  label: { flexShrink: 1 },
  swatch: { margin: SPACING.xs },
});
