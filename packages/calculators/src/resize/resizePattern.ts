import { BODY_SIZES, findStandardSize, getSizeKey, measureFinishedSize, type Task } from '@crochet/geometry';
import { findMaximum, roundToHalf } from '@crochet/geometry/math';
import { addInstructions, checkEdgeCountsFit, completeTask } from '@crochet/geometry/model';
import type { Assembly, Gauge, PatternContent } from '@crochet/pattern';

import { type Dimensions, measureAssembledItem, type Measurement, toFinishedSize } from './dimensions';
import { isSizeStatement, removeSizeSentences } from './output/prose';
import { markYarnAmounts, measureYarnScale, resizeMaterials } from './output/resizeMaterials';
import type { Scales } from './piece';
import { THUMB_NAME } from './pieces/planMitten';
import { catchResizeError, type ResizePlan, rewritePieces } from './planResize';
import { ResizeError } from './ResizeError';

export interface ResizeTarget {
  widthCm: number;
  /** In proportion to the width by default. */
  lengthCm?: number;
  /** The user's own gauge, over the same size and in the same stitch as `ResizePlan.gauge`. */
  gauge?: Pick<Gauge, 'stitches' | 'rows'>;
}

export interface ResizedPattern extends Dimensions {
  content: PatternContent;
  /** The yarn of the resized pattern divided by that of the original. */
  yarnScale: number;
}

export const MIN_RESIZE_SCALE = 0.25;
export const MAX_RESIZE_SCALE = 4;
/** A finer gauge multiplies the counts again. */
const MAX_COUNT_SCALE = 6;
const MAX_TODDLER_CIRCUMFERENCES_CM = { head: 46, hand: 14 };
const SMALL_PARTS_NOTE =
  'For a child under three, leave off pompoms, buttons, ties and anything else that can come loose.';

function getCountScales(plan: ResizePlan, target: ResizeTarget, gaugeScales: Scales): Scales {
  const { original, isSideways, canSetLength } = plan;
  const widthScale = target.widthCm / original.widthCm;
  const lengthScale =
    canSetLength && target.lengthCm && original.lengthCm ? target.lengthCm / original.lengthCm : widthScale;
  const [stitchScale, rowScale] = isSideways ? [lengthScale, widthScale] : [widthScale, lengthScale];
  const scales = { stitches: stitchScale * gaugeScales.stitches, rows: rowScale * gaugeScales.rows };
  if (!Object.values(scales).every((scale) => scale >= 1 / MAX_COUNT_SCALE && scale <= MAX_COUNT_SCALE)) {
    throw new ResizeError('sizeUnavailable', `counts can change by a factor of at most ${MAX_COUNT_SCALE}`);
  }
  return scales;
}

/** Returns the standard size of the same body part that is nearest to `circumferenceCm`. */
function findNearestFit({ fit }: Assembly, circumferenceCm: number): string | undefined {
  const sizes = BODY_SIZES.filter(({ kind }) => kind === findStandardSize(fit)?.kind);
  return sizes.length > 0
    ? getSizeKey(findMaximum(sizes, ({ rangeCm }) => -Math.abs(rangeCm[0] - circumferenceCm)))
    : undefined;
}

function measureResized(
  content: PatternContent,
  { original, isModeled, isSideways }: ResizePlan,
  scales: Scales,
): Measurement {
  const [widthScale, lengthScale] = isSideways ? [scales.rows, scales.stitches] : [scales.stitches, scales.rows];
  const widthCm = original.widthCm * widthScale;
  if (!isModeled) {
    return { ...original, widthCm, lengthCm: original.lengthCm && original.lengthCm * lengthScale };
  }
  const measurement = measureAssembledItem(content, isSideways);
  // On a cone, the model can take the circumference at another round than it did for the original.
  return original.fields.width === 'circumferenceCm' ? { ...measurement, widthCm: roundToHalf(widthCm) } : measurement;
}

/** A thumb is exempt: it is resized with its opening, whose chain can get longer than the rule assumes. */
function assertEdgesFit(content: PatternContent): void {
  const violations = content.assembly ? checkEdgeCountsFit(content) : [];
  const violation = violations.find(({ sectionName = '' }) => !THUMB_NAME.test(sectionName));
  if (violation) {
    throw new ResizeError('sizeUnavailable', violation.message);
  }
}

/** The designer chose the trims for an older wearer. */
function listSafetyNotes({ bodyPart, original, context }: ResizePlan, circumferenceCm: number): string[] {
  const fitsToddler = bodyPart !== null && circumferenceCm <= MAX_TODDLER_CIRCUMFERENCES_CM[bodyPart];
  const hasNote = context.content.notes.includes(SMALL_PARTS_NOTE);
  return fitsToddler && circumferenceCm < original.widthCm && !hasNote ? [SMALL_PARTS_NOTE] : [];
}

function* createResizedPattern(plan: ResizePlan, target: ResizeTarget): Task<ResizedPattern> {
  const {
    isModeled,
    finishingTexts,
    context: { content: original },
  } = plan;
  const gauge = { ...plan.gauge, ...target.gauge };
  const gaugeScales = { stitches: gauge.stitches / plan.gauge.stitches, rows: gauge.rows / plan.gauge.rows };
  const countScales = getCountScales(plan, target, gaugeScales);
  const {
    content: rewritten,
    scales,
    updateParagraph,
  } = yield* rewritePieces(plan, countScales, countScales.rows / gaugeScales.rows);
  const content = {
    ...rewritten,
    gauge: target.gauge ? gauge : original.gauge,
    assembly: rewritten.assembly && { ...rewritten.assembly, fit: findNearestFit(rewritten.assembly, target.widthCm) },
  };
  assertEdgesFit(content);

  const measurement = measureResized(content, plan, {
    stitches: scales.stitches / gaugeScales.stitches,
    rows: scales.rows / gaugeScales.rows,
  });
  // The model has only one pass of a repeat that ends at a length.
  const hasOpenRepeat = original.sections.some(({ rowRepeats }) =>
    rowRepeats.some(({ rowCount }) => rowCount === null),
  );
  const getYarnScale = hasOpenRepeat
    ? () => (scales.stitches * scales.rows) / gaugeScales.stitches
    : measureYarnScale(original, content);
  return {
    widthCm: measurement.widthCm,
    lengthCm: measurement.lengthCm,
    yarnScale: getYarnScale(),
    content: {
      ...content,
      description: removeSizeSentences(original.description ?? '') || undefined,
      notes: [
        ...original.notes
          .filter((note) => !isSizeStatement(note))
          .map((note) => markYarnAmounts(updateParagraph(note))),
        ...listSafetyNotes(plan, measurement.widthCm),
      ],
      finishedSize:
        isModeled && measurement.fields.width === 'widthCm'
          ? measureFinishedSize(content)
          : content.gauge && toFinishedSize(measurement),
      materials: resizeMaterials(original.materials, getYarnScale),
      sections: finishingTexts ? addInstructions(content, finishingTexts.map(updateParagraph)) : content.sections,
    },
  };
}

/** Rewrites the pattern for the size nearest to `target` that its repeats allow. Every row of the result is verified. */
export function resizePattern(plan: ResizePlan, target: ResizeTarget): ResizedPattern | ResizeError {
  return completeTask(catchResizeError(() => createResizedPattern(plan, target)));
}
