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
const MAX_FIBER_PROBABILITY = 0.1;
const LIGHT_WEIGHTS = { ambient: 0.08, key: 0.55, dome: 0.35, scatter: 0.7 };
/** A single fiber is paler than its yarn. */
const PALENESS_EXPONENT = 0.9;
/** Most fibers are short. */
const STEP_COUNT = { minimum: 4, range: 14, skewExponent: 6 };
const DIRECTION_WEIGHTS = { normal: 0.6, curl: 0.22, noise: 0.3 };
const OPACITY = { atRoot: 0.52, fade: 0.33 };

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
  const probability = Math.min(MAX_FIBER_PROBABILITY, (FIBER_DENSITY * pixelsPerSample) / camera.stitchWidthPx ** 2);
  const opacity = Math.min(1, camera.stitchWidthPx / FULL_OPACITY_STITCH_WIDTH_PX);

  samples.pixels.forEach((pixel, index) => {
    if (Math.abs(random()) > probability) return;
    if (segments.getValue(visibility.segmentIndexes[pixel] ?? 0, SEGMENT.material) !== MATERIALS.yarn) return;
    const [key, dome, scatter] = readVector(samples.irradiances, index);
    const light =
      LIGHT_WEIGHTS.ambient + LIGHT_WEIGHTS.key * key + LIGHT_WEIGHTS.dome * dome + LIGHT_WEIGHTS.scatter * scatter;
    const [red, green, blue] = readVector(samples.albedos, index);
    const color: Color = [
      light * red ** PALENESS_EXPONENT,
      light * green ** PALENESS_EXPONENT,
      light * blue ** PALENESS_EXPONENT,
    ];

    const stepCount = STEP_COUNT.minimum + Math.floor(STEP_COUNT.range * random() ** STEP_COUNT.skewExponent);
    const curl = getRandomVector(random);
    let position = readVector(samples.positions, index);
    let direction = normalizeVector(
      addVectors(getRandomVector(random), readVector(samples.normals, index), DIRECTION_WEIGHTS.normal),
    );
    for (let step = 0; step < stepCount; step++) {
      direction = normalizeVector(
        addVectors(
          addVectors(direction, curl, DIRECTION_WEIGHTS.curl),
          getRandomVector(random),
          DIRECTION_WEIGHTS.noise,
        ),
      );
      const next = addVectors(position, direction, STEP_LENGTH);
      drawLine(
        image,
        projectPosition(camera, position),
        projectPosition(camera, next),
        color,
        opacity * (OPACITY.atRoot - (OPACITY.fade * step) / stepCount),
        scene,
      );
      position = next;
    }
  });
}
