import { expect, it } from 'vitest';

import { createTestUser } from '../../testing/createTestUser';
import { aiModule } from './aiModule';
import { CHAT_INPUT, getUsedCounts, sendAiRequest, startWithOutputs } from './testing/aiRequests';

const ANONYMOUS_PRO = { userOptions: { isAnonymous: true, tier: 'pro' } };
const REPORT = { tool: 'chat', reason: 'incorrect', answer: 'A treble is shorter than a slip stitch.' };

function listRows(server, table, user) {
  return server.context.database.system.selectFrom(table).selectAll().where('owner_id', '=', user.id).execute();
}

async function createReport() {
  const { server, user } = await startWithOutputs();
  await sendAiRequest(user, 'reports', REPORT);
  const [{ id }] = await listRows(server, 'ai_reports', user);
  return { server, user, id, editor: await createTestUser(server, { isEditor: true }) };
}

it('keeps no content of a session without an account', async () => {
  const { server, user } = await startWithOutputs([], ANONYMOUS_PRO);
  await sendAiRequest(user, 'chat', CHAT_INPUT);
  expect(await listRows(server, 'ai_uses', user)).toMatchObject([{ tool: 'chat', result: null }]);
});

it('moves the uses of an anonymous user to the account', async () => {
  const { server, user } = await startWithOutputs([], ANONYMOUS_PRO);
  const account = await createTestUser(server);
  await sendAiRequest(user, 'chat', CHAT_INPUT);
  await server.context.database.system
    .transaction()
    .execute((transaction) =>
      aiModule.mergeAnonymousUser(server.context, { transaction, anonymousUserId: user.id, accountId: account.id }),
    );
  expect(await getUsedCounts(account)).toEqual({ chat: 1 });
});

it('deletes uses and reports with the account', async () => {
  const { server, user } = await createReport();
  await sendAiRequest(user, 'chat', CHAT_INPUT);
  await user.inject({ method: 'DELETE', url: '/account' });
  expect([await listRows(server, 'ai_uses', user), await listRows(server, 'ai_reports', user)]).toEqual([[], []]);
});

it('shows a report to an editor without its sender', async () => {
  const { editor, id } = await createReport();
  const { reports } = (await editor.inject({ url: '/ai/reports' })).json();
  expect(reports).toContainEqual({ ...REPORT, id, createdAt: expect.any(String) });
});

it('hides the reports from other users', async () => {
  const { user } = await createReport();
  expect((await user.inject({ url: '/ai/reports' })).json().code).toBe('editor_required');
});

it('lets an editor delete a report', async () => {
  const { server, user, editor, id } = await createReport();
  await editor.inject({ method: 'DELETE', url: `/ai/reports/${id}` });
  expect(await listRows(server, 'ai_reports', user)).toEqual([]);
});
