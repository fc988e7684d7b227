import type { CountOptions } from '../counting/countOptions';
import { type CountedRow, selectAlternative } from '../counting/countStitches';
import { createCounters } from '../counting/createCounters';
import { PatternCounter } from '../counting/PatternCounter';
import type { DocumentBlock, DocumentRow, DocumentStep, PatternDocument } from '../document/patternDocument';
import { type BlockLocation, checkBlock, type SizeState } from './checkBlock';
import type { CheckedRow, CheckResult, ReplacementResult, RowStatus } from './checkResult';
import { confirmWrongTotals } from './confirmWrongTotals';
import { checkSequentialNumbers } from './rules/sequentialNumbers';
import { withdrawRepeatedIssues } from './withdrawRepeatedIssues';

/** What is needed to check one row again. */
interface Checkpoint {
  states: readonly SizeState[];
  location: BlockLocation;
  blocks: readonly DocumentBlock[];
  blockIndex: number;
}

const MAX_LOOKAHEAD_BLOCK_COUNT = 4;

/** A row such as "sc around" without a total fits any count, and so says nothing about the row before it. */
function isDecisive({ issue, statedCount }: CheckedRow): boolean {
  return issue !== null || statedCount !== null;
}

/** Gives each ambiguous row the interpretation that the row after it is worked into. */
function resolveAlternatives(rows: CheckedRow[], countedRows: CountedRow[]): void {
  for (let index = rows.length - 2; index >= 0; index--) {
    const row = rows[index];
    const nextRow = rows[index + 1];
    const counted = countedRows[index];
    if (counted?.alternatives.length && row?.status === 'verified' && nextRow?.status === 'verified') {
      const resolved = selectAlternative(counted, nextRow.previousCount);
      const { previousCount, producedCount, consumedCount } = resolved;
      countedRows[index] = resolved;
      rows[index] = { ...row, previousCount, producedCount, consumedCount };
    }
  }
}

function applyStep(states: readonly SizeState[], step: DocumentStep): SizeState[] {
  return states.map(({ counter, contexts }) => ({ counter, contexts: counter.countStep(contexts, step) }));
}

/** Returns `block` with its references to `row` redirected to `replacement`. */
function redirectReference(block: DocumentBlock, row: DocumentRow, replacement: DocumentRow): DocumentBlock {
  if (!block.reference) {
    return block;
  }
  const targets = block.reference.targets.map((target) =>
    target.row === row ? { ...target, row: replacement } : target,
  );
  return { ...block, reference: { ...block.reference, targets } };
}

/** Checks the blocks after a replaced row, up to the first row that says anything about it. */
function checkNextRow(
  states: readonly SizeState[],
  { location, blocks, blockIndex }: Checkpoint,
  replacement: DocumentRow,
): CheckedRow | null {
  const { source, sectionIndex } = location;
  const rows: CheckedRow[] = [];
  let current = states;
  for (const original of blocks.slice(blockIndex + 1, blockIndex + 1 + MAX_LOOKAHEAD_BLOCK_COUNT)) {
    const block = redirectReference(original, source, replacement);
    if (block.kind === 'step') {
      current = applyStep(current, block);
      continue;
    }
    const next = checkBlock(current, { source: block, sectionIndex, numberingFinding: undefined });
    rows.push(...next.rows);
    current = next.nextStates;
    if (next.rows.some(isDecisive)) {
      break;
    }
  }
  return rows.find(({ issue }) => issue) ?? rows.find(isDecisive) ?? rows[0] ?? null;
}

function checkReplacementAt(checkpoint: Checkpoint, text: string): ReplacementResult {
  const { source, sectionIndex } = checkpoint.location;
  const replacement = { ...source, text };
  const { rows, nextStates } = checkBlock(checkpoint.states, {
    source: replacement,
    sectionIndex,
    numberingFinding: undefined,
  });
  return { rows, checkNextRow: () => checkNextRow(nextStates, checkpoint, replacement) };
}

/**
 * Counts and checks every row of `document`, in every size.
 *
 * @throws {PatternError} `tooManyStitches` or `nestingTooDeep`.
 */
export function checkDocument(document: PatternDocument, options: CountOptions = {}): CheckResult {
  return checkWithCounters(document, createCounters(document, options));
}

/** Like `checkDocument`, in the sizes of `counters`, which keep the rows that they have counted before. */
export function checkWithCounters(
  document: PatternDocument,
  counters: readonly [PatternCounter, ...PatternCounter[]],
): CheckResult {
  const rows: CheckedRow[] = [];
  const countedRows: CountedRow[] = [];
  const checkpoints = new Map<DocumentRow, Checkpoint>();
  let states: SizeState[] = counters.map((counter) => ({
    counter,
    contexts: counter.initialContexts,
  }));

  document.sections.forEach(({ name, blocks }, sectionIndex) => {
    const numberingFindings = checkSequentialNumbers(blocks);
    states = states.map(({ counter, contexts }) => ({ counter, contexts: counter.startSection(contexts, name) }));
    blocks.forEach((block, blockIndex) => {
      if (block.kind === 'step') {
        states = applyStep(states, block);
        return;
      }
      const location = { source: block, sectionIndex, numberingFinding: numberingFindings.get(block) };
      checkpoints.set(block, { states, location, blocks, blockIndex });
      const result = checkBlock(states, location);
      rows.push(...result.rows);
      countedRows.push(...result.countedRows);
      states = result.nextStates;
    });
  });

  resolveAlternatives(rows, countedRows);
  confirmWrongTotals(rows, countedRows, counters[0].size.sizeIndex);
  withdrawRepeatedIssues(rows);
  const countStatus = (status: RowStatus): number => rows.filter((row) => row.status === status).length;
  return {
    rows,
    countedRows,
    issues: rows.map(({ issue }) => issue).filter((issue) => issue !== null),
    summary: {
      verifiedCount: countStatus('verified'),
      issueCount: countStatus('issue'),
      uncheckedCount: countStatus('unchecked'),
    },
    checkReplacement: (source, text) => {
      const checkpoint = checkpoints.get(source);
      if (!checkpoint) {
        throw new RangeError(`source is not a row of the checked document: "${source.text}"`);
      }
      return checkReplacementAt(checkpoint, text);
    },
  };
}
