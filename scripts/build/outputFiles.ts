import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Leaves an equal file untouched, so that a running Metro does not process it again. */
export function writeFileIfChanged(path: string, text: string): void {
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
  }
}

export function removeOtherFiles(directory: string, retainedNames: readonly string[]): void {
  const retained = new Set(retainedNames);
  readdirSync(directory)
    .filter((name) => !retained.has(name))
    .forEach((name) => rmSync(join(directory, name)));
}
