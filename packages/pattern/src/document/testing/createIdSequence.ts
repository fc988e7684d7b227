/** Returns a `createId` function that yields "id-1", "id-2" and so on. */
export function createIdSequence() {
  let count = 0;
  return () => `id-${(count += 1)}`;
}
