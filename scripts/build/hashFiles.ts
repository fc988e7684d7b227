import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

import { hashContent } from '@crochet/server/modules/catalog/hashContent';

import { ROOT_DIRECTORY } from './paths';

const TEST_FILE = /\.test\.tsx?$/;

function listFiles(path: string): string[] {
  if (statSync(path).isFile()) {
    return TEST_FILE.test(path) ? [] : [path];
  }
  return readdirSync(path)
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

/** Hashes the names and contents of the files at or under `paths`, except tests. */
export function hashFiles(paths: readonly string[]): string {
  const filePaths = paths.flatMap((path) => listFiles(resolve(ROOT_DIRECTORY, path)));
  return hashContent(filePaths.map((path) => [relative(ROOT_DIRECTORY, path), hashContent(readFileSync(path))]));
}
