// `npm run build [-- TARGET...]`: regenerates each git-ignored output whose inputs have changed.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { hashFiles } from './hashFiles';
import { PACKAGE_INPUTS, ROOT_DIRECTORY } from './paths';

interface Target {
  inputs: string[];
  outputDirectories: string[];
  /** Imports its code itself, since that takes longer than finding the target current. */
  build: () => Promise<unknown>;
}

const TARGETS: Record<string, Target> = {
  catalog: {
    inputs: [
      ...PACKAGE_INPUTS,
      'content/collections',
      'content/patterns',
      'scripts/build',
      'apps/server/src/modules/catalog',
    ],
    outputDirectories: ['apps/mobile/catalog', 'apps/server/dist/catalog'],
    build: async () => (await import('./buildCatalog')).buildCatalog(),
  },
  admin: {
    inputs: [...PACKAGE_INPUTS, 'apps/admin/src', 'apps/admin/index.html', 'apps/admin/vite.config.js'],
    outputDirectories: ['apps/admin/dist'],
    build: async () => (await import('vite')).build({ root: join(ROOT_DIRECTORY, 'apps/admin'), logLevel: 'warn' }),
  },
};

async function buildTarget(name: string): Promise<void> {
  const target = TARGETS[name];
  if (!target) {
    throw new RangeError(`TARGET must be one of ${Object.keys(TARGETS).join(', ')}, received ${name}`);
  }
  const inputHash = hashFiles(target.inputs);
  const hashPaths = target.outputDirectories.map((directory) => join(ROOT_DIRECTORY, directory, 'input-hash'));
  if (hashPaths.every((path) => existsSync(path) && readFileSync(path, 'utf8') === inputHash)) {
    return;
  }
  console.log(`Building the ${name}`);
  hashPaths.forEach((path) => rmSync(path, { force: true }));
  await target.build();
  hashPaths.forEach((path) => writeFileSync(path, inputHash));
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(TARGETS)) {
  await buildTarget(name);
}
