export * from './catalog';
export * from './labels';
export * from './searchText';
