import type { JWTPayload } from 'jose';
import { z } from 'zod';

import type { IdentityProvider } from '../../modules/auth/IdentityProvider';
import { commaSeparatedSchema, type Environment, parseEnvironment } from '../../settings/environment';
import { createTokenVerifier } from './createTokenVerifier';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const variablesSchema = z.object({ GOOGLE_CLIENT_IDS: commaSeparatedSchema.optional() });

export function createGoogleIdentityProvider(
  environment: Environment,
  keySetUrl = GOOGLE_KEY_SET_URL,
): IdentityProvider | undefined {
  const { GOOGLE_CLIENT_IDS } = parseEnvironment(variablesSchema, environment);
  if (!GOOGLE_CLIENT_IDS) {
    return undefined;
  }
  const verifyClaims = createTokenVerifier({
    keySetUrl,
    issuer: GOOGLE_ISSUERS,
    audience: GOOGLE_CLIENT_IDS,
  });
  return {
    async verifyToken(identityToken) {
      const claims = await verifyClaims(identityToken);
      return { subject: claims.sub, email: getOwnedEmail(claims) };
    },
  };
}

/** Google is authoritative only for Gmail and Workspace (`hd`) addresses. Another may have changed owner. */
function getOwnedEmail({ email, email_verified, hd }: JWTPayload): string | null {
  if (typeof email !== 'string' || email_verified !== true) {
    return null;
  }
  return email.endsWith('@gmail.com') || hd !== undefined ? email : null;
}
