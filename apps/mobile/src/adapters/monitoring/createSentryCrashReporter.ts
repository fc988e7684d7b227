import { captureException, close, init, type ReactNativeOptions } from '@sentry/react-native';

import type { CrashReporter } from '../../services/Monitoring';
import { redactErrorEvent } from './redactErrorEvent';

const OPTIONS: ReactNativeOptions = {
  beforeSend: redactErrorEvent,
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  enableAutoSessionTracking: false,
  // Events of the native SDKs bypass `beforeSend`. The stores' consoles report native crashes and hangs instead.
  enableAppHangTracking: false,
  enableNativeCrashHandling: false,
  enableWatchdogTerminationTracking: false,
};

/** Returns `null` when this build has no DSN. */
export function createSentryCrashReporter(): CrashReporter | null {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) {
    return null;
  }
  return {
    startReporting: () => {
      init({ ...OPTIONS, dsn });
      return () => void close();
    },
    reportError: (error) => void captureException(error),
  };
}
