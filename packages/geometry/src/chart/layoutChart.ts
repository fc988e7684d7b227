import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { PairCache } from '../caching/PairCache';
import type { Fabric, RowStructure, StitchGraph } from '../graph/stitchGraph';
import { type Bounds, getBounds, translateBounds, uniteBounds } from '../math/bounds';
import { getMean } from '../math/numbers';
import { completeTask, mapInSteps, type Task } from '../tasks/task';
import { layoutFabric, type Panel } from './layout/layoutFabric';
import type { StitchMetrics } from './layout/measureRow';
import { listNodePoints, type PlacedRow, type RowShape } from './layout/rowShape';

export interface ChartRow {
  /** Unique within a chart. */
  key: string;
  workedRowIndex: number;
  /** `null` for a foundation that is part of the first row. */
  rowNumber: number | null;
  shape: RowShape;
  /** Added to every y of `shape` and `bounds`. */
  offsetY: number;
  bounds: Bounds;
}

export interface ChartPanel {
  kind: Panel['kind'];
  rows: ChartRow[];
  /** Rounds of the next panel as they would surround this one. They are outside `bounds`. */
  outerRounds: ChartRow[];
  bounds: Bounds;
}

/** The chart of one section for a right-handed user, in stitch widths. */
export interface Chart {
  isInRounds: boolean;
  /** False when the section has more rows than the chart. */
  isComplete: boolean;
  /** Stacked from the bottom up. */
  panels: ChartPanel[];
  /** The rows of all panels, in working order. */
  rows: ChartRow[];
  bounds: Bounds;
  /** The mean height of a row. */
  rowHeight: number;
}

/** Symbols are a little taller than real stitches, which leaves room between them in a round. */
const CHART_METRICS: StitchMetrics = {
  heights: [0.6, 1.15, 1.7, 2.25, 3, 3.7, 4.4],
  chainLength: 0.76,
  turningChainWidth: 0.7,
  maxSag: 1.2,
  postRise: 1,
};

const SYMBOL_MARGIN = 1;
/** Room beside the rows for a row number and a mark. */
const LABEL_MARGIN = 2;

const getShapeBounds = memoizeByIdentity(({ nodes, band }: RowShape): Bounds =>
  getBounds(listNodePoints(nodes).concat(band.points), SYMBOL_MARGIN),
);

/** Places `panel` with its lower edge at `bottom`, or where it is for the first panel. */
function* stackPanel({ kind, placedRows, outerRounds = [] }: Panel, bottom: number | undefined): Task<ChartPanel> {
  const ownBounds = uniteBounds(
    yield* mapInSteps(placedRows, ({ shape, offsetY }) => translateBounds(getShapeBounds(shape), offsetY)),
  );
  const panelOffsetY = bottom === undefined ? 0 : bottom - ownBounds.bottom;
  const coloredShapes = new PairCache<RowShape, RowStructure, RowShape>();
  const toChartRow = ({ row: { workedRowIndex, rowNumber, structure }, shape, offsetY }: PlacedRow): ChartRow => ({
    key: rowNumber === null ? `foundation ${workedRowIndex}` : `row ${workedRowIndex}`,
    workedRowIndex,
    rowNumber,
    shape: coloredShapes.getOrCreate(shape, structure, () => ({ ...shape, structure })),
    offsetY: offsetY + panelOffsetY,
    bounds: getShapeBounds(shape),
  });
  const margin = kind === 'rounds' ? 0 : LABEL_MARGIN;
  const bounds = { ...ownBounds, left: ownBounds.left - margin, right: ownBounds.right + margin };
  return {
    kind,
    rows: placedRows.map(toChartRow),
    outerRounds: outerRounds.map(toChartRow),
    bounds: translateBounds(bounds, panelOffsetY),
  };
}

/** A foundation without chains is drawn only as a magic ring. */
function removeEmptyFoundation(panel: Panel, { start }: Fabric): Panel {
  const placedRows = panel.placedRows.filter(({ shape }) => start === 'ring' || shape.nodes.length > 0);
  return { ...panel, placedRows };
}

/** Places every symbol of `graph` above the stitch that it is worked into. */
export function* layoutChartInSteps({ fabrics, isInRounds, isComplete }: StitchGraph): Task<Chart> {
  const panels: ChartPanel[] = [];
  for (const fabric of fabrics) {
    for (const panel of yield* layoutFabric(fabric, isInRounds, CHART_METRICS)) {
      panels.push(yield* stackPanel(removeEmptyFoundation(panel, fabric), panels.at(-1)?.bounds.top));
    }
  }
  const bounds = uniteBounds(panels.map((panel) => panel.bounds));
  const rows = panels.flatMap((panel) => panel.rows);
  return {
    isInRounds,
    isComplete,
    panels,
    rows,
    bounds,
    rowHeight: getMean(rows.map(({ shape }) => shape.band.height)),
  };
}

export function layoutChart(graph: StitchGraph): Chart {
  return completeTask(layoutChartInSteps(graph));
}
