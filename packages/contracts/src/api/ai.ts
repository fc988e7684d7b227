import {
  constructionTypeSchema,
  difficultySchema,
  patternContentSchema,
  patternSchema,
  termsStyleSchema,
  yarnWeightSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import { aiToolSchema } from '../entitlements/aiUsage';
import { chatMessageSchema } from '../records/chat';
import { settingsSchema } from '../records/settings';
import type { Endpoint } from './Endpoint';

/** The longest time that the server spends on the model calls of one request. */
export const MAX_AI_TIMEOUT_MS = 180_000;
export const MAX_PROMPT_LENGTH = 500;
export const MAX_UNKNOWN_ROW_COUNT = 20;
export const MAX_UNKNOWN_ROW_LENGTH = 2000;
export const MAX_CHAT_HISTORY_COUNT = 21;
export const MAX_RECORDING_SECONDS = 120;
export const MAX_YARN_NAME_LENGTH = 200;

const requestIdSchema = z.object({ requestId: z.uuid() });
const preferencesSchema = settingsSchema.pick({ termsStyle: true, units: true });
export type AiPreferences = z.infer<typeof preferencesSchema>;

/** A repeated `requestId` returns the first result and is charged once. */
const aiRequestOptionsSchema = requestIdSchema.extend(preferencesSchema.shape);
export type AiRequestOptions = z.infer<typeof aiRequestOptionsSchema>;

export const promptSchema = z.string().trim().min(1).max(MAX_PROMPT_LENGTH);

const generateInputSchema = z.object({
  prompt: promptSchema,
  difficulty: difficultySchema,
  yarnWeight: yarnWeightSchema,
});
export type GenerateInput = z.infer<typeof generateInputSchema>;

const refineInputSchema = z.object({ instruction: promptSchema, pattern: patternContentSchema });
export type RefineInput = z.infer<typeof refineInputSchema>;

const photoAnalysisSchema = z.object({
  constructionType: constructionTypeSchema,
  /** Named in US terms, the most likely first. */
  stitches: z.array(z.object({ name: z.string(), confidence: z.number().min(0).max(1) })),
});
export type PhotoAnalysis = z.infer<typeof photoAnalysisSchema>;

export const patternDraftSchema = z.object({
  /** Every row is verified. Its id is the `requestId`. */
  pattern: patternSchema,
  /** The findings of the shape rules that the model did not resolve. */
  warnings: z.array(z.string()),
  /** Present for a scan. */
  analysis: photoAnalysisSchema.optional(),
});
export type PatternDraft = z.infer<typeof patternDraftSchema>;

const draftStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['pending', 'missing']) }),
  z.object({ status: z.literal('ready'), draft: patternDraftSchema }),
]);
export type DraftState = z.infer<typeof draftStateSchema>;

const unknownRowsSchema = z.object({
  rows: z.array(z.string().min(1).max(MAX_UNKNOWN_ROW_LENGTH)).min(1).max(MAX_UNKNOWN_ROW_COUNT),
  /** The terms of the rows, which can differ from the user's. */
  termsStyle: termsStyleSchema,
});
export type UnknownRows = z.infer<typeof unknownRowsSchema>;

export const tokenDefinitionSchema = z.object({
  token: z.string(),
  meaning: z.string(),
  consumedCount: z.int().min(0).max(50),
  producedCount: z.int().min(0).max(50),
});
export type TokenDefinition = z.infer<typeof tokenDefinitionSchema>;

/** A field is `null` when the model does not know it. */
export const yarnDescriptionSchema = z.object({
  weight: yarnWeightSchema,
  fibers: z.array(z.object({ name: z.string(), percentage: z.number().min(0).max(100) })),
  skeinGrams: z.number().min(1).max(5000).nullable(),
  skeinMeters: z.number().min(1).max(10_000).nullable(),
  texture: z.string().nullable(),
  /** Stitches in 10 cm. */
  gauge: z.object({ kind: z.enum(['knit', 'crochet']), stitches: z.number().min(1).max(60) }).nullable(),
});
export type YarnDescription = z.infer<typeof yarnDescriptionSchema>;

