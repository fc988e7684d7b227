import type { BannerTint, Collection } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Carousel } from '../../ui/Carousel';
import { CatalogImage } from '../../ui/CatalogImage';
import { VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { type ColorName, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { GRID_GAP, useGridLayout } from '../library/useGridLayout';

const MAX_BANNER_WIDTH = 312;

const TINT_COLORS: Record<BannerTint, ColorName> = {
  sage: 'successContainer',
  butter: 'warningContainer',
  peach: 'primaryContainer',
  rose: 'errorContainer',
  stone: 'border',
};

export function CollectionBanners({ collections }: { collections: readonly Collection[] }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { contentWidth, columnCount } = useGridLayout();
  const width = Math.min(contentWidth, MAX_BANNER_WIDTH);
  // Text that is too large for two columns goes above the image.
  const isStacked = columnCount === 1;
  return (
    <Carousel gap={GRID_GAP} snapToInterval={width + GRID_GAP} decelerationRate="fast">
      {collections.map(({ id, title, tint, bannerImageKey, patternIds }) => (
        <Touchable
          key={id}
          label={title}
          accessibilityHint={formatCount(patternIds.length, 'pattern')}
          onPress={() => navigation.navigate('Collection', { collectionId: id })}
          style={[styles.banner, !isStacked && styles.row, { width, backgroundColor: colors[TINT_COLORS[tint]] }]}
        >
          <VStack gap="xs" style={[styles.text, !isStacked && styles.rowText]}>
            <Text variant="heading">{title}</Text>
            <Caption>{formatCount(patternIds.length, 'pattern')}</Caption>
          </VStack>
          <CatalogImage imageKey={bannerImageKey} style={isStacked ? styles.stackedImage : styles.rowImage} />
        </Touchable>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 150, borderRadius: RADIUS.card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  text: { flexGrow: 1, padding: SPACING.lg, paddingRight: SPACING.sm },
  rowText: { flexBasis: 0 },
  rowImage: { width: '48%' },
  stackedImage: { width: '100%', aspectRatio: 1 },
});
