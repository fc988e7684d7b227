import { createAnthropic } from '@ai-sdk/anthropic';
import { createGoogleGenerativeAI } from '@ai-sdk/google';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { type AiTool, aiToolSchema, MAX_AI_TIMEOUT_MS } from '@crochet/contracts';
import { createProviderRegistry, type ImageModel, type LanguageModel, type TranscriptionModel } from 'ai';
import { z } from 'zod';

import { ConfigurationError } from '../../settings/ConfigurationError';
import { type Environment, parseEnvironment } from '../../settings/environment';

const variablesSchema = z.object({
  AI_OPENAI_API_KEY: z.string().optional(),
  AI_OPENAI_BASE_URL: z.url().default('https://api.openai.com/v1'),
  AI_ANTHROPIC_API_KEY: z.string().optional(),
  AI_ANTHROPIC_BASE_URL: z.url().default('https://api.anthropic.com/v1'),
  AI_GOOGLE_API_KEY: z.string().optional(),
  AI_GOOGLE_BASE_URL: z.url().default('https://generativelanguage.googleapis.com/v1beta'),
  AI_COMPATIBLE_API_KEY: z.string().optional(),
  AI_COMPATIBLE_BASE_URL: z.url().optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().positive().max(MAX_AI_TIMEOUT_MS).default(MAX_AI_TIMEOUT_MS),
});

const modelIdSchema = z.templateLiteral([z.string(), ':', z.string().min(1)]);

type Providers = Parameters<typeof createProviderRegistry>[0];

interface ModelSettings {
  timeoutMs: number;
  languageModels: Record<AiTool, LanguageModel>;
  transcriptionModel?: TranscriptionModel;
  imageModel?: ImageModel;
}

function createProviders(variables: z.infer<typeof variablesSchema>): Providers {
  const providers: Providers = {};
  if (variables.AI_OPENAI_API_KEY) {
    providers.openai = createOpenAI({ apiKey: variables.AI_OPENAI_API_KEY, baseURL: variables.AI_OPENAI_BASE_URL });
  }
  if (variables.AI_ANTHROPIC_API_KEY) {
    providers.anthropic = createAnthropic({
      apiKey: variables.AI_ANTHROPIC_API_KEY,
      baseURL: variables.AI_ANTHROPIC_BASE_URL,
    });
  }
  if (variables.AI_GOOGLE_API_KEY) {
    providers.google = createGoogleGenerativeAI({
      apiKey: variables.AI_GOOGLE_API_KEY,
      baseURL: variables.AI_GOOGLE_BASE_URL,
    });
  }
  if (variables.AI_COMPATIBLE_BASE_URL) {
    providers.compatible = createOpenAICompatible({
      name: 'compatible',
      apiKey: variables.AI_COMPATIBLE_API_KEY,
      baseURL: variables.AI_COMPATIBLE_BASE_URL,
      // Without this, the SDK omits the schema from the request.
      supportsStructuredOutputs: true,
    });
  }
  return providers;
}

/** Returns `undefined` when neither a provider nor `AI_TEXT_MODEL` is set. */
export function parseModelSettings(environment: Environment): ModelSettings | undefined {
  const variables = parseEnvironment(variablesSchema, environment);
  const providers = createProviders(variables);
  const registry = createProviderRegistry(providers);

  function findModel<Model>(name: string, getModel: (id: `${string}:${string}`) => Model): Model | undefined {
    try {
      return environment[name] === undefined ? undefined : getModel(modelIdSchema.parse(environment[name]));
    } catch {
      throw new ConfigurationError(`${name} must be PROVIDER:MODEL, of a configured provider that has such models`);
    }
  }

  const findLanguageModel = (name: string): LanguageModel | undefined =>
    findModel(name, (id) => registry.languageModel(id));
  const defaultModel = findLanguageModel('AI_TEXT_MODEL');
  if (!defaultModel) {
    if (Object.keys(providers).length > 0) {
      throw new ConfigurationError('AI_TEXT_MODEL is not set');
    }
    return undefined;
  }
  const entries = aiToolSchema.options.map((tool) => [
    tool,
    findLanguageModel(`AI_${tool.toUpperCase()}_MODEL`) ?? defaultModel,
  ]);
  return {
    timeoutMs: variables.AI_TIMEOUT_MS,
    languageModels: Object.fromEntries(entries) as ModelSettings['languageModels'],
    transcriptionModel: findModel('AI_TRANSCRIPTION_MODEL', (id) => registry.transcriptionModel(id)),
    imageModel: findModel('AI_IMAGE_MODEL', (id) => registry.imageModel(id)),
  };
}
