import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createPushCommitter } from './createPushCommitter';
import { prepareWrite } from './prepareWrite';
import { createRecord, pullRecords } from './testing/syncRequests';

function createPush(userId, record = createRecord()) {
  return { userId, writes: [prepareWrite(record, new Date()).write] };
}

it('isolates the users of one batch', async () => {
  const server = await createTestServer();
  const commitPush = createPushCommitter(server.context);
  const users = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server)));
  const id = randomUUID();

  const results = await Promise.all(
    users.map((user) => commitPush(createPush(user.id, createRecord({ id, data: user.email })))),
  );

  const pages = await Promise.all(users.map((user) => pullRecords(user)));
  expect(results).toMatchObject(users.map((user) => [{ owner_id: user.id, status: 'stored' }]));
  expect(pages).toMatchObject(users.map((user) => ({ records: [{ data: user.email }] })));
});

it('commits the other pushes of a batch when one fails', async () => {
  const server = await createTestServer();
  const commitPush = createPushCommitter(server.context);
  const user = await createTestUser(server);
  const deletedUserId = randomUUID();

  const results = await Promise.allSettled([commitPush(createPush(deletedUserId)), commitPush(createPush(user.id))]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
