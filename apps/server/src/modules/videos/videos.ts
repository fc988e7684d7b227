import { randomUUID } from 'node:crypto';

import { ApiError, describeRenderedVideo, type Video } from '@crochet/contracts';
import { getGuideEntry, GUIDE_IDS, type GuideId, type StepTimes } from '@crochet/pattern';

import renderedVersions from '../../../../../content/videos/manifest.json';
import { acquireLock } from '../../database/acquireLock';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { ModuleContext } from '../../ServerModule';
import { readMp4Duration } from './readMp4Duration';
import type { FilmedVideosTable } from './tables';

/** Longer than an upload or a download of the file can take. */
const FILE_DELETION_DELAY_SECONDS = 3600;

export function getStorageKey(version: string): string {
  return `videos/${version}`;
}

export function describeVideo(id: GuideId, filmed?: FilmedVideosTable): Video {
  if (!filmed) {
    return describeRenderedVideo(id, renderedVersions[id]);
  }
  return {
    id,
    version: filmed.version,
    isFilmed: true,
    durationSeconds: filmed.duration_seconds,
    stepStartSeconds: filmed.step_start_seconds,
    repeatStartSeconds: filmed.repeat_start_seconds,
  };
}

export async function listVideos({ database }: ModuleContext): Promise<Video[]> {
  const rows = await database.system.selectFrom('filmed_videos').selectAll().execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return GUIDE_IDS.map((id) => describeVideo(id, rowsById.get(id)));
}

export function findFilmedVideo({ database }: ModuleContext, id: string): Promise<FilmedVideosTable | undefined> {
  return database.system.selectFrom('filmed_videos').selectAll().where('id', '=', id).executeTakeFirst();
}

function validateStepTimes(
  id: GuideId,
  { stepStartSeconds, repeatStartSeconds }: StepTimes,
  durationSeconds: number,
): void {
  const stepCount = getGuideEntry(id, 'US').steps.length;
  if (stepStartSeconds.length !== stepCount) {
    throw new ApiError(
      'invalid_request',
      `stepStartSeconds must have ${stepCount} values, received ${stepStartSeconds.length}`,
    );
  }
  const startTimes = repeatStartSeconds === null ? stepStartSeconds : [...stepStartSeconds, repeatStartSeconds];
  if (startTimes.some((seconds, index) => seconds >= (startTimes[index + 1] ?? durationSeconds))) {
    throw new ApiError(
      'invalid_request',
      `Start times must ascend and be less than the duration of ${durationSeconds} s`,
    );
  }
}

function createFileDeletionJob(id: string, version: string): Parameters<typeof enqueueJob>[1] {
  return { name: 'deleteUnusedVideoFile', payload: { id, version }, delaySeconds: FILE_DELETION_DELAY_SECONDS };
}

/** Sets or, without `row`, removes the filmed video of `id`, and queues the deletion of the previous file. */
export async function setFilmedVideo(
  { database }: ModuleContext,
  id: GuideId,
  row?: FilmedVideosTable,
): Promise<Video> {
  await database.system.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `video:${id}`);
    const previous = await transaction
      .deleteFrom('filmed_videos')
      .where('id', '=', id)
      .returning('version')
      .executeTakeFirst();
    if (previous) {
      await enqueueJob(transaction, createFileDeletionJob(id, previous.version));
    }
    if (row) {
      await transaction.insertInto('filmed_videos').values(row).execute();
    }
  });
  return describeVideo(id, row);
}

export async function replaceVideo(
  context: ModuleContext,
  id: GuideId,
  bytes: Buffer,
  times: StepTimes,
): Promise<Video> {
  const durationSeconds = readMp4Duration(bytes);
  validateStepTimes(id, times, durationSeconds);
  const version = randomUUID();
  // If no row is committed below, this job removes the file.
  await enqueueJob(context.database.system, createFileDeletionJob(id, version));
  await context.mediaStorage.writeFile(getStorageKey(version), { bytes, contentType: 'video/mp4' });
  return setFilmedVideo(context, id, {
    id,
    version,
    byte_count: bytes.length,
    duration_seconds: durationSeconds,
    step_start_seconds: times.stepStartSeconds,
    repeat_start_seconds: times.repeatStartSeconds,
  });
}
