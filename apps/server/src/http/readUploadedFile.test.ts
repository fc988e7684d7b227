import { PassThrough } from 'node:stream';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createTestServer } from '../testing/createTestServer';
import { readUploadedFile } from './readUploadedFile';

const MAX_BYTES = 100;
const PART_START = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const PART_END = '\r\n--b--\r\n';

/** Sends each chunk after the route has read the previous one. */
async function uploadChunks(chunks, headers = {}) {
  const server = await createTestServer();
  const payload = new PassThrough();
  async function writeChunks() {
    for (const chunk of chunks) {
      payload.write(chunk);
      await waitForImmediate();
    }
    payload.end();
  }
  server.post('/example', { config: { access: 'public' } }, async (request) => {
    const [bytes] = await Promise.all([readUploadedFile(request, MAX_BYTES), writeChunks()]);
    return { byteCount: bytes.length };
  });
  const response = await server.inject({
    method: 'POST',
    url: '/example',
    headers: { 'content-type': 'multipart/form-data; boundary=b', ...headers },
    payload,
  });
  return response.json();
}

it('accepts a file of exactly maxBytes', async () => {
  expect(await uploadChunks([PART_START, 'x'.repeat(MAX_BYTES), PART_END])).toEqual({ byteCount: 100 });
});

it('rejects a file whose chunk ends exactly at maxBytes', async () => {
  expect((await uploadChunks([PART_START, 'x'.repeat(MAX_BYTES), 'x', PART_END])).code).toBe('payload_too_large');
});

it('rejects by Content-Length without reading the file', async () => {
  expect((await uploadChunks([PART_START], { 'content-length': '1000000' })).code).toBe('payload_too_large');
});
