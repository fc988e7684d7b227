import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createFileForm } from '../../testing/createFileForm';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { videosModule } from './videosModule';

const readRenderedFile = (id) => readFileSync(`content/videos/${id}.mp4`);
/** Fake filmed footage, with a duration of 23 seconds. */
const FOOTAGE = readRenderedFile('slip-knot');

async function requestFile(client, id, headers = {}) {
  const { version } = (await client.inject({ url: `/videos/${id}` })).json();
  return client.inject({ url: `/videos/${id}/${version}`, headers });
}

function uploadFootage(user, id, { bytes = FOOTAGE, stepStartSeconds = '0, 4.5,9' } = {}) {
  const payload = createFileForm(bytes);
  return user.inject({ method: 'PUT', url: `/videos/${id}`, query: { stepStartSeconds }, payload });
}

async function createEditor() {
  const server = await createTestServer();
  return { server, editor: await createTestUser(server, { isEditor: true }) };
}

describe('watching', () => {
  it('lists a video for every entry', async () => {
    const server = await createTestServer();
    expect((await server.inject({ url: '/videos' })).json().videos).toHaveLength(31);
  });

  it('serves a free video without a session', async () => {
    const response = await requestFile(await createTestServer(), 'magic-ring');
    expect(response.headers['content-type']).toBe('video/mp4');
    expect(response.rawPayload.equals(readRenderedFile('magic-ring'))).toBe(true);
  });

  it('rejects a Pro video request without a session', async () => {
    expect((await requestFile(await createTestServer(), 'shell')).json().code).toBe('pro_required');
  });

  it.each([
    ['a free user', { tier: 'free' }],
    ['an anonymous free session', { isAnonymous: true }],
    ['an expired trial', { tier: 'trial', proExpiresAt: '2020-01-01T00:00:00.000Z' }],
  ])('rejects a Pro video request from %s', async (_name, userOptions) => {
    const user = await createTestUser(await createTestServer(), userOptions);
    expect((await requestFile(user, 'shell')).json().code).toBe('pro_required');
  });

  it.each(['trial', 'pro'])('serves a range of a Pro video to a %s user, uncached', async (tier) => {
    const user = await createTestUser(await createTestServer(), { tier, proExpiresAt: '2100-01-01T00:00:00.000Z' });
    const response = await requestFile(user, 'shell', { range: 'bytes=4-7' });
    expect(response).toMatchObject({
      statusCode: 206,
      body: 'ftyp',
      headers: { 'cache-control': 'private, no-store' },
    });
  });

  it('rejects an unknown id', async () => {
    const server = await createTestServer();
    expect((await server.inject({ url: '/videos/manifest/1' })).json().code).toBe('invalid_request');
  });
});

describe('replacing', () => {
  it('needs an editor', async () => {
    const user = await createTestUser(await createTestServer(), { tier: 'pro' });
    expect((await uploadFootage(user, 'puff')).json().code).toBe('editor_required');
  });

  it('publishes the step times and duration of the footage', async () => {
    const { server, editor } = await createEditor();
    await uploadFootage(editor, 'puff');
    expect((await server.inject({ url: '/videos/puff' })).json()).toMatchObject({
      isFilmed: true,
      durationSeconds: expect.closeTo(29.4, 1),
      stepStartSeconds: [0, 4.5, 9],
      repeatStartSeconds: null,
    });
  });

  it('serves the footage', async () => {
    const { editor } = await createEditor();
    await uploadFootage(editor, 'puff');
    expect((await requestFile(editor, 'puff')).rawPayload.equals(FOOTAGE)).toBe(true);
  });

  it('keeps the footage of a Pro video locked', async () => {
    const { server, editor } = await createEditor();
    await uploadFootage(editor, 'puff');
    expect((await requestFile(server, 'puff')).json().code).toBe('pro_required');
  });

  it('stops serving the previous version', async () => {
    const { editor } = await createEditor();
    const { version } = (await uploadFootage(editor, 'puff')).json();
    await uploadFootage(editor, 'puff');
    expect((await editor.inject({ url: `/videos/puff/${version}` })).json().code).toBe('not_found');
  });

  it('deletes the previous file and keeps the current one', async () => {
    const { server, editor } = await createEditor();
    const videos = [(await uploadFootage(editor, 'puff')).json(), (await uploadFootage(editor, 'puff')).json()];
    await Promise.all(videos.map(videosModule.createJobHandlers(server.context).deleteUnusedVideoFile));
    expect(await server.context.mediaStorage.readFile(`videos/${videos[0].version}`)).toBeUndefined();
    expect((await requestFile(editor, 'puff')).statusCode).toBe(200);
  });

  it('restores the rendered video', async () => {
    const { editor } = await createEditor();
    await uploadFootage(editor, 'puff');
    await editor.inject({ method: 'DELETE', url: '/videos/puff' });
    expect((await requestFile(editor, 'puff')).rawPayload.equals(readRenderedFile('puff'))).toBe(true);
  });

  it.each([
    ['0,4', 'must have 3 values'],
    ['0,9,4', 'must ascend'],
    ['0,4,90', 'less than the duration'],
    ['0,,4', 'must be a number of seconds'],
  ])('rejects the step times %s', async (stepStartSeconds, message) => {
    const { editor } = await createEditor();
    expect((await uploadFootage(editor, 'puff', { stepStartSeconds })).json().message).toContain(message);
  });

  it.each([
    ['text', Buffer.from('This is not a video, whatever its name says.')],
    ['a truncated MP4', FOOTAGE.subarray(0, FOOTAGE.length - 100)],
    ['another codec', Buffer.from(FOOTAGE.toString('latin1').replace('avcC', 'hvcC'), 'latin1')],
  ])('rejects %s', async (_name, bytes) => {
    const { editor } = await createEditor();
    expect((await uploadFootage(editor, 'puff', { bytes })).json().code).toBe('unsupported_media_type');
  });
});
