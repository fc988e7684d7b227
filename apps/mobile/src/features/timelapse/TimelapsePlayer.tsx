import { getPhotosPerSecond } from '@crochet/contracts';
import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatShortDate } from '../../formatting/formatDates';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../../ui/IconButton';
import { Slider } from '../../ui/Slider';
import { HStack, VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { usePhotoProblem } from '../progressPhotos/usePhotoProblem';
import type { ProgressPhoto } from '../progressPhotos/useProgressPhotos';

/** Plays `photos` once, at the rate of the exported video. */
export function TimelapsePlayer({ photos }: { photos: readonly ProgressPhoto[] }): ReactElement {
  const { clock } = useServices();
  const colors = useColors();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = photos.length - 1;
  const photoIndex = Math.min(requestedIndex, lastIndex);
  const photo = photos[photoIndex];
  const isPlaying = useIsFocused() && !isPaused && photoIndex < lastIndex;

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timerId = clock.setTimeout(
      () => setRequestedIndex(photoIndex + 1),
      1_000 / getPhotosPerSecond(photos.length),
    );
    return () => clock.clearTimeout(timerId);
  }, [clock, isPlaying, photoIndex, photos.length]);

  function togglePlayback(): void {
    setIsPaused(isPlaying);
    setRequestedIndex(photoIndex === lastIndex ? 0 : photoIndex);
  }

  return (
    <VStack>
      <View style={styles.frame}>
        {/* The next photo is mounted beneath the current one, so that it is decoded before its turn. */}
        {photos
          .slice(photoIndex, photoIndex + 2)
          .reverse()
          .map(({ id, data }) => (
            <View
              key={id}
              aria-hidden={id !== photo?.id}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.border }]}
            >
              <StoredPhoto
                storageKey={data.storageKey}
                label="Time-lapse"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          ))}
      </View>
      <HStack>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          tone="primary"
          onPress={togglePlayback}
        />
        <Slider
          label="Photo"
          accessibilityValue={{ text: `${photoIndex + 1} of ${photos.length}` }}
          step={1}
          maximumValue={lastIndex}
          value={photoIndex}
          onSlidingStart={() => setIsPaused(true)}
          onValueChange={setRequestedIndex}
          style={styles.slider}
        />
      </HStack>
      {photo && <PhotoCaption photo={photo} label={`Photo ${photoIndex + 1} of ${photos.length}`} />}
    </VStack>
  );
}

function PhotoCaption({ photo, label }: { photo: ProgressPhoto; label: string }): ReactElement {
  const problem = usePhotoProblem(photo.data.storageKey);
  return (
    <Text color="textSecondary" align="center">
      {label} · {problem?.label ?? formatShortDate(photo.data.takenAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  slider: { flex: 1 },
});
