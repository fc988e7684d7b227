export * from './counter';
export * from './deriveRecordId';
export * from './envelope';
export * from './kinds';
export * from './parseRecordData';
export * from './project';
export * from './settings';
export * from './tracking';
