import type { PatternContent, PieceShape } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { countInstances } from '../assembly/countCopies';
import { sampleForm } from '../assembly/sampleForm';
import { getSum } from '../math/numbers';
import { MM_PER_CM } from '../math/units';
import { getBox } from '../math/vector';
import type { Form } from '../surfaces/form';
import { getExtent, getPolygonArea } from '../surfaces/outline';
import { getStitchSize } from './stitchSize';

const STUFFED_SHAPES: readonly PieceShape[] = ['stuffed', 'ring', 'pillow'];
/** Estimates. A toy is packed more firmly than a large item for the home. */
const GRAMS_PER_CUBIC_CM = { toy: 0.08, home: 0.05, cushion: 0.035 };
/** The fraction of its bounding box that a ball or a rectangular pillow fills. */
const BOX_FILL = 0.55;

/** Returns the volume of `form` in cubic stitch widths. */
function estimateVolume(form: Form): number {
  const volume = getBox(sampleForm(form)).size.reduce((product, size) => product * size, BOX_FILL);
  if (form.kind === 'tube' || volume === 0) return volume;
  const { width, height } = getExtent(form.outline);
  const outlineFill = Math.abs(getPolygonArea(form.outline)) / (width * height);
  return volume * outlineFill;
}

function getGramsPerCubicCm(shape: PieceShape, { category }: PatternContent): number {
  if (category !== 'home') return GRAMS_PER_CUBIC_CM.toy;
  return shape === 'pillow' ? GRAMS_PER_CUBIC_CM.cushion : GRAMS_PER_CUBIC_CM.home;
}

export function estimateStuffingGrams(content: PatternContent): number {
  const stitchWidthCm = getStitchSize(content).widthMm / MM_PER_CM;
  const stuffedPieces = buildPieces(content).shapedPieces.filter(({ shape }) => STUFFED_SHAPES.includes(shape));
  return getSum(
    stuffedPieces.map((piece) => {
      const volumeCubicCm = countInstances(piece, content) * estimateVolume(piece.form) * stitchWidthCm ** 3;
      return volumeCubicCm * getGramsPerCubicCm(piece.shape, content);
    }),
  );
}
