import type { Mailer } from '../modules/auth/Mailer';
import type { ServerDependencies } from '../ServerDependencies';
import type { Environment } from '../settings/environment';
import { parseSettings } from '../settings/parseSettings';
import { createAiModels } from './ai/createAiModels';
import { createAppStoreProvider } from './billing/createAppStoreProvider';
import { createGooglePlayProvider } from './billing/createGooglePlayProvider';
import { createAppleIdentityProvider } from './identity/createAppleIdentityProvider';
import { createGoogleIdentityProvider } from './identity/createGoogleIdentityProvider';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { createMediaStorage } from './storage/createMediaStorage';
import { createFfmpegEncoder } from './video/createFfmpegEncoder';

/**
 * Builds the real adapters. Each parses its own variables from `environment` and opens no connection until used.
 * A caller that passes `mailer` needs no SMTP variables.
 */
export function createReleaseDependencies(environment: Environment, mailer?: Mailer): ServerDependencies {
  return {
    settings: parseSettings(environment),
    clock: { now: () => new Date() },
    mailer: mailer ?? createSmtpMailer(environment),
    mediaStorage: createMediaStorage(environment),
    aiModels: createAiModels(environment),
    videoEncoder: createFfmpegEncoder(environment),
    subscriptionProviders: {
      appStore: createAppStoreProvider(environment),
      googlePlay: createGooglePlayProvider(environment),
    },
    identityProviders: {
      apple: createAppleIdentityProvider(environment),
      google: createGoogleIdentityProvider(environment),
    },
  };
}
