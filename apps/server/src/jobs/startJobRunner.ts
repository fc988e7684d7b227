import { Logger, run, type Runner, type TaskList } from 'graphile-worker';

import type { ModuleContext } from '../ServerModule';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Runs the modules' jobs. All instances share one queue, and a failed job is retried 24 times over about 3 days. */
export function startJobRunner(context: ModuleContext): Promise<Runner> {
  const { serverModules, logger } = context;
  const deleteExpiredRows = async (): Promise<void> => {
    for (const serverModule of serverModules) {
      await serverModule.deleteExpiredRows?.(context);
    }
  };
  return run({
    pgPool: context.database.systemPool,
    taskList: serverModules.reduce<TaskList>(
      (handlers, serverModule) => ({ ...handlers, ...serverModule.createJobHandlers?.(context) }),
      { deleteExpiredRows },
    ),
    crontab: '0 * * * * deleteExpiredRows',
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
  });
}
