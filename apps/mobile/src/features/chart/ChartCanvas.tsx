import {
  type Camera,
  type ChartPosition,
  findCurrentRow,
  findVisibleChunks,
  findVisibleRows,
  getRowProgress,
  getVisibleRegion,
  MIN_LEGIBLE_SCALE,
  type ViewportSize,
} from '@crochet/geometry';
import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { useColors } from '../../ui/useColors';
import { ChartBand } from './ChartBand';
import { ChartRowLabel, type MarkKind } from './ChartRowLabel';
import { ChartRowPaths } from './ChartRowPaths';
import type { StyledChart } from './useStyledChart';

export interface ChartMark {
  workedRowIndex: number;
  kind: MarkKind;
}

/** A chart and the state of the project that is worked from it. */
export interface ChartScene {
  styledChart: StyledChart;
  position?: ChartPosition;
  marks?: readonly ChartMark[];
}

interface ChartCanvasProps {
  scene: ChartScene;
  camera: Camera;
  size: ViewportSize;
}

/** A row shows one mark, and a flag takes precedence. */
function getMarkKind(marks: readonly ChartMark[], workedRowIndex: number): MarkKind | undefined {
  const kinds = marks.filter((mark) => mark.workedRowIndex === workedRowIndex).map(({ kind }) => kind);
  return kinds.includes('flag') ? 'flag' : kinds[0];
}

/** Draws only what `camera` sees. Android backs an Svg with a bitmap of its size, so it is the size of the viewport. */
export function ChartCanvas({ scene, camera, size }: ChartCanvasProps): ReactElement {
  const colors = useColors();
  const { styledChart, position, marks = [] } = scene;
  const { chart, palette, isMirrored } = styledChart;
  const { width, height } = size;
  const { scale } = camera;
  const scaleX = isMirrored ? -scale : scale;
  const isLegible = scale >= MIN_LEGIBLE_SCALE;
  const region = getVisibleRegion(camera, size);
  const currentRow = position && findCurrentRow(chart, position);
  const rows = findVisibleRows(chart, region);
  const numberedRows = isLegible ? rows.filter(({ rowNumber }) => rowNumber !== null) : [];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${camera.x * scaleX - width / 2} ${camera.y * scale - height / 2} ${width} ${height}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform={[scaleX, 0, 0, scale, 0, 0]} testID="chart-rows">
          {currentRow && <ChartBand row={currentRow} palette={palette} />}
          {rows.map((row) => (
            <ChartRowPaths
              key={row.key}
              row={row}
              chunks={isLegible ? findVisibleChunks(row, region) : null}
              progress={getRowProgress(row, currentRow, position)}
              palette={palette}
            />
          ))}
        </G>
        {numberedRows.map((row) => (
          <ChartRowLabel
            key={row.key}
            row={row}
            markKind={getMarkKind(marks, row.workedRowIndex)}
            isCurrent={row === currentRow}
            scaleX={scaleX}
            colors={colors}
          />
        ))}
      </G>
    </Svg>
  );
}
