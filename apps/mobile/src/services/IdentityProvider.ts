import type { IdentityCredential } from '@crochet/contracts';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  name: IdentityCredential['provider'];
  /** The provider's own button, which its brand rules require. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Resolves to `null` if the user cancels. */
  requestCredential: (fetchNonce: () => Promise<string>) => Promise<IdentityCredential | null>;
}
