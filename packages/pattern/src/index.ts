export * from './schema/pattern';
export * from './schema/section';
export type * from './check/checkResult';
export type * from './counting/countOptions';
export type * from './expansion/expandedRow';
export type * from './parser/syntaxTree';
export { BASE_STITCH_IDS, STITCHES } from './stitches/stitchTable';
export type { BaseStitchId, StitchDefinition, StitchId, StitchTerm } from './stitches/stitchTable';
export type * from './tokenizer/token';
