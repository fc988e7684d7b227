import { projectPosition, type Camera } from '../stage/camera';
import { SEGMENT, type SegmentList } from '../yarn/SegmentList';

/** What each pixel shows. */
export interface VisibilityBuffer {
  depths: Float32Array;
  /** -1 where the pixel shows the ground. */
  segmentIndexes: Int32Array;
  /** Three values a pixel: the fraction along the segment, and the offset right and up from its axis, in radii. */
  coordinates: Float32Array;
}

function rasterizeSegment(
  { depths, segmentIndexes, coordinates }: VisibilityBuffer,
  segments: SegmentList,
  index: number,
  camera: Camera,
): void {
  const { sizePx } = camera;
  const [startX, startY, startDepth] = projectPosition(camera, segments.getVector(index, SEGMENT.start));
  const [endX, endY, endDepth] = projectPosition(camera, segments.getVector(index, SEGMENT.end));
  const radius = segments.getValue(index, SEGMENT.radius);
  const radiusPx = (radius * camera.focalLengthPx) / startDepth;
  const spanX = endX - startX;
  const spanY = endY - startY;
  const inverseSquaredSpan = 1 / (spanX * spanX + spanY * spanY + 1e-6);
  const nearestDepth = Math.min(startDepth, endDepth) - radius;
  const minX = Math.max(0, Math.ceil(Math.min(startX, endX) - radiusPx));
  const maxX = Math.min(sizePx - 1, Math.floor(Math.max(startX, endX) + radiusPx));
  const minY = Math.max(0, Math.ceil(Math.min(startY, endY) - radiusPx));
  const maxY = Math.min(sizePx - 1, Math.floor(Math.max(startY, endY) + radiusPx));

  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const pixel = y * sizePx + x;
      const currentDepth = depths[pixel] ?? 0;
      if (currentDepth <= nearestDepth) continue;
      const fraction = Math.min(1, Math.max(0, ((x - startX) * spanX + (y - startY) * spanY) * inverseSquaredSpan));
      const offsetRight = (x - startX - fraction * spanX) / radiusPx;
      const offsetUp = (startY + fraction * spanY - y) / radiusPx;
      const squaredHeight = 1 - offsetRight * offsetRight - offsetUp * offsetUp;
      if (squaredHeight <= 0) continue;
      const depth = startDepth + fraction * (endDepth - startDepth) - radius * Math.sqrt(squaredHeight);
      if (depth >= currentDepth) continue;
      depths[pixel] = depth;
      segmentIndexes[pixel] = index;
      coordinates[3 * pixel] = fraction;
      coordinates[3 * pixel + 1] = offsetRight;
      coordinates[3 * pixel + 2] = offsetUp;
    }
  }
}

export function rasterizeSegments(segments: SegmentList, camera: Camera): VisibilityBuffer {
  const pixelCount = camera.sizePx ** 2;
  const buffer = {
    depths: new Float32Array(pixelCount).fill(Infinity),
    segmentIndexes: new Int32Array(pixelCount).fill(-1),
    coordinates: new Float32Array(3 * pixelCount),
  };
  for (let index = 0; index < segments.count; index++) rasterizeSegment(buffer, segments, index, camera);
  return buffer;
}
