import { getAiUsageEndpoint } from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';
import { addDays } from '../../time';
import { getUser } from '../auth/authorization';
import { registerAnswerRoutes } from './answers/registerAnswerRoutes';
import { registerPatternRoutes } from './patterns/registerPatternRoutes';
import { registerReportRoutes } from './registerReportRoutes';
import { getAiUsage } from './usage/aiCredits';

const RESULT_RETENTION_DAYS = 7;
/** Longer than any month, so that no use of the current one is deleted. */
const USE_RETENTION_DAYS = 35;

export const aiModule: ServerModule = {
  getFeatures: ({ aiModels }) => ({
    aiText: aiModels !== undefined,
    aiImages: aiModels?.generateImage !== undefined,
    aiTranscription: aiModels?.transcribeAudio !== undefined,
  }),

  registerRoutes(server, context) {
    server.route({
      ...getAiUsageEndpoint,
      config: { access: 'session' },
      handler: (request) => getAiUsage(context, getUser(request).id),
    });
    registerPatternRoutes(server, context);
    registerAnswerRoutes(server, context);
    registerReportRoutes(server, context);
  },

  async deleteExpiredRows({ database, clock }) {
    const now = clock.now();
    await database.system.deleteFrom('ai_uses').where('reserved_at', '<', addDays(now, -USE_RETENTION_DAYS)).execute();
    await database.system
      .updateTable('ai_uses')
      .set({ result: null })
      .where('result', 'is not', null)
      .where('reserved_at', '<', addDays(now, -RESULT_RETENTION_DAYS))
      .execute();
  },

  async mergeAnonymousUser(_context, { transaction, anonymousUserId, accountId }) {
    const accountRequestIds = transaction.selectFrom('ai_uses').select('request_id').where('owner_id', '=', accountId);
    await transaction
      .updateTable('ai_uses')
      .set({ owner_id: accountId })
      .where('owner_id', '=', anonymousUserId)
      .where('request_id', 'not in', accountRequestIds)
      .execute();
    await transaction
      .updateTable('ai_reports')
      .set({ owner_id: accountId })
      .where('owner_id', '=', anonymousUserId)
      .execute();
  },
};
