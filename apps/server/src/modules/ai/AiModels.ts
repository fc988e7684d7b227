import type { AiTool } from '@crochet/contracts';
import type { ZodType } from 'zod';

import type { FileContent } from '../media/MediaStorage';

export interface PromptMessage {
  role: 'user' | 'assistant';
  text: string;
  image?: FileContent;
}

export interface Prompt<Output> {
  /** Never contains the user's text. */
  system: string;
  messages: PromptMessage[];
  outputName: 'pattern' | 'photoAnalysis' | 'tokenDefinitions' | 'yarn' | 'chatAnswer';
  outputSchema: ZodType<Output>;
}

/** The configured model providers. A call makes one attempt, and rejects with an ApiError whose code starts with `ai_`. */
export interface AiModels {
  /** Applies to all model calls of one request together. */
  timeoutMs: number;
  generateOutput: <Output>(tool: AiTool, prompt: Prompt<Output>, signal: AbortSignal) => Promise<Output>;
  /** Resolves to an empty string for audio without speech. */
  transcribeAudio?: (audio: Buffer, signal: AbortSignal) => Promise<string>;
  generateImage?: (prompt: string, signal: AbortSignal) => Promise<Uint8Array>;
}

/** `generateOutput`, bound to the tool and the deadline of one request. */
export type CallModel = <Output>(prompt: Prompt<Output>) => Promise<Output>;
