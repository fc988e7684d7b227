import { createSequence, getCyclicItem, getItem } from '@crochet/geometry/math';
import { buildModel } from '@crochet/geometry/model';
import type { PatternContent } from '@crochet/pattern';

import { GAMMA } from './color';
import { hashInteger } from './random';
import { drawStrayFibers } from './raster/drawStrayFibers';
import { createGroundReceivers, drawGround } from './raster/ground';
import { listLights } from './raster/lights';
import { rasterizeSegments } from './raster/rasterizeSegments';
import { sampleYarn, type Scene } from './raster/sampleYarn';
import { shadeYarn } from './raster/shadeYarn';
import { ShadowMap } from './raster/ShadowMap';
import { createCamera } from './stage/camera';
import { createStage } from './stage/createStage';
import { buildSegments } from './yarn/buildSegments';

export interface RenderQuality {
  /** An even number. */
  sizePx: number;
  /** Multiples of 4. */
  keyLightCount: number;
  domeLightCount: number;
}

export const FINAL_QUALITY: RenderQuality = { sizePx: 640, keyLightCount: 20, domeLightCount: 40 };
export const DRAFT_QUALITY: RenderQuality = { sizePx: 360, keyLightCount: 8, domeLightCount: 16 };

/** Each pixel averages two by two samples. Each of them gets a quarter of the lights, so the pixel gets them all. */
const SAMPLE_COUNT = 4;
const YARN_LIGHT_WRAP = 0.3;
const MIN_SHADOW_TEXEL_PX = 2;
/** Brighter values are compressed, so that white yarn keeps its detail. */
const HIGHLIGHT_START = 0.7;

function createScene(content: PatternContent, sizePx: number): Scene {
  const stage = createStage(content);
  const camera = createCamera(stage, content.assembly?.view ?? {}, sizePx);
  const segments = buildSegments(stage, camera, buildModel(content).getHex);
  const blushes = stage.ornaments.flatMap((ornament) => (ornament.kind === 'blush' ? ornament : []));
  return { segments, camera, visibility: rasterizeSegments(segments, camera), blushes };
}

/** Lists the pixels that show yarn and are the `sampleIndex`th of their square of four. */
function listYarnPixels({ camera: { sizePx }, visibility }: Scene, sampleIndex: number): number[] {
  const pixels: number[] = [];
  for (let y = Math.floor(sampleIndex / 2); y < sizePx; y += 2) {
    for (let x = sampleIndex % 2; x < sizePx; x += 2) {
      if (visibility.segmentIndexes[y * sizePx + x] !== -1) pixels.push(y * sizePx + x);
    }
  }
  return pixels;
}

/** Halves the size of a linear image and converts it to dithered 8-bit sRGB. */
function encodePixels(image: Float32Array, sizePx: number): Uint8Array {
  const bytes = new Uint8Array(3 * sizePx ** 2);
  const rowLength = 6 * sizePx;
  for (let index = 0; index < bytes.length; index++) {
    const pixel = Math.floor(index / 3);
    const offset = 2 * rowLength * Math.floor(pixel / sizePx) + 6 * (pixel % sizePx) + (index % 3);
    const value =
      ((image[offset] ?? 0) +
        (image[offset + 3] ?? 0) +
        (image[offset + rowLength] ?? 0) +
        (image[offset + rowLength + 3] ?? 0)) /
      SAMPLE_COUNT;
    const headroom = 1 - HIGHLIGHT_START;
    const compressed =
      value < HIGHLIGHT_START ? value : HIGHLIGHT_START + headroom * Math.tanh((value - HIGHLIGHT_START) / headroom);
    bytes[index] = Math.min(255, 255 * compressed ** (1 / GAMMA) + Math.abs(hashInteger(index)));
  }
  return bytes;
}

/** Draws what `content` makes, stitch by stitch. Returns a square image as RGB bytes. */
export function renderImage(
  content: PatternContent,
  { sizePx, keyLightCount, domeLightCount }: RenderQuality,
): Uint8Array {
  const scene = createScene(content, 2 * sizePx);
  const { camera, segments } = scene;
  const sampleSets = createSequence(SAMPLE_COUNT, (sampleIndex) =>
    sampleYarn(listYarnPixels(scene, sampleIndex), scene),
  );
  const ground = createGroundReceivers(camera);

  const lights = listLights(camera, keyLightCount, domeLightCount);
  const shadowMap = new ShadowMap(segments, MIN_SHADOW_TEXEL_PX / camera.stitchWidthPx);
  lights.forEach((light, index) => {
    shadowMap.drawOccluders(light);
    shadowMap.illuminateReceivers(
      getCyclicItem(sampleSets, index),
      { ...light, weight: SAMPLE_COUNT * light.weight },
      YARN_LIGHT_WRAP,
    );
    if (light.direction[1] > 0) shadowMap.illuminateReceivers(ground, light, 0);
  });

  const image = drawGround(ground, lights, content.assembly?.view?.background);
  sampleSets.forEach((samples) => shadeYarn(image, samples, scene));
  drawStrayFibers(image, getItem(sampleSets, 0), SAMPLE_COUNT, scene);
  return encodePixels(image, sizePx);
}
