import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';

it('is ready while the database responds', async () => {
  const server = await createTestServer();

  const response = await server.inject('/health');

  expect([response.statusCode, response.json()]).toEqual([200, { status: 'ok' }]);
});

it('responds with 503 when the database is unreachable', async () => {
  const database = await createTemporaryDatabase();
  const server = await createTestServer({ environment: { DATABASE_URL: database.url } });
  await server.ready();
  await database.drop();

  const response = await server.inject('/health');

  expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
});
