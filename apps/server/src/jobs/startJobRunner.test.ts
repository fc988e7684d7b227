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
