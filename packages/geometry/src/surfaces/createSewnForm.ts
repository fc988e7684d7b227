import type { AssemblyPiece } from '@crochet/pattern';

import { getClampedItem } from '../math/lists';
import { getMean } from '../math/numbers';
import { FULL_TURN, ZERO } from '../math/vector';
import { createFlap } from './createFlap';
import { createTube, type Tube, type TubeOptions } from './createTube';
import type { TubeForm } from './form';
import { getExtent } from './outline';
import type { Sheet, Surface } from './sheet';

const BAG_DEPTH = 0.18;

function createCylinder(perimeter: number, length: number, options: TubeOptions): Tube {
  const ring = { radius: perimeter / FULL_TURN, spine: 0, squareness: 0, center: ZERO, isCrease: false };
  return createTube(
    [0, length].map((level) => ({ ...ring, level })),
    options,
  );
}

function toForm(tube: Tube, sheet: Sheet, surfaces: Surface[]): TubeForm {
  const layers = surfaces.map((surface) => ({ listRows: sheet.listDrawnRows, surface }));
  return { kind: 'tube', ...tube, layers, rounds: [], frontTurn: 0, opening: null };
}

/** Sews the first row of a rectangle to its last (`ends`), or one side edge to the other. */
export function createSeamedTube(sheet: Sheet, seam: AssemblyPiece['seam'], options: TubeOptions): TubeForm {
  const { width, height, center } = getExtent(sheet.outline);
  if (seam === 'sides') {
    const tube = createCylinder(width, height, options);
    return toForm(tube, sheet, [
      ({ x, y }) => tube.surface({ x: (x - center.x) / width, y: y - center.y + height / 2 }),
    ]);
  }
  const tube = createCylinder(height, width, options);
  return toForm(tube, sheet, [({ x, y }) => tube.surface({ x: (center.y - y) / height, y: x - center.x + width / 2 })]);
}

/** Sews two rectangles together along their sides and their bottom. */
export function createPouch(sheet: Sheet, options: TubeOptions): TubeForm {
  const { width, height, center } = getExtent(sheet.outline);
  const tube = createCylinder(2 * width, height, { ...options, depth: options.depth ?? BAG_DEPTH, closeStart: 'seam' });
  const createPanel =
    (centerTurn: number): Surface =>
    ({ x, y }) =>
      tube.surface({ x: centerTurn + (x - center.x) / (2 * width), y: y - center.y + height / 2 });
  return toForm(tube, sheet, [createPanel(0), createPanel(0.5)]);
}

/** Folds the first row of a rectangle up to form the front. The last `flapRowCount` rows fold down over it. */
export function createFoldedBag(sheet: Sheet, flapRowCount: number, options: TubeOptions): TubeForm {
  const { width, height, center } = getExtent(sheet.outline);
  const startY = center.y - height / 2;
  const lastBackRow =
    flapRowCount > 0 && sheet.rows.length > 0 && getClampedItem(sheet.rows, sheet.rows.length - flapRowCount - 1);
  const bagHeight = (lastBackRow ? getMean(lastBackRow.stitches.map(({ top }) => top.y)) - startY : height) / 2;
  const tube = createCylinder(2 * width, bagHeight, {
    ...options,
    depth: options.depth ?? BAG_DEPTH,
    closeStart: 'seam',
  });
  const flap = createFlap(tube);
  const surface: Surface = ({ x, y }) => {
    const turn = (center.x - x) / (2 * width);
    const distanceFromFold = y - startY - bagHeight;
    if (distanceFromFold < 0) return tube.surface({ x: turn, y: -distanceFromFold });
    if (lastBackRow && distanceFromFold > bagHeight) return flap({ x: turn, y: distanceFromFold - bagHeight });
    return tube.surface({ x: 0.5 - turn, y: distanceFromFold });
  };
  return toForm(tube, sheet, [surface]);
}
