export * from './config';
export type * from './Endpoint';
export * from './errors';
export * from './health';
