import { randomUUID } from 'node:crypto';

import type { RecordEnvelope } from '@crochet/contracts';

export function createRecord(overrides: Partial<RecordEnvelope> = {}): RecordEnvelope {
  return {
    id: randomUUID(),
    kind: 'rowNote',
    schemaVersion: 1,
    updatedAt: '2020-01-01T12:00:00.000Z',
    deviceId: 'phone',
    deletedAt: null,
    data: { text: 'Change to blue' },
    ...overrides,
  };
}

export async function pushRecords(user, records: object[]) {
  return (await user.inject({ method: 'POST', url: '/sync/push', payload: { records } })).json().results;
}

export async function pullRecords(user, query = {}) {
  return (await user.inject({ url: '/sync/pull', query })).json();
}
