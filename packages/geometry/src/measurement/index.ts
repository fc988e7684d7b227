export { AssemblyError } from '../assembly/AssemblyError';
export * from '../tables/standardSizes';
export * from '../tables/yarnWeights';
export { estimateWorkingMinutes } from './estimateWorkingMinutes';
export { formatDimensions } from './formatDimensions';
export { measureFinishedSize } from './measureSize';
export { measureYarn, type YarnLength } from './measureYarn';
export { DEFAULT_YARN_WEIGHT, estimateGauge, estimateStitchSize, GAUGE_SIZE_CM, getStitchSize } from './stitchSize';
