import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { type Environment, parseEnvironment } from '../../settings/environment';
import { parseConfiguredFile } from '../../settings/parseConfiguredFile';
import { parseSettings } from '../../settings/parseSettings';
import { GOOGLE_ISSUERS, GOOGLE_KEY_SET_URL } from '../identity/createGoogleIdentityProvider';
import { createTokenVerifier } from '../identity/createTokenVerifier';
import { GooglePlayProvider } from './GooglePlayProvider';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;

const variablesSchema = z.object({
  APPLICATION_ID: z.string(),
  GOOGLE_PLAY_KEY_FILE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});
const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

type ConnectionOptions = Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> & { keySetUrl?: string };

export function createGooglePlayProvider(
  environment: Environment,
  { keySetUrl = GOOGLE_KEY_SET_URL, ...clientOptions }: ConnectionOptions = {},
): GooglePlayProvider | undefined {
  if (environment.GOOGLE_PLAY_KEY_FILE === undefined && environment.GOOGLE_PLAY_PUSH_EMAIL === undefined) {
    return undefined;
  }
  const variables = parseEnvironment(variablesSchema, environment);
  const key = parseConfiguredFile('GOOGLE_PLAY_KEY_FILE', variables.GOOGLE_PLAY_KEY_FILE, (content) =>
    serviceAccountKeySchema.parse(JSON.parse(content.toString())),
  );
  const client = androidpublisher({
    version: 'v3',
    auth: new auth.JWT({ email: key.client_email, key: key.private_key, scopes: ANDROID_PUBLISHER_SCOPE }),
    // The app and the job queue retry.
    retry: false,
    timeout: REQUEST_TIMEOUT_MS,
    ...clientOptions,
  });
  return new GooglePlayProvider({
    purchases: client.purchases,
    packageName: variables.APPLICATION_ID,
    pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
    verifyPushToken: createTokenVerifier({
      keySetUrl,
      issuer: GOOGLE_ISSUERS,
      // Pub/Sub's default audience is the push endpoint's URL.
      audience: [`${parseSettings(environment).publicUrl}/billing/notifications/googlePlay`],
    }),
  });
}
