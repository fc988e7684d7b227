export * from './api';
export * from './catalog';
export * from './entitlements';
export * from './records';
