import { randomBytes } from 'node:crypto';

import { ConfigurationError } from '@crochet/server/settings/ConfigurationError';
import { loadEnvironment } from '@crochet/server/settings/environment';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/crochet_dev';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryCluster(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Clones `templateName` under a random name, in the cluster of DATABASE_URL. */
export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const clusterUrl = loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const name = `crochet_test_${randomBytes(8).toString('hex')}`;
  await queryCluster(clusterUrl, `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
  return {
    name,
    url: replaceDatabaseName(clusterUrl, name),
    drop: async () => {
      await queryCluster(clusterUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

/** Runs one statement in the maintenance database, because the database that `databaseUrl` names may not exist. */
async function queryCluster(databaseUrl: string, statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw ConfigurationError.fromCause('Cannot connect to DATABASE_URL', error);
  });
  try {
    return await client.query(statement, values);
  } catch (error) {
    throw ConfigurationError.fromCause(`Cannot run ${statement} on DATABASE_URL`, error);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
