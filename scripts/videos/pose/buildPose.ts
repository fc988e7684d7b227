import { clampFraction, getCyclicItem, getItem, getLastItem, getSmoothStep, interpolate } from '@crochet/geometry/math';

import { Frame, interpolatePoint, type Point, setDepth, translatePoint } from '../point';
import { Projection } from '../Projection';
import {
  BACK_DEPTH,
  FABRIC_DEPTH,
  type Gate,
  isPostPart,
  LEVEL_HEIGHT,
  type Scene,
  startsWithRing,
  type TargetLoop,
  type YarnLoop,
} from '../scene';
import { applyTarget } from './applyTarget';
import { buildLoopShape } from './buildLoopShape';
import { buildRing } from './buildRing';
import { getYarnColor, mixColors, ROW_COLOR, TARGET_COLOR } from './colors';
import { FEED_DEPTH } from './hookShapes';
import { APPROACH_POINT_COUNT, LEG_POINT_COUNT, POST_ROW_DEPTH_OFFSETS } from './legShapes';
import { paintLoop } from './paintLoop';
import { paintShape, type Pose, type PropPose, type Strand, type YarnSection } from './pose';
import { buildRestLoop } from './restShapes';

const FEED_FRACTIONS = [0.03, 0.1, 0.5, 1];
const ROW_DEPTH_OFFSET = -14;
const LOWER_ROW_DEPTH_OFFSET = -35;
const CUT_POSITION: Point = [-250, -173, 0];

function getEnd(strand: Strand): Point {
  return getLastItem(getLastItem(strand).points).position;
}

function buildFeed(start: Point, end: Point, age: number, isSecondColor: boolean): YarnSection {
  const shape = FEED_FRACTIONS.map((fraction) =>
    setDepth(interpolatePoint(start, end, fraction), Math.min(start[2], FEED_DEPTH)),
  );
  return { ...paintShape(shape, getYarnColor(age, isSecondColor)), followsTip: true };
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
    section.followsTip = age === 0;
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
  const ballStrand = [paintShape([ballEnd, feed], getYarnColor(0))];
  const pullProgress = values.tailProgress * 2;
  if (pullProgress < 1) {
    return [[...strand, buildFeed(end, interpolatePoint(CUT_POSITION, end, pullProgress), 0, false)], ballStrand];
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
  const tailOffsets: Point[] = [
    [70, 150, 0],
    [58, 60, 0],
    [30, -20, 0],
    [-10, -46, 0],
  ];
  const [entryX, entryY] = interpolatePoint(feed, end, getSmoothStep(0.2, 1, yarnChangeProgress));
  const tail = tailOffsets.map((offset) => translatePoint(offset, entryX, entryY, BACK_DEPTH - 10));
  const secondLoops = projection.scene.loops.filter((loop) => loop.isSecondColor);
  const second = appendLoops(paintShape(tail, getYarnColor(0, true)), secondLoops, projection, feed);
  return [
    [...second, buildFeed(getEnd(second), feed, 0, true)],
    [...strand, buildFeed(end, dropped, lastAge * dropProgress, false)],
  ];
}

function buildStart(projection: Projection): { section: YarnSection; feed: Point } {
  const { scene, values, hook, seconds } = projection;
  const feed: Point = [-900, hook.origin[1] * 0.6 - 300, FEED_DEPTH];
  const firstLoop = getItem(scene.loops, 0);
  const color = mixColors(getYarnColor(firstLoop.tracks.age.getValue(seconds)), TARGET_COLOR, values.ringHighlight);
  if (startsWithRing(scene.foundation)) {
    const ring = buildRing(projection, feed);
    return { section: paintShape(ring.shape, color), feed: ring.feed };
  }
  const rowStart = setDepth(projection.projectNode(getItem(firstLoop.gates, 0).node), BACK_DEPTH);
  return { section: paintShape([rowStart], color), feed };
}

function buildWorkedStrands(projection: Projection): Strand[] {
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
  return [[...strand, buildFeed(getEnd(strand), feed, 0, false)]];
}

/** Each loop of an earlier row is a strand of its own, since the yarn that connects them would hide the holes. */
function buildRowStrand(loop: TargetLoop, kind: Gate['kind'], projection: Projection): Strand {
  const { foundation } = projection.scene;
  const postPart = foundation === 'frontPosts' ? 'frontPost' : 'backPost';
  const rowDepth =
    (foundation === `${postPart}s` ? POST_ROW_DEPTH_OFFSETS[postPart] : 0) +
    (loop.restNode.y.finalValue >= LEVEL_HEIGHT ? LOWER_ROW_DEPTH_OFFSET : ROW_DEPTH_OFFSET);
  const shape = buildRestLoop({
    gates: [{ kind, position: projection.projectNode(loop.gateNode) }],
    center: projection.projectNode(loop.restNode),
    depthOffset: kind === 'loops' ? 0 : -23,
  });
  const section = paintLoop(
    shape.map((point) => translatePoint(point, 0, 0, rowDepth)),
    ROW_COLOR,
    1,
  );
  applyTarget(section, loop, projection);
  return [{ points: section.points.slice(APPROACH_POINT_COUNT, -APPROACH_POINT_COUNT) }];
}

function listProps({ values }: Projection): PropPose[] {
  const props: PropPose[] = [];
  if (values.fingerProgress > 0) {
    const position: Point = [interpolate(-640, 0, values.fingerProgress), values.ringRadius + 28, 0];
    props.push({ name: 'fingers', frame: new Frame(position, 0), depth: FABRIC_DEPTH });
  }
  if (values.scissorsProgress > 0) {
    const pivot = Frame.fromDegrees(CUT_POSITION, 20).toScene([0, interpolate(-520, -70, values.scissorsProgress), 0]);
    const openDegrees = 20 * clampFraction(1 - values.cutProgress);
    props.push(
      { name: 'upperBlade', frame: Frame.fromDegrees(pivot, 110 + openDegrees), depth: 100 },
      { name: 'lowerBlade', frame: Frame.fromDegrees(pivot, 110 - openDegrees), depth: 2 * BACK_DEPTH },
    );
  }
  return props;
}

export function buildPose(scene: Scene, seconds: number): Pose {
  const projection = new Projection(scene, seconds);
  const { hook, anchor, values } = projection;
  return {
    hook,
    piercingOffset: values.isPiercing > 0.5 ? hook.toLocal(anchor)[0] - 14 : -Infinity,
    strands: [
      ...buildWorkedStrands(projection),
      ...scene.rowTops.map((loop) => buildRowStrand(loop, 'loops', projection)),
      ...scene.rowPosts.map((loop) => buildRowStrand(loop, 'both', projection)),
    ],
    props: listProps(projection),
  };
}
