import type { GuideEntry } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { VStack } from '../../../ui/Stack';
import { Caption } from '../../../ui/Text';
import type { PlayableVideo } from '../useGuideVideo';
import { VideoFrame } from '../VideoFrame';
import { PlayerOptions } from './PlayerOptions';
import { ScrubBar } from './ScrubBar';
import { StepCaption } from './StepCaption';
import { StepList } from './StepList';
import { VideoController } from './VideoController';
import { findChapterIndex, listChapterTimes } from './videoTimes';

interface VideoPlayerProps {
  entry: GuideEntry;
  video: PlayableVideo;
  /** Called when a written step is tapped, since the video may have scrolled out of view. */
  onStepPress: () => void;
  onError: () => void;
}

/** The video with its controls, and the written steps that follow it. */
export function VideoPlayer({ entry, video, onStepPress, onError }: VideoPlayerProps): ReactElement {
  const navigation = useNavigation();
  const { StitchVideo } = useServices();
  const { handedness } = useSettings();
  const [isMirrored, setIsMirrored] = useState(handedness === 'left');
  const [controller] = useState(() => new VideoController(video.durationSeconds));
  // A covered screen stays mounted, so its video would keep playing.
  useEffect(() => navigation.addListener('blur', controller.pause), [navigation, controller]);
  const chapterTimes = listChapterTimes(video);
  const chapterIndex = useStore(controller.store, (state) => findChapterIndex(chapterTimes, state.currentSeconds));
  const playbackRate = useStore(controller.store, (state) => state.playbackRate);
  const playChapter = (index: number): void => controller.playFrom(chapterTimes[index] ?? 0);
  const playStep = (index: number): void => {
    playChapter(index);
    onStepPress();
  };
  return (
    <VStack>
      <VideoFrame>
        <Pressable
          role="img"
          aria-label={`Video of ${entry.title}`}
          onPress={controller.togglePlayback}
          style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
        >
          <StitchVideo
            ref={controller.videoRef}
            file={video.file}
            playbackRate={playbackRate}
            onError={onError}
            {...controller.listeners}
          />
        </Pressable>
      </VideoFrame>
      <ScrubBar controller={controller} />
      <StepCaption
        steps={entry.steps}
        chapterIndex={chapterIndex}
        chapterCount={chapterTimes.length}
        onSelectChapter={playChapter}
      />
      <PlayerOptions
        controller={controller}
        isMirrored={isMirrored}
        onToggleMirror={() => setIsMirrored(!isMirrored)}
      />
      {!video.isFilmed && (
        <Caption>
          A rendered animation, with the stitches drawn loose. Gold is the yarn from the ball, coral is on the hook, and
          teal is where the hook goes.
        </Caption>
      )}
      <StepList steps={entry.steps} currentIndex={chapterIndex} onStepPress={playStep} />
    </VStack>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
