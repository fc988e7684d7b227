export { AssemblyError } from '../assembly/AssemblyError';
export * from '../tables/standardSizes';
export * from '../tables/yarnWeights';
export { estimateWorkingMinutes } from './estimateWorkingMinutes';
export { measureFinishedSize } from './measureSize';
export { measureYarn, RELATIVE_YARN_BY_HEIGHT, YARN_PER_SC_WIDTH, type YarnLength } from './measureYarn';
export { estimateGauge, estimateStitchSize, getStitchSize } from './stitchSize';
