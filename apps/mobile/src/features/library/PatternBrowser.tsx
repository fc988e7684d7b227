import type { PatternSummary } from '@crochet/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { AdSlot } from '../ads/AdSlot';
import { deferNewPatterns, type PatternOrder } from './deferNewPatterns';
import { FilterBar } from './FilterBar';
import { EMPTY_FILTER, filterPatterns, type PatternFilter } from './filterPatterns';
import { FilterSheet } from './FilterSheet';
import { PatternCard } from './PatternCard';
import { useCatalogRefresh } from './useCatalog';
import { GRID_GAP, useGridLayout } from './useGridLayout';
import { useKnownPatternIds } from './useKnownPatternIds';

const PAGE_SIZE = 24;
const INITIAL_ROW_COUNT = 4;

interface PatternBrowserProps {
  title: ReactNode;
  patterns: readonly PatternSummary[];
  /** Numbers the patterns. */
  isSequence?: boolean;
  /** By default, matches keep the order of `patterns`. */
  orderMatches?: PatternOrder;
}

/** The body of Library and Collection: search, filters and a paged grid. */
export function PatternBrowser({
  title,
  patterns,
  isSequence = false,
  orderMatches,
}: PatternBrowserProps): ReactElement {
  useCatalogRefresh();
  const isOnline = useIsOnline();
  const { columnCount, cardWidth } = useGridLayout();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const knownIds = useKnownPatternIds(patterns, isScrolled);
  // The search field shows a keystroke before the cards that match it are mounted.
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => deferNewPatterns(filterPatterns(patterns, deferredFilter), knownIds, orderMatches),
    [patterns, deferredFilter, knownIds, orderMatches],
  );

  function updateFilter(changes: Partial<PatternFilter>): void {
    setFilter({ ...filter, ...changes });
    setVisibleCount(PAGE_SIZE);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const filterProps = { filter, matchCount: matches.length, onChange: updateFilter };
  const header = (
    <VStack>
      {title}
      {!isOnline && <Notice icon={WifiOff} message="You are offline. Free and saved patterns still open." />}
      <FilterBar patterns={patterns} {...filterProps} onOpenSheet={openSheet} />
    </VStack>
  );
  const emptyState = (
    <EmptyState icon={SearchX} title="No patterns match" message="Try fewer words or filters.">
      <Button label="Show all patterns" variant="secondary" onPress={() => updateFilter(EMPTY_FILTER)} />
    </EmptyState>
  );
  const pagination = (
    <VStack gap="sm">
      <Caption align="center">
        Showing {visibleCount} of {matches.length}
      </Caption>
      <Button label="Load more" variant="secondary" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
    </VStack>
  );
  return (
    <ScreenFrame>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={matches.slice(0, visibleCount)}
        renderItem={({ item }) => (
          <PatternCard
            pattern={item}
            width={cardWidth}
            stepNumber={isSequence ? patterns.indexOf(item) + 1 : undefined}
          />
        )}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > cardWidth)}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={matches.length > visibleCount ? pagination : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={styles.content}
      />
      <AdSlot />
      {isSheetOpen && <FilterSheet {...filterProps} onClose={() => setIsSheetOpen(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen, paddingTop: SPACING.md },
  row: { gap: GRID_GAP },
});
