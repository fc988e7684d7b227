import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, run, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { ModuleContext } from '../ServerModule';

const RESTART_DELAY_MS = 2000;
const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Runs the modules' jobs. All instances share one queue, and a failed job is retried 24 times over about 4 days. */
export function startJobRunner(context: ModuleContext): { stop(): Promise<void> } {
  const controller = new AbortController();
  const completion = runUntilAborted(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}

/** Graphile Worker stops by itself when an outage of several minutes keeps it from recording a job's result. */
async function runUntilAborted(context: ModuleContext, signal: AbortSignal): Promise<void> {
  const abortEvent = once(signal, 'abort').then(() => 'aborted');
  while (!signal.aborted) {
    try {
      const runner = await run(createRunnerOptions(context));
      if ((await Promise.race([runner.promise, abortEvent])) === 'aborted') {
        await runner.stop();
      }
    } catch (error) {
      context.logger.error(error, 'The job runner failed');
      await Promise.race([sleep(RESTART_DELAY_MS), abortEvent]);
    }
  }
}

function createRunnerOptions(context: ModuleContext): RunnerOptions {
  const { serverModules, database, logger } = context;
  const deleteExpiredRows = async (): Promise<void> => {
    for (const serverModule of serverModules) {
      await serverModule.deleteExpiredRows?.(context);
    }
  };
  return {
    pgPool: database.systemPool,
    taskList: serverModules.reduce<TaskList>(
      (handlers, serverModule) => ({ ...handlers, ...serverModule.createJobHandlers?.(context) }),
      { deleteExpiredRows },
    ),
    crontab: '0 * * * * deleteExpiredRows',
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
    // Only batched results are retried. Without batching, a failure to record one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
