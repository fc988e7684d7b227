import { createSequence, findMaximum, getItem, getLastItem } from '@crochet/geometry/math';
import { flattenNodes, isStitchWork } from '@crochet/pattern';

import { roundToStitchMultiple } from '../../formulas/stitchMultiple';
import { getProducedCount, type Piece, type PieceDraft, type SourceRow } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { type Crown, findCrown } from '../rows/findCrown';
import { findFoundation, type Foundation, lengthenFoundation } from '../rows/foundation';
import { MAX_EDGE_STITCH_COUNT, planStretch, type StretchPlan } from '../rows/planStretch';
import { getLeastCommonMultiple } from '../rows/quantities';
import { getMaxGrowth, resizeCrown } from '../rows/resizeCrown';
import { stretchRows } from '../rows/stretchRows';
import { assertStraight } from './assertStraight';

/** A rectangle, or a tube that is open, closed by a crown, or started on an oval base. */
interface StraightPiece {
  piece: Piece;
  crown: Crown | null;
  foundation: Foundation | null;
  /** 2 for an oval, which is worked along both sides of its chain. */
  stitchesPerChain: number;
  width: number;
  palmCount: number | undefined;
  stretch: StretchPlan;
}

interface WidthOptions {
  statedMultiple: number;
  /** The stitches around the palm, for a tube that has a thumb opening. */
  palmCount?: number;
}

/** How a piece gets wider or narrower. */
interface WidthPlan extends Pick<StraightPiece, 'crown' | 'stretch'> {
  stitchCount: number;
  resize: (scale: number) => PieceDraft;
}

/** A tube whose last round has less than this share of its stitches is closed. */
const MAX_CLOSED_SHARE = 1 / 3;
const MIN_WIDTH = 6;
/** The number of multiples on each side of the nearest count that are tried. */
const SEARCH_RADIUS = 6;
/** A tube that is further than this from the requested circumference fits no one. */
const MAX_CIRCUMFERENCE_ERROR = 0.2;

function startsInRing({ rows }: Piece, { expandRow }: ResizeContext): boolean {
  const stitches = expandRow(getItem(rows, 0).position).stitches.filter(({ role }) => role === 'fabric');
  const targets = new Set(stitches.map(({ target }) => `${target.kind} ${target.indexes.join()}`));
  return targets.size === 1 && stitches.every(({ target }) => target.kind !== 'none' && target.kind !== 'unknown');
}

function isOvalRound({ syntax }: SourceRow): boolean {
  return flattenNodes(syntax.nodes).some((node) => node.kind === 'directive' && node.directive === 'oppositeSide');
}

/** A lace row has more or fewer stitches than its width, which the chain then gives. */
function getStartingWidth(firstRow: SourceRow, foundation: Foundation | null): number {
  const count = getProducedCount(firstRow);
  const isCountTheWidth =
    !foundation || isOvalRound(firstRow) || Math.abs(foundation.chainCount - count) <= MAX_EDGE_STITCH_COUNT;
  return isCountTheWidth ? count : foundation.chainCount - 1;
}

function analyzePiece(
  piece: Piece,
  { statedMultiple, palmCount }: WidthOptions,
  context: ResizeContext,
): StraightPiece {
  const { rows, isInRounds } = piece;
  const firstRow = rows.find(({ syntax }) => syntax.nodes.some(isStitchWork)) ?? getItem(rows, 0);
  const isRing = startsInRing(piece, context);
  const foundation = isRing ? null : findFoundation(piece, context);
  const startingWidth = getStartingWidth(firstRow, foundation);
  const isClosed = isRing || getProducedCount(getLastItem(rows)) < MAX_CLOSED_SHARE * startingWidth;
  const crown = isInRounds && isClosed ? findCrown(rows, isRing, context.content) : null;
  const width = crown?.isFirst ? getLastItem(crown.outerCounts) : startingWidth;
  if (width < MIN_WIDTH || (isRing && !crown)) {
    throw new ResizeError('shaped', `"${piece.name}" grows from a point`);
  }
  const stitchesPerChain = isOvalRound(firstRow) ? 2 : 1;
  const bodyRows = rows.filter((row) => !crown?.rounds.includes(row));
  const multiple = getLeastCommonMultiple([
    statedMultiple,
    stitchesPerChain,
    crown?.template.hasFixedPassCount ? getMaxGrowth(crown) : 1,
  ]);
  const edgeCounts = foundation && stitchesPerChain === 2 ? [foundation.chainCount - MAX_EDGE_STITCH_COUNT] : [];
  const edgeRowCount = bodyRows.findIndex(({ checked }) => checked.producedCount === checked.previousCount);
  const hasThumb = palmCount !== undefined;
  const stretch = planStretch(
    bodyRows,
    { width, isInRounds, multiple, edgeCounts, edgeRowCount, hasThumb },
    context.content,
  );
  assertStraight(piece, stretch, context);
  return { piece, crown, foundation, stitchesPerChain, width, palmCount, stretch };
}

