import { expect } from 'vitest';

export const MS_PER_DAY = 86_400_000;

/** Resolves to the response's body: `{ user }` or `{ code }`. */
export async function submitPurchase(user, store, purchaseToken) {
  return (await user.inject({ method: 'POST', url: '/billing/purchases', body: { store, purchaseToken } })).json();
}

export async function fetchAccount(user) {
  return (await user.inject({ url: '/account' })).json().user;
}

export async function waitForDueJobs(server) {
  const query = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0';
  const countJobs = async () => (await server.context.database.systemPool.query(query)).rowCount;
  await expect.poll(countJobs).toBe(0);
}

/** Resolves to the response, once the notification has been processed. */
export async function sendNotification(server, store, request) {
  const response = await server.inject({ method: 'POST', url: `/billing/notifications/${store}`, ...request });
  await waitForDueJobs(server);
  return response;
}
