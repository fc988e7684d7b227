import { mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { testEnvironment } from './testEnvironment';

/** Returns an empty directory that is removed after the test file. */
export function createTestDirectory() {
  const path = mkdtempSync(join(testEnvironment.MEDIA_DIRECTORY, 'test-'));
  const countFiles = () =>
    readdirSync(path, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile()).length;
  return { path, countFiles };
}
