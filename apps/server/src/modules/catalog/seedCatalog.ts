import type { Collection } from '@crochet/contracts';
import { type Insertable, sql, type Transaction } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';
import { addDays } from '../../time';
import { insertImages } from './catalogImages';
import type { CatalogSeed, CompiledPattern, SeedPattern } from './CatalogSeed';
import { changeCatalog } from './changeCatalog';
import { toCollectionColumns } from './collections';
import { hashContent } from './hashContent';
import { splitIntoChunks } from './splitIntoChunks';
import { summarizePattern } from './summarizePattern';
import type { CatalogPatternsTable } from './tables';

const PATTERNS_PER_INSERT = 50;
const DAYS_PER_WEEK = 7;

interface SeedDates {
  now: Date;
  firstSeededAt: Date;
}

/** Makes the rows that no editor has changed equal to `seed`, in one transaction. */
export function seedCatalog({ database, clock }: ModuleContext, seed: CatalogSeed): Promise<void> {
  return changeCatalog(database, async (transaction) => {
    const now = clock.now();
    const state = await transaction.selectFrom('catalog_state').select('first_seeded_at').executeTakeFirstOrThrow();
    const firstSeededAt = state.first_seeded_at ?? now;
    await transaction.updateTable('catalog_state').set({ first_seeded_at: firstSeededAt }).execute();
    await seedImages(transaction, seed.patterns);
    await seedPatterns(transaction, seed.patterns, { now, firstSeededAt });
    await seedCollections(transaction, seed.collections);
  });
}

/** Includes the image of a pattern that an editor has changed, since a banner can use it. */
async function seedImages(transaction: Transaction<Tables>, patterns: readonly SeedPattern[]): Promise<void> {
  const rows = await transaction.selectFrom('catalog_images').select('key').execute();
  const storedKeys = new Set(rows.map(({ key }) => key));
  const missing = patterns.filter(({ imageKey }) => !storedKeys.has(imageKey));
  for (const batch of splitIntoChunks(missing, PATTERNS_PER_INSERT)) {
    await insertImages(transaction, await Promise.all(batch.map(({ readImage }) => readImage())));
  }
}

async function seedPatterns(
  transaction: Transaction<Tables>,
  patterns: readonly SeedPattern[],
  dates: SeedDates,
): Promise<void> {
  const missing = await deleteOutdatedRows(transaction, 'catalog_patterns', patterns);
  for (const batch of splitIntoChunks(missing, PATTERNS_PER_INSERT)) {
    const rows = batch.map(async ({ hash, revision, readPattern }) => ({
      ...toPatternRow(await readPattern(), dates),
      revision,
      seed_hash: hash,
    }));
    await transaction
      .insertInto('catalog_patterns')
      .values(await Promise.all(rows))
      .execute();
  }
}

async function seedCollections(transaction: Transaction<Tables>, collections: readonly Collection[]): Promise<void> {
  const entries = collections.map((collection) => ({ ...collection, hash: hashContent(collection) }));
  const missing = await deleteOutdatedRows(transaction, 'catalog_collections', entries);
  for (const { id, order, revision, hash, ...input } of missing) {
    await transaction
      .insertInto('catalog_collections')
      .values({ ...toCollectionColumns(input), id, default_order: order, revision, seed_hash: hash })
      .execute();
  }
}

/** Deletes the seeded rows that differ from `entries`, and returns the entries that then have no row. */
async function deleteOutdatedRows<Entry extends { id: string; hash: string }>(
  transaction: Transaction<Tables>,
  table: 'catalog_patterns' | 'catalog_collections',
  entries: readonly Entry[],
): Promise<(Entry & { revision: number })[]> {
  const hashes = entries.map(({ hash }) => hash);
  const deletedRows = await transaction
    .deleteFrom(table)
    .where('seed_hash', 'is not', null)
    .where(sql<boolean>`seed_hash <> ALL (${hashes})`)
    .returning(['id', 'revision'])
    .execute();
  const revisionsById = new Map(deletedRows.map(({ id, revision }) => [id, revision]));
  const remainingRows = await transaction.selectFrom(table).select('id').execute();
  const remainingIds = new Set(remainingRows.map(({ id }) => id));
  return entries
    .filter(({ id }) => !remainingIds.has(id))
    .map((entry) => ({ ...entry, revision: (revisionsById.get(entry.id) ?? 0) + 1 }));
}

function toPatternRow(
  { source, pattern, scheduledWeek }: CompiledPattern,
  dates: SeedDates,
): Insertable<CatalogPatternsTable> {
  const summary = summarizePattern(pattern);
  return {
    id: pattern.id,
    title: pattern.title,
    category: summary.category,
    image_key: summary.imageKey,
    image_source: pattern.imageSource ?? 'rendered',
    // The app's bundle has every pattern with a date, so such a pattern is published whatever this server's clock says.
    published_at:
      pattern.publishedAt === null
        ? addDays(dates.firstSeededAt, (scheduledWeek ?? 0) * DAYS_PER_WEEK)
        : new Date(Math.min(Date.parse(pattern.publishedAt), dates.now.getTime())),
    source,
    summary,
    pattern,
  };
}
