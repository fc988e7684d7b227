import type { Item } from '../assembly/buildModel';
import { IDENTITY_SYMMETRY, type Instance, resolveDirection } from '../assembly/instance';
import { sampleForm, sampleInstances } from '../assembly/sampleForm';
import { findMaximum } from '../math/lists';
import {
  chainWarps,
  getBox,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  orthogonalizeVector,
  rotateVector,
  scaleVector,
  type Vector,
  type Warp,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math/vector';

const SIGNED_AXES = [Y_AXIS, Z_AXIS, X_AXIS].flatMap((axis) => [axis, scaleVector(axis, -1)]);

/** Returns the smallest rotation that takes the unit vector `direction` to a coordinate axis. */
function createAxisAlignment(direction: Vector): Warp {
  const nearestAxis = findMaximum(SIGNED_AXES, (axis) => getDotProduct(axis, direction));
  const normal = getCrossProduct(direction, nearestAxis);
  return (position) => rotateVector(position, normalizeVector(normal), Math.asin(getLength(normal)));
}

function restsOnAttachedPiece({ root, instances }: Item): boolean {
  return findMaximum(instances, (instance) => -getBox(sampleInstances([instance])).minimum[1]).piece !== root;
}

/** Returns the rotation that removes the tilt and the turn of the main piece. */
function createPoseRemoval(item: Item): Warp {
  const { direction = 'up', facing } = item.root.definition;
  const axis = resolveDirection(direction, IDENTITY_SYMMETRY);
  // Legs hold a body that leans forwards or backwards, so that tilt is part of the item.
  const removeTilt = axis[0] === 0 && restsOnAttachedPiece(item) ? chainWarps() : createAxisAlignment(axis);
  if (!facing) return removeTilt;
  const front = removeTilt(orthogonalizeVector(resolveDirection(facing, IDENTITY_SYMMETRY), axis));
  return chainWarps(removeTilt, createAxisAlignment(front));
}

/** A form is sampled upright, so a tube that points forwards or backwards is laid along the z axis. */
function sampleStraightTube({ root: { definition, form } }: Item): Vector[] {
  const [, up, front] = resolveDirection(definition.direction ?? 'up', IDENTITY_SYMMETRY);
  const samples = sampleForm(form);
  return Math.abs(front) > Math.abs(up) ? samples.map(([x, y, z]) => [x, z, y]) : samples;
}

/** Returns points that span `instances` of `item`, without the pose that only its image has. */
export function sampleUnposedItem(item: Item, instances: readonly Instance[]): Vector[] {
  const { definition, form, shape } = item.root;
  const isPosed = definition.bend !== undefined || [definition.direction, definition.facing].some(Array.isArray);
  // The `direction` of flat fabric is no pose: it aligns the long axis.
  if (!isPosed || shape === 'flat') return sampleInstances(instances);
  // No seam holds the bend of a single tube, so it is measured straight.
  if (form.kind === 'tube' && instances.length === 1) return sampleStraightTube(item);
  return sampleInstances(instances).map(createPoseRemoval(item));
}
