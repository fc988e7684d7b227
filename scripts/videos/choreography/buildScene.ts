import type { Foundation, Motion, ScheduledMotion } from '@crochet/pattern';

import { LEVEL_HEIGHT, LOOP_AGES, type Scene, SLOT_SPACING, startsWithRing, STITCH_PITCH, WRAP_PHASES } from '../scene';
import { Track } from '../Track';
import { Choreographer, FIRST_SLOT } from './Choreographer';
import { createNode } from './fabric';
import { insertHook } from './insertHook';
import { pullThroughLoops } from './pullThroughLoops';
import { pullUpLoop } from './pullUpLoop';
import { SPECIAL_MOTIONS } from './specialMotions';
import { wrapYarn } from './wrapYarn';

const CROWDED_LOOP_COUNT = 6;
const CROWDED_SLOT_SPACING = 50;
/** Above the layer of any post. A scene in which no stitches share a hole has only layer 0. */
const TOP_LAYER = 10;

function applyMotion(work: Choreographer, motion: Motion, laterMotions: Motion[]): void {
  const [nextMotion] = laterMotions;
  switch (motion.kind) {
    case 'wrapYarn':
      wrapYarn(work, nextMotion);
      break;
    case 'insertHook':
      insertHook(work, motion, laterMotions);
      break;
    case 'pullUpLoop':
      pullUpLoop(work, nextMotion);
      break;
    case 'pullThroughLoops':
      pullThroughLoops(work, motion);
      break;
    default:
      SPECIAL_MOTIONS[motion.kind](work, nextMotion);
  }
}

/** Puts a loop on the hook, coming out of a stitch beyond the start of the row. */
function addStartingLoop(work: Choreographer): void {
  const { gates } = work.addLoop({
    shaftOffset: FIRST_SLOT,
    wrapPhase: WRAP_PHASES.caught,
    openProgress: 1,
    age: LOOP_AGES.onHook,
  });
  gates.push({
    node: createNode(STITCH_PITCH, -LEVEL_HEIGHT),
    kind: 'loops',
    progress: new Track(1),
    releasedLoops: [],
  });
}

/** Turns timed motions into the animation tracks of the hook, the yarn and the fabric. */
export function buildScene(foundation: Foundation, scheduledMotions: ScheduledMotion[]): Scene {
  const motions = scheduledMotions.map(({ motion }) => motion);
  const isCrowded = motions.some(
    (motion) => motion.kind === 'pullThroughLoops' && motion.loopCount >= CROWDED_LOOP_COUNT,
  );
  const hasSharedHole = motions.some((motion) => motion.kind === 'insertHook' && motion.target === 'same');
  const work = new Choreographer(
    foundation,
    isCrowded ? CROWDED_SLOT_SPACING : SLOT_SPACING,
    hasSharedHole ? TOP_LAYER : 0,
  );
  if (!startsWithRing(foundation)) {
    addStartingLoop(work);
  }
  scheduledMotions.forEach((scheduled, index) => {
    if (scheduled.startsDemonstration) {
      const isFirst = (scheduledMotions[index - 1]?.startSeconds ?? -1) < 0;
      work.timing = { startSeconds: isFirst ? -1 : scheduled.startSeconds, durationSeconds: 0.5 };
      work.markFinishedLoops([0, 1]);
    }
    work.timing = scheduled;
    applyMotion(work, scheduled.motion, motions.slice(index + 1));
  });
  return work.scene;
}
