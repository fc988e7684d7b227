import { z } from 'zod';

/** How long a device that cannot reach the server assumes that a paid subscription has renewed. */
const OFFLINE_GRACE_DAYS = 7;
const MS_PER_DAY = 86_400_000;

const tierSchema = z.enum(['free', 'trial', 'pro']);
export type Tier = z.infer<typeof tierSchema>;

export const storeNameSchema = z.enum(['appStore', 'googlePlay']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** With `paymentFailed`, `proExpiresAt` is the end of the store's grace period. */
const renewalSchema = z.enum(['automatic', 'cancelled', 'paymentFailed']);
export type Renewal = z.infer<typeof renewalSchema>;

/** Only the server writes these fields. */
export const entitlementSchema = z.object({
  tier: tierSchema,
  /** `null` with tier `pro` means no expiry. */
  proExpiresAt: z.iso.datetime().nullable(),
  /** The store subscription that `proExpiresAt` comes from. */
  subscription: z.object({ store: storeNameSchema, renewal: renewalSchema }).optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns the tier that applies at `time`, in epoch milliseconds. Every other rule takes this tier. */
export function getEffectiveTier({ tier, proExpiresAt }: Entitlement, time: number): Tier {
  const isCurrent = proExpiresAt === null ? tier === 'pro' : time < Date.parse(proExpiresAt);
  return isCurrent ? tier : 'free';
}

/**
 * Like `getEffectiveTier`, for the device's copy of an entitlement. The server reports an expired subscription as
 * `free`, so an expired `pro` is a copy from before the renewal date, and gets the grace period. A trial and a
 * cancelled subscription get none.
 */
export function getCachedTier(entitlement: Entitlement, time: number): Tier {
  const canHaveRenewed = entitlement.tier === 'pro' && entitlement.subscription?.renewal !== 'cancelled';
  const graceMs = canHaveRenewed ? OFFLINE_GRACE_DAYS * MS_PER_DAY : 0;
  return getEffectiveTier(entitlement, time - graceMs);
}

export function hasProAccess(tier: Tier): boolean {
  return tier !== 'free';
}
