import { type AiRequestOptions, ApiError, type PatternDraft } from '@crochet/contracts';
import type { PatternContent } from '@crochet/pattern';

import type { CallModel, PromptMessage } from '../AiModels';
import { patternOutputSchema, type PatternProposal } from '../outputSchemas';
import { createPatternInstructions } from './createPatternInstructions';
import { type Verification, verifyProposal } from './verifyProposal';

const MAX_FINDING_COUNT = 30;

export interface DraftContext {
  callModel: CallModel;
  findExamples: (text: string) => Promise<PatternContent[]>;
  options: AiRequestOptions;
}

interface DraftRequest {
  source: 'generated' | 'scanned';
  task: string;
  /** Selects the example patterns. */
  searchText: string;
  message: PromptMessage;
}

async function requestProposal(
  callModel: CallModel,
  system: string,
  messages: PromptMessage[],
): Promise<PatternProposal> {
  const { pattern } = await callModel({ system, messages, outputName: 'pattern', outputSchema: patternOutputSchema });
  if (pattern === null) {
    throw new ApiError('ai_refused', 'The model returned no pattern');
  }
  return pattern;
}

/** Sends the findings back once. Keeps a verified first proposal if the second call fails or its proposal is worse. */
async function requestWithRepair(callModel: CallModel, system: string, message: PromptMessage): Promise<Verification> {
  const pattern = await requestProposal(callModel, system, [message]);
  const first = verifyProposal(pattern);
  if (first.content && first.findings.length === 0) {
    return first;
  }
  const repairMessages: PromptMessage[] = [
    message,
    { role: 'assistant', text: JSON.stringify({ pattern }) },
    { role: 'user', text: JSON.stringify({ findings: first.findings.slice(0, MAX_FINDING_COUNT) }) },
  ];
  try {
    const second = verifyProposal(await requestProposal(callModel, system, repairMessages));
    const isFirstBetter = first.content && (!second.content || first.findings.length < second.findings.length);
    return isFirstBetter ? first : second;
  } catch (error) {
    if (first.content && error instanceof ApiError) {
      return first;
    }
    throw error;
  }
}

export async function writeVerifiedDraft(
  { callModel, findExamples, options }: DraftContext,
  { source, task, searchText, message }: DraftRequest,
): Promise<PatternDraft> {
  const system = createPatternInstructions(task, options, await findExamples(searchText));
  const { content, findings } = await requestWithRepair(callModel, system, message);
  if (!content) {
    throw new ApiError('ai_invalid_output', `The pattern has ${findings.length} unverified rows after one repair`);
  }
  return {
    pattern: { ...content, id: options.requestId, source, isPro: false, publishedAt: null },
    warnings: findings,
  };
}
