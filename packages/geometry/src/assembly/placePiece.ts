import type { PatternContent, PieceLocation } from '@crochet/pattern';

import { createSequence, findMaximum, getItem } from '../math/lists';
import { clampFraction } from '../math/numbers';
import {
  addVectors,
  chainWarps,
  FULL_TURN,
  getCrossProduct,
  getDotProduct,
  getLength,
  getUnitVector,
  normalizeVector,
  orthogonalizeVector,
  scaleVector,
  toRadians,
  type Vector,
  type Warp,
} from '../math/vector';
import { createFlap } from '../surfaces/createFlap';
import { LAYER_SPACING } from '../surfaces/createTube';
import { createBend } from '../surfaces/deformations';
import { type AlignedPiece, alignPiece } from './alignPiece';
import { AssemblyError } from './AssemblyError';
import { createArch } from './createArch';
import { createDecal } from './createDecal';
import { encirclesRound, getJoinedPerimeter } from './encirclesRound';
import { type Anchor, IDENTITY_SYMMETRY, type Instance, resolveDirection, type Symmetry } from './instance';
import { isHat } from './isHat';
import { listLocations } from './locations';
import type { ShapedPiece } from './piece';
import { createAxialAnchor, resolveLocation } from './resolveLocation';

/** Sewn edges overlap by this many stitch widths. */
const SEAM_OVERLAP = 0.25;
/** The fraction of its radius by which a piece that is sewn on by its side presses into its parent. */
const SIDE_COMPRESSION = 0.25;
/** A facing that is nearer to the axis than this cannot orient a piece about that axis. */
const MAX_FACING_COSINES = { stated: 0.99, default: 0.75 };
/** Samples within this many stitch widths of the joined end belong to its edge. */
const JOINED_EDGE_HEIGHT = 0.6;
/** Both are in radii of the joined edge. */
const MAX_SAGITTA_FRACTION = 0.4;
const SLANT_INSET_FACTOR = 1.2;
/** The height of fabric that is sewn flat onto its parent. */
const OVERLAY_HEIGHT = 0.8 * LAYER_SPACING;
/** An appliqué that is wider than this many times its height follows the round, as a collar does. */
const MIN_BAND_ASPECT_RATIO = 3;
/** The least component of `bend.toward` across the axis that still gives the bend a plane. */
const MIN_BEND_COMPONENT = 0.01;
/** The least distance from a parent to the center of a piece that rests against it, in stitch widths. */
const MIN_SIDE_DISTANCE = 0.5;
/** The positions of the ends of a strap within its range of rows. */
const STRAP_END_FRACTIONS = [0.05, 0.95];
/** The insets are in radii of the piece that is worked into the opening. */
const OPENING_ENTRY = { radialInset: 0.95, axialInset: 0.35, slope: 0.7 };

function createInstance(piece: ShapedPiece, warp: Warp, symmetry: Symmetry): Instance {
  return { piece, warp, symmetry, surface: (point) => warp(piece.form.surface(point)) };
}

function createTranslation(offset: Vector): Warp {
  return (position) => addVectors(position, offset);
}

/** Bends an aligned piece, and rotates it so that its y axis is `axis`. */
function createOrientation({ definition }: ShapedPiece, { box }: AlignedPiece, axis: Vector, symmetry: Symmetry): Warp {
  const { facing, bend } = definition;
  const facings = [facing ?? 'front', 'up', 'front'] as const;
  const usableFacing = facings
    .map((name) => resolveDirection(name, symmetry))
    .find(
      (direction, index) =>
        Math.abs(getDotProduct(direction, axis)) <
        (facing && index === 0 ? MAX_FACING_COSINES.stated : MAX_FACING_COSINES.default),
    );
  const zAxis = orthogonalizeVector(usableFacing ?? resolveDirection('right', symmetry), axis);
  const xAxis = scaleVector(getCrossProduct(axis, zAxis), symmetry.handedness);
  const rotation: Warp = ([x, y, z]) => addVectors(addVectors(scaleVector(xAxis, x), axis, y), zAxis, z);
  if (!bend) return rotation;

  const toward = resolveDirection(bend.toward, symmetry);
  const localToward: Vector = [getDotProduct(toward, xAxis), 0, getDotProduct(toward, zAxis)];
  if (getLength(localToward) < MIN_BEND_COMPONENT) {
    throw new AssemblyError(definition.name, 'bend.toward must not be along its direction');
  }
  return chainWarps(createBend(normalizeVector(localToward), toRadians(bend.degrees) / box.size[1]), rotation);
}

