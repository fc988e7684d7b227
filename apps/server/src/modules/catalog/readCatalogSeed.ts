import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Collection } from '@crochet/contracts';

import { ConfigurationError } from '../../settings/ConfigurationError';
import type { CatalogSeed, CompiledPattern } from './CatalogSeed';

export const SEED_DIRECTORY = fileURLToPath(new URL('../../../dist/catalog', import.meta.url));
export const SEED_MANIFEST_PATH = join(SEED_DIRECTORY, 'manifest.json');

/** Paths are relative to SEED_DIRECTORY. */
export interface SeedManifest {
  patterns: { id: string; hash: string; imageKey: string; compiledPath: string; imagePath: string }[];
  collections: Collection[];
}

/** Reads the manifest that `npm run catalog:build` wrote. A pattern's files are read only if it has to be stored. */
export async function readCatalogSeed(): Promise<CatalogSeed> {
  const json = await readFile(SEED_MANIFEST_PATH, 'utf8').catch((error: unknown) => {
    throw ConfigurationError.fromCause('Run "npm run build", or set SEED_CATALOG=false', error);
  });
  const { patterns, collections } = JSON.parse(json) as SeedManifest;
  return {
    collections,
    patterns: patterns.map(({ compiledPath, imagePath, ...entry }) => ({
      ...entry,
      readPattern: async () =>
        JSON.parse(await readFile(join(SEED_DIRECTORY, compiledPath), 'utf8')) as CompiledPattern,
      readImage: () => readFile(join(SEED_DIRECTORY, imagePath)),
    })),
  };
}
