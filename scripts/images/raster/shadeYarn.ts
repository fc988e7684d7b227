import {
  clampFraction,
  getDotProduct,
  reflectVector,
  scaleVector,
  type Vector,
  X_AXIS,
  Z_AXIS,
  ZERO,
} from '@crochet/geometry/math';
import { createFrame } from '@crochet/geometry/model';

import type { Color } from '../color';
import type { Camera } from '../stage/camera';
import { MATERIALS, SEGMENT } from '../yarn/SegmentList';
import { getKeyDirection } from './lights';
import { readVector, writeVector } from './receivers';
import type { Scene, YarnSamples } from './sampleYarn';

const KEY_COLOR: Color = [0.88, 0.86, 0.83];
const DOME_COLOR: Color = [0.47, 0.48, 0.52];
const SCATTER_COLOR: Color = [1, 0.9, 0.8];
const SOFTBOX = { halfWidth: 0.42, edgeWidth: 0.14, intensity: 1.2 };
const GLASS_REFLECTANCE = { ambient: 0.003, ceiling: 0.02, grazing: 0.35 };
const SCATTER = { minimum: 0.04, gain: 0.3 };
const SHEEN = { highlight: 0.06, grazing: 0.1 };
const MIN_ALBEDO = 1e-4;

/** Returns the brightness of black glass, which mirrors the softbox and, at grazing angles, the room. */
function shadeGlass(normal: Vector, domeIrradiance: number, camera: Camera): number {
  const keyDirection = getKeyDirection(camera);
  const keyFrame = createFrame(ZERO, keyDirection);
  const reflection = reflectVector(scaleVector(camera.backward, -1), normal);
  const distanceFromKey =
    (getDotProduct(reflection, keyFrame(X_AXIS)) ** 4 + getDotProduct(reflection, keyFrame(Z_AXIS)) ** 4) ** 0.25;
  const highlight =
    getDotProduct(reflection, keyDirection) > 0
      ? clampFraction((SOFTBOX.halfWidth - distanceFromKey) / SOFTBOX.edgeWidth)
      : 0;
  const fresnel =
    GLASS_REFLECTANCE.ceiling * Math.max(0, reflection[1]) +
    GLASS_REFLECTANCE.grazing * (1 - getDotProduct(normal, camera.backward)) ** 3;
  return GLASS_REFLECTANCE.ambient + SOFTBOX.intensity * highlight ** 2 + domeIrradiance * fresnel;
}

/** Writes the color of each lit sample to `image`. */
export function shadeYarn(
  image: Float32Array,
  { pixels, normals, albedos, irradiances }: YarnSamples,
  { camera, segments, visibility }: Scene,
): void {
  pixels.forEach((pixel, index) => {
    const keyIrradiance = irradiances[3 * index] ?? 0;
    const domeIrradiance = irradiances[3 * index + 1] ?? 0;
    const normal = readVector(normals, index);
    if (segments.getValue(visibility.segmentIndexes[pixel] ?? 0, SEGMENT.material) === MATERIALS.glossy) {
      writeVector(image, pixel, scaleVector([1, 1, 1], shadeGlass(normal, domeIrradiance, camera)));
      return;
    }
    const albedo = readVector(albedos, index);
    // Light that has passed through yarn takes its color twice, which keeps shadows saturated.
    const scatter =
      (SCATTER.minimum + SCATTER.gain * (irradiances[3 * index + 2] ?? 0)) /
      Math.sqrt(Math.max(MIN_ALBEDO, albedo[0], albedo[1], albedo[2]));
    const grazing = 1 - Math.abs(getDotProduct(normal, camera.backward));
    const sheen =
      SHEEN.highlight * keyIrradiance ** 3 + SHEEN.grazing * (keyIrradiance + domeIrradiance) * grazing * grazing;
    for (let channel = 0; channel < 3; channel++) {
      const reflectance = Math.max(0, albedo[channel] ?? 0);
      const direct = keyIrradiance * (KEY_COLOR[channel] ?? 0) + domeIrradiance * (DOME_COLOR[channel] ?? 0);
      image[3 * pixel + channel] =
        reflectance * (direct + scatter * reflectance * (SCATTER_COLOR[channel] ?? 0)) + sheen * Math.sqrt(reflectance);
    }
  });
}
