import { type Box, chainWarps, getBox, mixVectors, subtractVectors, type Vector, type Warp } from '../math/vector';
import { createCup, createPinch } from '../surfaces/deformations';
import type { TubeForm } from '../surfaces/form';
import type { ShapedPiece } from './piece';
import { sampleForm } from './sampleForm';
import { findRow } from './tracks';

/** A piece with the part that joins its parent at the origin, and its free end along the y axis. */
export interface AlignedPiece {
  warp: Warp;
  samples: Vector[];
  box: Box;
}

const rotateHalfTurn: Warp = ([x, y, z]) => [-x, -y, z];
const rotateQuarterTurn: Warp = ([x, y, z]) => [y, -x, z];

function moveToOrigin(position: Vector): Warp {
  return (other) => subtractVectors(other, position);
}

function alignTube({ join, definition }: ShapedPiece, form: TubeForm): Warp {
  const centerRound = (y: number): Warp =>
    moveToOrigin(mixVectors(form.surface({ x: 0, y }), form.surface({ x: 0.5, y }), 0.5));
  if (join === 'start') return chainWarps(centerRound(0), rotateHalfTurn);
  if (join === 'end' || join === 'ends' || join === 'edge') return centerRound(form.length);
  const ownRound = definition.attach?.ownRound;
  return ownRound
    ? centerRound(findRow(form.rounds, ownRound, definition.name).level)
    : moveToOrigin(getBox(sampleForm(form)).center);
}

function alignFlatPiece({ join, form, fabric }: ShapedPiece): Warp {
  const [width, height] = getBox(sampleForm(form)).size;
  const standOnEdge = (length: number): Warp => moveToOrigin([0, -length / 2, 0]);
  if (join === 'end') return chainWarps(rotateHalfTurn, standOnEdge(height));
  if ((join === 'edge' || join === 'ends') && width > height) return chainWarps(rotateQuarterTurn, standOnEdge(width));
  if (join === 'face' || join === 'side') return fabric.start === 'oval' ? rotateQuarterTurn : chainWarps();
  return join ? standOnEdge(height) : chainWarps();
}

/** Aligns `piece` and applies its `cup` and `pinch`. */
export function alignPiece(piece: ShapedPiece): AlignedPiece {
  const { form, definition } = piece;
  const alignment = form.kind === 'tube' ? alignTube(piece, form) : alignFlatPiece(piece);
  const alignedBox = getBox(sampleForm(form).map(alignment));
  const warp = chainWarps(
    alignment,
    ...(definition.cup ? [createCup(alignedBox, definition.cup)] : []),
    ...(definition.pinch ? [createPinch(alignedBox)] : []),
  );
  const samples = sampleForm(form).map(warp);
  return { warp, samples, box: getBox(samples) };
}
