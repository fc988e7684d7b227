// Mathematics that is independent of crochet, shared with the calculators and the renderers.
export * from './interpolation';
export * from './lists';
export * from './numbers';
export * from './parseHexChannels';
export * from './point';
export * from './units';
export * from './vector';
