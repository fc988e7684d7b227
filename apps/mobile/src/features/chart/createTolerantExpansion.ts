import { type ExpandedRow, PatternError, type SectionExpansion, type WorkedRow } from '@crochet/pattern';

/**
 * Calls `createExpansion` on first use, and treats a row past the engine's limits as unreadable, so that the user can
 * count it by hand. A repeated round of increases passes the stitch limit within a dozen rounds.
 */
export function createTolerantExpansion(
  workedRows: WorkedRow[],
  createExpansion: () => SectionExpansion,
): SectionExpansion {
  const unreadableRows = new Map<number, ExpandedRow>();
  let expansion: SectionExpansion | undefined;

  function expandRow(workedRowIndex: number): ExpandedRow {
    try {
      expansion ??= createExpansion();
      return expansion.expandRow(workedRowIndex);
    } catch (error) {
      const workedRow = workedRows[workedRowIndex];
      if (!(error instanceof PatternError) || !workedRow) {
        throw error;
      }
      const row = createUnreadableRow(workedRow);
      unreadableRows.set(workedRowIndex, row);
      return row;
    }
  }

  return { workedRows, expandRow: (index) => unreadableRows.get(index) ?? expandRow(index) };
}

export function createUnreadableRow(workedRow: WorkedRow): ExpandedRow {
  return {
    ...workedRow,
    sourceText: workedRow.row.text,
    isReadable: false,
    isTurned: false,
    producedCount: null,
    stitches: [],
    runs: [],
  };
}
