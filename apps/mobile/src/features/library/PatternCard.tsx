import type { PatternSummary } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '../../ui/CatalogImage';
import { Icon } from '../../ui/Icon';
import { Caption, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { formatPatternEffort } from './formatPatternEffort';
import { usePatternLock } from './usePatternLock';

interface PatternCardProps {
  pattern: PatternSummary;
  width: number;
  /** The position in a collection that is a sequence, from 1. */
  stepNumber?: number;
}

export const PatternCard = memo(function PatternCard({ pattern, width, stepNumber }: PatternCardProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const isLocked = usePatternLock().isLocked(pattern);
  const title = stepNumber === undefined ? pattern.title : `${stepNumber}. ${pattern.title}`;
  const effort = formatPatternEffort(pattern);
  return (
    <Touchable
      label={isLocked ? `${title}, locked` : title}
      accessibilityHint={effort}
      onPress={() => navigation.navigate('LibraryPattern', { patternId: pattern.id })}
      style={[styles.card, { width }]}
    >
      <CatalogImage imageKey={pattern.imageKey} style={styles.image} />
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.surface }]}>
          <Icon icon={Lock} size={15} />
        </View>
      )}
      <Text variant="bodyBold" numberOfLines={3}>
        {title}
      </Text>
      <Caption>{effort}</Caption>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start' },
  image: { width: '100%', aspectRatio: 1, marginBottom: SPACING.xs, borderRadius: RADIUS.card },
  lock: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, padding: 6, borderRadius: RADIUS.pill },
});
