import { intersectsBounds } from '../bounds';
import type { Chart, ChartRow } from '../layoutChart';
import {
  findCurrentRow,
  getVisibleRegion,
  MIN_LEGIBLE_SCALE,
  type Camera,
  type ChartPosition,
  type ViewportSize,
} from './camera';
import type { RowProgress, StitchRange } from './drawRow';
import { placeRowLabel, type RowLabel } from './placeRowLabel';
import { findVisibleChunks, type SymbolChunk } from './symbolChunks';

export interface VisibleRow {
  row: ChartRow;
  progress: RowProgress;
  /** The visible symbols; `null` at a scale at which they are illegible. */
  chunks: readonly SymbolChunk[] | null;
  label: RowLabel | null;
}

function getRowProgress(
  row: ChartRow,
  currentRow: ChartRow | undefined,
  position: StitchRange | undefined,
): RowProgress {
  if (!currentRow || !position) return 'worked';
  if (row === currentRow) return position;
  if (row.workedRowIndex === currentRow.workedRowIndex) return row.rowNumber === null ? 'worked' : 'coming';
  return row.workedRowIndex < currentRow.workedRowIndex ? 'worked' : 'coming';
}

/** Returns what `camera` sees. Without `position`, or past the last row, every row counts as worked. */
export function listVisibleRows(
  chart: Chart,
  camera: Camera,
  size: ViewportSize,
  position?: ChartPosition,
): VisibleRow[] {
  const region = getVisibleRegion(camera, size);
  const currentRow = position && findCurrentRow(chart, position);
  const isLegible = camera.scale >= MIN_LEGIBLE_SCALE;
  return chart.rows
    .filter((row) => intersectsBounds(row.bounds, row.offsetY, region))
    .map((row) => ({
      row,
      progress: getRowProgress(row, currentRow, position),
      chunks: isLegible ? findVisibleChunks(row, region) : null,
      label: isLegible && row.rowNumber !== null ? placeRowLabel(row.shape, region) : null,
    }));
}
