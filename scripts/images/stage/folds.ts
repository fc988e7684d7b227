import {
  FULL_TURN,
  getGaussian,
  getSmoothStep,
  rotateVector,
  toRadians,
  type Warp,
  Z_AXIS,
} from '@crochet/geometry/math';

// These warps act on fabric that lies in the x-y plane, with z as the height above the ground.

export interface Ridge {
  y: number;
  height: number;
  width: number;
}

export function createSpin(degrees: number): Warp {
  return (position) => rotateVector(position, Z_AXIS, toRadians(degrees));
}

/** Applies `warp` in coordinates that are rotated anticlockwise by `degrees`. */
export function rotateWarp(warp: Warp, degrees: number): Warp {
  const [toLocal, fromLocal] = [createSpin(-degrees), createSpin(degrees)];
  return (position) => fromLocal(warp(toLocal(position)));
}

/** Folds everything beyond `foldY` back over the rest, around a cylinder whose top is at `height`. */
export function createFold(foldY: number, height: number): Warp {
  const radius = height / 2;
  return ([x, y, z]) => {
    const angle = (y - foldY) / radius;
    if (angle <= 0) return [x, y, z];
    if (angle >= Math.PI) return [x, foldY - (angle - Math.PI) * radius, height - z];
    return [x, foldY + (radius - z) * Math.sin(angle), radius - (radius - z) * Math.cos(angle)];
  };
}

/** Raises wandering ridges along the x axis. Each draws in the fabric beyond it by the length that it takes up. */
export function createRidges(ridges: readonly Ridge[]): Warp {
  return ([x, y, z]) => {
    let [lift, shift] = [0, 0];
    ridges.forEach((ridge, index) => {
      const phase = x / (4.5 * ridge.width) + 2.1 * index;
      const distance = y - ridge.y + 0.6 * ridge.width * Math.sin(phase);
      const height = ridge.height * (0.8 + 0.2 * Math.cos(0.8 * phase + index));
      lift += height * getGaussian(distance, ridge.width);
      shift += ((0.68 * height ** 2) / ridge.width) * getSmoothStep(-1.7 * ridge.width, 1.7 * ridge.width, distance);
    });
    return [x, y - shift, z + lift];
  };
}

export function createRipples(wavelength: number): Warp {
  const frequency = FULL_TURN / wavelength;
  return ([x, y, z]) => {
    const wave =
      Math.sin(frequency * (0.45 * x + y) + 1.2 * Math.sin(0.7 * frequency * x)) +
      0.5 * Math.sin(frequency * (0.9 * x - 0.6 * y));
    return [x, y, z + 0.022 * wavelength * (1.5 + wave)];
  };
}

/** Rolls up the `rolledLength` of fabric beyond `startY`. */
export function createRoll(startY: number, rolledLength: number, layerSpacing: number): Warp {
  const getRadius = (remainingLength: number): number =>
    Math.sqrt(2 + (Math.max(0, remainingLength) * layerSpacing) / Math.PI);
  const outerRadius = getRadius(rolledLength);
  return ([x, y, z]) => {
    if (y <= startY) return [x, y, z];
    const radius = getRadius(rolledLength - (y - startY));
    const angle = (FULL_TURN * (outerRadius - radius)) / layerSpacing;
    return [x + 0.05 * angle, startY + (radius - z) * Math.sin(angle), outerRadius - (radius - z) * Math.cos(angle)];
  };
}
