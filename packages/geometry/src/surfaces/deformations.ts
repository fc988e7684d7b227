import { getGaussian, getSmoothStep } from '../math/interpolation';
import { addVectors, type Box, getDotProduct, type Vector, type Warp, Y_AXIS } from '../math/vector';

/** `hollowWidth`, `hollowDepth` and `rimHeight` are in half widths of the piece, and the tip's range is in heights. */
const CUP = { hollowWidth: 0.68, hollowDepth: 0.9, rimHeight: 0.4, narrowing: 0.22, tipStart: 0.45, tipEnd: 1.05 };
/** `width` and `pleatDepth` are in heights of the piece. */
const PINCH = { width: 0.45, narrowing: 0.62, pleatDepth: 0.07, pleatCount: 5 };

/** Bends the y axis into an arc towards the horizontal unit vector `toward`. The origin keeps its position and direction. */
export function createBend(toward: Vector, radiansPerUnit: number): Warp {
  const bendRadius = 1 / radiansPerUnit;
  return (position) => {
    const offset = getDotProduct(position, toward);
    const angle = position[1] * radiansPerUnit;
    const radius = bendRadius - offset;
    const sideways = addVectors([position[0], 0, position[2]], toward, bendRadius - radius * Math.cos(angle) - offset);
    return addVectors(sideways, Y_AXIS, radius * Math.sin(angle));
  };
}

/** Curves the sides and the tip of a piece that fills `box` forwards, as for an ear or a petal. */
export function createCup({ minimum, center, size }: Box, amount: number): Warp {
  const halfWidth = size[0] / 2;
  return ([x, y, z]) => {
    const heightFraction = (y - minimum[1]) / size[1];
    const hollow =
      getGaussian(x - center[0], CUP.hollowWidth * halfWidth) * getSmoothStep(CUP.tipEnd, CUP.tipStart, heightFraction);
    const widthScale = 1 - CUP.narrowing * Math.abs(amount);
    return [
      center[0] + (x - center[0]) * widthScale,
      y,
      z + amount * halfWidth * (CUP.rimHeight - CUP.hollowDepth * hollow),
    ];
  };
}

/** Gathers the middle of the front of a piece that fills `box` from above and below, into pleats. */
export function createPinch({ center, size }: Box): Warp {
  return ([x, y, z]) => {
    const weight = z < center[2] - 1 ? 0 : getGaussian(x - center[0], PINCH.width * size[1]);
    const heightFraction = (y - center[1]) / size[1];
    const pleat = PINCH.pleatDepth * size[1] * weight * Math.cos(PINCH.pleatCount * Math.PI * heightFraction);
    return [x, center[1] + (y - center[1]) * (1 - PINCH.narrowing * weight), z + pleat];
  };
}
