import type { Position, RowAnchor } from '@crochet/contracts';
import { getRowNumbers } from '@crochet/geometry';
import {
  type ExpandedRow,
  listWorkedRows,
  type PatternContent,
  type RowRepeat,
  type Section,
  type SectionExpansion,
  type Step,
  type WorkedRow,
} from '@crochet/pattern';

import { createTolerantExpansion } from '../../chart/createTolerantExpansion';
import { getSectionExpander } from './getSectionExpander';
import { groupStepsByRow } from './groupStepsByRow';
import { createStepRepeat, expandWithStepRows, insertStepRows, listRowSteps } from './rowSteps';
import { formatSectionCopyName, type SectionCopyKey } from './sectionCopies';

/** An open-ended row repeat is unrolled to this many rows until the user ends it. */
export const OPEN_REPEAT_ROW_COUNT = 2_000;

export type RepeatRowCounts = Position['repeatRowCounts'];

/** Lists the repeats that the user ends, in working order. */
function listOpenEndedRepeats(section: Section): RowRepeat[] {
  const repeats = [...section.rowRepeats, ...listRowSteps(section).map(createStepRepeat)];
  return section.steps.flatMap(({ id }) =>
    repeats.filter(({ stepId, rowCount }) => stepId === id && rowCount === null),
  );
}

/** The rows and steps of one copy of a section, in working order. */
export class RowSequence {
  readonly key: SectionCopyKey;
  readonly sectionIndex: number;
  readonly name: string;
  readonly workedRows: readonly WorkedRow[];
  /** The number on the row counter for each of `workedRows`. */
  readonly rowNumbers: readonly number[];
  /** The first open-ended row repeat that the user has not ended. While there is one, the length is unknown. */
  readonly openRepeat: RowRepeat | undefined;
  /** Parses the section on first use, so that a list of projects parses nothing. */
  readonly expansion: SectionExpansion;
  private readonly stepsByRow: ReadonlyMap<number, Step[]>;
  private readonly openEndedRepeats: readonly RowRepeat[];
  private readonly openRepeatEndIndex: number;

  constructor(
    readonly pattern: PatternContent,
    readonly section: Section,
    copyIndex: number,
    readonly repeatRowCounts: RepeatRowCounts,
  ) {
    this.key = { sectionId: section.id, copyIndex };
    this.sectionIndex = pattern.sections.findIndex(({ id }) => id === section.id);
    this.name = formatSectionCopyName(section, this.sectionIndex, copyIndex);
    this.openEndedRepeats = listOpenEndedRepeats(section);
    this.openRepeat = this.openEndedRepeats.find(({ stepId }) => repeatRowCounts[stepId] === undefined);
    const openRepeatRowCounts = this.openRepeat
      ? { ...repeatRowCounts, [this.openRepeat.stepId]: OPEN_REPEAT_ROW_COUNT }
      : repeatRowCounts;
    const writtenRows = listWorkedRows(section, openRepeatRowCounts);
    const writtenExpansion = createTolerantExpansion(writtenRows, () =>
      getSectionExpander(pattern, section)(this.sectionIndex, { openRepeatRowCounts }),
    );
    this.expansion = expandWithStepRows(
      section,
      writtenExpansion,
      insertStepRows(section, writtenRows, openRepeatRowCounts),
    );
    this.workedRows = this.expansion.workedRows;
    this.rowNumbers = getRowNumbers(this.workedRows);
    this.stepsByRow = groupStepsByRow(section, this.workedRows);
    const openRepeatStartIndex = this.workedRows.findIndex(
      ({ repeatStepId }) => repeatStepId === this.openRepeat?.stepId,
    );
    this.openRepeatEndIndex = openRepeatStartIndex < 0 ? Infinity : openRepeatStartIndex + OPEN_REPEAT_ROW_COUNT;
  }

  /** Returns the steps that precede the row or, for `workedRows.length`, those that follow the last row. */
  getSteps(workedRowIndex: number): readonly Step[] {
    return this.stepsByRow.get(workedRowIndex) ?? [];
  }

  /** Returns `getSteps` of every index from 0 to `workedRowIndex`. */
  listStepsUpTo(workedRowIndex: number): Step[] {
    return [...this.stepsByRow].flatMap(([index, steps]) => (index <= workedRowIndex ? steps : []));
  }

  expandRow(workedRowIndex: number): ExpandedRow {
    return this.expansion.expandRow(workedRowIndex);
  }

  /** Returns the open-ended row repeat with `stepId`, whether or not the user has ended it. */
  findOpenEndedRepeat(stepId: string | null | undefined): RowRepeat | undefined {
    return this.openEndedRepeats.find((repeat) => repeat.stepId === stepId);
  }

  /** True for a row whose number is not known, because it follows `openRepeat`. */
  isAfterOpenRepeat(workedRowIndex: number): boolean {
    return workedRowIndex >= this.openRepeatEndIndex;
  }

  /** Locates `anchor` by its row id. If that row was removed, returns the next row by number, or else the last row. */
  findWorkedRowIndex(anchor: RowAnchor): number {
    const { rowId, repeatIndex, rowNumber } = anchor;
    const indexById = this.workedRows.findIndex((entry) => entry.row.id === rowId && entry.repeatIndex === repeatIndex);
    if (indexById >= 0) {
      // When an open-ended repeat is given other rows, its passes are renumbered, but the fabric keeps its length.
      const isRenumbered =
        this.rowNumbers[indexById] !== rowNumber && this.findOpenEndedRepeat(this.workedRows[indexById]?.repeatStepId);
      return isRenumbered ? this.findNearestPass(anchor) : indexById;
    }
    const indexByNumber = this.rowNumbers.findIndex((number) => number >= rowNumber);
    return indexByNumber >= 0 ? indexByNumber : Math.max(0, this.workedRows.length - 1);
  }

  private findNearestPass({ rowId, rowNumber }: RowAnchor): number {
    const distances = this.rowNumbers.map((number, index) =>
      this.workedRows[index]?.row.id === rowId ? Math.abs(number - rowNumber) : Infinity,
    );
    return distances.indexOf(Math.min(...distances));
  }
}
