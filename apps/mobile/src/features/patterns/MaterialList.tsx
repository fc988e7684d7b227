import { capitalize, type PatternContent } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { formatQuantity } from './formatMeasurements';
import { PatternTopic } from './PatternTopic';

export function MaterialList({
  pattern,
}: {
  pattern: Pick<PatternContent, 'materials' | 'colors'>;
}): ReactElement | null {
  const colors = useColors();
  const { units } = useSettings();
  if (pattern.materials.length === 0) {
    return null;
  }
  return (
    <PatternTopic title="You will need">
      {pattern.materials.map((material, index) => {
        const hex = pattern.colors.find(({ key }) => key === material.colorKey)?.hex;
        return (
          <HStack key={index} accessible>
            <View
              style={[
                hex ? styles.swatch : styles.bullet,
                { backgroundColor: hex ?? colors.outline, borderColor: colors.outline },
              ]}
            />
            <Text style={styles.name}>{capitalize(material.name)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatQuantity(material, units)}
            </Text>
          </HStack>
        );
      })}
    </PatternTopic>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 18, height: 18, borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth },
  bullet: { width: 6, height: 6, margin: 6, borderRadius: RADIUS.pill },
  name: { flex: 1 },
});
