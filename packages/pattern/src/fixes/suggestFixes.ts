import type { CheckedRow, CheckIssue, CheckResult, ReplacementResult } from '../check/checkResult';
import { PatternError } from '../document/patternError';
import { applyEdits } from './applyFix';
import { createRowFix } from './createRowFix';
import { type CandidateEdit, EDIT_COSTS } from './editCosts';
import { findCountSlots } from './findCountSlots';
import { listCountEdits } from './listCountEdits';
import { listSpellingEdits, listStitchEdits } from './listStitchEdits';
import type { NotationStyle } from './notationStyle';
import type { RowFix } from './rowFix';

export interface FixSearch {
  checkReplacement: CheckResult['checkReplacement'];
  style: NotationStyle;
  /** The characters and stitches of candidate rows that may still be checked. All issues of a pattern share it. */
  remainingBudget: number;
}

interface Candidate {
  text: string;
  kind: CandidateEdit['kind'];
  cost: number;
}

/** `cost` includes the penalties for a poor fit. */
interface CheckedCandidate extends Candidate {
  /** The first row of the range that is not verified; `null` when the candidate is a fix. */
  failedRow: CheckedRow | null;
}

const MAX_FIX_COUNT = 3;
/** A fix that costs this much more than the best one is not worth showing. */
const MAX_COST_SPREAD = 0.35;
/** Excludes two edits that also break the next row. */
const MAX_FIX_COST = 4.4;
/** After a changed stitch, a count that changes by more than 3 makes a different row, not a fix. */
const MAX_SECOND_COUNT_COST = EDIT_COSTS.runCount + 3.5 * EDIT_COSTS.countDistance;
const MAX_CANDIDATES_PER_PASS = 250;
/** A changed instruction whose total is further than this from the stated one is a different row, not a fix. */
const MAX_SECOND_EDIT_TOTAL_CHANGE = 12;
/** The fixed cost of checking one row, in the unit of the budget. */
const ROW_OVERHEAD_CHARACTERS = 80;
/** Ends the search for a row that has no fix. Over 99% of fixes in published patterns are found within it. */
const ISSUE_BUDGET_CHARACTERS = 20_000;
/** A long range consumes that budget with one candidate. */
const MIN_CANDIDATES_PER_ISSUE = 40;
const MAX_ROW_LENGTH = 1_500;
/** Below this cost, no fix of two edits can be better. */
const MIN_COST_OF_TWO_EDITS = 2;

function applyEdit(base: Candidate | { text: string; cost: 0 }, edit: CandidateEdit): Candidate {
  const isSecondEdit = base.cost > 0;
  const penalty = isSecondEdit && edit.kind === 'total' ? EDIT_COSTS.secondEditOfTotal : 0;
  return {
    text: applyEdits(base.text, [edit]),
    kind: isSecondEdit ? 'instruction' : edit.kind,
    cost: base.cost + edit.cost + penalty,
  };
}

function getFitPenalty({ rows, checkNextRow }: ReplacementResult): number {
  const nextRow = checkNextRow();
  const isPartial = rows.some((row) => row.previousCount !== null && row.consumedCount !== row.previousCount);
  const interpretationCost =
    (rows[0]?.interpretationCost ?? 0) + (nextRow?.status === 'verified' ? nextRow.interpretationCost : 0);
  const startsOdd = rows[0]?.previousCount === null && (rows[0].producedCount ?? 0) % 2 === 1;
  const breaksNextRow = nextRow?.status === 'issue' && nextRow.issue?.kind !== 'rowNumbering';
  return (
    interpretationCost * EDIT_COSTS.unusualInterpretation +
    (isPartial ? EDIT_COSTS.partialRow : 0) +
    (startsOdd ? EDIT_COSTS.oddFirstRow : 0) +
    (nextRow?.status === 'unchecked' ? EDIT_COSTS.nextRowUnverified : 0) +
    (breaksNextRow ? EDIT_COSTS.nextRowMismatch : 0)
  );
}

/** Returns the part of the budget that checking `text` in place of the issue's row consumes. */
function measureCheck(text: string, { source, previousCount }: CheckIssue): number {
  return (text.length + ROW_OVERHEAD_CHARACTERS) * source.rowNumbers.length + (previousCount ?? 0);
}

/** Returns `null` for a candidate that exceeds an input limit. */
function checkCandidate(candidate: Candidate, issue: CheckIssue, search: FixSearch): CheckedCandidate | null {
  search.remainingBudget -= measureCheck(candidate.text, issue);
  try {
    const result = search.checkReplacement(issue.source, candidate.text);
    const failedRow =
      result.rows.find((row) => row.status !== 'verified' && row.issue?.kind !== 'rowNumbering') ?? null;
    return { ...candidate, failedRow, cost: candidate.cost + (failedRow === null ? getFitPenalty(result) : 0) };
  } catch (error) {
    if (error instanceof PatternError) {
      return null;
    }
    throw error;
  }
}

function sortByCost<T extends Candidate>(candidates: T[]): T[] {
  return [...candidates].sort((first, second) => first.cost - second.cost);
}

