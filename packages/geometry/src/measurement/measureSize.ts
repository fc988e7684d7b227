import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildModel, type Item } from '../assembly/buildModel';
import { type Instance, isStrap } from '../assembly/instance';
import { isHat } from '../assembly/isHat';
import { findMaximum } from '../math/lists';
import { MM_PER_CM, roundSizeCm } from '../math/units';
import { getBox } from '../math/vector';
import type { TubeForm } from '../surfaces/form';
import { findStandardSize } from '../tables/standardSizes';
import { measureHat } from './measureHat';
import { sampleUnposedItem } from './sampleUnposedItem';

/** Sizes below this are rounded to half a centimeter. */
const MAX_FINE_SIZE_CM = 15;
const MIN_STRAIGHT_ROUND_COUNT = 3;
/** The length of a solid item is stated when it exceeds the width, or an assembled toy's height, by this factor. */
const MIN_STATED_DEPTH_RATIO = 1.15;
/** Flat rounds whose sides differ by less than this factor, as scallops make them, have one diameter. */
const MAX_RADIAL_ASPECT_RATIO = 1.06;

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
  const modalPerimeter = findMaximum([...new Set(perimeters)].reverse(), countRounds);
  const straightPerimeters = (
    startsAtEdge
      ? perimeters.slice(0, perimeters.lastIndexOf(modalPerimeter) + 1)
      : perimeters.slice(perimeters.indexOf(modalPerimeter))
  ).filter((perimeter) => countRounds(perimeter) >= MIN_STRAIGHT_ROUND_COUNT);
  return bodyPerimeter && straightPerimeters.length > 0
    ? findMaximum(straightPerimeters, (perimeter) => -Math.abs(perimeter - bodyPerimeter))
    : modalPerimeter;
}

/** Returns the perimeter of the round that makes the thumb opening, which lies around the palm. */
function getPalmPerimeter({ rounds, opening }: TubeForm): number | undefined {
  return opening ? rounds.find(({ level }) => level > opening.level)?.perimeter : undefined;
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

function isToy({ root }: Item, { category }: PatternContent): boolean {
  return category === 'amigurumi' || root.shape === 'stuffed' || root.shape === 'ring';
}

/** An arch is part of a toy, whereas the size of a bag or a basket excludes its straps and handles. */
function listMeasuredInstances(item: Item, content: PatternContent): Instance[] {
  return isToy(item, content) ? item.instances : item.instances.filter((instance) => !isStrap(instance));
}

/** Measures one item of `content`, without its straps, fringe and pompoms. */
export function measureItem(item: Item, content: PatternContent): FinishedSize {
  const { root } = item;
  const { stitchWidthMm } = buildModel(content);
  const toCm = (stitchWidths: number): number => {
    const sizeCm = (stitchWidths * stitchWidthMm) / MM_PER_CM;
    return sizeCm < MAX_FINE_SIZE_CM ? roundSizeCm(sizeCm) : Math.round(sizeCm);
  };
  const [width, height, depth] = getBox(sampleUnposedItem(item, listMeasuredInstances(item, content))).size;
  if (root.shape === 'flat' && depth < Math.min(width, height) / 2) {
    const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)];
    const isRadial = root.isInRounds && !root.definition.motifs && longSide < MAX_RADIAL_ASPECT_RATIO * shortSide;
    return { widthCm: toCm(isRadial ? longSide : shortSide), lengthCm: toCm(longSide) };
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
  const referenceSize = isToy(item, content) && item.instances.length > 1 ? Math.min(width, height) : width;
  // Samples lie in the middle of the fabric, which is about one stitch thick.
  return {
    widthCm: toCm(width + 1),
    heightCm: toCm(height + 1),
    ...(depth > MIN_STATED_DEPTH_RATIO * referenceSize && { lengthCm: toCm(depth + 1) }),
  };
}

/** Measures the first item that `content` makes; `undefined` when it has no stitches. */
export function measureFinishedSize(content: PatternContent): FinishedSize | undefined {
  const [item] = buildModel(content).items;
  return item && measureItem(item, content);
}
