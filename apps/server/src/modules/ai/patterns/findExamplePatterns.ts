import type { Pattern } from '@crochet/pattern';
import { sql } from 'kysely';

import type { ModuleContext } from '../../../ServerModule';

const EXAMPLE_COUNT = 2;
const WORD = /\p{L}+/gu;

/**
 * Returns the free patterns that best match `text`, of the category of the best match in the whole library. Pro patterns
 * are never examples, since a model could repeat their steps.
 */
export async function findExamplePatterns({ database, clock }: ModuleContext, text: string): Promise<Pattern[]> {
  const searchVector = sql`setweight(to_tsvector('english', title || ' ' || category), 'A') || to_tsvector('english', coalesce(pattern ->> 'description', ''))`;
  const anyWordQuery = sql`websearch_to_tsquery('english', ${text.match(WORD)?.join(' or ') ?? ''})`;
  const rankedPatterns = database.system
    .selectFrom('catalog_patterns')
    .where('published_at', '<=', clock.now())
    .orderBy(sql`ts_rank(${searchVector}, ${anyWordQuery})`, 'desc')
    .orderBy('title');
  const examples = await rankedPatterns
    .select('pattern')
    .where('category', '=', rankedPatterns.select('category').limit(1))
    .where(sql`pattern ->> 'isPro'`, '=', 'false')
    .limit(EXAMPLE_COUNT)
    .execute();
  return examples.flatMap(({ pattern }) => pattern ?? []);
}
