import {
  accumulateValues,
  getSmoothStep,
  getSum,
  interpolateAt,
  sampleFractions,
  toRadians,
  type Warp,
} from '@crochet/geometry/math';

interface LoopOptions {
  width: number;
  length: number;
  /** The fraction of the length that forms the loop. */
  loopFraction: number;
  turnDegrees: number;
  /** How steeply the inner edge of the loop stands up, as a collar does. */
  bankDegrees: number;
}

const INTERVAL_COUNT = 400;
/** The height at which the second end crosses the first, in stitch widths. */
const CROSSING_HEIGHT = 2.6;

/** Curves a strip along the y axis into a banked loop, with both ends lying towards negative y. */
export function createLoop({ width, length, loopFraction, turnDegrees, bankDegrees }: LoopOptions): Warp {
  const loopCenter = 0.52;
  const getLoopWeight = (fraction: number, margin: number): number =>
    getSmoothStep(loopFraction / 2 + margin, loopFraction / 2 - margin, Math.abs(fraction - loopCenter));
  const curvatures = sampleFractions(INTERVAL_COUNT - 1, (fraction) => getLoopWeight(fraction, 0.08));
  const turn = toRadians(turnDegrees);
  const totalCurvature = getSum(curvatures);
  const headings = accumulateValues(curvatures).map((sum) => Math.PI + turn * (sum / totalCurvature - 0.5));
  const step = length / INTERVAL_COUNT;
  const xs = accumulateValues(headings.map((heading) => step * Math.cos(heading)));
  const ys = accumulateValues(headings.map((heading) => step * Math.sin(heading)));

  return ([x, y, z]) => {
    const fraction = y / length + 0.5;
    const position = fraction * INTERVAL_COUNT;
    const loopWeight = getLoopWeight(fraction, 0.15);
    const bank = toRadians(bankDegrees) * loopWeight;
    // In the loop the strip bunches into lengthwise folds.
    const across = (x - width / 2) * (1 - 0.16 * loopWeight);
    const height = z + 0.05 * width * loopWeight * (1 - Math.cos((4 * Math.PI * x) / width + 9 * fraction));
    const outward = 0.5 * width * Math.cos(bank) + across * Math.cos(bank) + height * Math.sin(bank);
    const heading = interpolateAt(headings, position);
    return [
      interpolateAt(xs, position) + outward * Math.sin(heading),
      interpolateAt(ys, position) - outward * Math.cos(heading),
      height * Math.cos(bank) -
        across * Math.sin(bank) +
        CROSSING_HEIGHT * getSmoothStep(0.55, 0.7, fraction) * getSmoothStep(1.06, 0.9, fraction),
    ];
  };
}
