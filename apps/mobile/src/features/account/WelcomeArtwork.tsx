import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { useServices } from '../../hooks/useServices';
import { CatalogImage } from '../../ui/CatalogImage';
import { HStack } from '../../ui/Stack';
import { RADIUS, SPACING } from '../../ui/theme';

const TILE_SIZE = 104;

/** The app's icon between two bundled images of the library. */
export function WelcomeArtwork(): ReactElement {
  const [leftPattern, rightPattern] = useServices().bundledCatalog.index.newestPatterns;
  return (
    <HStack aria-hidden gap="none" justify="center" style={styles.row}>
      {leftPattern && <CatalogImage imageKey={leftPattern.imageKey} style={[styles.tile, styles.left]} />}
      <Image source={appIcon} style={[styles.tile, styles.icon]} />
      {rightPattern && <CatalogImage imageKey={rightPattern.imageKey} style={[styles.tile, styles.right]} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.sheet },
  icon: { zIndex: 1, marginHorizontal: -SPACING.md },
  left: { top: SPACING.sm, transform: [{ rotate: '-8deg' }] },
  right: { top: SPACING.sm, transform: [{ rotate: '8deg' }] },
});
