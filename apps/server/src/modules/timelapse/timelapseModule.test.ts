import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, it, vi } from 'vitest';

import { createTestDirectory } from '../../testing/createTestDirectory';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { uploadImage } from '../media/testing/mediaRequests';
import { deleteExpiredTimelapses } from './timelapses';

const fakeEncoder = { encodeVideo: () => Promise.resolve(Buffer.from('video')) };

async function setUpUser(dependencies = {}) {
  const environment = { MEDIA_DIRECTORY: createTestDirectory().path, PATH: process.env.PATH };
  const server = await createTestServer({ environment, ...dependencies });
  return { server, user: await createTestUser(server) };
}

async function uploadPhoto(user, background, width = 40, height = 30) {
  const url = await uploadImage(user, sharp({ create: { width, height, channels: 3, background } }).png());
  return url.split('/').at(-1);
}

function requestTimelapse(user, photoKeys = [randomUUID(), randomUUID()]) {
  return user.inject({ method: 'POST', url: '/timelapses', payload: { photoKeys } });
}

async function exportTimelapse(user, photoKeys) {
  const { id } = (await requestTimelapse(user, photoKeys)).json();
  const getFinalState = async () => {
    const state = (await user.inject({ url: `/timelapses/${id}` })).json();
    return state.status !== 'encoding' && state;
  };
  return vi.waitUntil(getFinalState, { timeout: 60_000 });
}

/** Returns the strongest color channel at the center of each frame. */
function listFrameColors(video) {
  const options = ['-v', 'error', '-i', '-', '-vf', 'format=rgb24,crop=1:1', '-f', 'rawvideo', '-'];
  const pixels = execFileSync('ffmpeg', options, { input: video });
  return Array.from({ length: pixels.length / 3 }, (_, index) => {
    const pixel = [...pixels.subarray(index * 3, index * 3 + 3)];
    return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
  });
}

it('encodes photos of different shapes as H.264, in order and for a second each', { timeout: 90_000 }, async () => {
  const { user } = await setUpUser();
  const photoKeys = [await uploadPhoto(user, 'blue', 41, 30), await uploadPhoto(user, 'red', 30, 75)];

  const { videoKey } = await exportTimelapse(user, photoKeys);

  const { headers, rawPayload } = await user.inject({ url: `/media/${videoKey}` });
  expect([headers['content-type'], rawPayload.includes('avcC')]).toEqual(['video/mp4', true]);
  expect(listFrameColors(rawPayload)).toEqual([...Array(30).fill('blue'), ...Array(30).fill('red')]);
});

it("fails for another user's photos", async () => {
  const { server, user } = await setUpUser();
  const photoKey = await uploadPhoto(user, 'blue');

  const state = await exportTimelapse(await createTestUser(server), [photoKey, photoKey]);

  expect(state).toEqual({ status: 'failed', code: 'not_found' });
});

it("hides another user's time-lapse", async () => {
  const { server, user } = await setUpUser({ videoEncoder: fakeEncoder });
  const { videoKey } = await exportTimelapse(user);
  const otherUser = await createTestUser(server);

  expect((await otherUser.inject({ url: `/timelapses/${videoKey}` })).statusCode).toBe(404);
});

it('reports a failure of the encoder', async () => {
  const { user } = await setUpUser({ videoEncoder: { encodeVideo: () => Promise.reject(new Error('exit code 1')) } });

  expect(await exportTimelapse(user)).toEqual({ status: 'failed', code: 'internal_error' });
});

it('is unavailable without ffmpeg', async () => {
  const { server, user } = await setUpUser({ environment: { PATH: createTestDirectory().path } });

  expect((await server.inject('/config')).json().features.timelapseExport).toBe(false);
  expect((await requestTimelapse(user)).json().code).toBe('feature_unavailable');
});

it.each([1, 301])('rejects %i photos', async (photoCount) => {
  const { user } = await setUpUser();

  const response = await requestTimelapse(user, Array(photoCount).fill(randomUUID()));

  expect(response.json().code).toBe('invalid_request');
});

it('deletes the video after a day', async () => {
  let time = Date.now();
  const { server, user } = await setUpUser({ videoEncoder: fakeEncoder, clock: { now: () => new Date(time) } });
  const { videoKey } = await exportTimelapse(user);
  time += 25 * 3_600_000;

  await deleteExpiredTimelapses(server.context);

  expect((await user.inject({ url: `/media/${videoKey}` })).statusCode).toBe(404);
});
