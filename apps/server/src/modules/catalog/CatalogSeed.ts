import type { Collection, PatternInput } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

/** A file of content/patterns, compiled. */
export interface CompiledPattern {
  source: PatternInput['source'];
  pattern: Pattern;
  /** The number of weeks after the first seeding; `null` when `pattern.publishedAt` is set. */
  scheduledWeek: number | null;
}

export interface SeedPattern {
  id: string;
  /** Changes with the result of `readPattern`. */
  hash: string;
  imageKey: string;
  readPattern: () => Promise<CompiledPattern>;
  readImage: () => Promise<Buffer>;
}

export interface CatalogSeed {
  patterns: SeedPattern[];
  collections: Collection[];
}
