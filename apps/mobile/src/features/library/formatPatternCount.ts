export function formatPatternCount(count: number): string {
  return count === 1 ? '1 pattern' : `${count} patterns`;
}
