import { parseHexChannels, type Vector } from '@crochet/geometry/math';

/** Red, green and blue in linear light. */
export type Color = Vector;

export const GAMMA = 2.2;

function toLinearLight(channel: number): number {
  return (channel / 255) ** GAMMA;
}

export function parseColor(hex: string): Color {
  const [red, green, blue] = parseHexChannels(hex);
  return [toLinearLight(red), toLinearLight(green), toLinearLight(blue)];
}
