import { ApiError, DEFAULT_REMOTE_CONFIG, type Features } from '@crochet/contracts';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { fastify } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { openDatabase } from './database/openDatabase';
import { closeIdleConnectionsAtShutdown } from './http/closeIdleConnectionsAtShutdown';
import { registerOpenApi } from './http/registerOpenApi';
import { RequestLogController } from './http/RequestLogController';
import { sendError } from './http/sendError';
import { startJobRunner } from './jobs/startJobRunner';
import * as modulesByName from './modules';
import { registerAuthorization } from './modules/auth/authorization';
import { createSessionLookup } from './modules/auth/createSessionLookup';
import type { ServerDependencies } from './ServerDependencies';
import type { ModuleContext, Server, ServerModule } from './ServerModule';
import type { Settings } from './settings/parseSettings';

const REQUEST_BODY_TIMEOUT_MS = 300_000;
const SERVER_MODULES: ServerModule[] = Object.values(modulesByName);

/** Returns a server on a migrated database, not yet listening. `close()` releases everything that it opened. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const server = await createHttpServer(dependencies.settings);
  const database = await openDatabase(dependencies.settings, server.log);
  const context: ModuleContext = {
    ...dependencies,
    database,
    features: collectFeatures(dependencies),
    findSession: createSessionLookup(database),
    logger: server.log,
    serverModules: SERVER_MODULES,
  };
  server.decorate('context', context);

  const jobRunner = startJobRunner(context);
  // A slow request can outlast the shutdown timeout, and a job that the exit interrupts stays locked for hours.
  server.addHook('preClose', (done) => {
    void jobRunner.stop();
    done();
  });
  server.addHook('onClose', async () => {
    await jobRunner.stop();
    await database.close();
  });

  registerAuthorization(server, context);
  await registerOpenApi(server);
  for (const serverModule of SERVER_MODULES) {
    await server.register(async (scope: Server) => serverModule.registerRoutes?.(scope, context));
  }
  return server;
}

async function createHttpServer(settings: Settings): Promise<Server> {
  const server = fastify({
    logger: { level: settings.logLevel },
    logController: new RequestLogController(),
    trustProxy: settings.trustedProxies,
    requestTimeout: REQUEST_BODY_TIMEOUT_MS,
    // A request on an open connection is still served during shutdown, so a rolling restart fails none.
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `No route matches ${method} ${url}`);
  });
  closeIdleConnectionsAtShutdown(server);
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    // A phone's HTTP cache would keep the user's data on disk after sign-out. Public files set their own value.
    reply.header('cache-control', 'no-store');
    done();
  });
  await server.register(multipart);
  if (settings.corsOrigin !== undefined) {
    await server.register(cors, { origin: settings.corsOrigin, methods: '*' });
  }
  return server;
}

function collectFeatures(dependencies: ServerDependencies): Features {
  return SERVER_MODULES.reduce(
    (features, serverModule) => ({ ...features, ...serverModule.getFeatures?.(dependencies) }),
    DEFAULT_REMOTE_CONFIG.features,
  );
}
