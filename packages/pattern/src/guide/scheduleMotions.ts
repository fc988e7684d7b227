import type { Motion, VideoScript } from './motion';

export const WORKING_SPEED = 4;

const PAUSE_SECONDS = 0.5;
const OPENING_SECONDS = 0.5;
const CLOSING_SECONDS = 1.5;
const SECONDS_PER_CLOSED_LOOP = 0.4;

const MOTION_SECONDS: Record<Motion['kind'], number> = {
  hold: 3,
  wrapYarn: 2,
  insertHook: 4,
  pullUpLoop: 3.2,
  pullThroughLoops: 2.4,
  formRing: 5,
  closeRing: 4,
  turnWork: 3,
  changeYarn: 3.5,
  cutYarn: 3.5,
  pullTail: 3.5,
  tightenLoop: 2.5,
  dropLoop: 3,
  catchLoop: 2,
};

export interface ScheduledMotion {
  motion: Motion;
  /** Negative for a motion of the setup. */
  startSeconds: number;
  durationSeconds: number;
  /** Whether this is the first motion of the slow demonstration or of a repeat. */
  startsDemonstration: boolean;
}

export interface StepTimes {
  /** The start of each written step, in ascending order. */
  stepStartSeconds: number[];
  /** The start of the demonstration at working speed, if the video has one. */
  repeatStartSeconds: number | null;
}

interface ReplayedMotion {
  source: ScheduledMotion;
  startSeconds: number;
  durationSeconds: number;
}

export interface MotionSchedule extends StepTimes {
  motions: ScheduledMotion[];
  durationSeconds: number;
  /** The motions of the steps again, at working speed. Only a script without repeats has it. */
  replay?: ReplayedMotion[];
}

function getSlowSeconds(motion: Motion): number {
  const closedLoopCount = motion.kind === 'pullThroughLoops' ? motion.loopCount : 0;
  return MOTION_SECONDS[motion.kind] + closedLoopCount * SECONDS_PER_CLOSED_LOOP;
}

function getPauseSeconds(speed: number): number {
  return PAUSE_SECONDS / speed ** 2;
}

function appendReplay(schedule: MotionSchedule): MotionSchedule {
  const repeatStartSeconds = schedule.durationSeconds;
  const replay: ReplayedMotion[] = [];
  let startSeconds = repeatStartSeconds + OPENING_SECONDS;
  for (const source of schedule.motions.filter((scheduled) => scheduled.startSeconds >= 0)) {
    const durationSeconds = getSlowSeconds(source.motion) / WORKING_SPEED;
    replay.push({ source, startSeconds, durationSeconds });
    startSeconds += durationSeconds + getPauseSeconds(WORKING_SPEED);
  }
  return { ...schedule, repeatStartSeconds, durationSeconds: startSeconds + CLOSING_SECONDS, replay };
}

export function scheduleMotions({ setup, steps, repeats }: VideoScript): MotionSchedule {
  const motions: ScheduledMotion[] = setup.map((motion, index) => ({
    motion,
    startSeconds: index - setup.length - 1,
    durationSeconds: 1,
    startsDemonstration: false,
  }));
  let nextStartSeconds = OPENING_SECONDS;

  /** Returns the start time of `sequence`. */
  function appendMotions(sequence: Motion[], startsDemonstration: boolean, speedOverride?: number): number {
    const sequenceStartSeconds = nextStartSeconds;
    sequence.forEach((motion, index) => {
      const speed = speedOverride ?? motion.speed ?? 1;
      const durationSeconds = getSlowSeconds(motion) / speed;
      motions.push({
        motion,
        startSeconds: nextStartSeconds,
        durationSeconds,
        startsDemonstration: startsDemonstration && index === 0,
      });
      nextStartSeconds += durationSeconds + getPauseSeconds(speed);
    });
    return sequenceStartSeconds;
  }

  const stepStartSeconds = steps.map((sequence, index) => appendMotions(sequence, index === 0));
  const [repeatStartSeconds = null] = repeats.map((sequence) => appendMotions(sequence, true, WORKING_SPEED));
  const durationSeconds = nextStartSeconds + CLOSING_SECONDS;
  const schedule = { motions, stepStartSeconds, repeatStartSeconds, durationSeconds };
  return repeats.length > 0 ? schedule : appendReplay(schedule);
}

/** Maps `videoSeconds` to the timeline of `motions`. The two differ only during a replay. */
export function getSceneSeconds({ replay, repeatStartSeconds }: MotionSchedule, videoSeconds: number): number {
  if (!replay || repeatStartSeconds === null || videoSeconds < repeatStartSeconds) return videoSeconds;
  const current = replay.findLast(({ startSeconds }) => startSeconds <= videoSeconds);
  if (!current) return 0;
  const progress = Math.min(1, (videoSeconds - current.startSeconds) / current.durationSeconds);
  return current.source.startSeconds + progress * current.source.durationSeconds;
}
