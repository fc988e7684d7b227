import { BASE_STITCH_IDS, type StitchDefinition } from '@crochet/pattern';

import { createSequence } from '../../math/lists';
import { addScaled, getDirection, getDistance, type Point } from '../../math/point';
import { createGlyphAxes, type GlyphAxes, type Stroke } from './stroke';
import type { SymbolPlacement } from './symbolPlacement';

const MAX_BAR_HALF_WIDTH = 0.3;
const SLASH_HALF_WIDTH = 0.15;
const SLASH_SPACING = 0.27;
/** The position of the slashes along a stem. It is lower in a decrease, whose legs converge at the top. */
const SLASH_FRACTION = 0.62;
const DECREASE_SLASH_FRACTION = 0.38;
const CLUSTER_HALF_WIDTH = 0.38;
/** A shorter cluster has no room for slashes or for more than three legs. */
const MIN_DETAILED_CLUSTER_LENGTH = 1.2;
/** The 3 of "dc3tog". Worked into one stitch, it has three legs and a `consumedCount` of 1. */
const TOGETHER_COUNT = /[2-9](?=tog)/;

/** One slash for each yarn over: none for hdc, one for dc, two for tr. */
function getSlashCount({ baseId }: StitchDefinition): number {
  return Math.max(0, BASE_STITCH_IDS.indexOf(baseId ?? 'sc') - 1);
}

function drawLeg(stitch: StitchDefinition, foot: Point, top: Point, slashFraction: number): Stroke[] {
  const { drawLine } = createGlyphAxes(foot, getDirection(foot, top));
  const length = getDistance(foot, top);
  const slashCount = getSlashCount(stitch);
  const strokes: Stroke[] = [{ points: [foot, top], isCurved: false }];
  for (let index = 0; index < slashCount; index++) {
    const up = length * slashFraction + (index - (slashCount - 1) / 2) * SLASH_SPACING;
    strokes.push(drawLine([-SLASH_HALF_WIDTH, up + 0.09], [SLASH_HALF_WIDTH, up - 0.09]));
  }
  return strokes;
}

function drawBar({ top, tangent, width }: SymbolPlacement): Stroke {
  const halfWidth = Math.min(MAX_BAR_HALF_WIDTH, width * MAX_BAR_HALF_WIDTH);
  return { points: [addScaled(top, tangent, -halfWidth), addScaled(top, tangent, halfWidth)], isCurved: false };
}

function getClusterLegCount(stitch: StitchDefinition): number {
  if (stitch.group === 'decrease') return Math.min(Number(TOGETHER_COUNT.exec(stitch.id)?.[0] ?? 2), 5);
  return stitch.id === 'bobble' || stitch.id === 'popcorn' ? 5 : 3;
}

/** Draws curved legs from one foot. They meet at the top unless `topSpread`, a fraction of the width, is above 0. */
function drawClusterLegs(stitch: StitchDefinition, axes: GlyphAxes, length: number, topSpread: number): Stroke[] {
  const isDetailed = length >= MIN_DETAILED_CLUSTER_LENGTH;
  const legCount = Math.min(getClusterLegCount(stitch), isDetailed ? 5 : 3);
  const slashHalfWidth = legCount > 3 ? 0.055 : 0.09;
  const halfWidth = legCount > 3 ? CLUSTER_HALF_WIDTH : CLUSTER_HALF_WIDTH * 0.85;
  return createSequence(legCount, (index) => {
    const right = halfWidth * ((2 * index) / (legCount - 1) - 1);
    const control = (right * 4) / 3;
    const leg = axes.drawCurve([0, 0], [control, length * 0.3], [control, length * 0.75], [right * topSpread, length]);
    const up = length * 0.52;
    const slash = axes.drawLine([right - slashHalfWidth, up + 0.07], [right + slashHalfWidth, up - 0.07]);
    return isDetailed && getSlashCount(stitch) > 0 ? [leg, slash] : [leg];
  }).flat();
}

/** Draws a stitch with a stem: half double crochet and taller, their decreases, and clusters. */
export function drawTallStitch(stitch: StitchDefinition, placement: SymbolPlacement): Stroke[] {
  const { foot, top, legFeet } = placement;
  if (legFeet.length > 1) {
    return [
      ...legFeet.flatMap((legFoot) => drawLeg(stitch, legFoot, top, DECREASE_SLASH_FRACTION)),
      drawBar(placement),
    ];
  }
  if (stitch.group !== 'special' && stitch.group !== 'decrease') {
    return [...drawLeg(stitch, foot, top, SLASH_FRACTION), drawBar(placement)];
  }
  const axes = createGlyphAxes(foot, getDirection(foot, top));
  const length = getDistance(foot, top);
  return stitch.id === 'popcorn'
    ? [...drawClusterLegs(stitch, axes, length - 0.22, 0.7), axes.drawEllipse([0, length - 0.11], 0.32, 0.12)]
    : [...drawClusterLegs(stitch, axes, length, 0), drawBar(placement)];
}
