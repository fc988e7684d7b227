import {
  addVectors,
  clamp,
  FULL_TURN,
  getCrossProduct,
  getDotProduct,
  getGaussian,
  getSeparation,
  getUnitVector,
  mixVectors,
  normalizeVector,
  scaleVector,
  type Vector,
} from '@crochet/geometry/math';
import type { Ball } from '@crochet/geometry/model';

import { parseColor } from '../color';
import { hashInteger } from '../random';
import type { Camera } from '../stage/camera';
import { MATERIALS, SEGMENT, type SegmentList } from '../yarn/SegmentList';
import type { VisibilityBuffer } from './rasterizeSegments';
import { createReceivers, readVector, type Receivers, writeVector } from './receivers';

/** The visible surface at a set of pixels. */
export interface YarnSamples extends Receivers {
  pixels: readonly number[];
  albedos: Float32Array;
}

export interface Scene {
  segments: SegmentList;
  camera: Camera;
  visibility: VisibilityBuffer;
  blushes: readonly Ball[];
}

const PLY_COUNT = 4;
/** The length of one turn of a ply, in radii of the yarn. */
const PLY_PITCH = 8;
const PLY_SLOPE = 0.62;
const GROOVE_DARKENING = 0.26;
const FIBERS_PER_PLY = 5;
const FIBER_CONTRAST = 0.17;
/** Plies fade out on yarn that is thinner than this, where they would be noise. */
const FULL_DETAIL_RADIUS_PX = 3.5;
const BLUSH_OPACITY = 0.6;

/** Returns the normal and the brightness of twisted plies on a smooth strand. */
function applyTwist(
  radial: Vector,
  tangent: Vector,
  distanceInRadii: number,
  strength: number,
  camera: Camera,
): [normal: Vector, gain: number] {
  const side = normalizeVector(getCrossProduct(tangent, camera.backward));
  const turn = Math.asin(clamp(getDotProduct(radial, side), -1, 1)) / FULL_TURN;
  const plyPhase = PLY_COUNT * (turn + distanceInRadii / PLY_PITCH);
  const plyOffset = 2 * (plyPhase - Math.floor(plyPhase)) - 1;
  const fiberNoise = hashInteger(Math.floor(FIBERS_PER_PLY * plyPhase + 0.5 * distanceInRadii));
  const acrossPly = addVectors(getCrossProduct(tangent, radial), tangent, FULL_TURN / PLY_PITCH);
  return [
    normalizeVector(addVectors(radial, acrossPly, strength * (PLY_SLOPE * plyOffset + 0.12 * fiberNoise))),
    0.95 + strength * (0.08 + FIBER_CONTRAST * fiberNoise - GROOVE_DARKENING * plyOffset * plyOffset),
  ];
}

function samplePixel(
  samples: YarnSamples,
  index: number,
  pixel: number,
  { segments, camera, visibility }: Scene,
): void {
  const segment = visibility.segmentIndexes[pixel] ?? 0;
  const [fraction, offsetRight, offsetUp] = readVector(visibility.coordinates, pixel);
  const start = segments.getVector(segment, SEGMENT.start);
  const end = segments.getVector(segment, SEGMENT.end);
  const radius = segments.getValue(segment, SEGMENT.radius);
  const tangent = getUnitVector(start, end);
  const height = Math.sqrt(Math.max(0, 1 - offsetRight * offsetRight - offsetUp * offsetUp));
  const sphereNormal = addVectors(
    addVectors(scaleVector(camera.right, offsetRight), camera.up, offsetUp),
    camera.backward,
    height,
  );
  // A little of the axial component stays, so that the cut end of a strand is round.
  const radial = normalizeVector(addVectors(sphereNormal, tangent, -0.85 * getDotProduct(sphereNormal, tangent)));

  const isTwisted = segments.getValue(segment, SEGMENT.material) <= MATERIALS.thread;
  const strength = isTwisted ? Math.min(1, (radius * camera.stitchWidthPx) / FULL_DETAIL_RADIUS_PX) : 0;
  const distance = segments.getValue(segment, SEGMENT.arcLength) + fraction * getSeparation(start, end);
  const [normal, gain] = applyTwist(radial, tangent, distance / radius, strength, camera);
  const [red, green, blue] = segments.getVector(segment, SEGMENT.color);
  writeVector(samples.positions, index, addVectors(mixVectors(start, end, fraction), radial, radius));
  writeVector(samples.normals, index, normal);
  // Grooves are warm, since a neutral darkening makes cream look gray.
  writeVector(samples.albedos, index, [red * (0.2 + 0.8 * gain), green * gain, blue * (1.2 * gain - 0.2)]);
}

function applyBlush({ count, positions, albedos }: YarnSamples, { center, radius, hex }: Ball): void {
  const color = parseColor(hex);
  for (let index = 0; index < count; index++) {
    const distance = getSeparation(readVector(positions, index), center);
    if (distance > 3 * radius) continue;
    writeVector(
      albedos,
      index,
      mixVectors(readVector(albedos, index), color, BLUSH_OPACITY * getGaussian(distance, radius)),
    );
  }
}

/** Computes the position, normal and albedo at each of `pixels`, which must all show a segment. */
export function sampleYarn(pixels: readonly number[], scene: Scene): YarnSamples {
  const samples = { ...createReceivers(pixels.length), pixels, albedos: new Float32Array(3 * pixels.length) };
  pixels.forEach((pixel, index) => samplePixel(samples, index, pixel, scene));
  scene.blushes.forEach((blush) => applyBlush(samples, blush));
  return samples;
}
