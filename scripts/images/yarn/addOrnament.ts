import {
  addVectors,
  FULL_TURN,
  GOLDEN_ANGLE,
  normalizeVector,
  sampleFractions,
  scaleVector,
  type Vector,
} from '@crochet/geometry/math';
import { type Ball, createFrame, type Ornament, YARN_RADIUS } from '@crochet/geometry/model';

import { parseColor } from '../color';
import { getRandomVector } from '../random';
import type { Brush } from './addStitch';

const POMPOM = { coreFraction: 0.82, strandDensity: 2.6, strandRadius: 0.19 };
const BUTTON = { ringSpacing: 0.07, faceRadius: 0.2, threadHex: '#f4e7d5' };

/** Returns the `index`th of `count` directions that are spread evenly over a sphere, from the top down to `minY`. */
export function getFibonacciDirection(index: number, count: number, minY = -1): Vector {
  const y = 1 - ((1 - minY) * (index + 0.5)) / count;
  const radius = Math.sqrt(1 - y * y);
  return [radius * Math.cos(index * GOLDEN_ANGLE), y, radius * Math.sin(index * GOLDEN_ANGLE)];
}

function addPompom({ segments, color, random }: Brush, { center, radius }: Ball): void {
  segments.addCapsule(center, center, POMPOM.coreFraction * radius, color, 'matte');
  const strandCount = Math.round(POMPOM.strandDensity * (radius / POMPOM.strandRadius) ** 2);
  for (let index = 0; index < strandCount; index++) {
    const direction = getFibonacciDirection(index, strandCount);
    const tip = addVectors(
      center,
      normalizeVector(addVectors(direction, getRandomVector(random), 0.09)),
      radius * (1 + 0.06 * random()),
    );
    segments.addStrand(
      [addVectors(center, direction, 0.75 * radius), tip],
      POMPOM.strandRadius,
      scaleVector(color, 1.08 + 0.08 * random()),
    );
  }
}

/** A disc of concentric rings with a raised rim, sewn on with a cross. */
function addButton({ segments, color }: Brush, { center, normal, radius }: Ball): void {
  const frame = createFrame(center, normal);
  const addRing = (ringRadius: number, height: number): void => {
    const points = sampleFractions(24, (turn) =>
      frame([ringRadius * Math.cos(turn * FULL_TURN), height, ringRadius * Math.sin(turn * FULL_TURN)]),
    );
    segments.addStrand(points, BUTTON.faceRadius, color, 'matte');
  };
  const rimRadius = radius - BUTTON.faceRadius;
  for (let ringRadius = 0.05; ringRadius < rimRadius; ringRadius += BUTTON.ringSpacing) addRing(ringRadius, 0);
  addRing(rimRadius, 0.14);
  for (const slope of [-1, 1]) {
    const points = [-1, 0, 1].map((side) =>
      frame([0.22 * radius * side, 0.26 - 0.1 * side * side, 0.22 * radius * side * slope]),
    );
    segments.addStrand(points, 0.08, parseColor(BUTTON.threadHex), 'thread');
  }
}

/** Adds the geometry of `ornament`. Blush has none: it tints the yarn. */
export function addOrnament(brush: Brush, ornament: Ornament): void {
  const { segments, color } = brush;
  if (ornament.kind === 'strand') {
    segments.addStrand(
      ornament.points,
      ornament.radius,
      color,
      ornament.radius < 0.8 * YARN_RADIUS ? 'thread' : 'yarn',
    );
  } else if (ornament.kind === 'eye') {
    segments.addCapsule(ornament.center, ornament.center, ornament.radius, color, 'glossy');
  } else if (ornament.kind === 'pompom') addPompom(brush, ornament);
  else if (ornament.kind === 'button') addButton(brush, ornament);
}
