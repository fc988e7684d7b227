import { createSearchMatcher, foldSearchText, type TypedRecord } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scaling from 'lucide-react-native/icons/scaling';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { joinLabelParts } from '../../formatting/formatText';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRecentRecords } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CatalogImage } from '../../ui/CatalogImage';
import { Deferred } from '../../ui/Deferred';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { RecentlyDeleted } from '../../ui/RecentlyDeleted';
import { ScreenFrame } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { usePatternLock } from '../library/usePatternLock';
import { SOURCE_LABELS } from './patternLabels';

/** A shorter list fits about one screen. */
const MIN_SEARCHABLE_COUNT = 8;

const SOURCE_ICONS: Record<Pattern['source'], LucideIcon> = {
  curated: Bookmark,
  generated: Sparkles,
  scanned: ScanLine,
  imported: FileText,
  manual: PencilLine,
  resized: Scaling,
};

export function MyPatternsScreen(): ReactElement {
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const footer = !isKeyboardVisible && (
    <>
      <Button label="Import a pattern" onPress={() => navigation.navigate('Import')} />
      <Button label="Write your own" variant="text" onPress={() => navigation.navigate('PatternEditor', {})} />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <Deferred>
        <PatternList />
      </Deferred>
    </ScreenFrame>
  );
}

function PatternList(): ReactElement {
  const records = useRecentRecords('pattern');
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = query === '' ? records : records.filter(({ data }) => matchesQuery(foldSearchText(data.title)));
  const hasSearchField = records.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const searchField = (
    <HStack>
      <SearchField query={query} onChange={setQuery} />
    </HStack>
  );
  const emptyState = hasSearchField ? (
    <Text color="textSecondary" align="center">
      No title matches. Try fewer words.
    </Text>
  ) : (
    <EmptyState
      icon={FileText}
      title="No patterns yet"
      message="Save one from the library, bring one in from a PDF, photos or pasted text, or write your own. They all work offline."
    />
  );
  return (
    <FlatList
      data={matches}
      renderItem={({ item }) => <SavedPatternCard record={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasSearchField ? searchField : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<RecentlyDeleted kind="pattern" getName={({ title }) => title} />}
    />
  );
}

function SavedPatternCard({ record }: { record: TypedRecord<'pattern'> }): ReactElement {
  const navigation = useNavigation();
  const { title, source, designerName, imageKey } = record.data;
  const isLocked = usePatternLock().isLocked(record.data);
  return (
    <Card>
      <ListItem
        icon={SOURCE_ICONS[source]}
        leading={
          source === 'curated' && imageKey ? <CatalogImage imageKey={imageKey} style={styles.image} /> : undefined
        }
        title={title}
        description={joinLabelParts([SOURCE_LABELS[source], designerName, isLocked && 'Needs Pro'])}
        onPress={() =>
          navigation.navigate(source === 'curated' ? 'LibraryPattern' : 'UserPattern', { patternId: record.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADIUS.control },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
