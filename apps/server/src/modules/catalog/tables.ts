import type { BannerTint, PatternInput } from '@crochet/contracts';
import type { Category, Pattern } from '@crochet/pattern';
import type { Generated } from 'kysely';

import type { UndatedSummary } from './summarizePattern';

export interface CatalogPatternsTable {
  id: string;
  title: string;
  category: Category;
  image_key: string | null;
  image_source: PatternInput['imageSource'];
  published_at: Date | null;
  source: PatternInput['source'];
  /** Both are `null` for a draft that has no image or cannot be compiled. */
  summary: UndatedSummary | null;
  /** Its `publishedAt` is superseded by `published_at`. */
  pattern: Pattern | null;
  revision: Generated<number>;
  seed_hash: string | null;
}

export interface CatalogCollectionsTable {
  id: string;
  title: string;
  description: string;
  tint: BannerTint;
  banner_image_key: string;
  is_sequence: boolean;
  pattern_ids: string[];
  /** Sorts the collections that `catalog_state.ordered_collection_ids` does not list. */
  default_order: number;
  is_deleted: Generated<boolean>;
  revision: Generated<number>;
  seed_hash: string | null;
}

declare module '../../database/Tables' {
  interface Tables {
    catalog_collections: CatalogCollectionsTable;
    catalog_images: { key: string; bytes: Buffer };
    catalog_patterns: CatalogPatternsTable;
    catalog_state: { change_id: string; first_seeded_at: Date | null; ordered_collection_ids: string[] };
  }
}
