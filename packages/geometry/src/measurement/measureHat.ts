import type { Item } from '../assembly/buildModel';
import type { Instance } from '../assembly/instance';
import type { ShapedPiece } from '../assembly/piece';
import { sampleInstances } from '../assembly/sampleForm';
import { getSum } from '../math/numbers';
import { MM_PER_CM } from '../math/units';
import { getBox } from '../math/vector';
import type { TubeForm } from '../surfaces/form';

export interface HatMeasurement {
  /** Over the fabric from the crown to the lower edge, without a brim, ear flaps or a folded cuff. In stitch widths. */
  depth: number;
  /** False for a headband. */
  hasCrown: boolean;
  /** True when a brim, a peak or ear flaps extend beyond `depth`. */
  hasExtension: boolean;
}

/** Final rounds whose perimeter exceeds the band's by this factor are a brim. */
const MIN_BRIM_SCALE = 1.06;

function getBrimLength({ rounds, length }: TubeForm, bandPerimeter: number): number {
  const lastBandRound = rounds.findLast(({ perimeter }) => perimeter < MIN_BRIM_SCALE * bandPerimeter);
  return lastBandRound && lastBandRound !== rounds.at(-1) ? length - lastBandRound.level : 0;
}

function hasClosedEnd({ closeEnd, definition, sheet, fabric }: ShapedPiece): boolean {
  return Boolean(closeEnd ?? definition.closeStart) || (!sheet && fabric.start !== 'line');
}

function getHeight(instances: readonly Instance[]): number {
  return getBox(sampleInstances(instances)).size[1];
}

/** Returns the height that flat pieces, such as points, add to the band that they are crocheted onto. */
function getPointHeight(instances: readonly Instance[]): number {
  return getHeight(instances) - getHeight(instances.filter(({ piece }) => piece.form.kind === 'tube'));
}

/** Measures the main piece and the pieces that are crocheted onto it. Their pose does not affect the result. */
export function measureHat({ root, instances }: Item, bandPerimeter: number, stitchWidthMm: number): HatMeasurement {
  const pieces = [...new Set(instances.map(({ piece }) => piece))].filter(
    (piece) => piece === root || piece.definition.attach?.worked,
  );
  const tubes = pieces.flatMap((piece) => (piece.form.kind === 'tube' ? { ...piece, form: piece.form } : []));
  const brimLength = getSum(tubes.map(({ form }) => getBrimLength(form, bandPerimeter)));
  const cuffLength = (MM_PER_CM * getSum(tubes.map(({ definition }) => definition.cuffCm ?? 0))) / stitchWidthMm;
  const hasCrown = tubes.some(hasClosedEnd);
  const pointHeight = hasCrown ? 0 : getPointHeight(instances.filter(({ piece }) => pieces.includes(piece)));
  return {
    depth: getSum(tubes.map(({ form }) => form.length)) - brimLength - cuffLength + pointHeight,
    hasCrown,
    hasExtension: brimLength > 0 || tubes.length < pieces.length,
  };
}
