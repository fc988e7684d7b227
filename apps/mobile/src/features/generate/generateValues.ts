import { type GenerateInput, MAX_PROMPT_LENGTH, promptSchema } from '@crochet/contracts';
import { difficultySchema, yarnWeightSchema } from '@crochet/pattern';
import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

export const GENERATE_INPUT: ValueKey<GenerateInput> = {
  name: 'generateInput',
  schema: z.object({ prompt: z.string(), difficulty: difficultySchema, yarnWeight: yarnWeightSchema }),
  defaultValue: { prompt: '', difficulty: 'easy', yarnWeight: 4 },
};

export const REFINE_INSTRUCTION: ValueKey<string> = { name: 'refineInstruction', schema: z.string(), defaultValue: '' };

/** An empty prompt is an error only after a submission. */
export function getPromptError(prompt: string, isSubmitted: boolean): string | undefined {
  if (prompt.trim() === '') {
    return isSubmitted ? 'Write a few words first.' : undefined;
  }
  return promptSchema.safeParse(prompt).success
    ? undefined
    : `Use up to ${MAX_PROMPT_LENGTH} characters. This has ${prompt.trim().length}.`;
}
