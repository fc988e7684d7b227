import { readFileSync } from 'node:fs';

import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { FakeStitchVideo } from '@crochet/fakes/FakeStitchVideo';
import { pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const VIDEO_LABEL = /^Video of /;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Queries by label, which is much faster than by role on the long list of entries. */
async function openEntry(title) {
  await pressButton('Stitch guide');
  fireEvent.press(await screen.findByLabelText(title));
  await screen.findByText('Common mistakes');
}

async function launchAtEntry(title, deviceServices = createFakeServices()) {
  const video = new FakeStitchVideo();
  const services = { ...deviceServices, StitchVideo: video.Component };
  await renderApp(services);
  await openEntry(title);
  return { video, services };
}

async function publishFootage(id, stepStartSeconds) {
  const { accessToken } = await server.call('createSession', { isEditor: true });
  const body = Buffer.concat([
    Buffer.from('--part\r\nContent-Disposition: form-data; name="file"; filename="footage.mp4"\r\n\r\n'),
    readFileSync('content/videos/slip-knot.mp4'),
    Buffer.from('\r\n--part--\r\n'),
  ]);
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'multipart/form-data; boundary=part' };
  const response = await fetch(`${server.url}/videos/${id}?stepStartSeconds=${stepStartSeconds}`, {
    method: 'PUT',
    headers,
    body,
  });
  return response.json();
}

it('Mirror mode', async () => {
  const { video } = await launchAtEntry('Single crochet', await createSignedInServices(server));
  await pressButton('Play');
  act(() => video.advanceTime(3));
  await pressButton('Set A');
  act(() => video.advanceTime(2));
  await pressButton('Set B');
  fireEvent.press(screen.getByRole('switch', { name: 'Mirror' }));

  const times = Array.from({ length: 5 }, () => {
    act(() => video.advanceTime(1));
    return video.currentSeconds;
  });

  expect(times).toEqual([3, 4, 3, 4, 3]);
  expect(screen.getByRole('img', { name: 'Video of Single crochet' })).toHaveStyle(MIRRORED);
});

it('mirrors the video by default for a left-handed user', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await pressButton('Settings');
  fireEvent.press(await screen.findByRole('radio', { name: /^Left/ }));

  await restartApp(services);
  await openEntry('Chain');

  expect(screen.getByRole('img', { name: 'Video of Chain' })).toHaveStyle(MIRRORED);
});

it('plays a written step when it is tapped', async () => {
  const { video } = await launchAtEntry('Single crochet');
  await pressButton(/^Play step 2/);
  expect(video).toMatchObject({ currentSeconds: 5, isPlaying: true });
});

it('captions the step that is playing', async () => {
  const { video } = await launchAtEntry('Single crochet');
  await pressButton('Play');
  act(() => video.advanceTime(12));
  expect(screen.getByText('Step 3 of 3')).toBeVisible();
});

it('shows a free user the written steps of a Pro video, and no video', async () => {
  await launchAtEntry('Picot');
  expect(screen.getByRole('button', { name: 'Watch with Pro' })).toBeVisible();
  expect(screen.getByText('Chain 3.')).toBeVisible();
  expect(screen.queryByLabelText(VIDEO_LABEL)).toBeNull();
});

it('plays a Pro video offline once it has been watched', async () => {
  const { services, video } = await launchAtEntry('Picot', await createSignedInServices(server, { tier: 'pro' }));
  await screen.findByLabelText(VIDEO_LABEL);

  act(() => services.network.setAirplaneMode(true));
  await restartApp(services);
  await openEntry('Picot');

  expect(screen.getByLabelText(VIDEO_LABEL)).toBeVisible();
  const bytes = services.files.readFile(video.props.file.replace(services.files.getUri(''), ''));
  expect(readFileSync('content/videos/picot.mp4').equals(bytes)).toBe(true);
});

it('downloads a Pro video when the connection returns', async () => {
  const services = await createSignedInServices(server, { tier: 'pro' });
  services.network.setAirplaneMode(true);
  await launchAtEntry('Picot', services);
  await screen.findByText('Needs a connection');

  act(() => services.network.setAirplaneMode(false));

  expect(await screen.findByLabelText(VIDEO_LABEL)).toBeVisible();
});

it('retries a failed playback offline with the downloaded copy', async () => {
  const { services, video } = await launchAtEntry('Picot', await createSignedInServices(server, { tier: 'pro' }));
  await screen.findByLabelText(VIDEO_LABEL);
  act(() => services.network.setAirplaneMode(true));
  act(() => video.props.onError());
  await pressButton('Try again');
  expect(await screen.findByLabelText(VIDEO_LABEL)).toBeVisible();
});

it("plays an editor's footage, with its step times, instead of a bundled video", async () => {
  const { version } = await publishFootage('chain', '0,7,15');
  const { video } = await launchAtEntry('Chain', createOnlineServices(server));
  await waitFor(() => expect(video.props.file).toBe(`file:///documents/videos/chain-${version}.mp4`));

  await pressButton(/^Play step 3/);

  expect(video.currentSeconds).toBe(15);
});

it('deletes a download that an editor has replaced', async () => {
  const { services } = await launchAtEntry('Puff stitch', await createSignedInServices(server, { tier: 'pro' }));
  await screen.findByLabelText(VIDEO_LABEL);
  const { version } = await publishFootage('puff', '0,7,15');

  await restartApp(services);
  await openEntry('Puff stitch');

  await waitFor(() => expect(services.files.listFiles('videos')).toEqual([`puff-${version}.mp4`]));
});