const chatInputSchema = z.object({
  /** Oldest first. */
  messages: z
    .array(
      chatMessageSchema
        .pick({ role: true, text: true, rowContext: true })
        .extend({ imageBase64: z.string().optional() }),
    )
    .max(MAX_CHAT_HISTORY_COUNT)
    .refine((messages) => messages.at(-1)?.role === 'user', 'must end with a user message')
    .refine((messages) => messages.filter(({ imageBase64 }) => imageBase64).length <= 1, 'must have at most 1 image'),
});
export type ChatInput = z.infer<typeof chatInputSchema>;

const imageSubjectSchema = patternContentSchema.pick({ title: true, description: true, colors: true });
export type ImageSubject = z.infer<typeof imageSubjectSchema>;

const aiUsageSchema = z.object({ month: z.string(), usedCounts: z.partialRecord(aiToolSchema, z.int()) });
export type AiUsage = z.infer<typeof aiUsageSchema>;

export const getAiUsageEndpoint = {
  method: 'GET',
  url: '/ai/usage',
  schema: { summary: 'Returns the charged uses of each AI tool in this UTC month', response: { 200: aiUsageSchema } },
} satisfies Endpoint;

const draftOperation = { querystring: aiRequestOptionsSchema, response: { 200: patternDraftSchema } };

export const generatePatternEndpoint = {
  method: 'POST',
  url: '/ai/generate',
  schema: { summary: 'Writes a verified pattern from a description', body: generateInputSchema, ...draftOperation },
} satisfies Endpoint;

export const refinePatternEndpoint = {
  method: 'POST',
  url: '/ai/refine',
  schema: { summary: 'Rewrites a draft. Counts as a use of generate', body: refineInputSchema, ...draftOperation },
} satisfies Endpoint;

export const scanPhotoEndpoint = {
  method: 'POST',
  url: '/ai/scan',
  schema: {
    summary: 'Writes a verified pattern from the photo in the multipart field "file"',
    consumes: ['multipart/form-data'],
    ...draftOperation,
  },
} satisfies Endpoint;

export const getDraftEndpoint = {
  method: 'GET',
  url: '/ai/drafts/:requestId',
  schema: {
    summary: 'Returns the outcome of a generate, refine or scan request whose response was lost',
    params: requestIdSchema,
    response: { 200: draftStateSchema },
  },
} satisfies Endpoint;

export const generateImageEndpoint = {
  method: 'POST',
  url: '/ai/drafts/:requestId/image',
  schema: {
    summary: 'Returns a JPEG illustration for a draft that was charged as generate',
    responseContentTypes: ['image/jpeg'],
    params: requestIdSchema,
    body: imageSubjectSchema,
  },
} satisfies Endpoint;

const definitionOperation = {
  summary: 'Defines the tokens that the engine cannot count in the given rows',
  querystring: aiRequestOptionsSchema,
  body: unknownRowsSchema,
  response: { 200: z.object({ definitions: z.array(tokenDefinitionSchema) }) },
};

export const explainTokensEndpoint = {
  method: 'POST',
  url: '/ai/explain',
  schema: definitionOperation,
} satisfies Endpoint;

export const checkTokensEndpoint = { method: 'POST', url: '/ai/check', schema: definitionOperation } satisfies Endpoint;

export const describeYarnEndpoint = {
  method: 'POST',
  url: '/ai/substitute',
  schema: {
    summary: 'Describes a yarn that is not in the catalog, or responds with ai_unknown_yarn',
    querystring: aiRequestOptionsSchema,
    body: z.object({ name: z.string().trim().min(1).max(MAX_YARN_NAME_LENGTH) }),
    response: { 200: yarnDescriptionSchema },
  },
} satisfies Endpoint;

const textResponse = { 200: z.object({ text: z.string() }) };

export const chatEndpoint = {
  method: 'POST',
  url: '/ai/chat',
  schema: {
    summary: 'Answers the last message of a thread',
    querystring: aiRequestOptionsSchema,
    body: chatInputSchema,
    response: textResponse,
  },
} satisfies Endpoint;

export const transcribeEndpoint = {
  method: 'POST',
  url: '/ai/transcribe',
  schema: {
    summary: 'Transcribes the M4A audio in the multipart field "file". Needs a remaining chat use, and charges none',
    consumes: ['multipart/form-data'],
    response: textResponse,
  },
} satisfies Endpoint;
