import type { CountOptions } from '../counting/countOptions';
import { countStitches, type RowCounts } from '../counting/countStitches';
import { createAssumedFabric } from '../counting/fabric';
import type { Choice } from '../counting/Interpretation';
import { planRow } from '../counting/planRow';
import { INITIAL_CONTEXT } from '../counting/rowContext';
import type { RowUnit } from '../document/patternDocument';
import { parseRow } from '../parser/parseRow';
import type { InstructionNode, ParseResult } from '../parser/syntaxTree';
import type { Finding } from './checkResult';
import { findCountIssue } from './findCountIssue';

export interface CountRowOptions extends CountOptions {
  /** The stitches of the row below. Without it, an open-ended row such as "sc around" has no count. */
  previousCount?: number;
  /** What the row's label calls it. */
  unit?: RowUnit | null;
}

export interface CountRowResult extends RowCounts {
  parseResult: ParseResult;
  finding: Finding | null;
  /** The resolved number of passes of each repeat node. */
  passCounts: Map<InstructionNode, number>;
  /** How each ambiguity of the notation was resolved. Empty when the row cannot be counted. */
  answers: ReadonlyMap<Choice, boolean>;
}

/**
 * Counts and checks the text of one row, without its label.
 *
 * @throws {PatternError} `tooManyStitches` or `nestingTooDeep`.
 */
export function countRow(text: string, options: CountRowOptions = {}): CountRowResult {
  const parseResult = parseRow(text, options);
  const { nodes, totals, unknownSpans, sizeCount } = parseResult;
  const fabric = options.previousCount === undefined ? null : createAssumedFabric(options.previousCount);
  const request = {
    plan: planRow(nodes),
    unit: options.unit ?? null,
    isFirstRow: false,
    sizeIndex: options.sizeIndex ?? 0,
    sizeCount,
  };
  const row = countStitches(request, totals, [{ ...INITIAL_CONTEXT, fabric, isCertain: true }]);
  const { previousCount, producedCount, consumedCount, statedCount } = row;
  return {
    previousCount,
    producedCount,
    consumedCount,
    statedCount,
    parseResult,
    finding: findCountIssue(row, [...unknownSpans, ...row.undefinedSpans]),
    passCounts: new Map(row.assessment?.execution.passCounts),
    answers: new Map(row.assessment?.execution.setup.interpretation.answers),
  };
}
