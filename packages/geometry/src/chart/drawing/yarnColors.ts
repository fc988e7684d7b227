import type { YarnColor } from '@crochet/pattern';

import { getItem } from '../../math/lists';
import type { Chart } from '../layoutChart';

const NAMED_COLORS = new Map(
  Object.entries({
    beige: '#d9c5a5',
    black: '#2b2b2b',
    blue: '#4a7fc1',
    brown: '#8a5a3b',
    cream: '#f4e7d5',
    gray: '#9a9a9a',
    green: '#5c9a62',
    grey: '#9a9a9a',
    navy: '#2c3e6b',
    orange: '#e58a3a',
    pink: '#ec9bb4',
    purple: '#8a63b3',
    red: '#cc4444',
    tan: '#c39468',
    teal: '#4f8a8e',
    white: '#ffffff',
    yellow: '#edc948',
  }),
);

/** For colors that the pattern names only by a letter. */
const FALLBACK_COLORS = ['#4f8a8e', '#e0a93b', '#8a63b3', '#5c9a62', '#dc7f9a', '#4a7fc1', '#9a9a9a', '#c39468'];

/** Returns the pattern's color `key`, or else a color by its name or by the `index` of its first use. */
export function resolveYarnColor(key: string, index: number, patternColors: readonly YarnColor[]): YarnColor {
  const hex =
    NAMED_COLORS.get(key.toLowerCase().split(' ').at(-1) ?? '') ??
    getItem(FALLBACK_COLORS, index % FALLBACK_COLORS.length);
  return patternColors.find((color) => color.key === key) ?? { key, name: '', hex };
}

/** Returns the yarn colors of `chart` in order of first use; none when the piece has a single color. */
export function listYarnColors(chart: Chart, patternColors: readonly YarnColor[]): YarnColor[] {
  const colorKeys = new Set<string | null>();
  for (const { nodes } of new Set(chart.rows.map(({ shape }) => shape.structure))) {
    nodes.forEach(({ colorKey }) => colorKeys.add(colorKey));
  }
  if (colorKeys.size < 2) return [];
  return [...colorKeys].filter((key) => key !== null).map((key, index) => resolveYarnColor(key, index, patternColors));
}

export function getYarnTints(yarnColors: readonly YarnColor[]): Map<string, string> {
  return new Map(yarnColors.map(({ key, hex }) => [key, hex]));
}
