import { groupNodes } from '../../graph/buildRowStructure';
import { type Fabric, type GraphRow, isUncountedTurningChain } from '../../graph/stitchGraph';
import { getItem } from '../../math/lists';
import type { Point } from '../../math/point';
import type { Task } from '../../tasks/task';
import { bendRows } from './bendRows';
import { layoutRounds, SPACING_DEPTH } from './layoutRounds';
import { getSpreadLength, layoutRows } from './layoutRows';
import { getMeanStitchHeight, measureRow, type StitchMetrics } from './measureRow';
import { type PlacedFoundation, placeFoundation } from './placeFoundation';
import { getPerimeter } from './roundFrame';
import type { PlacedRow } from './rowShape';
import { spaceEvenly } from './spaceNodes';

/** Rows that are drawn as one connected figure. */
export interface Panel {
  /** `tube` holds rounds that do not lie flat, drawn as if the tube were cut open at the start of the round. */
  kind: 'rows' | 'rounds' | 'tube';
  placedRows: PlacedRow[];
  /** For the flat base of a tube, the first rounds of the tube placed as further rings. */
  outerRounds?: PlacedRow[];
}

/** A round lies flat enough to be drawn as a ring while its stitches fill this fraction of the ring. */
const MIN_FLAT_FILL = 0.6;
const OUTER_ROUND_COUNT = 3;

function getNodeCount({ structure }: GraphRow): number {
  return structure.nodes.length;
}

/** Returns the number of leading rounds that form a flat base. */
function countFlatRounds(rounds: readonly GraphRow[], foundation: PlacedFoundation, metrics: StitchMetrics): number {
  const outline = { cornerCount: 0, spineLength: foundation.spineLength };
  const maxNodeCount = rounds.reduce((maximum, round) => Math.max(maximum, getNodeCount(round)), 0);
  let level = Math.abs(getItem(foundation.edge, 0).y) - SPACING_DEPTH;
  let flatCount = 1;
  for (const [index, round] of rounds.entries()) {
    level += getMeanStitchHeight(round.structure, metrics);
    const minNodeCount = MIN_FLAT_FILL * getPerimeter(outline, level);
    if (maxNodeCount < minNodeCount) break;
    if (getNodeCount(round) >= minNodeCount) flatCount = index + 1;
  }
  if (flatCount >= rounds.length - 1) return rounds.length;
  // The tube starts where the increases end.
  const isIncreasing = (round: GraphRow, index: number): boolean =>
    index === 0 || getNodeCount(round) > getNodeCount(getItem(rounds, index - 1));
  return rounds.slice(0, flatCount).findLastIndex(isIncreasing) + 1;
}

function getTubeLength(rounds: readonly GraphRow[], metrics: StitchMetrics): number {
  const structures = [...new Set(rounds.map(({ structure }) => structure))];
  return structures.reduce((maximum, structure) => Math.max(maximum, measureRow(structure, metrics).length), 0);
}

/** Returns the top edge of `round` laid out in a straight line. */
function unrollEdge({ structure, direction }: GraphRow, tubeLength: number, metrics: StitchMetrics): Point[] {
  const measures = measureRow(structure, metrics);
  const length = getSpreadLength(measures.length, tubeLength);
  return spaceEvenly(measures, -length / 2, length).map((along) => ({ x: -along * direction, y: 0 }));
}

/** True for rows on a ring whose increases are spread along the row, and not stacked at its middle or its ends. */
function isHalfCircle(rows: readonly GraphRow[]): boolean {
  const spreadRows = rows.filter(({ structure }, index) => {
    const widths = structure.groups.slice(1, -1).map(({ firstIndex, lastIndex }) => lastIndex - firstIndex + 1);
    const maxWidth = Math.max(2, ...new Set(widths));
    const isGrowing = structure.nodes.length > (rows[index - 1]?.structure.nodes.length ?? 0) + 2;
    return isGrowing && widths.filter((width) => width === maxWidth).length > 1;
  });
  return spreadRows.length > 0 && spreadRows.length >= (rows.length - 1) / 2;
}

/** Makes the first row a fan on the rim of its ring, from which the other rows can be stacked. */
function anchorOnRing(rows: readonly GraphRow[]): GraphRow[] {
  return rows.map((row, index) => {
    if (index > 0) return row;
    const nodes = row.structure.nodes.map((node) =>
      node.kind === 'chain' || isUncountedTurningChain(node) ? node : { ...node, baseIndexes: [0] },
    );
    return { ...row, structure: { ...row.structure, nodes, groups: groupNodes(nodes) } };
  });
}

/** Places `fabric` as one panel, as it would lie if it were flat. */
export function* layoutFlatFabric(fabric: Fabric, isInRounds: boolean, metrics: StitchMetrics): Task<Panel> {
  const { start, rows } = fabric;
  const foundation = placeFoundation(fabric);
  const isClosed = start === 'oval' || (start === 'ring' && isInRounds);
  if (isClosed || (start === 'ring' && isHalfCircle(rows))) {
    const rounds = yield* layoutRounds(rows, foundation, { metrics, turnFraction: isClosed ? 1 : 0.5 });
    return { kind: 'rounds', placedRows: [foundation.placedRow, ...rounds] };
  }
  if (start === 'ring') {
    const placedRows = yield* layoutRows(anchorOnRing(rows), foundation.edge, { metrics });
    return { kind: 'rows', placedRows: [foundation.placedRow, ...bendRows(placedRows, foundation.edge[0])] };
  }
  const placedRows = yield* layoutRows(rows, foundation.edge, { metrics });
  return { kind: 'rows', placedRows: bendRows([foundation.placedRow, ...placedRows]) };
}

/** Places `fabric` for a chart: the part that lies flat, followed by the part that forms a tube. */
export function* layoutFabric(fabric: Fabric, isInRounds: boolean, metrics: StitchMetrics): Task<Panel[]> {
  const { start, rows } = fabric;
  if (rows.length === 0 || (!isInRounds && start !== 'oval')) return [yield* layoutFlatFabric(fabric, false, metrics)];
  const foundation = placeFoundation(fabric);
  if (start === 'line') {
    const chainCount = foundation.edge.length;
    const tubeLength = chainCount > 0 ? chainCount + metrics.turningChainWidth : getTubeLength(rows, metrics);
    const placedRows = yield* layoutRows(rows, foundation.edge, { metrics, tubeLength });
    return [{ kind: 'tube', placedRows: bendRows([foundation.placedRow, ...placedRows]) }];
  }
  const flatCount = countFlatRounds(rows, foundation, metrics);
  const base = yield* layoutFlatFabric(
    { ...fabric, rows: rows.slice(0, flatCount + OUTER_ROUND_COUNT) },
    true,
    metrics,
  );
  if (flatCount === rows.length) return [base];
  const tubeLength = getTubeLength(rows.slice(flatCount - 1), metrics);
  const edge = unrollEdge(getItem(rows, flatCount - 1), tubeLength, metrics);
  const outerIndex = base.placedRows.findIndex(({ row }) => row === rows[flatCount]);
  return [
    { ...base, placedRows: base.placedRows.slice(0, outerIndex), outerRounds: base.placedRows.slice(outerIndex) },
    { kind: 'tube', placedRows: yield* layoutRows(rows.slice(flatCount), edge, { metrics, tubeLength }) },
  ];
}
