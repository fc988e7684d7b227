import { forEachChainRun, measureRow, type StitchMetrics } from '../chart/layout/measureRow';
import { CHAIN_LENGTH, createPhysicalMetrics, type PhysicalStitch } from '../chart/layoutPhysicalFabric';
import { startsAtFirstChain } from '../graph/foundation';
import { type Fabric, type GraphRow, isUncountedTurningChain, type RowStructure } from '../graph/stitchGraph';
import { interpolate } from '../math/interpolation';
import { createSequence, getCyclicItem, getItem } from '../math/lists';
import { accumulateValues, clamp, getMean, getSum } from '../math/numbers';
import type { Point } from '../math/point';
import { listSkippedIndexes } from './listSkippedIndexes';
import { memoizeLayout } from './memoizeLayout';
import { isRippleRound, measureRipple } from './ripple';
import type { SheetRow } from './sheet';

/** A round in tube coordinates. The first round is worked towards negative x. */
export interface TubeRound extends SheetRow {
  structure: RowStructure;
  /** The top of each node of `structure`. */
  tops: readonly Point[];
  /** The mean level of the tops. */
  level: number;
  /** In stitch widths. */
  perimeter: number;
}

type RoundBelow = Pick<TubeRound, 'tops' | 'level' | 'perimeter' | 'structure'>;

/** A run of chains spans this base plus a part for each chain. */
const ARCH_SPAN = { base: 0.45, perChain: 0.55 };
/** Lace keeps the perimeter of the round below while that is at least this fraction of its own length. */
const MIN_LACE_COMPRESSION = 0.72;
/** The part of the unevenness of the round below that tension removes. */
const LEVELING_FRACTION = 0.2;
/** How far one chevron round moves the edge towards its full zigzag. */
const RIPPLE_FRACTION = 0.65;
const MIN_RISE = 0.3;
const FAN_RADIANS_PER_STITCH = 0.48;
const MAX_FAN_RADIANS = 2.5;
/** A stitch that is worked into a space starts this far below the top of the round below. */
const SPACE_DEPTH = 0.3;
/** The height of an arch as a fraction of the length of chain that its span leaves over. */
const ARCH_HEIGHT_FACTOR = 0.42;

/** Returns the turn that is equivalent to `turn` and nearest to `reference`. */
export function unwrapTurn(turn: number, reference: number): number {
  return turn - Math.round(turn - reference);
}

function unwrapPoint(reference: Point, point: Point): Point {
  return Math.abs(point.x - reference.x) < 0.5 ? point : { x: unwrapTurn(point.x, reference.x), y: point.y };
}

function measureWidths({ nodes }: RowStructure): number[] {
  const widths = nodes.map((node): number => (isUncountedTurningChain(node) ? 0 : 1));
  forEachChainRun(nodes, (firstIndex, lastIndex) => {
    widths.fill(ARCH_SPAN.base / (lastIndex - firstIndex + 1) + ARCH_SPAN.perChain, firstIndex, lastIndex + 1);
  });
  return widths;
}

function getMeanPoint(points: readonly Point[]): Point | null {
  const [first] = points;
  if (!first || points.length === 1) return first ?? null;
  return { x: getMean(points.map(({ x }) => unwrapTurn(x, first.x))), y: getMean(points.map(({ y }) => y)) };
}

/** Spaces the nodes by their widths, and rotates the round so that on average they stand above their bases. */
function placeTurns(widths: readonly number[], bases: readonly (Point | null)[], direction: number): number[] {
  const starts = accumulateValues(widths);
  const length = Math.max(1, getSum(widths));
  const turns = widths.map((width, index) => (-direction * (getItem(starts, index) + width / 2)) / length);
  const shifts = bases.map((base, index) => base && base.x - getItem(turns, index)).filter((shift) => shift !== null);
  const shift = getMean(shifts.map((value) => unwrapTurn(value, getItem(shifts, 0))));
  return turns.map((turn) => turn + shift);
}

/** Returns the rise of each node. The outer stitches of a fan lean, and so rise less than their height. */
function measureRises(structure: RowStructure, metrics: StitchMetrics): number[] {
  const rises = [...measureRow(structure, metrics).heights];
  for (const { firstIndex, lastIndex } of structure.groups) {
    for (let index = firstIndex; lastIndex - firstIndex > 2 && index <= lastIndex; index++) {
      const lean = (index - firstIndex) / (lastIndex - firstIndex) - 0.5;
      rises[index] =
        getItem(rises, index) *
        Math.cos(lean * Math.min(MAX_FAN_RADIANS, FAN_RADIANS_PER_STITCH * (lastIndex - firstIndex)));
    }
  }
  return rises;
}

/** Sets the levels of each run of chains to an arch between its neighbors. */
function archChains({ nodes }: RowStructure, levels: number[], spans: readonly number[]): void {
  forEachChainRun(nodes, (firstIndex, lastIndex) => {
    const chainCount = lastIndex - firstIndex + 1;
    const slack = Math.max(0, CHAIN_LENGTH ** 2 - getItem(spans, firstIndex) ** 2);
    const archHeight = ARCH_HEIGHT_FACTOR * chainCount * Math.sqrt(slack);
    const [startLevel, endLevel] = [getCyclicItem(levels, firstIndex - 1), getCyclicItem(levels, lastIndex + 1)];
    for (let index = firstIndex; index <= lastIndex; index++) {
      const fraction = (index - firstIndex + 0.5) / chainCount;
      levels[index] = interpolate(startLevel, endLevel, fraction) + archHeight * Math.sin(Math.PI * fraction);
    }
  });
}

