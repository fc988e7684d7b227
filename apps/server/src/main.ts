import { createReleaseDependencies } from './adapters/createReleaseDependencies';
import { createServer } from './createServer';
import { seedCatalogFromBuild } from './modules/catalog/seedCatalogFromBuild';
import { runCommand } from './process/runCommand';
import { startListening } from './process/startListening';

await runCommand(async (environment) => {
  const dependencies = createReleaseDependencies(environment);
  const server = await createServer(dependencies);
  await seedCatalogFromBuild(server.context);
  await startListening(server, dependencies.settings);
});
