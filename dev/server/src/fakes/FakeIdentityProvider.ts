import { ApiError } from '@crochet/contracts';
import type { AppleIdentityProvider, Identity } from '@crochet/server/modules/auth/IdentityProvider';

/** Accepts an Identity as JSON instead of a signed token. */
export class FakeIdentityProvider implements AppleIdentityProvider {
  readonly revokedTokens: string[] = [];

  verifyToken(identityToken: string): Promise<Identity> {
    try {
      return Promise.resolve(JSON.parse(identityToken) as Identity);
    } catch {
      return Promise.reject(new ApiError('invalid_identity_token', 'identityToken is not JSON'));
    }
  }

  exchangeCode(authorizationCode: string): Promise<string> {
    return Promise.resolve(`refresh-${authorizationCode}`);
  }

  revokeToken(refreshToken: string): Promise<void> {
    this.revokedTokens.push(refreshToken);
    return Promise.resolve();
  }
}
