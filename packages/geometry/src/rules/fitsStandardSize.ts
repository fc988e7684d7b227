import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildModel, type Item } from '../assembly/buildModel';
import { MM_PER_CM } from '../math/units';
import { measureGlove } from '../measurement/measureGlove';
import { measureHat } from '../measurement/measureHat';
import { measureFinishedSize } from '../measurement/measureSize';
import { BODY_SIZES, type BodySize, findStandardSize, getSizeKey, ITEM_SIZES } from '../tables/standardSizes';
import type { ContentRule, RuleViolation } from './contentRule';
import { isCloseInSize } from './sizeMatches';

/** The finished measurement as a fraction of the body's. Hats stretch; mittens and booties need room. */
const EASE = { head: [0.8, 1.03], hand: [0.88, 1.25], foot: [0.88, 1.15] } as const;
/** The least depth as a fraction of `hatDepthCm`. A brim, a peak or an ear flap starts at the top of the ear. */
const MIN_HAT_DEPTH = { plain: 0.95, extended: 0.85 } as const;
/** As fractions of the hand's circumference. The size charts give no lengths, so these are estimated proportions. */
const GLOVE_PROPORTIONS = [
  { field: 'fingerLength', name: 'length from thumb opening to tip', range: [0.6, 0.8] },
  { field: 'thumbLength', name: 'thumb', range: [0.28, 0.42] },
] as const;
const MIN_COWL_CIRCUMFERENCE_CM = 52;
const MIN_SCARF_LENGTH_CM = 70;

function checkRange(name: string, sizeCm: number | undefined, minCm: number, maxCm = Infinity): RuleViolation[] {
  if (sizeCm === undefined || (sizeCm >= minCm && sizeCm <= maxCm)) return [];
  const range = maxCm === Infinity ? `at least ${minCm.toFixed(1)}` : `${minCm.toFixed(1)} to ${maxCm.toFixed(1)}`;
  return [{ message: `the ${name} is ${sizeCm} cm, but must be ${range} cm to fit` }];
}

function checkHatDepth(item: Item, size: FinishedSize, hatDepthCm: number, stitchWidthMm: number): RuleViolation[] {
  if (size.circumferenceCm === undefined) return [];
  const { hasCrown, hasExtension } = measureHat(
    item,
    (MM_PER_CM * size.circumferenceCm) / stitchWidthMm,
    stitchWidthMm,
  );
  const minCm = hatDepthCm * MIN_HAT_DEPTH[hasExtension ? 'extended' : 'plain'];
  return hasCrown ? checkRange('length from crown to edge', size.heightCm, minCm) : [];
}

function checkGloveLengths(item: Item, [minCm, maxCm]: BodySize['rangeCm'], stitchWidthMm: number): RuleViolation[] {
  const lengths = measureGlove(item);
  return GLOVE_PROPORTIONS.flatMap(({ field, name, range }) => {
    const length = lengths[field];
    return checkRange(
      name,
      length && Math.round(length * stitchWidthMm) / MM_PER_CM,
      minCm * range[0],
      maxCm * range[1],
    );
  });
}

function checkBodyFit(
  { kind, rangeCm, hatDepthCm }: Omit<BodySize, 'name'>,
  size: FinishedSize,
  content: PatternContent,
): RuleViolation[] {
  const [minCm, maxCm] = [rangeCm[0] * EASE[kind][0], rangeCm[1] * EASE[kind][1]];
  if (kind === 'foot') return checkRange('sole', size.lengthCm ?? size.widthCm, minCm, maxCm);
  const { items, stitchWidthMm } = buildModel(content);
  const [item] = items;
  return [
    ...checkRange('circumference', size.circumferenceCm, minCm, maxCm),
    ...(item && hatDepthCm ? checkHatDepth(item, size, hatDepthCm, stitchWidthMm) : []),
    ...(item && kind === 'hand' ? checkGloveLengths(item, rangeCm, stitchWidthMm) : []),
  ];
}

/** Without a stated size, a hat or a glove must fit someone in the table. */
function checkCategoryFit(size: FinishedSize, content: PatternContent): RuleViolation[] {
  if (content.category === 'scarves') {
    return [
      ...checkRange('circumference', size.circumferenceCm, MIN_COWL_CIRCUMFERENCE_CM),
      ...(content.assembly ? checkRange('length', size.lengthCm, MIN_SCARF_LENGTH_CM) : []),
    ];
  }
  if (content.category !== 'hats' && content.category !== 'gloves') return [];
  if (content.assembly) return [{ message: 'a hat or a glove must state its fit' }];
  const kind = content.category === 'hats' ? 'head' : 'hand';
  const bodySizes = BODY_SIZES.filter((bodySize) => bodySize.kind === kind);
  const sizesCm = bodySizes.flatMap(({ rangeCm }) => rangeCm);
  const [smallest] = bodySizes;
  return checkBodyFit({ ...smallest, kind, rangeCm: [Math.min(...sizesCm), Math.max(...sizesCm)] }, size, content);
}

/** A wearable fits the body, and a blanket or a scarf has the standard size that it names. */
export const checkFitsStandardSize: ContentRule = (content) => {
  const fit = content.assembly?.fit;
  const size = measureFinishedSize(content) ?? {};
  if (fit === undefined) return checkCategoryFit(size, content);
  const standard = findStandardSize(fit);
  if (!standard) {
    return [{ message: `fit "${fit}" is not one of: ${[...BODY_SIZES, ...ITEM_SIZES].map(getSizeKey).join(', ')}` }];
  }
  if ('rangeCm' in standard) return checkBodyFit(standard, size, content);
  const { widthCm = 0, lengthCm = 0 } = size;
  if (isCloseInSize(widthCm, standard.widthCm) && isCloseInSize(lengthCm, standard.lengthCm)) return [];
  return [
    { message: `measures ${widthCm} × ${lengthCm} cm, but "${fit}" is ${standard.widthCm} × ${standard.lengthCm} cm` },
  ];
};
