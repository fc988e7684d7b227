/**
 * The database schema as Kysely sees it. Each module adds its own tables in its `tables.ts`:
 *
 *     declare module '../../database/Tables' {
 *       interface Tables {
 *         sessions: SessionsTable;
 *       }
 *     }
 */
export interface Tables {
  kysely_migration: { name: string; timestamp: string };
}
