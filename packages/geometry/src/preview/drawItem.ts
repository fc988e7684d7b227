import type { Item, Model } from '../assembly/buildModel';
import { warpOrnament, type Ornament } from '../assembly/details/ornament';
import type { PhysicalStitch } from '../chart/layoutPhysicalFabric';
import { getSum } from '../chart/numbers';
import { addScaled, interpolatePoints } from '../chart/point';
import type { SheetRow, Surface } from '../surfaces/sheet';
import {
  addVectors,
  getBox,
  getCrossProduct,
  getDotProduct,
  mixVectors,
  normalizeVector,
  subtractVectors,
  toRadians,
  type Box,
  type Vector,
  type Warp,
} from '../surfaces/vector';
import { StrokeBatches, type ShapePath } from './StrokeBatches';

interface Canvas {
  batches: StrokeBatches;
  /** Returns the depth band of a position; a nearer one is higher. */
  getBand: (position: Vector) => number;
  getHex: Model['getHex'];
}

const DEPTH_BAND_COUNT = 8;
const SHADE_COUNT = 5;
const LIGHT_DIRECTION = normalizeVector([-0.5, 0.6, 0.7]);
const STANDING_ELEVATION = 18;
/** A larger item is drawn as a line for each row. */
const MAX_DETAILED_STITCH_COUNT = 6000;
const OVERVIEW_STITCH_STEP = 3;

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
  const across = subtractVectors(surface(addScaled(stitch.top, stitch.direction, 0.27)), top);
  const normal = normalizeVector(getCrossProduct(across, subtractVectors(top, base)));
  const lighting = Math.max(0, Math.sign(normal[2]) * getDotProduct(normal, LIGHT_DIRECTION));
  const brightness = 0.76 + (0.3 * Math.round(lighting * (SHADE_COUNT - 1))) / (SHADE_COUNT - 1);
  const style = { order: 2 * getBand(top) + 3, hex: getHex(stitch.colorKey), brightness, width: 0.4 };
  if (stitch.kind === 'chain') {
    batches.addStroke([addVectors(top, across, -1.6), addVectors(top, across, 1.6)], style);
    return;
  }
  const foot = mixVectors(base, top, 0.14);
  const head = mixVectors(base, top, 0.8);
  batches.addStroke([foot, head], { order: style.order - 3, hex: style.hex, brightness: 0.62, width: 1.15 });
  batches.addStroke([addVectors(head, across, -1), foot, addVectors(head, across, 1)], style);
}

function drawRowOverview(
  { batches, getBand, getHex }: Canvas,
  { stitches, isReversed }: SheetRow,
  surface: Surface,
): void {
  let points: Vector[] = [];
  stitches.forEach(({ base, top, colorKey, stitch }, index) => {
    const endsRun = stitches[index + 1]?.colorKey !== colorKey;
    if (!endsRun && index % OVERVIEW_STITCH_STEP !== 0) return;
    const position = surface(interpolatePoints(base, top, 0.5));
    points.push(position);
    const band = getBand(points[0] ?? position);
    if (!endsRun && getBand(position) === band) return;
    const width = Math.max(1, stitch?.height ?? 1) * 0.6 + 0.7;
    batches.addStroke([...points, position], {
      order: 2 * band,
      hex: getHex(colorKey),
      brightness: isReversed ? 0.9 : 0.98,
      width,
    });
    points = [position];
  });
}

function drawOrnament({ batches, getBand }: Canvas, ornament: Ornament): void {
  if (ornament.kind === 'blush') return;
  const points = ornament.kind === 'strand' ? ornament.points : [ornament.center, ornament.center];
  const order = 2 * Math.max(...points.map(getBand)) + 6;
  batches.addStroke(points, { order, hex: ornament.hex, brightness: 1, width: 2 * ornament.radius });
}

/** Draws `item` in an orthographic view. `box` is the extent of the paths, in stitch widths. */
export function drawItem(item: Item, getHex: Model['getHex'], azimuth: number): { paths: ShapePath[]; box: Box } {
  const isFlat = item.root.shape === 'flat';
  const rotate = createViewRotation(isFlat ? 0 : azimuth, isFlat ? 0 : STANDING_ELEVATION);
  const { minimum, size } = getBox(item.bodySamples.map(rotate));
  const getBand = (position: Vector): number =>
    Math.floor((DEPTH_BAND_COUNT * (position[2] - minimum[2])) / (size[2] + 1));
  const canvas = { batches: new StrokeBatches(), getBand, getHex };

  const layers = item.layers.map(({ listRows, surface }) => ({ rows: listRows(), surface }));
  const stitchCount = getSum(layers.flatMap(({ rows }) => rows.map(({ stitches }) => stitches.length)));
  for (const layer of layers) {
    const surface: Surface = (point) => rotate(layer.surface(point));
    for (const row of layer.rows) {
      if (stitchCount > MAX_DETAILED_STITCH_COUNT) drawRowOverview(canvas, row, surface);
      else row.stitches.forEach((stitch) => drawStitch(canvas, stitch, surface));
    }
  }
  item.listOrnaments().forEach((ornament) => drawOrnament(canvas, warpOrnament(ornament, rotate)));
  return { paths: canvas.batches.listPaths(), box: getBox(canvas.batches.points) };
}
