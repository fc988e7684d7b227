import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type EditablePattern,
  MISSING_IMAGE_PROBLEM,
  type PatternInput,
  type PatternListItem,
} from '@crochet/contracts';
import { findDuplicates, reviewPatternSource } from '@crochet/geometry/content';
import type { Category, Pattern } from '@crochet/pattern';
import type { Insertable, Kysely, NotNull } from 'kysely';

import type { Database } from '../../database/openDatabase';
import type { Tables } from '../../database/Tables';
import { isWithinDepth, MAX_JSON_DEPTH } from '../../isWithinDepth';
import { assertRevision } from './assertRevision';
import { assertImageExists } from './catalogImages';
import { changeCatalog } from './changeCatalog';
import { summarizePattern } from './summarizePattern';
import type { CatalogPatternsTable } from './tables';

export async function listEditablePatterns(system: Kysely<Tables>): Promise<PatternListItem[]> {
  const rows = await system
    .selectFrom('catalog_patterns')
    .select(['id', 'title', 'category', 'image_key as imageKey', 'published_at as publishedAt', 'summary'])
    .orderBy('title')
    .execute();
  return rows.map(({ summary, publishedAt, ...row }) => ({
    ...row,
    publishedAt: publishedAt?.toISOString() ?? null,
    difficulty: summary?.difficulty,
    isPro: summary?.isPro,
  }));
}

export async function getEditablePattern(system: Kysely<Tables>, id: string): Promise<EditablePattern> {
  const row = await system
    .selectFrom('catalog_patterns')
    .select(['id', 'title', 'category', 'source', 'revision'])
    .select(['image_key as imageKey', 'image_source as imageSource', 'published_at as publishedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No pattern has the id ${id}`));
  return { ...row, publishedAt: row.publishedAt?.toISOString() ?? null };
}

export function createPattern(database: Database, input: PatternInput): Promise<EditablePattern> {
  return changeCatalog(database, async (transaction) => {
    const row = await compileRow(transaction, randomUUID(), input);
    await transaction.insertInto('catalog_patterns').values(row).execute();
    return getEditablePattern(transaction, row.id);
  });
}

export function updatePattern(
  database: Database,
  id: string,
  input: PatternInput & { revision: number },
): Promise<EditablePattern> {
  return changeCatalog(database, async (transaction) => {
    assertRevision(await getEditablePattern(transaction, id), input);
    await transaction
      .updateTable('catalog_patterns')
      .set({ ...(await compileRow(transaction, id, input)), revision: input.revision + 1, seed_hash: null })
      .where('id', '=', id)
      .execute();
    return getEditablePattern(transaction, id);
  });
}

/** Throws `content_rules_failed`, with one line for each problem, unless `input` is a draft or may be published. */
async function compileRow(
  system: Kysely<Tables>,
  id: string,
  input: PatternInput,
): Promise<Insertable<CatalogPatternsTable>> {
  const { source, category, imageKey, imageSource, publishedAt } = input;
  if (!isWithinDepth(source, MAX_JSON_DEPTH)) {
    throw new ApiError('invalid_request', `source depth must be <= ${MAX_JSON_DEPTH}`);
  }
  if (imageKey !== null) {
    await assertImageExists(system, imageKey);
  }
  const review = reviewPatternSource(source, category);
  const pattern = review.pattern && imageKey !== null ? { ...review.pattern, id, imageKey, imageSource } : null;
  if (publishedAt !== null) {
    const problems = [
      ...review.problems,
      ...(imageKey === null ? [MISSING_IMAGE_PROBLEM] : []),
      ...(pattern ? await checkUniqueness(system, pattern, category) : []),
    ];
    if (problems.length > 0) {
      throw new ApiError('content_rules_failed', problems.join('\n'));
    }
  }
  return {
    id,
    title: source.title,
    category,
    image_key: imageKey,
    image_source: imageSource,
    published_at: publishedAt === null ? null : new Date(publishedAt),
    source,
    summary: pattern && summarizePattern(pattern),
    pattern,
  };
}

/** Compares `pattern` with the other published and scheduled patterns of its category. */
async function checkUniqueness(system: Kysely<Tables>, pattern: Pattern, category: Category): Promise<string[]> {
  const others = await system
    .selectFrom('catalog_patterns')
    .select('pattern')
    .where('id', '!=', pattern.id)
    .where('category', '=', category)
    .where('published_at', 'is not', null)
    .$narrowType<{ pattern: NotNull }>()
    .execute();
  const entry = { pattern };
  const group = findDuplicates([entry, ...others]).duplicateGroups.find((entries) => entries.includes(entry)) ?? [];
  return group.slice(1).map((other) => `has the same rows as "${other.pattern.title}", apart from colours`);
}
