import { AssemblyError, findStandardSize } from '@crochet/geometry';
import type { ShapedPiece } from '@crochet/geometry/model';
import { type Gauge, type PatternContent, PatternError } from '@crochet/pattern';

import {
  getMainPiece,
  getWorkingGauge,
  isWorkedSideways,
  measureAssembledItem,
  measureByGauge,
  type Measurement,
} from './dimensions';
import { buildContent, type BuiltContent } from './output/buildContent';
import { removeDerivedSteps } from './output/derivedSteps';
import { assertNoStitchPositions } from './output/prose';
import type { Piece, PieceResizer, Scales } from './piece';
import { type DependentResizer, isNearlySquare } from './pieces/planBorder';
import { getAspectRatio, isSeamedEndToEnd, planDependentPiece } from './pieces/planDependentPiece';
import { planGrowingPiece } from './pieces/planGrowingPiece';
import { planMotifs } from './pieces/planMotifs';
import { planStraightPiece } from './pieces/planStraightPiece';
import { createResizeContext, type ResizeContext } from './ResizeContext';
import { ResizeError } from './ResizeError';
import { assertVerified, verifyResized } from './verifyResized';

export interface ResizePlan {
  original: Measurement;
  /** The pattern's gauge, or an estimate. */
  gauge: Gauge;
  /** False when the length is fixed, is left to the user, or follows from the width. */
  canSetLength: boolean;
  isHat: boolean;
  /** True when sizes come from the three-dimensional model, and not from the counts alone. */
  isModeled: boolean;
  isSideways: boolean;
  context: ResizeContext;
  finishingTexts: string[] | null;
  main: PieceResizer;
  dependents: DependentResizer[];
}

/** A pattern is offered for resizing only if its rows can be rewritten both smaller and larger. */
const TRIAL_SCALES = [0.7, 1.5];
const HAT_TITLE = /\b(?:hat|beanie|cap|toque|tuque)\b/i;
const TOY_WORD = /\b(?:stuff(?:ing)?|safety eyes)\b/i;

function isToy({ assembly, sections }: PatternContent, piece: Piece, main: ShapedPiece): boolean {
  if (assembly) {
    return ['stuffed', 'ring', 'flattened', 'coil', 'rolled'].includes(main.shape);
  }
  const texts = sections.flatMap(({ rows, steps }) => [...rows, ...steps]);
  return piece.isInRounds && texts.some(({ text }) => TOY_WORD.test(text));
}

/** Rewrites and verifies the rows of every piece, for a main piece that grows by `scales`. */
export function rewritePieces(
  { main, dependents, context }: ResizePlan,
  scales: Scales,
  lengthScale: number,
): BuiltContent & { scales: Scales } {
  const mainDraft = main.resize(scales, lengthScale);
  const drafts = [mainDraft, ...dependents.map((resizeDependent) => resizeDependent(mainDraft.scales))];
  const { stitches, rows } = mainDraft.scales;
  const itemScales = isSeamedEndToEnd(getMainPiece(context.content))
    ? { horizontal: rows, vertical: stitches }
    : { horizontal: stitches, vertical: rows };
  const built = buildContent(drafts, itemScales, context);
  return {
    ...built,
    content: verifyResized(
      built.content,
      drafts.flatMap((draft) => draft.rows),
      context,
    ),
    scales: mainDraft.scales,
  };
}

function createPlan(pattern: PatternContent): ResizePlan {
  const { content, finishingTexts } = removeDerivedSteps(pattern);
  const context = createResizeContext(content);
  const [piece, ...otherPieces] = context.pieces;
  if (!piece) {
    throw new ResizeError('unverified', 'the pattern has no rows');
  }
  if (content.sizes || piece.rows.some(({ syntax }) => syntax.sizeCount > 1)) {
    throw new ResizeError('hasSizes', 'the pattern lists several sizes');
  }
  assertVerified(piece);
  const shaped = getMainPiece(content);
  const { motifs } = shaped.definition;
  const fitKind = findStandardSize(content.assembly?.fit)?.kind;
  const growing = motifs || shaped.shape !== 'flat' ? null : planGrowingPiece(piece);
  const isFlatRounds =
    content.assembly !== undefined && piece.isInRounds && shaped.sheet !== null && piece.sections.length === 1;
  if (isToy(content, piece, shaped) || fitKind === 'foot' || (isFlatRounds && !motifs && !growing)) {
    throw new ResizeError('shaped', `"${piece.name}" is a toy, a shoe or a single motif`);
  }
  assertNoStitchPositions(piece, context);

  const isHat = content.category === 'hats' || fitKind === 'head' || HAT_TITLE.test(content.title);
  const statedMultiple = content.stitchMultiple?.multiple ?? 1;
  const main = motifs
    ? planMotifs(piece, motifs)
    : (growing ?? planStraightPiece(piece, { isHat, statedMultiple }, context));
  const isModeled = content.assembly !== undefined || growing !== null;
  const isSideways = isModeled && isWorkedSideways(shaped);
  const hasSquareBorder =
    isNearlySquare(getAspectRatio(shaped)) &&
    shaped.borders.some((border) => border.piece.definition.attach?.along === 'all');
  if (!main.canScaleRows && !growing && (isSideways || hasSquareBorder)) {
    throw new ResizeError('fixedDesign', 'the width depends on a number of rows that cannot change');
  }
  const gauge = getWorkingGauge(content, piece);
  return {
    original: isModeled ? measureAssembledItem(content, isSideways) : measureByGauge(piece, main, gauge),
    canSetLength: main.canScaleRows && !hasSquareBorder,
    dependents: otherPieces.map((other) => planDependentPiece(other, shaped, isHat, context)),
    gauge,
    isHat,
    isModeled,
    isSideways,
    context,
    finishingTexts,
    main,
  };
}

/** Returns the result of `operation`, or the reason for which the pattern or the size was rejected. */
export function catchResizeError<Result>(operation: () => Result): Result | ResizeError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof AssemblyError || error instanceof PatternError) {
      return new ResizeError('sizeUnavailable', error.message);
    }
    if (error instanceof ResizeError) {
      return error;
    }
    throw error;
  }
}

/** Analyzes how `pattern` is constructed, or returns why its rows cannot be rewritten for another size. */
export function planResize(pattern: PatternContent): ResizePlan | ResizeError {
  if (pattern.category === 'amigurumi') {
    return new ResizeError('shaped', 'the pattern is a toy');
  }
  const result = catchResizeError(() => {
    const plan = createPlan(pattern);
    TRIAL_SCALES.forEach((scale) => rewritePieces(plan, { stitches: scale, rows: scale }, scale));
    return plan;
  });
  return result instanceof ResizeError && result.code === 'sizeUnavailable'
    ? new ResizeError('fixedDesign', result.message)
    : result;
}
