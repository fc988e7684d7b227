import { Platform } from 'react-native';

import type { IdentityProvider } from '../services/IdentityProvider';
import { appleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider } from './createGoogleIdentityProvider';

/** Returns the providers that this platform supports and this build is configured for. */
export function createIdentityProviders(): IdentityProvider[] {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return [
    ...(Platform.OS === 'ios' ? [appleIdentityProvider] : []),
    ...(webClientId && iosClientId ? [createGoogleIdentityProvider({ webClientId, iosClientId })] : []),
  ];
}
