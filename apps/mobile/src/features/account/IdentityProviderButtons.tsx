import { createNonceEndpoint, exchangeIdentityTokenEndpoint } from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useApi } from '../../hooks/useAccount';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../hooks/useServices';
import type { IdentityProvider } from '../../services/IdentityProvider';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Spinner } from '../../ui/Spinner';
import { VStack } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Offers each provider that both the device and the server support. */
export function IdentityProviderButtons(): ReactElement | null {
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const { features } = useRemoteConfig();
  const providers = useServices().identityProviders.filter(({ name }) => features[`${name}SignIn`]);
  const signIn = useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const credential = await provider.requestCredential(async () => (await api.request(createNonceEndpoint)).nonce);
      if (credential) {
        completeSignIn(await api.request(exchangeIdentityTokenEndpoint, { body: credential }));
      }
    },
  });

  function startSignIn(provider: IdentityProvider): void {
    if (!signIn.isPending) {
      signIn.mutate(provider);
    }
  }

  if (providers.length === 0) {
    return null;
  }
  return (
    <VStack>
      <Caption align="center">or</Caption>
      <ErrorNotice title="You are not signed in" error={signIn.error} />
      {providers.map((provider) => (
        <provider.SignInButton key={provider.name} onPress={() => startSignIn(provider)} />
      ))}
      {signIn.isPending && <Spinner label="Signing in" />}
    </VStack>
  );
}
