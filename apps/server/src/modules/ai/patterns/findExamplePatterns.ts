import type { Pattern } from '@crochet/pattern';
import { sql } from 'kysely';

import type { ModuleContext } from '../../../ServerModule';

const CANDIDATE_COUNT = 10;
const EXAMPLE_COUNT = 2;
const WORD = /\p{L}+/gu;

/** Returns the published free patterns that best match `text`, of one category. A model could repeat Pro steps. */
export async function findExamplePatterns({ database, clock }: ModuleContext, text: string): Promise<Pattern[]> {
  const searchVector = sql`setweight(to_tsvector('english', title || ' ' || category), 'A') || to_tsvector('english', coalesce(pattern ->> 'description', ''))`;
  const anyWordQuery = sql`websearch_to_tsquery('english', ${text.match(WORD)?.join(' or ') ?? ''})`;
  const candidates = await database.system
    .selectFrom('catalog_patterns')
    .select(['category', 'pattern'])
    .where('published_at', '<=', clock.now())
    .where(sql`pattern ->> 'isPro'`, '=', 'false')
    .orderBy(sql`ts_rank(${searchVector}, ${anyWordQuery})`, 'desc')
    .orderBy('title')
    .limit(CANDIDATE_COUNT)
    .execute();
  return candidates
    .filter(({ category }) => category === candidates[0]?.category)
    .flatMap(({ pattern }) => pattern ?? [])
    .slice(0, EXAMPLE_COUNT);
}
