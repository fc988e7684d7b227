import { YARN_SHADES } from '@crochet/geometry';
import { clamp, findMaximum, getCyclicItem, getItem, getModulo } from '@crochet/geometry/math';

import { convertHexToHsl, convertHslToHex, getColorDistance, type Harmony, listHarmonyHues } from './colors';

export interface PaletteColor {
  hex: string;
  isLocked: boolean;
}

/** In percent. Outside these ranges a hue is hard to recognize, or brighter than dyed yarn. */
const LIGHTNESS = { minimum: 24, range: 68 };
const SATURATION = { minimum: 22, maximum: 40 };

/**
 * Recolors the unlocked colors around a base, which is the first locked color or else the first. Lightness is spread
 * evenly, so that two colors of one hue remain distinct.
 */
export function applyHarmony(colors: readonly PaletteColor[], harmony: Harmony): PaletteColor[] {
  const base = colors.find(({ isLocked }) => isLocked) ?? getItem(colors, 0);
  const baseHsl = convertHexToHsl(base.hex);
  const hues = listHarmonyHues(base.hex, harmony);
  const saturation = clamp(baseHsl.s, hues.length > 1 ? SATURATION.minimum : 0, SATURATION.maximum);
  const freeColors = colors.filter((color) => color !== base && !color.isLocked);
  return colors.map((color) => {
    const position = freeColors.indexOf(color) + 1;
    if (position === 0) {
      return color;
    }
    const lightnessOffset = (position * LIGHTNESS.range) / (freeColors.length + 1);
    const lightness = LIGHTNESS.minimum + getModulo(baseHsl.l - LIGHTNESS.minimum + lightnessOffset, LIGHTNESS.range);
    return { ...color, hex: convertHslToHex({ h: getCyclicItem(hues, position), s: saturation, l: lightness }) };
  });
}

/** Appends the yarn shade that differs most from the colors so far. */
export function addColor(colors: readonly PaletteColor[]): PaletteColor[] {
  const hex = findMaximum(Object.values(YARN_SHADES), (shadeHex) =>
    Math.min(...colors.map((color) => getColorDistance(color.hex, shadeHex))),
  );
  return [...colors, { hex, isLocked: false }];
}

export function moveColor(colors: readonly PaletteColor[], fromIndex: number, toIndex: number): PaletteColor[] {
  const others = colors.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), getItem(colors, fromIndex), ...others.slice(toIndex)];
}
