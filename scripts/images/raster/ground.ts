import { addVectors, clampFraction, getSum, interpolate, scaleVector, Y_AXIS } from '@crochet/geometry/math';
import type { AssemblyView } from '@crochet/pattern';

import { type Color, parseColor } from '../color';
import type { Camera } from '../stage/camera';
import type { Light } from './lights';
import { createReceivers, readVector, type Receivers, writeVector } from './receivers';

/** Shadows on the ground are soft, so it is lit once for each square of this many pixels. */
const CELL_SIZE_PX = 4;
const GROUND_Y = -0.3;
/** As fractions of the image. Contact shadows get the narrow blur. */
const BLUR_RADII = { narrow: 0.005, wide: 0.02 };

const BACKGROUNDS: Record<NonNullable<AssemblyView['background']>, string> = {
  cream: '#f3e9dd',
  blush: '#f1dfd8',
  peach: '#f5dfc9',
  butter: '#f5ebc9',
  sage: '#dfe7d8',
  sky: '#dce8ee',
  lilac: '#e7e0ed',
  stone: '#d9d3cb',
};
/** Two passes in each direction. */
const BLUR_PASS_COUNT = 4;
const VIGNETTE = { strength: 0.18, centerX: 0.35, centerY: 0.45 };
const LIGHT_WEIGHTS = { ambient: 0.07, key: 0.36, dome: 0.6 };
/** Both darken the ground where the subject hides most of the dome. */
const CONTACT_SHADOW = { keyScale: 1.5, domeExponent: 1.6 };
const TINT_EXPONENTS = { red: 0.9, green: 1.01, blue: 1.12 };

export function createGroundReceivers({
  origin,
  right,
  up,
  backward,
  sizePx,
  focalLengthPx,
  centerX,
  centerY,
}: Camera): Receivers {
  const size = sizePx / CELL_SIZE_PX;
  const receivers = createReceivers(size * size);
  for (let index = 0; index < receivers.count; index++) {
    const x = ((index % size) + 0.5) * CELL_SIZE_PX - centerX;
    const y = centerY - (Math.floor(index / size) + 0.5) * CELL_SIZE_PX;
    const ray = addVectors(addVectors(scaleVector(backward, -1), right, x / focalLengthPx), up, y / focalLengthPx);
    writeVector(receivers.positions, index, addVectors(origin, ray, (GROUND_Y - origin[1]) / Math.min(ray[1], -0.01)));
    writeVector(receivers.normals, index, Y_AXIS);
  }
  return receivers;
}

/** Applies a box filter along the rows of a square three-channel image, and transposes it. */
function blurAndTranspose(source: Float32Array, size: number, radius: number): Float32Array {
  const target = new Float32Array(source.length);
  for (let line = 0; line < 3 * size; line++) {
    const start = 3 * size * Math.floor(line / 3) + (line % 3);
    let sum = 0;
    for (let column = -radius; column <= radius; column++) sum += source[start + 3 * Math.max(0, column)] ?? 0;
    for (let column = 0; column < size; column++) {
      target[3 * size * column + line] = sum / (2 * radius + 1);
      sum +=
        (source[start + 3 * Math.min(size - 1, column + radius + 1)] ?? 0) -
        (source[start + 3 * Math.max(0, column - radius)] ?? 0);
    }
  }
  return target;
}

function blurImage(image: Float32Array, size: number, relativeRadius: number): Float32Array {
  let blurred = image;
  for (let pass = 0; pass < BLUR_PASS_COUNT; pass++) {
    blurred = blurAndTranspose(blurred, size, Math.ceil(relativeRadius * size));
  }
  return blurred;
}

/** `key` and `dome` are the unshadowed fractions of each light. Shadows are warmer than the light. */
function shadeGround([red, green, blue]: Color, key: number, dome: number, vignette: number): Color {
  const keyLight = LIGHT_WEIGHTS.key * key * Math.min(1, CONTACT_SHADOW.keyScale * dome);
  const domeLight = LIGHT_WEIGHTS.dome * dome ** CONTACT_SHADOW.domeExponent;
  const light = (LIGHT_WEIGHTS.ambient + keyLight + domeLight) * vignette;
  return [
    red * light ** TINT_EXPONENTS.red,
    green * light ** TINT_EXPONENTS.green,
    blue * light ** TINT_EXPONENTS.blue,
  ];
}

/** Returns an image of the lit ground, in linear light. */
export function drawGround(
  { count, irradiances }: Receivers,
  lights: readonly Light[],
  background: AssemblyView['background'] = 'cream',
): Float32Array {
  const size = Math.sqrt(count);
  const getUnshadowed = (kind: Light['kind']): number =>
    getSum(lights.map((light) => (light.kind === kind ? light.weight * Math.max(0, light.direction[1]) : 0)));
  const [fullKey, fullDome] = [getUnshadowed('key'), getUnshadowed('dome')];
  const [narrow, wide] = [
    blurImage(irradiances, size, BLUR_RADII.narrow),
    blurImage(irradiances, size, BLUR_RADII.wide),
  ];
  const albedo = parseColor(BACKGROUNDS[background]);
  const sizePx = size * CELL_SIZE_PX;
  const image = new Float32Array(3 * sizePx ** 2);

  for (let index = 0; index < count; index++) {
    const [[narrowKey, narrowDome], [wideKey, wideDome]] = [readVector(narrow, index), readVector(wide, index)];
    const openness = clampFraction((wideDome / fullDome - 0.2) / 0.4);
    const key = interpolate(narrowKey, wideKey, openness) / fullKey;
    const dome = Math.max(0, interpolate(narrowDome, wideDome, openness) / fullDome);
    const [column, row] = [index % size, Math.floor(index / size)];
    const vignette =
      1 - VIGNETTE.strength * ((column / size - VIGNETTE.centerX) ** 2 + (row / size - VIGNETTE.centerY) ** 2);
    const color = shadeGround(albedo, key, dome, vignette);
    for (let cellPixel = 0; cellPixel < CELL_SIZE_PX ** 2; cellPixel++) {
      const y = row * CELL_SIZE_PX + Math.floor(cellPixel / CELL_SIZE_PX);
      writeVector(image, y * sizePx + column * CELL_SIZE_PX + (cellPixel % CELL_SIZE_PX), color);
    }
  }
  return image;
}
