import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { StitchVideoProps } from '../services/StitchVideo';

/** expo-video cannot loop a range, so this bounds how far playback passes the end marker. */
const TIME_UPDATE_INTERVAL_SECONDS = 0.05;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  player.audioMixingMode = 'mixWithOthers';
}

export function ExpoStitchVideo({
  ref,
  file,
  playbackRate,
  onTimeUpdate,
  onPlayingChange,
  onEnd,
  onError,
}: StitchVideoProps): ReactElement {
  const player = useVideoPlayer(file, configurePlayer);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate(currentTime));
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    // Android stops playing while it buffers after each seek, which is not a pause.
    if (isPlaying || player.status !== 'loading') {
      onPlayingChange(isPlaying);
    }
  });
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });
  useEffect(() => {
    const wasPlaying = player.playing;
    player.playbackRate = playbackRate;
    // Setting the rate of an AVPlayer starts it.
    if (Platform.OS === 'ios' && !wasPlaying) {
      player.pause();
    }
  }, [player, playbackRate]);
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => {
      player.pause();
      // A buffering player sends no event.
      onPlayingChange(false);
    },
    seekTo: (seconds) => {
      player.currentTime = seconds;
    },
  }));
  return (
    <View style={styles.container}>
      <VideoView
        player={player}
        nativeControls={false}
        // Android's default SurfaceView ignores the mirror transform and the rounded corners of its parent.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android, VideoView consumes each touch and dispatches a copy. The parent must receive the original.
  container: { flex: 1, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
