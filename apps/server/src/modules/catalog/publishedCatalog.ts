import { ApiError } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';
import type { NotNull } from 'kysely';

import type { ModuleContext } from '../../ServerModule';
import { listCollections } from './collections';
import { type CatalogSnapshot, createCatalogSnapshot } from './createCatalogSnapshot';

/** Returns a function that gets the published catalog, at the cost of one small query while it is unchanged. */
export function createSnapshotCache(context: ModuleContext): () => Promise<CatalogSnapshot> {
  let cached: { cacheKey: string; snapshot: Promise<CatalogSnapshot> } | undefined;
  return async () => {
    const now = context.clock.now();
    const cacheKey = await readCacheKey(context, now);
    if (cached?.cacheKey !== cacheKey) {
      const snapshot = readSnapshot(context, now).catch((error: unknown) => {
        cached = undefined;
        throw error;
      });
      cached = { cacheKey, snapshot };
    }
    return cached.snapshot;
  };
}

export async function getPublishedPattern({ database, clock }: ModuleContext, id: string): Promise<Pattern> {
  const row = await database.system
    .selectFrom('catalog_patterns')
    .select(['pattern', 'published_at'])
    .where('id', '=', id)
    .where('published_at', '<=', clock.now())
    .$narrowType<{ pattern: NotNull; published_at: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No published pattern has the id ${id}`));
  return { ...row.pattern, publishedAt: row.published_at.toISOString() };
}

/** The key changes with every write, and when the time of a scheduled pattern arrives. */
async function readCacheKey({ database }: ModuleContext, now: Date): Promise<string> {
  const latestPublication = database.system
    .selectFrom('catalog_patterns')
    .select(({ fn }) => fn.max('published_at').as('published_at'))
    .where('published_at', '<=', now);
  const row = await database.system
    .selectFrom('catalog_state')
    .select(['change_id', latestPublication.as('latest_published_at')])
    .executeTakeFirstOrThrow();
  return JSON.stringify(row);
}

async function readSnapshot({ database }: ModuleContext, now: Date): Promise<CatalogSnapshot> {
  const rows = await database.system
    .selectFrom('catalog_patterns')
    .select(['summary', 'published_at'])
    .where('published_at', '<=', now)
    .$narrowType<{ summary: NotNull; published_at: NotNull }>()
    .execute();
  const patterns = rows.map((row) => ({ ...row.summary, publishedAt: row.published_at.toISOString() }));
  return createCatalogSnapshot(patterns, await listCollections(database.system));
}
