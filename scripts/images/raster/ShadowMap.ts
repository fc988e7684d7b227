import {
  createSequence,
  getBox,
  getDotProduct,
  getSeparation,
  mixVectors,
  type Vector,
  X_AXIS,
  Z_AXIS,
  ZERO,
} from '@crochet/geometry/math';
import { createFrame, YARN_RADIUS } from '@crochet/geometry/model';

import { SEGMENT, type SegmentList } from '../yarn/SegmentList';
import type { Light } from './lights';
import type { Receivers } from './receivers';

/** Occluders are thinner than the yarn, so that a surface does not shadow itself. */
const OCCLUDER_SCALE = 0.88;
const MIN_TEXEL_SIZE = 0.5 * YARN_RADIUS;
const MIN_OCCLUDER_TEXELS = 0.72;
/** The thicknesses of yarn that halve direct and scattered light. */
const DIRECT_HALF_THICKNESS = 0.45 * YARN_RADIUS;
const SCATTER_HALF_THICKNESS = 4 * YARN_RADIUS;
const SCATTER_WEIGHTS = { key: 0.6, dome: 0.3 };
/** Light from the ground is half as strong at this height, since the subject shades the ground near it. */
const GROUND_LIGHT_HEIGHT = 3.3;
const BOUNDS_SAMPLE_STEP = 7;
const BOUNDS_MARGIN = 3;

/** Returns spheres along the segments, as x, y, z and radius. */
function createOccluders(segments: SegmentList, texelSize: number): Float32Array {
  const values: number[] = [];
  for (let index = 0; index < segments.count; index++) {
    const [start, end] = [segments.getVector(index, SEGMENT.start), segments.getVector(index, SEGMENT.end)];
    const radius = segments.getValue(index, SEGMENT.radius);
    const count = Math.max(1, Math.round(getSeparation(start, end) / (1.25 * Math.max(radius, texelSize))));
    for (let step = 0; step < count; step++) {
      const [x, y, z] = mixVectors(start, end, (step + 0.5) / count);
      values.push(x, y, z, OCCLUDER_SCALE * radius);
    }
  }
  return new Float32Array(values);
}

/** An orthographic depth map of the yarn, which is drawn again for each light. */
export class ShadowMap {
  private readonly occluders: Float32Array;
  private readonly center: Vector;
  private readonly texelSize: number;
  private readonly size: number;
  /** For each texel, how far its nearest occluder lies towards the light. */
  private readonly heights: Float32Array;

  constructor(segments: SegmentList, minTexelSize: number) {
    const positions = createSequence(Math.ceil(segments.count / BOUNDS_SAMPLE_STEP), (index) =>
      segments.getVector(index * BOUNDS_SAMPLE_STEP, SEGMENT.start),
    );
    this.center = getBox(positions).center;
    const radius = positions.reduce((maximum, position) => Math.max(maximum, getSeparation(position, this.center)), 0);
    this.texelSize = Math.max(MIN_TEXEL_SIZE, minTexelSize);
    this.size = Math.ceil((2 * (radius + BOUNDS_MARGIN)) / this.texelSize);
    this.heights = new Float32Array(this.size ** 2);
    this.occluders = createOccluders(segments, this.texelSize);
  }

  /** Returns the coefficients of x, y and z, and the constant, of a texel coordinate for `light`. */
  private getTexelMapping({ direction }: Light, localAxis: Vector): [number, number, number, number] {
    const axis = createFrame(ZERO, direction)(localAxis);
    const { texelSize } = this;
    return [
      axis[0] / texelSize,
      axis[1] / texelSize,
      axis[2] / texelSize,
      this.size / 2 - getDotProduct(axis, this.center) / texelSize,
    ];
  }

