import { deleteAccountEndpoint, getAccountEndpoint } from '@crochet/contracts';
import { z } from 'zod';

import type { ServerModule } from '../../ServerModule';
import { getUser } from '../auth/authorization';
import { deleteAccount } from './deleteAccount';

const revocationSchema = z.object({ refreshToken: z.string() });

export const accountModule: ServerModule = {
  registerRoutes(server, { database }) {
    server.route({
      ...getAccountEndpoint,
      config: { access: 'session' },
      handler: (request) => ({ user: getUser(request) }),
    });

    server.route({
      ...deleteAccountEndpoint,
      config: { access: 'session' },
      handler: (request) => deleteAccount(database, getUser(request)),
    });
  },

  createJobHandlers: ({ identityProviders }) => ({
    async revokeAppleToken(payload) {
      if (!identityProviders.apple) {
        throw new Error('Cannot revoke an Apple token: Sign in with Apple is not configured');
      }
      await identityProviders.apple.revokeToken(revocationSchema.parse(payload).refreshToken);
    },
  }),
};
