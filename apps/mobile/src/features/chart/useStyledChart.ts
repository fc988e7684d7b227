import { type Chart, type ChartPalette, getYarnTints, listYarnColors } from '@crochet/geometry';
import type { ConstructionType, SectionExpansion, YarnColor } from '@crochet/pattern';
import { useCallback, useMemo } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { useTaskResult } from '../../hooks/useTaskResult';
import type { Colors } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { layoutSection } from './chartLayout';

/** A section that has at least one row. */
export interface ChartSource {
  expansion: SectionExpansion;
  constructionType: ConstructionType;
  patternColors: readonly YarnColor[];
}

export interface StyledChart {
  chart: Chart;
  yarnColors: readonly YarnColor[];
  palette: ChartPalette;
  isMirrored: boolean;
}

function createPalette(colors: Colors, yarnColors: readonly YarnColor[]): ChartPalette {
  return {
    row: colors.textSecondary,
    band: colors.primaryContainer,
    workedStitch: colors.text,
    comingStitch: colors.primary,
    marker: colors.primary,
    currentStitch: colors.onPrimary,
    yarnTints: getYarnTints(yarnColors),
  };
}

function useChart({ expansion, constructionType }: ChartSource, rowCount: number): Chart | null {
  const createTask = useCallback(
    function* () {
      return { expansion, chart: yield* layoutSection(expansion, constructionType, rowCount) };
    },
    [expansion, constructionType, rowCount],
  );
  const layout = useTaskResult(createTask);
  return layout?.expansion === expansion ? layout.chart : null;
}

/**
 * Lays out the first `rowCount` rows of `source` in the background, for the user's theme and hand.
 * Meanwhile it returns the chart of the previous `rowCount`, or `null` for a new `source`.
 */
export function useStyledChart(source: ChartSource, rowCount: number): StyledChart | null {
  const colors = useColors();
  const { handedness } = useSettings();
  const chart = useChart(source, rowCount);
  const { patternColors } = source;
  return useMemo(() => {
    if (!chart) return null;
    const yarnColors = listYarnColors(chart, patternColors);
    return { chart, yarnColors, palette: createPalette(colors, yarnColors), isMirrored: handedness === 'left' };
  }, [chart, patternColors, colors, handedness]);
}
