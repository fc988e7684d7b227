import { FakeIdentityProvider } from '@crochet/dev-server/fakes/FakeIdentityProvider';
import { sql } from 'kysely';
import { beforeEach, expect, it, vi } from 'vitest';

import { createTestDirectory } from '../../testing/createTestDirectory';
import { createTestServer } from '../../testing/createTestServer';
import { createBearerHeaders, createTestUser } from '../../testing/createTestUser';
import { createAppleCredential, exchangeToken, requestMagicLink } from '../auth/testing/signIn';
import { uploadImage } from '../media/testing/mediaRequests';
import { createRecord, pullRecords, pushRecords } from '../sync/testing/syncRequests';

const DELETE_ACCOUNT = { method: 'DELETE', url: '/account' };

let apple;
let directory;
let server;
let user;

beforeEach(async () => {
  apple = new FakeIdentityProvider();
  directory = createTestDirectory();
  server = await createTestServer({ identityProviders: { apple }, environment: { MEDIA_DIRECTORY: directory.path } });
  user = await createTestUser(server);
});

async function findTablesContaining(text) {
  const { rows } = await sql`
    SELECT tablename, query_to_xml(format('TABLE %I', tablename), false, false, '')::text AS content
    FROM pg_tables WHERE schemaname = 'public'`.execute(server.context.database.system);
  return rows.filter(({ content }) => content.includes(text)).map(({ tablename }) => tablename);
}

async function deleteAppleAccount(credential) {
  const { accessToken } = (await exchangeToken(server, credential)).json();
  return server.inject({ ...DELETE_ACCOUNT, headers: createBearerHeaders(accessToken) });
}

it("leaves the user's id and e-mail address in no table", async () => {
  await pushRecords(user, [createRecord({ updatedAt: '2099-01-01T00:00:00Z' })]);
  await uploadImage(user);
  await requestMagicLink(server, user.email);
  expect(await findTablesContaining(user.id)).toContain('records');

  await user.inject(DELETE_ACCOUNT);

  expect([await findTablesContaining(user.id), await findTablesContaining(user.email)]).toEqual([[], []]);
});

it("removes only the user's files", async () => {
  await Promise.all([uploadImage(user), uploadImage(user), uploadImage(await createTestUser(server))]);

  await user.inject(DELETE_ACCOUNT);

  await expect.poll(directory.countFiles).toBe(1);
});

it('retries a failed file deletion', async () => {
  await uploadImage(user);
  const deleteFile = vi.spyOn(server.context.mediaStorage, 'deleteFile').mockRejectedValueOnce(new Error('503'));

  await user.inject(DELETE_ACCOUNT);

  await expect.poll(directory.countFiles).toBe(0);
  expect(deleteFile.mock.calls.length).toBeGreaterThan(1);
});

it("tells the account's other devices", async () => {
  const tablet = await createTestUser(server, { email: user.email });

  await user.inject(DELETE_ACCOUNT);

  expect((await pullRecords(tablet)).code).toBe('account_deleted');
});

it("revokes Apple's token", async () => {
  await deleteAppleAccount(await createAppleCredential(server));

  await expect.poll(() => apple.revokedTokens).toEqual(['refresh-code']);
});

it('asks for manual revocation when it has no Apple token', async () => {
  const response = await deleteAppleAccount({ ...(await createAppleCredential(server)), authorizationCode: undefined });

  expect(response.json()).toEqual({ needsManualAppleRevocation: true });
});
