import type { Item, Model } from '../assembly/buildModel';
import { type Ornament, warpOrnament } from '../assembly/details/ornament';
import type { PhysicalStitch } from '../chart/layoutPhysicalFabric';
import { getSum } from '../math/numbers';
import { addScaled, interpolatePoints } from '../math/point';
import {
  addVectors,
  type Box,
  getBox,
  getCrossProduct,
  getDotProduct,
  mixVectors,
  normalizeVector,
  subtractVectors,
  toRadians,
  type Vector,
  type Warp,
} from '../math/vector';
import type { SheetRow, Surface } from '../surfaces/sheet';
import { type ShapePath, StrokeBatches } from './StrokeBatches';

interface Canvas {
  batches: StrokeBatches;
  /** Returns the depth band of a position; a nearer one is higher. */
  getBand: (position: Vector) => number;
  getHex: Model['getHex'];
}

const DEPTH_BAND_COUNT = 8;
const SHADE_COUNT = 5;
const LIGHT_DIRECTION = normalizeVector([-0.5, 0.6, 0.7]);
const STANDING_ELEVATION_DEGREES = 18;
/** A larger item is drawn as a line for each row. */
const MAX_DETAILED_STITCH_COUNT = 6000;
const OVERVIEW_STITCH_STEP = 3;
/** The painting order of a stroke is that of its band's underlay plus the offset of its kind. */
const ORDERS_PER_BAND = 2;
const ORDER_OFFSETS = { stitch: 3, ornament: 6 };
const BRIGHTNESS = { minimum: 0.76, range: 0.3 };
/** Widths are in stitch widths, and fractions run from the base of a stitch to its top. */
const V_SHAPE = { halfWidth: 0.27, strokeWidth: 0.4, footFraction: 0.14, headFraction: 0.8 };
const UNDERLAY_STYLE = { brightness: 0.62, width: 1.15 };
const ROW_LINE = { baseWidth: 0.7, widthPerHeight: 0.6, brightness: 0.98, reversedBrightness: 0.9 };
/** The length of a chain divided by the width of a V. */
const CHAIN_WIDTH_RATIO = 1.6;

/** Rotates into a space in which the viewer looks down the z axis. */
function createViewRotation(azimuthDegrees: number, elevationDegrees: number): Warp {
  const [azimuth, elevation] = [toRadians(azimuthDegrees), toRadians(elevationDegrees)];
  const right: Vector = [Math.cos(azimuth), 0, -Math.sin(azimuth)];
  const up: Vector = [
    -Math.sin(azimuth) * Math.sin(elevation),
    Math.cos(elevation),
    -Math.cos(azimuth) * Math.sin(elevation),
  ];
  const backward = getCrossProduct(right, up);
  return (position) => [getDotProduct(position, right), getDotProduct(position, up), getDotProduct(position, backward)];
}

/** Draws a V on a dark underlay. The underlay of a band goes beneath the Vs of the band behind it, to hide the seam. */
function drawStitch({ batches, getBand, getHex }: Canvas, stitch: PhysicalStitch, surface: Surface): void {
  const base = surface(stitch.base);
  const top = surface(stitch.top);
  const across = subtractVectors(surface(addScaled(stitch.top, stitch.direction, V_SHAPE.halfWidth)), top);
  const normal = normalizeVector(getCrossProduct(across, subtractVectors(top, base)));
  const lighting = Math.max(0, Math.sign(normal[2]) * getDotProduct(normal, LIGHT_DIRECTION));
  const brightness =
    BRIGHTNESS.minimum + (BRIGHTNESS.range * Math.round(lighting * (SHADE_COUNT - 1))) / (SHADE_COUNT - 1);
  const style = {
    order: ORDERS_PER_BAND * getBand(top) + ORDER_OFFSETS.stitch,
    hex: getHex(stitch.colorKey),
    brightness,
    width: V_SHAPE.strokeWidth,
  };
  if (stitch.kind === 'chain') {
    batches.addStroke([addVectors(top, across, -CHAIN_WIDTH_RATIO), addVectors(top, across, CHAIN_WIDTH_RATIO)], style);
    return;
  }
  const foot = mixVectors(base, top, V_SHAPE.footFraction);
  const head = mixVectors(base, top, V_SHAPE.headFraction);
  batches.addStroke([foot, head], { ...UNDERLAY_STYLE, order: style.order - ORDER_OFFSETS.stitch, hex: style.hex });
  batches.addStroke([addVectors(head, across, -1), foot, addVectors(head, across, 1)], style);
}

function drawRowLine({ batches, getBand, getHex }: Canvas, { stitches, isReversed }: SheetRow, surface: Surface): void {
  let points: Vector[] = [];
  stitches.forEach(({ base, top, colorKey, stitch }, index) => {
    const endsRun = stitches[index + 1]?.colorKey !== colorKey;
    if (!endsRun && index % OVERVIEW_STITCH_STEP !== 0) return;
    const position = surface(interpolatePoints(base, top, 0.5));
    points.push(position);
    const band = getBand(points[0] ?? position);
    if (!endsRun && getBand(position) === band) return;
    const width = Math.max(1, stitch?.height ?? 1) * ROW_LINE.widthPerHeight + ROW_LINE.baseWidth;
    batches.addStroke([...points, position], {
      order: ORDERS_PER_BAND * band,
      hex: getHex(colorKey),
      brightness: isReversed ? ROW_LINE.reversedBrightness : ROW_LINE.brightness,
      width,
    });
    points = [position];
  });
}

function drawOrnament({ batches, getBand }: Canvas, ornament: Ornament): void {
  if (ornament.kind === 'blush') return;
  const points = ornament.kind === 'strand' ? ornament.points : [ornament.center, ornament.center];
  const order = ORDERS_PER_BAND * Math.max(...points.map(getBand)) + ORDER_OFFSETS.ornament;
  batches.addStroke(points, { order, hex: ornament.hex, brightness: 1, width: 2 * ornament.radius });
}

/** Draws `item` in an orthographic view. `box` is the extent of the paths, in stitch widths. */
export function drawItem(item: Item, getHex: Model['getHex'], azimuth: number): { paths: ShapePath[]; box: Box } {
  const isFlat = item.root.shape === 'flat';
  const rotate = createViewRotation(isFlat ? 0 : azimuth, isFlat ? 0 : STANDING_ELEVATION_DEGREES);
  const { minimum, size } = getBox(item.bodySamples.map(rotate));
  const getBand = (position: Vector): number =>
    Math.floor((DEPTH_BAND_COUNT * (position[2] - minimum[2])) / (size[2] + 1));
  const canvas = { batches: new StrokeBatches(), getBand, getHex };

  const layers = item.layers.map(({ listRows, surface }) => ({ rows: listRows(), surface }));
  const stitchCount = getSum(layers.flatMap(({ rows }) => rows.map(({ stitches }) => stitches.length)));
  for (const layer of layers) {
    const surface: Surface = (point) => rotate(layer.surface(point));
    for (const row of layer.rows) {
      if (stitchCount > MAX_DETAILED_STITCH_COUNT) drawRowLine(canvas, row, surface);
      else row.stitches.forEach((stitch) => drawStitch(canvas, stitch, surface));
    }
  }
  item.listOrnaments().forEach((ornament) => drawOrnament(canvas, warpOrnament(ornament, rotate)));
  return { paths: canvas.batches.listPaths(), box: getBox(canvas.batches.points) };
}
