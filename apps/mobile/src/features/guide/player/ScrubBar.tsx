import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../ui/IconButton';
import { Slider } from '../../../ui/Slider';
import { HStack } from '../../../ui/Stack';
import { Caption } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useColors } from '../../../ui/useColors';
import type { VideoController } from './VideoController';
import { formatVideoTime } from './videoTimes';

/** The play button, the position in the video with the looped range behind it, and the time. */
export function ScrubBar({ controller }: { controller: VideoController }): ReactElement {
  const colors = useColors();
  const { durationSeconds } = controller;
  const { currentSeconds, isPlaying, loopStartSeconds, loopEndSeconds } = useStore(controller.store);
  const toPercentage = (seconds: number): `${number}%` => `${(100 * seconds) / durationSeconds}%`;
  return (
    <HStack gap="sm">
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        tone="primary"
        size={52}
        onPress={controller.togglePlayback}
      />
      <View style={styles.track}>
        {loopStartSeconds !== null && (
          <View style={styles.thumbRange}>
            <View
              style={[
                styles.loop,
                { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
                {
                  left: toPercentage(loopStartSeconds),
                  right: toPercentage(durationSeconds - (loopEndSeconds ?? durationSeconds)),
                },
              ]}
            />
          </View>
        )}
        <Slider
          label="Position in the video"
          value={currentSeconds}
          maximumValue={durationSeconds}
          onSlidingStart={controller.startScrubbing}
          onValueChange={controller.seekTo}
          onSlidingComplete={controller.finishScrubbing}
        />
      </View>
      <Caption maxFontSizeMultiplier={1.3} style={styles.time}>
        {formatVideoTime(currentSeconds)} / {formatVideoTime(durationSeconds)}
      </Caption>
    </HStack>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  thumbRange: { position: 'absolute', inset: SPACING.md },
  loop: { position: 'absolute', top: -SPACING.xs, bottom: -SPACING.xs, borderLeftWidth: 2, borderRightWidth: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