function selectFixes(candidates: CheckedCandidate[]): CheckedCandidate[] {
  const fixes = sortByCost(candidates.filter(({ failedRow }) => failedRow === null));
  const maxCost = Math.min((fixes[0]?.cost ?? 0) + MAX_COST_SPREAD, MAX_FIX_COST);
  return fixes
    .filter((fix, index) => fix.cost <= maxCost && fixes.findIndex(({ text }) => text === fix.text) === index)
    .slice(0, MAX_FIX_COUNT);
}

/** Checks the cheapest candidates first, and stops when the rest cost too much to be shown. */
function checkCandidates(candidates: Candidate[], issue: CheckIssue, search: FixSearch): CheckedCandidate[] {
  const checkedCandidates: CheckedCandidate[] = [];
  let maxCost = Infinity;
  for (const candidate of sortByCost(candidates).slice(0, MAX_CANDIDATES_PER_PASS)) {
    if (candidate.cost > maxCost || search.remainingBudget <= 0) {
      break;
    }
    const checked = checkCandidate(candidate, issue, search);
    if (checked !== null) {
      checkedCandidates.push(checked);
      maxCost = checked.failedRow === null ? Math.min(maxCost, checked.cost + MAX_COST_SPREAD) : maxCost;
    }
  }
  return checkedCandidates;
}

/** An issue holds the counts of the size that fails, which can differ from the selected size. */
function listCountEditsOfRow(text: string, row: CheckedRow, style: NotationStyle): CandidateEdit[] {
  return listCountEdits(findCountSlots(text, row.totalSpan, style), row.issue ?? row);
}

/** After a changed stitch a count can be adjusted; after a changed count, only the total. */
function listSecondEdits(candidate: CheckedCandidate, changedStitch: boolean, style: NotationStyle): Candidate[] {
  const { text, failedRow } = candidate;
  const fitsPreviousRow = failedRow?.consumedCount === failedRow?.previousCount;
  if (failedRow?.status !== 'issue' || !(changedStitch || fitsPreviousRow)) {
    return [];
  }
  const totalChange = Math.abs((failedRow.producedCount ?? 0) - (failedRow.statedCount ?? 0));
  // An inserted multiplier has no value yet, and a run must replace the stitches of a removed clause.
  const needsAnyCount = candidate.cost === EDIT_COSTS.missingMultiplier || candidate.cost === EDIT_COSTS.extraClause;
  const maxCountCost = needsAnyCount ? Infinity : MAX_SECOND_COUNT_COST;
  return listCountEditsOfRow(text, failedRow, style)
    .filter((edit) =>
      edit.kind === 'total' ? totalChange <= MAX_SECOND_EDIT_TOTAL_CHANGE : changedStitch && edit.cost <= maxCountCost,
    )
    .map((edit) => applyEdit(candidate, edit));
}

function searchCountFixes(row: CheckedRow, issue: CheckIssue, search: FixSearch): CheckedCandidate[] {
  const original = { text: row.source.text, cost: 0 } as const;
  const countCandidates = listCountEditsOfRow(original.text, row, search.style).map((edit) =>
    applyEdit(original, edit),
  );
  const stitchCandidates = listStitchEdits(original.text, row.totalSpan, search.style).map((edit) =>
    applyEdit(original, edit),
  );
  const singleEdits = checkCandidates([...countCandidates, ...stitchCandidates], issue, search);
  if (singleEdits.some(({ failedRow, cost }) => failedRow === null && cost <= MIN_COST_OF_TWO_EDITS)) {
    return singleEdits;
  }
  const stitchTexts = new Set(stitchCandidates.map(({ text }) => text));
  const doubleEdits = singleEdits.flatMap((candidate) =>
    listSecondEdits(candidate, stitchTexts.has(candidate.text), search.style),
  );
  return [...singleEdits, ...checkCandidates(doubleEdits, issue, search)];
}

/** Without a stated total, nothing would confirm the guess. */
function searchSpellingFixes(row: CheckedRow, issue: CheckIssue, search: FixSearch): CheckedCandidate[] {
  const [span, ...otherSpans] = issue.unknownSpans;
  if (span === undefined || otherSpans.length > 0 || row.statedCount === null) {
    return [];
  }
  const original = { text: row.source.text, cost: 0 } as const;
  const candidates = listSpellingEdits(original.text, span).map((edit) => applyEdit(original, edit));
  return checkCandidates(candidates, issue, search);
}

/** Returns the most likely corrections of `row`, each of at most two edits and each verified by the checker. */
export function suggestFixes(row: CheckedRow, issue: CheckIssue, search: FixSearch): RowFix[] {
  if (row.source.text.length > MAX_ROW_LENGTH || search.remainingBudget <= 0) {
    return [];
  }
  const searchFixes = issue.kind === 'unknownToken' ? searchSpellingFixes : searchCountFixes;
  const issueBudget = Math.max(
    ISSUE_BUDGET_CHARACTERS,
    MIN_CANDIDATES_PER_ISSUE * measureCheck(row.source.text, issue),
  );
  const reservedBudget = Math.max(0, search.remainingBudget - issueBudget);
  search.remainingBudget -= reservedBudget;
  const candidates = searchFixes(row, issue, search);
  search.remainingBudget += reservedBudget;
  return selectFixes(candidates).map(({ kind, text }) => createRowFix(kind, row.source, text));
}
