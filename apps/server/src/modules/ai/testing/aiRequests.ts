import { randomUUID } from 'node:crypto';

import { FakeAiModels } from '@crochet/dev-server/fakes/FakeAiModels';
import { SAMPLE_PROPOSAL } from '@crochet/dev-server/fakes/sampleAiOutputs';
import { vi } from 'vitest';

import { createFileForm } from '../../../testing/createFileForm';
import { createTestServer } from '../../../testing/createTestServer';
import { createTestUser } from '../../../testing/createTestUser';

export const GENERATE_INPUT = { prompt: 'A small clementine', difficulty: 'easy', yarnWeight: 4 };
export const CHAT_INPUT = { messages: [{ role: 'user', text: 'How do I count stitches?' }] };

/** Starts a server whose model returns `outputs` in order, and the samples after them. */
export async function startWithOutputs(outputs = [], { userOptions, ...dependencies } = {}) {
  const aiModels = new FakeAiModels();
  const generateOutput = vi.spyOn(aiModels, 'generateOutput');
  outputs.forEach((output) => generateOutput.mockResolvedValueOnce(output));
  const server = await createTestServer({ aiModels, ...dependencies });
  const user = await createTestUser(server, userOptions);
  const listPrompts = () => generateOutput.mock.calls.map(([, prompt]) => prompt);
  return { server, user, aiModels, generateOutput, listPrompts };
}

export function sendAiRequest(user, operation, payload, query = {}) {
  return user.inject({
    method: 'POST',
    url: `/ai/${operation}`,
    query: { requestId: randomUUID(), ...query },
    payload,
  });
}

export function sendAiUpload(user, operation, bytes) {
  return sendAiRequest(user, operation, createFileForm(bytes));
}

export async function getUsedCounts(user) {
  return (await user.inject({ url: '/ai/usage' })).json().usedCounts;
}

export function createPiece(name, lines, fields = {}) {
  return { ...SAMPLE_PROPOSAL.pieces[0], name, lines, shape: 'flat', ...fields };
}

export function createProposal(lines, fields = {}) {
  return {
    ...SAMPLE_PROPOSAL,
    category: 'home',
    pieces: [createPiece('Mat', lines)],
    finishing: [],
    ...fields,
  };
}
