import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SignInMethods } from './SignInMethods';

const DEFAULT_REASON = 'Everything on this device moves into your account, and is there on your other devices too.';
const EXPIRED_REASON = 'Your work is safe on this device. Sign in the same way as before, and it syncs again.';

export function SignInScreen({ route }: StaticScreenProps<{ reason: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { status } = useAuthState();
  const isExpired = status === 'expired';

  useEffect(() => {
    if (status === 'signedIn' && isFocused) {
      navigation.goBack();
    }
  }, [status, isFocused, navigation]);

  return (
    <Screen>
      <ScreenTitle
        title={isExpired ? 'Welcome back' : 'Your free account'}
        subtitle={route.params?.reason ?? (isExpired ? EXPIRED_REASON : DEFAULT_REASON)}
      />
      <SignInMethods />
      <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
