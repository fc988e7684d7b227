import { randomUUID } from 'node:crypto';

import { ApiError } from '@crochet/contracts';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { saveUserFile } from '../modules/media/userFiles';
import { createTestServer } from '../testing/createTestServer';

async function postToRoute({ handler = () => ({}), payload = '{"name":"Whale"}', contentType = 'application/json' }) {
  const server = await createTestServer();
  const schema = { body: z.object({ name: z.string() }) };
  server.post('/example', { schema, config: { access: 'public' } }, handler);
  const response = await server.inject({
    method: 'POST',
    url: '/example',
    headers: { 'content-type': contentType },
    payload,
  });
  return { status: response.statusCode, ...response.json() };
}

it('responds to an ApiError with its code, message and status', async () => {
  const response = await postToRoute({ handler: () => Promise.reject(new ApiError('not_found', 'No such pattern')) });

  expect(response).toEqual({ status: 404, code: 'not_found', message: 'No such pattern' });
});

it('hides the message and status of an unexpected error', async () => {
  const providerError = Object.assign(new Error('Incorrect API key sk-123'), { statusCode: 401 });

  const response = await postToRoute({ handler: () => Promise.reject(providerError) });

  expect(response).toEqual({ status: 500, code: 'internal_error', message: 'Internal server error' });
});

it('names the field that fails validation', async () => {
  const response = await postToRoute({ payload: '{"name":5}' });

  expect(response).toEqual({ status: 400, code: 'invalid_request', message: expect.stringContaining('body/name') });
});

it('rejects malformed JSON', async () => {
  expect(await postToRoute({ payload: '{"name":' })).toMatchObject({ status: 400, code: 'invalid_request' });
});

it('rejects an oversized body', async () => {
  const payload = JSON.stringify({ name: 'x'.repeat(2_000_000) });

  expect(await postToRoute({ payload })).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('rejects an unknown content type', async () => {
  expect(await postToRoute({ contentType: 'text/xml' })).toMatchObject({ status: 415, code: 'unsupported_media_type' });
});

it('rejects a string that PostgreSQL cannot store', async () => {
  const response = await postToRoute({
    payload: JSON.stringify({ name: 'a\u0000b' }),
    handler: ({ body, server }) => sql`SELECT ${body.name}::text`.execute(server.context.database.system),
  });

  expect(response).toMatchObject({ status: 400, code: 'invalid_request' });
});

it('asks for a retry when the database connection is lost during a query', async () => {
  const response = await postToRoute({
    handler: ({ server }) => sql`SELECT pg_terminate_backend(pg_backend_pid())`.execute(server.context.database.system),
  });

  expect(response).toMatchObject({ status: 503, code: 'service_unavailable' });
});

it('asks for a retry when the user is deleted during a request', async () => {
  const content = { bytes: Buffer.from('photo'), contentType: 'image/jpeg' };

  const response = await postToRoute({ handler: ({ server }) => saveUserFile(server.context, randomUUID(), content) });

  expect(response).toMatchObject({ status: 503, code: 'service_unavailable' });
});

it('rejects a range past the end of a static file', async () => {
  const server = await createTestServer();

  const response = await server.inject({ url: '/pages/style.css', headers: { range: 'bytes=999999-' } });

  expect([response.statusCode, response.headers['content-range']]).toEqual([416, expect.stringContaining('bytes */')]);
});

it.each([
  { url: '/missing', code: 'not_found' },
  { url: '/%zz', code: 'invalid_request' },
])('responds to $url with $code', async ({ url, code }) => {
  const server = await createTestServer();

  expect((await server.inject(url)).json().code).toBe(code);
});
