import { expect, it } from 'vitest';

import { createChatInput, createExchange, editChatDraft, getQuestion } from './chatThread';

const readImageBase64 = (imageKey) => `content of ${imageKey}`;

it('sends the last 20 messages and the draft', () => {
  const thread = Array.from({ length: 30 }, (_, index) => ({ role: 'user', text: String(index) }));
  const { messages } = createChatInput(thread, { text: 'draft' }, readImageBase64);
  expect([messages.length, messages[0].text, messages.at(-1).text]).toEqual([21, '10', 'draft']);
});

it('sends only the latest photo', () => {
  const thread = ['first', 'second'].map((imageKey) => ({ role: 'user', text: 'Look', imageKey }));
  const { messages } = createChatInput(thread, { text: 'And now?' }, readImageBase64);
  expect(messages.map(({ imageBase64 }) => imageBase64)).toEqual([undefined, 'content of second', undefined]);
});

it('orders an exchange after a message that is dated in the future', () => {
  const exchange = createExchange([{ createdAt: '2030-01-01T00:00:00.000Z' }], { text: 'Why?' }, 'Because.', 0);
  expect(exchange.map(({ createdAt }) => createdAt)).toEqual(['2030-01-01T00:00:00.001Z', '2030-01-01T00:00:00.002Z']);
});

it.each([
  [{ text: ' Why? ', imageKey: 'photo' }, 'Why?'],
  [{ text: '', imageKey: 'photo' }, 'What can you tell me about this?'],
  [{ text: '', rowContext: { label: 'Round 2', text: 'inc x 6' } }, 'How do I work this?'],
  [{ text: ' ' }, ''],
])('derives the question of the draft %j', (draft, expectedQuestion) => {
  expect(getQuestion(draft)).toBe(expectedQuestion);
});

it('drops the request id of a draft that is edited', () => {
  expect(editChatDraft({ text: 'Why?', requestId: 'first' }, { text: 'How?' })).toEqual({ text: 'How?' });
});
