import { clampFraction } from '@crochet/geometry/math';

import { interpolatePoint } from '../point';
import { LOOP_AGES } from '../scene';

export type Color = [red: number, green: number, blue: number];

export const BACKGROUND_COLOR: Color = [251, 247, 240];
export const ROW_COLOR: Color = [240, 231, 216];
export const TARGET_COLOR: Color = [112, 198, 180];

/** The colors of a loop at the first three of `LOOP_AGES`. */
type Palette = [working: Color, current: Color, finished: Color];
const FIRST_YARN: Palette = [
  [248, 184, 62],
  [242, 124, 106],
  [247, 202, 192],
];
const SECOND_YARN: Palette = [
  [160, 132, 226],
  [160, 132, 226],
  [206, 192, 240],
];

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return interpolatePoint(from, to, clampFraction(fraction));
}

export function getYarnColor(age: number, isSecondColor = false): Color {
  const [working, current, finished] = isSecondColor ? SECOND_YARN : FIRST_YARN;
  if (age > LOOP_AGES.finished) {
    return mixColors(finished, ROW_COLOR, age - LOOP_AGES.finished);
  }
  return age < LOOP_AGES.onHook
    ? mixColors(working, current, age)
    : mixColors(current, finished, age - LOOP_AGES.onHook);
}
