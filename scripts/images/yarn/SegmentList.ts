import { getClampedItem, getItem, getSeparation, type Vector } from '@crochet/geometry/math';

import type { Color } from '../color';
import { hashInteger } from '../random';

export const MATERIALS = { yarn: 0, thread: 1, matte: 2, glossy: 3 } as const;
export type Material = keyof typeof MATERIALS;

/** The offsets of a segment's fields. `arcLength` is the distance of its start along its strand. */
export const SEGMENT = { start: 0, end: 3, color: 6, radius: 9, arcLength: 10, material: 11, stride: 12 } as const;

/** In radii of the strand. */
const SEGMENT_LENGTH = 1.1;
const INITIAL_CAPACITY = 65_536;

/** Evaluates a Catmull-Rom spline between `start` and `end`. */
function interpolateSpline(before: number, start: number, end: number, after: number, fraction: number): number {
  const cubic = 3 * (start - end) + after - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  return start + 0.5 * fraction * (end - before + fraction * (quadratic + fraction * cubic));
}

/** The geometry of an image: capsules, in one flat array. */
export class SegmentList {
  values = new Float32Array(SEGMENT.stride * INITIAL_CAPACITY);
  count = 0;
  private readonly minSegmentLength: number;

  /** `minSegmentLength` keeps curves from being divided more finely than the image can show. */
  constructor(minSegmentLength: number) {
    this.minSegmentLength = minSegmentLength;
  }

  addCapsule(start: Vector, end: Vector, radius: number, color: Color, material: Material, arcLength = 0): void {
    const offset = this.count++ * SEGMENT.stride;
    if (offset === this.values.length) {
      const values = new Float32Array(2 * offset);
      values.set(this.values);
      this.values = values;
    }
    for (let axis = 0; axis < 3; axis++) {
      this.values[offset + SEGMENT.start + axis] = start[axis] ?? 0;
      this.values[offset + SEGMENT.end + axis] = end[axis] ?? 0;
      this.values[offset + SEGMENT.color + axis] = color[axis] ?? 0;
    }
    this.values[offset + SEGMENT.radius] = radius;
    this.values[offset + SEGMENT.arcLength] = arcLength;
    this.values[offset + SEGMENT.material] = MATERIALS[material];
  }

  /** Adds a smooth strand through `points`. */
  addStrand(points: readonly Vector[], radius: number, color: Color, material: Material = 'yarn'): void {
    const maxLength = Math.max(SEGMENT_LENGTH * radius, this.minSegmentLength);
    // Each strand starts at another phase of its twist.
    let arcLength = 10 + 10 * hashInteger(this.count);
    let position = getItem(points, 0);
    for (let index = 1; index < points.length; index++) {
      const [start, end] = [getItem(points, index - 1), getItem(points, index)];
      const [before, after] = [getClampedItem(points, index - 2), getClampedItem(points, index + 1)];
      const stepCount = Math.max(1, Math.round(getSeparation(start, end) / maxLength));
      for (let step = 1; step <= stepCount; step++) {
        const next: Vector = [
          interpolateSpline(before[0], start[0], end[0], after[0], step / stepCount),
          interpolateSpline(before[1], start[1], end[1], after[1], step / stepCount),
          interpolateSpline(before[2], start[2], end[2], after[2], step / stepCount),
        ];
        this.addCapsule(position, next, radius, color, material, arcLength);
        arcLength += getSeparation(position, next);
        position = next;
      }
    }
  }

  getValue(index: number, field: number): number {
    return this.values[index * SEGMENT.stride + field] ?? 0;
  }

  getVector(index: number, field: number): Vector {
    return [this.getValue(index, field), this.getValue(index, field + 1), this.getValue(index, field + 2)];
  }
}
