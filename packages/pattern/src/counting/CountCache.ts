import type { TotalNode } from '../parser/syntaxTree';
import { type CountedRow, countStitches } from './countStitches';
import type { RowRequest } from './executeRow';
import { isSameContext } from './isSameContext';
import type { RowPlan } from './planRow';
import type { RowContext } from './rowContext';

interface Entry {
  request: RowRequest;
  totals: readonly TotalNode[];
  contexts: readonly RowContext[];
  result: CountedRow;
}

/** Enough for a row that recurs in each color of a stripe sequence. */
const MAX_ENTRIES_PER_PLAN = 12;

/** Lace is counted one slot at a time. Past this many, five times a large granny blanket, rows are checked alone. */
const MAX_SIMULATED_SLOT_COUNT = 250_000;

function hasReadLayout({ assessment }: CountedRow): boolean {
  return assessment?.execution.cursor.layoutReadCount !== 0;
}

/** Counts rows, and reuses the result when the same instructions recur on the same fabric, as in a blanket. */
export class CountCache {
  private readonly entriesByPlan = new Map<RowPlan, Entry[]>();
  private simulatedSlotCount = 0;

  count(request: RowRequest, totals: readonly TotalNode[], contexts: readonly RowContext[]): CountedRow {
    const entries = this.entriesByPlan.get(request.plan) ?? [];
    const cached = entries.find(
      (entry) =>
        entry.totals[0] === totals[0] &&
        entry.request.unit === request.unit &&
        entry.request.isFirstRow === request.isFirstRow &&
        entry.contexts.length === contexts.length &&
        contexts.every(
          (context, index) =>
            entry.contexts[index]?.colorKey === context.colorKey &&
            isSameContext(entry.contexts[index], context, hasReadLayout(entry.result)),
        ),
    );
    if (cached) {
      return cached.result;
    }
    const isOverBudget = this.simulatedSlotCount > MAX_SIMULATED_SLOT_COUNT;
    const result = countStitches(
      request,
      totals,
      isOverBudget ? contexts.map((context) => ({ ...context, fabric: null })) : contexts,
    );
    if (result.assessment ? hasReadLayout(result) : contexts[0]?.fabric?.hasChains) {
      this.simulatedSlotCount += contexts.length * (contexts[0]?.fabric?.slotCount ?? 0);
    }
    this.entriesByPlan.set(request.plan, [
      { request, totals, contexts, result },
      ...entries.slice(0, MAX_ENTRIES_PER_PLAN - 1),
    ]);
    return result;
  }
}
