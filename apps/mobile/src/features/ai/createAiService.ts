import {
  type AiRequestOptions,
  chatEndpoint,
  checkTokensEndpoint,
  describeYarnEndpoint,
  explainTokensEndpoint,
  generateImageEndpoint,
  generatePatternEndpoint,
  MAX_AI_TIMEOUT_MS,
  refinePatternEndpoint,
  scanPhotoEndpoint,
  transcribeEndpoint,
} from '@crochet/contracts';

import type { ApiClient } from '../../api/ApiClient';
import type { AiService } from './AiService';

/** Longer than the server's timeout, with time for an upload. */
const timeoutMs = MAX_AI_TIMEOUT_MS + 30_000;

export function createAiService(api: ApiClient, querystring: AiRequestOptions): AiService {
  const options = { querystring, timeoutMs };
  return {
    requestId: querystring.requestId,
    generatePattern: (body) => api.request(generatePatternEndpoint, { ...options, body }),
    refinePattern: (body) => api.request(refinePatternEndpoint, { ...options, body }),
    scanPhoto: (filePath) => api.request(scanPhotoEndpoint, { ...options, filePath }),
    defineTokens: async (tool, body) => {
      const endpoint = tool === 'explain' ? explainTokensEndpoint : checkTokensEndpoint;
      return (await api.request(endpoint, { ...options, body })).definitions;
    },
    describeYarn: (name) => api.request(describeYarnEndpoint, { ...options, body: { name } }),
    answerChat: async (body) => (await api.request(chatEndpoint, { ...options, body })).text,
    transcribeAudio: async (filePath) => (await api.request(transcribeEndpoint, { timeoutMs, filePath })).text,
    generateImage: (draftId, { title, description, colors }) =>
      api.downloadFile(generateImageEndpoint, {
        timeoutMs,
        params: { requestId: draftId },
        body: { title, description, colors },
      }),
  };
}
