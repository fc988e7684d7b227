import type { Category, PieceShape } from '@crochet/pattern';

import { getMeanStitchHeight, measureRow } from '../chart/layout/measureRow';
import { createPhysicalMetrics } from '../chart/layoutPhysicalFabric';
import type { Fabric } from '../graph/stitchGraph';
import { getItem, getLastItem } from '../math/lists';
import { FULL_TURN } from '../math/vector';
import type { Join, WorkedPiece } from './piece';

/** A round with less than this fraction of the stitches of a flat circle pulls the fabric into a cup. */
export const MIN_FLAT_FILL = 0.76;
/** The last round of a flat piece with more rounds than this can be an edging without increases. */
const MAX_UNEDGED_ROUND_COUNT = 4;

/** Returns, for each round, its length divided by the perimeter that it would have in a flat circle or oval. */
export function measureFlatFills({ start, foundation, rows }: Fabric, aspectRatio: number): number[] {
  const metrics = createPhysicalMetrics(aspectRatio);
  const spineLength = start === 'oval' ? foundation.structure.nodes.length - 1 : 0;
  let radius = 0;
  return rows.map(({ structure }) => {
    radius += getMeanStitchHeight(structure, metrics);
    return measureRow(structure, metrics).length / (FULL_TURN * radius + 2 * spineLength);
  });
}

function liesFlat(fabric: Fabric, aspectRatio: number): boolean {
  const nodeCounts = fabric.rows.map(({ structure }) => structure.nodes.length);
  const earlierNodeCount = nodeCounts.at(nodeCounts.length > MAX_UNEDGED_ROUND_COUNT ? -3 : -2) ?? 0;
  const growsToEnd = getLastItem(nodeCounts) > earlierNodeCount;
  return fabric.start !== 'line' && growsToEnd && getLastItem(measureFlatFills(fabric, aspectRatio)) >= MIN_FLAT_FILL;
}

/** Returns the stated shape of `piece`, or else the one that its stitches suggest. */
export function chooseShape(piece: WorkedPiece, category: Category | undefined, aspectRatio: number): PieceShape {
  const { definition, section, fabric, isInRounds } = piece;
  if (definition.shape) return definition.shape;
  if (!isInRounds || definition.motifs || liesFlat(fabric, aspectRatio)) return 'flat';
  const isToy = category ? category === 'amigurumi' : section.constructionType === 'spiral';
  return isToy && fabric.start !== 'line' ? 'stuffed' : 'soft';
}

/** Returns the stated part by which `piece` is attached, or else the usual one for its shape. */
export function chooseJoin({ definition, fabric }: WorkedPiece, shape: PieceShape): Join | null {
  const { attach } = definition;
  if (!attach) return null;
  if (attach.by) return attach.by;
  if (shape === 'coil') return 'edge';
  if (attach.worked) return 'start';
  if (shape === 'rolled') return 'face';
  if (shape !== 'flat' && shape !== 'pillow') return 'end';
  if (fabric.start !== 'line') return 'face';
  const widens = getLastItem(fabric.rows).structure.nodes.length > getItem(fabric.rows, 0).structure.nodes.length;
  return widens ? 'end' : 'start';
}
