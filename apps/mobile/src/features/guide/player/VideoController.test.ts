import { expect, it } from 'vitest';

import { VideoController } from './VideoController';

/** Returns a controller of a playing 30-second video, with markers A and B set in that order. */
function createPlayback({ a, b } = {}) {
  const controller = new VideoController(30);
  const video = { seconds: 0 };
  const playTo = (seconds) => controller.listeners.onTimeUpdate((video.seconds = seconds));
  controller.videoRef.current = {
    play: () => controller.listeners.onPlayingChange(true),
    pause: () => controller.listeners.onPlayingChange(false),
    seekTo: (seconds) => (video.seconds = seconds),
  };
  controller.togglePlayback();
  if (a !== undefined) {
    playTo(a);
    controller.setLoopStart();
  }
  if (b !== undefined) {
    playTo(b);
    controller.setLoopEnd();
  }
  const playToEnd = () => {
    video.seconds = 30;
    controller.listeners.onPlayingChange(false);
    controller.listeners.onEnd();
  };
  return { controller, video, playTo, playToEnd, getState: controller.store.getState };
}

it('returns to A on passing B', () => {
  const { video, playTo } = createPlayback({ a: 4, b: 9 });
  playTo(9.04);
  expect(video.seconds).toBe(4);
});

it.each([
  ['loops from the start when only B is set', { b: 9 }, 0, 9],
  ['swaps the markers when B is set before A', { a: 9, b: 4 }, 4, 9],
  ['keeps a loop at least half a second long', { a: 4, b: 4 }, 4, 4.5],
  ['keeps a loop inside the video', { a: 30, b: 30 }, 29.5, 30],
])('%s', (_title, markers, loopStartSeconds, loopEndSeconds) => {
  expect(createPlayback(markers).getState()).toMatchObject({ loopStartSeconds, loopEndSeconds });
});

it('clears B when A moves past it', () => {
  const { controller, getState } = createPlayback({ a: 4, b: 9 });
  controller.seekTo(12);
  controller.setLoopStart();
  expect(getState()).toMatchObject({ loopStartSeconds: 12, loopEndSeconds: null });
});

it('loops from the end of the video when only A is set', () => {
  const { video, playToEnd, getState } = createPlayback({ a: 4 });
  playToEnd();
  expect([video.seconds, getState().isPlaying]).toEqual([4, true]);
});

it('plays a finished video from its start', () => {
  const { controller, video, playToEnd } = createPlayback();
  playToEnd();
  controller.togglePlayback();
  expect(video.seconds).toBe(0);
});

it('clears the loop for a step outside it', () => {
  const { controller, getState } = createPlayback({ a: 4, b: 9 });
  controller.playFrom(20);
  expect(getState()).toMatchObject({ currentSeconds: 20, loopStartSeconds: null, loopEndSeconds: null });
});

it('ignores a late time update during a scrub', () => {
  const { controller, playTo, getState } = createPlayback();
  controller.startScrubbing();
  controller.seekTo(15);
  playTo(2);
  expect(getState().currentSeconds).toBe(15);
});

it('resumes playback after a scrub', () => {
  const { controller, getState } = createPlayback();
  controller.startScrubbing();
  controller.finishScrubbing(15);
  expect(getState()).toMatchObject({ currentSeconds: 15, isPlaying: true });
});

it('cycles through half, quarter and full speed', () => {
  const { controller, getState } = createPlayback();
  const rates = [1, 2, 3].map(() => {
    controller.cyclePlaybackRate();
    return getState().playbackRate;
  });
  expect(rates).toEqual([0.5, 0.25, 1]);
});
