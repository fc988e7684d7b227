import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import type { Environment } from '@crochet/server/settings/environment';

const RELEASE_ENTRY_POINT = new URL('../../../apps/server/src/main.ts', import.meta.url);
const LISTENING_URL = /(?<=Server listening at )[^"]+/;

export interface SpawnedServer {
  exit: Promise<{ exitCode: number | null; stderr: string }>;
  /** Rejects with the process's stderr if it exits first. */
  waitForUrl: () => Promise<string>;
  /** Resolves when the process has exited. */
  kill: (signal?: NodeJS.Signals) => Promise<void>;
}

/** For tests and benchmarks: runs a Fastify entry point with only `environment`, outside the directory of `.env`. */
export function spawnServer(environment: Environment, entryPoint = RELEASE_ENTRY_POINT): SpawnedServer {
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), fileURLToPath(entryPoint)], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', SEED_CATALOG: 'false', ...environment, LOG_LEVEL: 'info' },
  });
  const exit = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  const url = new Promise<string>((resolve) => {
    const lines = createInterface(child.stdout).on('line', (line) => {
      const match = LISTENING_URL.exec(line);
      if (match) {
        resolve(match[0]);
        lines.close();
        child.stdout.resume();
      }
    });
  });

  return {
    exit,
    waitForUrl: () => Promise.race([url, exit.then(({ stderr }) => Promise.reject(new Error(stderr)))]),
    kill: async (signal) => {
      child.kill(signal);
      await exit;
    },
  };
}
