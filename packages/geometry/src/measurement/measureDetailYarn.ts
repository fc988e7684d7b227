import type { Detail, PatternContent } from '@crochet/pattern';

import { CORD_TIP_SIZES_CM } from '../assembly/details/createOrnaments';
import type { ShapedPiece } from '../assembly/piece';
import { MM_PER_CM } from '../math/units';
import { getYarnWeight } from '../tables/yarnWeights';
import { DEFAULT_YARN_WEIGHT, getStitchSize } from './stitchSize';

export const STRAND_COUNTS = { tuft: 4, fringe: 3 };
/** The yarn that the knot of a fringe or a tuft and its trimming take from each strand. */
const KNOT_ALLOWANCE_CM = 4;
/** A shorter strand is too hard to pull through with a hook. */
const MIN_STRAND_CM = 10;
/** With more than `maxWrapsPerCm`, a short tassel is wider than it is long. */
const TASSEL = { maxWrapCount: 22, maxWrapsPerCm: 5, bindingCm: 60 };
/** A chain of one length takes this many lengths of yarn. */
const YARN_PER_CORD_LENGTH = 5;
/** By the square of the diameter: a pompom of 8.5 cm takes 18 g, which is 31 m of worsted yarn. */
const POMPOM_GRAMS_PER_SQUARE_CM = 0.25;
const EMBROIDERY_CM = 30;
/** A drawstring is the perimeter, rounded to the step, plus the length of its bow. */
const DRAWSTRING_STEP_CM = 10;
const DRAWSTRING_BOW_CM = 30;

/** Returns the length to cut for a folded strand that is trimmed to `trimmedCm`. */
export function getStrandCm(trimmedCm: number): number {
  return Math.max(MIN_STRAND_CM, Math.ceil(2 * trimmedCm + KNOT_ALLOWANCE_CM));
}

export function countTasselWraps(lengthCm: number): number {
  return Math.min(TASSEL.maxWrapCount, Math.round(TASSEL.maxWrapsPerCm * lengthCm));
}

export function getDrawstringCm({ form }: ShapedPiece, stitchWidthMm: number): number {
  const perimeter = form.kind === 'tube' ? form.getPerimeterAt(form.length / 2) : 0;
  const stepCount = Math.round((perimeter * stitchWidthMm) / (DRAWSTRING_STEP_CM * MM_PER_CM));
  return stepCount * DRAWSTRING_STEP_CM + DRAWSTRING_BOW_CM;
}

function getTasselYarnCm(lengthCm: number): number {
  return 2 * countTasselWraps(lengthCm) * lengthCm + TASSEL.bindingCm;
}

function getPompomYarnCm(sizeCm: number, { yarnWeight = DEFAULT_YARN_WEIGHT }: PatternContent): number {
  const cmPerGram = getYarnWeight(yarnWeight).metersPer100g;
  return POMPOM_GRAMS_PER_SQUARE_CM * sizeCm ** 2 * cmPerGram;
}

function getCordTipYarnCm({ tip }: Extract<Detail, { kind: 'cord' }>, content: PatternContent): number {
  if (tip === 'tassel') return getTasselYarnCm(CORD_TIP_SIZES_CM.tassel);
  return tip === 'pompom' ? getPompomYarnCm(CORD_TIP_SIZES_CM.pompom, content) : 0;
}

/** Returns the centimeters of yarn in one copy of `detail` on `piece`, or in one knot of a fringe. */
export function measureDetailYarn(detail: Detail, piece: ShapedPiece, content: PatternContent): number {
  switch (detail.kind) {
    case 'fringe':
    case 'tuft':
      return STRAND_COUNTS[detail.kind] * getStrandCm(detail.lengthCm);
    case 'drawstring':
      return YARN_PER_CORD_LENGTH * getDrawstringCm(piece, getStitchSize(content).widthMm);
    case 'pompom':
      return getPompomYarnCm(detail.sizeCm, content);
    case 'tassel':
      return getTasselYarnCm(detail.lengthCm);
    case 'cord':
      return YARN_PER_CORD_LENGTH * detail.lengthCm + getCordTipYarnCm(detail, content);
    case 'loop':
      return YARN_PER_CORD_LENGTH * detail.lengthCm;
    case 'embroidery':
      return EMBROIDERY_CM;
    default:
      return 0;
  }
}
