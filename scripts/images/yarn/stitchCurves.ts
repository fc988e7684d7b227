import { createSequence, FULL_TURN, sampleFractions, type Vector } from '@crochet/geometry/math';

/**
 * The control points of one strand of a stitch, as [across, along, outward]. `along` runs from 0 at the base to 1 at
 * the top; the other two are in stitch widths.
 */
export type Curve = readonly Vector[];

// prettier-ignore
export const TOP_LOOPS: readonly Curve[] = [
  [[-0.6, 0.93, -0.05], [-0.2, 0.95, 0.17], [0.35, 0.96, 0.22], [0.72, 0.98, -0.02]],
  [[-0.6, 0.95, -0.1], [-0.2, 0.99, -0.28], [0.35, 1, -0.32], [0.72, 0.98, -0.08]],
];

// prettier-ignore
export const SC_FRONT: readonly Curve[] = [
  [[0.02, -0.25, -0.25], [-0.04, -0.1, 0.2], [-0.16, 0.28, 0.38], [-0.27, 0.66, 0.24], [-0.22, 0.88, -0.15]],
  [[0.08, -0.25, -0.25], [0.12, -0.08, 0.16], [0.2, 0.28, 0.33], [0.31, 0.64, 0.22], [0.26, 0.88, -0.15]],
  [[-0.42, 0.3, -0.1], [-0.15, 0.4, -0.3], [0.25, 0.5, -0.3], [0.58, 0.45, -0.05]],
];

/** The wrong side shows two short legs under a horizontal bar. */
// prettier-ignore
export const SC_BACK: readonly Curve[] = [
  [[-0.1, -0.25, -0.2], [-0.15, -0.08, 0.22], [-0.2, 0.25, 0.28], [-0.18, 0.7, -0.12]],
  [[0.14, -0.25, -0.2], [0.19, -0.08, 0.2], [0.23, 0.25, 0.26], [0.22, 0.7, -0.12]],
  [[-0.5, 0.45, -0.05], [-0.2, 0.54, 0.32], [0.22, 0.62, 0.34], [0.55, 0.6, -0.02]],
];

// prettier-ignore
export const HDC_POST: readonly Curve[] = [
  [[-0.03, -0.2, -0.2], [-0.08, -0.1, 0.23], [-0.18, 0.2, 0.36], [-0.26, 0.55, 0.2], [-0.2, 0.9, -0.12]],
  [[0.1, -0.2, -0.2], [0.13, -0.1, 0.2], [0.2, 0.2, 0.32], [0.28, 0.55, 0.18], [0.24, 0.9, -0.12]],
  [[-0.45, 0.42, -0.1], [-0.22, 0.54, 0.3], [0.18, 0.7, 0.35], [0.48, 0.82, -0.04]],
  [[0, -0.1, -0.25], [0.05, 0.4, -0.35], [0.05, 0.95, -0.2]],
];

// prettier-ignore
export const DC_POST: readonly Curve[] = [
  [[-0.05, -0.2, -0.2], [-0.1, -0.12, 0.24], [-0.17, 0.08, 0.36], [-0.21, 0.3, 0.16], [-0.12, 0.45, -0.15]],
  [[0.1, -0.2, -0.2], [0.13, -0.12, 0.22], [0.19, 0.08, 0.34], [0.23, 0.34, 0.16], [0.14, 0.52, -0.15]],
  [[-0.2, 0.22, -0.2], [-0.28, 0.3, 0.14], [0, 0.45, 0.34], [0.3, 0.62, 0.14], [0.3, 0.8, -0.2]],
  [[0, 0.42, -0.1], [-0.12, 0.56, 0.22], [-0.22, 0.76, 0.25], [-0.2, 0.95, -0.1]],
  [[0.02, 0.5, -0.1], [0.1, 0.64, 0.24], [0.22, 0.82, 0.25], [0.26, 0.97, -0.1]],
  [[0, -0.2, -0.2], [0.05, 0.05, -0.45], [-0.08, 0.45, -0.25], [0.05, 0.95, -0.2]],
];

/** A chain that runs across, centered on the origin. All of its coordinates are in stitch widths. */
// prettier-ignore
export const CHAIN: readonly Curve[] = [
  [[-0.6, 0, -0.12], [-0.2, -0.16, 0.14], [0.3, -0.23, 0.18], [0.7, 0, 0]],
  [[-0.6, 0, -0.12], [-0.2, 0.16, 0.14], [0.3, 0.23, 0.18], [0.7, 0, 0]],
  [[-0.5, 0, -0.1], [0, 0, -0.28], [0.5, 0, -0.1]],
];

/** The loop of the stitch below that stays free when only its other loop is worked. */
// prettier-ignore
export const FREE_LOOP: Curve = [[-0.62, -0.02, 0.3], [-0.25, 0, 0.52], [0.3, 0.02, 0.55], [0.68, 0.03, 0.32]];

// prettier-ignore
export const PILE_LOOP: Curve = [
  [-0.15, 0.5, 0.2], [-0.4, 0.4, 1.2], [-0.3, 0.1, 2], [0.3, 0.1, 2], [0.4, 0.4, 1.2], [0.15, 0.5, 0.2],
];

/** Returns the post of a treble or taller stitch: two legs, with a diagonal strand for each yarn over. */
export function createTallPost(wrapCount: number): Curve[] {
  const legs = [-1, 1].map((side) =>
    sampleFractions(2 * wrapCount + 2, (along): Vector => {
      const outward = 0.08 - 0.22 * Math.cos(FULL_TURN * (wrapCount + 1) * along);
      return [side * (0.13 + 0.08 * along), 1.08 * along - 0.12, outward];
    }),
  );
  const wraps = createSequence(wrapCount, (index) =>
    sampleFractions(4, (fraction): Vector => {
      const angle = 1.4 * Math.PI * (fraction - 0.5);
      return [0.32 * Math.sin(angle), (index + 0.5 + 0.8 * fraction) / (wrapCount + 1), 0.35 * Math.cos(angle)];
    }),
  );
  return [...legs, ...wraps];
}

/** Returns strands that bulge like the segments of an orange, as those of a bobble or a puff do. */
export function createBulge(strandCount: number, halfWidth: number, depth: number, overhang: number): Curve[] {
  return sampleFractions(strandCount - 1, (position) => {
    const longitude = 2.7 * (position - 0.5);
    return sampleFractions(6, (fraction): Vector => {
      const girth = Math.sin(Math.PI * (0.04 + 0.92 * fraction));
      const along = 0.5 - (0.5 + overhang * girth) * Math.cos(Math.PI * fraction);
      return [
        halfWidth * girth * Math.sin(longitude + 0.4 * (fraction - 0.5)),
        along,
        depth * girth ** 0.7 * (0.35 + 0.65 * Math.cos(longitude)),
      ];
    });
  });
}
