import type { BundledCatalog } from '@crochet/mobile/src/services/BundledCatalog';

export const emptyCatalog: BundledCatalog = {
  index: {
    key: '0'.repeat(20),
    collections: [],
    newestPatterns: [],
    starterPatterns: [],
    sequencePatterns: [],
    chunkKeys: [],
  },
  findChunk: () => undefined,
  findImage: () => undefined,
  findPattern: () => undefined,
  findPreview: () => undefined,
};
