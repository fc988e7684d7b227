import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildModel, type Item } from '../assembly/buildModel';
import { sampleForm } from '../assembly/sampleForm';
import { findMaximum } from '../math/lists';
import { MM_PER_CM, roundSizeCm } from '../math/units';
import { getBox, type Vector } from '../math/vector';
import type { TubeForm } from '../surfaces/form';
import { findStandardSize } from '../tables/standardSizes';
import { measureHat } from './measureHat';

/** Sizes below this are rounded to half a centimeter. */
const MAX_FINE_SIZE_CM = 15;
const MIN_STRAIGHT_ROUND_COUNT = 3;
/** The length of a solid item is stated when it exceeds the width by this factor. */
const MIN_STATED_DEPTH_RATIO = 1.15;

/**
 * Returns the perimeter of the longest straight part. With `bodyPerimeter`, returns that of the part that grips the body:
 * the nearest in size among the longest straight part and those between it and the open edge.
 */
function getMainPerimeter(
  { rounds, getPerimeterAt, length }: TubeForm,
  startsAtEdge: boolean,
  bodyPerimeter: number | undefined,
): number {
  const perimeters = rounds.slice(1).map(({ perimeter }) => Math.round(perimeter));
  if (perimeters.length === 0) return Math.max(...[0, length / 2, length].map(getPerimeterAt));
  const countRounds = (perimeter: number): number => perimeters.filter((other) => other === perimeter).length;
  const commonestPerimeter = findMaximum([...new Set(perimeters)].reverse(), countRounds);
  const straightPerimeters = (
    startsAtEdge
      ? perimeters.slice(0, perimeters.lastIndexOf(commonestPerimeter) + 1)
      : perimeters.slice(perimeters.indexOf(commonestPerimeter))
  ).filter((perimeter) => countRounds(perimeter) >= MIN_STRAIGHT_ROUND_COUNT);
  return bodyPerimeter && straightPerimeters.length > 0
    ? findMaximum(straightPerimeters, (perimeter) => -Math.abs(perimeter - bodyPerimeter))
    : commonestPerimeter;
}

/** Returns the perimeter of the round that makes the thumb opening, which lies around the palm. */
function getPalmPerimeter({ rounds, opening }: TubeForm): number | undefined {
  return opening ? rounds.find(({ level }) => level > opening.level)?.perimeter : undefined;
}

function isHat({ category, assembly }: PatternContent): boolean {
  return category === 'hats' || findStandardSize(assembly?.fit)?.kind === 'head';
}

function isWornAround(content: PatternContent): boolean {
  const { category, assembly } = content;
  return (
    isHat(content) ||
    findStandardSize(assembly?.fit)?.kind === 'hand' ||
    category === 'gloves' ||
    category === 'scarves'
  );
}

/**
 * No seam holds the bend or the tilt of a single tube, so it is measured straight and upright. The `direction` of flat
 * fabric is kept, because it aligns the long axis.
 */
function listUnposedSamples({ root, instances, bodySamples }: Item): Vector[] {
  const isPosed = root.definition.bend !== undefined || Array.isArray(root.definition.direction);
  return isPosed && root.form.kind === 'tube' && instances.length === 1 ? sampleForm(root.form) : bodySamples;
}

/** An arch is part of a toy, whereas the size of a bag or a basket excludes its straps and handles. */
function listMeasuredSamples(item: Item, { category }: PatternContent): Vector[] {
  const isToy = category === 'amigurumi' || item.root.shape === 'stuffed' || item.root.shape === 'ring';
  const arches = isToy ? item.instances.filter(({ piece }) => piece.join === 'ends') : [];
  return [...listUnposedSamples(item), ...arches.flatMap(({ piece, warp }) => sampleForm(piece.form).map(warp))];
}

/** Measures one item of `content`, without its straps, fringe and pompoms. */
export function measureItem(item: Item, content: PatternContent): FinishedSize {
  const { root } = item;
  const { stitchWidthMm } = buildModel(content);
  const toCm = (stitchWidths: number): number => {
    const sizeCm = (stitchWidths * stitchWidthMm) / MM_PER_CM;
    return sizeCm < MAX_FINE_SIZE_CM ? roundSizeCm(sizeCm) : Math.round(sizeCm);
  };
  const [width, height, depth] = getBox(listMeasuredSamples(item, content)).size;
  if (root.shape === 'flat' && depth < Math.min(width, height) / 2) {
    return { widthCm: toCm(Math.min(width, height)), lengthCm: toCm(Math.max(width, height)) };
  }
  if (root.form.kind === 'tube' && isWornAround(content)) {
    const fit = findStandardSize(content.assembly?.fit);
    const bodyPerimeter = fit && 'rangeCm' in fit ? (MM_PER_CM * fit.rangeCm[0]) / stitchWidthMm : undefined;
    const perimeter = getMainPerimeter(root.form, root.fabric.start === 'line', bodyPerimeter);
    if (content.category === 'gloves') {
      return { circumferenceCm: toCm(getPalmPerimeter(root.form) ?? perimeter), lengthCm: toCm(height) };
    }
    return {
      circumferenceCm: toCm(perimeter),
      heightCm: toCm(isHat(content) ? measureHat(item, perimeter, stitchWidthMm).depth : height),
    };
  }
  // Samples lie in the middle of the fabric, which is about one stitch thick.
  return {
    widthCm: toCm(width + 1),
    heightCm: toCm(height + 1),
    ...(depth > MIN_STATED_DEPTH_RATIO * width && { lengthCm: toCm(depth + 1) }),
  };
}

/** Measures the first item that `content` makes; `undefined` when it has no stitches. */
export function measureFinishedSize(content: PatternContent): FinishedSize | undefined {
  const [item] = buildModel(content).items;
  return item && measureItem(item, content);
}
