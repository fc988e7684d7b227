import type { PatternContent } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '../../formatting/formatMeasurements';
import { useSettings } from '../../hooks/useSettings';
import { HStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { Caption, Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';
import { TitledGroup } from '../../ui/TitledGroup';
import { useColors } from '../../ui/useColors';
import { formatMaterialName, listMaterials, type MaterialSource } from './listMaterials';

export function MaterialList({
  pattern,
}: {
  pattern: MaterialSource & Pick<PatternContent, 'colors'>;
}): ReactElement | null {
  const colors = useColors();
  const { units } = useSettings();
  if (pattern.materials.length === 0) {
    return null;
  }
  return (
    <TitledGroup title="You will need">
      {listMaterials(pattern).map((material, index) => {
        const hex = pattern.colors.find(({ key }) => key === material.colorKey)?.hex;
        return (
          <HStack key={index} accessible>
            {hex ? (
              <Swatch hex={hex} size={18} />
            ) : (
              <View style={[styles.bullet, { backgroundColor: colors.outline }]} />
            )}
            <Text style={styles.name}>{formatMaterialName(material, units)}</Text>
            <Caption variant="captionBold">{formatQuantity(material, units)}</Caption>
          </HStack>
        );
      })}
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 6, height: 6, margin: 6, borderRadius: RADIUS.pill },
  name: { flex: 1 },
});
