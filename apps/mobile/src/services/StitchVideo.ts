import type { ComponentType, Ref } from 'react';

/** A bundled asset, or the URI of a file. */
export type VideoFile = number | string;

export interface VideoHandle {
  play: () => void;
  pause: () => void;
  seekTo: (seconds: number) => void;
}

export interface VideoListeners {
  /** Called many times a second during playback. */
  onTimeUpdate: (seconds: number) => void;
  /** Also called when the system pauses the video, as it does in the background. */
  onPlayingChange: (isPlaying: boolean) => void;
  onEnd: () => void;
}

export interface StitchVideoProps extends VideoListeners {
  ref: Ref<VideoHandle>;
  file: VideoFile;
  playbackRate: number;
  onError: () => void;
}

/** Fills its parent with a video that starts paused and has no controls of its own. */
export type StitchVideo = ComponentType<StitchVideoProps>;
