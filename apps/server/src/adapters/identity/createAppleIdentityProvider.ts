import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import type { AppleIdentityProvider } from '../../modules/auth/IdentityProvider';
import { type Environment, parseEnvironment } from '../../settings/environment';
import { parseConfiguredFile } from '../../settings/parseConfiguredFile';
import { createTokenVerifier } from './createTokenVerifier';

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const variablesSchema = z.object({
  APPLICATION_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: z.string(),
});
const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createAppleIdentityProvider(
  environment: Environment,
  apiUrl = APPLE_ISSUER,
): AppleIdentityProvider | undefined {
  if (environment.APPLE_SIGN_IN_KEY_ID === undefined && environment.APPLE_SIGN_IN_KEY_FILE === undefined) {
    return undefined;
  }
  const variables = parseEnvironment(variablesSchema, environment);
  const clientId = variables.APPLICATION_ID;
  const privateKey = parseConfiguredFile('APPLE_SIGN_IN_KEY_FILE', variables.APPLE_SIGN_IN_KEY_FILE, createPrivateKey);
  const verifyClaims = createTokenVerifier({
    keySetUrl: `${apiUrl}/auth/keys`,
    issuer: [APPLE_ISSUER],
    audience: [clientId],
  });

  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await new SignJWT({ iss: variables.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: variables.APPLE_SIGN_IN_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`Apple responded to POST ${path} with ${response.status}: ${body}`);
    }
    return body;
  }

  return {
    async verifyToken(identityToken) {
      const { sub, email, email_verified, nonce } = await verifyClaims(identityToken);
      // Apple sends this claim as a boolean or as a string.
      const isEmailVerified = email_verified === true || email_verified === 'true';
      return {
        subject: sub,
        email: isEmailVerified && typeof email === 'string' && email !== '' ? email : null,
        nonce: typeof nonce === 'string' ? nonce : undefined,
      };
    },

    async exchangeCode(authorizationCode) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },

    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
