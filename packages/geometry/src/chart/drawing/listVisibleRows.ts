import { type Bounds, intersectsBounds } from '../../math/bounds';
import type { Chart, ChartRow } from '../layoutChart';
import {
  type Camera,
  type ChartPosition,
  findCurrentRow,
  getVisibleRegion,
  MIN_LEGIBLE_SCALE,
  type ViewportSize,
} from './camera';
import { isInRange, type RowProgress, type StitchRange } from './drawRow';
import { getClearance, listEndChunks, placeRowLabel, type RowLabel } from './placeRowLabel';
import { findVisibleChunks, getSymbols, type SymbolChunk } from './symbolChunks';

export interface VisibleRow {
  row: ChartRow;
  progress: RowProgress;
  /** The visible symbols; `null` at a scale at which they are illegible. */
  chunks: readonly SymbolChunk[] | null;
  label: RowLabel | null;
}

/** The number of a round gives way to the marker of a current stitch that is nearer than this. */
const MARKER_CLEARANCE = 0.6;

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

function isUnderMarker(label: RowLabel, chunks: readonly SymbolChunk[], progress: RowProgress): boolean {
  if (typeof progress === 'string') return false;
  return chunks.some((chunk) =>
    getSymbols(chunk).some((symbol) => isInRange(symbol, progress) && getClearance(label, symbol) < MARKER_CLEARANCE),
  );
}

function getVisibleLabel(
  { shape, rowNumber }: ChartRow,
  chunks: readonly SymbolChunk[],
  progress: RowProgress,
  region: Bounds,
): RowLabel | null {
  if (rowNumber === null) return null;
  if (!shape.band.isClosed) return placeRowLabel(shape, region);
  if (!listEndChunks(shape).some((chunk) => chunks.includes(chunk))) return null;
  const label = placeRowLabel(shape, region);
  return isUnderMarker(label, chunks, progress) ? null : label;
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
    .flatMap((row): VisibleRow | [] => {
      const progress = getRowProgress(row, currentRow, position);
      if (!isLegible) return { row, progress, chunks: null, label: null };
      const chunks = findVisibleChunks(row, region);
      // The bounds of a round also contain every region within the round.
      if (chunks.length === 0 && row.shape.band.isClosed) return [];
      return { row, progress, chunks, label: getVisibleLabel(row, chunks, progress, region) };
    });
}
