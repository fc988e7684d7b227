declare module '*.png' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.webp' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.mp4' {
  const assetId: number;
  export default assetId;
}
