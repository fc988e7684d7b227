import { clamp, getModulo } from './numbers';

/** A loop, since `Array.from` is several times slower on Hermes. */
export function createSequence<Item>(length: number, createItem: (index: number) => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index + 1 <= length; index++) items.push(createItem(index));
  return items;
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  const bestIndex = scores.reduce((best, score, index) => (score > getItem(scores, best) ? index : best), 0);
  return getItem(items, bestIndex);
}

/** Returns `items[index]` for an index that the caller knows to be in range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be in [0, ${items.length}), received ${index}`);
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1);
}

/** Returns `items[index]`, where an index outside the list wraps around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, getModulo(index, items.length));
}

/** Returns `items[index]`, where an index outside the list selects the nearer end. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, clamp(index, 0, items.length - 1));
}
