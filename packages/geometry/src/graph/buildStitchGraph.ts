import type { ConstructionType, ExpandedRow, ExpandedStitch, SectionExpansion, WorkedRow } from '@crochet/pattern';

import { PairCache } from '../caching/PairCache';
import { completeTask, type Task } from '../tasks/task';
import { buildRowStructure, EMPTY_STRUCTURE } from './buildRowStructure';
import { buildFoundationStructure, getFoundationLength, isFoundationOnly, resolveStart } from './foundation';
import type { Fabric, GraphNode, GraphRow, RowStructure, StitchGraph } from './stitchGraph';

type Stitches = readonly ExpandedStitch[];
type RowIdentity = Pick<GraphRow, 'workedRowIndex' | 'rowNumber'>;

/** A graph ends with the row that exceeds this, which is more than a king-size blanket has. */
const MAX_STITCH_COUNT = 250_000;
/** The width of an unreadable row when neither it nor the row below has a count. */
const DEFAULT_PLACEHOLDER_COUNT = 8;

const PLACEHOLDER_NODE: Omit<GraphNode, 'stitchIndex'> = {
  kind: 'stitch',
  stitch: null,
  loop: 'both',
  colorKey: null,
  isCounted: true,
  stitchCount: 0,
  targetKind: 'unknown',
  baseIndexes: [],
};

/** Returns the designer's row numbers, continued through row repeats. */
export function getRowNumbers(workedRows: readonly WorkedRow[]): number[] {
  let rowNumber = 0;
  let hasRepeated = false;
  return workedRows.map(({ row, repeatStepId }) => {
    hasRepeated ||= repeatStepId !== null;
    rowNumber = hasRepeated ? rowNumber + 1 : row.index;
    return rowNumber;
  });
}

function buildPlaceholderStructure(base: RowStructure): RowStructure {
  const length = base.nodes.length || DEFAULT_PLACEHOLDER_COUNT;
  return {
    ...EMPTY_STRUCTURE,
    nodes: Array.from({ length }, (_, stitchIndex) => ({ ...PLACEHOLDER_NODE, stitchIndex })),
  };
}

function buildStructure({ stitches, isReadable }: ExpandedRow, base: RowStructure, foundationLength = 0): RowStructure {
  const structure = buildRowStructure({ stitches, isReadable, foundationLength, base });
  return structure.nodes.length > 0 ? structure : buildPlaceholderStructure(base);
}

function addFirstRow(fabric: Fabric, row: ExpandedRow, identity: RowIdentity, foundationLength: number): void {
  const base = fabric.foundation.structure;
  const { start, structure } = resolveStart(buildStructure(row, base, foundationLength), base.nodes.length);
  fabric.start = start;
  fabric.rows.push({ ...identity, direction: 1, structure });
}

function startFabric(row: ExpandedRow, identity: RowIdentity): Fabric {
  const isOnlyFoundation = isFoundationOnly(row.stitches);
  const foundationLength = isOnlyFoundation ? row.stitches.length : getFoundationLength(row.stitches);
  const structure = buildFoundationStructure(row.stitches.slice(0, foundationLength));
  const rowNumber = isOnlyFoundation ? identity.rowNumber : null;
  const fabric: Fabric = { start: 'line', foundation: { ...identity, rowNumber, direction: -1, structure }, rows: [] };
  if (!isOnlyFoundation) addFirstRow(fabric, row, identity, foundationLength);
  return fabric;
}

function isWorkedIntoRing({ stitches }: ExpandedRow): boolean {
  return stitches.find(({ role }) => role === 'fabric')?.target.kind === 'ring';
}

/** Connects every stitch of the first `maxRowCount` rows of a section to the stitches that it is worked into. */
export function* buildStitchGraphInSteps(
  expansion: SectionExpansion,
  constructionType: ConstructionType,
  maxRowCount = Infinity,
): Task<StitchGraph> {
  const fabrics: Fabric[] = [];
  const structures = new PairCache<Stitches, Stitches, RowStructure>();
  let previousStitches: Stitches = [];
  let stitchCount = 0;
  let workedRowIndex = 0;
  for (const rowNumber of getRowNumbers(expansion.workedRows.slice(0, maxRowCount))) {
    if (stitchCount > MAX_STITCH_COUNT) break;
    const row = expansion.expandRow(workedRowIndex);
    const fabric = fabrics.at(-1);
    const previous = fabric?.rows.at(-1);
    if (!fabric || (previous && isWorkedIntoRing(row))) {
      fabrics.push(startFabric(row, { workedRowIndex, rowNumber }));
    } else if (!previous) {
      addFirstRow(fabric, row, { workedRowIndex, rowNumber }, 0);
    } else {
      const structure = structures.getOrCreate(row.stitches, previousStitches, () =>
        buildStructure(row, previous.structure),
      );
      const direction = row.isTurned === (previous.direction === 1) ? -1 : 1;
      fabric.rows.push({ workedRowIndex, rowNumber, direction, structure });
    }
    previousStitches = row.stitches;
    stitchCount += row.stitches.length;
    workedRowIndex++;
    yield;
  }
  return {
    isInRounds: constructionType !== 'flatRows',
    isComplete: workedRowIndex === expansion.workedRows.length,
    fabrics,
  };
}

export function buildStitchGraph(...parameters: Parameters<typeof buildStitchGraphInSteps>): StitchGraph {
  return completeTask(buildStitchGraphInSteps(...parameters));
}
