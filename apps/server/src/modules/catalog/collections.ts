import { randomUUID } from 'node:crypto';

import { ApiError, type CollectionInput, type EditableCollection } from '@crochet/contracts';
import { type Insertable, type Kysely, sql } from 'kysely';

import type { Database } from '../../database/openDatabase';
import type { Tables } from '../../database/Tables';
import { assertRevision } from './assertRevision';
import { assertImageExists } from './catalogImages';
import { changeCatalog } from './changeCatalog';
import type { CatalogCollectionsTable } from './tables';

export function toCollectionColumns(
  input: CollectionInput,
): Omit<Insertable<CatalogCollectionsTable>, 'id' | 'default_order'> {
  const { title, description, tint, bannerImageKey, isSequence, patternIds } = input;
  return {
    title,
    description,
    tint,
    banner_image_key: bannerImageKey,
    is_sequence: isSequence,
    pattern_ids: patternIds,
  };
}

export function listCollections(system: Kysely<Tables>): Promise<EditableCollection[]> {
  const order = sql<number>`coalesce(array_position(ordered_collection_ids, id),
    cardinality(ordered_collection_ids) + default_order)`;
  return system
    .selectFrom(['catalog_collections', 'catalog_state'])
    .select(['id', 'title', 'description', 'tint', 'revision'])
    .select(['banner_image_key as bannerImageKey', 'is_sequence as isSequence', 'pattern_ids as patternIds'])
    .select(order.as('order'))
    .where('is_deleted', '=', false)
    .orderBy('order')
    .orderBy('id')
    .execute();
}

export function createCollection(database: Database, input: CollectionInput): Promise<EditableCollection> {
  return changeCatalog(database, async (transaction) => {
    await assertImageExists(transaction, input.bannerImageKey);
    const id = randomUUID();
    const lastOrder = (await listCollections(transaction)).at(-1)?.order ?? 0;
    await transaction
      .insertInto('catalog_collections')
      .values({ ...toCollectionColumns(input), id, default_order: lastOrder + 1 })
      .execute();
    return getCollection(transaction, id);
  });
}

export function updateCollection(
  database: Database,
  id: string,
  input: CollectionInput & { revision: number },
): Promise<EditableCollection> {
  return changeCatalog(database, async (transaction) => {
    assertRevision(await getCollection(transaction, id), input);
    await assertImageExists(transaction, input.bannerImageKey);
    await transaction
      .updateTable('catalog_collections')
      .set({ ...toCollectionColumns(input), revision: input.revision + 1, seed_hash: null })
      .where('id', '=', id)
      .execute();
    return getCollection(transaction, id);
  });
}

export async function deleteCollection(database: Database, id: string): Promise<void> {
  await changeCatalog(database, (transaction) =>
    transaction
      .updateTable('catalog_collections')
      .set({ is_deleted: true, seed_hash: null })
      .where('id', '=', id)
      .execute(),
  );
}

export async function orderCollections(database: Database, ids: string[]): Promise<void> {
  await changeCatalog(database, (transaction) =>
    transaction.updateTable('catalog_state').set({ ordered_collection_ids: ids }).execute(),
  );
}

async function getCollection(system: Kysely<Tables>, id: string): Promise<EditableCollection> {
  const collection = (await listCollections(system)).find((candidate) => candidate.id === id);
  if (!collection) {
    throw new ApiError('not_found', `No collection has the id ${id}`);
  }
  return collection;
}
