import { createSequence, getItem, getLastItem, getSum } from '@crochet/geometry/math';
import { flattenNodes, isStitchWork, type RowReference } from '@crochet/pattern';

import type { DraftRow, Piece, SourceRow } from '../piece';
import { getLeastCommonMultiple } from './quantities';
import { listTextures } from './shapingRound';

/** Consecutive rows with one instruction, of which there can be more or fewer. */
export interface RowRun {
  rows: SourceRow[];
  /** The length changes by multiples of this, so that the next row still follows the same row on the same side. */
  period: number;
  minLength: number;
  /** True when rows are added or removed in its middle, so that a position near either end keeps its distance. */
  keepsEnds?: boolean;
}

const MAX_MOTIF_RUN_LENGTH = 6;

function listReferencedNumbers({ rowNumbers, targets }: RowReference): number[] {
  return rowNumbers ?? targets.map(({ rowNumber }) => rowNumber);
}

function groupEqualRows(rows: readonly SourceRow[]): SourceRow[][] {
  const groups: SourceRow[][] = [];
  for (const row of rows) {
    const previous = groups.at(-1)?.at(-1);
    const followsStep = row.section.steps.some(({ afterRowId }) => afterRowId === previous?.stored.id);
    if (previous?.stored.text === row.stored.text && previous.section === row.section && !followsStep) {
      getLastItem(groups).push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

function createRun(rows: SourceRow[], isTurned: boolean): RowRun {
  const { stored, checked } = getItem(rows, 0);
  const referencedNumbers = checked.source.reference ? listReferencedNumbers(checked.source.reference) : [];
  const period = getLeastCommonMultiple([Math.max(1, referencedNumbers.length), isTurned ? 2 : 1]);
  const repeatsPrecedingRows = referencedNumbers.length > 1 && referencedNumbers.at(-1) === stored.index - 1;
  const isRemovable = repeatsPrecedingRows && getItem(rows, 0).syntax.nodes.every(({ kind }) => kind !== 'color');
  return { rows, period, minLength: rows.length % period || (isRemovable ? 0 : period) };
}

/** True for "[sc 12, inc] twice", which changes the count and draws nothing. */
function isPlainShaping({ syntax, checked }: SourceRow): boolean {
  const [repeat, secondNode] = syntax.nodes.filter(isStitchWork);
  const hasOnlyStitches = repeat?.kind === 'repeat' && repeat.children.every(({ kind }) => kind === 'stitch');
  return (
    hasOnlyStitches &&
    !secondNode &&
    listTextures([repeat]).length === 1 &&
    checked.producedCount !== checked.previousCount
  );
}

/** Returns the row whose stitches `row` works, unless they are all alike or it repeats several rows. */
function findDesignRow(row: SourceRow | undefined, { rows }: Piece): SourceRow | undefined {
  const targets = row?.checked.source.reference?.targets;
  const designRow = targets
    ? rows.find(({ checked }) => targets.length === 1 && checked.source === targets[0]?.row)
    : row;
  const stitchNodes = flattenNodes(designRow?.syntax.nodes ?? []).filter(({ kind }) => kind === 'stitch');
  return designRow && stitchNodes.length > 1 && !isPlainShaping(designRow) ? designRow : undefined;
}

/** True for a few equal rows within a larger design, such as the widest rows of a heart. */
function isPartOfMotif(group: readonly SourceRow[], rows: readonly SourceRow[], piece: Piece): boolean {
  const start = rows.indexOf(getItem(group, 0));
  const text = findDesignRow(group[0], piece)?.stored.text;
  const neighbors = [rows[start - 1], rows[start + group.length]].flatMap((row) => findDesignRow(row, piece) ?? []);
  return (
    text !== undefined && group.length <= MAX_MOTIF_RUN_LENGTH && neighbors.some(({ stored }) => stored.text !== text)
  );
}

/** Lists the runs among `rows`, except those within a motif or within a range that another row repeats. */
export function listRowRuns(piece: Piece, rows: readonly SourceRow[]): RowRun[] {
  const references = new Set(piece.rows.flatMap(({ checked }) => checked.source.reference ?? []));
  const repeatedNumbers = new Set(
    [...references]
      .map(listReferencedNumbers)
      .filter(({ length }) => length > 1)
      .flat(),
  );
  const isTurned =
    !piece.isInRounds ||
    rows.some(({ syntax }) => syntax.nodes.some((node) => node.kind === 'directive' && node.directive === 'turn'));
  const isFree = ({ stored }: SourceRow): boolean => stored.label === undefined && !repeatedNumbers.has(stored.index);
  const getGroupKey = (group: readonly SourceRow[]): string => `${group.length} ${getItem(group, 0).stored.text}`;
  const groups = groupEqualRows(rows).filter(({ length }) => length > 1);
  // A stripe that equals a fixed one stays equal to it.
  const fixedKeys = new Set(groups.filter((group) => !group.every(isFree)).map(getGroupKey));
  return groups
    .filter((group) => !fixedKeys.has(getGroupKey(group)) && !isPartOfMotif(group, rows, piece))
    .map((group) => createRun(group, isTurned));
}

/** Runs of equal length stay equal, so that stripes stay even. Longer runs make up for the rounding of shorter ones. */
function chooseRunLengths(runs: readonly RowRun[], addedCount: number): Map<RowRun, number> {
  const lengths = new Map<RowRun, number>();
  let remainingCount = getSum(runs.map(({ rows }) => rows.length));
  let remainingAddedCount = addedCount;
  for (const length of new Set(runs.map(({ rows }) => rows.length).sort((first, second) => first - second))) {
    const share = (remainingAddedCount * length) / remainingCount;
    for (const run of runs.filter(({ rows }) => rows.length === length)) {
      const newLength = Math.max(run.minLength, length + run.period * Math.round(share / run.period));
      lengths.set(run, newLength);
      remainingCount -= length;
      remainingAddedCount -= newLength - length;
    }
  }
  return lengths;
}

/** Returns the index of the original row that row `index` derives from, in a run that now has `length` rows. */
function getSourceIndex({ rows, keepsEnds }: RowRun, index: number, length: number): number {
  if (!keepsEnds) {
    return Math.round((index * (rows.length - 1)) / Math.max(1, length - 1));
  }
  const middleIndex = Math.floor(rows.length / 2);
  return index < length / 2 ? Math.min(index, middleIndex) : Math.max(index + rows.length - length, middleIndex);
}

/** Adds about `addedCount` rows to `runs`, or removes rows when it is negative. */
export function resizeRowRuns(drafts: readonly DraftRow[], runs: readonly RowRun[], addedCount: number): DraftRow[] {
  let resized = [...drafts];
  for (const [run, length] of chooseRunLengths(runs, addedCount)) {
    const { rows } = run;
    const start = resized.findIndex(({ source }) => source === rows[0]);
    const runDrafts = resized.slice(start, start + rows.length);
    const replacement = createSequence(length, (index) => ({
      ...getItem(runDrafts, getSourceIndex(run, index, length)),
      continuesRange: index > 0,
    }));
    resized = [...resized.slice(0, start), ...replacement, ...resized.slice(start + rows.length)];
  }
  return resized;
}
