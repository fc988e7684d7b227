import { addVectors, mixVectors, normalizeVector, type Vector } from '@crochet/geometry/math';
import { YARN_RADIUS } from '@crochet/geometry/model';

import type { Color } from '../color';
import { createRandom, getRandomVector } from '../random';
import { projectPosition } from '../stage/camera';
import { MATERIALS, SEGMENT } from '../yarn/SegmentList';
import { readVector, writeVector } from './receivers';
import type { Scene, YarnSamples } from './sampleYarn';

/** On each square stitch width of visible yarn. */
const FIBER_DENSITY = 13;
const STEP_LENGTH = 0.42 * YARN_RADIUS;
/** A fiber is drawn one pixel wide, so it is fainter where a stitch is narrower than this. */
const FULL_OPACITY_STITCH_WIDTH_PX = 34;

function drawLine(
  image: Float32Array,
  start: Vector,
  end: Vector,
  color: Color,
  opacity: number,
  { camera, visibility }: Scene,
): void {
  const lengthPx = Math.max(Math.abs(end[0] - start[0]), Math.abs(end[1] - start[1]));
  const stepCount = Math.max(1, Math.round(lengthPx));
  for (let step = 0; step < stepCount; step++) {
    const [x, y, depth] = mixVectors(start, end, step / stepCount);
    const pixel = Math.round(y) * camera.sizePx + Math.round(x);
    if (x < 0 || x > camera.sizePx - 1 || depth > (visibility.depths[pixel] ?? 0)) continue;
    writeVector(image, pixel, mixVectors(readVector(image, pixel), color, opacity));
  }
}

/** Draws the fuzz of the yarn: short curling fibers that start at random samples. `pixelsPerSample` is their spacing. */
export function drawStrayFibers(
  image: Float32Array,
  samples: YarnSamples,
  pixelsPerSample: number,
  scene: Scene,
): void {
  const { camera, segments, visibility } = scene;
  const random = createRandom();
  const probability = Math.min(0.1, (FIBER_DENSITY * pixelsPerSample) / camera.stitchWidthPx ** 2);
  const opacity = Math.min(1, camera.stitchWidthPx / FULL_OPACITY_STITCH_WIDTH_PX);

  samples.pixels.forEach((pixel, index) => {
    if (Math.abs(random()) > probability) return;
    if (segments.getValue(visibility.segmentIndexes[pixel] ?? 0, SEGMENT.material) !== MATERIALS.yarn) return;
    const [key, dome, scatter] = readVector(samples.irradiances, index);
    const light = 0.08 + 0.55 * key + 0.35 * dome + 0.7 * scatter;
    const [red, green, blue] = readVector(samples.albedos, index);
    const color: Color = [light * red ** 0.9, light * green ** 0.9, light * blue ** 0.9];

    const stepCount = 4 + Math.floor(14 * random() ** 6);
    const curl = getRandomVector(random);
    let position = readVector(samples.positions, index);
    let direction = normalizeVector(addVectors(getRandomVector(random), readVector(samples.normals, index), 0.6));
    for (let step = 0; step < stepCount; step++) {
      direction = normalizeVector(addVectors(addVectors(direction, curl, 0.22), getRandomVector(random), 0.3));
      const next = addVectors(position, direction, STEP_LENGTH);
      drawLine(
        image,
        projectPosition(camera, position),
        projectPosition(camera, next),
        color,
        opacity * (0.52 - (0.33 * step) / stepCount),
        scene,
      );
      position = next;
    }
  });
}
