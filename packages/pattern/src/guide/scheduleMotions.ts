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

export interface MotionSchedule extends StepTimes {
  motions: ScheduledMotion[];
  durationSeconds: number;
}

function getSlowSeconds(motion: Motion): number {
  const closedLoopCount = motion.kind === 'pullThroughLoops' ? motion.loopCount : 0;
  return MOTION_SECONDS[motion.kind] + closedLoopCount * SECONDS_PER_CLOSED_LOOP;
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
      nextStartSeconds += durationSeconds + PAUSE_SECONDS / speed ** 2;
    });
    return sequenceStartSeconds;
  }

  const stepStartSeconds = steps.map((sequence, index) => appendMotions(sequence, index === 0));
  const [repeatStartSeconds = null] = repeats.map((sequence) => appendMotions(sequence, true, WORKING_SPEED));
  return { motions, stepStartSeconds, repeatStartSeconds, durationSeconds: nextStartSeconds + CLOSING_SECONDS };
}
