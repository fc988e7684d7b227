import type { RecordEnvelope } from '@crochet/contracts';

/** Calls `getTime` once for each item. */
export function sortNewestFirst<Item>(items: readonly Item[], getTime: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, time: getTime(item) }))
    .sort((first, second) => second.time - first.time)
    .map(({ item }) => item);
}

export function sortOldestFirst<Item>(items: readonly Item[], getTime: (item: Item) => number): Item[] {
  return sortNewestFirst(items, (item) => -getTime(item));
}

export function sortByLastUpdate<Envelope extends RecordEnvelope>(records: readonly Envelope[]): Envelope[] {
  return sortNewestFirst(records, ({ updatedAt }) => Date.parse(updatedAt));
}
