import type { Section } from '@crochet/pattern';

/**
 * Maps ids of `items` to the ids of the `originals` that they replace. Lists of equal length match by position.
 * Otherwise each of `keyFunctions` in turn matches what the earlier ones left.
 */
function matchIds<Item extends { id: string }>(
  originals: Item[],
  items: Item[],
  keyFunctions: ((item: Item) => string | number | null)[],
): Map<string, string> {
  if (originals.length === items.length) {
    return new Map(items.map(({ id }, index) => [id, originals[index]?.id ?? id]));
  }
  const originalIdsById = new Map<string, string>();
  const unmatchedOriginals = [...originals];
  for (const getKey of keyFunctions) {
    for (const item of items.filter(({ id }) => !originalIdsById.has(id))) {
      const key = getKey(item);
      const index = unmatchedOriginals.findIndex((original) => getKey(original) === key);
      const [match] = index === -1 ? [] : unmatchedOriginals.splice(index, 1);
      if (match) {
        originalIdsById.set(item.id, match.id);
      }
    }
  }
  return originalIdsById;
}

/** Gives the rows and steps of `revised` the ids that they had in `original`, to which positions and notes refer. */
export function preserveIds(original: Section, revised: Section): Section {
  const rowIds = matchIds(original.rows, revised.rows, [
    ({ index, text }) => `${index} ${text}`,
    ({ text }) => text,
    ({ index }) => index,
  ]);
  const getRowId = (id: string): string => rowIds.get(id) ?? id;
  const steps = revised.steps.map((step) => ({ ...step, afterRowId: step.afterRowId && getRowId(step.afterRowId) }));
  const stepIds = matchIds(original.steps, steps, [({ text }) => text, ({ afterRowId }) => afterRowId]);
  const getStepId = (id: string): string => stepIds.get(id) ?? id;
  return {
    ...revised,
    rows: revised.rows.map((row) => ({ ...row, id: getRowId(row.id) })),
    steps: steps.map((step) => ({ ...step, id: getStepId(step.id) })),
    rowRepeats: revised.rowRepeats.map((repeat) => ({
      ...repeat,
      stepId: getStepId(repeat.stepId),
      firstRowId: getRowId(repeat.firstRowId),
      lastRowId: getRowId(repeat.lastRowId),
    })),
  };
}
