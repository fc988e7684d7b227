export * from './assembly';
export type { Detail, EmbroideryShape } from './detail';
export type { Direction, Edge, PieceLocation, PieceLocations } from './location';
