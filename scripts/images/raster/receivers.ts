import type { Vector } from '@crochet/geometry/math';

/** Points that receive light. Each array has three values a point. */
export interface Receivers {
  count: number;
  positions: Float32Array;
  normals: Float32Array;
  /** From the key light, from the dome, and scattered through the yarn. */
  irradiances: Float32Array;
}

export function createReceivers(count: number): Receivers {
  return {
    count,
    positions: new Float32Array(3 * count),
    normals: new Float32Array(3 * count),
    irradiances: new Float32Array(3 * count),
  };
}

export function readVector(values: Float32Array, index: number): Vector {
  return [values[3 * index] ?? 0, values[3 * index + 1] ?? 0, values[3 * index + 2] ?? 0];
}

export function writeVector(values: Float32Array, index: number, vector: Vector): void {
  values[3 * index] = vector[0];
  values[3 * index + 1] = vector[1];
  values[3 * index + 2] = vector[2];
}
