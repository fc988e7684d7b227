import { ApiError, type User } from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

import type { ModuleContext, Server } from '../../ServerModule';
import { verifySession } from './sessions';

const BEARER_TOKEN = /^Bearer +(\S+)$/i;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every route. `session` admits anonymous users; `account` does not. */
    access?: 'public' | 'session' | 'account' | 'editor';
  }
  interface FastifyRequest {
    user: User | null;
  }
}

/** Enforces `config.access` before the body is read. Registering a route without it throws. */
export function registerAuthorization(server: Server, context: ModuleContext): void {
  server.decorateRequest('user', null);
  server.addHook('onRoute', ({ url, config }) => {
    if (config?.access === undefined) {
      throw new Error(`Route ${url} must declare config.access`);
    }
  });
  server.addHook('onRequest', async (request) => {
    if (!request.is404 && request.routeOptions.config.access !== 'public') {
      request.user = await authorizeRequest(context, request);
    }
  });
}

/** Called again by a route that has waited, since the session may have ended meanwhile. */
export async function authorizeRequest(context: ModuleContext, request: FastifyRequest): Promise<User> {
  const { access } = request.routeOptions.config;
  const user = await verifySession(context, getAccessToken(request));
  if (access === 'editor' && !user.isEditor) {
    throw new ApiError('editor_required', 'This route requires the editor role');
  }
  if (access === 'account' && user.isAnonymous) {
    throw new ApiError('account_required', 'This route is not available to an anonymous session');
  }
  return user;
}

/** Returns the user of a route whose access is not `public`. */
export function getUser(request: FastifyRequest): User {
  if (!request.user) {
    throw new Error(`getUser was called on the public route ${request.url}; use findOptionalUser`);
  }
  return request.user;
}

/** For a public route: returns the user if the request has a valid bearer token. */
export async function findOptionalUser(context: ModuleContext, request: FastifyRequest): Promise<User | undefined> {
  try {
    return await verifySession(context, getAccessToken(request));
  } catch (error) {
    if (error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}

export function getAccessToken(request: FastifyRequest): string {
  const accessToken = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
  if (accessToken === undefined) {
    throw new ApiError('unauthenticated', 'The Authorization header must be "Bearer ACCESS_TOKEN"');
  }
  return accessToken;
}
