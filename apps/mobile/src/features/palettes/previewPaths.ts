import { createSequence } from '@crochet/geometry/math';

/** The stitches of one row or round, as SVG path data in a square of `PREVIEW_SIZE`. */
export interface PreviewBand {
  posts: string;
  /** The chain that runs along the top of the stitches. */
  heads: string;
}

export const PREVIEW_SIZE = 160;

const STRIPE = { rowCount: 8, stitchCount: 19 };
const MIN_GRANNY_ROUND_COUNT = 5;
/** As a fraction of the height of a row. */
const POST = { start: 0.16, end: 0.7, head: 0.86 };

function formatLine(...coordinates: number[]): string {
  return `M${coordinates.map((value) => value.toFixed(1)).join(' ')}`;
}

/** Rows of double crochet, from the top. Turning makes alternate rows lean opposite ways. */
export function drawStripes(): { bands: PreviewBand[]; yarnWidth: number } {
  const rowHeight = PREVIEW_SIZE / STRIPE.rowCount;
  const pitch = PREVIEW_SIZE / STRIPE.stitchCount;
  const centers = createSequence(STRIPE.stitchCount + 1, (index) => index * pitch);
  const bands = createSequence(STRIPE.rowCount, (rowIndex) => {
    const getY = (fraction: number): number => (rowIndex + 1 - fraction) * rowHeight;
    const lean = (rowIndex % 2 === 0 ? 0.14 : -0.14) * pitch;
    return {
      posts: centers.map((x) => formatLine(x - lean, getY(POST.start), x + lean, getY(POST.end))).join(''),
      heads: formatLine(0, getY(POST.head), PREVIEW_SIZE, getY(POST.head)),
    };
  });
  return { bands, yarnWidth: 0.85 * pitch };
}

/** The top side of each round of a granny square, around the origin. Round n has n clusters of three stitches. */
export function drawGrannySide(colorCount: number): { bands: PreviewBand[]; yarnWidth: number } {
  const roundCount = Math.max(MIN_GRANNY_ROUND_COUNT, colorCount);
  const centerRadius = 0.35;
  const roundHeight = PREVIEW_SIZE / 2 / (roundCount + centerRadius);
  const pitch = 0.46 * roundHeight;
  const bands = createSequence(roundCount, (roundIndex) => {
    const getY = (fraction: number): number => -(centerRadius + roundIndex + fraction) * roundHeight;
    const clusterCenters = createSequence(roundIndex + 1, (index) => (index - roundIndex / 2) * 1.9 * roundHeight);
    const posts = clusterCenters.flatMap((x) =>
      [-1, 0, 1].map((side) =>
        formatLine(x + 0.6 * side * pitch, getY(POST.start), x + 1.2 * side * pitch, getY(POST.end)),
      ),
    );
    const headY = getY(POST.head);
    const cornerRadius = 0.6 * roundHeight;
    return {
      posts: posts.join(''),
      heads: `${formatLine(headY + cornerRadius, headY, -headY - cornerRadius, headY)}q${cornerRadius} 0 ${cornerRadius} ${cornerRadius}`,
    };
  });
  return { bands, yarnWidth: 0.9 * pitch };
}
