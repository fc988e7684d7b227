import { patternSchema } from '@crochet/pattern';
import type { z } from 'zod';

import { chatMessageSchema } from './chat';
import { counterSchema } from './counter';
import type { RecordEnvelope } from './envelope';
import { paletteSchema } from './palette';
import type { RecordDefinition } from './parseRecordData';
import { projectPatternSchema, projectPositionSchema, projectSchema } from './project';
import { settingsSchema } from './settings';
import { checkpointSchema, mistakeFlagSchema, progressPhotoSchema, rowNoteSchema, workSessionSchema } from './tracking';

/** Every kind of record that is stored on the device and synced. */
export const RECORD_DEFINITIONS = {
  chatMessage: { schema: chatMessageSchema, photoField: 'imageKey' },
  checkpoint: { schema: checkpointSchema, parentField: 'projectId' },
  counter: { schema: counterSchema, parentField: 'projectId' },
  mistakeFlag: { schema: mistakeFlagSchema, parentField: 'projectId' },
  palette: { schema: paletteSchema },
  pattern: { schema: patternSchema, photoField: 'imageKey' },
  progressPhoto: { schema: progressPhotoSchema, parentField: 'projectId', photoField: 'storageKey' },
  project: { schema: projectSchema },
  projectPattern: { schema: projectPatternSchema, parentField: 'projectId', photoField: 'pattern.imageKey' },
  projectPosition: { schema: projectPositionSchema, parentField: 'projectId' },
  rowNote: { schema: rowNoteSchema, parentField: 'projectId' },
  settings: { schema: settingsSchema },
  workSession: { schema: workSessionSchema, parentField: 'projectId' },
} satisfies Record<string, RecordDefinition>;

export type RecordKind = keyof typeof RECORD_DEFINITIONS;
export type RecordData<Kind extends RecordKind> = z.infer<(typeof RECORD_DEFINITIONS)[Kind]['schema']>;

/** A record whose `data` has passed the schema of its kind. */
export interface TypedRecord<Kind extends RecordKind> extends RecordEnvelope {
  kind: Kind;
  data: RecordData<Kind>;
}
