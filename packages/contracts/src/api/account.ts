import { z } from 'zod';

import { entitlementSchema } from '../entitlements/tier';
import type { Endpoint } from './Endpoint';

/** `tier` is the effective tier at the time of the response. */
export const userSchema = entitlementSchema.extend({
  id: z.uuid(),
  /** `null` for an anonymous user, and when the identity provider does not guarantee ownership of an address. */
  email: z.string().nullable(),
  /** An anonymous user holds an entitlement and its AI usage, but no records or files. */
  isAnonymous: z.boolean(),
  isEditor: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const getAccountEndpoint = {
  method: 'GET',
  url: '/account',
  schema: { summary: "Returns the session's user and entitlement", response: { 200: z.object({ user: userSchema }) } },
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'DELETE',
  url: '/account',
  schema: {
    summary: "Deletes the session's user with all records, files and sessions",
    response: {
      200: z.object({
        /** The server has no token to revoke, so the user must remove the app from their Apple Account's settings. */
        needsManualAppleRevocation: z.boolean(),
      }),
    },
  },
} satisfies Endpoint;
