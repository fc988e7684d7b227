import { storeNameSchema } from '@crochet/contracts';
import { z } from 'zod';

/** Identifies a subscription. It is also the payload of this module's jobs. */
export const subscriptionKeySchema = z.object({ store: storeNameSchema, id: z.string() });
export type SubscriptionKey = z.infer<typeof subscriptionKeySchema>;
