import {
  createAnonymousSessionEndpoint,
  createNonceEndpoint,
  exchangeIdentityTokenEndpoint,
  inspectMagicLinkEndpoint,
  sendMagicLinkEndpoint,
  signOutEndpoint,
  verifyMagicLinkEndpoint,
} from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';
import { addDays } from '../../time';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../rateLimits/enforceRateLimit';
import { findOptionalUser, getAccessToken } from './authorization';
import { createNonce, signInWithIdentityToken } from './identityTokens';
import { inspectMagicLink, MAGIC_LINK_LIFETIME_MINUTES, sendMagicLink, signInWithMagicLink } from './magicLinks';
import { createAnonymousSession, revokeSession } from './sessions';

// The limits per network are high because a mobile carrier puts many users behind one IP address.
const LINKS_PER_EMAIL: RateLimit = { name: 'linksPerEmail', maxRequestCount: 5, windowSeconds: 900 };
const LINKS_PER_NETWORK: RateLimit = { name: 'linksPerNetwork', maxRequestCount: 100, windowSeconds: 900 };
const NONCES_PER_NETWORK: RateLimit = { name: 'noncesPerNetwork', maxRequestCount: 100, windowSeconds: 900 };
const SESSIONS_PER_NETWORK: RateLimit = { name: 'sessionsPerNetwork', maxRequestCount: 60, windowSeconds: 3600 };

/** An expired session is kept this long, so that a rarely used device still receives account_deleted. */
const EXPIRED_SESSION_RETENTION_DAYS = 365;

export const authModule: ServerModule = {
  registerRoutes(server, context) {
    server.route({
      ...sendMagicLinkEndpoint,
      config: { access: 'public' },
      handler: async (request) => {
        const { email, target } = request.body;
        await enforceRateLimit(context, LINKS_PER_NETWORK, getClientNetwork(request));
        await enforceRateLimit(context, LINKS_PER_EMAIL, email);
        await sendMagicLink(context, email, target);
        return { expiresInMinutes: MAGIC_LINK_LIFETIME_MINUTES };
      },
    });

    server.route({
      ...inspectMagicLinkEndpoint,
      config: { access: 'public' },
      handler: (request) => inspectMagicLink(context, request.body.code),
    });

    server.route({
      ...verifyMagicLinkEndpoint,
      config: { access: 'public' },
      handler: async (request) =>
        signInWithMagicLink(context, request.body.code, await findOptionalUser(context, request)),
    });

    server.route({
      ...createNonceEndpoint,
      config: { access: 'public' },
      handler: async (request) => {
        await enforceRateLimit(context, NONCES_PER_NETWORK, getClientNetwork(request));
        return { nonce: await createNonce(context) };
      },
    });

    server.route({
      ...exchangeIdentityTokenEndpoint,
      config: { access: 'public' },
      handler: async (request) =>
        signInWithIdentityToken(context, request.body, await findOptionalUser(context, request)),
    });

    server.route({
      ...createAnonymousSessionEndpoint,
      config: { access: 'public' },
      handler: async (request) => {
        await enforceRateLimit(context, SESSIONS_PER_NETWORK, getClientNetwork(request));
        return createAnonymousSession(context);
      },
    });

    server.route({
      ...signOutEndpoint,
      config: { access: 'session' },
      handler: async (request, reply) => {
        await revokeSession(context, getAccessToken(request));
        return reply.status(204).send();
      },
    });
  },

  getFeatures: ({ identityProviders }) => ({
    appleSignIn: identityProviders.apple !== undefined,
    googleSignIn: identityProviders.google !== undefined,
  }),

  async deleteExpiredRows({ database: { system }, clock }) {
    const now = clock.now();
    await system.deleteFrom('magic_links').where('expires_at', '<=', now).execute();
    await system.deleteFrom('nonces').where('expires_at', '<=', now).execute();
    await system
      .deleteFrom('sessions')
      .where('expires_at', '<=', addDays(now, -EXPIRED_SESSION_RETENTION_DAYS))
      .execute();
    await system
      .deleteFrom('users')
      .where('is_anonymous', '=', true)
      .where((builder) =>
        builder.not(
          builder.exists(builder.selectFrom('sessions').select('owner_id').whereRef('owner_id', '=', 'users.id')),
        ),
      )
      .execute();
  },
};
