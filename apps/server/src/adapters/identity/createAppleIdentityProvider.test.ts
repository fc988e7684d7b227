import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';

import { createTestDirectory } from '../../testing/createTestDirectory';
import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { createAppleIdentityProvider } from './createAppleIdentityProvider';
import { keySet, signToken } from './testing/tokenIssuer';

const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function createProvider(response) {
  const { url, requests } = await startLoopbackServer(() => response);
  const keyFile = join(createTestDirectory().path, 'AuthKey.p8');
  writeFileSync(keyFile, clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const environment = {
    APPLICATION_ID: 'com.example.crochet',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY_FILE: keyFile,
  };
  return {
    provider: createAppleIdentityProvider(environment, url),
    getPostedForm: () => ({
      path: requests[0].path,
      ...Object.fromEntries(new URLSearchParams(requests[0].body.toString())),
    }),
  };
}

it.each([
  [true, 'ada@example.com'],
  ['true', 'ada@example.com'],
  ['false', null],
])('maps email_verified %j to the e-mail address %s', async (email_verified, expectedEmail) => {
  const { provider } = await createProvider({ json: keySet });
  const token = await signToken({
    iss: 'https://appleid.apple.com',
    aud: 'com.example.crochet',
    nonce: 'nonce-1',
    email: 'ada@example.com',
    email_verified,
  });

  expect(await provider.verifyToken(token)).toEqual({ subject: 'subject-1', email: expectedEmail, nonce: 'nonce-1' });
});

it('exchanges an authorization code for a refresh token', async () => {
  const { provider, getPostedForm } = await createProvider({ json: { refresh_token: 'refresh-1' } });

  expect(await provider.exchangeCode('code-1')).toBe('refresh-1');
  expect(getPostedForm()).toMatchObject({
    path: '/auth/token',
    client_id: 'com.example.crochet',
    grant_type: 'authorization_code',
    code: 'code-1',
  });
});

it('revokes a refresh token', async () => {
  const { provider, getPostedForm } = await createProvider({});

  await provider.revokeToken('refresh-1');

  expect(getPostedForm()).toMatchObject({ path: '/auth/revoke', token: 'refresh-1', token_type_hint: 'refresh_token' });
});

it('authenticates with a signed client secret', async () => {
  const { provider, getPostedForm } = await createProvider({});

  await provider.revokeToken('refresh-1');

  expect(await jwtVerify(getPostedForm().client_secret, clientKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'com.example.crochet', aud: 'https://appleid.apple.com' },
  });
});

it("throws with Apple's error", async () => {
  const { provider } = await createProvider({ status: 400, json: { error: 'invalid_client' } });

  await expect(provider.revokeToken('refresh-1')).rejects.toThrow('400: {"error":"invalid_client"}');
});

it('names the missing variables of a partial configuration', () => {
  expect(() => createAppleIdentityProvider({ APPLE_SIGN_IN_KEY_ID: 'KEY', APPLE_TEAM_ID: 'TEAM' })).toThrow(
    'APPLICATION_ID is not set; APPLE_SIGN_IN_KEY_FILE is not set',
  );
});
