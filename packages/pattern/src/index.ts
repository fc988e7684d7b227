export * from './schema/pattern';
export * from './schema/section';
