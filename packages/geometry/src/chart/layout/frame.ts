import { LEFT, type Point } from '../../math/point';

export interface FramePosition {
  /** The distance along the row, in the working direction of a right-handed first row: leftwards, or anticlockwise. */
  along: number;
  /** The distance from the foundation, in the direction in which the fabric grows. */
  level: number;
}

/** Curvilinear coordinates in which a row is a straight line, so that one algorithm places rows and rounds. */
export interface Frame {
  toPoint: (along: number, level: number) => Point;
  /** Returns the unit direction of increasing `along`. */
  getTangent: (along: number) => Point;
  project: (point: Point) => FramePosition;
  /** The length of a closed round; `null` for a row with two ends. */
  period: number | null;
  /** The distance between samples at which a polyline along the frame looks smooth. */
  sampleSpacing: number;
}

export const STRAIGHT_FRAME: Frame = {
  toPoint: (along, level) => ({ x: -along, y: -level }),
  getTangent: () => LEFT,
  project: ({ x, y }) => ({ along: -x, level: -y }),
  period: null,
  sampleSpacing: Infinity,
};

/** Returns the frame in which `along` increases in the working direction of a row. Its tangents are unchanged. */
export function orientFrame(frame: Frame, direction: 1 | -1): Frame {
  if (direction === 1) return frame;
  return {
    ...frame,
    toPoint: (along, level) => frame.toPoint(-along, level),
    getTangent: (along) => frame.getTangent(-along),
    project: (point) => {
      const { along, level } = frame.project(point);
      return { along: -along, level };
    },
  };
}

/** Returns the value equivalent to `along` that is nearest to `reference`. */
export function unwrapAlong(along: number, reference: number, period: number | null): number {
  return period === null ? along : along - Math.round((along - reference) / period) * period;
}
