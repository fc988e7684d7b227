import type { PieceLocation } from '@crochet/pattern';

import { sampleFractions } from '../math/interpolation';
import { createSequence, findMaximum } from '../math/lists';
import { getModulo } from '../math/numbers';
import { addScaled, getDirection, type Point } from '../math/point';
import {
  addVectors,
  chainWarps,
  FULL_TURN,
  getCentroid,
  getCrossProduct,
  getDotProduct,
  getUnitVector,
  GOLDEN_ANGLE,
  mixVectors,
  normalizeVector,
  orthogonalizeVector,
  rotateVector,
  subtractVectors,
  type Vector,
  Y_AXIS,
} from '../math/vector';
import { getExtent, listCorners } from '../surfaces/outline';
import { createDecal } from './createDecal';
import { type Anchor, getOutwardDirection, type Instance, mirrorSymmetry, resolveDirection } from './instance';
import { createTrack, type Track } from './tracks';
import { getLongSideTurn } from './unrollTube';

const SIDE_SAMPLE_COUNT = 48;
/** A positive offset is to the right, or to the front where the row runs from front to back. */
const OFFSET_DIRECTION: [number, number, number] = [1, 0.2, 0.5];
/** An end with a shorter perimeter is closed. */
const MIN_OPEN_PERIMETER = 3;
/** In stitch widths. */
const OVAL_CHAIN_HALF_WIDTH = 0.25;
/** The fraction of a round over which copies are scattered on one side. */
const SIDE_SCATTER_SPAN = 0.42;
const ROW_SCATTER_SPAN = 0.9;
/** As a fraction of a track. */
const TANGENT_STEP = 0.02;
/** The distances over which the direction of an edge and of an axis are measured, in stitch widths. */
const EDGE_STEP = 0.5;
const AXIS_STEP = 0.1;
/** To the right, with a small forward component for an end that itself points to the right. */
const END_OFFSET_DIRECTION: [number, number, number] = [1, 0, 0.01];
/** The side of a flat round that a location without `side` names: the top, or the back when it lies level. */
const DEFAULT_FLAT_SIDE: [number, number, number] = [0, 1, -0.3];

/** Returns the direction in which flat fabric would continue beyond `point` on its edge. */
function getEdgeDirection({ piece, surface }: Instance, point: Point, isRowEdge: boolean): Vector {
  const { center } = getExtent(piece.sheet?.outline ?? []);
  const direction = getDirection(isRowEdge ? { x: point.x, y: center.y } : center, point);
  return getUnitVector(
    surface(addScaled(point, direction, -EDGE_STEP)),
    surface(addScaled(point, direction, EDGE_STEP)),
  );
}

function createAnchor(instance: Instance, point: Point, outward = getOutwardDirection(instance, point)): Anchor {
  return { point, position: instance.surface(point), outward, symmetry: instance.symmetry, isInOpening: false };
}

function createTrackAnchor(instance: Instance, track: Track, fraction: number, { rise = 0 }: PieceLocation): Anchor {
  const point = track.getPoint(fraction);
  if (rise !== 0) return createAnchor(instance, createDecal(instance, { ...instance, point }).getPoint(0, rise));
  const isRowEnd = !track.isClosed && (fraction <= 0 || fraction >= 1);
  if (!track.isEdge && !isRowEnd) return createAnchor(instance, point);
  return createAnchor(instance, point, getEdgeDirection(instance, point, track.isEdge && !track.isClosed));
}

/** Makes `second` the mirror image of `first`. */
function pairAnchors(first: Anchor, second: Anchor): Anchor[] {
  return [
    first,
    { ...second, symmetry: mirrorSymmetry(first.symmetry, getUnitVector(second.position, first.position)) },
  ];
}

/** Returns the anchor at `offset`, or with `apart` the mirrored pair around it. */
function placeAtOffsets(
  { offset = 0, apart }: PieceLocation,
  createOffsetAnchor: (offset: number) => Anchor,
): Anchor[] {
  return apart === undefined
    ? [createOffsetAnchor(offset)]
    : pairAnchors(createOffsetAnchor(offset + apart / 2), createOffsetAnchor(offset - apart / 2));
}

function findSideFraction(
  { surface, symmetry }: Instance,
  track: Track,
  side: Parameters<typeof resolveDirection>[0],
): number {
  const direction = resolveDirection(side, symmetry);
  const samples = sampleFractions(SIDE_SAMPLE_COUNT, (fraction) => ({
    fraction,
    position: surface(track.getPoint(fraction)),
  }));
  const center = getCentroid(samples.slice(1).map(({ position }) => position));
  const getOffset = track.isClosed ? getUnitVector : (start: Vector, end: Vector) => subtractVectors(end, start);
  return findMaximum(samples, ({ position }) => getDotProduct(getOffset(center, position), direction)).fraction;
}

/** Returns the one or two anchors of `location` on `side`. */
function placeOnSide(instance: Instance, track: Track, location: PieceLocation, sideFraction: number): Anchor[] {
  const getPosition = (step: number): Vector => instance.surface(track.getPoint(sideFraction + step));
  const alignment = getDotProduct(
    getUnitVector(getPosition(-TANGENT_STEP), getPosition(TANGENT_STEP)),
    resolveDirection(OFFSET_DIRECTION, instance.symmetry),
  );
  const createOffsetAnchor = (stitches: number): Anchor =>
    createTrackAnchor(
      instance,
      track,
      sideFraction + ((alignment < 0 ? -1 : 1) * stitches) / track.stitchCount,
      location,
    );
  return placeAtOffsets(location, createOffsetAnchor);
}

