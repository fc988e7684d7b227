import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { type Bounds, getBounds, intersectsBounds } from '../../math/bounds';
import { createSequence } from '../../math/lists';
import type { RowShape } from '../layout/rowShape';
import type { ChartRow } from '../layoutChart';
import type { ChartSymbol } from './chartSymbol';
import { placeSymbols } from './placeSymbols';

/** Consecutive symbols of a row: the unit in which a chart is culled and its path data is cached. */
export interface SymbolChunk {
  symbols: readonly ChartSymbol[];
  bounds: Bounds;
}

const CHUNK_LENGTH = 16;
const CHUNK_MARGIN = 1.2;

export const getRowSymbols = memoizeByIdentity(placeSymbols);

export const getChunks = memoizeByIdentity((shape: RowShape): SymbolChunk[] => {
  const rowSymbols = getRowSymbols(shape);
  return createSequence(Math.ceil(rowSymbols.length / CHUNK_LENGTH), (index) => {
    const symbols = rowSymbols.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    const points = symbols.flatMap(({ foot, top, legFeet }) => [foot, top, ...legFeet]);
    return { symbols, bounds: getBounds(points, CHUNK_MARGIN) };
  });
});

export function findVisibleChunks({ shape, offsetY }: ChartRow, region: Bounds): SymbolChunk[] {
  return getChunks(shape).filter(({ bounds }) => intersectsBounds(bounds, offsetY, region));
}
