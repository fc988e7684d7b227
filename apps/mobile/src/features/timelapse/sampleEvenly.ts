import { createSequence } from '@crochet/geometry/math';

/** Returns at most `maxCount` (>= 2) evenly spaced items, including the first and the last. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const spacing = Math.max(1, (items.length - 1) / (maxCount - 1));
  const indexes = new Set(createSequence(maxCount, (sampleIndex) => Math.round(sampleIndex * spacing)));
  return items.filter((_, index) => indexes.has(index));
}
