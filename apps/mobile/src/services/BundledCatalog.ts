import type { CatalogIndex, PatternPreview, PatternSummary } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

/** The catalog as it was when the app was built. Each function loads its data when it is first called. */
export interface BundledCatalog {
  index: CatalogIndex;
  findChunk: (chunkKey: string) => PatternSummary[] | undefined;
  /** Returns the number of a bundled asset. */
  findImage: (imageKey: string) => number | undefined;
  /** Has only the free patterns. */
  findPattern: (patternId: string) => Pattern | undefined;
  /** Has only the Pro patterns. */
  findPreview: (patternId: string) => PatternPreview | undefined;
}
