import { buildStitchGraphInSteps, type Chart, layoutChartInSteps, type Task } from '@crochet/geometry';
import type { ConstructionType, SectionExpansion } from '@crochet/pattern';

export const PREVIEW_ROW_COUNT = 40;
const ROW_BATCH_SIZE = 8;
const LOOKAHEAD_ROW_COUNT = 12;

/** Returns the number of rows that the tracker lays out at `workedRowIndex`. It changes once a batch. */
export function getTrackedRowCount(workedRowIndex: number): number {
  return Math.ceil((workedRowIndex + LOOKAHEAD_ROW_COUNT) / ROW_BATCH_SIZE) * ROW_BATCH_SIZE;
}

/** Expands and places the first `rowCount` rows, one row a step. */
export function* layoutSection(
  expansion: SectionExpansion,
  constructionType: ConstructionType,
  rowCount: number,
): Task<Chart> {
  const graph = yield* buildStitchGraphInSteps(expansion, constructionType, rowCount);
  return yield* layoutChartInSteps(graph);
}
