import { type Fabric, type GraphNode, isUncountedTurningChain } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import type { Point } from '../math/point';
import { completeTask } from '../tasks/task';
import { layoutFlatFabric } from './layout/layoutFabric';
import type { StitchMetrics } from './layout/measureRow';
import type { PlacedRow } from './layout/rowShape';

type StitchFields = Pick<GraphNode, 'kind' | 'stitch' | 'loop' | 'colorKey' | 'stitchIndex' | 'stitchCount'>;

/**
 * A stitch as it lies in the fabric. Coordinates are in stitch widths, with y increasing upwards.
 * A `chain` lies along the top edge, centered on `top`. A `turningChain` stands from `base` to `top`.
 */
export interface PhysicalStitch extends StitchFields {
  base: Point;
  top: Point;
  /** For a decrease, the base of each leg. */
  legBases: Point[];
  /** The unit direction of work along the top edge. */
  direction: Point;
  /** The distance to the nearer neighbor; the length of a chain. */
  width: number;
  hasPicot: boolean;
}

export interface PhysicalRow {
  workedRowIndex: number;
  isFoundation: boolean;
  /** True for a row whose wrong side faces the viewer, who sees the right side of the first row. */
  isReversed: boolean;
  stitches: PhysicalStitch[];
}

/** The heights of a slip stitch, sc, hdc, dc, tr, dtr and trtr as multiples of the height of sc. */
export const RELATIVE_HEIGHTS = [0.4, 1, 1.55, 2.1, 3, 3.9, 4.8];
export const CHAIN_LENGTH = 0.8;
/** Lace is blocked until its rows are level. Solid fabric keeps the wedge that stacked short stitches make. */
const MAX_LACE_SAG = 1;
/** Published gauges and yarn amounts of post stitch ribbing and basketweave give 0.66 to 0.69. */
const POST_RISE = 0.7;

export function createPhysicalMetrics(stitchAspectRatio: number): StitchMetrics {
  return {
    heights: RELATIVE_HEIGHTS.map((height) => height / stitchAspectRatio),
    chainLength: CHAIN_LENGTH,
    turningChainWidth: 0,
    maxSag: Infinity,
    postRise: POST_RISE,
  };
}

function toPhysicalStitches({ row, shape, offsetY }: PlacedRow): PhysicalStitch[] {
  const { nodes, attachments } = row.structure;
  const toFabricPoint = ({ x, y }: Point): Point => ({ x, y: -(y + offsetY) });
  const picotIndexes = new Set(attachments.filter(({ kind }) => kind === 'picot').map(({ nodeIndex }) => nodeIndex));
  return nodes.flatMap((node, index) => {
    if (isUncountedTurningChain(node)) return [];
    const { kind, stitch, loop, colorKey, stitchIndex, stitchCount } = node;
    const { foot, top, legFeet, tangent, width } = getItem(shape.nodes, index);
    return {
      kind,
      stitch,
      loop,
      colorKey,
      stitchIndex,
      stitchCount,
      base: toFabricPoint(foot),
      top: toFabricPoint(top),
      legBases: legFeet.map(toFabricPoint),
      direction: { x: tangent.x * shape.direction, y: -tangent.y * shape.direction },
      width,
      hasPicot: picotIndexes.has(index),
    };
  });
}

/**
 * Places every stitch of rows, or of rounds that lie flat, in the proportions of real fabric.
 * `stitchAspectRatio` is the width of a single crochet divided by its height.
 */
export function layoutPhysicalFabric(fabric: Fabric, isInRounds: boolean, stitchAspectRatio: number): PhysicalRow[] {
  const isLace = fabric.rows.some(({ structure }) => structure.nodes.some(({ kind }) => kind === 'chain'));
  const metrics = { ...createPhysicalMetrics(stitchAspectRatio), ...(isLace && { maxSag: MAX_LACE_SAG }) };
  return completeTask(layoutFlatFabric(fabric, isInRounds, metrics)).placedRows.map((placedRow) => ({
    workedRowIndex: placedRow.row.workedRowIndex,
    isFoundation: placedRow.row === fabric.foundation,
    isReversed: placedRow.row.direction === -1,
    stitches: toPhysicalStitches(placedRow),
  }));
}
