import { expect, it } from 'vitest';

import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { createGoogleIdentityProvider } from './createGoogleIdentityProvider';
import { keySet, signToken } from './testing/tokenIssuer';

async function verifyClaims(claims) {
  const { url } = await startLoopbackServer(() => ({ json: keySet }));
  const provider = createGoogleIdentityProvider({ GOOGLE_CLIENT_IDS: 'ios-client, web-client' }, url);
  return provider.verifyToken(await signToken({ iss: 'https://accounts.google.com', aud: 'web-client', ...claims }));
}

it('accepts the issuer without a scheme', async () => {
  expect((await verifyClaims({ iss: 'accounts.google.com' })).subject).toBe('subject-1');
});

it.each([
  [{ email: 'ada@gmail.com', email_verified: true }, 'ada@gmail.com'],
  [{ email: 'ada@example.com', email_verified: true, hd: 'example.com' }, 'ada@example.com'],
  [{ email: 'ada@example.com', email_verified: true }, null],
  [{ email: 'ada@example.com', email_verified: false, hd: 'example.com' }, null],
])('maps %j to the e-mail address %s', async (claims, expectedEmail) => {
  expect((await verifyClaims(claims)).email).toBe(expectedEmail);
});
