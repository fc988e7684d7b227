import { ApiError } from '@crochet/contracts';
import { expect, it } from 'vitest';

import { describeSyncStatus } from './describeSyncStatus';

function describeStatus(overrides) {
  const status = {
    connection: 'current',
    unsentRecordCount: 0,
    unsentPhotoCount: 0,
    rejectedRecords: [],
    uploadErrors: [],
  };
  return describeSyncStatus({ ...status, ...overrides });
}

it.each([
  ['synced', {}],
  ['syncing', { connection: 'connecting' }],
  ['syncing', { unsentPhotoCount: 1 }],
  ['failed', { connection: 'failed' }],
])('is %s for %o', (state, overrides) => {
  expect(describeStatus(overrides).state).toBe(state);
});

it('counts what waits while offline', () => {
  const { description } = describeStatus({ connection: 'stopped', unsentRecordCount: 2, unsentPhotoCount: 1 });

  expect(description).toBe('2 changes and 1 photo saved on this device, waiting to be sent.');
});

it('names a rejected pattern', () => {
  const { description } = describeStatus({ rejectedRecords: [{ data: { pattern: { title: 'Blanket' } } }] });

  expect(description).toContain('“Blanket”');
});

it('says that the account is full when the quota rejects a record', () => {
  expect(describeStatus({ rejectedRecords: [{ data: {} }], isQuotaExceeded: true }).title).toBe('Your account is full');
});

it('gives the cause of a failed upload', () => {
  const { description } = describeStatus({ uploadErrors: [new ApiError('media_quota_exceeded', '')] });

  expect(description).toContain('no room for more photos');
});
