// The content pipeline. It is a separate entry point, so that the phone's bundle does not include it.
export { addInstructions } from './instructions/addInstructions';
export * from './publishing/reviewPatternSource';
export * from './rules/checkContent';
export * from './rules/findDuplicates';
export * from './source/compilePatternSource';
export { listMaterials } from './source/listMaterials';
export * from './source/parsePatternSource';
export * from './source/patternSource';
