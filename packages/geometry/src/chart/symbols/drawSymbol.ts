import type { Loop, StitchDefinition } from '@crochet/pattern';

import { addScaled, getDirection, getDistance } from '../../math/point';
import { drawShortStitch } from './drawShortStitch';
import { drawTallStitch } from './drawTallStitch';
import { createGlyphAxes, type GlyphAxes, type Stroke } from './stroke';
import type { SymbolPlacement } from './symbolPlacement';

const CHAIN_HALF_THICKNESS = 0.17;

/** A mark at the foot of a symbol that shows where the hook is inserted. */
interface FootMark {
  stroke: Stroke;
  height: number;
}

function drawFootMark(stitch: StitchDefinition, loop: Loop, axes: GlyphAxes): FootMark | null {
  const { drawCurve, drawEllipse, drawLine } = axes;
  if (stitch.post !== null) {
    const side = stitch.post === 'front' ? 1 : -1;
    return {
      stroke: drawCurve([0, 0.42], [side * 0.46, 0.4], [side * 0.3, -0.22], [side * -0.16, 0.08]),
      height: 0.42,
    };
  }
  if (stitch.group === 'foundation') return { stroke: drawEllipse([0, 0.13], 0.32, 0.15), height: 0.3 };
  if (stitch.group === 'extended' && stitch.height > 1)
    return { stroke: drawEllipse([0, 0.2], 0.12, 0.2), height: 0.4 };
  switch (stitch.id === 'invdec' ? 'front' : loop) {
    case 'back':
      return { stroke: drawCurve([-0.22, 0], [-0.16, 0.22], [0.16, 0.22], [0.22, 0]), height: 0.24 };
    case 'front':
      return { stroke: drawCurve([-0.22, 0.17], [-0.16, -0.05], [0.16, -0.05], [0.22, 0.17]), height: 0.24 };
    case 'third':
      return { stroke: drawLine([-0.22, 0.04], [0.22, 0.04]), height: 0.22 };
    case 'both':
      return null;
  }
}

/** Draws a filled dot with strokes alone, so that a whole row needs only one SVG path. */
function drawDot({ drawEllipse, drawLine }: GlyphAxes, up: number): Stroke[] {
  return [drawEllipse([0, up], 0.11, 0.07), drawLine([-0.07, up], [0.07, up])];
}

function drawPicot(axes: GlyphAxes): Stroke[] {
  const { drawEllipse } = axes;
  return [
    ...drawDot(axes, 0.1),
    drawEllipse([-0.27, 0.42], 0.11, 0.2),
    drawEllipse([0.27, 0.42], 0.11, 0.2),
    drawEllipse([0, 0.76], 0.2, 0.11),
  ];
}

/** Returns the strokes of the standard chart symbol of a stitch. */
export function drawSymbol(placement: SymbolPlacement): Stroke[] {
  const { stitch, loop, foot, top } = placement;
  const upDirection = getDirection(foot, top);
  const axes = createGlyphAxes(foot, upDirection);
  const length = getDistance(foot, top);
  const middle = length / 2;
  if (stitch === null) return [axes.drawLine([-0.15, middle], [0.15, middle])];
  if (stitch.id === 'ch') return [axes.drawEllipse([0, middle], Math.min(CHAIN_HALF_THICKNESS, length / 3.6), middle)];
  if (stitch.id === 'mr') return [axes.drawEllipse([0, middle], middle, middle)];
  if (stitch.id === 'picot') return drawPicot(axes);
  if (stitch.id === 'custom') return [axes.drawLine([0, 0], [0.3, middle], [0, length], [-0.3, middle], [0, 0])];

  const footMark = drawFootMark(stitch, loop, axes);
  const markHeight = footMark?.height ?? 0;
  const markStrokes = footMark ? [footMark.stroke] : [];
  if (stitch.id === 'slst') return [...markStrokes, ...drawDot(axes, Math.max(middle, markHeight + 0.1))];
  const stemFoot = addScaled(foot, upDirection, markHeight);
  const bodyStrokes =
    stitch.height > 1
      ? drawTallStitch(stitch, footMark ? { ...placement, foot: stemFoot } : placement)
      : drawShortStitch(stitch, createGlyphAxes(stemFoot, upDirection), length - markHeight);
  return [...markStrokes, ...bodyStrokes];
}
