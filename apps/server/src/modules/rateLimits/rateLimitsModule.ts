import type { ServerModule } from '../../ServerModule';

export const rateLimitsModule: ServerModule = {
  async deleteExpiredRows({ database, clock }) {
    await database.system.deleteFrom('rate_limits').where('expires_at', '<=', clock.now()).execute();
  },
};
