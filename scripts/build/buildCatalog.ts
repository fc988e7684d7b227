import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';

import type { Collection } from '@crochet/contracts';
import { hashContent } from '@crochet/server/modules/catalog/hashContent';
import { SEED_DIRECTORY, SEED_MANIFEST_PATH, type SeedManifest } from '@crochet/server/modules/catalog/readCatalogSeed';
import { summarizePattern } from '@crochet/server/modules/catalog/summarizePattern';

import { listPatternFiles, type PatternFile } from '../content/patternFiles';
import { compileCollection } from './compileCollection';
import { COMPILED_DIRECTORY, type CompiledFile, compilePatternFiles } from './compilePatternFiles';
import { removeOtherFiles, writeFileIfChanged } from './outputFiles';
import { BUNDLE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { writeAppBundle } from './writeAppBundle';

const COLLECTION_DIRECTORY = join(ROOT_DIRECTORY, 'content/collections');

/** Compiles content/ into the app's bundled catalog and the server's seed. */
export async function buildCatalog(): Promise<void> {
  const files = await compileLibrary();
  const collections = compileCollections(files);
  writeAppBundle(BUNDLE_DIRECTORY, files, collections);
  const manifest: SeedManifest = {
    patterns: files.map(({ source, pattern, scheduledWeek, imageKey, compiledPath, imagePath }) => ({
      id: pattern.id,
      hash: hashContent({ source, pattern, scheduledWeek }),
      imageKey,
      compiledPath: relative(SEED_DIRECTORY, compiledPath),
      imagePath: relative(SEED_DIRECTORY, imagePath),
    })),
    collections,
  };
  writeFileIfChanged(SEED_MANIFEST_PATH, JSON.stringify(manifest));
}

async function compileLibrary(): Promise<CompiledFile[]> {
  const sourceFiles = listFilesWithImages();
  const files = await compilePatternFiles(sourceFiles);
  if (files.length < sourceFiles.length) {
    throw new Error(`${sourceFiles.length - files.length} of ${sourceFiles.length} patterns did not compile`);
  }
  removeOtherFiles(
    COMPILED_DIRECTORY,
    files.map(({ compiledPath }) => basename(compiledPath)),
  );
  return files;
}

/** A pattern without an image is work in progress, which `content:check` reports. */
function listFilesWithImages(): PatternFile[] {
  const files = listPatternFiles();
  for (const { slug } of files.filter(({ imagePath }) => !existsSync(imagePath))) {
    console.warn(`${slug} is left out until it has an image; run "npm run content:render"`);
  }
  return files.filter(({ imagePath }) => existsSync(imagePath));
}

function compileCollections(files: readonly CompiledFile[]): Collection[] {
  const candidates = files.map(({ slug, pattern }) => ({ ...summarizePattern(pattern), slug }));
  return readdirSync(COLLECTION_DIRECTORY)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => compileCollection(name, readFileSync(join(COLLECTION_DIRECTORY, name), 'utf8'), candidates));
}
