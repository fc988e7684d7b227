import { getCyclicItem } from '@crochet/geometry/math';

import type { Point } from '../point';
import { type Color, mixColors } from './colors';
import { APPROACH_POINT_COUNT } from './legShapes';
import { paintShape, type YarnSection } from './pose';

const SHADOW_COLOR: Color = [70, 40, 30];
const GATE_SHADOW = 0.1;

/** Paints a loop. As `gateProgress` nears 1, its legs darken and show round ends where they come out of their gate. */
export function paintLoop(shape: Point[], color: Color, gateProgress: number): YarnSection {
  const section = paintShape(shape, color);
  for (const index of [APPROACH_POINT_COUNT, -APPROACH_POINT_COUNT - 1]) {
    getCyclicItem(section.points, index).color = mixColors(color, SHADOW_COLOR, GATE_SHADOW * gateProgress);
  }
  for (const index of [APPROACH_POINT_COUNT, -APPROACH_POINT_COUNT]) {
    getCyclicItem(section.points, index).followsGate = gateProgress === 1;
  }
  return section;
}
