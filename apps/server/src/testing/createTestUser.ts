import { createUserSession, type UserOptions } from '@crochet/dev-server/createUserSession';
import type { InjectOptions } from 'fastify';

import type { Server } from '../ServerModule';

export function createBearerHeaders(accessToken: string) {
  return { authorization: `Bearer ${accessToken}` };
}

/** Returns a signed-in user. Its `inject` is `server.inject` with the bearer token. */
export async function createTestUser(server: Server, options?: UserOptions) {
  const { user, accessToken } = await createUserSession(server.context, options);
  const headers = createBearerHeaders(accessToken);
  return {
    ...user,
    headers,
    inject: (request: InjectOptions) => server.inject({ ...request, headers: { ...headers, ...request.headers } }),
  };
}
