import { Linking } from 'react-native';

import type { Links } from '../services/Links';

export const nativeLinks: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
