import { getLastItem, getSmoothStep } from '@crochet/geometry/math';

import type { Point } from '../point';
import type { Pose, Strand } from '../pose/pose';
import { sampleStrand, type YarnSample } from '../pose/sampleStrand';
import { BACK_DEPTH, FABRIC_DEPTH } from '../scene';
import { Canvas, type Viewport } from './Canvas';
import type { Sprites } from './sprites';

/** The barb is in front of the yarn that it has caught, and behind the front of a loop on the shaft. */
const BARB_DEPTH = 26;
/** Puts the tip of the hook, and the yarn around it, behind the whole fabric. */
const PIERCING_DEPTH_OFFSET = -170;
/** Strands within one step of depth overlap in their order along the yarn, which prevents flicker. */
const DEPTH_STEP = 7;
const STRAND_ID_SPACING = 200;
const CULLING_MARGIN = 30;
const BACK_SHADOW = 60;

interface Layer {
  depth: number;
  draw: () => void;
}

/** Returns the sine of the turn at `corner`, or 1 at a round end or a turn of more than 90 degrees. */
function getTurn(
  before: YarnSample | undefined,
  { position: corner, followsGate }: YarnSample,
  after: YarnSample | undefined,
): number {
  if (!before || !after || followsGate) {
    return 1;
  }
  const getHeading = (from: Point, to: Point): number => Math.atan2(to[1] - from[1], to[0] - from[0]);
  const radians = getHeading(corner, after.position) - getHeading(before.position, corner);
  return Math.cos(radians) < 0 ? 1 : Math.abs(Math.sin(radians));
}

/** Returns a function that paints a pose and returns its RGBA pixels, which the next call overwrites. */
export function createFrameRenderer(width: number, viewport: Viewport, sprites: Sprites): (pose: Pose) => Buffer {
  const canvas = new Canvas(width, viewport);

  function isVisible({ position: [x, y] }: { position: Point }): boolean {
    const { left, top, size, fadeY } = viewport;
    return Math.max(left - x, x - left - size, top - y, y - fadeY) < CULLING_MARGIN;
  }

  function listYarnLayers({ strands, hook, piercingOffset }: Pose): Layer[] {
    const layers: Layer[] = [];
    let strandId = 0;
    const isStrandVisible = (strand: Strand): boolean => strand.some(({ points }) => points.some(isVisible));
    for (const samples of strands.filter(isStrandVisible).map(sampleStrand)) {
      samples.forEach((end, index) => {
        const start = samples[index - 1];
        strandId += start?.followsGate ? STRAND_ID_SPACING : 0;
        if (!start || !isVisible(end)) {
          return;
        }
        const surfaceId = strandId + start.strandDistance;
        const capFraction = Math.max(getTurn(samples[index - 2], start, end), getTurn(start, end, samples[index + 1]));
        const depth = (start.position[2] + end.position[2]) / 2;
        const shadow = end.followsTip ? 0 : BACK_SHADOW * getSmoothStep(FABRIC_DEPTH + 30, BACK_DEPTH, depth);
        const isBehindFabric = end.followsTip && hook.toLocal(end.position)[0] < piercingOffset;
        layers.push({
          depth: Math.round(depth / DEPTH_STEP) * DEPTH_STEP + (isBehindFabric ? PIERCING_DEPTH_OFFSET : 0),
          draw: () => canvas.drawSegment(start, end, surfaceId, capFraction, shadow),
        });
      });
      strandId += getLastItem(samples).strandDistance + STRAND_ID_SPACING;
    }
    return layers;
  }

  function listSpriteLayers({ hook, piercingOffset, props }: Pose): Layer[] {
    const hookLayers = [
      { sprite: sprites.hook, depth: 0 },
      { sprite: sprites.barb, depth: BARB_DEPTH },
    ].flatMap(({ sprite, depth }) => [
      { depth, draw: () => canvas.drawSprite(sprite, hook, piercingOffset) },
      { depth: depth + PIERCING_DEPTH_OFFSET, draw: () => canvas.drawSprite(sprite, hook, -Infinity, piercingOffset) },
    ]);
    return [
      ...hookLayers,
      ...props.map(({ name, frame, depth }) => ({ depth, draw: () => canvas.drawSprite(sprites[name], frame) })),
    ];
  }

  return (pose) => {
    canvas.clear();
    const layers = [...listYarnLayers(pose), ...listSpriteLayers(pose)];
    layers.sort((first, second) => first.depth - second.depth).forEach(({ draw }) => draw());
    canvas.fadeBottom();
    return Buffer.from(canvas.pixels.buffer);
  };
}
