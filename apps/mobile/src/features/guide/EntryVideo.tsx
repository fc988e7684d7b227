import { isVideoLocked } from '@crochet/contracts';
import type { GuideEntry } from '@crochet/pattern';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useState } from 'react';

import { hasErrorCode } from '../../api/ConnectionError';
import { useEntitlement } from '../../hooks/useEntitlement';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ProgressCard } from '../../ui/ProgressCard';
import { VStack } from '../../ui/Stack';
import { WrittenSteps } from '../explain/ExplanationDetails';
import { useRequirePro } from '../subscription/useRequirePro';
import { VideoPlayer } from './player/VideoPlayer';
import { Poster } from './Poster';
import { useGuideVideo } from './useGuideVideo';
import { VideoFrame } from './VideoFrame';

interface EntryVideoProps {
  entry: GuideEntry;
  onStepPress: () => void;
}

/** The poster and the written steps. `children` say why there is no video. */
function StepsWithoutVideo({ entry, children }: { entry: GuideEntry; children: ReactNode }): ReactElement {
  return (
    <VStack gap="lg">
      <VideoFrame>
        <Poster id={entry.id} />
      </VideoFrame>
      {children}
      <WrittenSteps steps={entry.steps} />
    </VStack>
  );
}

function DownloadStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement {
  if (!error) {
    return <ProgressCard message="Downloading the video…" />;
  }
  if (hasErrorCode(error, 'offline')) {
    return <OfflineNotice message="This video downloads when you are back online. After that, it plays offline." />;
  }
  return <ErrorNotice title="The video did not download" error={error} onRetry={onRetry} />;
}

function UnlockedVideo({ entry, onStepPress }: EntryVideoProps): ReactElement {
  const { video, error, reloadVideo } = useGuideVideo(entry.id);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const retry = (): void => {
    setHasPlaybackFailed(false);
    reloadVideo();
  };
  if (video && !hasPlaybackFailed) {
    return (
      <VideoPlayer
        key={video.version}
        entry={entry}
        video={video}
        onStepPress={onStepPress}
        onError={() => setHasPlaybackFailed(true)}
      />
    );
  }
  return (
    <StepsWithoutVideo entry={entry}>
      {hasPlaybackFailed ? (
        <Notice tone="error" title="The video could not be played" message="Try again to load a fresh copy.">
          <Button label="Try again" onPress={retry} />
        </Notice>
      ) : (
        <DownloadStatus error={error} onRetry={retry} />
      )}
    </StepsWithoutVideo>
  );
}

/** An entry's video in its current state, above the written steps, which are always free. */
export function EntryVideo({ entry, onStepPress }: EntryVideoProps): ReactElement {
  const { tier } = useEntitlement();
  const requirePro = useRequirePro();
  if (!isVideoLocked(entry.id, tier)) {
    return <UnlockedVideo entry={entry} onStepPress={onStepPress} />;
  }
  return (
    <StepsWithoutVideo entry={entry}>
      <Notice tone="primary" icon={Lock} title="This video is part of Pro" message="The written steps below are free.">
        <Button label="Watch with Pro" onPress={() => void requirePro({ kind: 'video' })} />
      </Notice>
    </StepsWithoutVideo>
  );
}
