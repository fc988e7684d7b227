/** Far below the depth at which JSON.stringify overflows the stack. */
export const MAX_JSON_DEPTH = 64;

export function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}
