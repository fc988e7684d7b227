import { PostHog, type PostHogOptions } from 'posthog-react-native';

import type { Analytics } from '../../services/Monitoring';

/** Turns off every event that the SDK would send by itself. It always fetches the project's remote configuration. */
const OPTIONS: PostHogOptions = {
  captureAppLifecycleEvents: false,
  capturePushNotificationOpened: false,
  capturePushNotificationSubscriptions: false,
  disableGeoip: true,
  disableRemoteFeatureFlags: true,
  disableSurveys: true,
  personProfiles: 'never',
  preloadFeatureFlags: false,
};

/** Returns `null` when this build has no project key. */
export function createPostHogAnalytics(): Analytics | null {
  const projectKey = process.env.EXPO_PUBLIC_POSTHOG_KEY;
  const host = process.env.EXPO_PUBLIC_POSTHOG_HOST;
  if (!projectKey) {
    return null;
  }
  // Created by the first event, so a user whose analytics are off never contacts PostHog.
  let client: PostHog | undefined;
  return {
    trackEvent: ({ name, ...properties }) => {
      // `capture` serializes the whole queue, which must not delay the frame that answers a tap.
      requestIdleCallback(() => {
        client ??= new PostHog(projectKey, { ...OPTIONS, host });
        client.capture(name, properties);
      });
    },
  };
}
