import type { StitchVideoProps } from '@crochet/mobile/src/services/StitchVideo';
import { useImperativeHandle } from 'react';

/** A video that draws nothing, and whose time passes only in `advanceTime`. */
export class FakeStitchVideo {
  currentSeconds = 0;
  isPlaying = false;
  props: StitchVideoProps | undefined;

  readonly Component = createComponent(this);

  advanceTime(seconds: number): void {
    if (this.isPlaying && this.props) {
      this.currentSeconds += seconds * this.props.playbackRate;
      this.props.onTimeUpdate(this.currentSeconds);
    }
  }

  setPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    this.props?.onPlayingChange(isPlaying);
  }
}

function createComponent(video: FakeStitchVideo): (props: StitchVideoProps) => null {
  return function StitchVideo(props) {
    video.props = props;
    useImperativeHandle(props.ref, () => ({
      play: () => video.setPlaying(true),
      pause: () => video.setPlaying(false),
      seekTo: (seconds) => {
        video.currentSeconds = seconds;
      },
    }));
    return null;
  };
}
