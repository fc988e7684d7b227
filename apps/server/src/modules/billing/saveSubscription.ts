import { ApiError } from '@crochet/contracts';
import type { Transaction } from 'kysely';
import { z } from 'zod';

import { acquireLock } from '../../database/acquireLock';
import type { Tables } from '../../database/Tables';
import type { UserRow } from '../auth/users';
import { selectOwner } from './selectOwner';
import type { SubscriptionKey } from './subscriptionKey';
import type { SubscriptionState } from './SubscriptionProvider';
import type { SubscriptionRow } from './tables';
import { updateEntitlement } from './updateEntitlement';

interface SubscriptionUpdate {
  key: SubscriptionKey;
  state: SubscriptionState;
  /** The time at which `state` was requested from the store. */
  checkedAt: Date;
  /** The user who submitted the purchase. A notification has none. */
  claimantId: string | undefined;
}

interface RelatedRows {
  current?: SubscriptionRow;
  predecessor?: SubscriptionRow;
  successor?: SubscriptionRow;
}

/** Stores the state and updates the entitlements that it affects. Returns `undefined` if no user owns it. */
export async function saveSubscription(
  transaction: Transaction<Tables>,
  update: SubscriptionUpdate,
): Promise<SubscriptionRow | undefined> {
  const { state, checkedAt, claimantId } = update;
  const rows = await lockRelatedRows(transaction, update);
  const { current, predecessor } = rows;
  if (!current && !state.isActive) {
    return undefined;
  }
  const purchaserId = state.purchaserId === current?.purchaser_id ? undefined : state.purchaserId;
  const users = await lockUsers(transaction, [purchaserId, claimantId, current?.owner_id, predecessor?.owner_id]);
  const findUser = (userId: string | undefined): UserRow | undefined => users.find(({ id }) => id === userId);
  if (current && !findUser(current.owner_id)) {
    throw new ApiError('service_unavailable', "The subscription's owner was merged or deleted concurrently");
  }
  const owner = selectOwner({
    purchaser: findUser(purchaserId),
    previousOwner: findUser((current ?? predecessor)?.owner_id),
    claimant: state.isActive ? findUser(claimantId) : undefined,
  });

  if (predecessor && predecessor.expires_at > checkedAt) {
    await upsertRow(transaction, { ...predecessor, expires_at: checkedAt, renewal: 'cancelled' });
  }
  const row = owner && { ...getLatestState(update, rows), owner_id: owner.id };
  if (row) {
    await upsertRow(transaction, row);
  }
  const affectedUserIds = [owner?.id, current?.owner_id, predecessor?.owner_id];
  for (const user of users.filter(({ id }) => affectedUserIds.includes(id))) {
    await updateEntitlement(transaction, user.id);
  }
  return row;
}

/** Of two concurrent requests to the store, the later one wins, whichever response arrives first. */
function getLatestState(
  { key, state, checkedAt }: SubscriptionUpdate,
  { current, successor }: RelatedRows,
): Omit<SubscriptionRow, 'owner_id'> {
  if (current && current.checked_at > checkedAt) {
    return current;
  }
  const isActive = state.isActive && !successor;
  const endTime = Math.min(state.expiresAt.getTime(), checkedAt.getTime(), current?.expires_at.getTime() ?? Infinity);
  return {
    ...key,
    purchaser_id: state.purchaserId ?? null,
    // Google omits the predecessor of a resubscription once that is acknowledged.
    replaced_id: state.replacedId ?? current?.replaced_id ?? null,
    is_trial: state.isTrial,
    renewal: state.renewal,
    expires_at: isActive ? state.expiresAt : new Date(endTime),
    checked_at: checkedAt,
  };
}

async function lockRelatedRows(
  transaction: Transaction<Tables>,
  { key, state }: SubscriptionUpdate,
): Promise<RelatedRows> {
  const ids = [key.id, state.replacedId].filter((id) => id !== undefined);
  for (const id of ids) {
    await acquireLock(transaction, `subscription:${key.store}:${id}`);
  }
  const rows = await transaction
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', key.store)
    .where((builder) => builder.or([builder('id', 'in', ids), builder('replaced_id', '=', key.id)]))
    .execute();
  return {
    current: rows.find((row) => row.id === key.id),
    predecessor: rows.find((row) => row.id === state.replacedId),
    successor: rows.find((row) => row.replaced_id === key.id),
  };
}

/** Ignores an id that is not a UUID, since Google passes on any text that a client gave it. */
async function lockUsers(transaction: Transaction<Tables>, candidateIds: (string | undefined)[]): Promise<UserRow[]> {
  const userIds = candidateIds.flatMap((id) => z.uuid().safeParse(id).data ?? []);
  if (userIds.length === 0) {
    return [];
  }
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

async function upsertRow(transaction: Transaction<Tables>, row: SubscriptionRow): Promise<void> {
  await transaction
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(row))
    .execute();
}
