import { deriveRecordId, getDataFields, type RecordEnvelope, type RecordKind } from '@crochet/contracts';

import type { RecordContent } from './RecordStore';
import type { RecordVersion } from './storedRecord';

type Fields = Record<string, unknown>;

interface ConflictRule {
  kind: RecordKind;
  /** Returns the part of the data that the user wrote. */
  selectText: (data: Fields) => unknown;
  copyData: (data: Fields, copyId: string) => Fields;
}

/** The kinds whose losing version is kept. For all others, the last write wins. */
const CONFLICT_RULES: readonly ConflictRule[] = [
  { kind: 'rowNote', selectText: ({ text }) => text, copyData: (data) => data },
  { kind: 'mistakeFlag', selectText: ({ note }) => note, copyData: (data) => data },
  {
    kind: 'pattern',
    selectText: (data) => data,
    copyData: (data, id) => ({ ...data, id, title: `${String(data.title)} (other version)` }),
  },
];

/** Orders versions as the server does. */
export function isLaterVersion(version: RecordVersion, other: RecordVersion | null): boolean {
  if (other === null) {
    return true;
  }
  const differenceMs = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  return differenceMs === 0 ? version.deviceId > other.deviceId : differenceMs > 0;
}

/** Returns the record that keeps the text of `loser`, if it needs one. Its id is the same on every call. */
export function createConflictCopy(loser: RecordEnvelope, winner: RecordEnvelope): RecordContent | undefined {
  const rule = CONFLICT_RULES.find(({ kind }) => kind === loser.kind);
  if (!rule || loser.deletedAt !== null) {
    return undefined;
  }
  const data = getDataFields(loser);
  const text = rule.selectText(data);
  if (text === '' || JSON.stringify(text) === JSON.stringify(rule.selectText(getDataFields(winner)))) {
    return undefined;
  }
  const id = deriveRecordId(rule.kind, 'conflictCopy', loser.id, loser.updatedAt, loser.deviceId);
  return { id, kind: rule.kind, schemaVersion: loser.schemaVersion, deletedAt: null, data: rule.copyData(data, id) };
}
