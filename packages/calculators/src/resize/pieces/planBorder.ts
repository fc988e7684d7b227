import { getItem, getMean, getSum } from '@crochet/geometry/math';
import type { Edge, Step } from '@crochet/pattern';

import { getProducedCount, type Piece, type PieceResizer } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { planStretch } from '../rows/planStretch';
import { stretchRows } from '../rows/stretchRows';

/** Resizes a piece to fit the main piece, which has grown by `scales`. */
export type DependentResizer = PieceResizer['resize'];

/** The counts along sides that differ by less than this ratio cannot be told apart. */
const MAX_SQUARE_RATIO = 1.15;
const SIDE_NAME = /\b(?:short|long)(?=(?:er)? (?:side|edge|end))/g;

/** `aspectRatio` is the width divided by the height. */
export function isNearlySquare(aspectRatio: number): boolean {
  return Math.max(aspectRatio, 1 / aspectRatio) < MAX_SQUARE_RATIO;
}

function swapSideNames({ sections }: Piece): Map<Step, string> {
  const steps = sections.flatMap((section) => section.steps);
  return new Map(
    steps.map((step) => [step, step.text.replace(SIDE_NAME, (name) => (name === 'short' ? 'long' : 'short'))]),
  );
}

function countAddedStitches(count: number, scale: number, multiple: number): number {
  return multiple * Math.round((count * (scale - 1)) / multiple);
}

function planSurroundingBorder(piece: Piece, aspectRatio: number, { content }: ResizeContext): DependentResizer {
  const width = getProducedCount(getItem(piece.rows, 0));
  const isSquare = isNearlySquare(aspectRatio);
  const edgeCounts = isSquare
    ? [width / 4, width / 4]
    : [aspectRatio, 1].map((side) => (width * side) / (2 * (aspectRatio + 1)));
  const stretch = planStretch(piece.rows, { width, isInRounds: true, edgeCounts }, content);
  return (scales) => {
    const newAspectRatio = (aspectRatio * scales.stitches) / scales.rows;
    if (isSquare && !isNearlySquare(scales.stitches / scales.rows)) {
      throw new ResizeError('sizeUnavailable', `"${piece.name}" fits only a square`);
    }
    const edgeScales = [scales.stitches, scales.rows];
    const addedCounts = edgeCounts.map((count, index) =>
      countAddedStitches(count, isSquare ? getMean(edgeScales) : getItem(edgeScales, index), stretch.multiple),
    );
    const isRotated = !isSquare && aspectRatio > 1 !== newAspectRatio > 1;
    const rows = stretchRows(stretch, 2 * getSum(addedCounts), addedCounts);
    return { piece, rows, scales, stepTexts: isRotated ? swapSideNames(piece) : new Map() };
  };
}

/** Plans a border whose first row is worked evenly along `edge` of a flat piece. */
export function planBorder(piece: Piece, edge: Edge, aspectRatio: number, context: ResizeContext): DependentResizer {
  if (edge === 'all') {
    return planSurroundingBorder(piece, aspectRatio, context);
  }
  const width = getProducedCount(getItem(piece.rows, 0));
  const stretch = planStretch(piece.rows, { width, isInRounds: false }, context.content);
  return (scales) => {
    const scale = edge === 'top' || edge === 'bottom' || edge === 'ends' ? scales.stitches : scales.rows;
    return {
      piece,
      scales,
      rows: stretchRows(stretch, countAddedStitches(width, scale, stretch.multiple)),
      stepTexts: new Map(),
    };
  };
}
