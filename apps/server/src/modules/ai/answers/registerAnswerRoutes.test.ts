import { expect, it, vi } from 'vitest';

import { createImage } from '../../media/testing/mediaRequests';
import { CHAT_INPUT, getUsedCounts, sendAiRequest, sendAiUpload, startWithOutputs } from '../testing/aiRequests';

const UNKNOWN_ROWS = { rows: ['[sc, Twig St] x 3 (12)'], termsStyle: 'US' };

function createDefinitions(...tokens) {
  return { definitions: tokens.map((token) => ({ token, meaning: 'A stitch.', consumedCount: 1, producedCount: 3 })) };
}

it.each(['explain', 'check'])('charges a token definition to %s', async (tool) => {
  const { user } = await startWithOutputs();
  await sendAiRequest(user, tool, UNKNOWN_ROWS);
  expect(await getUsedCounts(user)).toEqual({ [tool]: 1 });
});

it('drops definitions of known stitches and of text that is not in the rows', async () => {
  const { user } = await startWithOutputs([createDefinitions('sc', 'fern st', '', 'twig st')]);
  expect((await sendAiRequest(user, 'check', UNKNOWN_ROWS)).json()).toEqual(createDefinitions('twig st'));
});

it('charges nothing when the model defines no token', async () => {
  const { user } = await startWithOutputs([createDefinitions()]);
  expect((await sendAiRequest(user, 'check', UNKNOWN_ROWS)).json().code).toBe('ai_unknown_stitch');
  expect(await getUsedCounts(user)).toEqual({});
});

it('describes a yarn for one use of substitute', async () => {
  const { user } = await startWithOutputs();
  expect((await sendAiRequest(user, 'substitute', { name: 'Sample Cotton' })).json()).toMatchObject({ weight: 4 });
  expect(await getUsedCounts(user)).toEqual({ substitute: 1 });
});

it('charges nothing for an unknown yarn', async () => {
  const { user } = await startWithOutputs([{ yarn: null }]);
  expect((await sendAiRequest(user, 'substitute', { name: 'Mystery' })).json().code).toBe('ai_unknown_yarn');
  expect(await getUsedCounts(user)).toEqual({});
});

it('gives the model the photo and the row of a chat message', async () => {
  const { user, listPrompts } = await startWithOutputs();
  const imageBase64 = (await createImage().toBuffer()).toString('base64');
  const rowContext = { label: 'Round 2', text: 'Round 2: inc x 6 (12)' };
  await sendAiRequest(user, 'chat', { messages: [{ role: 'user', text: 'Is this right?', imageBase64, rowContext }] });
  expect(listPrompts()[0].messages).toMatchObject([
    {
      text: JSON.stringify({ question: 'Is this right?', currentRow: rowContext }),
      image: { contentType: 'image/jpeg' },
    },
  ]);
});

it('charges one use for a chat message and its transcription', async () => {
  const { user } = await startWithOutputs();
  const { text } = (await sendAiUpload(user, 'transcribe', 'audio')).json();
  await sendAiRequest(user, 'chat', { messages: [{ role: 'user', text }] });
  expect(await getUsedCounts(user)).toEqual({ chat: 1 });
});

it('rejects a transcription when no chat use is left', async () => {
  const { user } = await startWithOutputs([], { environment: { FREE_AI_USES_PER_MONTH: '1' } });
  await sendAiRequest(user, 'chat', CHAT_INPUT);
  expect((await sendAiUpload(user, 'transcribe', 'audio')).json().code).toBe('ai_quota_exceeded');
});

it('rejects audio that is larger than two minutes of recording', async () => {
  const { user } = await startWithOutputs();
  expect((await sendAiUpload(user, 'transcribe', Buffer.alloc(2_400_001))).json().code).toBe('payload_too_large');
});

it('reports audio without speech', async () => {
  const { user, aiModels } = await startWithOutputs();
  vi.spyOn(aiModels, 'transcribeAudio').mockResolvedValue(' ');
  expect((await sendAiUpload(user, 'transcribe', 'audio')).json().code).toBe('ai_no_speech');
});
