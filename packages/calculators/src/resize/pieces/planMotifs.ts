import { clamp } from '@crochet/geometry/math';
import type { MotifLayout } from '@crochet/pattern';

import { createUnchangedDraft, type Piece, type PieceResizer } from '../piece';
import { ResizeError } from '../ResizeError';

/** The limit of `assemblySchema`. */
const MAX_MOTIF_COUNT = 30;

/** Plans joined motifs, which keep their rows and change in number. */
export function planMotifs(piece: Piece, layout: MotifLayout): PieceResizer {
  const { columns, rows, tile, variants = [{}], grid } = layout;
  const [tileColumns, tileRows] = [tile?.[0]?.length ?? variants.length, tile?.length ?? variants.length];
  if (tile && ((columns > 2 && tileColumns >= columns) || (rows > 2 && tileRows >= rows))) {
    throw new ResizeError('fixedDesign', 'the layout of the motifs does not repeat');
  }
  // Lines of hexagons alternate between two lengths.
  const rowPeriod = grid === 'hexagon' ? 2 : 1;
  const scaleCount = (count: number, scale: number, period: number, tileCount: number): number =>
    clamp(
      count + period * Math.round((count * (scale - 1)) / period),
      Math.min(count, Math.max(2, tileCount)),
      MAX_MOTIF_COUNT,
    );
  return {
    stitchCount: columns,
    rowCount: rows,
    canScaleStitches: true,
    canScaleRows: true,
    resize: (scales) => {
      const motifGrid = {
        columns: scaleCount(columns, scales.stitches, 1, tileColumns),
        rows: scaleCount(rows, scales.rows, rowPeriod, tileRows),
      };
      return {
        ...createUnchangedDraft(piece),
        motifGrid,
        scales: { stitches: motifGrid.columns / columns, rows: motifGrid.rows / rows },
      };
    },
  };
}
