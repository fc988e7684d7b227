import type { Finding } from '../check/checkResult';
import type { RowCounts } from '../counting/countStitches';
import { countRow, type CountRowOptions } from '../check/countRow';
import type { InstructionNode, ParseResult } from '../parser/syntaxTree';
import type { BaseStitchId } from '../stitches/stitchTable';
import { describeRow } from './describeInstruction';
import type { RowContext } from './describePlacement';
import { listChips, type RowChip } from './listChips';

export interface RowExplanation extends RowCounts {
  chips: RowChip[];
  /** The whole row in plain English. */
  description: string;
  finding: Finding | null;
}

function listBaseIds(nodes: InstructionNode[]): BaseStitchId[] {
  return nodes.flatMap((node) => {
    if ('children' in node) {
      return listBaseIds(node.children);
    }
    return node.kind === 'stitch' && node.stitch.group === 'basic' ? (node.stitch.baseId ?? []) : [];
  });
}

function getDefaultPosition({ nodes }: ParseResult, rowTotal: number | null): RowContext['defaultPosition'] {
  if (nodes.some(({ kind }) => kind === 'ring')) {
    return 'ring';
  }
  const [node, ...otherNodes] = nodes.filter(({ kind }) => ['stitch', 'group', 'repeat', 'unknown'].includes(kind));
  const isLoneStitch = node?.kind === 'stitch' && node.quantity === null && otherNodes.length === 0;
  return isLoneStitch && (rowTotal ?? 0) > (node.stitch.producedCount ?? Infinity) ? 'each' : 'next';
}

/**
 * Explains the instruction of one row, without its label, in the terms in which it is written.
 *
 * @throws {PatternError} If the row exceeds a limit.
 */
export function explainRow(text: string, options: CountRowOptions = {}): RowExplanation {
  const { termsStyle = 'US', sizeIndex = 0 } = options;
  const { parseResult, passCounts, ...counts } = countRow(text, options);
  const [baseId = 'sc'] = listBaseIds(parseResult.nodes);
  const isConfirmed = counts.finding === null && (counts.previousCount ?? counts.statedCount) !== null;
  const context: RowContext = {
    text,
    termsStyle,
    sizeIndex,
    baseId,
    defaultPosition: getDefaultPosition(parseResult, counts.producedCount ?? counts.statedCount),
    // Without a count that confirms them, the passes are only the likeliest reading.
    passCounts: isConfirmed ? passCounts : new Map(),
  };
  return { ...counts, chips: listChips(parseResult, context), description: describeRow(parseResult, context) };
}
