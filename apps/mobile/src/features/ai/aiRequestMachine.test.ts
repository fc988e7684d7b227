import { ApiError } from '@crochet/contracts';
import { FakeClock } from '@crochet/fakes/FakeClock';
import { expect, it, vi } from 'vitest';
import { createActor, waitFor } from 'xstate';

import { ConnectionError } from '../../api/ConnectionError';
import { aiRequestMachine } from './aiRequestMachine';

/** Submits a request that fails with each of `errors` in turn, and then succeeds. */
function startRequest(errors, { isAuthorized = true, isUpgraded = false } = {}) {
  const clock = new FakeClock();
  const actor = createActor(aiRequestMachine, { clock }).start();
  const sendRequest = vi.fn().mockResolvedValue(undefined);
  errors.forEach((error) => sendRequest.mockRejectedValueOnce(error));
  const steps = { sendRequest, authorizeRequest: async () => isAuthorized, offerUpgrade: async () => isUpgraded };
  const submitRequest = (requestId, inputKey) =>
    actor.send({ type: 'SUBMIT', request: { requestId, inputKey, steps } });
  submitRequest('first', 'hat');
  return {
    clock,
    submitRequest,
    listSentIds: () => sendRequest.mock.calls.flat(),
    waitForState: (state) => waitFor(actor, (snapshot) => snapshot.matches(state)),
  };
}

it.each(['ai_invalid_output', 'rate_limited', 'ai_unavailable'])(
  'retries %s after 2 seconds with the same id',
  async (code) => {
    const { clock, listSentIds, waitForState } = startRequest([new ApiError(code, '')]);
    await waitForState('awaitingRetry');
    clock.advanceTime(1999);
    expect(listSentIds()).toEqual(['first']);
    clock.advanceTime(1);
    expect(listSentIds()).toEqual(['first', 'first']);
  },
);

it('ends with the error of the retry', async () => {
  const { clock, waitForState } = startRequest([new ConnectionError('timeout'), new ApiError('ai_unavailable', '')]);
  await waitForState('awaitingRetry');
  clock.advanceTime(2000);
  expect((await waitForState('ready')).context.error.code).toBe('ai_unavailable');
});

it.each([new ApiError('ai_refused', ''), new ConnectionError('offline')])('does not retry $code', async (error) => {
  const { waitForState } = startRequest([error]);
  expect((await waitForState('ready')).context.error).toBe(error);
});

it('sends nothing without authorization', async () => {
  const { listSentIds, waitForState } = startRequest([], { isAuthorized: false });
  await waitForState('ready');
  expect(listSentIds()).toEqual([]);
});

it('ignores a second submission while the first is in progress', async () => {
  const { submitRequest, listSentIds, waitForState } = startRequest([]);
  submitRequest('second', 'hat');
  await waitForState('ready');
  expect(listSentIds()).toEqual(['first']);
});

it.each([
  [true, ['first', 'first']],
  [false, ['first']],
])('after the paywall, sends again only if isUpgraded (%s)', async (isUpgraded, expectedIds) => {
  const { listSentIds, waitForState } = startRequest([new ApiError('ai_quota_exceeded', '')], { isUpgraded });
  await waitForState('ready');
  expect(listSentIds()).toEqual(expectedIds);
});

it.each([
  ['keeps the id for the same input after a failure', [new ConnectionError('offline')], 'hat', 'first'],
  ['takes a new id for other input after a failure', [new ConnectionError('offline')], 'scarf', 'second'],
  ['takes a new id for the same input after a success', [], 'hat', 'second'],
])('%s', async (_name, errors, inputKey, expectedId) => {
  const { submitRequest, listSentIds, waitForState } = startRequest(errors);
  await waitForState('ready');
  submitRequest('second', inputKey);
  await waitForState('ready');
  expect(listSentIds()).toEqual(['first', expectedId]);
});
