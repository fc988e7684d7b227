import type { PhysicalStitch } from '../chart/layoutPhysicalFabric';
import { addScaled, getDirection, type Point } from '../math/point';
import type { Vector } from '../math/vector';

/**
 * A row in the two-dimensional coordinates of its fabric. For flat fabric both are in stitch widths. For a tube, x is
 * in turns and y is the level: the distance from the start, over the fabric, in stitch widths.
 */
export interface SheetRow {
  /** `null` for a foundation chain. */
  rowNumber: number | null;
  isReversed: boolean;
  stitches: readonly PhysicalStitch[];
}

/** Maps fabric coordinates to space. */
export type Surface = (point: Point) => Vector;

/** Flat fabric. */
export interface Sheet {
  /** The rows that a location can refer to. */
  rows: readonly SheetRow[];
  /** Every row, with those of motif copies and borders. Only drawing needs them, so they are built on demand. */
  listDrawnRows: () => readonly SheetRow[];
  /** Anticlockwise. */
  outline: readonly Point[];
}

/** Moves a row of flat fabric by the rigid motion `mapPoint`. */
export function transformRow(row: SheetRow, mapPoint: (point: Point) => Point): SheetRow {
  const stitches = row.stitches.map((stitch) => {
    const top = mapPoint(stitch.top);
    const direction = getDirection(top, mapPoint(addScaled(stitch.top, stitch.direction, 1)));
    return { ...stitch, top, direction, base: mapPoint(stitch.base), legBases: stitch.legBases.map(mapPoint) };
  });
  return { ...row, stitches };
}

export function transformSheet(sheet: Sheet, mapPoint: (point: Point) => Point): Sheet {
  return {
    rows: sheet.rows.map((row) => transformRow(row, mapPoint)),
    listDrawnRows: () => sheet.listDrawnRows().map((row) => transformRow(row, mapPoint)),
    outline: sheet.outline.map(mapPoint),
  };
}
