import { type AiPreferences, type ChatInput, MAX_CHAT_TEXT_LENGTH } from '@crochet/contracts';

import { normalizeImage } from '../../media/normalizeImage';
import type { CallModel, PromptMessage } from '../AiModels';
import { chatAnswerOutputSchema } from '../outputSchemas';
import { DATA_INSTRUCTION, describePreferences } from '../sharedInstructions';
import { stripMarkdown } from '../stripMarkdown';

const INSTRUCTIONS = `You are a patient crochet teacher in a phone app. Answer the last "question". "currentRow", when present, names the row that the user is working and quotes it with its neighbours.
- Start with the answer, and use at most 200 words of plain text without Markdown. Put each step on a numbered line.
- Show your sums when you count stitches. For a whole pattern, point to the app's Check and Generate tools, which verify every row.
- Describe only what a photo shows, and say when you are unsure.
- If the question is not about crochet, yarn or related crafts, say kindly that you help only with those.

${DATA_INSTRUCTION}`;

async function toPromptMessage({
  role,
  text,
  rowContext,
  imageBase64,
}: ChatInput['messages'][number]): Promise<PromptMessage> {
  if (role === 'assistant') {
    return { role, text: JSON.stringify({ answer: text }) };
  }
  const image = imageBase64 ? await normalizeImage(Buffer.from(imageBase64, 'base64')) : undefined;
  return { role, text: JSON.stringify({ question: text, currentRow: rowContext }), image };
}

export async function answerChat(
  callModel: CallModel,
  { messages }: ChatInput,
  preferences: AiPreferences,
): Promise<{ text: string }> {
  const { answer } = await callModel({
    system: `${INSTRUCTIONS}\n\n${describePreferences(preferences)}`,
    messages: await Promise.all(messages.map(toPromptMessage)),
    outputName: 'chatAnswer',
    outputSchema: chatAnswerOutputSchema,
  });
  return { text: stripMarkdown(answer).trim().slice(0, MAX_CHAT_TEXT_LENGTH) };
}
