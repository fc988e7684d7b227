import { type Loop, type StitchDefinition, STITCHES } from '@crochet/pattern';

import { getBounds } from '../../math/bounds';
import { createSequence } from '../../math/lists';
import { ORIGIN, type Point, rotatePoint } from '../../math/point';
import { drawSymbol } from './drawSymbol';
import { formatPath, roundCoordinate } from './stroke';
import { SYMBOL_STROKE_WIDTH, type SymbolPlacement } from './symbolPlacement';

/** One symbol on its own. `path` is stroked with round caps and not filled; `viewBox` is square. */
export interface StitchSymbolDrawing {
  path: string;
  viewBox: string;
  strokeWidth: number;
}

const RIGHT: Point = { x: 1, y: 0 };
const MIN_VIEW_SIZE = 1.5;
const VIEW_MARGIN = 0.14;
const DEFAULT_SHELL_STITCH_COUNT = 5;
const FAN_STEP_RADIANS = 0.44;
const MAX_FAN_RADIANS = 2.4;
const V_STITCH_RADIANS = 0.86;

function placeUpright(stitch: StitchDefinition, loop: Loop): SymbolPlacement {
  const length = stitch.height > 1 ? 0.2 + 0.55 * stitch.height : 0.9;
  const legCount = stitch.group === 'decrease' ? stitch.consumedCount : 0;
  const legSpacing = legCount === 2 ? 1.1 : 0.75;
  const legFeet = createSequence(legCount, (index) => ({
    x: (index - (legCount - 1) / 2) * legSpacing,
    y: 0,
  }));
  return { stitch, loop, foot: ORIGIN, top: { x: 0, y: -length }, legFeet, tangent: RIGHT, width: 1 };
}

function placeChain(y: number): SymbolPlacement {
  return { ...placeUpright(STITCHES.ch, 'both'), foot: { x: -0.36, y }, top: { x: 0.36, y } };
}

function placeFan({ baseId }: StitchDefinition, stitchCount: number, fanRadians: number): SymbolPlacement[] {
  const upright = placeUpright(STITCHES[baseId ?? 'dc'], 'both');
  return createSequence(stitchCount, (index) => {
    const angle = fanRadians * (index / (stitchCount - 1) - 0.5);
    return { ...upright, top: rotatePoint(upright.top, angle), tangent: rotatePoint(RIGHT, angle), width: 0.85 };
  });
}

function placeParts(stitch: StitchDefinition | null, loop: Loop): SymbolPlacement[] {
  if (stitch === null) return [{ ...placeUpright(STITCHES.sc, loop), stitch }];
  if (stitch.id === 'ch') return [placeChain(0)];
  if (stitch.id === 'vst') return [...placeFan(stitch, 2, V_STITCH_RADIANS), placeChain(-1.85)];
  if (stitch.id === 'shell' || (stitch.group === 'increase' && stitch.height > 1)) {
    const stitchCount = Math.max(2, stitch.producedCount ?? DEFAULT_SHELL_STITCH_COUNT);
    return placeFan(stitch, stitchCount, Math.min(MAX_FAN_RADIANS, (stitchCount - 1) * FAN_STEP_RADIANS));
  }
  return [placeUpright(stitch, loop)];
}

/** A `stitch` of `null` gives the dash that fills a row which the engine cannot read. */
export function getStitchSymbol(stitch: StitchDefinition | null, loop: Loop = 'both'): StitchSymbolDrawing {
  const strokes = placeParts(stitch, loop).flatMap(drawSymbol);
  const points = strokes.flatMap((stroke) => stroke.points);
  const { left, top, right, bottom } = getBounds(points, VIEW_MARGIN);
  const size = Math.max(MIN_VIEW_SIZE, right - left, bottom - top);
  return {
    path: formatPath(strokes),
    viewBox: [(left + right - size) / 2, (top + bottom - size) / 2, size, size].map(roundCoordinate).join(' '),
    // A large symbol is scaled down further, so its line is wider to look about the same.
    strokeWidth: roundCoordinate(SYMBOL_STROKE_WIDTH * Math.sqrt(size / MIN_VIEW_SIZE)),
  };
}
