import type { AiTool } from '@crochet/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useMachine } from '@xstate/react';

import { useApi } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTrackEvent } from '../monitoring/useTrackEvent';
import { useRequirePro } from '../subscription/useRequirePro';
import { aiRequestMachine, type AiRequestSteps } from './aiRequestMachine';
import type { AiService } from './AiService';
import { createAiService } from './createAiService';
import { useAuthorizeAi } from './useAuthorizeAi';
import { AI_USAGE_QUERY_KEY } from './useRemainingUses';

interface AiRequestOptions<Input> {
  tool: AiTool;
  /** True for an image or a transcription, which belongs to a use that another request is charged for. */
  isAuxiliary?: boolean;
  /** Makes one call of `ai` and stores its result. It runs to its end even if the user leaves the screen. */
  execute: (ai: AiService, input: Input) => Promise<void>;
}

export interface AiRequestState<Input> {
  /**
   * `input` must be JSON. Close any sheet first, since consent, sign-in or the paywall can open.
   * Pass `requestId` to repeat a request that an earlier instance of the screen made.
   */
  submit: (input: Input, requestId?: string) => void;
  /** Discards the failed request and its error. */
  reset: () => void;
  isPending: boolean;
  /** For `<AiErrorNotice>`. */
  error: unknown;
}

/** Runs AI requests, with consent, sign-in, the monthly limit, the offline state and the retry. */
export function useAiRequest<Input>({
  tool,
  isAuxiliary = false,
  execute,
}: AiRequestOptions<Input>): AiRequestState<Input> {
  const { clock, createId } = useServices();
  const { termsStyle, units } = useSettings();
  const api = useApi();
  const queryClient = useQueryClient();
  const authorizeRequest = useAuthorizeAi();
  const requirePro = useRequirePro();
  const trackEvent = useTrackEvent();
  const [snapshot, sendEvent] = useMachine(aiRequestMachine, { clock });

  async function sendRequest(requestId: string, input: Input): Promise<void> {
    try {
      await execute(createAiService(api, { requestId, termsStyle, units }), input);
      if (!isAuxiliary) {
        trackEvent({ name: 'ai_tool_used', tool });
      }
    } finally {
      void queryClient.invalidateQueries({ queryKey: AI_USAGE_QUERY_KEY });
    }
  }

  function submit(input: Input, requestId = createId()): void {
    const steps: AiRequestSteps = {
      authorizeRequest,
      sendRequest: (requestId) => sendRequest(requestId, input),
      offerUpgrade: () => requirePro({ kind: 'aiTool', tool }),
    };
    sendEvent({ type: 'SUBMIT', request: { requestId, inputKey: JSON.stringify(input), steps } });
  }

  return {
    submit,
    reset: () => sendEvent({ type: 'RESET' }),
    isPending: snapshot.hasTag('pending'),
    error: snapshot.context.error,
  };
}
