import { layoutPhysicalFabric, type PhysicalStitch } from '../chart/layoutPhysicalFabric';
import type { Fabric } from '../graph/stitchGraph';
import { getItem, getLastItem } from '../math/lists';
import { addScaled, type Point } from '../math/point';
import { isStar, layoutStar } from './layoutStar';
import { memoizeLayout } from './memoizeLayout';
import { orientAnticlockwise } from './outline';
import type { Sheet, SheetRow } from './sheet';

/** Returns the stitches in the working order of the first row. */
function alignStitches({ stitches, isReversed }: SheetRow): readonly PhysicalStitch[] {
  return isReversed ? [...stitches].reverse() : stitches;
}

function getRowEnd({ stitches, isReversed }: SheetRow, isStartSide: boolean): Point {
  const isFirst = isStartSide !== isReversed;
  const { top, direction } = isFirst ? getItem(stitches, 0) : getLastItem(stitches);
  return addScaled(top, direction, isFirst ? -0.5 : 0.5);
}

function traceRows(rows: readonly SheetRow[]): Point[] {
  const bottom = alignStitches(getItem(rows, 0)).filter(({ kind }) => kind !== 'chain');
  return [
    ...bottom.map(({ base }) => base).reverse(),
    ...rows.map((row) => getRowEnd(row, true)),
    ...alignStitches(getLastItem(rows)).map(({ top }) => top),
    ...rows.map((row) => getRowEnd(row, false)).reverse(),
  ];
}

function layoutSheetRows(fabric: Fabric, isInRounds: boolean, aspectRatio: number): SheetRow[] {
  const rowNumbers = new Map(fabric.rows.map(({ workedRowIndex, rowNumber }) => [workedRowIndex, rowNumber]));
  return layoutPhysicalFabric(fabric, isInRounds, aspectRatio)
    .filter(({ stitches }) => stitches.length > 0)
    .map(({ workedRowIndex, isFoundation, isReversed, stitches }) => ({
      rowNumber: isFoundation ? null : (rowNumbers.get(workedRowIndex) ?? null),
      isReversed,
      stitches,
    }));
}

const layoutFlatRows = memoizeLayout((fabric, aspectRatio) => layoutSheetRows(fabric, false, aspectRatio));
const layoutFlatRounds = memoizeLayout((fabric, aspectRatio) =>
  isStar(fabric) ? layoutStar(fabric, aspectRatio) : layoutSheetRows(fabric, true, aspectRatio),
);

/** Lays out rows, or rounds that lie flat. */
export function createFlatSheet(fabric: Fabric, isInRounds: boolean, aspectRatio: number): Sheet {
  const drawnRows = (isInRounds ? layoutFlatRounds : layoutFlatRows)(fabric, aspectRatio);
  const rows = drawnRows.filter(({ rowNumber }) => rowNumber !== null);
  const isClosed = isInRounds || fabric.start === 'oval';
  const outline = isClosed ? getLastItem(rows).stitches.map(({ top }) => top) : traceRows(rows);
  return { rows, listDrawnRows: () => drawnRows, outline: orientAnticlockwise(outline) };
}
