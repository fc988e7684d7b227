import { executeRow, type RowRequest } from './executeRow';
import type { Execution } from './Execution';
import type { Choice } from './Interpretation';
import { isSameContext } from './isSameContext';
import type { RowPlan } from './planRow';
import type { RowContext } from './rowContext';

const MAX_EXECUTIONS_PER_PLAN = 12;

/** A plan belongs to one counter, and so to one size. */
const laceExecutionsByPlan = new WeakMap<RowPlan, { request: RowRequest; execution: Execution }[]>();

/** Like `executeRow`, but works a lace row once for all the colors and totals with which it recurs. */
export function getExecution(request: RowRequest, context: RowContext, flips: readonly Choice[]): Execution {
  if (!context.fabric?.hasChains) {
    return executeRow(request, context, flips);
  }
  const entries = laceExecutionsByPlan.get(request.plan) ?? [];
  const cached = entries.find(
    ({ request: { unit, isFirstRow }, execution: { setup } }) =>
      unit === request.unit &&
      isFirstRow === request.isFirstRow &&
      setup.interpretation.flips.join() === flips.join() &&
      isSameContext(setup.context, context, true),
  );
  const execution = cached?.execution ?? executeRow(request, context, flips);
  if (!cached && execution.cursor.layoutReadCount > 0) {
    laceExecutionsByPlan.set(request.plan, [{ request, execution }, ...entries.slice(0, MAX_EXECUTIONS_PER_PLAN - 1)]);
  }
  return execution;
}
