import type { TotalNode } from '../parser/syntaxTree';
import { type CountedRow, countStitches } from './countStitches';
import type { RowRequest } from './executeRow';
import { hasSameCounts, hasSameSlots } from './fabric';
import type { RowPlan } from './planRow';
import { INITIAL_CONTEXT, type RowContext } from './rowContext';

interface Entry {
  request: RowRequest;
  totals: readonly TotalNode[];
  context: RowContext;
  result: CountedRow;
}

/** Enough for a row that recurs in each color of a stripe sequence. */
const MAX_ENTRIES_PER_PLAN = 12;

const CONTEXT_KEYS = (Object.keys(INITIAL_CONTEXT) as (keyof RowContext)[]).filter((key) => key !== 'fabric');

function hasSameFabric({ context, result }: Entry, { fabric }: RowContext): boolean {
  if (context.fabric === fabric || !context.fabric || !fabric) {
    return context.fabric === fabric;
  }
  const hasReadLayout = result.assessment?.execution.cursor.layoutReadCount !== 0;
  return hasSameCounts(context.fabric, fabric) && (!hasReadLayout || hasSameSlots(context.fabric, fabric));
}

/** Counts rows, and reuses the result when the same instructions recur on the same fabric, as in a blanket. */
export class CountCache {
  private readonly entriesByPlan = new Map<RowPlan, Entry[]>();

  count(request: RowRequest, totals: readonly TotalNode[], contexts: readonly RowContext[]): CountedRow {
    const [context] = contexts;
    if (!context || contexts.length > 1) {
      return countStitches(request, totals, contexts);
    }
    const entries = this.entriesByPlan.get(request.plan) ?? [];
    const cached = entries.find(
      (entry) =>
        entry.totals[0] === totals[0] &&
        entry.request.unit === request.unit &&
        entry.request.isFirstRow === request.isFirstRow &&
        CONTEXT_KEYS.every((key) => entry.context[key] === context[key]) &&
        hasSameFabric(entry, context),
    );
    if (cached) {
      return cached.result;
    }
    const result = countStitches(request, totals, contexts);
    this.entriesByPlan.set(request.plan, [
      { request, totals, context, result },
      ...entries.slice(0, MAX_ENTRIES_PER_PLAN - 1),
    ]);
    return result;
  }
}
