import {
  buildStitchGraph,
  type Chart,
  type ChartPalette,
  getYarnTints,
  layoutChart,
  listYarnColors,
} from '@crochet/geometry';
import type { ConstructionType, SectionExpansion, YarnColor } from '@crochet/pattern';
import { useMemo } from 'react';

import { useSettings } from '../../hooks/useSettings';
import type { Colors } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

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

/** Lays out the first `maxRowCount` rows of `source`, for the user's theme and hand. */
export function useStyledChart(
  { expansion, constructionType, patternColors }: ChartSource,
  maxRowCount: number,
): StyledChart {
  const colors = useColors();
  const { handedness } = useSettings();
  const chart = useMemo(
    () => layoutChart(buildStitchGraph(expansion, constructionType, maxRowCount)),
    [expansion, constructionType, maxRowCount],
  );
  const yarnColors = useMemo(() => listYarnColors(chart, patternColors), [chart, patternColors]);
  const palette = useMemo(() => createPalette(colors, yarnColors), [colors, yarnColors]);
  return { chart, yarnColors, palette, isMirrored: handedness === 'left' };
}
