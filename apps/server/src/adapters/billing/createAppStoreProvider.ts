import { createPrivateKey, X509Certificate } from 'node:crypto';

import {
  AppStoreServerAPIClient,
  Environment as AppleEnvironment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { commaSeparatedSchema, type Environment, parseEnvironment } from '../../settings/environment';
import { parseConfiguredFile } from '../../settings/parseConfiguredFile';
import { AppStoreProvider } from './AppStoreProvider';

/**
 * App Review buys in Sandbox against the production server. Apple's two local environments must never be added: the
 * library does not verify their signatures.
 */
const APPLE_ENVIRONMENTS = [AppleEnvironment.PRODUCTION, AppleEnvironment.SANDBOX];

const variablesSchema = z.object({
  APPLICATION_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILES: commaSeparatedSchema,
});

export function createAppStoreProvider(
  environment: Environment,
  { ApiClient = AppStoreServerAPIClient, enableOnlineChecks = true } = {},
): AppStoreProvider | undefined {
  if (environment.APP_STORE_KEY_ID === undefined && environment.APP_STORE_KEY_FILE === undefined) {
    return undefined;
  }
  const variables = parseEnvironment(variablesSchema, environment);
  const bundleId = variables.APPLICATION_ID;
  const signingKey = parseConfiguredFile('APP_STORE_KEY_FILE', variables.APP_STORE_KEY_FILE, (content) =>
    createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString(),
  );
  const roots = variables.APP_STORE_ROOT_CERTIFICATE_FILES.map((path) =>
    parseConfiguredFile('APP_STORE_ROOT_CERTIFICATE_FILES', path, (content) => new X509Certificate(content).raw),
  );
  return new AppStoreProvider(
    APPLE_ENVIRONMENTS.map((name) => ({
      name,
      verifier: new SignedDataVerifier(roots, enableOnlineChecks, name, bundleId, variables.APP_STORE_APP_ID),
      client: new ApiClient(signingKey, variables.APP_STORE_KEY_ID, variables.APP_STORE_ISSUER_ID, bundleId, name),
    })),
  );
}
