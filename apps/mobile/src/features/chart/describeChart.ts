import type { ChartScene } from './ChartCanvas';

/** Returns the text alternative of a chart. */
export function describeChart({ styledChart: { chart }, position }: ChartScene): string {
  if (!position) return 'Chart';
  const noun = chart.isInRounds ? 'round' : 'row';
  const row = chart.rows.findLast(({ workedRowIndex }) => workedRowIndex === position.workedRowIndex);
  return typeof row?.rowNumber === 'number'
    ? `Chart, ${noun} ${row.rowNumber} highlighted`
    : `Chart, all ${noun}s done`;
}
