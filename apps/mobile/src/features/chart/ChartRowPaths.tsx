import {
  type ChartPalette,
  type ChartRow,
  drawRow,
  drawRowOverview,
  type RowProgress,
  type SymbolChunk,
} from '@crochet/geometry';
import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { PathLayers } from './PathLayers';

interface ChartRowPathsProps {
  row: ChartRow;
  /** The visible part of the row; `null` draws the whole row as a line. */
  chunks: readonly SymbolChunk[] | null;
  progress: RowProgress;
  palette: ChartPalette;
}

function arePropsEqual(previous: ChartRowPathsProps, next: ChartRowPathsProps): boolean {
  return (
    previous.row === next.row &&
    previous.palette === next.palette &&
    shallow(previous.progress, next.progress) &&
    previous.chunks?.length === next.chunks?.length &&
    (previous.chunks ?? []).every((chunk, index) => chunk === next.chunks?.[index])
  );
}

export const ChartRowPaths = memo(function ChartRowPaths(props: ChartRowPathsProps): ReactElement {
  const { row, chunks, progress, palette } = props;
  const layers = chunks ? drawRow(chunks, progress, palette) : drawRowOverview(row.shape, progress, palette);
  return <PathLayers layers={layers} offsetY={row.offsetY} testID={`chart-row-${row.rowNumber ?? 'foundation'}`} />;
}, arePropsEqual);
