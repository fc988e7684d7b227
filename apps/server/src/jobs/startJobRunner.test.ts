import { expect, it, vi } from 'vitest';

import { createTestServer } from '../testing/createTestServer';
import { enqueueJob } from './enqueueJob';

it('records a job that finishes during a database outage', async () => {
  const { database, mediaStorage } = (await createTestServer()).context;
  vi.spyOn(mediaStorage, 'deleteFile').mockImplementation(async () => {
    vi.spyOn(database.systemPool, 'connect').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
  });

  await enqueueJob(database.system, { name: 'deleteUnreferencedFile', payload: { storageKey: 'users/a' } });

  await expect.poll(() => mediaStorage.deleteFile).toHaveBeenCalled();
  await expect.poll(async () => (await database.systemPool.query('SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);
});

it('stops listening for jobs while a request still delays the shutdown', async () => {
  const server = await createTestServer();
  const { systemPool } = server.context.database;
  const isListening = () => systemPool.totalCount > systemPool.idleCount;
  server.get('/slow', { config: { access: 'public' } }, async () => {
    await vi.waitUntil(isListening, 30_000);
    void server.close();
    await vi.waitUntil(() => !isListening(), 30_000);
    return {};
  });

  const response = await fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/slow`);

  expect(response.status).toBe(200);
});
