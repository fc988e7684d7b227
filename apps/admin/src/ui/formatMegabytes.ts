const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}
