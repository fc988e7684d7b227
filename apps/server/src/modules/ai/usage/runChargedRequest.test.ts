import { randomUUID } from 'node:crypto';

import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { expect, it, vi } from 'vitest';

import { createTestServer } from '../../../testing/createTestServer';
import { createTestUser } from '../../../testing/createTestUser';
import { addDays } from '../../../time';
import { aiModule } from '../aiModule';
import { CHAT_INPUT, GENERATE_INPUT, getUsedCounts, sendAiRequest, startWithOutputs } from '../testing/aiRequests';

const ONE_CREDIT = { FREE_AI_USES_PER_MONTH: '1' };

function sendChat(user, requestId = randomUUID()) {
  return sendAiRequest(user, 'chat', CHAT_INPUT, { requestId });
}

async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return responses.map(({ statusCode }) => statusCode);
}

it('charges exactly 3 of 50 concurrent requests on 3 credits', async () => {
  const { user, generateOutput } = await startWithOutputs();
  const statusCodes = await sendConcurrently(50, () => sendAiRequest(user, 'generate', GENERATE_INPUT));
  expect(statusCodes.filter((statusCode) => statusCode === 200)).toHaveLength(3);
  expect(generateOutput).toHaveBeenCalledTimes(3);
  expect(await getUsedCounts(user)).toEqual({ generate: 3 });
});

it('rejects a request when the credits of its tool are used', async () => {
  const { user } = await startWithOutputs([], { environment: ONE_CREDIT });
  await sendChat(user);
  expect((await sendChat(user)).json().code).toBe('ai_quota_exceeded');
});

it('refunds the credit of a failed request', async () => {
  const { user, generateOutput } = await startWithOutputs([], { environment: ONE_CREDIT });
  generateOutput.mockRejectedValueOnce(new Error('Unexpected failure'));
  await sendChat(user);
  expect((await sendChat(user)).statusCode).toBe(200);
});

it('limits each tool separately', async () => {
  const { user } = await startWithOutputs([], { environment: ONE_CREDIT });
  await sendChat(user);
  expect((await sendAiRequest(user, 'generate', GENERATE_INPUT)).statusCode).toBe(200);
});

it('renews the credits in the next UTC month', async () => {
  const clock = new AdjustableClock();
  clock.setTime(new Date('2030-01-31T23:59:00Z'));
  const { user } = await startWithOutputs([], { clock, environment: ONE_CREDIT });
  await sendChat(user);
  clock.setTime(new Date('2030-02-01T00:00:00Z'));
  expect((await sendChat(user)).statusCode).toBe(200);
});

it('replays the stored result for a repeated request id, even without a credit', async () => {
  const { user } = await startWithOutputs([{ answer: 'First' }, { answer: 'Second' }], { environment: ONE_CREDIT });
  const requestId = randomUUID();
  await sendChat(user, requestId);
  expect((await sendChat(user, requestId)).json()).toEqual({ text: 'First' });
});

it('does not run a request id that is in progress', async () => {
  const { user, generateOutput } = await startWithOutputs();
  let resolveOutput;
  generateOutput.mockReturnValueOnce(new Promise((resolve) => (resolveOutput = resolve)));
  const requestId = randomUUID();
  const firstResponse = Promise.resolve(sendChat(user, requestId));
  await vi.waitUntil(() => generateOutput.mock.calls.length > 0, { timeout: 20_000 });
  const secondResponse = await sendChat(user, requestId);
  resolveOutput({ answer: 'First' });
  await firstResponse;
  expect(secondResponse.json().code).toBe('ai_request_pending');
});

it('rejects the request id of another tool', async () => {
  const { user } = await startWithOutputs();
  const requestId = randomUUID();
  await sendChat(user, requestId);
  expect((await sendAiRequest(user, 'generate', GENERATE_INPUT, { requestId })).json().code).toBe('invalid_request');
});

it('gives no free call to a request id whose result has expired', async () => {
  const clock = new AdjustableClock();
  const { server, user } = await startWithOutputs([], { clock });
  const requestId = randomUUID();
  await sendChat(user, requestId);
  clock.setTime(addDays(clock.now(), 8));
  await aiModule.deleteExpiredRows(server.context);
  expect((await sendChat(user, requestId)).json().code).toBe('invalid_request');
});

it('limits the rate of a Pro user, and not the monthly count', async () => {
  const { user } = await startWithOutputs([], { userOptions: { tier: 'pro' } });
  const statusCodes = await sendConcurrently(61, () => sendChat(user));
  expect(statusCodes.filter((statusCode) => statusCode !== 200)).toEqual([429]);
});

it('limits the rate of failed requests', async () => {
  const { user, aiModels } = await startWithOutputs([], { environment: { FREE_AI_USES_PER_MONTH: '100' } });
  aiModels.unavailableKinds = ['text'];
  await sendConcurrently(50, () => sendChat(user));
  expect((await sendChat(user)).json().code).toBe('rate_limited');
});

it('requires an account for a free use', async () => {
  const { user } = await startWithOutputs([], { userOptions: { isAnonymous: true } });
  expect((await sendChat(user)).json().code).toBe('account_required');
});

it('reports the feature as unavailable without a provider', async () => {
  const user = await createTestUser(await createTestServer());
  expect((await sendChat(user)).json().code).toBe('feature_unavailable');
});
