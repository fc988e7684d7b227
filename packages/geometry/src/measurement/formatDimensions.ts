import type { FinishedSize } from '@crochet/pattern';

/** Returns "width" for the field "widthCm" of a `FinishedSize`. */
export function getDimensionName(field: string): string {
  return field.replace('Cm', '');
}

/** Returns "width 20 cm, length 150 cm", for editors. */
export function formatDimensions(size: FinishedSize = {}): string {
  return Object.entries(size)
    .map(([field, sizeCm]) => `${getDimensionName(field)} ${sizeCm} cm`)
    .join(', ');
}
