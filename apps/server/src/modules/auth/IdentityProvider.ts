export interface Identity {
  /** The provider's stable id of the person. */
  subject: string;
  /** `null` unless the provider guarantees that the person currently owns the address. */
  email: string | null;
  nonce?: string;
}

export interface IdentityProvider {
  /** Throws `invalid_identity_token` for a rejected token, and `service_unavailable` if the keys are unreachable. */
  verifyToken(identityToken: string): Promise<Identity>;
}

export interface AppleIdentityProvider extends IdentityProvider {
  /** Returns a refresh token. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}
