import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../hooks/useRecords';
import { Card } from '../../ui/Card';
import { CatalogImage } from '../../ui/CatalogImage';
import { Icon } from '../../ui/Icon';
import { VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatPatternEffort } from '../library/formatPatternEffort';
import { useCatalogIndex } from '../library/useCatalog';
import { useGridLayout } from '../library/useGridLayout';
import { findSuggestedPattern } from './homeContent';

/** The user's next pattern in the beginners' sequence. */
export function SuggestedPatternCard(): ReactElement | null {
  const navigation = useNavigation();
  const { sequencePatterns } = useCatalogIndex();
  const { columnCount } = useGridLayout();
  const projects = useRecords('project');
  const pattern = findSuggestedPattern(
    sequencePatterns,
    projects.map(({ data }) => data.patternId),
  );
  if (!pattern) {
    return null;
  }
  const caption = projects.length === 0 ? 'New to crochet? Start here' : 'A good one to make next';
  const effort = formatPatternEffort(pattern);
  return (
    <Touchable
      label={`${caption}: ${pattern.title}`}
      accessibilityHint={effort}
      onPress={() => navigation.navigate('LibraryPattern', { patternId: pattern.id })}
    >
      <Card align="center" style={styles.card}>
        {columnCount > 1 && <CatalogImage imageKey={pattern.imageKey} style={styles.image} />}
        <VStack flex={1} gap="none">
          <Text variant="captionBold" color="primary">
            {caption}
          </Text>
          <Text variant="cardTitle">{pattern.title}</Text>
          <Caption>{effort}</Caption>
        </VStack>
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  image: { width: 72, height: 72, borderRadius: RADIUS.control },
});
