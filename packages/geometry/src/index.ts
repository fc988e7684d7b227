export { getCopySection } from './assembly/getCopySection';
export * from './chart';
export { buildStitchGraph, buildStitchGraphInSteps, getRowNumbers } from './graph/buildStitchGraph';
export { isColorwaySection } from './instructions/derivedStep';
export * from './measurement';
export * from './preview';
export { YARN_SHADES } from './source/yarnShades';
