export * from './catalog';
export * from './searchText';
