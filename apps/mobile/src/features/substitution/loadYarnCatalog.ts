import type { CatalogYarn } from '@crochet/calculators';

/** Metro evaluates the table at the first call, and not when the app starts. */
export function loadYarnCatalog(): readonly CatalogYarn[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import is evaluated at start-up.
  return require('@crochet/calculators/yarns.json') as CatalogYarn[];
}
