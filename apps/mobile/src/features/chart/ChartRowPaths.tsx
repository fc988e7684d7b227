import { type ChartPalette, drawRow, drawRowOverview, type VisibleRow } from '@crochet/geometry';
import { memo, type ReactElement } from 'react';

import { arePropsEqual } from './arePropsEqual';
import { PathLayers } from './PathLayers';

interface ChartRowPathsProps extends Omit<VisibleRow, 'label'> {
  palette: ChartPalette;
}

export const ChartRowPaths = memo(function ChartRowPaths(props: ChartRowPathsProps): ReactElement {
  const { row, chunks, progress, palette } = props;
  const layers = chunks ? drawRow(chunks, progress, palette) : drawRowOverview(row.shape, progress, palette);
  return <PathLayers layers={layers} offsetY={row.offsetY} testID={`chart-row-${row.rowNumber ?? 'foundation'}`} />;
}, arePropsEqual);
