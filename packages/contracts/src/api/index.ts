export * from './account';
export * from './auth';
export * from './config';
export type * from './Endpoint';
export * from './errors';
export * from './health';
export * from './imports';
export * from './media';
export * from './sync';
