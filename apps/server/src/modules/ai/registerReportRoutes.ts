import { createAiReportEndpoint, deleteAiReportEndpoint, listAiReportsEndpoint } from '@crochet/contracts';

import type { ModuleContext, Server } from '../../ServerModule';
import { getUser } from '../auth/authorization';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../rateLimits/enforceRateLimit';

const REPORTS_PER_NETWORK: RateLimit = { name: 'aiReportsPerNetwork', maxRequestCount: 30, windowSeconds: 3600 };
const MAX_LISTED_REPORT_COUNT = 500;

export function registerReportRoutes(server: Server, context: ModuleContext): void {
  const { database, clock } = context;

  server.route({
    ...createAiReportEndpoint,
    config: { access: 'session' },
    handler: async (request, reply) => {
      await enforceRateLimit(context, REPORTS_PER_NETWORK, getClientNetwork(request));
      await database.runAsUser(getUser(request).id, (transaction) =>
        transaction
          .insertInto('ai_reports')
          .values({ ...request.body, created_at: clock.now() })
          .execute(),
      );
      return reply.status(204).send();
    },
  });

  server.route({
    ...listAiReportsEndpoint,
    config: { access: 'editor' },
    handler: async () => {
      const rows = await database.system
        .selectFrom('ai_reports')
        .select(['id', 'tool', 'reason', 'answer', 'created_at as createdAt'])
        .orderBy('created_at', 'desc')
        .limit(MAX_LISTED_REPORT_COUNT)
        .execute();
      return { reports: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
    },
  });

  server.route({
    ...deleteAiReportEndpoint,
    config: { access: 'editor' },
    handler: async ({ params }, reply) => {
      await database.system.deleteFrom('ai_reports').where('id', '=', params.id).execute();
      return reply.status(204).send();
    },
  });
}
