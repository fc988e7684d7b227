import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { type Kysely, type Migration, Migrator, sql } from 'kysely';

import { ConfigurationError } from '../settings/ConfigurationError';
import type { Tables } from './Tables';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Applies the pending SQL files in name order and in one transaction. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(system: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db: system, provider: { getMigrations }, allowUnorderedMigrations: true });
  const { error, results } = await migrator.migrateToLatest();
  if (error !== undefined) {
    const failedName = results?.find(({ status }) => status === 'Error')?.migrationName;
    throw ConfigurationError.fromCause(`Cannot apply ${failedName ?? 'migrations'} to DATABASE_URL`, error);
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [basename(fileName, '.sql'), createMigration(fileName)]));
}

function createMigration(fileName: string): Migration {
  return {
    async up(transaction) {
      const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
      await sql.raw(statements).execute(transaction);
    },
  };
}
