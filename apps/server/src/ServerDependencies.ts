import type { AiModels } from './modules/ai/AiModels';
import type { AppleIdentityProvider, IdentityProvider } from './modules/auth/IdentityProvider';
import type { Mailer } from './modules/auth/Mailer';
import type { SubscriptionProvider } from './modules/billing/SubscriptionProvider';
import type { MediaStorage } from './modules/media/MediaStorage';
import type { VideoEncoder } from './modules/timelapse/VideoEncoder';
import type { Settings } from './settings/parseSettings';

/** Everything that an entry point hands to `createServer`. A provider that is not configured is `undefined`. */
export interface ServerDependencies {
  settings: Settings;
  clock: { now(): Date };
  mailer: Mailer;
  mediaStorage: MediaStorage;
  aiModels?: AiModels;
  videoEncoder?: VideoEncoder;
  subscriptionProviders: { appStore?: SubscriptionProvider; googlePlay?: SubscriptionProvider };
  identityProviders: { apple?: AppleIdentityProvider; google?: IdentityProvider };
}
