import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'com.example.crochet';

const config: ExpoConfig = {
  name: 'Crochet Companion',
  slug: 'crochet',
  scheme: 'crochet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: { package: applicationId, blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'] },
  plugins: ['expo-dev-client', 'expo-font'],
};

export default config;
