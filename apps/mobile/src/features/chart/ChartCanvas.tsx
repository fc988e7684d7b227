import { type Camera, type ChartPosition, listVisibleRows, type ViewportSize } from '@crochet/geometry';
import type { ReactElement, ReactNode } from 'react';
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
  const centerX = camera.x * scaleX;
  const visibleRows = listVisibleRows(chart, camera, size, position);
  const currentRow = visibleRows.find(({ progress }) => progress === position)?.row;
  const renderLabels = (isPinned: boolean): ReactNode =>
    visibleRows.map(
      ({ row, label }) =>
        label?.isPinned === isPinned && (
          <ChartRowLabel
            key={row.key}
            row={row}
            label={label}
            markKind={getMarkKind(marks, row.workedRowIndex)}
            isCurrent={row === currentRow}
            scaleX={scaleX}
            colors={colors}
          />
        ),
    );
  return (
    <Svg
      testID="chart-canvas"
      width={width}
      height={height}
      viewBox={`${centerX - width / 2} ${camera.y * scale - height / 2} ${width} ${height}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform={[scaleX, 0, 0, scale, 0, 0]} testID="chart-symbols">
          {currentRow && <ChartBand row={currentRow} palette={palette} />}
          {visibleRows.map(({ row, chunks, progress }) => (
            <ChartRowPaths key={row.key} row={row} chunks={chunks} progress={progress} palette={palette} />
          ))}
        </G>
        {renderLabels(false)}
        <G transform={[1, 0, 0, 1, centerX, 0]}>{renderLabels(true)}</G>
      </G>
    </Svg>
  );
}
