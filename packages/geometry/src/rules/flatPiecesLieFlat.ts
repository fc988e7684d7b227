import { buildPieces } from '../assembly/buildPieces';
import { measureFlatFills, MIN_FLAT_FILL } from '../assembly/chooseShape';
import { getStitchSize } from '../measurement/stitchSize';
import type { ContentRule } from './contentRule';

/** A square has 4/π times the perimeter of its circle, and fans take more still. */
const MAX_SOLID_FILL = 1.75;

/** Rounds that are used as flat fabric neither cup nor ruffle. Blocking corrects a single round, but not two. */
export const checkFlatPiecesLieFlat: ContentRule = (content) =>
  buildPieces(content).shapedPieces.flatMap(({ definition, fabric, isInRounds, sheet }) => {
    if (!sheet || !isInRounds) return [];
    const deviations = measureFlatFills(fabric, getStitchSize(content).aspectRatio).map((fill, index) => {
      if (fill < MIN_FLAT_FILL) return 'few';
      const isSolid = fabric.rows[index]?.structure.nodes.every(({ kind }) => kind !== 'chain');
      return isSolid && fill > MAX_SOLID_FILL ? 'many' : null;
    });
    const roundIndex = deviations.findIndex(
      (deviation, index) => index > 1 && deviation !== null && deviation === deviations[index - 1],
    );
    const deviation = deviations[roundIndex];
    const rowIndex = fabric.rows[roundIndex]?.rowNumber ?? undefined;
    return deviation
      ? { sectionName: definition.name, rowIndex, message: `has too ${deviation} stitches to lie flat` }
      : [];
  });
