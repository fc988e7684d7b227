import { storeNotificationEndpoint, submitPurchaseEndpoint } from '@crochet/contracts';

import { enqueueJob } from '../../jobs/enqueueJob';
import type { ServerModule } from '../../ServerModule';
import { getUser } from '../auth/authorization';
import { enforceRateLimit, type RateLimit } from '../rateLimits/enforceRateLimit';
import { refreshSubscription, requireProvider } from './refreshSubscription';
import { submitPurchase } from './submitPurchase';
import { subscriptionKeySchema } from './subscriptionKey';
import { updateEntitlement } from './updateEntitlement';

/** Each submission uses the store's API quota. */
const PURCHASES_PER_USER: RateLimit = { name: 'purchasesPerUser', maxRequestCount: 30, windowSeconds: 300 };

export const billingModule: ServerModule = {
  getFeatures: ({ subscriptionProviders }) => ({
    appStorePurchases: subscriptionProviders.appStore !== undefined,
    googlePlayPurchases: subscriptionProviders.googlePlay !== undefined,
  }),

  registerRoutes(server, context) {
    server.route({
      ...submitPurchaseEndpoint,
      config: { access: 'session' },
      handler: async (request) => {
        const userId = getUser(request).id;
        await enforceRateLimit(context, PURCHASES_PER_USER, userId);
        return { user: await submitPurchase(context, userId, request.body) };
      },
    });

    server.route({
      ...storeNotificationEndpoint,
      config: { access: 'public' },
      handler: async ({ params: { store }, body, headers: { authorization } }, reply) => {
        const id = await requireProvider(context, store).verifyNotification({ body, authorization });
        if (id !== undefined) {
          // A job responds within the store's deadline, and outlasts an outage of the store's API.
          await enqueueJob(context.database.system, { name: 'refreshSubscription', payload: { store, id } });
        }
        return reply.status(204).send();
      },
    });
  },

  createJobHandlers: (context) => ({
    refreshSubscription: async (payload) => {
      await refreshSubscription(context, subscriptionKeySchema.parse(payload));
    },
    acknowledgeSubscription: async (payload) => {
      const { store, id } = subscriptionKeySchema.parse(payload);
      await requireProvider(context, store).acknowledgeSubscription?.(id);
    },
  }),

  async mergeAnonymousUser(_context, { transaction, anonymousUserId, accountId }) {
    const { numUpdatedRows } = await transaction
      .updateTable('subscriptions')
      .set({ owner_id: accountId })
      .where('owner_id', '=', anonymousUserId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await updateEntitlement(transaction, accountId);
    }
  },
};
