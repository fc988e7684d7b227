import { type Kysely, sql } from 'kysely';

import type { Tables } from '../database/Tables';

interface Job {
  /** A key of some module's `createJobHandlers`. */
  name: string;
  payload: Record<string, unknown>;
  delaySeconds?: number;
  /** The job replaces a waiting job with the same key. */
  jobKey?: string;
}

/** Queues a job that runs at least once. Given a transaction of the system pool, it commits or rolls back with it. */
export async function enqueueJob(
  system: Kysely<Tables>,
  { name, payload, delaySeconds = 0, jobKey }: Job,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at => now() + make_interval(secs => ${delaySeconds}),
      job_key => ${jobKey ?? null})
  `.execute(system);
}
