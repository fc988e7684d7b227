import type { Frame, Point } from '../point';
import type { Color } from './colors';

export interface YarnPoint {
  position: Point;
  color: Color;
  /** Whether the yarn passes through the fabric just before this point, where it shows a round end. */
  followsGate?: boolean;
}

/** A stretch of yarn, such as one loop. */
export interface YarnSection {
  points: YarnPoint[];
  /** Whether it goes behind the fabric together with the tip of the hook. */
  followsTip?: boolean;
  /** On the front of the fabric, a higher layer covers a lower one whatever their depths. Defaults to 0. */
  layer?: number;
}

/** One unbroken piece of yarn. */
export type Strand = YarnSection[];

export interface PropPose {
  name: 'fingers' | 'upperBlade' | 'lowerBlade';
  frame: Frame;
  depth: number;
}

/** Everything that one video frame shows. */
export interface Pose {
  hook: Frame;
  /** The part of the hook at a smaller shaft offset is behind the fabric. */
  piercingOffset: number;
  /** The working yarn comes first. */
  strands: Strand[];
  props: PropPose[];
}

export function paintShape(shape: Point[], color: Color): YarnSection {
  return { points: shape.map((position) => ({ position, color })) };
}
