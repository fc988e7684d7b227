import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function requestMagicLink(server, email: string) {
  return server.inject({ method: 'POST', url: '/auth/magic-link', payload: { email } });
}

export async function requestCode(server, email = createEmail()) {
  await requestMagicLink(server, email);
  return server.context.mailer.getMagicLink(email).code;
}

export function verifyCode(server, code: string, headers = {}) {
  return server.inject({ method: 'POST', url: '/auth/verify', payload: { code }, headers });
}

export function exchangeToken(server, payload: object) {
  return server.inject({ method: 'POST', url: '/auth/token', payload });
}

/** Returns a request body that FakeIdentityProvider accepts. */
export async function createAppleCredential(server, identity = {}) {
  const { nonce } = (await server.inject({ method: 'POST', url: '/auth/nonce' })).json();
  const identityToken = JSON.stringify({ subject: randomUUID(), email: null, nonce, ...identity });
  return { provider: 'apple', identityToken, authorizationCode: 'code' };
}
