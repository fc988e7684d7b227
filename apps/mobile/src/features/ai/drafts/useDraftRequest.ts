import { ApiError, type DraftState, getDraftEndpoint, type PatternDraft } from '@crochet/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi, useAuthState } from '../../../hooks/useAccount';
import { useStoredValue } from '../../../hooks/useStoredValue';
import type { AiService } from '../AiService';
import { type AiRequestState, useAiRequest } from '../useAiRequest';
import { addDraft, DRAFT_HISTORY_KEYS, type DraftTool } from './draftHistory';

const RECOVERY_POLL_INTERVAL_MS = 3000;

/** Requests drafts into the history of `tool`, and recovers one whose response was lost to the network or a restart. */
export function useDraftRequest<Input>(
  tool: DraftTool,
  requestDraft: (ai: AiService, input: Input) => Promise<PatternDraft>,
): AiRequestState<Input> {
  const api = useApi();
  const isSessionExpired = useAuthState().status === 'expired';
  const [{ pendingRequestId }, setHistory] = useStoredValue(DRAFT_HISTORY_KEYS[tool]);
  // A request from before this visit has no `request.error` to explain its failure.
  const [earlierRequestId] = useState(pendingRequestId);
  const [recoveryError, setRecoveryError] = useState<ApiError>();
  const request = useAiRequest({
    tool,
    execute: async (ai, input: Input) => {
      setHistory((history) => ({ ...history, pendingRequestId: ai.requestId }));
      const draft = await requestDraft(ai, input);
      setHistory((history) => addDraft(history, draft));
    },
  });

  async function recoverDraft(requestId: string, signal: AbortSignal): Promise<DraftState['status']> {
    const state = await api.request(getDraftEndpoint, { params: { requestId }, signal });
    if (state.status === 'ready') {
      setHistory((history) => addDraft(history, state.draft));
      request.reset();
    } else if (state.status === 'missing') {
      if (requestId === earlierRequestId) {
        setRecoveryError(new ApiError('ai_unavailable', `Request ${requestId} ended without a draft`));
      }
      setHistory((history) =>
        history.pendingRequestId === requestId ? { ...history, pendingRequestId: undefined } : history,
      );
    }
    return state.status;
  }

  const recovery = useQuery({
    queryKey: ['aiDraft', pendingRequestId],
    queryFn:
      pendingRequestId === undefined || request.isPending || isSessionExpired
        ? skipToken
        : ({ signal }) => recoverDraft(pendingRequestId, signal),
    refetchInterval: RECOVERY_POLL_INTERVAL_MS,
  });
  return {
    submit: (input) => {
      setRecoveryError(undefined);
      request.submit(input);
    },
    reset: () => {
      setRecoveryError(undefined);
      request.reset();
    },
    isPending: request.isPending || (recovery.isSuccess && recovery.data === 'pending'),
    error: request.error ?? recoveryError,
  };
}
