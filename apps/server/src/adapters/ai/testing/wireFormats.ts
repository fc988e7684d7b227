// Each provider's HTTP format. `outcome` is 'complete', 'truncated' or 'refused'.

export const API_KEY = 'static-test-key';

export const WIRE_FORMATS = {
  openai: {
    model: 'gpt-6.1-sol',
    path: '/responses',
    keyHeader: 'authorization',
    getSchema: (body) => body.text.format.schema,
    createResponse: (text, outcome) => ({
      id: 'resp_1',
      created_at: 1,
      model: 'gpt-6.1-sol',
      status: outcome === 'truncated' ? 'incomplete' : 'completed',
      incomplete_details: outcome === 'truncated' ? { reason: 'max_output_tokens' } : null,
      output: [
        {
          type: 'message',
          id: 'msg_1',
          role: 'assistant',
          content: [
            outcome === 'refused' ? { type: 'refusal', refusal: text } : { type: 'output_text', text, annotations: [] },
          ],
        },
      ],
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  anthropic: {
    model: 'claude-sonnet-4-6',
    path: '/messages',
    keyHeader: 'x-api-key',
    getSchema: (body) => body.output_config.format.schema,
    createResponse: (text, outcome) => ({
      type: 'message',
      id: 'msg_1',
      role: 'assistant',
      content: [{ type: 'text', text }],
      stop_reason: { complete: 'end_turn', truncated: 'max_tokens', refused: 'refusal' }[outcome],
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  google: {
    model: 'gemini-pro-latest',
    path: '/models/gemini-pro-latest:generateContent',
    keyHeader: 'x-goog-api-key',
    getSchema: ({ generationConfig }) => generationConfig.responseSchema,
    createResponse: (text, outcome) => ({
      candidates: [
        {
          content: outcome === 'refused' ? undefined : { role: 'model', parts: [{ text }] },
          finishReason: { complete: 'STOP', truncated: 'MAX_TOKENS', refused: 'SAFETY' }[outcome],
        },
      ],
    }),
  },
  compatible: {
    model: 'local-model',
    path: '/chat/completions',
    keyHeader: 'authorization',
    getSchema: (body) => body.response_format.json_schema.schema,
    createResponse: (text, outcome) => ({
      choices: [
        {
          message: { role: 'assistant', content: text },
          finish_reason: { complete: 'stop', truncated: 'length', refused: 'content_filter' }[outcome],
        },
      ],
    }),
  },
};

export function createProviderEnvironment(providerName, loopbackUrl) {
  const prefix = `AI_${providerName.toUpperCase()}`;
  return {
    [`${prefix}_API_KEY`]: API_KEY,
    [`${prefix}_BASE_URL`]: loopbackUrl,
    AI_TEXT_MODEL: `${providerName}:${WIRE_FORMATS[providerName].model}`,
  };
}
