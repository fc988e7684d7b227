import { describeRenderedVideo, type Video } from '@crochet/contracts';
import type { GuideId } from '@crochet/pattern';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useApi } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { VideoFile } from '../../services/StitchVideo';
import { BUNDLED_VIDEOS } from './bundledMedia';
import { findDownloadedVideo, getVideoPath, setDownloadedVideo, updateDownloadedVideo } from './videoDownloads';

export interface PlayableVideo extends Video {
  file: VideoFile;
}

interface GuideVideo {
  /** Undefined until the video is on the device. */
  video: PlayableVideo | undefined;
  /** Why the last update failed, unless another one is running. */
  error: Error | null;
  /** Fetches the video again. Offline it keeps the download, which nothing could replace. */
  reloadVideo: () => void;
}

function findBundledVideo(id: GuideId): PlayableVideo | undefined {
  const file = BUNDLED_VIDEOS[id];
  return file === undefined ? undefined : { ...describeRenderedVideo(id, 'bundled'), file };
}

/** Returns the device's copy of a video at once, and updates it from the server in the background. */
export function useGuideVideo(id: GuideId): GuideVideo {
  const api = useApi();
  const { files, network } = useServices();
  const { deviceValueStore } = useStores();
  const storage = { files, deviceValueStore };
  const download = useSyncExternalStore(deviceValueStore.subscribe, () => findDownloadedVideo(storage, id));
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['video', id],
    queryFn: () => updateDownloadedVideo(api, storage, id),
  });
  return {
    video: download ? { ...download, file: files.getUri(getVideoPath(download)) } : findBundledVideo(id),
    error: isFetching ? null : error,
    reloadVideo: () => {
      if (network.isOnline()) {
        setDownloadedVideo(storage, id, null);
      }
      void refetch();
    },
  };
}
