import { type AiTool, ApiError, MAX_AI_TIMEOUT_MS } from '@crochet/contracts';
import type { AiModels, Prompt } from '@crochet/server/modules/ai/AiModels';

import { SAMPLE_IMAGE_SVG, SAMPLE_OUTPUTS, SAMPLE_REFINED_OUTPUT, SAMPLE_TRANSCRIPT } from './sampleAiOutputs';

export type ModelKind = 'text' | 'transcription' | 'image';

/** Answers every request with a fixed sample. */
export class FakeAiModels implements AiModels {
  readonly timeoutMs = MAX_AI_TIMEOUT_MS;
  /** The models that fail, as in a provider's outage. */
  unavailableKinds: ModelKind[] = [];

  generateOutput = <Output>(_tool: AiTool, { messages, outputName, outputSchema }: Prompt<Output>): Promise<Output> => {
    const isRefinement = messages[0]?.text.startsWith('{"instruction":');
    return this.createResponse(
      'text',
      outputSchema.parse(isRefinement ? SAMPLE_REFINED_OUTPUT : SAMPLE_OUTPUTS[outputName]),
    );
  };

  transcribeAudio = (): Promise<string> => this.createResponse('transcription', SAMPLE_TRANSCRIPT);

  generateImage = (): Promise<Uint8Array> => this.createResponse('image', Buffer.from(SAMPLE_IMAGE_SVG));

  private createResponse<Result>(kind: ModelKind, result: Result): Promise<Result> {
    return this.unavailableKinds.includes(kind)
      ? Promise.reject(new ApiError('ai_unavailable', `The fake ${kind} model is unavailable`))
      : Promise.resolve(result);
  }
}
