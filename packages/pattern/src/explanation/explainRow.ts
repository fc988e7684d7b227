import type { Finding } from '../check/checkResult';
import type { RowCounts } from '../counting/countStitches';
import { countRow, type CountRowOptions, type CountRowResult } from '../check/countRow';
import { planRow } from '../counting/planRow';
import type { RowUnit } from '../document/patternDocument';
import type { InstructionNode, ParseResult } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import type { BaseStitchId } from '../stitches/stitchTable';
import { applyInterpretation } from './applyInterpretation';
import type { RowContext } from './describePlacement';
import { listChips, type RowChip } from './listChips';
import { listRowSteps, type RowStep } from './listRowSteps';

export interface ExplainRowOptions extends CountRowOptions {
  /** The terms of the explanation; by default those of the text. */
  userTermsStyle?: TermsStyle;
}

export interface RowExplanation extends RowCounts {
  unit: RowUnit;
  /** The number of sizes that the row lists. One of them is explained. */
  sizeCount: number;
  chips: RowChip[];
  /** The whole row in plain English. */
  steps: RowStep[];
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
  const [node, ...otherNodes] = nodes.filter(({ kind }) => ['stitch', 'group', 'repeat', 'unknown'].includes(kind));
  const isLoneStitch = node?.kind === 'stitch' && node.quantity === null && otherNodes.length === 0;
  return isLoneStitch && (rowTotal ?? 0) > (node.stitch.producedCount ?? Infinity) ? 'each' : 'next';
}

/** Without a count that confirms them, the passes are only the likeliest interpretation. */
function getConfirmedPassCounts(row: CountRowResult): RowContext['passCounts'] {
  const isConfirmed = row.finding === null && (row.previousCount ?? row.statedCount) !== null;
  return new Map(
    [...row.passCounts].flatMap(([node, count]) =>
      isConfirmed && node.kind === 'repeat' ? [[node.countSpan, count]] : [],
    ),
  );
}

/**
 * Explains the instruction of one row, without its label.
 *
 * @throws {PatternError} If the row exceeds a limit.
 */
export function explainRow(text: string, options: ExplainRowOptions = {}): RowExplanation {
  const { termsStyle = 'US', userTermsStyle = termsStyle, sizeIndex = 0 } = options;
  const row = countRow(text, options);
  const { previousCount, producedCount, consumedCount, statedCount, finding } = row;
  const resolved = { ...row.parseResult, nodes: applyInterpretation(text, row) };
  const { hasRing, hasClosingJoin } = planRow(resolved.nodes);
  const context: RowContext = {
    text,
    termsStyle: userTermsStyle,
    sizeIndex,
    unit: options.unit ?? (hasRing || hasClosingJoin ? 'round' : 'row'),
    baseId: listBaseIds(resolved.nodes)[0] ?? 'sc',
    defaultPosition: hasRing ? 'ring' : getDefaultPosition(resolved, producedCount ?? statedCount),
    passCounts: getConfirmedPassCounts(row),
  };
  return {
    previousCount,
    producedCount,
    consumedCount,
    statedCount,
    finding,
    unit: context.unit,
    sizeCount: resolved.sizeCount,
    chips: listChips(resolved, context),
    steps: listRowSteps(resolved, context),
  };
}
