import type { Detail, EmbroideryShape } from '@crochet/pattern';

import { sampleFractions } from '../../math/interpolation';
import { createSequence } from '../../math/lists';
import type { Point } from '../../math/point';
import { FULL_TURN, type Warp } from '../../math/vector';
import { createPath } from '../../surfaces/outline';
import { createStrand, type Strand } from './ornament';

type Line = (readonly [x: number, y: number])[];
type Embroidery = Extract<Detail, { kind: 'embroidery' }>;

export const THREAD_HEX = '#3a2a24';
const THREAD_RADIUS = 0.13;
const EMBROIDERY_YARN_RADIUS = 0.19;
const SATIN_SPACING = 0.22;
/** Heights above the middle of the fabric. */
const SURFACE_HEIGHT = 0.72;
const ENTRY_HEIGHT = 0.4;
const SAMPLE_SPACING = 0.3;
const MIN_INTERVAL_COUNT = 3;
/** Coordinates of a shape are in units of its width. A `taper` of 1 would shrink the outer lines of an oval to points. */
const OVAL = { halfWidth: 0.42, taper: 0.8 };
/** The fractions are of a half circle, and `endSine` is about the sine of its angle at the ends of the arc. */
const ARC = { intervalCount: 8, startFraction: 0.1, spanFraction: 0.8, endSine: 0.3 };
const NOSE = { topHalfWidth: 0.45, topY: 0.38, topCurvature: 0.08, tipHalfWidth: 0.04, tipY: -0.3 };
const KNOT_SPIRAL = { intervalCount: 12, radius: 0.4, radians: 12 };

/** Returns lines side by side across a shape that is `size` stitches wide. `position` runs from -1 to 1. */
function createSatin(size: number, createLine: (position: number) => Line): Line[] {
  return sampleFractions(Math.ceil(size / SATIN_SPACING), (fraction) => createLine(2 * fraction - 1));
}

function createOval(size: number, height: number): Line[] {
  return createSatin(size, (position) => {
    const halfHeight = (height / 2) * Math.sqrt(1 - OVAL.taper * position ** 2);
    return [
      [OVAL.halfWidth * position, halfHeight],
      [OVAL.halfWidth * position, -halfHeight],
    ];
  });
}

/** Returns an arc from `startX` to `endX` whose middle is `sag` below its ends, which are at `y`. */
function createArc(startX: number, endX: number, y: number, sag: number): Line {
  return sampleFractions(ARC.intervalCount, (fraction) => {
    const angle = Math.PI * (ARC.startFraction + ARC.spanFraction * fraction);
    return [startX + ((endX - startX) * (1 - Math.cos(angle))) / 2, y - sag * (Math.sin(angle) - ARC.endSine)];
  });
}

function createNose(size: number): Line[] {
  return createSatin(size, (position) => [
    [NOSE.topHalfWidth * position, NOSE.topY - NOSE.topCurvature * position ** 2],
    [NOSE.tipHalfWidth * position, NOSE.tipY],
  ]);
}

function createRays(count: number, startAngle: number): Line[] {
  return createSequence(count, (index) => {
    const angle = startAngle + (FULL_TURN * index) / count;
    return [
      [0, 0],
      [0.5 * Math.sin(angle), 0.5 * Math.cos(angle)],
    ];
  });
}

function createKnot(): Line {
  return sampleFractions(KNOT_SPIRAL.intervalCount, (fraction) => {
    const [radius, angle] = [KNOT_SPIRAL.radius * fraction, KNOT_SPIRAL.radians * fraction];
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

/** Each shape is one unit wide. `size` is its usual width in stitches. */
const SHAPES: Record<EmbroideryShape, { size: number; createLines: (size: number) => Line[] }> = {
  eye: { size: 1.1, createLines: (size) => createOval(size, 1.5) },
  sleepingEye: { size: 2.6, createLines: () => [createArc(-0.5, 0.5, 0.1, 0.45)] },
  happyEye: { size: 2.4, createLines: () => [createArc(-0.5, 0.5, -0.1, -0.5)] },
  nose: { size: 2, createLines: createNose },
  noseAndMouth: {
    size: 2.2,
    createLines: (size) => [
      ...createNose(size),
      [
        [0, -0.15],
        [0, -0.65],
      ],
      createArc(0, 0.55, -0.58, 0.26),
      createArc(0, -0.55, -0.58, 0.26),
    ],
  },
  smile: { size: 2.6, createLines: () => [createArc(-0.5, 0.5, 0.12, 0.42)] },
  whiskers: {
    size: 3,
    createLines: () =>
      [-1, 0, 1].map((slope) => [
        [-0.5, 0.1 * slope],
        [0.5, 0.32 * slope],
      ]),
  },
  eyebrow: {
    size: 1.6,
    createLines: () => [
      [
        [-0.5, 0.18],
        [0.5, -0.18],
      ],
    ],
  },
  oval: { size: 2, createLines: (size) => createOval(size, 0.7) },
  dash: {
    size: 2,
    createLines: () => [
      [
        [-0.5, 0],
        [0.5, 0],
      ],
    ],
  },
  bar: {
    size: 1.2,
    createLines: () => [
      [
        [0, -0.5],
        [0, 0.5],
      ],
    ],
  },
  toes: {
    size: 2,
    createLines: () =>
      [-0.35, 0.35].map((x) => [
        [x, -0.5],
        [x, 0.5],
      ]),
  },
  cross: { size: 2, createLines: () => createRays(4, Math.PI / 4) },
  star: { size: 3, createLines: () => createRays(6, 0) },
  vee: {
    size: 1.4,
    createLines: () =>
      [-0.5, 0.5].map((x) => [
        [0, -0.45],
        [x, 0.45],
      ]),
  },
  knot: { size: 0.7, createLines: () => [createKnot()] },
};

export function getEmbroideryWidth(shape: EmbroideryShape, size: number | undefined): number {
  return size ?? SHAPES[shape].size;
}

function listLines({ shape, size }: Embroidery): Point[][] {
  const scale = typeof shape === 'string' ? getEmbroideryWidth(shape, size) : 1;
  const lines = typeof shape === 'string' ? SHAPES[shape].createLines(scale) : shape;
  return lines.map((line) => line.map(([x, y]) => ({ x: x * scale, y: y * scale })));
}

/** Lays the lines of `embroidery` on the fabric through `decal`. Each enters the fabric at both ends. */
export function createEmbroidery(embroidery: Embroidery, hex: string, decal: Warp): Strand[] {
  return listLines(embroidery).map((line) => {
    const path = createPath(line);
    const points = sampleFractions(
      Math.max(MIN_INTERVAL_COUNT, Math.ceil(path.length / SAMPLE_SPACING)),
      (fraction) => {
        const { x, y } = path.getPoint(fraction);
        return decal([x, y, fraction === 0 || fraction === 1 ? ENTRY_HEIGHT : SURFACE_HEIGHT]);
      },
    );
    return createStrand(points, hex, embroidery.color ? EMBROIDERY_YARN_RADIUS : THREAD_RADIUS);
  });
}
