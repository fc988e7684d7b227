import { patternSchema } from '@crochet/pattern';
import type { z } from 'zod';

import type { RecordEnvelope } from './envelope';
import type { RecordDefinition } from './parseRecordData';
import { projectPatternSchema, projectPositionSchema, projectSchema } from './project';
import { settingsSchema } from './settings';

/** Every kind of record that is stored on the device and synced. */
export const RECORD_DEFINITIONS = {
  pattern: { schema: patternSchema },
  project: { schema: projectSchema },
  projectPattern: { schema: projectPatternSchema, parentField: 'projectId' },
  projectPosition: { schema: projectPositionSchema, parentField: 'projectId' },
  settings: { schema: settingsSchema },
} satisfies Record<string, RecordDefinition>;

export type RecordKind = keyof typeof RECORD_DEFINITIONS;
export type RecordData<Kind extends RecordKind> = z.infer<(typeof RECORD_DEFINITIONS)[Kind]['schema']>;

/** A record whose `data` has passed the schema of its kind. */
export interface TypedRecord<Kind extends RecordKind> extends RecordEnvelope {
  kind: Kind;
  data: RecordData<Kind>;
}
