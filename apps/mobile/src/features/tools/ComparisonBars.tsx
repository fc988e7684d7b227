import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type ColorName, RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface Bar {
  label: string;
  value: number;
  valueText: string;
}

/** Draws a result to scale under the amount that it is compared with. */
export function ComparisonBars({
  reference,
  result,
  color = 'primary',
}: {
  reference: Bar;
  result: Bar;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(reference.value, result.value);
  return (
    <VStack gap="sm">
      {[reference, result].map((bar) => (
        <VStack key={bar.label} accessible gap="xs">
          <HStack gap="xs" justify="space-between" wrap>
            <Text variant="caption">{bar.label}</Text>
            <Text variant="captionBold">{bar.valueText}</Text>
          </HStack>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * bar.value) / maxValue}%`,
                backgroundColor: colors[bar === result ? color : 'outline'],
              },
            ]}
          />
        </VStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, minWidth: 10, borderRadius: RADIUS.pill } });
