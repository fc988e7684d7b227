import { z } from 'zod';

import type { Endpoint } from './Endpoint';

const freeLimitsSchema = z.object({
  activeProjects: z.int().nonnegative(),
  /** Per AI tool and UTC calendar month. */
  aiUsesPerMonth: z.int().nonnegative(),
});
export type FreeLimits = z.infer<typeof freeLimitsSchema>;

/** Features that need a provider or a program. Each is `false` on a server that lacks it. */
const featuresSchema = z.object({
  appleSignIn: z.boolean(),
  googleSignIn: z.boolean(),
  aiText: z.boolean(),
  aiImages: z.boolean(),
  aiTranscription: z.boolean(),
  appStorePurchases: z.boolean(),
  googlePlayPurchases: z.boolean(),
  timelapseExport: z.boolean(),
});
export type Features = z.infer<typeof featuresSchema>;

export const remoteConfigSchema = z.object({ freeLimits: freeLimitsSchema, features: featuresSchema });
export type RemoteConfig = z.infer<typeof remoteConfigSchema>;

/** The values of a server with no optional settings, and of an app that has never reached its server. */
export const DEFAULT_REMOTE_CONFIG: RemoteConfig = {
  freeLimits: { activeProjects: 2, aiUsesPerMonth: 3 },
  features: {
    appleSignIn: false,
    googleSignIn: false,
    aiText: false,
    aiImages: false,
    aiTranscription: false,
    appStorePurchases: false,
    googlePlayPurchases: false,
    timelapseExport: false,
  },
};

export const getConfigEndpoint = {
  method: 'GET',
  url: '/config',
  schema: { summary: 'Returns the free limits and the available features', response: { 200: remoteConfigSchema } },
} satisfies Endpoint;
