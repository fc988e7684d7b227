import { interpolate } from '../../math/interpolation';
import { getItem } from '../../math/lists';
import { clampFraction } from '../../math/numbers';
import { type Anchor, getGroupCenter } from './anchors';
import { fitMonotonic } from './fitMonotonic';
import type { RowMeasures } from './measureRow';

/** The positions of the nodes of a row when they are as close together, and as far apart, as they may be. */
export interface Packing {
  tight: number[];
  loose: number[];
}

/** In a row that is stretched to a length, the share of that length that is distributed evenly. */
const EVEN_SHARE = 0.94;
const MAX_UNEVEN_FACTOR = 1.3;

/** Returns the center of each width when the widths are laid end to end from 0, followed by their total. */
export function packWidths(widths: readonly number[]): number[] {
  let end = 0;
  const centers = widths.map((width) => {
    end += width;
    return end - width / 2;
  });
  centers.push(end);
  return centers;
}

/** Narrows the nodes towards their minimum widths until the row is no longer than `maxLength`. */
export function squeezeWidths({ widths, minWidths, length, minLength }: RowMeasures, maxLength: number): number[] {
  if (length <= maxLength) return widths;
  const fraction = clampFraction((length - maxLength) / (length - minLength));
  return widths.map((width, index) => interpolate(width, getItem(minWidths, index), fraction));
}

/** Returns the packing of a row that is squeezed or stretched to `length`. */
export function packToLength(measures: RowMeasures, length: number): Packing {
  const centers = packWidths(squeezeWidths(measures, length));
  const scale = Math.max(1, length / Math.max(1, measures.length));
  const tightScale = Math.max(1, scale * EVEN_SHARE);
  return {
    tight: centers.map((center) => center * tightScale),
    loose: centers.map((center) => center * scale * MAX_UNEVEN_FACTOR),
  };
}

/** Returns `values` preceded and followed by a copy that is shifted by `period`. */
function repeatPeriodically(values: readonly number[], period: number): number[] {
  return [...values.map((value) => value - period), ...values, ...values.map((value) => value + period)];
}

/** Returns the positions nearest to `targets` whose gaps are between those of `tight` and those of `loose`. */
function fitGaps(targets: readonly number[], weights: readonly number[], { tight, loose }: Packing): number[] {
  const slacks = fitMonotonic(
    targets.map((target, index) => target - getItem(tight, index)),
    weights,
  );
  const shortfalls = slacks.map((slack, index) => getItem(loose, index) - getItem(tight, index) - slack);
  return fitMonotonic(shortfalls, weights).map((shortfall, index) => getItem(loose, index) - shortfall);
}

function fitGroupCenters(anchors: readonly Anchor[], packing: Packing, period: number | null): number[] {
  const targets = anchors.map(({ along }) => along);
  const weights = anchors.map(({ weight }) => weight);
  const tight = anchors.map((anchor) => getGroupCenter(anchor, packing.tight));
  const loose = anchors.map((anchor) => getGroupCenter(anchor, packing.loose));
  if (period === null) return fitGaps(targets, weights, { tight, loose });
  // The middle one of three laps is constrained by its neighbors as a closed round is by itself.
  const laps = fitGaps(repeatPeriodically(targets, period), [...weights, ...weights, ...weights], {
    tight: repeatPeriodically(tight, packing.tight.at(-1) ?? 0),
    loose: repeatPeriodically(loose, packing.loose.at(-1) ?? 0),
  });
  return laps.slice(anchors.length, 2 * anchors.length);
}

/**
 * Returns the `along` of each node: every group as near to its anchor as `packing` allows, and the nodes between
 * groups evenly spaced. `anchors` must not be empty.
 */
export function spaceNodes(anchors: readonly Anchor[], packing: Packing, period: number | null): number[] {
  const { tight } = packing;
  const nodeCount = tight.length - 1;
  const tightLength = getItem(tight, nodeCount);
  const centers = fitGroupCenters(anchors, packing, period);
  const shifts = anchors.map((anchor, index) => getItem(centers, index) - getGroupCenter(anchor, tight));
  const firstShift = getItem(shifts, 0);
  const alongs = tight.slice(0, getItem(anchors, 0).firstIndex).map((position) => position + firstShift);
  anchors.forEach(({ firstIndex, lastIndex }, anchorIndex) => {
    const shift = getItem(shifts, anchorIndex);
    const nextIndex = anchors[anchorIndex + 1]?.firstIndex ?? nodeCount;
    const nextShift = shifts[anchorIndex + 1] ?? (period === null ? shift : firstShift + period - tightLength);
    for (let index = firstIndex; index < nextIndex; index++) {
      const fraction = index > lastIndex ? (index - lastIndex) / (nextIndex - lastIndex) : 0;
      alongs.push(getItem(tight, index) + interpolate(shift, nextShift, fraction));
    }
  });
  return alongs;
}

/** Returns the `along` of each node of a row without anchors, which fills `length` from `start`. */
export function spaceEvenly(measures: RowMeasures, start: number, length: number): number[] {
  const centers = packWidths(squeezeWidths(measures, length));
  const scale = length / (centers.pop() || 1);
  return centers.map((center) => start + center * scale);
}
