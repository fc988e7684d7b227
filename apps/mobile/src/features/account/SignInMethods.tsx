import { sendMagicLinkEndpoint } from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useApi, useAuthState } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { VStack } from '../../ui/Stack';
import { EmailForm } from './EmailForm';
import { IdentityProviderButtons } from './IdentityProviderButtons';
import { LinkSentCard } from './LinkSentCard';
import { LINK_REQUEST } from './signInValues';

export function SignInMethods(): ReactElement {
  const api = useApi();
  const { clock, toasts } = useServices();
  const { user } = useAuthState();
  const [linkRequest, setLinkRequest] = useStoredValue(LINK_REQUEST);
  const [isLinkSent, setIsLinkSent] = useState(linkRequest !== null && clock.getTime() < linkRequest.expiryTime);
  const sendLink = useMutation({
    mutationFn: (email: string) => api.request(sendMagicLinkEndpoint, { body: { email } }),
    onSuccess: ({ expiresInMinutes }, email) => {
      setLinkRequest({ email, expiryTime: clock.getTime() + expiresInMinutes * 60_000 });
      setIsLinkSent(true);
    },
  });

  function changeEmail(): void {
    sendLink.reset();
    setIsLinkSent(false);
  }

  return (
    <VStack>
      <ErrorNotice title="The link was not sent" error={sendLink.error} />
      {isLinkSent && linkRequest ? (
        <LinkSentCard
          email={linkRequest.email}
          isSending={sendLink.isPending}
          onSendAgain={() =>
            sendLink.mutate(linkRequest.email, { onSuccess: () => toasts.showSuccess('New link sent') })
          }
          onChangeEmail={changeEmail}
        />
      ) : (
        <EmailForm
          defaultEmail={linkRequest?.email ?? user?.email ?? ''}
          isSending={sendLink.isPending}
          onSubmit={sendLink.mutate}
        />
      )}
      {!isLinkSent && <IdentityProviderButtons />}
    </VStack>
  );
}