/** Returns how far the joined end sinks into a curved or slanted parent until its whole edge touches. */
function getEndInset({ samples }: AlignedPiece, parent: Instance, anchor: Anchor, axis: Vector): number {
  if (anchor.isInOpening || parent.piece.form.kind === 'flat') return SEAM_OVERLAP;
  const edgeRadius = Math.max(
    0,
    ...samples.filter(([, y]) => y < JOINED_EDGE_HEIGHT).map(([x, , z]) => Math.hypot(x, z)),
  );
  const { form } = parent.piece;
  const parentRadius = Math.max(edgeRadius, form.getPerimeterAt(form.length / 2) / FULL_TURN);
  const sagitta = Math.min(
    MAX_SAGITTA_FRACTION * edgeRadius,
    parentRadius - Math.sqrt(parentRadius ** 2 - edgeRadius ** 2),
  );
  const cosine = clampFraction(getDotProduct(axis, anchor.outward));
  return SEAM_OVERLAP + (sagitta + SLANT_INSET_FACTOR * edgeRadius * Math.sqrt(1 - cosine ** 2)) * cosine;
}

function placeRigidly(piece: ShapedPiece, aligned: AlignedPiece, parent: Instance, anchor: Anchor): Warp {
  const { direction, attach } = piece.definition;
  const { position, outward, symmetry } = anchor;
  const sink = attach?.sink ?? 0;
  if (piece.join === 'side') {
    const orientation = createOrientation(piece, aligned, resolveDirection(direction ?? 'up', symmetry), symmetry);
    const contact = findMaximum(
      aligned.samples.map(orientation),
      (sample) => -getDotProduct(normalizeVector(sample), outward),
    );
    const distance = Math.max(MIN_SIDE_DISTANCE, -getDotProduct(contact, outward) * (1 - SIDE_COMPRESSION)) - sink;
    return chainWarps(orientation, createTranslation(addVectors(position, outward, distance)));
  }
  const axis = direction ? resolveDirection(direction, symmetry) : outward;
  const origin = addVectors(position, axis, -getEndInset(aligned, parent, anchor, axis) - sink);
  return chainWarps(createOrientation(piece, aligned, axis, symmetry), createTranslation(origin));
}

/** Lays a piece on its parent, or continues the parent's fabric with rows that are worked onto its edge. */
function placeOnSurface(
  { definition, join }: ShapedPiece,
  { box }: AlignedPiece,
  parent: Instance,
  anchor: Anchor,
): Warp {
  const statedUp = definition.direction && resolveDirection(definition.direction, anchor.symmetry);
  if (join === 'face') {
    const lift = OVERLAY_HEIGHT - box.minimum[2] - (definition.attach?.sink ?? 0);
    const decal = createDecal(parent, anchor, {
      up: statedUp,
      followsRound: box.size[0] > MIN_BAND_ASPECT_RATIO * box.size[1],
    });
    return chainWarps(createTranslation([0, 0, lift]), decal.warp);
  }
  const { x, y } = anchor.point;
  const beyondEdge = getUnitVector(anchor.position, parent.surface({ x, y: y < 1 ? y - 1 : y + 1 }));
  return createDecal(parent, anchor, { up: beyondEdge, followsRound: true }).warp;
}

function placeFlap(piece: ShapedPiece, aligned: AlignedPiece, parent: Instance): Instance {
  const { form } = parent.piece;
  if (form.kind !== 'tube') throw new AssemblyError(piece.definition.name, 'a flap needs a bag with an open end');
  const flap = createFlap({ surface: parent.surface, length: form.length });
  const perimeter = Math.max(form.getPerimeterAt(form.length), 2 * aligned.box.size[0]);
  return createInstance(
    piece,
    chainWarps(aligned.warp, ([x, y]) => flap({ x: -x / perimeter, y })),
    parent.symmetry,
  );
}