function createStitches(round: RoundBelow, bases: readonly (Point | null)[], below: RoundBelow): PhysicalStitch[] {
  const { structure, tops, perimeter } = round;
  const picots = structure.attachments.filter(({ kind }) => kind === 'picot');
  const indexes = [...structure.nodes.keys()].filter(
    (index) => !isUncountedTurningChain(getItem(structure.nodes, index)),
  );
  return indexes.map((index, position) => {
    const { kind, stitch, loop, colorKey, stitchIndex, stitchCount, baseIndexes, targetKind } = getItem(
      structure.nodes,
      index,
    );
    const top = getItem(tops, index);

    const previous = unwrapPoint(top, getItem(tops, getCyclicItem(indexes, position - 1)));
    const next = unwrapPoint(top, getItem(tops, getCyclicItem(indexes, position + 1)));
    const span = Math.hypot((next.x - previous.x) * perimeter, next.y - previous.y) || 1;
    const isDecrease = targetKind === 'stitch' && baseIndexes.length > 1;
    return {
      kind,
      stitch,
      loop,
      colorKey,
      stitchIndex,
      stitchCount,
      top,
      base: unwrapPoint(top, bases[index] ?? { x: top.x, y: kind === 'chain' ? top.y - 0.5 : below.level }),
      legBases: isDecrease ? baseIndexes.map((baseIndex) => unwrapPoint(top, below.tops[baseIndex] ?? top)) : [],
      direction: { x: (next.x - previous.x) / span, y: (next.y - previous.y) / span },
      width: span / 2,
      hasPicot: picots.some(({ nodeIndex }) => nodeIndex === index),
    };
  });
}

function placeTubeRound(row: GraphRow, below: RoundBelow, metrics: StitchMetrics, isCrown: boolean): TubeRound {
  const { structure, direction, rowNumber } = row;
  const widths = measureWidths(structure);
  const length = Math.max(1, getSum(widths));
  const isLace = !isCrown && listSkippedIndexes(structure, below.structure).length > 1;
  const maxLength = widths.filter((width) => width > 0).length;
  const perimeter = isLace ? clamp(below.perimeter, length * MIN_LACE_COMPRESSION, maxLength) : length;

  const bases = structure.nodes.map(({ baseIndexes, targetKind }) => {
    const base = getMeanPoint(baseIndexes.map((index) => below.tops[index]).filter((top) => top !== undefined));
    return base && targetKind !== 'stitch' ? { x: base.x, y: base.y - SPACE_DEPTH } : base;
  });
  const rises = measureRises(structure, metrics);
  const levels = rises.map(
    (rise, index) => interpolate(bases[index]?.y ?? below.level, below.level, LEVELING_FRACTION) + rise,
  );
  const meanLevel = getMean(levels.filter((_, index) => structure.nodes[index]?.kind === 'stitch'));
  const level = Math.max(meanLevel, below.level + MIN_RISE);

  const turns = placeTurns(widths, bases, direction);
  if (isRippleRound(structure, below.structure)) {
    const leans = turns.map(
      (turn, index) =>
        (direction * perimeter * (unwrapTurn(bases[index]?.x ?? turn, turn) - turn)) / getItem(rises, index),
    );
    measureRipple(leans).forEach((height, index) => {
      levels[index] = interpolate(getItem(levels, index), level + height, RIPPLE_FRACTION);
    });
  }
  const spans = widths.map((width) => (width * perimeter) / length);
  archChains(structure, levels, spans);

  const tops = turns.map((x, index) => ({ x, y: getItem(levels, index) }));
  const round = { structure, tops, level, perimeter };
  return { ...round, rowNumber, isReversed: direction === -1, stitches: createStitches(round, bases, below) };
}

/** A ring and the chain of an oval have no positions: the first round is spaced evenly around them. */
function placeTubeFoundation(fabric: Fabric): TubeRound {
  const { structure } = fabric.foundation;
  const chainCount = fabric.start === 'line' ? structure.nodes.length : 0;
  const sign = startsAtFirstChain(fabric) ? -1 : 1;
  const tops = createSequence(chainCount, (index) => ({
    x: (sign * (index + 0.5)) / chainCount,
    y: 0,
  }));
  const round = { structure, tops, level: 0, perimeter: chainCount };
  const stitches = chainCount > 0 ? createStitches(round, [], round) : [];
  return { ...round, rowNumber: null, isReversed: false, stitches };
}

/** Places the stitches of rounds on a cylinder. The first entry is the foundation. */
export const layoutTube = memoizeLayout((fabric, aspectRatio): TubeRound[] => {
  const metrics = createPhysicalMetrics(aspectRatio);
  const rounds = [placeTubeFoundation(fabric)];
  let isCrown = fabric.start !== 'line';
  fabric.rows.forEach((row, index) => {
    const below = getItem(rounds, index);
    isCrown &&= index < 2 || row.structure.nodes.length > getItem(rounds, index - 1).structure.nodes.length;
    rounds.push(placeTubeRound(row, below, metrics, isCrown));
  });
  return rounds;
});
