import { YARN_SHADES } from '@crochet/geometry';
import { createSequence } from '@crochet/geometry/math';
import { capitalize } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Carousel } from '../../ui/Carousel';
import { Swatch } from '../../ui/Swatch';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

interface ShadeGridProps {
  selectedHex: string | undefined;
  onSelect: (hex: string) => void;
}

const ROW_COUNT = 3;
const SHADES = Object.entries(YARN_SHADES);
const COLUMNS = createSequence(Math.ceil(SHADES.length / ROW_COUNT), (index) =>
  SHADES.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
);

export function ShadeGrid({ selectedHex, onSelect }: ShadeGridProps): ReactElement {
  const colors = useColors();
  return (
    <Carousel role="radiogroup" aria-label="Yarn shades" gap={SPACING.none}>
      {COLUMNS.map((shades, index) => (
        <View key={index}>
          {shades.map(([name, hex]) => (
            <Touchable
              key={name}
              role="radio"
              label={capitalize(name)}
              aria-checked={hex === selectedHex}
              onPress={() => onSelect(hex)}
              style={[styles.shade, { borderColor: hex === selectedHex ? colors.text : 'transparent' }]}
            >
              <Swatch hex={hex} size={36} />
            </Touchable>
          ))}
        </View>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({ shade: { alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.pill } });
