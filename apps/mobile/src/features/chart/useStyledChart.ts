import { type Chart, type ChartPalette, getYarnTints, listYarnColors } from '@crochet/geometry';
import type { ConstructionType, SectionExpansion, YarnColor } from '@crochet/pattern';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { runInTimeSlices } from '../../services/timeSlices';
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
  const { clock } = useServices();
  const [layout, setLayout] = useState<{ expansion: SectionExpansion; chart: Chart }>();
  useEffect(
    () =>
      runInTimeSlices(layoutSection(expansion, constructionType, rowCount), clock, {
        onResult: (chart) => setLayout({ expansion, chart }),
        // An error that an updater throws reaches the error boundary.
        onError: (error) =>
          setLayout(() => {
            throw error;
          }),
      }),
    [clock, expansion, constructionType, rowCount],
  );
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
