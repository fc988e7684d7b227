import { clampFraction, getItem, getLastItem, getSmoothStep, interpolate } from '@crochet/geometry/math';

import { Frame, interpolatePoint, interpolateShape, type Point, setDepth, translatePoint } from '../point';
import type { Projection } from '../Projection';
import { BACK_DEPTH, findRest, type Gate, isPostPart, type LoopRest, SLOT_SPACING, type YarnLoop } from '../scene';
import { sampleTracks } from '../Track';
import { buildHookArc, buildWrap, FEED_DEPTH, routeCoilExit } from './hookShapes';
import { attachLegs, type GatePosition, LEG_POINT_COUNT, type Sag } from './legShapes';
import { buildRestCoil, buildRestLoop } from './restShapes';

/** How far below the shaft's axis a caught loop passes through a loop that hangs on the hook. */
const HANGING_GATE_OFFSET = 34;
const COIL_EXIT: Point = [-48, -42, FEED_DEPTH];
const BELOW_SHAFT: Point = [-16, 110, 0];
const FRONT_HALF_INDEX = LEG_POINT_COUNT + 5;

interface LoopContext {
  projection: Projection;
  /** The end of the previous loop. */
  source: Point;
  feed: Point;
  nextLoop: YarnLoop | undefined;
}

function locateGate({ node, kind, releasedLoops }: Gate, projection: Projection): GatePosition {
  const position = projection.projectNode(node);
  const [firstLoop] = releasedLoops;
  if (!firstLoop) {
    return { kind, position };
  }
  const { shaftOffset, releaseProgress } = sampleTracks(firstLoop.tracks, projection.seconds);
  const onHook = projection.hook.toScene([shaftOffset, HANGING_GATE_OFFSET, 0]);
  return { kind, position: interpolatePoint(onHook, position, getSmoothStep(0, 0.7, releaseProgress)) };
}

/** Takes the yarn after a yarn over up behind the shaft and, for an insertion, across the top edge of the fabric. */
function leaveCoil(coil: Point[], sag: Sag, loop: YarnLoop, { projection, nextLoop }: LoopContext): Point[] {
  if (loop.gates.length > 0 || !nextLoop) {
    return coil;
  }
  const { slot } = sag;
  const { seconds, values } = projection;
  const openProgress = loop.tracks.openProgress.getValue(seconds);
  const aboveShaft = slot.toScene(COIL_EXIT);
  if (!loop.edgeNode) {
    return routeCoilExit(
      coil,
      sag,
      aboveShaft,
      openProgress - clampFraction(nextLoop.tracks.wrapPhase.getValue(seconds)),
    );
  }
  const edge = translatePoint(projection.projectNode(loop.edgeNode), 0, 0, FEED_DEPTH);
  const edgeWeight = seconds >= nextLoop.startSeconds ? 1 : getSmoothStep(20, -25, slot.toLocal(edge)[1]);
  const routed = routeCoilExit(
    coil,
    sag,
    interpolatePoint(aboveShaft, edge, Math.max(edgeWeight, values.isPiercing, sag.progress)),
    openProgress,
  );
  const staysInFront = isPostPart(getItem(nextLoop.gates, 0).kind);
  return staysInFront
    ? routed
    : routed.with(-1, setDepth(getLastItem(routed), interpolate(FEED_DEPTH, BACK_DEPTH, openProgress)));
}

function buildShapeOnHook(loop: YarnLoop, context: LoopContext): Point[] {
  const { projection, source, feed } = context;
  const { hook, seconds, scene } = projection;
  const { shaftOffset, wrapPhase, openProgress, sagProgress } = sampleTracks(loop.tracks, seconds);
  const slot = new Frame(hook.toScene([shaftOffset, 0, 0]), hook.radians);
  const widthScale = scene.slotSpacing / SLOT_SPACING;
  const coilProgress = loop.gates.length === 0 ? openProgress : 0;
  const sag = { slot, progress: sagProgress };
  const wrap = leaveCoil(
    buildWrap({ slot, source, feed, wrapPhase, coilProgress, sagProgress, widthScale }),
    sag,
    loop,
    context,
  );
  const positions = loop.gates.map((gate) => locateGate(gate, projection));
  return loop.gates.reduce((shape, gate, index) => {
    const closingLoop = gate.releasedLoops.at(-1);
    // The legs stay between the front and back of the loops that they pass, until those have left the hook.
    const settleProgress = closingLoop
      ? getSmoothStep(0.7, 1, closingLoop.tracks.releaseProgress.getValue(seconds))
      : openProgress;
    const legTarget = interpolatePoint(getItem(positions, index).position, slot.toScene(BELOW_SHAFT), sagProgress);
    const pulled = attachLegs(buildHookArc(slot, legTarget, openProgress, widthScale), {
      sag,
      gates: positions.slice(0, index + 1),
      center: slot.toScene([12 * (1 - openProgress), 0, 0]),
      frontDepth: interpolate(-4, -56, settleProgress),
      backLength: 56 * openProgress,
    });
    return interpolateShape(shape, pulled, gate.progress.getValue(seconds));
  }, wrap);
}

function buildShapeAtRest(loop: YarnLoop, rest: LoopRest, context: LoopContext): Point[] {
  const { projection, source } = context;
  const center = projection.projectNode(rest.node);
  const { depthOffset } = rest;
  const bulge = loop.tracks.bulge.getValue(projection.seconds);
  if (rest.baseNode) {
    const position = projection.projectNode(rest.baseNode);
    return buildRestLoop({ center, depthOffset, bulge, gates: [{ kind: 'both', position }] });
  }
  if (loop.gates.length > 0) {
    const passedGates = loop.gates.filter(({ progress }) => progress.getValue(projection.seconds) > 0);
    return buildRestLoop({
      center,
      depthOffset,
      bulge,
      gates: passedGates.map((gate) => locateGate(gate, projection)),
    });
  }
  const { loops } = projection.scene;
  const postGate = getItem(
    loops.slice(loops.indexOf(loop)).flatMap(({ gates }) => gates),
    0,
  );
  return buildRestCoil(source, Frame.fromUpAxis(center, projection.projectNode(postGate.node), center), rest);
}

export function buildLoopShape(loop: YarnLoop, context: LoopContext): Point[] {
  const releaseProgress = loop.tracks.releaseProgress.getValue(context.projection.seconds);
  const rest = findRest(loop, context.projection.seconds);
  if (!rest || releaseProgress === 0) {
    return buildShapeOnHook(loop, context);
  }
  const atRest = buildShapeAtRest(loop, rest, context);
  if (releaseProgress === 1) {
    return atRest;
  }
  // The front half changes depth after the back half, so that it does not cut through the loop inside it.
  const lead = rest.depthOffset < 0 ? 0.25 : 0;
  const frontProgress = getSmoothStep(0.5 - lead, 1 - lead, releaseProgress);
  const backProgress = getSmoothStep(0, 0.8 - lead, releaseProgress);
  return buildShapeOnHook(loop, context).map((point, index) => {
    const isFront = index >= FRONT_HALF_INDEX || point[2] > 30;
    return interpolatePoint(
      point,
      getItem(atRest, index),
      getSmoothStep(0, 0.7, releaseProgress),
      isFront ? frontProgress : backProgress,
    );
  });
}
