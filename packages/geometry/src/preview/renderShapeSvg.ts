import type { PatternContent } from '@crochet/pattern';

import { drawShapes } from './drawShapes';

const TILE_SIZE = 240;
const TILE_MARGIN = 8;
const MAX_COLUMN_COUNT = 3;

/** Returns one SVG image with the drawings of `drawShapes` in a grid; `null` when there are none. */
export function renderShapeSvg(content: PatternContent): string | null {
  const drawings = drawShapes(content);
  if (drawings.length === 0) return null;
  const innerSize = TILE_SIZE - 2 * TILE_MARGIN;
  const tiles = drawings.map(({ viewBox, paths }, index) => {
    const x = (index % MAX_COLUMN_COUNT) * TILE_SIZE + TILE_MARGIN;
    const y = Math.floor(index / MAX_COLUMN_COUNT) * TILE_SIZE + TILE_MARGIN;
    const elements = paths.map(
      ({ data, hex, strokeWidth }) => `<path d="${data}" stroke="${hex}" stroke-width="${strokeWidth}"/>`,
    );
    return `<svg x="${x}" y="${y}" width="${innerSize}" height="${innerSize}" viewBox="${viewBox}">${elements.join('')}</svg>`;
  });
  const width = Math.min(MAX_COLUMN_COUNT, drawings.length) * TILE_SIZE;
  const height = Math.ceil(drawings.length / MAX_COLUMN_COUNT) * TILE_SIZE;
  const style = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" ${style}>${tiles.join('')}</svg>`;
}
