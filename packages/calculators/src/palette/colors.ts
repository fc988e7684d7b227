import { YARN_SHADES } from '@crochet/geometry';
import { findMaximum } from '@crochet/geometry/math';
import { colord, extend, type HslColor } from 'colord';
import harmoniesPlugin from 'colord/plugins/harmonies';
import labPlugin from 'colord/plugins/lab';

extend([harmoniesPlugin, labPlugin]);

export type { HslColor };

export const HARMONIES = ['analogous', 'complementary', 'monochrome', 'triadic', 'split-complementary'] as const;
export type Harmony = (typeof HARMONIES)[number];

const HEX_CODE = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;
const SHADOW_DARKNESS = 0.12;

/** Returns "#aabbcc" for "#AABBCC", "aabbcc" or "abc", and `undefined` for anything else. */
export function parseHexCode(text: string): string | undefined {
  const digits = HEX_CODE.exec(text.trim())?.[1];
  return digits && colord(`#${digits}`).toHex();
}

export function convertHexToHsl(hex: string): HslColor {
  return colord(hex).toHsl();
}

export function convertHslToHex(hsl: HslColor): string {
  return colord(hsl).toHex();
}

/** Returns the CIEDE2000 difference, from 0 to 1. */
export function getColorDistance(firstHex: string, secondHex: string): number {
  return colord(firstHex).delta(secondHex);
}

/** Returns the name of the nearest yarn shade. */
export function getShadeName(hex: string): string {
  return findMaximum(Object.entries(YARN_SHADES), ([, shadeHex]) => -getColorDistance(hex, shadeHex))[0];
}

/** Returns the hues of `harmony` in degrees, starting with that of `baseHex`. */
export function listHarmonyHues(baseHex: string, harmony: Harmony): number[] {
  const base = colord(baseHex);
  const colors = harmony === 'monochrome' ? [] : base.harmonies(harmony);
  return [...new Set([base, ...colors].map((color) => color.hue()))];
}

/** Returns the color of the shadow between stitches of `hex`. */
export function darkenColor(hex: string): string {
  return colord(hex).darken(SHADOW_DARKNESS).desaturate(SHADOW_DARKNESS).toHex();
}
