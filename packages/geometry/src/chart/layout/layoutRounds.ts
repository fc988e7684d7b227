import type { GraphRow } from '../../graph/stitchGraph';
import { getItem, getLastItem } from '../../math/lists';
import { getMean } from '../../math/numbers';
import { interpolatePoints, type Point, rotatePoint } from '../../math/point';
import { FULL_TURN } from '../../math/vector';
import type { Task } from '../../tasks/task';
import { type Anchor, findAnchors } from './anchors';
import { type Corner, findCorners, getCornerBaseIndexes } from './findCorners';
import { orientFrame, unwrapAlong } from './frame';
import { measureRow, type RowMeasures, type StitchMetrics } from './measureRow';
import type { PlacedFoundation } from './placeFoundation';
import { getTopEdge, placeRow } from './placeRow';
import { createRoundFrame, getAngle, getLevelOfPerimeter, type Outline } from './roundFrame';
import { type PlacedRow, type RowShape, transformShape } from './rowShape';
import { packToLength, spaceEvenly, spaceNodes } from './spaceNodes';

interface RoundsOptions {
  metrics: StitchMetrics;
  /** The part of a full turn that each row covers: 1 for rounds, 0.5 for a half circle. */
  turnFraction: number;
}

interface RoundInput extends RoundsOptions {
  row: GraphRow;
  basePoints: readonly Point[];
  outline: Outline;
  corners: readonly Corner[];
}

/** Stitches are spaced at this distance below their tops, where the symbol of a short stitch is widest. */
export const SPACING_DEPTH = 0.5;

const CORNER_WEIGHT = 1000;
/** Stitches adapt their height more than usual to make the sides of a polygon straight. */
const POLYGON_ELASTICITY = 0.3;
/** The distance of a corner from its position in a regular polygon, as a fraction of a side. */
const MAX_CORNER_ERROR = 0.3;

function getMeanTopLevel({ row, basePoints, outline }: RoundInput, { heights }: RowMeasures): number {
  const baseLevels = basePoints.map(createRoundFrame(outline, 1).project).map(({ level }) => level);
  const meanBaseLevel = getMean(baseLevels);
  const topLevels = row.structure.nodes.flatMap(({ kind, baseIndexes }, index) =>
    kind === 'chain' ? [] : [(baseLevels[baseIndexes[0] ?? -1] ?? meanBaseLevel) + getItem(heights, index)],
  );
  return topLevels.length > 0 ? getMean(topLevels) : meanBaseLevel + SPACING_DEPTH;
}

function pinCorners(anchors: Anchor[], corners: readonly Corner[], cornerAlongs: number[], period: number): Anchor[] {
  const firstIndexes = new Set(corners.flat().map(({ firstIndex }) => firstIndex));
  return anchors.map((anchor) => {
    if (!firstIndexes.has(anchor.firstIndex)) return anchor;
    const along = cornerAlongs
      .map((cornerAlong) => unwrapAlong(cornerAlong, anchor.along, period))
      .reduce((nearest, other) =>
        Math.abs(other - anchor.along) < Math.abs(nearest - anchor.along) ? other : nearest,
      );
    return { ...anchor, along, weight: CORNER_WEIGHT };
  });
}

function placeRound(input: RoundInput): RowShape {
  const { row, basePoints, outline, corners, metrics, turnFraction } = input;
  const measures = measureRow(row.structure, metrics);
  const naturalLevel = Math.max(SPACING_DEPTH, getMeanTopLevel(input, measures) - SPACING_DEPTH);
  const level = Math.max(naturalLevel, getLevelOfPerimeter(outline, measures.minLength / turnFraction));
  const roundFrame = createRoundFrame(outline, level);
  const length = roundFrame.period * turnFraction;
  const isClosed = turnFraction === 1;
  const frame = orientFrame(isClosed ? roundFrame : { ...roundFrame, period: null }, row.direction);
  // An open sector is centered on the top, where `along` is 0.
  const basePositions = basePoints
    .map(frame.project)
    .map((position) => ({ along: unwrapAlong(position.along, 0, roundFrame.period), level: position.level }));
  const anchors = findAnchors(row.structure, basePositions, frame.period);
  const cornerAlongs = roundFrame.cornerAlongs.map((along) => along * row.direction);
  const evenStart = isClosed ? (basePositions[0]?.along ?? 0) : -length / 2;
  const alongs =
    anchors.length > 0
      ? spaceNodes(pinCorners(anchors, corners, cornerAlongs, length), packToLength(measures, length), frame.period)
      : spaceEvenly(measures, evenStart, length);
  const elasticity = corners.length > 0 ? POLYGON_ELASTICITY : undefined;
  const { heights } = measures;
  const lift = level - naturalLevel;
  return placeRow({ row, frame, metrics, basePoints, basePositions, anchors, alongs, heights, elasticity, lift });
}

/** Returns the rotation that brings `corners` onto those of an upright polygon, or `null` when they fit none. */
function getPolygonRotation(
  row: GraphRow,
  corners: readonly Corner[],
  edge: readonly Point[],
  outline: Outline,
): number | null {
  if (outline.spineLength > 0) return corners.length === 4 ? 0 : null;
  const sideAngle = FULL_TURN / corners.length;
  const errors = corners.map((corner, index) => {
    const bases = getCornerBaseIndexes(row.structure, corner).map((baseIndex) => getItem(edge, baseIndex));
    const angle = getAngle(interpolatePoints(getItem(bases, 0), getLastItem(bases), 0.5));
    return (row.direction * index + 0.5) * sideAngle - angle;
  });
  const rotations = errors.map((error) => unwrapAlong(error, getItem(errors, 0), FULL_TURN));
  const rotation = getMean(rotations);
  const isRegular = rotations.every((other) => Math.abs(other - rotation) < MAX_CORNER_ERROR * sideAngle);
  return isRegular ? unwrapAlong(rotation, 0, sideAngle) : null;
}

/** Places `rounds` around `foundation`, as circles, ovals or polygons. */
export function* layoutRounds(
  rounds: readonly GraphRow[],
  foundation: PlacedFoundation,
  options: RoundsOptions,
): Task<PlacedRow[]> {
  const cornersByRound = options.turnFraction === 1 ? findCorners(rounds) : [];
  let outline: Outline = { cornerCount: 0, spineLength: foundation.spineLength };
  let shapes: RowShape[] = [];
  let edge = foundation.edge;
  for (const [index, row] of rounds.entries()) {
    const candidates = cornersByRound[index] ?? [];
    const changesOutline = candidates.length > 0 && candidates.length !== outline.cornerCount;
    const rotation = changesOutline ? getPolygonRotation(row, candidates, edge, outline) : null;
    if (rotation !== null) {
      const rotate = (point: Point): Point => rotatePoint(point, rotation);
      outline = { ...outline, cornerCount: candidates.length };
      shapes = shapes.map((shape) => transformShape(shape, { mapPoint: rotate, mapTangent: rotate }));
      edge = edge.map(rotate);
    }
    const corners = candidates.length === outline.cornerCount ? candidates : [];
    const shape = placeRound({ ...options, row, basePoints: edge, outline, corners });
    shapes.push(shape);
    edge = getTopEdge(shape);
    yield;
  }
  return rounds.map((row, index) => ({ row, shape: getItem(shapes, index), offsetY: 0 }));
}
