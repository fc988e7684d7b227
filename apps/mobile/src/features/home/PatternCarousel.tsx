import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Carousel } from '../../ui/Carousel';
import { HStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { PatternCard } from '../library/PatternCard';
import { GRID_GAP, useGridLayout } from '../library/useGridLayout';
import type { PatternList } from './homeContent';

export function PatternCarousel({ title, patterns }: PatternList): ReactElement {
  const navigation = useNavigation();
  const { cardWidth } = useGridLayout();
  return (
    <View>
      <HStack style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        <Button label="See all" variant="text" onPress={() => navigation.navigate('Tabs', { screen: 'Library' })} />
      </HStack>
      <Carousel gap={GRID_GAP} snapToInterval={cardWidth + GRID_GAP} decelerationRate="fast">
        {patterns.map((pattern) => (
          <PatternCard key={pattern.id} pattern={pattern} width={cardWidth} />
        ))}
      </Carousel>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's own padding replaces these margins.
  header: { marginTop: -SPACING.xs, marginRight: -SPACING.sm },
  title: { flex: 1 },
});
