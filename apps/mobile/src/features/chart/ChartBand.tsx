import { type ChartPalette, type ChartRow, drawBand } from '@crochet/geometry';
import { memo, type ReactElement } from 'react';

import { PathLayers } from './PathLayers';

/** The highlight behind the current row. */
export const ChartBand = memo(function ChartBand({
  row,
  palette,
}: {
  row: ChartRow;
  palette: ChartPalette;
}): ReactElement {
  return <PathLayers layers={drawBand(row.shape, palette)} offsetY={row.offsetY} testID="chart-band" />;
});
