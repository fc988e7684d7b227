import { AssemblyError, findStandardSize, type Task } from '@crochet/geometry';
import { completeTask, listWorkedPiecesInSteps, type ShapedPiece } from '@crochet/geometry/model';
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
import {
  getAspectRatio,
  isSeamedEndToEnd,
  planDependentPiece,
  planFixedWidthDependent,
} from './pieces/planDependentPiece';
import { planFixedWidthPiece } from './pieces/planFixedWidthPiece';
import { planGrowingPiece } from './pieces/planGrowingPiece';
import { planMitten } from './pieces/planMitten';
import { planMotifs } from './pieces/planMotifs';
import { planStraightPiece } from './pieces/planStraightPiece';
import { createResizeContext, type ResizeContext } from './ResizeContext';
import { ResizeError } from './ResizeError';
import { assertVerified, verifyResized } from './verifyResized';

export interface ResizePlan {
  original: Measurement;
  /** The pattern's gauge, or an estimate. */
  gauge: Gauge;
  /** False when the design or the shaping spans the width. */
  canSetWidth: boolean;
  /** False when the length is fixed, is left to the user, or follows from the width. */
  canSetLength: boolean;
  /** What the item has to fit, so that its length follows its circumference. */
  bodyPart: 'head' | 'hand' | null;
  /** True when sizes come from the three-dimensional model, and not from the counts alone. */
  isModeled: boolean;
  isSideways: boolean;
  context: ResizeContext;
  finishingTexts: string[] | null;
  main: PieceResizer;
  dependents: DependentResizer[];
}

type PiecePlans = Pick<ResizePlan, 'main' | 'dependents' | 'bodyPart'>;

