import { assign, fromPromise, setup } from 'xstate';

import { hasErrorCode, isRetryableError } from '../../api/ConnectionError';

const RETRY_DELAY_MS = 2000;

export interface AiRequestSteps {
  /** Resolves to false if the user declines consent or sign-in. */
  authorizeRequest: () => Promise<boolean>;
  sendRequest: (requestId: string) => Promise<void>;
  /** Resolves to whether the user has bought Pro. */
  offerUpgrade: () => Promise<boolean>;
}

interface AiRequest {
  requestId: string;
  /** Equal for two requests with the same input. */
  inputKey: string;
  steps: AiRequestSteps;
}

interface Context {
  /** The latest request, until it succeeds. */
  request: AiRequest | undefined;
  error: unknown;
}

const getRequest = ({ context }: { context: Context }): AiRequest | undefined => context.request;
const getError = ({ event }: { event: { error: unknown } }): { error: unknown } => ({ error: event.error });

/** One AI request at a time: consent and sign-in, the call, one retry, and the paywall when no use is left. */
export const aiRequestMachine = setup({
  types: { context: {} as Context, events: {} as { type: 'SUBMIT'; request: AiRequest } | { type: 'RESET' } },
  actors: {
    authorizeRequest: fromPromise(async ({ input }: { input?: AiRequest }) => input?.steps.authorizeRequest()),
    sendRequest: fromPromise(async ({ input }: { input?: AiRequest }) => input?.steps.sendRequest(input.requestId)),
    offerUpgrade: fromPromise(async ({ input }: { input?: AiRequest }) => input?.steps.offerUpgrade()),
  },
  actions: {
    // The server may have charged a request whose response was lost, so the same input keeps its id.
    storeRequest: assign(({ context }, request: AiRequest) => ({
      request:
        context.request?.inputKey === request.inputKey ? { ...request, requestId: context.request.requestId } : request,
    })),
    storeError: assign((_, { error }: { error: unknown }) => ({ error })),
    clearRequest: assign({ request: undefined }),
  },
  guards: {
    isQuotaExceeded: (_, { error }: { error: unknown }) => hasErrorCode(error, 'ai_quota_exceeded'),
    isRetryable: (_, { error }: { error: unknown }) => isRetryableError(error) && !hasErrorCode(error, 'offline'),
  },
}).createMachine({
  id: 'aiRequest',
  context: { request: undefined, error: undefined },
  initial: 'ready',
  states: {
    ready: {
      on: {
        SUBMIT: { target: 'authorizing', actions: { type: 'storeRequest', params: ({ event }) => event.request } },
        RESET: { target: 'ready', reenter: true, actions: 'clearRequest' },
      },
      exit: { type: 'storeError', params: { error: undefined } },
    },
    authorizing: {
      invoke: {
        src: 'authorizeRequest',
        input: getRequest,
        onDone: [{ guard: ({ event }) => event.output === true, target: 'sending' }, { target: 'ready' }],
        onError: { target: 'ready', actions: { type: 'storeError', params: getError } },
      },
    },
    sending: {
      tags: 'pending',
      invoke: {
        src: 'sendRequest',
        input: getRequest,
        onDone: { target: 'ready', actions: 'clearRequest' },
        onError: [
          { guard: { type: 'isQuotaExceeded', params: getError }, target: 'offeringUpgrade' },
          { guard: { type: 'isRetryable', params: getError }, target: 'awaitingRetry' },
          { target: 'ready', actions: { type: 'storeError', params: getError } },
        ],
      },
    },
    awaitingRetry: { tags: 'pending', after: { [RETRY_DELAY_MS]: 'resending' } },
    offeringUpgrade: {
      invoke: {
        src: 'offerUpgrade',
        input: getRequest,
        onDone: [{ guard: ({ event }) => event.output === true, target: 'resending' }, { target: 'ready' }],
      },
    },
    resending: {
      tags: 'pending',
      invoke: {
        src: 'sendRequest',
        input: getRequest,
        onDone: { target: 'ready', actions: 'clearRequest' },
        onError: { target: 'ready', actions: { type: 'storeError', params: getError } },
      },
    },
  },
});
