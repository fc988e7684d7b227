import type { Direction } from '@crochet/pattern';

import type { Point } from '../math/point';
import { chainWarps, normalizeVector, reflectVector, scaleVector, type Vector, type Warp } from '../math/vector';
import { getSurfaceNormal } from '../surfaces/form';
import type { Surface } from '../surfaces/sheet';
import type { ShapedPiece } from './piece';

/** How a mirrored or rotated copy changes the directions that are stated for the first copy. */
export interface Symmetry {
  mapDirection: Warp;
  handedness: number;
}

/** One copy of a piece in the finished item. */
export interface Instance {
  piece: ShapedPiece;
  /** Maps the space of `piece.form` to that of the item. */
  warp: Warp;
  surface: Surface;
  symmetry: Symmetry;
}

/** A position on an instance. */
export interface Anchor {
  /** In the fabric coordinates of the instance. */
  point: Point;
  position: Vector;
  outward: Vector;
  symmetry: Symmetry;
  /** True at the center of an open end, where there is no fabric. */
  isInOpening: boolean;
}

export const IDENTITY_SYMMETRY: Symmetry = { mapDirection: (direction) => direction, handedness: 1 };

const NAMED_DIRECTIONS = {
  up: [0, 1, 0],
  top: [0, 1, 0],
  down: [0, -1, 0],
  bottom: [0, -1, 0],
  left: [-1, 0, 0],
  right: [1, 0, 0],
  front: [0, 0, 1],
  back: [0, 0, -1],
} as const;

export function resolveDirection(
  direction: Direction | keyof typeof NAMED_DIRECTIONS,
  { mapDirection }: Symmetry,
): Vector {
  return mapDirection(typeof direction === 'string' ? NAMED_DIRECTIONS[direction] : normalizeVector(direction));
}

export function mirrorSymmetry({ mapDirection, handedness }: Symmetry, planeNormal: Vector): Symmetry {
  return {
    mapDirection: chainWarps(mapDirection, (direction) => reflectVector(direction, planeNormal)),
    handedness: -handedness,
  };
}

export function getOutwardDirection({ surface, symmetry }: Instance, point: Point): Vector {
  return scaleVector(getSurfaceNormal(surface, point), symmetry.handedness);
}

export function isStrap({ piece }: Instance): boolean {
  return piece.join === 'ends';
}
