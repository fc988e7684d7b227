import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { SAMPLE_OUTPUTS } from '@crochet/dev-server/fakes/sampleAiOutputs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import * as outputSchemas from '../../modules/ai/outputSchemas';
import { GENERATE_INPUT, getUsedCounts, sendAiRequest, startWithOutputs } from '../../modules/ai/testing/aiRequests';
import { createImage } from '../../modules/media/testing/mediaRequests';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { spawnReleaseServer } from '../../testing/spawnReleaseServer';
import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { addMinutes } from '../../time';
import { createAiModels } from './createAiModels';
import { listStrictSchemaViolations } from './testing/listStrictSchemaViolations';
import { API_KEY, createProviderEnvironment, WIRE_FORMATS } from './testing/wireFormats';

const PATTERN_JSON = JSON.stringify(SAMPLE_OUTPUTS.pattern);
const M4A_HEADER = Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom', 'latin1');
const PROMPT = {
  system: 'Answer.',
  messages: [{ role: 'user', text: 'A private question' }],
  outputName: 'chatAnswer',
  outputSchema: outputSchemas.chatAnswerOutputSchema,
};
const { signal } = new AbortController();

async function startProvider(providerName, response, variables = {}) {
  const { url, requests } = await startLoopbackServer(() => response);
  const environment = { ...createProviderEnvironment(providerName, url), ...variables };
  return { requests, environment, models: createAiModels(environment) };
}

async function startUnresponsiveProvider(providerName) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const environment = createProviderEnvironment(providerName, `http://127.0.0.1:${server.address().port}`);
  return { environment, firstRequest: once(server, 'request') };
}

async function captureRequest(providerName, prompt, variables) {
  const { models, requests } = await startProvider(providerName, { status: 500 }, variables);
  await Promise.allSettled([models.generateOutput('chat', prompt, signal)]);
  return { ...requests[0], json: JSON.parse(requests[0].body) };
}

async function generatePattern(environment) {
  const user = await createTestUser(await createTestServer({ environment }));
  const response = await sendAiRequest(user, 'generate', GENERATE_INPUT);
  return { ...response.json(), chargedCount: (await getUsedCounts(user)).generate ?? 0 };
}

describe.each(Object.entries(WIRE_FORMATS))('%s', (providerName, { path, keyHeader, getSchema, createResponse }) => {
  it('returns a pattern and charges one use', async () => {
    const { environment } = await startProvider(providerName, { json: createResponse(PATTERN_JSON, 'complete') });
    expect(await generatePattern(environment)).toMatchObject({
      pattern: { title: 'Sample Clementine' },
      chargedCount: 1,
    });
  });

  it('sends the key, the schema and the photo', async () => {
    const image = { bytes: await createImage().toBuffer(), contentType: 'image/jpeg' };
    const request = await captureRequest(providerName, {
      ...PROMPT,
      messages: [{ role: 'user', text: 'Look', image }],
    });
    expect(request).toMatchObject({ path, headers: { [keyHeader]: expect.stringContaining(API_KEY) } });
    expect(getSchema(request.json).required).toEqual(['answer']);
    expect(request.body.toString()).toContain(image.bytes.toString('base64'));
  });

  it.each([
    ['invalid JSON', { json: createResponse('Here is your pattern', 'complete') }, 'ai_invalid_output'],
    ['JSON of another shape', { json: createResponse('{"pattern":{}}', 'complete') }, 'ai_invalid_output'],
    ['a refusal', { json: createResponse('I cannot help.', 'refused') }, 'ai_refused'],
    ['truncation', { json: createResponse(PATTERN_JSON.slice(0, 90), 'truncated') }, 'ai_invalid_output'],
    ['truncation before any text', { json: createResponse('', 'truncated') }, 'ai_invalid_output'],
    ['429', { status: 429, json: { error: { message: 'Rate limit reached' } } }, 'ai_unavailable'],
    ['503', { status: 503, body: 'Overloaded' }, 'ai_unavailable'],
  ])('makes one request and charges nothing after %s', async (_name, response, code) => {
    const { environment, requests } = await startProvider(providerName, response);
    expect(await generatePattern(environment)).toMatchObject({ code, chargedCount: 0 });
    expect(requests).toHaveLength(1);
  });

  it('charges nothing after a timeout', async () => {
    const { environment } = await startUnresponsiveProvider(providerName);
    expect(await generatePattern({ ...environment, AI_TIMEOUT_MS: '100' })).toMatchObject({
      code: 'ai_unavailable',
      chargedCount: 0,
    });
  });
});

