import { buildPieces } from '../assembly/buildPieces';
import type { ShapedPiece, WorkedPiece } from '../assembly/piece';
import { isUncountedTurningChain } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import type { ContentRule, RuleViolation } from './contentRule';

/** Stitches for each stitch width of an edge. Fewer pucker it, and more make it wavy. */
const EDGE_DENSITY = { minimum: 0.85, maximum: 1.15 };
/** A thumb also takes the chains that bridge its opening and a stitch in each corner. */
const MAX_EXTRA_OPENING_COUNT = 7;
/** One further stitch for each corner. */
const CORNER_ALLOWANCE = 4;

function checkFirstRow({ definition, fabric }: WorkedPiece, minCount: number, maxCount: number): RuleViolation[] {
  const { structure, rowNumber } = getItem(fabric.rows, 0);
  const count = structure.nodes.filter((node) => !isUncountedTurningChain(node)).length;
  if (count >= minCount && count <= maxCount) return [];
  const message = `works ${count} stitches along an edge that takes ${Math.ceil(minCount)} to ${Math.floor(maxCount)}, ideally ${Math.round((minCount + maxCount) / 2)}`;
  return [{ sectionName: definition.name, rowIndex: rowNumber ?? undefined, message }];
}

function checkEdge(piece: WorkedPiece, length: number): RuleViolation[] {
  return checkFirstRow(piece, EDGE_DENSITY.minimum * length, EDGE_DENSITY.maximum * length + CORNER_ALLOWANCE);
}

function checkWorkedRounds(piece: ShapedPiece): RuleViolation[] {
  const { worked, at = 'end' } = piece.definition.attach ?? {};
  const form = piece.parent?.form;
  if (!worked || !piece.isInRounds || piece.fabric.start === 'ring' || form?.kind !== 'tube') return [];
  if (at === 'start' || at === 'end') return checkEdge(piece, form.getPerimeterAt(at === 'start' ? 0 : form.length));
  if (at !== 'opening' || !form.opening) return [];
  return checkFirstRow(piece, form.opening.stitchCount, form.opening.stitchCount + MAX_EXTRA_OPENING_COUNT);
}

/** The stitches that are worked evenly along an edge or around an opening suit its length. */
export const checkEdgeCountsFit: ContentRule = (content) =>
  buildPieces(content).shapedPieces.flatMap((piece) => [
    ...piece.borders.flatMap((border) => checkEdge(border.piece, getItem(border.edgeLengths, 0))),
    ...checkWorkedRounds(piece),
  ]);
