import { findMaximum, getSum } from '@crochet/geometry/math';
import { isStitchWork, type PatternContent } from '@crochet/pattern';

import { getProducedCount, type SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { getLeastCommonMultiple } from './quantities';
import { getCoveredCount, listRowParts, type RowPart } from './rowParts';
import { parseShapingRound, type ShapingRound } from './shapingRound';

export interface StretchedPart extends RowPart {
  /** The edge of a border or an oval that it runs along; `undefined` when it spans the row. */
  edgeIndex?: number;
  /** 0 before a thumb and 1 after it. Each takes half of the added stitches. */
  halfIndex?: number;
}

/** Where one row takes up additional stitches. */
export interface RowStretch {
  row: SourceRow;
  /** The width of the fabric after the row, in stitches. */
  width: number;
  parts: StretchedPart[];
  shaping: ShapingRound | null;
}

export interface StretchPlan {
  rows: RowStretch[];
  /** Every stitch pattern still fits when the width changes by a multiple of this. */
  multiple: number;
}

export interface StretchOptions {
  /** The number of stitches that the first row is worked into. */
  width: number;
  isInRounds: boolean;
  /** A multiple that the designer states, or that the construction needs. */
  multiple?: number;
  /** For rounds with corners, the number of stitches along each kind of edge. */
  edgeCounts?: readonly number[];
  /** The number of first rounds that have corners; all by default. */
  edgeRowCount?: number;
  hasThumb?: boolean;
}

/** Turning chains and edge stitches make the counts of equally wide rows differ by up to this. */
export const MAX_EDGE_STITCH_COUNT = 4;
/** Increases that are closer together than this belong to a stitch pattern or a ruffle. */
const MIN_SHAPING_PERIOD = 5;
const MAX_SIDE_COUNT = 4;
/** A part runs along a side when it covers this share of the shortest edge. */
const MIN_SIDE_COVERAGE = 0.7;
/** The palm and the back of a hand each cover more than this share of a round. */
const MIN_HALF_COVERAGE = 0.3;

/** True when the row is worked into one stitch or chain for each unit of `width`, so that periods are exact. */
function isOnPlainFabric({ checked }: SourceRow, width: number): boolean {
  return checked.consumedCount !== null && Math.abs(checked.consumedCount - width) <= MAX_EDGE_STITCH_COUNT;
}

/** Finds a part for each side, as in "[sc 40, 3 sc in corner, sc 60, 3 sc in corner] twice". */
function findEdgeParts(
  row: SourceRow,
  parts: readonly RowPart[],
  edgeCounts: readonly number[],
  content: PatternContent,
): StretchedPart[] {
  const sides = parts
    .flatMap((part) =>
      part.node.kind === 'repeat' && part.passCount <= MAX_SIDE_COUNT
        ? listRowParts(part.node.children, row.stored.text, content).map((inner) => ({
            part: inner,
            copyCount: part.passCount || 2,
          }))
        : { part, copyCount: 1 },
    )
    .filter(({ part }) => getCoveredCount(part) > MIN_SIDE_COVERAGE * Math.min(...edgeCounts));
  if (getSum(sides.map(({ copyCount }) => copyCount)) < 2) {
    return [];
  }
  return sides.map(({ part }) => {
    const nearestCount = findMaximum(edgeCounts, (count) => -Math.abs(count - getCoveredCount(part)));
    return { ...part, edgeIndex: edgeCounts.indexOf(nearestCount) };
  });
}

/** Finds the plain stitches on both sides of a thumb gusset or opening, as in "sc 13, inc, sc 2, inc, sc 13". */
function findHalfParts(parts: readonly RowPart[], width: number): StretchedPart[] {
  const halves = parts.filter(({ period, passCount }) => period === 1 && passCount > MIN_HALF_COVERAGE * width);
  return halves.length === 2 ? halves.map((part, halfIndex) => ({ ...part, halfIndex })) : [];
}

/** Finds the one part that makes up most of the row. A row with several large parts is a fixed design. */
function findMainParts(row: SourceRow, parts: readonly RowPart[], width: number): StretchedPart[] {
  const mainPart = parts.find((part) => getCoveredCount(part) > width / 2);
  if (mainPart) {
    return [mainPart];
  }
  const openParts = parts.filter(({ quantity }) => quantity === null);
  if (
    openParts.length > 0 &&
    parts.every((part) => getCoveredCount(part) <= Math.max(MAX_EDGE_STITCH_COUNT, width / 3))
  ) {
    return openParts;
  }
  const laceParts = parts.filter(
    ({ node, period, passCount }) => period === null && (node.kind === 'repeat' || passCount > width / 3),
  );
  const lacePart = laceParts.find((part) =>
    laceParts.every((other) => other === part || part.passCount > 2 * other.passCount),
  );
  if (!lacePart) {
    throw new ResizeError('fixedDesign', `no part of "${row.stored.text}" spans most of its ${width} stitches`);
  }
  return [lacePart];
}

function planRow(row: SourceRow, options: StretchOptions, isPlain: boolean, content: PatternContent): RowStretch {
  const { width, isInRounds, edgeCounts = [] } = options;
  if (row.checked.source.reference || !row.syntax.nodes.some(isStitchWork)) {
    const growth = edgeCounts.length > 0 && isPlain ? getProducedCount(row) - (row.checked.previousCount ?? 0) : 0;
    return { row, width: width + growth, parts: [], shaping: null };
  }
  const parts = listRowParts(row.syntax.nodes, row.stored.text, content);
  const edgeParts = findEdgeParts(row, parts, edgeCounts, content);
  if (edgeParts.length > 0) {
    return {
      row,
      width: edgeParts.every(({ period }) => period === 1) ? getProducedCount(row) : width,
      parts: edgeParts,
      shaping: null,
    };
  }
  const shaping = isInRounds && isPlain ? parseShapingRound(row, content) : null;
  if (shaping && !shaping.hasFixedPassCount && (shaping.repeat.period ?? 0) >= MIN_SHAPING_PERIOD) {
    return { row, width: shaping.producedCount, parts: [], shaping };
  }
  const halfParts = options.hasThumb && isPlain ? findHalfParts(parts, width) : [];
  if (halfParts.length > 0) {
    return { row, width: getProducedCount(row), parts: halfParts, shaping: null };
  }
  const measuredParts = isPlain ? parts : parts.map((part) => ({ ...part, period: null }));
  const mainParts = findMainParts(row, measuredParts, width);
  if (isInRounds && mainParts.some(({ passCount }) => passCount === 2)) {
    throw new ResizeError('fixedDesign', `"${row.stored.text}" has one pass for the front and one for the back`);
  }
  return { row, width, parts: mainParts, shaping: null };
}

/**
 * Decides how each of `rows` gets wider.
 *
 * @throws {ResizeError} When a row has no part that can take up the stitches.
 */
export function planStretch(rows: readonly SourceRow[], options: StretchOptions, content: PatternContent): StretchPlan {
  const firstWorkedRow = rows.find(({ syntax }) => syntax.nodes.some(isStitchWork));
  const stretches: RowStretch[] = [];
  for (const row of rows) {
    const previous = stretches.at(-1);
    if (previous && row.checked.source === previous.row.checked.source) {
      stretches.push({ ...previous, row });
    } else {
      const width = previous?.width ?? options.width;
      const hasCorners = stretches.length < (options.edgeRowCount ?? rows.length);
      const edgeCounts = hasCorners
        ? options.edgeCounts?.map(
            (count, _, { length }) => count + (length > 1 ? (width - options.width) / MAX_SIDE_COUNT : 0),
          )
        : [];
      stretches.push(
        planRow(row, { ...options, width, edgeCounts }, row === firstWorkedRow || isOnPlainFabric(row, width), content),
      );
    }
  }
  const periods = stretches.flatMap(({ parts }) => parts.map(({ period }) => period ?? 1));
  return { rows: stretches, multiple: getLeastCommonMultiple([options.multiple ?? 1, ...periods]) };
}
