import { createUserSession, type UserOptions } from '@crochet/dev-server/createUserSession';
import { createDevDependencies } from '@crochet/dev-server/createDevDependencies';
import { FakeAiModels, type ModelKind } from '@crochet/dev-server/fakes/FakeAiModels';
import { FakeIdentityProvider } from '@crochet/dev-server/fakes/FakeIdentityProvider';
import { FakeMailer } from '@crochet/dev-server/fakes/FakeMailer';
import { createServer } from '@crochet/server/createServer';
import { seedCatalogFromBuild } from '@crochet/server/modules/catalog/seedCatalogFromBuild';
import type { Environment } from '@crochet/server/settings/environment';

/**
 * Runs in the host process: the real server with the dev server's fakes and those below. A test calls the returned
 * `controls` through `server.call`, so their arguments and results must be JSON.
 */
export async function startInstance(environment: Environment) {
  const mailer = new FakeMailer();
  const aiModels = new FakeAiModels();
  const server = await createServer({
    ...createDevDependencies(environment),
    mailer,
    aiModels,
    identityProviders: { apple: new FakeIdentityProvider(), google: new FakeIdentityProvider() },
  });
  const { context } = server;

  const controls = {
    createSession: (options?: UserOptions) => createUserSession(context, options),
    getMagicLink: (email: string) => mailer.getMagicLink(email),
    setUnavailableAiModels: (kinds: ModelKind[]) => {
      aiModels.unavailableKinds = kinds;
    },
    seedCatalog: () => seedCatalogFromBuild(context),
    runSql: async (statement: string, values?: unknown[]) =>
      (await context.database.systemPool.query(statement, values)).rows,
  };

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, controls, close: () => server.close() };
}

export type Controls = Awaited<ReturnType<typeof startInstance>>['controls'];
