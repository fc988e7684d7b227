import { MAX_PUSH_BYTES, pullRecordsEndpoint, pushRecordsEndpoint } from '@crochet/contracts';
import { sql } from 'kysely';

import type { ModuleContext, ServerModule } from '../../ServerModule';
import { addDays } from '../../time';
import { authorizeRequest, getUser } from '../auth/authorization';
import { ChangeNotifier } from './ChangeNotifier';
import { clearExpiredRecords } from './clearExpiredRecords';
import { createPushCommitter } from './createPushCommitter';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

const CLAMPED_WRITE_RETENTION_DAYS = 365;
const MAX_CLAMPED_WRITES_PER_USER = 10_000;

export const syncModule: ServerModule = {
  registerRoutes(server, context) {
    const commitPush = createPushCommitter(context);
    const notifier = new ChangeNotifier(context);
    server.addHook('onReady', () => notifier.start());
    server.addHook('preClose', () => notifier.stop());

    server.route({
      ...pushRecordsEndpoint,
      config: { access: 'account' },
      bodyLimit: MAX_PUSH_BYTES,
      handler: async (request) => {
        const userId = getUser(request).id;
        const results = await pushRecords(commitPush, {
          userId,
          candidates: request.body.records,
          now: context.clock.now(),
        });
        // Also after a replay: the first attempt may have ended between its commit and its notification.
        notifier.publishChange(userId);
        return { results };
      },
    });

    server.route({
      ...pullRecordsEndpoint,
      config: { access: 'account' },
      handler: async (request, reply) => {
        const userId = getUser(request).id;
        const { waitSeconds, ...position } = request.query;
        const subscription = new AbortController();
        reply.raw.once('close', () => subscription.abort());
        // Subscribing precedes the first query, so that a push between the two is not missed.
        const nextChange = notifier.waitForChange(userId, waitSeconds * 1000, subscription.signal);

        const page = await pullRecords(context.database, userId, position);
        const hasEpochChanged = position.syncEpoch !== undefined && position.syncEpoch !== page.syncEpoch;
        if (waitSeconds === 0 || page.records.length > 0 || hasEpochChanged) {
          return page;
        }
        await nextChange;
        await authorizeRequest(context, request);
        return pullRecords(context.database, userId, position);
      },
    });
  },

  async deleteExpiredRows(context) {
    await deleteOldClampedWrites(context);
    await clearExpiredRecords(context);
  },
};

async function deleteOldClampedWrites({ database, clock }: ModuleContext): Promise<void> {
  const cutoff = addDays(clock.now(), -CLAMPED_WRITE_RETENTION_DAYS);
  await sql`
    DELETE FROM clamped_writes WHERE (owner_id, write_hash) IN (
      SELECT owner_id, write_hash
      FROM (SELECT *, row_number() OVER (PARTITION BY owner_id ORDER BY received_at DESC) FROM clamped_writes) AS ranked
      WHERE received_at < ${cutoff} OR row_number > ${MAX_CLAMPED_WRITES_PER_USER})
  `.execute(database.system);
}
