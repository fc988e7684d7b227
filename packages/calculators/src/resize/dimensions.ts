import { estimateGauge, measureFinishedSize } from '@crochet/geometry';
import { findMaximum, getItem, roundSizeCm } from '@crochet/geometry/math';
import { buildPieces, type ShapedPiece } from '@crochet/geometry/model';
import {
  BASE_STITCH_IDS,
  type FinishedSize,
  flattenNodes,
  type Gauge,
  type PatternContent,
  STITCHES,
} from '@crochet/pattern';

import type { Piece, PieceResizer } from './piece';
import { getAspectRatio, isSeamedEndToEnd } from './pieces/planDependentPiece';
import { listRepeatSteps } from './rows/planLength';

/** The two measurements that the user can change. The width of a hat or a cowl is its circumference. */
export interface Dimensions {
  widthCm: number;
  /** `undefined` when the pattern leaves it to the user. */
  lengthCm: number | undefined;
}

export interface DimensionFields {
  width: 'widthCm' | 'circumferenceCm';
  length: 'lengthCm' | 'heightCm';
}

export interface Measurement extends Dimensions {
  fields: DimensionFields;
}

export function getMainPiece(content: PatternContent): ShapedPiece {
  return getItem(buildPieces(content).shapedPieces, 0);
}

/** True when the rows, not the stitches, set the width: a scarf that is worked lengthways, or a ribbed tube. */
export function isWorkedSideways(main: ShapedPiece): boolean {
  return main.shape === 'flat' ? getAspectRatio(main) > 1 : isSeamedEndToEnd(main);
}

/** Measures the assembled item. The shorter side of a flat piece is its `widthCm`, whichever way it is worked. */
export function measureAssembledItem(content: PatternContent, isSideways: boolean): Measurement {
  const { circumferenceCm, widthCm = 0, heightCm, lengthCm } = measureFinishedSize(content) ?? {};
  const length = heightCm === undefined ? 'lengthCm' : 'heightCm';
  if (circumferenceCm !== undefined) {
    return { widthCm: circumferenceCm, lengthCm: heightCm ?? lengthCm, fields: { width: 'circumferenceCm', length } };
  }
  const fields = { width: 'widthCm', length } as const;
  const isRotated = heightCm === undefined && isWorkedSideways(getMainPiece(content)) !== isSideways;
  return isRotated
    ? { widthCm: lengthCm ?? 0, lengthCm: widthCm, fields }
    : { widthCm, lengthCm: heightCm ?? lengthCm, fields };
}

/** Returns the pattern's gauge, or else the usual one for its yarn, hook and main stitch. */
export function getWorkingGauge(content: PatternContent, { rows }: Piece): Gauge {
  const baseIds = rows.flatMap(({ syntax }) =>
    flattenNodes(syntax.nodes).map((node) => node.kind === 'stitch' && node.stitch.baseId),
  );
  const mainId = findMaximum(BASE_STITCH_IDS, (id) => baseIds.filter((other) => other === id).length);
  return (
    content.gauge ?? {
      ...estimateGauge(content, mainId),
      stitchName: STITCHES[mainId].terms[content.termsStyle].abbreviation,
    }
  );
}

/** Measures a pattern without assembly data from its counts. */
export function measureByGauge(
  piece: Piece,
  { stitchCount, rowCount }: PieceResizer,
  { stitches, rows, sizeCm }: Gauge,
): Measurement {
  const openRepeat = listRepeatSteps(piece).findLast(({ repeat }) => repeat.rowCount === null)?.repeat;
  return {
    widthCm: (stitchCount * sizeCm) / stitches,
    lengthCm: openRepeat ? openRepeat.untilLengthCm : (rowCount * sizeCm) / rows,
    fields: piece.isInRounds
      ? { width: 'circumferenceCm', length: 'heightCm' }
      : { width: 'widthCm', length: 'lengthCm' },
  };
}

export function toFinishedSize({ widthCm, lengthCm, fields }: Measurement): FinishedSize {
  return { [fields.width]: roundSizeCm(widthCm), [fields.length]: lengthCm && roundSizeCm(lengthCm) };
}