  drawOccluders(light: Light): void {
    const { occluders, heights, size, texelSize } = this;
    const [columnX, columnY, columnZ, columnOffset] = this.getTexelMapping(light, X_AXIS);
    const [rowX, rowY, rowZ, rowOffset] = this.getTexelMapping(light, Z_AXIS);
    const [lightX, lightY, lightZ] = light.direction;
    heights.fill(-Infinity);
    for (let offset = 0; offset < occluders.length; offset += 4) {
      const x = occluders[offset] ?? 0;
      const y = occluders[offset + 1] ?? 0;
      const z = occluders[offset + 2] ?? 0;
      const radius = occluders[offset + 3] ?? 0;
      const centerColumn = x * columnX + y * columnY + z * columnZ + columnOffset;
      const centerRow = x * rowX + y * rowY + z * rowZ + rowOffset;
      const centerHeight = x * lightX + y * lightY + z * lightZ;
      const reach = Math.max(MIN_OCCLUDER_TEXELS, radius / texelSize);
      const inverseSquaredReach = 1 / (reach * reach);
      const firstColumn = (centerColumn - reach + 1) | 0;
      const lastColumn = (centerColumn + reach) | 0;
      const lastRow = (centerRow + reach) | 0;
      for (let row = (centerRow - reach + 1) | 0; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const current = heights[row * size + column] ?? Infinity;
          if (current > centerHeight + radius) continue;
          const squaredHeight =
            1 -
            ((column - centerColumn) * (column - centerColumn) + (row - centerRow) * (row - centerRow)) *
              inverseSquaredReach;
          if (squaredHeight <= 0) continue;
          const height = centerHeight + radius * Math.sqrt(squaredHeight);
          if (height > current) heights[row * size + column] = height;
        }
      }
    }
  }

  /** Adds `light`, which must be the one drawn last. `wrap` lets it reach around the side of a fuzzy surface. */
  illuminateReceivers({ count, positions, normals, irradiances }: Receivers, light: Light, wrap: number): void {
    const { heights, size } = this;
    const [columnX, columnY, columnZ, columnOffset] = this.getTexelMapping(light, X_AXIS);
    const [rowX, rowY, rowZ, rowOffset] = this.getTexelMapping(light, Z_AXIS);
    const [lightX, lightY, lightZ] = light.direction;
    const bias = 0.15 * YARN_RADIUS + 0.7 * (this.texelSize - MIN_TEXEL_SIZE);
    const channel = light.kind === 'key' ? 0 : 1;
    const scatterWeight = SCATTER_WEIGHTS[light.kind];
    for (let offset = 0; offset < 3 * count; offset += 3) {
      const x = positions[offset] ?? 0;
      const y = positions[offset + 1] ?? 0;
      const z = positions[offset + 2] ?? 0;
      const column = (x * columnX + y * columnY + z * columnZ + columnOffset + 0.5) | 0;
      const row = (x * rowX + y * rowY + z * rowZ + rowOffset + 0.5) | 0;
      const isInside = column > 0 && row > 0 && column < size && row < size;
      const thickness = isInside
        ? Math.max(0, (heights[row * size + column] ?? 0) - (x * lightX + y * lightY + z * lightZ) - bias)
        : 0;
      const elevation = Math.max(0, y + 0.4);
      const weight = lightY < 0 ? (light.weight * elevation) / (elevation + GROUND_LIGHT_HEIGHT) : light.weight;
      const cosine =
        (normals[offset] ?? 0) * lightX + (normals[offset + 1] ?? 0) * lightY + (normals[offset + 2] ?? 0) * lightZ;
      const directDepth = thickness / DIRECT_HALF_THICKNESS;
      const scatterDepth = thickness / SCATTER_HALF_THICKNESS;
      const direct = Math.max(0, cosine + wrap) / ((1 + wrap) * (1 + directDepth * directDepth));
      irradiances[offset + channel] = (irradiances[offset + channel] ?? 0) + weight * direct;
      irradiances[offset + 2] =
        (irradiances[offset + 2] ?? 0) + (weight * scatterWeight) / (1 + scatterDepth * scatterDepth);
    }
  }
}
