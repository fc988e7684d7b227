import { z } from 'zod';

export const MAX_CHAT_TEXT_LENGTH = 4000;

/** The row that a question is about. */
const rowContextSchema = z.object({
  /** Such as "Head, round 5". */
  label: z.string().max(MAX_CHAT_TEXT_LENGTH),
  /** The row and its neighbors, one a line. */
  text: z.string().max(MAX_CHAT_TEXT_LENGTH),
});
export type ChatRowContext = z.infer<typeof rowContextSchema>;

export const chatMessageSchema = z.object({
  threadId: z.uuid(),
  role: z.enum(['user', 'assistant']),
  text: z.string().trim().min(1).max(MAX_CHAT_TEXT_LENGTH),
  imageKey: z.uuid().optional(),
  rowContext: rowContextSchema.optional(),
  createdAt: z.iso.datetime(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
