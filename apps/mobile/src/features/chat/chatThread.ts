import {
  type ChatInput,
  type ChatMessage,
  chatMessageSchema,
  deriveRecordId,
  MAX_CHAT_HISTORY_COUNT,
} from '@crochet/contracts';
import { z } from 'zod';

import { sortOldestFirst } from '../../storage/sortByTime';
import type { ValueKey } from '../../storage/ValueStore';

/** An account has one thread, on all of its devices. */
const THREAD_ID = deriveRecordId('chatMessage', 'thread');

const chatDraftSchema = chatMessageSchema.pick({ imageKey: true, rowContext: true }).extend({
  text: z.string(),
  /** Set once the draft has been sent, so that sending it again after a restart or a lost response is charged once. */
  requestId: z.uuid().optional(),
});
export type ChatDraft = z.infer<typeof chatDraftSchema>;

/** It joins the thread only with its answer, so a failed message stays in the field. */
export const CHAT_DRAFT: ValueKey<ChatDraft> = {
  name: 'chatDraft',
  schema: chatDraftSchema,
  defaultValue: { text: '' },
};

/** An edited draft is another request. */
export function editChatDraft(draft: ChatDraft, changes: Partial<ChatDraft>): ChatDraft {
  return { ...draft, ...changes, requestId: undefined };
}

/** Returns the text to send for `draft`: its own, or else a question about its attachment, or else an empty string. */
export function getQuestion({ text, imageKey, rowContext }: ChatDraft): string {
  if (text.trim() !== '') {
    return text.trim();
  }
  if (rowContext) {
    return imageKey === undefined ? 'How do I work this?' : 'Does this look right?';
  }
  return imageKey === undefined ? '' : 'What can you tell me about this?';
}

/** Returns `messages` oldest first. */
export function sortMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  return sortOldestFirst(messages, ({ createdAt }) => Date.parse(createdAt));
}

/** Returns the end of the thread and `draft`, with only the latest of their photos. */
export function createChatInput(
  thread: readonly ChatMessage[],
  draft: ChatDraft,
  readImageBase64: (imageKey: string) => string | undefined,
): ChatInput {
  const messages = [...thread, { ...draft, role: 'user' as const }].slice(-MAX_CHAT_HISTORY_COUNT);
  const imageIndex = messages.findLastIndex(({ imageKey }) => imageKey !== undefined);
  return {
    messages: messages.map(({ role, text, rowContext, imageKey }, index) => ({
      role,
      text,
      rowContext,
      imageBase64: imageKey !== undefined && index === imageIndex ? readImageBase64(imageKey) : undefined,
    })),
  };
}

/** Dates the pair after the last message, which can come from a device whose clock is ahead. */
export function createExchange(
  thread: readonly ChatMessage[],
  { text, imageKey, rowContext }: ChatDraft,
  answer: string,
  time: number,
): ChatMessage[] {
  const lastMessage = thread.at(-1);
  const questionTime = Math.max(time, lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0);
  return [
    {
      threadId: THREAD_ID,
      role: 'user',
      text,
      imageKey,
      rowContext,
      createdAt: new Date(questionTime).toISOString(),
    },
    { threadId: THREAD_ID, role: 'assistant', text: answer, createdAt: new Date(questionTime + 1).toISOString() },
  ];
}
