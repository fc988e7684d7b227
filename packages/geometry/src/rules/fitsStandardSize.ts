import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { getSum } from '../chart/numbers';
import { measureFinishedSize } from '../measurement/measureSize';
import { getStitchSize } from '../measurement/stitchSize';
import { BODY_SIZES, findStandardSize, getSizeKey, ITEM_SIZES, type BodySize } from '../tables/standardSizes';
import type { ContentRule, RuleViolation } from './contentRule';
import { isCloseInSize } from './sizeMatches';

/** The finished measurement as a fraction of the body's. Hats stretch; mittens and booties need room. */
const EASE = { head: [0.8, 1.03], hand: [0.88, 1.25], foot: [0.88, 1.15] } as const;
/** The length from crown to edge of a hat that reaches the ears, as a fraction of the head's circumference. */
const MIN_HAT_HEIGHT = 0.31;
const MIN_COWL_CIRCUMFERENCE_CM = 52;
const MIN_SCARF_LENGTH_CM = 70;

function checkRange(name: string, sizeCm: number | undefined, minCm: number, maxCm = Infinity): RuleViolation[] {
  if (sizeCm === undefined || (sizeCm >= minCm && sizeCm <= maxCm)) return [];
  const range = maxCm === Infinity ? `at least ${minCm.toFixed(1)}` : `${minCm.toFixed(1)} to ${maxCm.toFixed(1)}`;
  return [{ message: `the ${name} is ${sizeCm} cm, but must be ${range} cm to fit` }];
}

/** Measures over the fabric, without a folded cuff. Returns `undefined` for a headband, which has no crown. */
function measureHatLengthCm(content: PatternContent): number | undefined {
  const tubes = buildPieces(content).shapedPieces.flatMap((piece, index) =>
    piece.form.kind === 'tube' && (index === 0 || piece.definition.attach?.worked)
      ? { ...piece, length: piece.form.length }
      : [],
  );
  const hasCrown = tubes.some(({ closeEnd, sheet, fabric }) => closeEnd ?? (!sheet && fabric.start !== 'line'));
  const lengthsCm = tubes.map(
    ({ length, definition }) => (length * getStitchSize(content).widthMm) / 10 - (definition.cuffCm ?? 0),
  );
  return hasCrown ? Math.round(getSum(lengthsCm)) : undefined;
}

function checkBodyFit(
  { kind, rangeCm }: Omit<BodySize, 'name'>,
  size: FinishedSize,
  content: PatternContent,
): RuleViolation[] {
  const [minCm, maxCm] = [rangeCm[0] * EASE[kind][0], rangeCm[1] * EASE[kind][1]];
  if (kind === 'foot') return checkRange('sole', size.lengthCm ?? size.widthCm, minCm, maxCm);
  return [
    ...checkRange('circumference', size.circumferenceCm, minCm, maxCm),
    ...(kind === 'head'
      ? checkRange('length from crown to edge', measureHatLengthCm(content), rangeCm[0] * MIN_HAT_HEIGHT)
      : []),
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
  const sizesCm = BODY_SIZES.filter((bodySize) => bodySize.kind === kind).flatMap(({ rangeCm }) => rangeCm);
  return checkBodyFit({ kind, rangeCm: [Math.min(...sizesCm), Math.max(...sizesCm)] }, size, content);
}

/** A wearable fits the body, and a blanket or a scarf has the standard size that it names. */
export const fitsStandardSize: ContentRule = (content) => {
  const fit = content.assembly?.fit;
  const size = measureFinishedSize(content) ?? {};
  if (fit === undefined) return checkCategoryFit(size, content);
  const standard = findStandardSize(fit);
  if (!standard)
    return [{ message: `fit "${fit}" is not one of: ${[...BODY_SIZES, ...ITEM_SIZES].map(getSizeKey).join(', ')}` }];
  if ('rangeCm' in standard) return checkBodyFit(standard, size, content);
  const { widthCm = 0, lengthCm = 0 } = size;
  if (isCloseInSize(widthCm, standard.widthCm) && isCloseInSize(lengthCm, standard.lengthCm)) return [];
  return [
    { message: `measures ${widthCm} × ${lengthCm} cm, but "${fit}" is ${standard.widthCm} × ${standard.lengthCm} cm` },
  ];
};
