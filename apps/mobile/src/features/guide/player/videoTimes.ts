import type { StepTimes } from '@crochet/pattern';

/** A seek can land on the frame just before its target. */
const SEEK_TOLERANCE_SECONDS = 0.05;

/** Returns the start of each written step, followed by that of the demonstration at working speed. */
export function listChapterTimes({ stepStartSeconds, repeatStartSeconds }: StepTimes): number[] {
  return repeatStartSeconds === null ? stepStartSeconds : [...stepStartSeconds, repeatStartSeconds];
}

export function findChapterIndex(chapterTimes: number[], seconds: number): number {
  return Math.max(
    0,
    chapterTimes.findLastIndex((startSeconds) => startSeconds <= seconds + SEEK_TOLERANCE_SECONDS),
  );
}

/** Returns "1:05". */
export function formatVideoTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
