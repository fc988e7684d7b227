import type { Vector } from '@crochet/geometry/model';

/** Red, green and blue in linear light. */
export type Color = Vector;

export const GAMMA = 2.2;

export function parseColor(hex: string): Color {
  const parseChannel = (start: number): number => (parseInt(hex.slice(start, start + 2), 16) / 255) ** GAMMA;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}
