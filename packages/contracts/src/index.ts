export * from './api';
export * from './entitlements';
export * from './records';
