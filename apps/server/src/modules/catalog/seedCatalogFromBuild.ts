import type { ModuleContext } from '../../ServerModule';
import { readCatalogSeed } from './readCatalogSeed';
import { seedCatalog } from './seedCatalog';

/** The start-up step of an entry point. */
export async function seedCatalogFromBuild(context: ModuleContext): Promise<void> {
  if (context.settings.shouldSeedCatalog) {
    await seedCatalog(context, await readCatalogSeed());
  }
}
