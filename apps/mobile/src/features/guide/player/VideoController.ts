import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VideoHandle, VideoListeners } from '../../../services/StitchVideo';

const MIN_LOOP_SECONDS = 0.5;
/** A player reports its last time slightly before the end. */
const END_TOLERANCE_SECONDS = 0.2;
const SLOWEST_RATE = 0.25;

export interface PlaybackState {
  currentSeconds: number;
  isPlaying: boolean;
  playbackRate: number;
  /** Marker A. Without marker B, the loop runs to the end of the video. */
  loopStartSeconds: number | null;
  /** Marker B. It is set only together with A, and is later. */
  loopEndSeconds: number | null;
}

/** The playback rules of one video: seeking, speed and the A-B loop. */
export class VideoController {
  readonly store: StoreApi<PlaybackState> = createStore<PlaybackState>(() => ({
    currentSeconds: 0,
    isPlaying: false,
    playbackRate: 1,
    loopStartSeconds: null,
    loopEndSeconds: null,
  }));
  readonly videoRef: { current: VideoHandle | null } = { current: null };
  private scrub: { wasPlaying: boolean } | null = null;

  constructor(readonly durationSeconds: number) {}

  readonly listeners: VideoListeners = {
    onPlayingChange: (isPlaying) => this.store.setState({ isPlaying }),
    onTimeUpdate: (currentSeconds) => {
      const { isPlaying, loopStartSeconds, loopEndSeconds } = this.store.getState();
      if (!isPlaying || this.scrub) {
        return;
      }
      if (currentSeconds >= (loopEndSeconds ?? Infinity)) {
        this.seekTo(loopStartSeconds ?? 0);
      } else {
        this.store.setState({ currentSeconds });
      }
    },
    onEnd: () => {
      this.store.setState({ currentSeconds: this.durationSeconds });
      if (this.store.getState().loopStartSeconds !== null && !this.scrub) {
        this.play();
      }
    },
  };

  readonly pause = (): void => this.videoRef.current?.pause();

  readonly togglePlayback = (): void => {
    if (this.store.getState().isPlaying) {
      this.pause();
    } else {
      this.play();
    }
  };

  readonly seekTo = (currentSeconds: number): void => {
    this.store.setState({ currentSeconds });
    this.videoRef.current?.seekTo(currentSeconds);
  };

  /** Plays from `seconds`, and clears a loop that does not contain that time. */
  readonly playFrom = (seconds: number): void => {
    const { loopStartSeconds, loopEndSeconds } = this.store.getState();
    if (seconds < (loopStartSeconds ?? 0) || seconds >= (loopEndSeconds ?? Infinity)) {
      this.clearLoop();
    }
    this.seekTo(seconds);
    this.videoRef.current?.play();
  };

  readonly startScrubbing = (): void => {
    this.scrub = { wasPlaying: this.store.getState().isPlaying };
    this.pause();
  };

  readonly finishScrubbing = (seconds: number): void => {
    const wasPlaying = this.scrub?.wasPlaying;
    this.scrub = null;
    this.seekTo(seconds);
    if (wasPlaying) {
      this.play();
    }
  };

  readonly setLoopStart = (): void => {
    const { currentSeconds, loopEndSeconds } = this.store.getState();
    const loopStartSeconds = Math.min(currentSeconds, this.durationSeconds - MIN_LOOP_SECONDS);
    const keepsEnd = loopEndSeconds !== null && loopEndSeconds >= loopStartSeconds + MIN_LOOP_SECONDS;
    this.store.setState({ loopStartSeconds, loopEndSeconds: keepsEnd ? loopEndSeconds : null });
  };

  /** The markers swap if B is set before A. */
  readonly setLoopEnd = (): void => {
    const state = this.store.getState();
    const markers = [state.loopStartSeconds ?? 0, state.currentSeconds];
    const loopStartSeconds = Math.min(...markers);
    this.store.setState({
      loopStartSeconds,
      loopEndSeconds: Math.max(...markers, loopStartSeconds + MIN_LOOP_SECONDS),
    });
  };

  readonly clearLoop = (): void => this.store.setState({ loopStartSeconds: null, loopEndSeconds: null });

  /** Goes through full, half and quarter speed. */
  readonly cyclePlaybackRate = (): void =>
    this.store.setState(({ playbackRate }) => ({ playbackRate: playbackRate === SLOWEST_RATE ? 1 : playbackRate / 2 }));

  private play(): void {
    const { currentSeconds, loopStartSeconds } = this.store.getState();
    if (currentSeconds >= this.durationSeconds - END_TOLERANCE_SECONDS) {
      this.seekTo(loopStartSeconds ?? 0);
    }
    this.videoRef.current?.play();
  }
}
