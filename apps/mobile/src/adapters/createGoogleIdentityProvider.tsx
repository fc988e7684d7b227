import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IdentityProvider, SignInButtonProps } from '../services/IdentityProvider';

function SignInButton({ onPress }: SignInButtonProps): ReactElement {
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} onPress={onPress} style={styles.button} />;
}

export function createGoogleIdentityProvider(clientIds: {
  webClientId: string;
  iosClientId: string;
}): IdentityProvider {
  return {
    name: 'google',
    SignInButton,
    requestCredential: async () => {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // The app keeps its own session. Ending the SDK's makes the next sign-in offer the account chooser.
      await GoogleSignin.signOut();
      if (response.data.idToken === null) {
        throw new Error('Google sign-in returned no idToken; webClientId must be of type Web');
      }
      return { provider: 'google', identityToken: response.data.idToken };
    },
  };
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
