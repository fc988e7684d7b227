import type { PieceLocation } from '@crochet/pattern';

import { interpolate } from '../math/interpolation';
import { getClampedItem, getItem } from '../math/lists';
import { getModulo } from '../math/numbers';
import { interpolatePoints, type Point } from '../math/point';
import type { FlatForm, TubeForm } from '../surfaces/form';
import { createPath, getExtent } from '../surfaces/outline';
import type { SheetRow } from '../surfaces/sheet';
import { AssemblyError } from './AssemblyError';
import { getRowRange } from './locations';
import type { ShapedPiece } from './piece';
import { POLE_MARGIN } from './unrollTube';

/** The line on a piece along which a location is measured, usually a row. */
export interface Track {
  getPoint: (fraction: number) => Point;
  stitchCount: number;
  isClosed: boolean;
  /** True when it runs along the edge of flat fabric. */
  isEdge: boolean;
  /** The fraction of the stated stitch, or else of the center front; `null` where only a side can tell. */
  referenceFraction: number | null;
}

export function findRow<Row extends SheetRow>(rows: readonly Row[], rowNumber: number, pieceName: string): Row {
  const row = rows.find((candidate) => candidate.rowNumber === rowNumber);
  if (row) return row;
  const hint = rows.length === 0 ? '; use a landmark on sewn or joined fabric' : '';
  throw new AssemblyError(pieceName, `has no row or round ${rowNumber}${hint}`);
}

function getTubeLevel(form: TubeForm, location: PieceLocation, rangeFraction: number, name: string): number {
  const range = getRowRange(location);
  if (range) {
    const below = getItem(form.rounds, form.rounds.indexOf(findRow(form.rounds, range[0], name)) - 1);
    return interpolate(below.level, findRow(form.rounds, range[1], name).level, rangeFraction);
  }
  const levels = {
    start: POLE_MARGIN,
    center: form.length / 2,
    end: form.length - POLE_MARGIN,
    opening: form.opening?.level,
    corners: undefined,
  };
  const { landmark = 'center' } = location;
  const level = levels[landmark];
  if (level === undefined) throw new AssemblyError(name, `has no ${landmark}`);
  return level;
}

function createTubeTrack(form: TubeForm, location: PieceLocation, level: number): Track {
  const round = form.rounds.slice(1).find((candidate) => candidate.level >= level - POLE_MARGIN);
  const { stitch, landmark } = location;
  const stitchTurn =
    round && stitch && getClampedItem(round.stitches, Math.floor(stitch) - 1).top.x - (stitch % 1) / round.perimeter;
  const turn = (landmark === 'opening' ? form.opening?.turn : stitchTurn) ?? form.frontTurn;
  return {
    getPoint: (fraction) => ({ x: fraction, y: level }),
    stitchCount: round?.perimeter ?? form.getPerimeterAt(level),
    isClosed: true,
    isEdge: false,
    referenceFraction: turn - form.frontTurn,
  };
}

function createPolylineTrack(points: readonly Point[], isClosed: boolean, isEdge: boolean): Track {
  const path = createPath(isClosed || points.length === 1 ? [...points, getItem(points, 0)] : points);
  return {
    getPoint: (fraction) => path.getPoint(isClosed ? getModulo(fraction, 1) : fraction),
    stitchCount: Math.max(1, path.length),
    isClosed,
    isEdge,
    referenceFraction: isClosed ? null : 0.5,
  };
}

function createFlatRowTrack(
  piece: ShapedPiece,
  { rows }: FlatForm,
  rowNumber: number,
  stitch: number | undefined,
): Track {
  const row = findRow(rows, rowNumber, piece.definition.name);
  const points = row.stitches.map(({ base, top }) => interpolatePoints(base, top, 0.6));
  const track = createPolylineTrack(points, piece.isInRounds, piece.isInRounds && row === rows.at(-1));
  const intervalCount = piece.isInRounds ? points.length : Math.max(1, points.length - 1);
  return stitch ? { ...track, referenceFraction: (stitch - 1) / intervalCount } : track;
}

function createFlatLandmarkTrack(piece: ShapedPiece, { outline }: FlatForm, location: PieceLocation): Track {
  const { landmark = 'center', side, around } = location;
  const isRound = piece.isInRounds && !piece.definition.motifs;
  const isOnOutline =
    landmark === 'center' ? Boolean(around ?? (side && side !== 'front')) : isRound && landmark === 'end';
  if (isOnOutline) return createPolylineTrack(outline, true, true);
  const { width, height, center } = getExtent(outline);
  const isEdge = !isRound && landmark !== 'center';
  const y = isEdge ? center.y + (landmark === 'start' ? -height : height) / 2 : center.y;
  return createPolylineTrack(
    [-0.5, 0.5].map((x) => ({ x: center.x + x * width, y })),
    false,
    isEdge,
  );
}

/** `rangeFraction` selects a line within the rows of `location`: 0 is the base of the first, 1 the top of the last. */
export function createTrack(piece: ShapedPiece, location: PieceLocation, rangeFraction: number): Track {
  const { form, definition } = piece;
  if (form.kind === 'tube') {
    return createTubeTrack(form, location, getTubeLevel(form, location, rangeFraction, definition.name));
  }
  const range = getRowRange(location);
  return range
    ? createFlatRowTrack(piece, form, Math.round(interpolate(range[0], range[1], rangeFraction)), location.stitch)
    : createFlatLandmarkTrack(piece, form, location);
}