it('returns the credit of a server that is killed during a model call', async () => {
  const limits = { FREE_AI_USES_PER_MONTH: '1' };
  const clock = new AdjustableClock();
  const { user } = await startWithOutputs([], { clock, environment: limits });
  const { environment, firstRequest } = await startUnresponsiveProvider('openai');
  const crashingServer = spawnReleaseServer({ ...environment, ...limits });
  const request = fetch(`${await crashingServer.waitForUrl()}/ai/generate?requestId=${randomUUID()}`, {
    method: 'POST',
    headers: { ...user.headers, 'content-type': 'application/json' },
    body: JSON.stringify(GENERATE_INPUT),
  });
  await firstRequest;
  await Promise.allSettled([request, crashingServer.kill('SIGKILL')]);

  clock.setTime(addMinutes(clock.now(), 4));
  expect((await sendAiRequest(user, 'generate', GENERATE_INPUT)).statusCode).toBe(200);
});

describe('strict structured output', () => {
  it.each(Object.entries(outputSchemas))('emits a strict schema for %s', async (_name, outputSchema) => {
    const { format } = (await captureRequest('openai', { ...PROMPT, outputSchema })).json.text;
    expect(format.strict).toBe(true);
    expect(listStrictSchemaViolations(format.schema)).toEqual([]);
  });

  it('detects an optional property', async () => {
    const outputSchema = z.object({ rows: z.array(z.object({ note: z.string().optional() })) });
    const { format } = (await captureRequest('openai', { ...PROMPT, outputSchema })).json.text;
    expect(listStrictSchemaViolations(format.schema)).toEqual(['/rows does not require note']);
  });
});

describe('privacy', () => {
  it('tells OpenAI not to store the response', async () => {
    expect((await captureRequest('openai', PROMPT)).json.store).toBe(false);
  });

  it('keeps the prompt out of the error that is logged', async () => {
    const { models } = await startProvider('openai', {
      status: 400,
      json: { error: { message: 'A private question' } },
    });
    const { message, cause } = await models.generateOutput('chat', PROMPT, signal).catch((error) => error);
    expect({ message, cause }).toEqual({
      message: 'The provider call failed with AI_APICallError; HTTP status is 400',
    });
  });
});

describe('transcription', () => {
  const variables = { AI_TRANSCRIPTION_MODEL: 'openai:gpt-transcribe' };

  it('uploads the audio with a file extension', async () => {
    const { models, requests } = await startProvider('openai', { json: { text: 'What is a picot?' } }, variables);
    expect(await models.transcribeAudio(M4A_HEADER, signal)).toBe('What is a picot?');
    expect(requests[0].body.toString()).toContain('filename="audio.m4a"');
  });

  it('returns an empty transcript for silence', async () => {
    const { models } = await startProvider('openai', { json: { text: '' } }, variables);
    expect(await models.transcribeAudio(M4A_HEADER, signal)).toBe('');
  });

  it('does not retry a failure', async () => {
    const { models, requests } = await startProvider('openai', { status: 500 }, variables);
    await expect(models.transcribeAudio(M4A_HEADER, signal)).rejects.toMatchObject({ code: 'ai_unavailable' });
    expect(requests).toHaveLength(1);
  });
});

describe.each([
  ['openai', 'gpt-image-2.6-flare', { data: [{ b64_json: 'AQID' }] }],
  ['compatible', 'local-model', { data: [{ b64_json: 'AQID' }] }],
  [
    'google',
    'gemini-2.5-flash-image',
    {
      candidates: [
        { content: { parts: [{ inlineData: { mimeType: 'image/png', data: 'AQID' } }] }, finishReason: 'STOP' },
      ],
    },
  ],
])('%s images', (providerName, model, json) => {
  const variables = { AI_IMAGE_MODEL: `${providerName}:${model}` };

  it('decodes the image', async () => {
    const { models } = await startProvider(providerName, { json }, variables);
    expect([...(await models.generateImage('A hat', signal))]).toEqual([1, 2, 3]);
  });

  it('does not retry a failure', async () => {
    const { models, requests } = await startProvider(providerName, { status: 429 }, variables);
    await expect(models.generateImage('A hat', signal)).rejects.toMatchObject({ code: 'ai_unavailable' });
    expect(requests).toHaveLength(1);
  });
});

describe('configuration', () => {
  it("prefers a tool's own model", async () => {
    expect((await captureRequest('openai', PROMPT, { AI_CHAT_MODEL: 'openai:gpt-6-luna' })).json.model).toBe(
      'gpt-6-luna',
    );
  });

  it.each([
    ['AI_TEXT_MODEL', undefined],
    ['AI_TEXT_MODEL', 'claude-sonnet-4-6'],
    ['AI_SCAN_MODEL', 'google:gemini-pro-latest'],
    ['AI_IMAGE_MODEL', 'anthropic:claude-sonnet-4-6'],
  ])('names %s when it is %s', async (name, value) => {
    await expect(startProvider('anthropic', {}, { [name]: value })).rejects.toThrow(name);
  });
});