/** A strap joins each pair of positions, or else the first and the last row of its location. */
function placeStraps(piece: ShapedPiece, aligned: AlignedPiece, parent: Instance, location: PieceLocation): Instance[] {
  const positions = resolveLocation(parent, location);
  const ends =
    positions.length > 1
      ? positions
      : STRAP_END_FRACTIONS.flatMap((fraction) => resolveLocation(parent, location, fraction));
  return createSequence(Math.floor(ends.length / 2), (index) => {
    const [start, end] = [getItem(ends, 2 * index), getItem(ends, 2 * index + 1)];
    const { direction = positions.length > 1 ? 'up' : undefined } = piece.definition;
    const arch = createArch(
      start,
      end,
      direction ? resolveDirection(direction, start.symmetry) : start.outward,
      aligned.box.size[1],
    );
    const lift = createTranslation([0, 0, positions.length > 1 ? OVERLAY_HEIGHT - aligned.box.minimum[2] : 0]);
    return createInstance(piece, chainWarps(aligned.warp, lift, arch), { ...start.symmetry, handedness: 1 });
  });
}

/** Centers an open end on a whole round of its parent, as for a hat or a frill, where `location` allows it. */
function encircleParent(piece: ShapedPiece, parent: Instance, location: PieceLocation, anchor: Anchor): Anchor {
  const { form } = parent.piece;
  if (form.kind !== 'tube' || !encirclesRound(piece, parent.piece, location)) return anchor;
  const pointsToEnd = piece.definition.attach?.worked ?? anchor.point.y > form.length / 2;
  return createAxialAnchor(parent, anchor.point, pointsToEnd ? -1 : 1);
}

/** A piece that is worked into an opening, such as a thumb, continues the rounds and leans outwards. */
function enterOpening(piece: ShapedPiece, parent: Instance, anchor: Anchor): Anchor {
  const axis = createAxialAnchor(parent, anchor.point, -1).outward;
  const radius = getJoinedPerimeter(piece) / FULL_TURN;
  const position = addVectors(
    addVectors(anchor.position, anchor.outward, -OPENING_ENTRY.radialInset * radius),
    axis,
    -OPENING_ENTRY.axialInset * radius,
  );
  return {
    ...anchor,
    position,
    outward: normalizeVector(addVectors(axis, anchor.outward, OPENING_ENTRY.slope)),
    isInOpening: true,
  };
}

function placeAt(piece: ShapedPiece, aligned: AlignedPiece, parent: Instance, location: PieceLocation): Instance[] {
  const { join, form, definition } = piece;
  if (join === 'ends') return placeStraps(piece, aligned, parent, location);
  const isOnEdge = location.landmark === 'start' || location.landmark === 'end';
  const continuesParent = definition.attach?.worked && piece.shape === 'flat' && isOnEdge && !definition.direction;
  return resolveLocation(parent, location).map((anchor) => {
    if (join === 'face' || continuesParent) {
      return createInstance(
        piece,
        chainWarps(aligned.warp, placeOnSurface(piece, aligned, parent, anchor)),
        anchor.symmetry,
      );
    }
    const isByEnd = form.kind === 'tube' && join !== 'side';
    const fitEnd = (): Anchor =>
      location.landmark === 'opening'
        ? enterOpening(piece, parent, anchor)
        : encircleParent(piece, parent, location, anchor);
    const placement = placeRigidly(piece, aligned, parent, isByEnd ? fitEnd() : anchor);
    return createInstance(piece, chainWarps(aligned.warp, placement), anchor.symmetry);
  });
}

/** Returns the copies of `piece` on `parent`. */
export function placePiece(piece: ShapedPiece, parent: Instance): Instance[] {
  const aligned = alignPiece(piece);
  if (piece.join === 'flap') return [placeFlap(piece, aligned, parent)];
  return listLocations(piece.definition.attach?.at).flatMap((location) => placeAt(piece, aligned, parent, location));
}

/** Places a piece without a parent. Balls and top-down hats have Rnd 1 at the top; other tubes grow upwards. */
export function placeRoot(piece: ShapedPiece, content: PatternContent): Instance {
  const startsAtTop =
    piece.form.kind === 'flat' ||
    (!piece.sheet &&
      (isHat(content) ? piece.fabric.start !== 'line' : piece.fabric.start === 'ring' && piece.closeEnd === 'gather'));
  const axis = resolveDirection(piece.definition.direction ?? (startsAtTop ? 'up' : 'down'), IDENTITY_SYMMETRY);
  const aligned = alignPiece(piece);
  const warp = chainWarps(aligned.warp, createOrientation(piece, aligned, axis, IDENTITY_SYMMETRY));
  return createInstance(piece, warp, IDENTITY_SYMMETRY);
}
