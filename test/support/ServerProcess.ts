import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve as resolvePath } from 'node:path';

import type { Controls } from './server/startInstance';

/** The real server in a child process, on its own temporary database. Under Jest, use `setUpServer`. */
export class ServerProcess {
  /** Set once `start` has resolved. */
  url = '';
  private child: ChildProcess;
  private exit: Promise<unknown[]>;
  private lastCallId = 0;

  async start(environment: Record<string, string> = {}) {
    this.child = fork(resolvePath('test/support/server/main.ts'), [JSON.stringify(environment)], {
      execArgv: ['--import', 'tsx'],
    });
    this.child.setMaxListeners(0);
    this.exit = once(this.child, 'exit');
    this.url = await this.waitForResult(0);
  }

  async stop() {
    if (this.child.connected) {
      this.child.disconnect();
    }
    await this.exit;
  }

  /** Runs one of the controls of `server/startInstance.ts` in the server's process. */
  call<Name extends keyof Controls>(
    name: Name,
    ...parameters: Parameters<Controls[Name]>
  ): Promise<Awaited<ReturnType<Controls[Name]>>> {
    const callId = ++this.lastCallId;
    this.child.send({ callId, name, parameters });
    return this.waitForResult(callId);
  }

  private waitForResult(expectedCallId: number) {
    return new Promise((resolve, reject) => {
      const handleMessage = ({ callId, result, error }) => {
        if (callId !== expectedCallId) {
          return;
        }
        this.child.off('message', handleMessage);
        if (error === undefined) {
          resolve(result);
        } else {
          reject(new Error(error));
        }
      };
      this.child.on('message', handleMessage);
      this.exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)), reject);
    });
  }
}
