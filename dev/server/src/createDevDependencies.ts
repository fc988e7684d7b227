import { createReleaseDependencies } from '@crochet/server/adapters/createReleaseDependencies';
import type { ServerDependencies } from '@crochet/server/ServerDependencies';
import type { Environment } from '@crochet/server/settings/environment';

import { DEFAULT_DATABASE_URL } from './databases';
import { consoleMailer } from './fakes/consoleMailer';
import { FakeAiModels } from './fakes/FakeAiModels';
import { FakeSubscriptionProvider } from './fakes/FakeSubscriptionProvider';

/** Returns the release dependencies with local defaults, and a fake for each provider that is not configured. */
export function createDevDependencies(environment: Environment): ServerDependencies {
  const devEnvironment = {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT ?? 3000}`,
    CORS_ORIGIN: '*',
    LOG_LEVEL: 'warn',
    MEDIA_DIRECTORY: '.data/media',
    ...environment,
  };
  const mailer = environment.SMTP_URL === undefined ? consoleMailer : undefined;
  const dependencies = createReleaseDependencies(devEnvironment, mailer);
  const { appStore = new FakeSubscriptionProvider(), googlePlay } = dependencies.subscriptionProviders;
  return {
    ...dependencies,
    aiModels: dependencies.aiModels ?? new FakeAiModels(),
    subscriptionProviders: { appStore, googlePlay },
  };
}
