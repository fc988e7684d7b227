import type { ByteRange } from './MediaStorage';

const SINGLE_BYTE_RANGE = /^bytes=(?:(?<first>\d+)-(?<last>\d+)?|-(?<suffixLength>\d+))$/i;

/** Returns `undefined` for a header that RFC 9110 lets a server ignore: absent, malformed, or with several ranges. */
export function parseRangeHeader(
  header: string | undefined,
  byteCount: number,
): ByteRange | 'unsatisfiable' | undefined {
  const groups = SINGLE_BYTE_RANGE.exec(header ?? '')?.groups;
  if (!groups) {
    return undefined;
  }
  const { first, last, suffixLength } = groups;
  const start = suffixLength === undefined ? Number(first) : Math.max(0, byteCount - Number(suffixLength));
  const end = Math.min(Number(last ?? Infinity), byteCount - 1);
  return start <= end ? { start, end } : 'unsatisfiable';
}
