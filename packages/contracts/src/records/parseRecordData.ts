import type { z } from 'zod';

import type { RecordEnvelope } from './envelope';

export interface RecordDefinition {
  schema: z.ZodType<Record<string, unknown>>;
  /** The field that holds the id of the parent record. Its value never changes. */
  parentField?: string;
  /** The dotted path of the media key of one of the user's photos, so that backups and clean-up find it. */
  photoField?: string;
  /** `migrations[n]` converts data of schema version n + 1 to version n + 2. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export function getSchemaVersion({ migrations = [] }: RecordDefinition): number {
  return migrations.length + 1;
}

/** Migrates `data` to the current schema version and validates it. Throws if it is invalid or from a later version. */
export function parseRecordData(
  definition: RecordDefinition,
  { schemaVersion, data }: Pick<RecordEnvelope, 'schemaVersion' | 'data'>,
): Record<string, unknown> {
  const currentVersion = getSchemaVersion(definition);
  if (schemaVersion > currentVersion) {
    throw new RangeError(`schemaVersion must be <= ${currentVersion}, received ${schemaVersion}`);
  }
  const pendingMigrations = definition.migrations?.slice(schemaVersion - 1) ?? [];
  return definition.schema.parse(pendingMigrations.reduce((current, migrate) => migrate(current), data));
}
