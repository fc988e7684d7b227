import type { Item } from '../assembly/buildModel';
import { listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';

/** In stitch widths. A length is `undefined` when its tip is open, as on a fingerless mitt. */
export interface GloveMeasurement {
  /** From the thumb opening to the tip of the mitten, or of its longest finger. */
  fingerLength?: number;
  thumbLength?: number;
}

function isThumb({ definition }: ShapedPiece): boolean {
  return listLocations(definition.attach?.at).some(({ landmark }) => landmark === 'opening');
}

function getMaxLength(pieces: readonly ShapedPiece[]): number | undefined {
  const lengths = pieces.flatMap(({ form }) => (form.kind === 'tube' ? form.length : []));
  return lengths.length > 0 ? Math.max(...lengths) : undefined;
}

/** Measures a mitten or a glove that is worked in rounds with a thumb opening. */
export function measureGlove({ root, instances }: Item): GloveMeasurement {
  const { form, fabric, closeEnd } = root;
  if (form.kind !== 'tube' || !form.opening) return {};
  const closedPieces = instances
    .map(({ piece }) => piece)
    .filter((piece) => piece.definition.attach?.worked && piece.closeEnd);
  const thumbLength = getMaxLength(closedPieces.filter(isThumb));
  const startsAtTip = fabric.start !== 'line';
  if (startsAtTip) return { thumbLength, fingerLength: form.opening.level };
  const separateFingerLength = closeEnd ? 0 : getMaxLength(closedPieces.filter((piece) => !isThumb(piece)));
  if (separateFingerLength === undefined) return { thumbLength };
  return { thumbLength, fingerLength: form.length - form.opening.level + separateFingerLength };
}
