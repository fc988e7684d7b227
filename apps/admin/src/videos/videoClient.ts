import { listVideosEndpoint, replaceVideoEndpoint, restoreVideoEndpoint, type Video } from '@crochet/contracts';
import { getGuideEntry } from '@crochet/pattern';

import type { ResourceClient } from '../api/ResourceClient';
import { sendRequest } from '../api/sendRequest';

export interface VideoRecord extends Video {
  title: string;
  steps: string[];
}

export interface VideoFormValues extends VideoRecord {
  /** The value of react-admin's FileInput. */
  upload: { rawFile: File; src: string };
}

function toRecord(video: Video): VideoRecord {
  const { title, steps } = getGuideEntry(video.id, 'US');
  return { ...video, title, steps };
}

export const videoClient: ResourceClient<VideoFormValues> = {
  listRecords: async () => (await sendRequest(listVideosEndpoint)).videos.map(toRecord),
  updateRecord: (id, { upload, stepStartSeconds, repeatStartSeconds }) =>
    sendRequest(replaceVideoEndpoint, {
      params: { id },
      querystring: {
        stepStartSeconds: stepStartSeconds.join(','),
        repeatStartSeconds: repeatStartSeconds ?? undefined,
      },
      file: upload.rawFile,
    }).then(toRecord),
  async deleteRecord(id) {
    await sendRequest(restoreVideoEndpoint, { params: { id } });
  },
};
