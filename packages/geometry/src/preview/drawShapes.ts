import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { AssemblyError } from '../assembly/AssemblyError';
import { buildModel, type Item } from '../assembly/buildModel';
import { listWorkedPieces } from '../assembly/listWorkedPieces';
import { getSum } from '../math/numbers';
import { measureItem } from '../measurement/measureSize';
import { drawItem } from './drawItem';
import { DRAWING_SCALE, type ShapePath } from './StrokeBatches';

export interface ShapeDrawing {
  /** The name of the piece; empty for the only item of a pattern. */
  name: string;
  copyCount: number;
  /** `null` when the pattern leaves the number of rows to the user. */
  size: FinishedSize | null;
  /** The SVG `viewBox` that contains `paths`. */
  viewBox: string;
  paths: ShapePath[];
}

/** Laying out more stitches than this would block a phone for over a second. */
const MAX_STITCH_COUNT = 40_000;
const EDGE_PLACEMENT = /\bevenly (?:spaced )?(?:along|around)\b/i;

/** The shape of a piece is unknown when one of its rows can be neither read nor counted from its total. */
function isReadable({ root: { fabric, section } }: Item): boolean {
  return fabric.rows.every(
    ({ structure, rowNumber }) =>
      structure.nodes[0]?.stitch !== null ||
      section.rows.some(({ index, expectedStitches }) => index === rowNumber && expectedStitches),
  );
}

/** A border takes its shape from an earlier piece, which only assembly data names. */
function isLooseBorder({ root: { section } }: Item, index: number): boolean {
  return index > 0 && EDGE_PLACEMENT.test(section.rows[0]?.text ?? '');
}

function drawModel(content: PatternContent): ShapeDrawing[] {
  const { items, getHex } = buildModel(content);
  const drawableItems = items.filter((item, index) => isReadable(item) && !isLooseBorder(item, index));
  return drawableItems.map((item) => {
    const { name, rowRepeats } = item.root.section;
    const { paths, box } = drawItem(item, getHex, content.assembly?.view?.azimuth ?? 0);
    const margin = Math.max(...paths.map(({ strokeWidth }) => strokeWidth)) / 2 / DRAWING_SCALE;
    const bounds = [
      box.minimum[0] - margin,
      -box.maximum[1] - margin,
      box.size[0] + 2 * margin,
      box.size[1] + 2 * margin,
    ];
    return {
      name: items.length > 1 ? name : '',
      copyCount: item.copyCount,
      size: rowRepeats.some(({ rowCount }) => rowCount === null) ? null : measureItem(item, content),
      viewBox: bounds.map((value) => Math.round(value * DRAWING_SCALE)).join(' '),
      paths,
    };
  });
}

/**
 * Draws what `content` makes: the whole where its assembly data still fits its sections, and otherwise each piece.
 *
 * @throws {PatternError} When the pattern exceeds an input limit.
 */
export function drawShapes(content: PatternContent): ShapeDrawing[] {
  const rows = listWorkedPieces(content).flatMap(({ fabric }) => fabric.rows);
  if (getSum(rows.map(({ structure }) => structure.nodes.length)) > MAX_STITCH_COUNT) return [];
  try {
    return drawModel(content);
  } catch (error) {
    if (error instanceof AssemblyError) return drawModel({ ...content, assembly: undefined });
    throw error;
  }
}
