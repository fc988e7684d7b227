import { getVideoScript, scheduleMotions } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { getDistance } from '../point';
import { Projection } from '../Projection';
import { findRest, LOOP_AGES } from '../scene';
import { buildScene } from './buildScene';

/** Returns the scene at the end of the last motion of `kind` in the written steps. */
function projectAfterMotion(id, kind) {
  const script = getVideoScript(id);
  const { motions, repeatStartSeconds } = scheduleMotions(script);
  const last = motions.findLast(
    ({ motion, startSeconds }) => motion.kind === kind && startSeconds < repeatStartSeconds,
  );
  return new Projection(buildScene(script.foundation, motions), last.startSeconds + last.durationSeconds);
}

function listReleasedLoops({ scene, seconds }) {
  return scene.loops.filter((loop) => findRest(loop, seconds));
}

function locateLoop(loop, projection) {
  return projection.projectNode(findRest(loop, projection.seconds).node);
}

/** A double crochet has one yarn over, around the middle of its post. */
function listLastYarnOvers(projection, count) {
  return listReleasedLoops(projection)
    .filter(({ gates }) => gates.length === 0)
    .slice(-count);
}

it('keeps the stitches of a magic ring around it during the sixth insertion', () => {
  const projection = projectAfterMotion('magic-ring', 'insertHook');
  const center = [0, projection.values.ringRadius, 0];
  const radii = listReleasedLoops(projection).map((loop) => getDistance(center, locateLoop(loop, projection)));
  expect(Math.max(...radii)).toBeLessThan(230);
});

it('stands the dropped loop of a popcorn clear of its stitches', () => {
  const projection = projectAfterMotion('popcorn', 'dropLoop');
  const xs = listReleasedLoops(projection).map((loop) => locateLoop(loop, projection)[0]);
  expect(xs.at(-1)).toBeLessThan(Math.min(...xs.slice(0, -1)));
});

it('leaves room between the five posts of a shell', () => {
  const projection = projectAfterMotion('shell', 'pullThroughLoops');
  const middles = listLastYarnOvers(projection, 5).map((loop) => locateLoop(loop, projection));
  const distances = middles.slice(1).map((middle, index) => getDistance(middles[index], middle));
  expect(Math.min(...distances)).toBeGreaterThan(70);
});

it('fades the finished posts of a shell before the next insertion', () => {
  const projection = projectAfterMotion('shell', 'insertHook');
  const ages = listLastYarnOvers(projection, 4).map(({ tracks }) => tracks.age.getValue(projection.seconds));
  expect(ages).toEqual(Array(4).fill(expect.closeTo(LOOP_AGES.finished)));
});

it.each(['bobble', 'popcorn', 'shell'])('gives the five posts of a %s alternating shades', (id) => {
  const projection = projectAfterMotion(id, 'hold');
  const ages = listLastYarnOvers(projection, 5).map(({ tracks }) => tracks.age.getValue(projection.seconds));
  expect(ages).toEqual([1.3, 1.68, 1.3, 1.68, 1.3].map((age) => expect.closeTo(age)));
});
