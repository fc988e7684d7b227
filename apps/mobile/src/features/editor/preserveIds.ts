import type { Row, Section, Step } from '@crochet/pattern';
import { diffArrays } from 'diff';

/** Maps the id of each of `items` to the id at the same index of `originals`. */
function matchByIndex(originals: (Row | Step)[], items: (Row | Step)[]): Map<string, string> {
  return new Map(items.map(({ id }, index) => [id, originals[index]?.id ?? id]));
}

/** Matches the longest common subsequence of the texts. */
function matchUnchanged(originals: (Row | Step)[], items: (Row | Step)[]): Map<string, string> {
  const changes = diffArrays(
    originals.map(({ text }) => text),
    items.map(({ text }) => text),
  ).flatMap((change) => change.value.map(() => change));
  const originalChanges = changes.filter(({ added }) => !added);
  const itemChanges = changes.filter(({ removed }) => !removed);
  return matchByIndex(
    originals.filter((_, index) => !originalChanges[index]?.removed),
    items.filter((_, index) => !itemChanges[index]?.added),
  );
}

/**
 * Maps ids of `items` to the ids of the `originals` that they replace. If no unchanged text has moved, lists of equal
 * length match by index. Otherwise unchanged texts match first, then each of `keyFunctions` matches what is left.
 */
function matchIds<Item extends Row | Step>(
  originals: Item[],
  items: Item[],
  keyFunctions: ((item: Item) => string | number | null)[],
): Map<string, string> {
  const originalIdsById = matchUnchanged(originals, items);
  const unmovedCount = items.filter(({ text }, index) => text === originals[index]?.text).length;
  if (originals.length === items.length && unmovedCount === originalIdsById.size) {
    return matchByIndex(originals, items);
  }
  const matchedIds = new Set(originalIdsById.values());
  const unmatchedOriginals = originals.filter(({ id }) => !matchedIds.has(id));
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
  const rowIds = matchIds(original.rows, revised.rows, [({ text }) => text, ({ index }) => index]);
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
