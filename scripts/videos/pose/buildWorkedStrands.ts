import { clampFraction, getCyclicItem, getItem, getLastItem, getSmoothStep, interpolate } from '@crochet/geometry/math';

import { interpolatePoint, type Point, setDepth, translatePoint } from '../point';
import type { Projection } from '../Projection';
import { BACK_DEPTH, isPostPart, LOOP_AGES, startsWithRing, type YarnLoop } from '../scene';
import { applyTarget } from './applyTarget';
import { buildLoopShape } from './buildLoopShape';
import { buildRing } from './buildRing';
import { getYarnColor, mixColors, TARGET_COLOR } from './colors';
import { FEED_DEPTH } from './hookShapes';
import { APPROACH_POINT_COUNT, LEG_POINT_COUNT } from './legShapes';
import { paintLoop } from './paintLoop';
import { paintShape, type Strand, type YarnSection } from './pose';

export const CUT_POSITION: Point = [-250, -173, 0];
const FEED_FRACTIONS = [0.03, 0.1, 0.5, 1];
/** The tail of the second yarn, relative to the point where that yarn joins the work. */
// prettier-ignore
const SECOND_TAIL: Point[] = [[70, 150, 0], [58, 60, 0], [30, -20, 0], [-10, -46, 0]];

function getEnd(strand: Strand): Point {
  return getLastItem(getLastItem(strand).points).position;
}

function buildFeed(start: Point, end: Point, color = getYarnColor(LOOP_AGES.workingYarn)): YarnSection {
  const shape = FEED_FRACTIONS.map((fraction) =>
    setDepth(interpolatePoint(start, end, fraction), Math.min(start[2], FEED_DEPTH)),
  );
  return { ...paintShape(shape, color), followsTip: true };
}

/** Returns `start` followed by those of `loops` that exist at the projection's time. */
function appendLoops(start: YarnSection, loops: YarnLoop[], projection: Projection, feed: Point): Strand {
  const { seconds } = projection;
  const strand = [start];
  for (const [index, loop] of loops.filter(({ startSeconds }) => startSeconds <= seconds).entries()) {
    const nextLoop = loops[index + 1];
    const age = loop.tracks.age.getValue(seconds);
    const shape = buildLoopShape(loop, { projection, source: getEnd(strand), feed, nextLoop });
    const gate = loop.gates.find(({ kind }) => !isPostPart(kind));
    const section = paintLoop(shape, getYarnColor(age, loop.isSecondColor), gate?.progress.getValue(seconds) ?? 0);
    section.followsTip = age === LOOP_AGES.workingYarn;
    section.layer = loop.tracks.layer.getValue(seconds);
    if (gate) {
      // The yarn behind the gate is part of the previous loop's stitch.
      const previousAge = loops[index - 1]?.tracks.age.getValue(seconds) ?? age;
      const entryColor = getYarnColor(interpolate(age, previousAge, clampFraction(age)), loop.isSecondColor);
      const exitPoints = loop.gates.length > 1 ? section.points.slice(-APPROACH_POINT_COUNT) : [];
      [...section.points.slice(0, APPROACH_POINT_COUNT), ...exitPoints].forEach((point) => (point.color = entryColor));
    }
    if (loop.stitchTop) {
      applyTarget(section, loop.stitchTop, projection);
    }
    strand.push(section);
  }
  return strand;
}

/** Removes `pointCount` control points, which may be fractional, from the end of `section`. */
function trimSection({ points }: YarnSection, pointCount: number): YarnSection {
  const kept = points.slice(0, points.length - Math.floor(pointCount));
  const last = getLastItem(kept);
  return {
    points: kept.with(-1, {
      ...last,
      position: interpolatePoint(last.position, getCyclicItem(kept, -2).position, pointCount % 1),
    }),
  };
}

