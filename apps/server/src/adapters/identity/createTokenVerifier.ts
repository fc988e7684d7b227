import { ApiError } from '@crochet/contracts';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';

const CLOCK_TOLERANCE_SECONDS = 60;

/** jose's errors for a failure to download the key set, as opposed to an invalid token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

interface TokenIssuer {
  keySetUrl: string;
  issuer: string[];
  audience: string[];
}

type Claims = JWTPayload & { sub: string };

/** Returns a function that verifies an OpenID Connect identity token against the issuer's published keys. */
export function createTokenVerifier({ keySetUrl, issuer, audience }: TokenIssuer): (token: string) => Promise<Claims> {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  return async (token) => {
    try {
      const { payload } = await jwtVerify<Claims>(token, keySet, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['exp', 'sub'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (cause) {
      if (cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code)) {
        throw new ApiError('invalid_identity_token', `identityToken is invalid: ${cause.message}`);
      }
      throw new ApiError('service_unavailable', `Cannot load the keys at ${keySetUrl}`, { cause });
    }
  };
}
