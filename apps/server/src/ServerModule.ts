import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';

import type { Features } from '@crochet/contracts';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { TaskList } from 'graphile-worker';
import type { Transaction } from 'kysely';

import type { Database } from './database/openDatabase';
import type { Tables } from './database/Tables';
import type { SessionLookup } from './modules/auth/createSessionLookup';
import type { ServerDependencies } from './ServerDependencies';

declare module 'fastify' {
  interface FastifyInstance {
    /** For entry points and tests. Modules receive it as a parameter. */
    context: ModuleContext;
  }
}

export type Server = FastifyInstance<HttpServer, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export interface ModuleContext extends ServerDependencies {
  database: Database;
  features: Features;
  findSession: SessionLookup;
  logger: FastifyBaseLogger;
  serverModules: ServerModule[];
}

export interface UserMerge {
  /** A transaction of the system pool that has locked both users. */
  transaction: Transaction<Tables>;
  anonymousUserId: string;
  accountId: string;
}

/** One directory of `modules/`. Exporting it from `modules/index.ts` adds it to the server. */
export interface ServerModule {
  /** Runs in a Fastify scope of its own: hooks and plugins registered here affect no other module. */
  registerRoutes?(server: Server, context: ModuleContext): void | Promise<void>;
  /** Returns this module's entries of `features` in `GET /config`. */
  getFeatures?(dependencies: ServerDependencies): Partial<Features>;
  /** Returns the handlers of the jobs that this module queues with `enqueueJob`. Each must be idempotent. */
  createJobHandlers?(context: ModuleContext): TaskList;
  /** Runs hourly, on one instance. */
  deleteExpiredRows?(context: ModuleContext): Promise<void>;
  /** Moves this module's rows to the account at sign-in. The anonymous user is deleted afterwards. */
  mergeAnonymousUser?(context: ModuleContext, merge: UserMerge): Promise<void>;
}