/** Returns the work with its short tail, which is then pulled through the last loop, and the yarn from the ball. */
function cutStrand(strand: Strand, feed: Point, { values }: Projection): Strand[] {
  const end = getEnd(strand);
  const ballEnd = interpolatePoint(CUT_POSITION, feed, values.separationProgress * 0.9);
  const ballStrand = [paintShape([ballEnd, feed], getYarnColor(LOOP_AGES.workingYarn))];
  const pullProgress = values.tailProgress * 2;
  if (pullProgress < 1) {
    return [[...strand, buildFeed(end, interpolatePoint(CUT_POSITION, end, pullProgress))], ballStrand];
  }
  return [
    strand.with(-1, trimSection(getLastItem(strand), interpolate(4, LEG_POINT_COUNT + 3, pullProgress - 1))),
    ballStrand,
  ];
}

/** Returns the first yarn, dropped behind the work, and the second yarn, which comes in from the feed. */
function changeStrand(strand: Strand, feed: Point, projection: Projection): Strand[] {
  const { yarnChangeProgress } = projection.values;
  const end = getEnd(strand);
  const dropProgress = getSmoothStep(0, 0.5, yarnChangeProgress);
  const dropped = interpolatePoint(feed, translatePoint(end, -120, 420), dropProgress);
  const lastAge =
    projection.scene.loops.findLast((loop) => !loop.isSecondColor)?.tracks.age.getValue(projection.seconds) ?? 0;
  const [entryX, entryY] = interpolatePoint(feed, end, getSmoothStep(0.2, 1, yarnChangeProgress));
  const tail = SECOND_TAIL.map((offset) => translatePoint(offset, entryX, entryY, BACK_DEPTH - 10));
  const secondColor = getYarnColor(LOOP_AGES.workingYarn, true);
  const secondLoops = projection.scene.loops.filter((loop) => loop.isSecondColor);
  const second = appendLoops(paintShape(tail, secondColor), secondLoops, projection, feed);
  return [
    [...second, buildFeed(getEnd(second), feed, secondColor)],
    [...strand, buildFeed(end, dropped, getYarnColor(lastAge * dropProgress))],
  ];
}

/** The tail never has the color of the working yarn, which shows which of the two crosses over the other. */
function paintRing(shape: Point[], age: number, highlight: number): YarnSection {
  const points = shape.map((position, index) => {
    const tailAge = interpolate(
      LOOP_AGES.onHook,
      LOOP_AGES.workingYarn,
      getSmoothStep(0.45, 0.62, index / shape.length),
    );
    return { position, color: mixColors(getYarnColor(Math.max(age, tailAge)), TARGET_COLOR, highlight) };
  });
  return { points };
}

/** Returns the yarn before the first loop, and the point outside the frame that the working yarn runs to. */
function buildStart(projection: Projection): { section: YarnSection; feed: Point } {
  const { scene, values, hook, seconds } = projection;
  const feed: Point = [-900, hook.origin[1] * 0.6 - 300, FEED_DEPTH];
  const firstLoop = getItem(scene.loops, 0);
  const age = firstLoop.tracks.age.getValue(seconds);
  if (startsWithRing(scene.foundation)) {
    const ring = buildRing(projection, feed);
    return { section: paintRing(ring.shape, age, values.ringHighlight), feed: ring.feed };
  }
  const rowStart = setDepth(projection.projectNode(getItem(firstLoop.gates, 0).node), BACK_DEPTH);
  return { section: paintShape([rowStart], getYarnColor(age)), feed };
}

/** Returns the yarn that the script works with: one strand, or two after a cut or a change of color. */
export function buildWorkedStrands(projection: Projection): Strand[] {
  const { scene, values } = projection;
  const { section, feed } = buildStart(projection);
  const isCut = values.cutProgress === 1;
  const firstLoops = scene.loops.filter((loop) => !loop.isSecondColor);
  const strand = appendLoops(section, firstLoops, projection, isCut ? CUT_POSITION : feed);
  if (isCut) {
    return cutStrand(strand, feed, projection);
  }
  if (values.yarnChangeProgress > 0) {
    return changeStrand(strand, feed, projection);
  }
  return [[...strand, buildFeed(getEnd(strand), feed)]];
}
