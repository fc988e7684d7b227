import { buildPieces } from '../assembly/buildPieces';
import { getItem, getLastItem } from '../math/lists';
import type { ContentRule } from './contentRule';

const FOUNDATION_CHAIN = /\bch (\d+)/i;
/** A piece whose first and last rows differ by more than this factor is shaped, and has no multiple. */
const MAX_STRAIGHT_RATIO = 1.5;

/** A pattern whose main piece is a flat rectangle states the multiple of its foundation chain, and keeps to it. */
export const checkStitchMultipleIsStated: ContentRule = (content) => {
  const [piece] = buildPieces(content).shapedPieces;
  if (!piece || piece.isInRounds || piece.definition.motifs || piece.fabric.start !== 'line') return [];
  const { section, fabric } = piece;
  const middleRow = getItem(fabric.rows, Math.floor(fabric.rows.length / 2));
  const widths = [getItem(fabric.rows, 0), middleRow, getLastItem(fabric.rows)].map(
    ({ structure }) => structure.nodes.length,
  );
  if (Math.max(...widths) > MAX_STRAIGHT_RATIO * Math.min(...widths)) return [];
  if (!content.stitchMultiple) {
    return [
      { sectionName: section.name, message: 'is a flat rectangle, so the pattern must state its stitchMultiple' },
    ];
  }

  const { multiple, offset } = content.stitchMultiple;
  const openingText = section.steps
    .filter(({ afterRowId }) => afterRowId === null)
    .map(({ text }) => text)
    .join(' ');
  const chainCount = FOUNDATION_CHAIN.exec(openingText)?.[1];
  if (chainCount === undefined || (Number(chainCount) - offset) % multiple === 0) return [];
  return [
    {
      sectionName: section.name,
      message: `starts with ${chainCount} chains, which is not a multiple of ${multiple} plus ${offset}`,
    },
  ];
};
