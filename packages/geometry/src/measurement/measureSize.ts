import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildModel, type Item } from '../assembly/buildModel';
import { getSum } from '../chart/numbers';
import type { TubeForm } from '../surfaces/form';
import { findMaximum } from '../surfaces/sequences';
import { getBox } from '../surfaces/vector';
import { findStandardSize } from '../tables/standardSizes';

/** Sizes below this are rounded to half a centimeter. */
const MAX_FINE_SIZE_CM = 15;

/** Returns the perimeter that most rounds have, which is that of the band of a hat or the palm of a mitten. */
function getMainPerimeter({ rounds, getPerimeterAt, length }: TubeForm): number {
  const perimeters = rounds.slice(1).map(({ perimeter }) => perimeter);
  if (perimeters.length === 0) return Math.max(...[0, length / 2, length].map(getPerimeterAt));
  return findMaximum(perimeters, (perimeter) => getSum(perimeters.map((other) => (Math.abs(other - perimeter) < 0.5 ? 1 : 0))));
}

function isWornAround({ category, assembly }: PatternContent): boolean {
  const kind = findStandardSize(assembly?.fit)?.kind;
  return kind === 'head' || kind === 'hand' || category === 'hats' || category === 'gloves' || category === 'scarves';
}

/** Measures one item of `content`, without its straps, fringe and pompoms. */
export function measureItem({ root, bodySamples }: Item, content: PatternContent): FinishedSize {
  const toCm = (stitchWidths: number): number => {
    const sizeCm = (stitchWidths * buildModel(content).stitchWidthMm) / 10;
    return sizeCm < MAX_FINE_SIZE_CM ? Math.max(0.5, Math.round(2 * sizeCm) / 2) : Math.round(sizeCm);
  };
  const [width, height, depth] = getBox(bodySamples).size;
  if (root.shape === 'flat' && depth < Math.min(width, height) / 2) {
    return { widthCm: toCm(Math.min(width, height)), lengthCm: toCm(Math.max(width, height)) };
  }
  if (root.form.kind === 'tube' && isWornAround(content)) {
    const circumferenceCm = toCm(getMainPerimeter(root.form));
    return content.category === 'gloves' ? { circumferenceCm, lengthCm: toCm(height) } : { circumferenceCm, heightCm: toCm(height) };
  }
  // Samples lie in the middle of the fabric, which is about one stitch thick.
  return { widthCm: toCm(width + 1), heightCm: toCm(height + 1), ...(depth > 1.15 * width && { lengthCm: toCm(depth + 1) }) };
}

/** Measures the first item that `content` makes; `undefined` when it has no stitches. */
export function measureFinishedSize(content: PatternContent): FinishedSize | undefined {
  const [item] = buildModel(content).items;
  return item && measureItem(item, content);
}
