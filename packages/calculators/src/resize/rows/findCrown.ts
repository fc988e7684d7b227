import { findMaximum, getItem, getLastItem } from '@crochet/geometry/model';
import { flattenNodes, type InstructionNode, type PatternContent } from '@crochet/pattern';

import { getProducedCount, type SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { parseShapingRound, type ShapingRound } from './shapingRound';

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

/** With fewer rounds after its increases, a piece is a flat circle. */
const MIN_STRAIGHT_ROUND_COUNT = 3;

/** Returns the color change that opens `row`, such as "With B, ". */
export function getColorPrefix({ stored, syntax }: SourceRow): string {
  const [firstNode, secondNode] = syntax.nodes;
  return firstNode?.kind === 'color' ? stored.text.slice(0, secondNode?.start) : '';
}

function describeNode(node: InstructionNode): string[] {
  if (node.kind === 'stitch') {
    return node.stitch.group === 'increase' || node.stitch.group === 'decrease'
      ? []
      : [`${node.stitch.id} ${node.loop ?? ''}`];
  }
  return ['color', 'loop', 'skip'].includes(node.kind) ? [node.kind] : [];
}

/** Two rounds with the same texture differ only in their counts, their shaping and the color that they start with. */
export function getTexture({ syntax }: SourceRow): string {
  const nodes = flattenNodes(syntax.nodes).filter((node, index) => index > 0 || node.kind !== 'color');
  return [...new Set(nodes.flatMap(describeNode))].sort().join();
}

/**
 * Finds the rounds from the apex to the shaping round that precedes the longest straight part.
 *
 * @throws {ResizeError} When there is no straight part, or the rounds differ in more than their counts.
 */
export function findCrown(rows: readonly SourceRow[], isFirst: boolean, content: PatternContent): Crown {
  const outwardRows = isFirst ? [...rows] : [...rows].reverse();
  const shapings = outwardRows.flatMap((row, index) => {
    const round = parseShapingRound(row, content);
    return round && round.producedCount > round.previousCount === isFirst ? { round, index } : [];
  });
  const candidates = shapings.map(({ round, index }, position) => {
    const straightRows = outwardRows.slice(index + 1, shapings[position + 1]?.index);
    const isRepeated = straightRows.some(({ section, stored }) =>
      section.rowRepeats.some(({ lastRowId }) => lastRowId === stored.id),
    );
    return { round, index, straightCount: isRepeated ? Infinity : straightRows.length };
  });
  if (candidates.every(({ straightCount }) => straightCount < MIN_STRAIGHT_ROUND_COUNT)) {
    throw new ResizeError('shaped', 'the rounds have no regular crown next to a straight part');
  }
  const { round: template, index } = findMaximum(candidates, ({ straightCount }) => straightCount);
  const rounds = outwardRows.slice(0, index + 1);
  const outerCounts = rounds.map((row) => (isFirst ? getProducedCount(row) : (row.checked.previousCount ?? 0)));
  const fixedRoundCount = getItem(shapings, 0).index;
  const isWidening = outerCounts.every((count, position) => count >= (outerCounts[position - 1] ?? 1));
  const isUniform = rounds.slice(fixedRoundCount).every((row) => getTexture(row) === getTexture(template.row));
  if (!isWidening || !isUniform || fixedRoundCount === 0) {
    throw new ResizeError(
      'shaped',
      `the rounds up to "${getLastItem(rounds).stored.text}" do not form a regular crown`,
    );
  }
  return { isFirst, rounds, outerCounts, fixedRoundCount, template };
}
