import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';

import { createTestDirectory } from '../../testing/createTestDirectory';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createImage, uploadFile, uploadImage } from './testing/mediaRequests';
import { deleteUnreferencedFile, getUserFile, readUserFile, saveUserFile } from './userFiles';

let directory;
let server;
let user;

beforeEach(async () => {
  directory = createTestDirectory();
  server = await createTestServer({ environment: { MEDIA_DIRECTORY: directory.path, MEDIA_QUOTA_MB: '1' } });
  user = await createTestUser(server);
});

it('returns an uploaded image to its owner', async () => {
  const url = await uploadImage(user, createImage(40, 30));

  const response = await user.inject({ url });

  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 40, height: 30 });
});

it('hides a file from another account', async () => {
  const url = await uploadImage(user);
  const otherUser = await createTestUser(server);

  expect((await otherUser.inject({ url })).statusCode).toBe(404);
});

it('ignores a deletion by another account', async () => {
  const url = await uploadImage(user);
  const otherUser = await createTestUser(server);

  await otherUser.inject({ method: 'DELETE', url });

  expect((await user.inject({ url })).statusCode).toBe(200);
});

it('stores nothing for an anonymous user', async () => {
  const anonymousUser = await createTestUser(server, { isAnonymous: true });

  expect((await uploadFile(anonymousUser, await createImage().toBuffer())).json().code).toBe('account_required');
});

it('returns a byte range', async () => {
  const url = await uploadImage(user);
  const file = (await user.inject({ url })).rawPayload;

  const response = await user.inject({ url, headers: { range: 'bytes=2-9' } });

  expect([response.statusCode, response.headers['content-range']]).toEqual([206, `bytes 2-9/${file.length}`]);
  expect(response.rawPayload).toEqual(file.subarray(2, 10));
});

it('rejects a range past the end of the file', async () => {
  const url = await uploadImage(user);

  expect((await user.inject({ url, headers: { range: 'bytes=999999-' } })).statusCode).toBe(416);
});

it('stores one file when an upload is retried with the same key', async () => {
  const bytes = await createImage().toBuffer();
  const query = { key: randomUUID() };
  await uploadFile(user, bytes, { query });

  const response = await uploadFile(user, bytes, { query });

  expect([response.json().key, directory.countFiles()]).toEqual([query.key, 1]);
});

it('removes a deleted file from storage', async () => {
  const url = await uploadImage(user);
  await uploadImage(user);

  await user.inject({ method: 'DELETE', url });

  await expect.poll(directory.countFiles).toBe(1);
});

it('keeps a referenced file when its orphan check runs', async () => {
  const content = { bytes: Buffer.from('video'), contentType: 'video/mp4' };
  const key = await saveUserFile(server.context, user.id, content);
  const { storageKey } = await getUserFile(server.context, user.id, key);

  await deleteUnreferencedFile(server.context, storageKey);

  expect(await readUserFile(server.context, user.id, key)).toEqual(content);
});

it('enforces the quota on concurrent uploads', async () => {
  const content = { bytes: Buffer.alloc(400_000), contentType: 'image/jpeg' };

  const results = await Promise.allSettled([1, 2, 3].map(() => saveUserFile(server.context, user.id, content)));

  expect(results.map(({ reason }) => reason?.code ?? 'ok').sort()).toEqual(['media_quota_exceeded', 'ok', 'ok']);
});

it.each([
  ['more than 15 MB', Buffer.alloc(16_000_000), 'file', 'payload_too_large'],
  ['an empty file', '', 'file', 'invalid_request'],
  ['another field name', 'content', 'photo', 'invalid_request'],
  ['a file that is no image', 'content', 'file', 'unsupported_media_type'],
])('rejects %s', async (_description, bytes, fieldName, expectedCode) => {
  expect((await uploadFile(user, bytes, { fieldName })).json().code).toBe(expectedCode);
});

it.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
])('rejects a malformed %s body', async (contentType, payload) => {
  const response = await user.inject({
    method: 'POST',
    url: '/media',
    headers: { 'content-type': contentType },
    payload,
  });

  expect(response.json().code).toBe('invalid_request');
});
