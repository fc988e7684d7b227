import type { GraphNode } from '../../graph/stitchGraph';
import { addScaled, getPerpendicular, type Point } from '../../math/point';
import { NO_LEGS } from '../layout/rowShape';
import type { SymbolPlacement } from '../symbols/symbolPlacement';

export interface ChartSymbol extends SymbolPlacement {
  colorKey: string | null;
  /** The symbol stands for the entries of `ExpandedRow.stitches` from `stitchIndex` up to `stitchEndIndex`. */
  stitchIndex: number;
  stitchEndIndex: number;
}

export type SymbolSource = Pick<GraphNode, 'stitch' | 'loop' | 'colorKey' | 'stitchIndex'>;

export const MAX_CHAIN_LENGTH = 0.74;
/** The gap between consecutive chains, and the gap between a stem and the row below. */
export const SYMBOL_GAP = 0.13;
export const FOOT_GAP = 0.2;

export function createSymbol(source: SymbolSource, foot: Point, top: Point, tangent: Point): ChartSymbol {
  const { stitch, loop, colorKey, stitchIndex } = source;
  return {
    stitch,
    loop,
    colorKey,
    stitchIndex,
    stitchEndIndex: stitchIndex + 1,
    foot,
    top,
    tangent,
    legFeet: NO_LEGS,
    width: 1,
  };
}

export function createCenteredSymbol(source: SymbolSource, center: Point, axis: Point, length: number): ChartSymbol {
  return createSymbol(
    source,
    addScaled(center, axis, -length / 2),
    addScaled(center, axis, length / 2),
    getPerpendicular(axis),
  );
}
