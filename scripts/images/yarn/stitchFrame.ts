import {
  addScaled,
  clamp,
  getCentroid,
  getDotProduct,
  getSeparation,
  getSum,
  getUnitVector,
  interpolatePoints,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@crochet/geometry/math';
import { getSurfaceNormal, type PhysicalStitch, type SheetRow, type Surface } from '@crochet/geometry/model';

/** The position of one stitch in space. */
export interface StitchFrame {
  stitch: PhysicalStitch;
  base: Vector;
  middle: Vector;
  top: Vector;
  /** For a decrease, the offset of each leg from `base`. */
  legOffsets: Vector[];
  /** The unit direction of work. */
  across: Vector;
  width: number;
  /** It points out of either side of the fabric, unless `isOneSided`. */
  normal: Vector;
  isOneSided: boolean;
  isReversed: boolean;
  /** True when it has no chain space near it, so that nothing shows through. */
  isDense: boolean;
  /** True when it shares its base with a neighbor. */
  isFanned: boolean;
}

const WIDTH_RANGE = { minimum: 0.6, maximum: 1.5 };

function haveSameBase(first: PhysicalStitch, second: PhysicalStitch | undefined): boolean {
  if (!second || second.kind === 'chain') return false;
  const getGap = (end: 'base' | 'top'): number =>
    Math.hypot(first[end].x - second[end].x, first[end].y - second[end].y);
  return getGap('base') < 0.5 * getGap('top');
}

export function listStitchFrames(rows: readonly SheetRow[], surface: Surface): StitchFrame[] {
  return rows.flatMap(({ stitches, isReversed }) =>
    stitches.map((stitch, index) => {
      const middlePoint = interpolatePoints(stitch.base, stitch.top, 0.5);
      const start = surface(addScaled(stitch.top, stitch.direction, -stitch.width / 2));
      const end = surface(addScaled(stitch.top, stitch.direction, Math.max(0.01, stitch.width / 2)));
      return {
        stitch,
        base: surface(stitch.base),
        middle: surface(middlePoint),
        top: surface(stitch.top),
        legOffsets: stitch.legBases.map((legBase) => subtractVectors(surface(legBase), surface(stitch.base))),
        across: getUnitVector(start, end),
        width: clamp(getSeparation(start, end), WIDTH_RANGE.minimum, WIDTH_RANGE.maximum),
        normal: getSurfaceNormal(surface, middlePoint),
        isOneSided: false,
        isReversed,
        isDense:
          stitch.kind !== 'chain' &&
          (stitch.stitch?.height === 1 || [-2, -1, 1, 2].every((offset) => stitches[index + offset]?.kind !== 'chain')),
        isFanned: haveSameBase(stitch, stitches[index - 1]) || haveSameBase(stitch, stitches[index + 1]),
      };
    }),
  );
}

/** Turns the normals of a closed piece outwards, whether or not its surface is mirrored. */
export function orientOutwards(frames: readonly StitchFrame[]): StitchFrame[] {
  const center = getCentroid(frames.map(({ middle }) => middle));
  const sign =
    getSum(frames.map(({ middle, normal }) => getDotProduct(normal, subtractVectors(middle, center)))) < 0 ? -1 : 1;
  return frames.map((frame) => ({ ...frame, normal: scaleVector(frame.normal, sign), isOneSided: true }));
}
