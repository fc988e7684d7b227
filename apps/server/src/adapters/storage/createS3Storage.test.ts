import { text } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { createMediaStorage } from './createMediaStorage';

async function createStorage(response = {}) {
  const { url, requests } = await startLoopbackServer(() => response);
  const storage = createMediaStorage({
    S3_BUCKET: 'media',
    S3_ENDPOINT: url,
    S3_ACCESS_KEY_ID: 'key-id',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  return { storage, requests };
}

it('writes an object with its content type', async () => {
  const { storage, requests } = await createStorage();

  await storage.writeFile('users/a', { bytes: Buffer.from('image'), contentType: 'image/png' });

  expect(requests).toMatchObject([
    { method: 'PUT', path: '/media/users/a', headers: { 'content-type': 'image/png' }, body: Buffer.from('image') },
  ]);
});

it('reads a byte range', async () => {
  const { storage, requests } = await createStorage({ status: 206, body: 'mag' });

  const stream = await storage.readFile('users/a', { start: 1, end: 3 });

  expect([requests[0].headers.range, await text(stream)]).toEqual(['bytes=1-3', 'mag']);
});

it('serves a request while 50 downloads are unread', async () => {
  const { storage } = await createStorage({ body: 'x'.repeat(200_000) });
  const downloads = await Promise.all(Array.from({ length: 50 }, () => storage.readFile('users/a')));

  const stream = await storage.readFile('users/b');

  expect(await text(stream)).toHaveLength(200_000);
  downloads.forEach((download) => download.destroy());
});

it('returns undefined for a missing object', async () => {
  const { storage } = await createStorage({ status: 404, body: '<Error><Code>NoSuchKey</Code></Error>' });

  expect(await storage.readFile('users/a')).toBeUndefined();
});

it('throws when the bucket is missing', async () => {
  const { storage } = await createStorage({ status: 404, body: '<Error><Code>NoSuchBucket</Code></Error>' });

  await expect(storage.readFile('users/a')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});

it('deletes an object', async () => {
  const { storage, requests } = await createStorage({ status: 204 });

  await storage.deleteFile('users/a');

  expect(requests).toMatchObject([{ method: 'DELETE', path: '/media/users/a' }]);
});

it("requests no checksum, which could be the whole object's, with a range", async () => {
  const { storage, requests } = await createStorage({ status: 206, body: 'mag' });

  await text(await storage.readFile('users/a', { start: 1, end: 3 }));

  expect(requests[0].headers).not.toHaveProperty('x-amz-checksum-mode');
});
