import type { Vector } from '@crochet/geometry/math';

/** Returns the next value in [-1, 1). */
export type Random = () => number;

/** Maps an integer to a value in [-1, 1) with the finalizer of MurmurHash3. */
export function hashInteger(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Every generator yields the same sequence, so that an image depends only on its pattern. */
export function createRandom(): Random {
  let counter = 0;
  return () => hashInteger(++counter);
}

export function getRandomVector(random: Random): Vector {
  return [random(), random(), random()];
}