function widenPiece(straightPiece: StraightPiece, addedCount: number, context: ResizeContext): PieceDraft {
  const { piece, crown, foundation, stitchesPerChain, width, stretch } = straightPiece;
  const body = stretchRows(stretch, addedCount, [addedCount / stitchesPerChain]);
  const rounds = crown
    ? resizeCrown(crown, getLastItem(crown.outerCounts) + addedCount, piece.rows, context.content)
    : [];
  const rows = crown?.isFirst ? [...rounds, ...body] : [...body, ...rounds];
  const scales = { stitches: 1 + addedCount / getScaledWidth(straightPiece), rows: 1 };
  if (width + addedCount < MIN_WIDTH) {
    throw new ResizeError('sizeUnavailable', `"${piece.name}" would be ${width + addedCount} stitches wide`);
  }
  return { piece, scales, ...lengthenFoundation(foundation, rows, addedCount / stitchesPerChain, context) };
}

/** Returns the count that is proportional to the finished width: that of the palm, or else of most rows. */
function getScaledWidth({ width, stitchesPerChain, palmCount, stretch }: StraightPiece): number {
  if (palmCount !== undefined) {
    return palmCount;
  }
  const baseWidth = stretch.rows.findLast(({ parts }) => parts.some(({ edgeIndex }) => edgeIndex !== undefined))?.width;
  if (stitchesPerChain === 2 && baseWidth) {
    // The curved ends of an oval add only their diameter to each of its sides.
    return width + (2 * (baseWidth - width)) / Math.PI;
  }
  const widths = stretch.rows.map((row) => row.width);
  return findMaximum(
    [...new Set([width, ...widths])],
    (candidate) => widths.filter((other) => other === candidate).length,
  );
}

/** Lists the stitch counts to add, nearest to the target first. None changes the size in the wrong direction. */
function listAddedCounts(straightPiece: StraightPiece, scale: number): number[] {
  const { piece, width, stretch } = straightPiece;
  const { multiple } = stretch;
  const idealCount = (scale - 1) * getScaledWidth(straightPiece);
  const nearestCount = roundToStitchMultiple(width + idealCount, { multiple, offset: width % multiple }) - width;
  const getError = (count: number): number => Math.abs(count - idealCount) / (width * scale);
  return createSequence(2 * SEARCH_RADIUS + 1, (index) => nearestCount + (SEARCH_RADIUS - index) * multiple)
    .filter((count) => count * idealCount >= 0 && (!piece.isInRounds || getError(count) <= MAX_CIRCUMFERENCE_ERROR))
    .sort((first, second) => getError(first) - getError(second));
}

/** The nearest count can leave a run too short or a crown lopsided. */
function widenToNearest(straightPiece: StraightPiece, scale: number, context: ResizeContext): PieceDraft {
  for (const addedCount of listAddedCounts(straightPiece, scale)) {
    try {
      return widenPiece(straightPiece, addedCount, context);
    } catch (error) {
      if (!(error instanceof ResizeError) || error.code !== 'sizeUnavailable') {
        throw error;
      }
    }
  }
  throw new ResizeError('sizeUnavailable', `no stitch count of "${straightPiece.piece.name}" is near scale ${scale}`);
}

/** @throws {ResizeError} When `piece` is not a rectangle or a tube, or its rows cannot be widened. */
export function planWidth(piece: Piece, options: WidthOptions, context: ResizeContext): WidthPlan {
  const straightPiece = analyzePiece(piece, options, context);
  return {
    crown: straightPiece.crown,
    stretch: straightPiece.stretch,
    stitchCount: getScaledWidth(straightPiece),
    resize: (scale) => widenToNearest(straightPiece, scale, context),
  };
}
