import { createSequence, getClampedItem, getItem, getLastItem, interpolateAt } from '@crochet/geometry/math';
import { capitalize, isStitchWork, type PatternContent } from '@crochet/pattern';

import { createDraftRow, type DraftRow, getProducedCount, type SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { type Crown, getColorPrefix, getTexture } from './findCrown';
import { planStretch } from './planStretch';
import { rewriteAsPlainRound, rewriteShapingRound } from './shapingRound';
import { stretchRows } from './stretchRows';

/** Fewer increases than this are added to the round before. */
const MIN_INCREASE_COUNT = 2;
const CAPITALIZED_WORD = /^[A-Z](?=[a-z])/;

export function getMaxGrowth({ outerCounts, fixedRoundCount }: Crown): number {
  return Math.max(
    ...outerCounts
      .slice(fixedRoundCount)
      .map((count, index) => count - getItem(outerCounts, fixedRoundCount + index - 1)),
  );
}

/** Returns the most increases, up to the crown's own, that `count` stitches take with a plain stitch between them. */
function chooseGrowth(crown: Crown, count: number): number {
  const maxGrowth = Math.max(MIN_INCREASE_COUNT, Math.min(getMaxGrowth(crown), Math.floor(count / 2)));
  const evenGrowth = createSequence(Math.ceil(maxGrowth / 2), (index) => maxGrowth - index).find(
    (growth) => count % growth === 0,
  );
  return crown.template.hasFixedPassCount ? getMaxGrowth(crown) : (evenGrowth ?? maxGrowth);
}

/** Follows the original profile, scaled in both directions, so that a dome stays a dome and a flat base stays flat. */
function listOuterCounts(crown: Crown, stitchCount: number): number[] {
  const { outerCounts, fixedRoundCount } = crown;
  const scale = stitchCount / getLastItem(outerCounts);
  const counts = outerCounts.slice(0, scale === 1 ? undefined : fixedRoundCount);
  if (getLastItem(counts) > stitchCount) {
    throw new ResizeError('sizeUnavailable', `the first rounds already have more than ${stitchCount} stitches`);
  }
  while (getLastItem(counts) < stitchCount) {
    const count = getLastItem(counts);
    const growth = chooseGrowth(crown, count);
    const originalPosition = (counts.length + 1) / scale;
    const idealCount = scale * interpolateAt([0, ...outerCounts], Math.min(originalPosition, outerCounts.length));
    const nextCount = count + growth + MIN_INCREASE_COUNT > stitchCount ? stitchCount : count + growth;
    counts.push(idealCount >= (count + nextCount) / 2 ? nextCount : count);
  }
  return counts;
}

function replaceColorPrefix(text: string, template: SourceRow, prefix: string): string {
  const instruction = text.slice(getColorPrefix(template).length);
  if (prefix !== '') {
    return prefix + instruction.replace(CAPITALIZED_WORD, (letter) => letter.toLowerCase());
  }
  return getColorPrefix(template) === '' ? instruction : capitalize(instruction);
}

function findPlainRound(rows: readonly SourceRow[], { template }: Crown): SourceRow | undefined {
  return rows.find((row) => {
    const [node, secondNode] = row.syntax.nodes.filter(isStitchWork);
    const isIntoStitches = node?.kind === 'stitch' && node.placements.every(({ target }) => target.kind === 'stitch');
    return (
      isIntoStitches &&
      !secondNode &&
      row.checked.consumedCount === getProducedCount(row) &&
      getTexture(row) === getTexture(template.row)
    );
  });
}

/** Writes the rounds of a crown that is `stitchCount` stitches around, in working order. */
export function resizeCrown(
  crown: Crown,
  stitchCount: number,
  pieceRows: readonly SourceRow[],
  content: PatternContent,
): DraftRow[] {
  const { rounds, template, isFirst } = crown;
  const counts = listOuterCounts(crown, stitchCount);
  const plainRound = findPlainRound(pieceRows, crown);

  function writeRound(innerCount: number, outerCount: number, prefix: string): string {
    if (innerCount !== outerCount) {
      const [previousCount, producedCount] = isFirst ? [innerCount, outerCount] : [outerCount, innerCount];
      return replaceColorPrefix(rewriteShapingRound(template, { previousCount, producedCount }), template.row, prefix);
    }
    if (!plainRound) {
      return replaceColorPrefix(rewriteAsPlainRound(template, outerCount), template.row, prefix);
    }
    const width = getProducedCount(plainRound);
    const { text } = getItem(
      stretchRows(planStretch([plainRound], { width, isInRounds: true }, content), outerCount - width),
      0,
    );
    return replaceColorPrefix(text, plainRound, prefix);
  }

  function createRound(source: SourceRow, text: string): DraftRow {
    return { source, text, continuesRange: source.stored.label === undefined };
  }

  const drafts = counts.map((count, index) => {
    const source = getClampedItem(rounds, index);
    if (count === crown.outerCounts[index] && counts[index - 1] === crown.outerCounts[index - 1]) {
      return createDraftRow(source);
    }
    return createRound(
      source,
      writeRound(getItem(counts, index - 1), count, index < rounds.length ? getColorPrefix(source) : ''),
    );
  });
  // A round that a smaller crown does not need stays as a plain round if it starts a stripe.
  const stripes = rounds
    .slice(counts.length)
    .filter((source) => getColorPrefix(source) !== '')
    .map((source) => createRound(source, writeRound(stitchCount, stitchCount, getColorPrefix(source))));
  return isFirst ? [...drafts, ...stripes] : [...drafts, ...stripes].reverse();
}
