export { getCenter, type Bounds } from '../math/bounds';
export type { Task } from '../tasks/task';
export {
  continueRounds,
  getFittingScale,
  getFollowingCamera,
  getPreviewCamera,
  READING_SCALE,
  type Camera,
  type ChartPosition,
  type ViewportSize,
} from './drawing/camera';
export { drawBand, drawRow, type ChartPalette, type PathLayer } from './drawing/drawRow';
export { drawRowOverview } from './drawing/drawRowOverview';
export { describeReadingOrder, formatYarnLabel, listLegendEntries } from './drawing/legend';
export { listVisibleRows, type VisibleRow } from './drawing/listVisibleRows';
export { BASELINE_OFFSET, PINNED_LABEL_RADIUS, type RowLabel } from './drawing/placeRowLabel';
export { getYarnTints, listYarnColors } from './drawing/yarnColors';
export { layoutChart, layoutChartInSteps, type Chart, type ChartRow } from './layoutChart';
export { layoutPhysicalFabric, type PhysicalRow, type PhysicalStitch } from './layoutPhysicalFabric';
export { renderChartSvg } from './renderChartSvg';
export { getStitchSymbol } from './symbols/getStitchSymbol';
