import { inspectMagicLinkEndpoint, verifyMagicLinkEndpoint } from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { isRetryableError } from '../../api/ConnectionError';
import { useApi, useAuthState } from '../../hooks/useAccount';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { UnsentWorkNotice } from '../settings/UnsentWorkNotice';
import { LINK_REQUEST } from './signInValues';
import { useCompleteSignIn } from './useCompleteSignIn';

interface SignInLinkSheetProps {
  code: string;
  /** A new value presents the sheet again, since iOS drops one that is presented while another is open. */
  sheetKey?: number;
  onClose: () => void;
}

/** Redeems `code`. It asks first unless this device requested the link, since local data moves into the account. */
export function SignInLinkSheet({ code, sheetKey, onClose }: SignInLinkSheetProps): ReactElement {
  const api = useApi();
  const { status, user } = useAuthState();
  const completeSignIn = useCompleteSignIn();
  const [linkRequest] = useStoredValue(LINK_REQUEST);
  const isTrustedEmail = (email: string): boolean => email === linkRequest?.email || email === user?.email;
  const verification = useMutation({
    mutationFn: () => api.request(verifyMagicLinkEndpoint, { body: { code } }),
    onSuccess: (session) => {
      onClose();
      completeSignIn(session);
    },
  });
  const inspection = useMutation({
    mutationFn: () => api.request(inspectMagicLinkEndpoint, { body: { code } }),
    onSuccess: ({ email }) => {
      if (isTrustedEmail(email)) {
        verification.mutate();
      }
    },
  });
  const inspectLink = inspection.mutate;
  useEffect(() => inspectLink(), [inspectLink]);

  const failedStep = [inspection, verification].find(({ isError }) => isError);
  if (failedStep) {
    const canRetry = isRetryableError(failedStep.error);
    return (
      <Sheet key={sheetKey} title={canRetry ? 'You are not signed in yet' : 'That link did not work'} onClose={onClose}>
        <ErrorNotice error={failedStep.error} />
        {canRetry ? (
          <Button label="Try again" onPress={() => failedStep.mutate()} />
        ) : (
          <Button label="OK" variant="secondary" onPress={onClose} />
        )}
      </Sheet>
    );
  }
  const email = inspection.data?.email;
  if (email === undefined || isTrustedEmail(email) || !verification.isIdle) {
    return (
      <Sheet key={sheetKey} title="Signing you in" onClose={onClose}>
        <Spinner size="large" />
      </Sheet>
    );
  }
  return (
    <Sheet key={sheetKey} title="Is this your address?" onClose={onClose}>
      <Text variant="bodyBold">{email}</Text>
      <Text>
        This sign-in link was not asked for on this device.{' '}
        {status === 'local'
          ? 'If you continue, the projects, notes and photos on this device move into that account.'
          : 'If you continue, you are signed out of your current account. Its data stays with it.'}
      </Text>
      {status !== 'local' && <UnsentWorkNotice />}
      <Button label="Yes, sign me in" onPress={verification.mutate} />
      <Button label="No, cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
