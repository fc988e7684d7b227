import { FakeIdentityProvider } from '@crochet/dev-server/fakes/FakeIdentityProvider';
import { beforeEach, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createAppleCredential, createEmail, exchangeToken } from './testing/signIn';

let server;

beforeEach(async () => {
  server = await createTestServer({
    identityProviders: { apple: new FakeIdentityProvider(), google: new FakeIdentityProvider() },
  });
});

async function signInWithGoogle(identity) {
  const response = await exchangeToken(server, { provider: 'google', identityToken: JSON.stringify(identity) });
  return response.json().user;
}

it('offers the configured providers', async () => {
  expect((await server.inject('/config')).json().features).toMatchObject({ appleSignIn: true, googleSignIn: true });
});

it('rejects a provider that is not configured', async () => {
  const response = await exchangeToken(await createTestServer(), { provider: 'google', identityToken: 'token' });

  expect(response.json().code).toBe('feature_unavailable');
});

it('links an identity to the account of its e-mail address', async () => {
  const user = await createTestUser(server);

  expect((await signInWithGoogle({ subject: 'linked', email: user.email.toUpperCase() })).id).toBe(user.id);
});

it('keeps the account of a subject whose e-mail address has changed', async () => {
  const user = await signInWithGoogle({ subject: 'renamed', email: createEmail() });

  expect((await signInWithGoogle({ subject: 'renamed', email: createEmail() })).id).toBe(user.id);
});

it('gives each subject without an e-mail address its own account', async () => {
  const user = await signInWithGoogle({ subject: 'first', email: null });

  expect((await signInWithGoogle({ subject: 'second', email: null })).id).not.toBe(user.id);
});

it('creates one account for concurrent first sign-ins', async () => {
  const users = await Promise.all([1, 2, 3].map(() => signInWithGoogle({ subject: 'concurrent', email: null })));

  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
});

it('rejects a replayed Apple token', async () => {
  const credential = await createAppleCredential(server);

  const responses = [await exchangeToken(server, credential), await exchangeToken(server, credential)];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 400]);
});

it.each([undefined, 'not-issued'])('rejects an Apple token whose nonce is %s', async (nonce) => {
  const response = await exchangeToken(server, await createAppleCredential(server, { nonce }));

  expect(response.json().code).toBe('invalid_identity_token');
});

it('signs in when the Apple code exchange fails', async () => {
  server.context.identityProviders.apple.exchangeCode = () => Promise.reject(new Error('invalid_grant'));

  expect((await exchangeToken(server, await createAppleCredential(server))).statusCode).toBe(200);
});
