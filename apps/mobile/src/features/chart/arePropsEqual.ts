function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function areEqual(first: unknown, second: unknown, depth: number): boolean {
  if (first === second) return true;
  if (depth === 0 || !isRecord(first) || !isRecord(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length && keys.every((key) => areEqual(first[key], second[key], depth - 1))
  );
}

/** Compares props for `memo`. An array or object that is rebuilt on every tap is equal when its entries are identical. */
export function arePropsEqual<Props>(previous: Props, next: Props): boolean {
  return areEqual(previous, next, 2);
}
