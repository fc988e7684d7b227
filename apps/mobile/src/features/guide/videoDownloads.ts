import { FREE_VIDEO_IDS, getVideoEndpoint, getVideoFileEndpoint, type Video, videoSchema } from '@crochet/contracts';
import type { GuideId } from '@crochet/pattern';

import type { ApiClient } from '../../api/ApiClient';
import type { FileSystem } from '../../services/FileSystem';
import type { ValueKey, ValueStore } from '../../storage/ValueStore';

export interface VideoStorage {
  files: FileSystem;
  deviceValueStore: ValueStore;
}

function getValueKey(id: GuideId): ValueKey<Video | null> {
  return { name: `downloadedVideo/${id}`, schema: videoSchema.nullable(), defaultValue: null };
}

/** AVPlayer needs the extension to recognize a local file. */
export function getVideoPath({ id, version }: Video): string {
  return `videos/${id}-${version}.mp4`;
}

export function findDownloadedVideo({ files, deviceValueStore }: VideoStorage, id: GuideId): Video | null {
  const video = deviceValueStore.getValue(getValueKey(id));
  return video && files.hasFile(getVideoPath(video)) ? video : null;
}

/** Records `video`, whose file must exist, as the download of `id`, and deletes the file that it replaces. */
export function setDownloadedVideo(storage: VideoStorage, id: GuideId, video: Video | null): void {
  const previous = findDownloadedVideo(storage, id);
  storage.deviceValueStore.setValue(getValueKey(id), video);
  if (previous && previous.version !== video?.version) {
    storage.files.deleteFile(getVideoPath(previous));
  }
}

/** Downloads the server's current video of `id`, unless it is already on the device or in the bundle. */
export async function updateDownloadedVideo(api: ApiClient, storage: VideoStorage, id: GuideId): Promise<Video> {
  const video = await api.request(getVideoEndpoint, { params: { id } });
  if (FREE_VIDEO_IDS.includes(id) && !video.isFilmed) {
    setDownloadedVideo(storage, id, null);
  } else if (findDownloadedVideo(storage, id)?.version !== video.version) {
    const temporaryPath = await api.downloadFile(getVideoFileEndpoint, { params: { id, version: video.version } });
    storage.files.moveFile(temporaryPath, getVideoPath(video));
    setDownloadedVideo(storage, id, video);
  }
  return video;
}
