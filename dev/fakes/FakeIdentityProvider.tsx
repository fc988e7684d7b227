import type { IdentityProvider, SignInButtonProps } from '@crochet/mobile/src/services/IdentityProvider';
import { Button } from '@crochet/mobile/src/ui/Button';
import type { ReactElement } from 'react';

const BUTTON_LABELS = { apple: 'Sign in with Apple', google: 'Sign in with Google' };

/** Returns a token that the server's fake provider accepts. With an `email` of `null`, the user cancels. */
export class FakeIdentityProvider implements IdentityProvider {
  constructor(
    readonly name: IdentityProvider['name'],
    private readonly email: string | null,
  ) {}

  SignInButton = ({ onPress }: SignInButtonProps): ReactElement => (
    <Button label={BUTTON_LABELS[this.name]} variant="secondary" onPress={onPress} />
  );

  requestCredential: IdentityProvider['requestCredential'] = async (fetchNonce) => {
    const { name, email } = this;
    const identityToken = JSON.stringify({ subject: email, email, nonce: await fetchNonce() });
    return email === null ? null : { provider: name, identityToken };
  };
}
