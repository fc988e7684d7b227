import { createServer } from '@crochet/server/createServer';
import { grantEditorRole } from '@crochet/server/modules/admin/editorRole';
import { seedCatalogFromBuild } from '@crochet/server/modules/catalog/seedCatalogFromBuild';
import { runCommand } from '@crochet/server/process/runCommand';
import { startListening } from '@crochet/server/process/startListening';

import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing } from './databases';

await runCommand(async (environment) => {
  const dependencies = createDevDependencies(environment);
  await createDatabaseIfMissing(dependencies.settings.databaseUrl);
  const server = await createServer(dependencies);
  await seedCatalogFromBuild(server.context);
  await grantEditorRole(server.context.database.system, 'editor@example.com');
  await startListening(server, dependencies.settings);
  console.log(`Listening at ${dependencies.settings.publicUrl}`);
});
