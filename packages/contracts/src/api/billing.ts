import { z } from 'zod';

import { storeNameSchema } from '../entitlements/tier';
import { userSchema } from './account';
import type { Endpoint } from './Endpoint';

/** The product ids of the Pro plans, by billing period. They are the same in both stores. */
export const PRO_PRODUCT_IDS = { month: 'pro_monthly', year: 'pro_yearly' } as const;
export type BillingPeriod = keyof typeof PRO_PRODUCT_IDS;

/** Paths on the server, which serves the page or redirects to the operator's own. */
export const LEGAL_PAGE_PATHS = { terms: '/legal/terms', privacy: '/legal/privacy' } as const;

/** Apple's signed transaction, with its certificate chain, has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export function isProProduct(productId: string | null | undefined): boolean {
  return Object.values(PRO_PRODUCT_IDS).some((proProductId) => proProductId === productId);
}

export const submitPurchaseEndpoint = {
  method: 'POST',
  url: '/billing/purchases',
  schema: {
    summary: "Validates a purchase with its store, and entitles the session's user",
    body: z.object({
      store: storeNameSchema,
      /** Apple's signed transaction, or Google's purchase token. */
      purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
    }),
    response: { 200: z.object({ user: userSchema }) },
  },
} satisfies Endpoint;

export const storeNotificationEndpoint = {
  method: 'POST',
  url: '/billing/notifications/:store',
  schema: {
    summary: "Receives App Store Server Notifications V2 and Google Play's real-time developer notifications",
    params: z.object({ store: storeNameSchema }),
  },
} satisfies Endpoint;
