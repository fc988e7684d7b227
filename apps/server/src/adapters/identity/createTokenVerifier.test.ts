import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';

import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { createTokenVerifier } from './createTokenVerifier';
import { keySet, signToken } from './testing/tokenIssuer';

const CLAIMS = { iss: 'issuer', aud: 'app' };

async function verifyToken(token, keySetResponse = { json: keySet }) {
  const { url } = await startLoopbackServer(() => keySetResponse);
  return createTokenVerifier({ keySetUrl: url, issuer: ['issuer'], audience: ['app'] })(token);
}

it('returns the claims of a valid token', async () => {
  expect((await verifyToken(await signToken(CLAIMS))).sub).toBe('subject-1');
});

it.each([
  ['another audience', () => signToken({ ...CLAIMS, aud: 'other-app' })],
  ['another issuer', () => signToken({ ...CLAIMS, iss: 'other-issuer' })],
  ['a past expiry', () => signToken({ ...CLAIMS, exp: 1 })],
  ['no expiry', () => signToken({ ...CLAIMS, exp: undefined })],
  ['no subject', () => signToken({ ...CLAIMS, sub: undefined })],
  ['the signature of another key', async () => signToken(CLAIMS, (await generateKeyPair('RS256')).privateKey)],
  ['no signature', () => new UnsecuredJWT({ ...CLAIMS, sub: 'subject-1' }).setExpirationTime('1h').encode()],
  ['no JWT structure', () => 'token'],
])('rejects a token with %s', async (_description, createToken) => {
  await expect(verifyToken(await createToken())).rejects.toMatchObject({ code: 'invalid_identity_token' });
});

it('distinguishes an unavailable key set from an invalid token', async () => {
  await expect(verifyToken(await signToken(CLAIMS), { status: 503 })).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
