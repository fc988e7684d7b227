import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');

const TOOL_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A release bundle needs a value. The checks never run the bundle, so nothing requests it.
  EXPO_PUBLIC_API_URL: 'https://crochet.invalid',
};

interface ToolOptions {
  workingDirectory?: string;
  /** For a program that does not remove its temporary files. */
  temporaryDirectory?: string;
}

/** Runs a program from node_modules/.bin or PATH and returns its stdout. Throws if it exits with a non-zero code. */
export function runTool(
  [program, ...programArguments]: [string, ...string[]],
  { workingDirectory = APP_DIRECTORY, temporaryDirectory = tmpdir() }: ToolOptions = {},
): string {
  const searchPath = [join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  return execFileSync(program, programArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...TOOL_ENVIRONMENT, PATH: searchPath, TMPDIR: temporaryDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