function placeAround(
  instance: Instance,
  track: Track,
  location: PieceLocation,
  startFraction: number,
  count: number,
): Anchor[] {
  if (!track.isClosed) {
    return createSequence(count, (index) => createTrackAnchor(instance, track, (index + 0.5) / count, location));
  }
  const getDiameter = (fraction: number): Vector =>
    subtractVectors(instance.surface(track.getPoint(fraction)), instance.surface(track.getPoint(fraction + 0.5)));
  const axis = normalizeVector(getCrossProduct(getDiameter(0), getDiameter(0.25)));
  return createSequence(count, (index) => {
    const turn = index / count + (location.offset ?? 0) / track.stitchCount;
    const mapDirection = chainWarps(instance.symmetry.mapDirection, (direction) =>
      rotateVector(direction, axis, turn * FULL_TURN),
    );
    return {
      ...createTrackAnchor(instance, track, startFraction + turn, location),
      symmetry: { ...instance.symmetry, mapDirection },
    };
  });
}

function placeScattered(instance: Instance, location: PieceLocation, centerFraction: number, count: number): Anchor[] {
  return createSequence(count, (index) => {
    const track = createTrack(instance.piece, location, (index + 0.5) / count);
    const openSpan = track.isClosed ? 1 : ROW_SCATTER_SPAN;
    const span = track.isClosed && location.side ? SIDE_SCATTER_SPAN : openSpan;
    const spread = getModulo(0.5 + (index * GOLDEN_ANGLE) / FULL_TURN, 1) - 0.5;
    return createTrackAnchor(instance, track, centerFraction + span * spread, location);
  });
}

/** Returns the center of the round at `point`, pointing along the axis towards the start (1) or the end (-1). */
export function createAxialAnchor({ piece, warp, symmetry }: Instance, point: Point, axialSign: number): Anchor {
  const center = mixVectors(piece.form.surface({ x: 0, y: point.y }), piece.form.surface({ x: 0.5, y: point.y }), 0.5);
  const position = warp(center);
  const outward = getUnitVector(position, warp(addVectors(center, Y_AXIS, AXIS_STEP * axialSign)));
  return { point, position, outward, symmetry, isInOpening: true };
}

/** Places `location` on an end of a tube: over the surface of a closed end, or across an open one. */
function placeOnEnd(instance: Instance, point: Point, location: PieceLocation, isOpen: boolean): Anchor[] {
  const { landmark, rise = 0 } = location;
  const center = createAxialAnchor(instance, point, landmark === 'start' ? 1 : -1);
  const right = orthogonalizeVector(resolveDirection(END_OFFSET_DIRECTION, instance.symmetry), center.outward);
  const createOffsetAnchor = (x: number): Anchor => {
    if (isOpen) return { ...center, position: addVectors(center.position, right, x) };
    if (x === 0 && rise === 0) return { ...center, isInOpening: false };
    const target = createDecal(instance, center).getPoint(x, rise);
    // The normal is undefined on the chain of an oval, as it is on a pole.
    const isOnChain = Math.abs(target.y - point.y) < OVAL_CHAIN_HALF_WIDTH;
    return createAnchor(instance, target, isOnChain ? center.outward : undefined);
  };
  return placeAtOffsets(location, createOffsetAnchor);
}

/**
 * Returns the positions that `location` names on `instance`. See `createTrack` for `rangeFraction`.
 *
 * @throws {AssemblyError} When the piece lacks the row or the landmark.
 */
export function resolveLocation(instance: Instance, location: PieceLocation, rangeFraction = 0.5): Anchor[] {
  const { form } = instance.piece;
  const { landmark, side, stitch, around, scatter } = location;
  if (landmark === 'corners' && form.kind === 'flat') {
    return listCorners(form.outline).map((point) =>
      createAnchor(instance, point, getEdgeDirection(instance, point, false)),
    );
  }
  const track = createTrack(instance.piece, location, rangeFraction);
  if (form.kind === 'tube' && (landmark === 'start' || landmark === 'end') && !(side ?? around ?? stitch)) {
    const point = track.getPoint(getLongSideTurn(form));
    const isOvalStart = landmark === 'start' && form.startSpine !== 0;
    const isOpen = !isOvalStart && form.getPerimeterAt(point.y) > MIN_OPEN_PERIMETER;
    if (!isOpen || !location.rise) return placeOnEnd(instance, point, location, isOpen);
  }

  const statedSide = side === 'sides' ? 'right' : side;
  const hasSide = statedSide !== undefined && !(form.kind === 'flat' && statedSide === 'front');
  const fraction = hasSide
    ? findSideFraction(instance, track, statedSide)
    : (track.referenceFraction ?? findSideFraction(instance, track, DEFAULT_FLAT_SIDE));
  if (scatter) return placeScattered(instance, location, fraction, scatter);
  if (around) return placeAround(instance, track, location, fraction, around);
  const anchors = placeOnSide(instance, track, location, fraction);
  if (side !== 'sides') return anchors;
  const opposites = placeOnSide(instance, track, location, findSideFraction(instance, track, 'left'));
  return [
    ...anchors,
    ...opposites.flatMap((opposite, index) => pairAnchors(anchors[index] ?? opposite, opposite).slice(1)),
  ];
}
