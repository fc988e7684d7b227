import { ApiError } from '@crochet/contracts';
import {
  APICallError,
  experimental_transcribe as transcribe,
  type FinishReason,
  generateImage,
  generateText,
  type ImageModel,
  type LanguageModel,
  type ModelMessage,
  NoObjectGeneratedError,
  NoTranscriptGeneratedError,
  Output,
  type TranscriptionModel,
} from 'ai';

import type { AiModels, Prompt, PromptMessage } from '../../modules/ai/AiModels';
import type { Environment } from '../../settings/environment';
import { parseModelSettings } from './parseModelSettings';

/** Reasoning tokens count towards these limits. */
const MAX_OUTPUT_TOKENS = { pattern: 24_000, other: 6000 };
/** The app makes the only retry. */
const maxRetries = 0;

function toModelMessage({ role, text, image }: PromptMessage): ModelMessage {
  if (role === 'assistant' || !image) {
    return { role, content: text };
  }
  return {
    role,
    content: [
      { type: 'image', image: image.bytes, mediaType: image.contentType },
      { type: 'text', text },
    ],
  };
}

function createOutputError(finishReason: FinishReason | undefined): ApiError {
  const code = finishReason === 'content-filter' ? 'ai_refused' : 'ai_invalid_output';
  return new ApiError(code, `The model returned no valid output; finishReason is ${finishReason ?? 'missing'}`);
}

/** The SDK's errors hold the request body and the output, so they must not reach the log as a `cause`. */
function rejectWithApiError(error: unknown): never {
  if (NoObjectGeneratedError.isInstance(error)) {
    throw createOutputError(error.finishReason);
  }
  const name = error instanceof Error ? error.name : 'an unknown error';
  const status = APICallError.isInstance(error) ? error.statusCode : undefined;
  throw new ApiError('ai_unavailable', `The provider call failed with ${name}; HTTP status is ${status ?? 'missing'}`);
}

async function requestOutput<Result>(
  model: LanguageModel,
  prompt: Prompt<Result>,
  abortSignal: AbortSignal,
): Promise<Result> {
  const result = await generateText({
    model,
    system: prompt.system,
    messages: prompt.messages.map(toModelMessage),
    output: Output.object({ name: prompt.outputName, schema: prompt.outputSchema }),
    maxOutputTokens: prompt.outputName === 'pattern' ? MAX_OUTPUT_TOKENS.pattern : MAX_OUTPUT_TOKENS.other,
    // OpenAI stores responses by default, beyond the reach of account deletion.
    providerOptions: { openai: { store: false } },
    maxRetries,
    abortSignal,
  }).catch(rejectWithApiError);
  if (result.finishReason !== 'stop' || result.text === '') {
    throw createOutputError(result.finishReason);
  }
  return result.output;
}

async function requestTranscript(model: TranscriptionModel, audio: Buffer, abortSignal: AbortSignal): Promise<string> {
  try {
    return (await transcribe({ model, audio, maxRetries, abortSignal })).text;
  } catch (error) {
    return NoTranscriptGeneratedError.isInstance(error) ? '' : rejectWithApiError(error);
  }
}

async function requestImage(model: ImageModel, prompt: string, abortSignal: AbortSignal): Promise<Uint8Array> {
  // Google makes square images by default, and the SDK logs a warning for each request to it that has a `size`.
  const isGoogle = typeof model === 'object' && model.provider.startsWith('google');
  const size = isGoogle ? undefined : '1024x1024';
  const { image } = await generateImage({ model, prompt, size, maxRetries, abortSignal }).catch(rejectWithApiError);
  return image.uint8Array;
}

/** Returns `undefined` when no provider is configured. */
export function createAiModels(environment: Environment): AiModels | undefined {
  const settings = parseModelSettings(environment);
  if (!settings) {
    return undefined;
  }
  const { timeoutMs, languageModels, transcriptionModel, imageModel } = settings;
  return {
    timeoutMs,
    generateOutput: (tool, prompt, signal) => requestOutput(languageModels[tool], prompt, signal),
    transcribeAudio: transcriptionModel
      ? (audio, signal) => requestTranscript(transcriptionModel, audio, signal)
      : undefined,
    generateImage: imageModel ? (prompt, signal) => requestImage(imageModel, prompt, signal) : undefined,
  };
}
