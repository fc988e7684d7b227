import type { FastifyBaseLogger } from 'fastify';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import pg from 'pg';

import { ConfigurationError } from '../settings/ConfigurationError';
import type { Settings } from '../settings/parseSettings';
import { migrateDatabase } from './migrateDatabase';
import type { Tables } from './Tables';

const REQUEST_ROLE = 'crochet_user';
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'databasePoolSize'>;
type Logger = Pick<FastifyBaseLogger, 'warn'>;

export interface Database {
  /** Bypasses row-level security. For sign-in, webhooks, jobs and tables that no user owns. */
  system: Kysely<Tables>;
  /** Runs `callback` in a transaction in which row-level security exposes only the rows of `userId`. */
  runAsUser<Result>(userId: string, callback: (transaction: Transaction<Tables>) => Promise<Result>): Promise<Result>;
  /** The pools behind `system` and `runAsUser`, for named statements, which Kysely cannot send. */
  systemPool: pg.Pool;
  requestPool: pg.Pool;
  close(): Promise<void>;
}

/** Connects the system pool and the request pool, and applies pending migrations. */
export async function openDatabase(settings: DatabaseSettings, logger: Logger): Promise<Database> {
  const systemPool = createPool(settings.databaseUrl, settings.databasePoolSize, logger);
  const requestPool = createPool(addRequestRole(settings.databaseUrl), settings.databasePoolSize, logger);
  const database = createDatabase(systemPool, requestPool);
  try {
    await verifyAccess(systemPool, 'SELECT', 'Cannot connect to DATABASE_URL');
    await migrateDatabase(database.system);
    await migrateJobQueue({ pgPool: systemPool });
    await verifyAccess(
      requestPool,
      'SELECT FROM records LIMIT 0',
      `Cannot query DATABASE_URL as the role ${REQUEST_ROLE}`,
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

function createDatabase(systemPool: pg.Pool, requestPool: pg.Pool): Database {
  const restricted = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: requestPool }) });
  return {
    system: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: systemPool }) }),
    runAsUser: (userId, callback) =>
      restricted.transaction().execute(async (transaction) => {
        await sql`SELECT set_config('app.user_id', ${userId}, true)`.execute(transaction);
        return callback(transaction);
      }),
    systemPool,
    requestPool,
    async close() {
      await Promise.all([systemPool.end(), requestPool.end()]);
    },
  };
}

function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString, max: size });
  const logConnectionError = (error: Error): void => logger.warn(`Database connection lost: ${error.message}`);
  // An 'error' event with no listener ends the process. The pool listens only to its idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** A role set as a start-up option also survives `RESET ROLE`. */
function addRequestRole(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const options = url.searchParams.get('options') ?? '';
  url.searchParams.set('options', `${options} -c role=${REQUEST_ROLE}`);
  return url.href;
}

async function verifyAccess(pool: pg.Pool, query: string, failureSummary: string): Promise<void> {
  try {
    await pool.query(query);
  } catch (error) {
    throw ConfigurationError.fromCause(failureSummary, error);
  }
}
