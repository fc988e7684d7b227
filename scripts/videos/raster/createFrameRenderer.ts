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
/** The depths of the yarn on the front of the fabric. */
const FABRIC_FRONT = { minDepth: BACK_DEPTH + 10, maxDepth: -52.5 };
const LAYER_THICKNESS = 0.1;
const STRAND_ID_SPACING = 200;
const CULLING_MARGIN = 30;
const BACK_SHADOW = 60;

interface DrawCall {
  depth: number;
  draw: () => void;
}

/** Returns the sort key of a yarn segment. Each layer above 0 is flattened onto the front of the fabric. */
function getPaintDepth(depth: number, layer: number): number {
  const { minDepth, maxDepth } = FABRIC_FRONT;
  const steppedDepth = Math.round(depth / DEPTH_STEP) * DEPTH_STEP;
  if (layer === 0 || steppedDepth < minDepth || steppedDepth > maxDepth) {
    return steppedDepth;
  }
  const depthFraction = (steppedDepth - minDepth) / (maxDepth - minDepth);
  return maxDepth + (layer + depthFraction) * LAYER_THICKNESS;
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

  function listYarnDrawCalls({ strands, hook, piercingOffset }: Pose): DrawCall[] {
    const drawCalls: DrawCall[] = [];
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
        drawCalls.push({
          depth: isBehindFabric ? getPaintDepth(depth, 0) + PIERCING_DEPTH_OFFSET : getPaintDepth(depth, end.layer),
          draw: () => canvas.drawSegment(start, end, surfaceId, capFraction, shadow),
        });
      });
      strandId += getLastItem(samples).strandDistance + STRAND_ID_SPACING;
    }
    return drawCalls;
  }

  function listSpriteDrawCalls({ hook, piercingOffset, props }: Pose): DrawCall[] {
    const hookDrawCalls = [
      { sprite: sprites.hook, depth: 0 },
      { sprite: sprites.barb, depth: BARB_DEPTH },
    ].flatMap(({ sprite, depth }) => [
      { depth, draw: () => canvas.drawSprite(sprite, hook, piercingOffset) },
      { depth: depth + PIERCING_DEPTH_OFFSET, draw: () => canvas.drawSprite(sprite, hook, -Infinity, piercingOffset) },
    ]);
    return [
      ...hookDrawCalls,
      ...props.map(({ name, frame, depth }) => ({ depth, draw: () => canvas.drawSprite(sprites[name], frame) })),
    ];
  }

  return (pose) => {
    canvas.clear();
    const drawCalls = [...listYarnDrawCalls(pose), ...listSpriteDrawCalls(pose)];
    drawCalls.sort((first, second) => first.depth - second.depth).forEach(({ draw }) => draw());
    canvas.fadeBottom();
    return Buffer.from(canvas.pixels.buffer);
  };
}