interface PatternAnalysis extends Pick<ResizePlan, 'context' | 'finishingTexts'> {
  /** The main piece, and its model. */
  piece: Piece;
  shaped: ShapedPiece;
  /** Set for a piece that grows from a point. */
  growing: PieceResizer | null;
  isHat: boolean;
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
export function* rewritePieces(
  { main, dependents, context }: ResizePlan,
  scales: Scales,
  lengthScale: number,
): Task<BuiltContent & { scales: Scales }> {
  const mainDraft = main.resize(scales, lengthScale);
  const drafts = [mainDraft, ...dependents.map((resizeDependent) => resizeDependent(mainDraft.scales, lengthScale))];
  const { stitches, rows } = mainDraft.scales;
  const itemScales = isSeamedEndToEnd(getMainPiece(context.content))
    ? { horizontal: rows, vertical: stitches }
    : { horizontal: stitches, vertical: rows };
  yield;
  const built = buildContent(drafts, itemScales, context);
  yield;
  return {
    ...built,
    content: yield* verifyResized(
      built.content,
      drafts.flatMap((draft) => draft.rows),
      context,
    ),
    scales: mainDraft.scales,
  };
}

/** @throws {ResizeError} When no size of `pattern` can be written. */
function* analyzePattern(pattern: PatternContent): Task<PatternAnalysis> {
  const { content, finishingTexts } = yield* removeDerivedSteps(pattern);
  yield;
  const context = createResizeContext(content);
  yield;
  const [piece] = context.pieces;
  if (!piece) {
    throw new ResizeError('unverified', 'the pattern has no rows');
  }
  if (content.sizes || piece.rows.some(({ syntax }) => syntax.sizeCount > 1)) {
    throw new ResizeError('hasSizes', 'the pattern lists several sizes');
  }
  assertVerified(piece);
  yield* listWorkedPiecesInSteps(content);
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
  return { context, finishingTexts, piece, shaped, growing, isHat };
}

function planPieces({ context, piece, shaped, growing, isHat }: PatternAnalysis): PiecePlans {
  const { motifs } = shaped.definition;
  const statedMultiple = context.content.stitchMultiple?.multiple ?? 1;
  const mitten = planMitten(piece, statedMultiple, context);
  const main = motifs
    ? planMotifs(piece, motifs)
    : (growing ?? mitten?.hand ?? planStraightPiece(piece, { isHat, statedMultiple }, context));
  const dependents = context.pieces
    .slice(1)
    .map((other) => (other === mitten?.thumb ? mitten.resizeThumb : planDependentPiece(other, shaped, isHat, context)));
  const hatPart = isHat ? 'head' : null;
  return { main, dependents, bodyPart: mitten ? 'hand' : hatPart };
}

function planLengthOnly({ context, piece, shaped }: PatternAnalysis): PiecePlans {
  const main = shaped.shape === 'flat' && !shaped.definition.motifs ? planFixedWidthPiece(piece) : null;
  if (!main) {
    throw new ResizeError('fixedDesign', `"${piece.name}" is not a flat piece of repeated rows`);
  }
  const dependents = context.pieces.slice(1).map((other) => planFixedWidthDependent(other, shaped, context));
  return { main, dependents, bodyPart: null };
}

/** @throws {ResizeError} Unless `piecePlans` can be rewritten at `TRIAL_SCALES`. */
function* createPlan(analysis: PatternAnalysis, piecePlans: PiecePlans): Task<ResizePlan> {
  const { context, finishingTexts, piece, shaped, growing } = analysis;
  const { content } = context;
  const { main } = piecePlans;
  const isModeled = content.assembly !== undefined || growing !== null;
  const isSideways = isModeled && isWorkedSideways(shaped);
  const hasSquareBorder =
    isNearlySquare(getAspectRatio(shaped)) &&
    shaped.borders.some((border) => border.piece.definition.attach?.along === 'all');
  const canScaleBothWays = main === growing || (main.canScaleStitches && main.canScaleRows);
  if (!canScaleBothWays && (isSideways || hasSquareBorder)) {
    throw new ResizeError('fixedDesign', 'the stitches and the rows must change together, and cannot');
  }
  const gauge = getWorkingGauge(content, piece);
  yield;
  const plan = {
    ...piecePlans,
    original: isModeled ? measureAssembledItem(content, isSideways) : measureByGauge(piece, main, gauge),
    canSetWidth: main.canScaleStitches,
    canSetLength: main.canScaleRows && !hasSquareBorder,
    gauge,
    isModeled,
    isSideways,
    context,
    finishingTexts,
  };
  for (const scale of TRIAL_SCALES) {
    yield;
    yield* rewritePieces(plan, { stitches: scale, rows: scale }, scale);
  }
  return plan;
}

/** Returns the result of the task, or the reason for which the pattern or the size was rejected. */
export function* catchResizeError<Result>(createTask: () => Task<Result>): Task<Result | ResizeError> {
  try {
    return yield* createTask();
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

/** Falls back to changing only the length, and reports why the width cannot change if that fails too. */
function* choosePlan(pattern: PatternContent): Task<ResizePlan | ResizeError> {
  const analysis = yield* analyzePattern(pattern);
  yield;
  const fullPlan = yield* catchResizeError(() => createPlan(analysis, planPieces(analysis)));
  if (!(fullPlan instanceof ResizeError)) {
    return fullPlan;
  }
  const lengthPlan = yield* catchResizeError(() => createPlan(analysis, planLengthOnly(analysis)));
  return lengthPlan instanceof ResizeError ? fullPlan : lengthPlan;
}

/** Analyzes how `pattern` is constructed, or returns why its rows cannot be rewritten for another size. */
export function* planResizeInSteps(pattern: PatternContent): Task<ResizePlan | ResizeError> {
  if (pattern.category === 'amigurumi') {
    return new ResizeError('shaped', 'the pattern is a toy');
  }
  const result = yield* catchResizeError(() => choosePlan(pattern));
  return result instanceof ResizeError && result.code === 'sizeUnavailable'
    ? new ResizeError('fixedDesign', result.message)
    : result;
}

export function planResize(pattern: PatternContent): ResizePlan | ResizeError {
  return completeTask(planResizeInSteps(pattern));
}
