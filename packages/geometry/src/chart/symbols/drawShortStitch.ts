import type { StitchDefinition } from '@crochet/pattern';

import type { GlyphAxes, Stroke } from './stroke';

const CROSS_RADIUS = 0.25;
const SHAPING_CROSS_RADIUS = 0.13;
const SHAPING_HALF_WIDTH = 0.46;
const TRIPLE_INCREASE_HALF_WIDTH = 0.62;
const SHAPING_HALF_HEIGHT = 0.36;

function drawCross({ drawLine }: GlyphAxes, up: number, radius: number): Stroke[] {
  return [
    drawLine([-radius, up - radius], [radius, up + radius]),
    drawLine([-radius, up + radius], [radius, up - radius]),
  ];
}

/** Draws a small cross within a V (`openingSign` 1) or an inverted V (-1). A third leg is a line through the middle. */
function drawShaping(axes: GlyphAxes, length: number, openingSign: 1 | -1, legCount: number): Stroke[] {
  const halfHeight = Math.min(SHAPING_HALF_HEIGHT, length / 2);
  const halfWidth = legCount > 2 && openingSign === 1 ? TRIPLE_INCREASE_HALF_WIDTH : SHAPING_HALF_WIDTH;
  const opening = length / 2 + openingSign * halfHeight;
  const apex = length / 2 - openingSign * halfHeight;
  const crossCenter = opening - openingSign * SHAPING_CROSS_RADIUS;
  return [
    axes.drawLine([-halfWidth, opening], [0, apex], [halfWidth, opening]),
    ...drawCross(axes, crossCenter, SHAPING_CROSS_RADIUS),
    ...(legCount > 2 ? [axes.drawLine([0, apex], [0, crossCenter])] : []),
  ];
}

/** Draws a stitch of the single crochet family, whose symbol has a fixed size and is centered within `length`. */
export function drawShortStitch(stitch: StitchDefinition, axes: GlyphAxes, length: number): Stroke[] {
  const { drawLine, drawCurve } = axes;
  const middle = length / 2;
  if (stitch.group === 'increase') return drawShaping(axes, length, 1, stitch.producedCount ?? 2);
  if (stitch.group === 'decrease') return drawShaping(axes, length, -1, stitch.consumedCount);
  switch (stitch.id) {
    case 'revsc': {
      const wave = middle + 0.32;
      const tilde = drawCurve([-0.28, wave], [-0.08, wave + 0.26], [0.08, wave - 0.26], [0.28, wave]);
      return [...drawCross(axes, middle - 0.14, 0.22), tilde];
    }
    case 'esc':
      return [...drawCross(axes, length - CROSS_RADIUS, CROSS_RADIUS), drawLine([0, 0], [0, length - CROSS_RADIUS])];
    case 'spike':
      return [...drawCross(axes, length - 0.2, 0.2), drawLine([-0.2, length - 0.4], [0, -0.1], [0.2, length - 0.4])];
    case 'loop': {
      const rim = middle + 0.3;
      return [
        ...drawCross(axes, middle + 0.16, 0.16),
        drawCurve([-0.34, rim], [-0.36, -0.2], [0.36, -0.2], [0.34, rim]),
      ];
    }
    default:
      return drawCross(axes, middle, Math.min(CROSS_RADIUS, middle));
  }
}
