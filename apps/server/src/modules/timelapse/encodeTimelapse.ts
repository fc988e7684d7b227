import { ApiError, type ApiErrorCode, getPhotosPerSecond } from '@crochet/contracts';
import sharp from 'sharp';
import { z } from 'zod';

import type { ModuleContext } from '../../ServerModule';
import { readUserFile, saveUserFile } from '../media/userFiles';
import type { VideoEncoder } from './VideoEncoder';

const FRAME_SIZE_PX = 1080;
const BACKGROUND_COLOR = '#FAF6F0';
/** Preparing the frames takes about this share of the time, and encoding them takes the rest. */
const FRAME_PROGRESS_SHARE = 0.7;

export const timelapseJobSchema = z.object({ id: z.uuid(), userId: z.uuid(), photoKeys: z.array(z.uuid()) });
export type TimelapseJob = z.infer<typeof timelapseJobSchema>;

export function requireVideoEncoder({ videoEncoder }: ModuleContext): VideoEncoder {
  if (!videoEncoder) {
    throw new ApiError('feature_unavailable', 'Time-lapse export needs ffmpeg in PATH');
  }
  return videoEncoder;
}

/** Records a failure instead of throwing it: the user is waiting, and a retry hours later would help nobody. */
export async function encodeTimelapse(context: ModuleContext, job: TimelapseJob): Promise<void> {
  try {
    const framesPerSecond = getPhotosPerSecond(job.photoKeys.length);
    const bytes = await requireVideoEncoder(context).encodeVideo(createFrames(context, job), framesPerSecond);
    await saveUserFile(context, job.userId, { bytes, contentType: 'video/mp4' }, job.id);
    await updateTimelapse(context, job, { progress: 1 });
  } catch (error) {
    context.logger.error(error, `Time-lapse ${job.id} failed`);
    await updateTimelapse(context, job, { error_code: error instanceof ApiError ? error.code : 'internal_error' });
  }
}

async function* createFrames(context: ModuleContext, job: TimelapseJob): AsyncIterable<Buffer> {
  for (const [index, photoKey] of job.photoKeys.entries()) {
    const { bytes } = await readUserFile(context, job.userId, photoKey);
    yield await sharp(bytes)
      .resize(FRAME_SIZE_PX, FRAME_SIZE_PX, { fit: 'contain', background: BACKGROUND_COLOR })
      .flatten({ background: BACKGROUND_COLOR })
      .jpeg({ quality: 90 })
      .toBuffer();
    await updateTimelapse(context, job, { progress: (FRAME_PROGRESS_SHARE * (index + 1)) / job.photoKeys.length });
  }
}

async function updateTimelapse(
  { database }: ModuleContext,
  { id, userId }: TimelapseJob,
  changes: { progress: number } | { error_code: ApiErrorCode },
): Promise<void> {
  await database.system
    .updateTable('timelapses')
    .set(changes)
    .where('owner_id', '=', userId)
    .where('id', '=', id)
    .execute();
}
