import { addVectors, getSeparation, getUnitVector, mixVectors } from '../math/vector';
import { FOLD_SPACING, LAYER_SPACING, type Tube } from './createTube';
import type { Surface } from './sheet';

/**
 * Returns a surface that leaves the back of the end of `tube`, arches over the opening and lies on the front.
 * Its x is the turn on the front, and its y is the distance from the back edge.
 */
export function createFlap({ surface, length }: Pick<Tube, 'surface' | 'length'>): Surface {
  const [centerBack, centerFront] = [surface({ x: 0.5, y: length }), surface({ x: 0, y: length })];
  const forward = getUnitVector(centerBack, centerFront);
  const startCenter = mixVectors(surface({ x: 0, y: 0 }), surface({ x: 0.5, y: 0 }), 0.5);
  const upward = getUnitVector(startCenter, mixVectors(centerBack, centerFront, 0.5));
  const archRadius = (getSeparation(centerBack, centerFront) + LAYER_SPACING) / 2;
  const archLength = Math.PI * archRadius;

  return ({ x: turn, y }) => {
    const front = addVectors(surface({ x: turn, y: length - Math.max(0, y - archLength) }), forward, FOLD_SPACING);
    if (y >= archLength) return front;
    const angle = y / archRadius;
    const chord = mixVectors(surface({ x: 0.5 - turn, y: length }), front, (1 - Math.cos(angle)) / 2);
    return addVectors(chord, upward, archRadius * Math.sin(angle));
  };
}
