import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildModel, type Item } from '../assembly/buildModel';

import type { TubeForm } from '../surfaces/form';
import { findMaximum } from '../surfaces/sequences';
import { getBox } from '../surfaces/vector';
import { findStandardSize } from '../tables/standardSizes';

/** Sizes below this are rounded to half a centimeter. */
const MAX_FINE_SIZE_CM = 15;
const MIN_STRAIGHT_ROUND_COUNT = 3;

/**
 * Returns the perimeter of the part that grips the body: of the straight parts, the one nearest to `bodyPerimeter`, or
 * else the longest.
 */
function getMainPerimeter({ rounds, getPerimeterAt, length }: TubeForm, bodyPerimeter: number | undefined): number {
  const perimeters = rounds.slice(1).map(({ perimeter }) => Math.round(perimeter));
  if (perimeters.length === 0) return Math.max(...[0, length / 2, length].map(getPerimeterAt));
  const countRounds = (perimeter: number): number => perimeters.filter((other) => other === perimeter).length;
  const straightPerimeters = [...new Set(perimeters)].filter(
    (perimeter) => countRounds(perimeter) >= MIN_STRAIGHT_ROUND_COUNT,
  );
  return bodyPerimeter && straightPerimeters.length > 0
    ? findMaximum(straightPerimeters, (perimeter) => -Math.abs(perimeter - bodyPerimeter))
    : findMaximum([...new Set(perimeters)].reverse(), countRounds);
}

function isWornAround({ category, assembly }: PatternContent): boolean {
  const kind = findStandardSize(assembly?.fit)?.kind;
  return kind === 'head' || kind === 'hand' || category === 'hats' || category === 'gloves' || category === 'scarves';
}

/** Measures one item of `content`, without its straps, fringe and pompoms. */
export function measureItem({ root, bodySamples }: Item, content: PatternContent): FinishedSize {
  const { stitchWidthMm } = buildModel(content);
  const toCm = (stitchWidths: number): number => {
    const sizeCm = (stitchWidths * stitchWidthMm) / 10;
    return sizeCm < MAX_FINE_SIZE_CM ? Math.max(0.5, Math.round(2 * sizeCm) / 2) : Math.round(sizeCm);
  };
  const [width, height, depth] = getBox(bodySamples).size;
  if (root.shape === 'flat' && depth < Math.min(width, height) / 2) {
    return { widthCm: toCm(Math.min(width, height)), lengthCm: toCm(Math.max(width, height)) };
  }
  if (root.form.kind === 'tube' && isWornAround(content)) {
    const fit = findStandardSize(content.assembly?.fit);
    const bodyPerimeter = fit && 'rangeCm' in fit ? (10 * fit.rangeCm[0]) / stitchWidthMm : undefined;
    const circumferenceCm = toCm(getMainPerimeter(root.form, bodyPerimeter));
    return content.category === 'gloves'
      ? { circumferenceCm, lengthCm: toCm(height) }
      : { circumferenceCm, heightCm: toCm(height) };
  }
  // Samples lie in the middle of the fabric, which is about one stitch thick.
  return {
    widthCm: toCm(width + 1),
    heightCm: toCm(height + 1),
    ...(depth > 1.15 * width && { lengthCm: toCm(depth + 1) }),
  };
}

/** Measures the first item that `content` makes; `undefined` when it has no stitches. */
export function measureFinishedSize(content: PatternContent): FinishedSize | undefined {
  const [item] = buildModel(content).items;
  return item && measureItem(item, content);
}
