import {
  type CatalogIndex,
  type CatalogUpdate,
  type Collection,
  collectionSchema,
  isStarterPattern,
  type PatternSummary,
} from '@crochet/contracts';

import { hashContent } from './hashContent';
import { splitIntoChunks } from './splitIntoChunks';

const PATTERNS_PER_CHUNK = 100;
/** The maximum length of each list of patterns in the index. */
const MAX_LIST_LENGTH = 12;

export interface CatalogSnapshot {
  index: CatalogIndex;
  chunks: CatalogUpdate['chunks'];
}

/**
 * Arranges the published patterns for incremental download. The app's bundle is built by the same function, so the
 * keys of unchanged content match. Chunks fill from the oldest pattern, so a new one changes only the newest chunk.
 */
export function createCatalogSnapshot(
  patterns: readonly PatternSummary[],
  collections: readonly Collection[],
): CatalogSnapshot {
  const oldestFirst = patterns.toSorted((first, second) =>
    first.publishedAt + first.id < second.publishedAt + second.id ? -1 : 1,
  );
  const chunkEntries = splitIntoChunks(oldestFirst, PATTERNS_PER_CHUNK)
    .map((chunk) => chunk.toReversed())
    .map((chunk) => [hashContent(chunk), chunk] as const)
    .reverse();
  const newestFirst = oldestFirst.toReversed();
  const visibleCollections = selectVisibleCollections(collections, new Set(patterns.map(({ id }) => id)));
  const sequenceIds = visibleCollections.find(({ isSequence }) => isSequence)?.patternIds ?? [];
  const content = {
    collections: visibleCollections,
    newestPatterns: newestFirst.slice(0, MAX_LIST_LENGTH),
    starterPatterns: newestFirst.filter(isStarterPattern).slice(0, MAX_LIST_LENGTH),
    sequencePatterns: sequenceIds
      .slice(0, MAX_LIST_LENGTH)
      .flatMap((patternId) => patterns.find(({ id }) => id === patternId) ?? []),
    chunkKeys: chunkEntries.map(([key]) => key),
  };
  return { index: { key: hashContent(content), ...content }, chunks: Object.fromEntries(chunkEntries) };
}

/** Returns the parts of `snapshot` that a client with `knownKeys` lacks. */
export function selectCatalogUpdate({ index, chunks }: CatalogSnapshot, knownKeys: readonly string[]): CatalogUpdate {
  if (knownKeys.includes(index.key)) {
    return { index: null, chunks: {} };
  }
  return { index, chunks: Object.fromEntries(Object.entries(chunks).filter(([key]) => !knownKeys.includes(key))) };
}

function selectVisibleCollections(collections: readonly Collection[], publishedIds: ReadonlySet<string>): Collection[] {
  return (
    collections
      .map((collection) => ({ ...collection, patternIds: collection.patternIds.filter((id) => publishedIds.has(id)) }))
      .filter(({ patternIds }) => patternIds.length > 0)
      // Parsing fixes the set and the order of the keys, on which the hash depends.
      .map((collection) => collectionSchema.parse(collection))
      .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1))
  );
}
