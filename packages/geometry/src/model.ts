// The three-dimensional model, for the image renderer and the resizer.
export { buildModel, type Item, type Model } from './assembly/buildModel';
export { buildPieces } from './assembly/buildPieces';
export { warpOrnament, YARN_RADIUS, type Ball, type Ornament, type Strand } from './assembly/details/ornament';
export { createFrame } from './assembly/details/trims';
export { listWorkedPieces, listWorkedPiecesInSteps, reuseWorkedPieces } from './assembly/listWorkedPieces';
export type { ShapedPiece } from './assembly/piece';
export type { PhysicalStitch } from './chart/layoutPhysicalFabric';
export { memoizeByIdentity } from './caching/memoizeByIdentity';
export type { RowStructure } from './graph/stitchGraph';
export { addInstructions } from './instructions/addInstructions';
export { isDerivedSection, isDerivedStep } from './instructions/derivedStep';
export { checkEdgeCountsFit } from './rules/edgeCountsFit';
export { getSurfaceNormal, type Layer } from './surfaces/form';
export { getExtent } from './surfaces/outline';
export type { SheetRow, Surface } from './surfaces/sheet';
export { completeTask } from './tasks/task';
