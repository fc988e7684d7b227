import { isStitchWork, type ParseResult, type PatternContent, type Quantity } from '@crochet/pattern';

import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { addToQuantities, type QuantityChange } from './quantities';
import { listRowParts } from './rowParts';

/** The counts of a round such as "sc 14, ch 2, skip 8 sts, sc 14". */
export interface ThumbOpening {
  firstRun: Quantity;
  chain: Quantity;
  skip: Quantity;
  secondRun: Quantity;
}

export function parseThumbOpening(text: string, { nodes }: ParseResult, content: PatternContent): ThumbOpening | null {
  const skipIndex = nodes.findIndex(({ kind }) => kind === 'skip');
  const [chainNode, skipNode] = [nodes[skipIndex - 1], nodes[skipIndex]];
  if (chainNode?.kind !== 'chain' || skipNode?.kind !== 'skip' || nodes.filter(isStitchWork).length !== 2) {
    return null;
  }
  const runs = listRowParts(nodes, text, content).filter(({ period }) => period === 1);
  const [firstRun, secondRun] = runs.map(({ quantity }) => quantity);
  const [chain, skip] = [chainNode.quantity, skipNode.placements[0]?.count];
  return firstRun && chain && skip && secondRun ? { firstRun, chain, skip, secondRun } : null;
}

/** Chains and skips `addedCount` more stitches, so that the rounds before and after `text` keep their counts. */
export function widenThumbOpening(text: string, addedCount: number, { parser, content }: ResizeContext): string {
  const syntax = parser.parse(text);
  const opening = parseThumbOpening(text, syntax, content);
  if (!opening) {
    throw new ResizeError('sizeUnavailable', `"${text}" is no longer read as a thumb opening`);
  }
  const totalChanges = syntax.totals.map(({ quantity, unit }): QuantityChange => [
    quantity,
    unit === 'chain' ? addedCount : -addedCount,
  ]);
  return addToQuantities(text, [
    [opening.firstRun, -Math.floor(addedCount / 2)],
    [opening.chain, addedCount],
    [opening.skip, addedCount],
    [opening.secondRun, -Math.ceil(addedCount / 2)],
    ...totalChanges,
  ]);
}
