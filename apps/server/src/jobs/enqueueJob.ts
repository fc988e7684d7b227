import { type Kysely, sql } from 'kysely';

import type { Tables } from '../database/Tables';

interface Job {
  /** A key of some module's `createJobHandlers`. */
  name: string;
  payload: Record<string, unknown>;
  delaySeconds?: number;
}

/** Queues a job that runs at least once. Given a transaction of the system pool, it commits or rolls back with it. */
export async function enqueueJob(system: Kysely<Tables>, { name, payload, delaySeconds = 0 }: Job): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at => now() + make_interval(secs => ${delaySeconds}))
  `.execute(system);
}
