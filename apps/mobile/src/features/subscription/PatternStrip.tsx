import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { CatalogImage } from '../../ui/CatalogImage';
import { HStack } from '../../ui/Stack';
import { RADIUS } from '../../ui/theme';

const IMAGE_COUNT = 3;

/** A decorative row of images of Pro patterns. They are bundled, so the paywall never waits for them. */
export function PatternStrip(): ReactElement {
  const { bundledCatalog } = useServices();
  const proPatterns = bundledCatalog.index.newestPatterns.filter(({ isPro }) => isPro);
  return (
    <HStack gap="sm">
      {proPatterns.slice(0, IMAGE_COUNT).map(({ id, imageKey }) => (
        <CatalogImage key={id} imageKey={imageKey} style={styles.image} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.card } });
