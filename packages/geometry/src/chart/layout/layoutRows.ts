import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { PairCache } from '../../caching/PairCache';
import type { GraphRow, RowStructure } from '../../graph/stitchGraph';
import { getMean } from '../../math/numbers';
import type { Point } from '../../math/point';
import { mapInSteps, type Task } from '../../tasks/task';
import { findAnchors } from './anchors';
import { orientFrame, STRAIGHT_FRAME } from './frame';
import { areEdgesEqual, areStructuresCongruent, createInterner } from './interning';
import { measureRow, type StitchMetrics } from './measureRow';
import { getTopEdge, placeRow } from './placeRow';
import type { PlacedRow, RowShape } from './rowShape';
import { type FlatRowInput, getBaseExtent, spaceFlatRow } from './spaceFlatRow';
import { packWidths, spaceEvenly, spaceNodes, squeezeWidths } from './spaceNodes';

interface RowsOptions {
  metrics: StitchMetrics;
  /** For the rounds of a tube that is drawn cut open, the length of its longest round. */
  tubeLength?: number;
}

/** A row placed on an edge whose mean y is 0. `topEdge` is translated likewise, by `rise`. */
interface RowStep {
  shape: RowShape;
  topEdge: readonly Point[];
  rise: number;
}

/** The stitches of a narrow round of a tube stay above their bases while they are at most this far apart. */
const MAX_TUBE_SPACING = 5;

export function getSpreadLength(roundLength: number, tubeLength: number): number {
  return Math.min(tubeLength, roundLength * MAX_TUBE_SPACING);
}

function spaceTubeRound({ measures, anchors, basePositions }: FlatRowInput, tubeLength: number): number[] {
  const length = getSpreadLength(measures.length, tubeLength);
  if (anchors.length === 0) return spaceEvenly(measures, getBaseExtent(basePositions).center - length / 2, length);
  const tight = packWidths(squeezeWidths(measures, length));
  return spaceNodes(anchors, { tight, loose: tight.map((along) => along * MAX_TUBE_SPACING) }, null);
}

/** Compares rows two apart, since stitch patterns often alternate between a long and a short row. */
function isWideningAt(rows: readonly GraphRow[], rowIndex: number): boolean {
  const getNodeCount = (index: number): number => rows[index]?.structure.nodes.length ?? 0;
  const index = Math.max(0, Math.min(rowIndex - 1, rows.length - 4));
  return getNodeCount(index + 2) > getNodeCount(index) && getNodeCount(index + 3) > getNodeCount(index + 1);
}

function placeFlatRow(
  row: GraphRow,
  basePoints: readonly Point[],
  isWidening: boolean,
  options: RowsOptions,
): RowShape {
  const { metrics, tubeLength } = options;
  const frame = orientFrame(STRAIGHT_FRAME, row.direction);
  const measures = measureRow(row.structure, metrics);
  const basePositions = basePoints.map(frame.project);
  const anchors = findAnchors(row.structure, basePositions, null);
  const input = { nodes: row.structure.nodes, measures, anchors, basePositions, isWidening };
  const alongs = tubeLength === undefined ? spaceFlatRow(input) : spaceTubeRound(input, tubeLength);
  return placeRow({ row, frame, metrics, basePoints, basePositions, anchors, alongs, heights: measures.heights });
}

/** Stacks rows upwards from `baseEdge`. Congruent rows on equal edges are placed once and share their shape. */
export function layoutRows(
  rows: readonly GraphRow[],
  baseEdge: readonly Point[],
  options: RowsOptions,
): Task<PlacedRow[]> {
  const internEdge = createInterner(areEdgesEqual);
  const internStructure = memoizeByIdentity(createInterner(areStructuresCongruent));
  const steps = new PairCache<RowStructure, readonly Point[], RowStep>();
  let edge = baseEdge;
  let offsetY = 0;
  return mapInSteps(rows, (row, rowIndex) => {
    const { shape, topEdge, rise } = steps.getOrCreate(internStructure(row.structure), edge, () => {
      const placedShape = placeFlatRow(row, edge, isWideningAt(rows, rowIndex), options);
      const points = getTopEdge(placedShape);
      const meanY = getMean(points.map(({ y }) => y));
      return { shape: placedShape, topEdge: internEdge(points.map(({ x, y }) => ({ x, y: y - meanY }))), rise: -meanY };
    });
    const placedRow = { row, shape, offsetY };
    edge = topEdge;
    offsetY -= rise;
    return placedRow;
  });
}
