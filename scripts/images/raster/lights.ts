import { createSequence, GOLDEN_ANGLE, normalizeVector, type Vector, ZERO } from '@crochet/geometry/math';
import { createFrame } from '@crochet/geometry/model';

import { type Camera, getSphericalDirection } from '../stage/camera';
import { getFibonacciDirection } from '../yarn/addOrnament';

/** One direction from which a soft light shines. */
export interface Light {
  kind: 'key' | 'dome';
  direction: Vector;
  weight: number;
}

/** A softbox above and to the left of the camera. `spread` is the tangent of its half-angle. */
const KEY = { azimuth: -50, elevation: 40, spread: 0.48 };
/** The room. Directions below the horizon are light that the ground reflects. */
const DOME = { minY: -0.6, totalWeight: 2.6, groundReflectance: 0.7 };

export function getKeyDirection({ azimuth }: Camera): Vector {
  return getSphericalDirection(azimuth + KEY.azimuth, KEY.elevation);
}

export function listLights(camera: Camera, keyCount: number, domeCount: number): Light[] {
  const keyFrame = createFrame(ZERO, getKeyDirection(camera));
  const keyLights = createSequence(keyCount, (index): Light => {
    const radius = KEY.spread * Math.sqrt((index + 0.5) / keyCount);
    const direction = normalizeVector(
      keyFrame([radius * Math.cos(index * GOLDEN_ANGLE), 1, radius * Math.sin(index * GOLDEN_ANGLE)]),
    );
    return { kind: 'key', direction, weight: 1 / keyCount };
  });
  const domeLights = createSequence(domeCount, (index): Light => {
    const direction = getFibonacciDirection(index, domeCount, DOME.minY);
    return {
      kind: 'dome',
      direction,
      weight: ((direction[1] < 0 ? DOME.groundReflectance : 1) * DOME.totalWeight) / domeCount,
    };
  });
  return [...keyLights, ...domeLights];
}
