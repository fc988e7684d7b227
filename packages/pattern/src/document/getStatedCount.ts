import type { CountOptions } from '../counting/countOptions';

const BRACKETED_TOTAL = /[([{] *(\d+(?:, *\d+)*) *(?:sts?|stitches)? *[)\]}]\W*$/i;

/** Returns the stitch total that `rowText` states for the size `sizeIndex`. */
export function getStatedCount(rowText: string, { sizeIndex = 0 }: CountOptions = {}): number | undefined {
  const counts = BRACKETED_TOTAL.exec(rowText)?.[1]?.split(',').map(Number);
  return counts?.[sizeIndex] ?? counts?.[0];
}
