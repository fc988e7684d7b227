import { findMaximum } from '@crochet/geometry/math';
import type { PatternContent } from '@crochet/pattern';

import { getProducedCount, type SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { listTextures, parseShapingRound, type ShapingRound } from './shapingRound';

/** The closed end of a tube: the crown of a hat or the base of a basket. */
export interface Crown {
  /** True when the piece starts at the apex. */
  isFirst: boolean;
  /** From the apex outwards. */
  rounds: SourceRow[];
  /** The number of stitches at the outer edge of each of `rounds`. */
  outerCounts: number[];
  /** The rounds at the apex, which have no count that could change. */
  fixedRoundCount: number;
  /** The round in whose notation the others are written. */
  template: ShapingRound;
}

interface WideningRound {
  round: ShapingRound;
  /** From the apex. */
  index: number;
  /** The rounds between it and the next one. */
  straightCount: number;
}

/** With fewer rounds after its increases, a piece is a flat circle. */
const MIN_STRAIGHT_ROUND_COUNT = 3;

/** Returns the color change that opens `row`, such as "With B, ". */
export function getColorPrefix({ stored, syntax }: SourceRow): string {
  const [firstNode, secondNode] = syntax.nodes;
  return firstNode?.kind === 'color' ? stored.text.slice(0, secondNode?.start) : '';
}

/** Two rounds with the same texture differ only in their counts, their shaping and the color that they start with. */
export function getTexture({ syntax }: SourceRow): string {
  return listTextures(syntax.nodes.filter((node, index) => index > 0 || node.kind !== 'color')).join();
}

/** Lists the rounds that widen the piece away from its apex. */
function listWideningRounds(
  outwardRows: readonly SourceRow[],
  isFirst: boolean,
  content: PatternContent,
): WideningRound[] {
  const shapings = outwardRows.flatMap((row, index) => {
    const round = parseShapingRound(row, content);
    const isIncrease = round !== null && round.producedCount > round.previousCount;
    return round && isIncrease === isFirst ? { round, index } : [];
  });
  return shapings.map(({ round, index }, position) => {
    const straightRows = outwardRows.slice(index + 1, shapings[position + 1]?.index);
    const isRepeated = straightRows.some(({ section, stored }) =>
      section.rowRepeats.some(({ lastRowId }) => lastRowId === stored.id),
    );
    return { round, index, straightCount: isRepeated ? Infinity : straightRows.length };
  });
}

/**
 * Finds the rounds of one texture from the apex to the shaping round that precedes the longest straight part.
 *
 * @throws {ResizeError} When there is no straight part, or the rounds do not widen steadily.
 */
export function findCrown(rows: readonly SourceRow[], isFirst: boolean, content: PatternContent): Crown {
  const outwardRows = isFirst ? [...rows] : [...rows].reverse();
  const wideningRounds = listWideningRounds(outwardRows, isFirst, content);
  const [innermost] = wideningRounds;
  if (!innermost?.index || wideningRounds.every(({ straightCount }) => straightCount < MIN_STRAIGHT_ROUND_COUNT)) {
    throw new ResizeError('shaped', 'the rounds have no regular crown next to a straight part');
  }
  const texture = getTexture(innermost.round.row);
  const endIndex = outwardRows.findIndex((row, index) => index > innermost.index && getTexture(row) !== texture);
  // Reversed, so that the outermost round wins a tie.
  const candidates = wideningRounds.filter(({ index }) => endIndex === -1 || index < endIndex).reverse();
  const outermost = findMaximum(candidates, ({ straightCount }) => straightCount);
  // Of a staggered round and the unstaggered one next to it, the latter adapts to more counts.
  const lastRounds = candidates
    .slice(candidates.indexOf(outermost))
    .slice(0, 2)
    .map(({ round }) => round);
  const template =
    lastRounds.find(({ innerRuns, outerRuns }) => innerRuns.length === 1 && outerRuns.length < 2) ?? outermost.round;
  const rounds = outwardRows.slice(0, outermost.index + 1);
  const outerCounts = rounds.map((row) => (isFirst ? getProducedCount(row) : (row.checked.previousCount ?? 0)));
  if (outerCounts.some((count, index) => count < (outerCounts[index - 1] ?? 1))) {
    throw new ResizeError('shaped', `the rounds up to "${outermost.round.row.stored.text}" do not widen steadily`);
  }
  return { isFirst, rounds, outerCounts, fixedRoundCount: innermost.index, template };
}
