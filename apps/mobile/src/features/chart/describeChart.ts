import type { ChartScene } from './ChartCanvas';

/** Returns the text alternative of a chart. */
export function describeChart({ styledChart: { chart }, position }: ChartScene): string {
  if (!position) return 'Chart';
  const noun = chart.isInRounds ? 'round' : 'row';
  const row = chart.rows.findLast(({ workedRowIndex }) => workedRowIndex === position.workedRowIndex);
  if (typeof row?.rowNumber === 'number') return `Chart, ${noun} ${row.rowNumber} highlighted`;
  return chart.isComplete ? `Chart, all ${noun}s done` : `Chart of the first ${noun}s`;
}
