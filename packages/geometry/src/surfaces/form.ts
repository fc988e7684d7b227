import type { Point } from '../math/point';
import { getCrossProduct, normalizeVector, subtractVectors, type Vector } from '../math/vector';
import type { Tube } from './createTube';
import type { TubeRound } from './layoutTube';
import type { Opening } from './measureRings';
import type { SheetRow, Surface } from './sheet';

/** One thickness of fabric in space. */
export interface Layer {
  listRows: () => readonly SheetRow[];
  surface: Surface;
}

/** A piece whose positions are given by turn and level, whether it is worked in rounds or sewn from flat fabric. */
export interface TubeForm extends Tube {
  kind: 'tube';
  layers: Layer[];
  /** Starts with the foundation. Empty for a tube that is sewn from flat fabric. */
  rounds: readonly TubeRound[];
  /** The turn in `rounds` that is turn 0 of `surface`. */
  frontTurn: number;
  opening: Opening | null;
}

export interface FlatForm {
  kind: 'flat';
  layers: Layer[];
  /** The front, centered on the origin and facing the viewer. */
  surface: Surface;
  rows: readonly SheetRow[];
  outline: readonly Point[];
}

/** The shape of a piece before it is placed. */
export type Form = TubeForm | FlatForm;

const NORMAL_STEP: Point = { x: 0.004, y: 0.15 };

/** Returns the unit normal, which points out of the right side unless `surface` is mirrored. */
export function getSurfaceNormal(surface: Surface, { x, y }: Point): Vector {
  const alongX = subtractVectors(surface({ x: x + NORMAL_STEP.x, y }), surface({ x: x - NORMAL_STEP.x, y }));
  const alongY = subtractVectors(surface({ x, y: y + NORMAL_STEP.y }), surface({ x, y: y - NORMAL_STEP.y }));
  return normalizeVector(getCrossProduct(alongX, alongY));
}
