import type { MotifLayout, MotifVariant } from '@crochet/pattern';

import { createSequence, findMaximum, getCyclicItem, getItem } from '../math/lists';
import { getMean } from '../math/numbers';
import { addScaled, getDistance, ORIGIN, type Point, rotatePoint } from '../math/point';
import { FULL_TURN } from '../math/vector';
import { getExtent } from './outline';
import { type Sheet, type SheetRow, transformRow, transformSheet } from './sheet';

export interface MotifCell {
  /** From the top. */
  rowIndex: number;
  columnIndex: number;
  variantIndex: number;
}

/** The width of the seam between two motifs. */
const SEAM_WIDTH = 0.15;
const ANGLE_SAMPLE_COUNT = 30;

export function listVariants({ variants = [{}] }: MotifLayout): MotifVariant[] {
  return variants;
}

/** Lists the motifs row by row. Every second row of hexagons has one fewer, and sits between its neighbors. */
export function listMotifCells(layout: MotifLayout): MotifCell[] {
  const { grid, rows, columns, tile } = layout;
  return createSequence(rows, (rowIndex) =>
    createSequence(grid === 'hexagon' ? columns - (rowIndex % 2) : columns, (columnIndex) => ({
      rowIndex,
      columnIndex,
      variantIndex: tile
        ? getCyclicItem(getCyclicItem(tile, rowIndex), columnIndex) - 1
        : (rowIndex + columnIndex) % listVariants(layout).length,
    })),
  ).flat();
}

/** Centers a motif and rotates it until two of its sides are vertical, which is when it is narrowest. */
function alignMotif(motif: Sheet, sideCount: number): Sheet {
  const angles = createSequence(ANGLE_SAMPLE_COUNT, (index) => (FULL_TURN * index) / sideCount / ANGLE_SAMPLE_COUNT);
  const rotateOutline = (angle: number): Point[] => motif.outline.map((point) => rotatePoint(point, angle));
  const angle = findMaximum(angles, (candidate) => -Math.round(2 * getExtent(rotateOutline(candidate)).width));
  const { center } = getExtent(rotateOutline(angle));
  return transformSheet(motif, (point) => addScaled(rotatePoint(point, angle), center, -1));
}

/** Returns the outline of the cells at `centers`: the sides that no two cells share, joined end to end. */
function traceCells(centers: readonly Point[], pitch: number, sideCount: number): Point[] {
  const cornerDistance = pitch / 2 / Math.cos(Math.PI / sideCount);
  const getOffset = (halfSteps: number, distance: number): Point =>
    rotatePoint({ x: distance, y: 0 }, (-Math.PI * halfSteps) / sideCount);
  // Centers are compared on a grid of quarter pitches, which absorbs floating-point error.
  const getKey = ({ x, y }: Point): string => `${Math.round((4 * x) / pitch)},${Math.round((4 * y) / pitch + 0.01)}`;
  const centerKeys = new Set(centers.map(getKey));
  const sides = centers.flatMap((center) =>
    createSequence(sideCount, (index) => index)
      .filter((index) => !centerKeys.has(getKey(addScaled(center, getOffset(2 * index, pitch), 1))))
      .map((index) => ({
        start: addScaled(center, getOffset(2 * index - 1, cornerDistance), 1),
        end: addScaled(center, getOffset(2 * index + 1, cornerDistance), 1),
      })),
  );
  let position = getItem(sides, 0).start;
  return sides.map(() => {
    const side = findMaximum(sides, ({ start }) => -getDistance(start, position));
    position = side.end;
    return side.start;
  });
}

/** Joins copies of `motifs`, which holds one sheet for each variant of `layout`, into one sheet. */
export function joinMotifs(layout: MotifLayout, motifs: readonly Sheet[]): Sheet {
  const isHexagonal = layout.grid === 'hexagon';
  const sideCount = isHexagonal ? 6 : 4;
  const aligned = motifs.map((motif) => alignMotif(motif, sideCount));
  const pitch = getMean(aligned.map(({ outline }) => getExtent(outline).width)) + SEAM_WIDTH;
  const rowPitch = isHexagonal ? (pitch * Math.sqrt(3)) / 2 : pitch;
  // Blocking makes a motif in rows square, even when its rows and stitches do not quite agree.
  const getHeightScale = ({ outline }: Sheet): number =>
    isHexagonal ? 1 : (pitch - SEAM_WIDTH) / getExtent(outline).height;
  const cells = listMotifCells(layout);
  const centers = cells.map(({ rowIndex, columnIndex }) => ({
    x: (columnIndex + (isHexagonal ? (rowIndex % 2) / 2 : 0)) * pitch,
    y: -rowIndex * rowPitch,
  }));

  const placeMotif = ({ variantIndex }: MotifCell, index: number): SheetRow[] => {
    const motif = getItem(aligned, variantIndex);
    const angle = ((getItem(listVariants(layout), variantIndex).quarterTurns ?? 0) * Math.PI) / 2;
    const heightScale = getHeightScale(motif);
    const mapPoint = ({ x, y }: Point): Point =>
      addScaled(centers[index] ?? ORIGIN, rotatePoint({ x, y: y * heightScale }, angle), 1);
    return motif.listDrawnRows().map((row) => transformRow(row, mapPoint));
  };
  return { rows: [], listDrawnRows: () => cells.flatMap(placeMotif), outline: traceCells(centers, pitch, sideCount) };
}
