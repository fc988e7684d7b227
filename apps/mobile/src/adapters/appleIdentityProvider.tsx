import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { IdentityProvider, SignInButtonProps } from '../services/IdentityProvider';
import { RADIUS } from '../ui/theme';
import { getNativeErrorCode } from './getNativeErrorCode';

function SignInButton({ onPress }: SignInButtonProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',
  SignInButton,
  requestCredential: async (fetchNonce) => {
    const nonce = await fetchNonce();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (identityToken === null) {
        throw new Error('Sign in with Apple returned no identityToken');
      }
      return { provider: 'apple', identityToken, authorizationCode: authorizationCode ?? undefined };
    } catch (error) {
      if (getNativeErrorCode(error) === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
