import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { enforceRateLimit } from './enforceRateLimit';

let now;
let server;

beforeEach(async () => {
  const limit = { name: randomUUID(), maxRequestCount: 1, windowSeconds: 60 };
  now = new Date('2027-01-01T00:00:00Z');
  server = await createTestServer({ clock: { now: () => now } });
  server.get('/limited/:subject', { config: { access: 'public' } }, ({ params }) =>
    enforceRateLimit(server.context, limit, params.subject),
  );
  await server.inject('/limited/ada');
});

it('rejects a request past the limit and says when to retry', async () => {
  now = new Date('2027-01-01T00:00:45Z');

  const response = await server.inject('/limited/ada');

  expect([response.json().code, response.headers['retry-after']]).toEqual(['rate_limited', '15']);
});

it('counts each subject separately', async () => {
  expect((await server.inject('/limited/bo')).statusCode).toBe(200);
});

it('starts a new count when the window ends', async () => {
  now = new Date('2027-01-01T00:01:00Z');

  expect((await server.inject('/limited/ada')).statusCode).toBe(200);
});
