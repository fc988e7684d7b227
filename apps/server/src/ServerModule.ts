import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';

import type { Features } from '@crochet/contracts';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from './database/openDatabase';
import type { ServerDependencies } from './ServerDependencies';

declare module 'fastify' {
  interface FastifyInstance {
    /** For entry points and tests. Modules take it from their ModuleContext. */
    database: Database;
  }
}

export type Server = FastifyInstance<HttpServer, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export interface ModuleContext extends ServerDependencies {
  database: Database;
  features: Features;
}

/** One directory of `modules/`. Exporting it from `modules/index.ts` adds it to the server. */
export interface ServerModule {
  /** Runs in a Fastify scope of its own: hooks and plugins registered here affect no other module. */
  registerRoutes(server: Server, context: ModuleContext): void | Promise<void>;
  /** Returns this module's entries of `features` in `GET /config`. */
  getFeatures?(dependencies: ServerDependencies): Partial<Features>;
}
