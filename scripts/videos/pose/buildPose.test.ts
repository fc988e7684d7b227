import { getGuideEntry, GUIDE_IDS } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { createAnimation } from '../createAnimation';
import {
  countFrontCrossings,
  countTargetStrandsOnHook,
  getLargestMove,
  listFrontCrossings,
} from '../testing/measurePose';
import { buildPose } from './buildPose';

const STATED_LOOP_COUNT = /(\d+) (?:loops )?on the hook\.$/;
const LOOP_COUNT_CHANGES = { wrapYarn: 1, catchLoop: 1, dropLoop: -1, pullTail: -1 };
const YARN_WIDTH = 19;
const SAMPLES_PER_MOTION = 40;

function getEndSeconds({ startSeconds, durationSeconds }) {
  return startSeconds + durationSeconds;
}

function listShownMotions({ motions }) {
  return motions.filter(({ startSeconds }) => startSeconds >= 0);
}

/** Omits the earlier rows, which take most of the time of a pose. */
function buildWorkedPose(scene, seconds) {
  return buildPose({ ...scene, rowTops: [], rowPosts: [] }, seconds);
}

/** Counts the loops by the rules of crochet, with no geometry. */
function listExpectedLoopCounts({ motions }) {
  let loopCount = motions[0].motion.kind === 'formRing' ? 0 : 1;
  return motions.map(({ motion }) => (loopCount += LOOP_COUNT_CHANGES[motion.kind] ?? -(motion.loopCount ?? 0)));
}

describe.each(GUIDE_IDS)('%s', (id) => {
  const { scene, schedule } = createAnimation(id);

  it('draws the right number of loops on the hook after each motion, all wrapped from back to front', () => {
    const crossings = listShownMotions(schedule).map((motion) =>
      countFrontCrossings(buildWorkedPose(scene, getEndSeconds(motion))),
    );
    const expectedCounts = listExpectedLoopCounts(schedule).slice(-crossings.length);
    expect(crossings).toEqual(expectedCounts.map((downward) => ({ downward, upward: 0 })));
  });

  const statedCounts = getGuideEntry(id, 'US').steps.flatMap((step, index) => {
    const match = STATED_LOOP_COUNT.exec(step);
    return match ? [[index + 1, Number(match[1])]] : [];
  });
  it.each(statedCounts)('ends written step %i with the %i loops that it states', (stepNumber, loopCount) => {
    const pose = buildPose(scene, schedule.stepStartSeconds[stepNumber]);
    expect(countFrontCrossings(pose).downward + countTargetStrandsOnHook(pose)).toBe(loopCount);
  });
});

it.each([
  ['single-crochet', 2],
  ['magic-ring', 2],
  ['front-post', 2],
  ['back-post', 0],
  ['back-loop', 1],
  ['front-loop', 1],
  ['invisible-decrease', 2],
  ['picot', 1],
])('inserts the hook for %s under %i strands', (id, strandCount) => {
  const { scene, schedule } = createAnimation(id);
  const insertion = schedule.motions.findLast(({ motion }) => motion.kind === 'insertHook');
  expect(countTargetStrandsOnHook(buildPose(scene, getEndSeconds(insertion)))).toBe(strandCount);
});

describe.each(['puff', 'bobble', 'dc2tog'])('the loops of an unfinished %s with the hook inserted', (id) => {
  const { scene, schedule } = createAnimation(id);
  const insertion = schedule.motions.findLast(({ motion }) => motion.kind === 'insertHook');
  const crossings = listFrontCrossings(buildPose(scene, getEndSeconds(insertion)));

  it('lie across the shaft, not along it', () => {
    expect(Math.min(...crossings.map(({ degrees }) => degrees))).toBeGreaterThan(60);
  });

  it('leave the shaft visible between them', () => {
    const gaps = crossings.slice(1).map(({ x }, index) => crossings[index].x - x);
    expect(Math.min(...gaps)).toBeGreaterThan(2 * YARN_WIDTH);
  });
});

it('works a magic ring from one unbroken strand', () => {
  const { scene, schedule } = createAnimation('magic-ring');
  expect(buildPose(scene, schedule.durationSeconds).strands).toHaveLength(1);
});

it.each(['chain', 'slip-knot', 'slip-stitch', 'double-crochet'])('moves the yarn of %s without a jump', (id) => {
  const { scene, schedule } = createAnimation(id);
  const poses = listShownMotions(schedule)
    .slice(0, 8)
    .flatMap(({ startSeconds, durationSeconds }) =>
      Array.from({ length: SAMPLES_PER_MOTION }, (_, index) =>
        buildWorkedPose(scene, startSeconds + (durationSeconds * index) / SAMPLES_PER_MOTION),
      ),
    );
  expect(Math.max(...poses.slice(1).map((pose, index) => getLargestMove(poses[index], pose)))).toBeLessThan(60);
});
