import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ScreenTitle } from '../../ui/ScreenTitle';
import { PatternBrowser } from './PatternBrowser';
import { useCatalogIndex, useCatalogPatterns } from './useCatalog';
import { WithdrawnState } from './WithdrawnState';

export function CollectionScreen({ route }: StaticScreenProps<{ collectionId: string }>): ReactElement {
  const collection = useCatalogIndex().collections.find(({ id }) => id === route.params.collectionId);
  const allPatterns = useCatalogPatterns();
  const patterns = useMemo(() => {
    const patternsById = new Map(allPatterns.map((pattern) => [pattern.id, pattern]));
    return collection?.patternIds.flatMap((id) => patternsById.get(id) ?? []) ?? [];
  }, [allPatterns, collection]);

  if (!collection) {
    return <WithdrawnState title="This collection is no longer in the library" />;
  }
  return (
    <PatternBrowser
      title={<ScreenTitle title={collection.title} subtitle={collection.description} />}
      patterns={patterns}
      isSequence={collection.isSequence}
    />
  );
}
