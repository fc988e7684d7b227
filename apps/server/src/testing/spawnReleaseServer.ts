import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import type { Environment } from '../settings/environment';
import { testEnvironment } from './testEnvironment';

const ENTRY_POINT = fileURLToPath(new URL('../main.ts', import.meta.url));
const LISTENING_URL = /Server listening at ([^"]+)/;

/** Runs the release entry point as a child process, outside the directory of `.env`, until the current test ends. */
export function spawnReleaseServer(environment: Environment = {}) {
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), ENTRY_POINT], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...testEnvironment, LOG_LEVEL: 'info', ...environment },
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  const url = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = LISTENING_URL.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  return {
    exit,
    kill: (signal: NodeJS.Signals) => child.kill(signal),
    waitForUrl: () => Promise.race([url, exit.then(({ stderr }) => Promise.reject(new Error(stderr)))]),
  };
}
