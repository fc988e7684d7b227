import { createSequence, getItem, getLastItem } from '../math/lists';
import { getDistance, type Point } from '../math/point';
import { FULL_TURN } from '../math/vector';
import { LAYER_SPACING } from './createTube';
import type { FlatForm } from './form';
import type { TubeRound } from './layoutTube';
import { createPath, getExtent } from './outline';
import type { Sheet, SheetRow, Surface } from './sheet';

const OUTLINE_SAMPLE_COUNT = 96;
const COIL_CORE_RADIUS = 0.35;
/** The length of a coil as a fraction of its foundation chain. */
const COIL_LENGTH_SCALE = 0.75;
const ROLL_LAYER_SPACING = 0.8 * LAYER_SPACING;
/** `edgeMargin` is in spacings of the outline's samples, and `seamHalfDepth` in stitch widths. */
const PILLOW = { edgeMargin: 0.21, sideContraction: 0.35, maxBulge: 1.2, bulgeExponent: 0.8, seamHalfDepth: 0.25 };

function toForm({ rows, outline, listDrawnRows }: Sheet, surface: Surface, backSurface?: Surface): FlatForm {
  const surfaces = backSurface ? [surface, backSurface] : [surface];
  const layers = surfaces.map((layerSurface) => ({ listRows: listDrawnRows, surface: layerSurface }));
  return { kind: 'flat', rows, outline, surface, layers };
}

export function createFlatForm(sheet: Sheet): FlatForm {
  const { center } = getExtent(sheet.outline);
  return toForm(sheet, ({ x, y }) => [x - center.x, y - center.y, 0]);
}

/** Sews two copies of `sheet` together around their edge, and fills them to `depthRatio` times their width. */
export function createPillow(sheet: Sheet, depthRatio: number): FlatForm {
  const { width, height, center } = getExtent(sheet.outline);
  const path = createPath([...sheet.outline, getItem(sheet.outline, 0)]);
  const edgePoints = createSequence(OUTLINE_SAMPLE_COUNT, (index) => path.getPoint(index / OUTLINE_SAMPLE_COUNT));
  const edgeMargin = (PILLOW.edgeMargin * path.length) / OUTLINE_SAMPLE_COUNT;
  // A soft minimum of the distances to the edge, which has no ridges along the diagonals.
  const getClearance = (point: Point): number => {
    const sum = edgePoints.reduce((total, { x, y }) => total + 1 / ((point.x - x) ** 2 + (point.y - y) ** 2), 0);
    return Math.max(0, 1 / Math.sqrt(sum) - edgeMargin);
  };
  const maxClearance = Math.max(0.01, getClearance(center));
  const halfDepth = (depthRatio * Math.min(width, height)) / 2;
  const cornerDistance = Math.max(...edgePoints.map((point) => getDistance(point, center)));

  const createPanel =
    (side: number): Surface =>
    (point) => {
      // Filling draws the middle of each side inwards, and leaves the corners.
      const scale = 1 - PILLOW.sideContraction * depthRatio * (1 - (getDistance(point, center) / cornerDistance) ** 2);
      const bulge = halfDepth * Math.min(PILLOW.maxBulge, getClearance(point) / maxClearance) ** PILLOW.bulgeExponent;
      return [(point.x - center.x) * scale, (point.y - center.y) * scale, side * (PILLOW.seamHalfDepth + bulge)];
    };
  return toForm(sheet, createPanel(1), createPanel(-1));
}

/** Lays rows out as a straight strip along the y axis, however much they increase. The foundation is at x = 0. */
function createStrip(rounds: readonly TubeRound[]): Sheet {
  const length = getItem(rounds, 0).perimeter || getItem(rounds, 1).perimeter;
  const width = getLastItem(rounds).level;
  const rows = rounds.map((round): SheetRow => {
    const stitches = round.stitches.map((stitch) => {
      const mapPoint = ({ x, y }: Point): Point => ({ x: y, y: (x - Math.floor(stitch.top.x)) * length });
      const direction = { x: 0, y: -length / round.perimeter };
      return { ...stitch, top: mapPoint(stitch.top), base: mapPoint(stitch.base), legBases: [], direction };
    });
    return { ...round, stitches };
  });
  const outline = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: length },
    { x: 0, y: length },
  ];
  return { rows: rows.slice(1), listDrawnRows: () => rows, outline };
}

/** Twists a strip with many increases into the corkscrew that it forms by itself. */
export function createCoil(rounds: readonly TubeRound[]): FlatForm {
  const strip = createStrip(rounds);
  const { width, height } = getExtent(strip.outline);
  const turnCount = getLastItem(rounds).perimeter / (FULL_TURN * (COIL_CORE_RADIUS + width));
  return toForm(strip, ({ x, y }) => {
    const angle = (FULL_TURN * turnCount * y) / height;
    const radius = COIL_CORE_RADIUS + x;
    return [radius * Math.cos(angle), COIL_LENGTH_SCALE * (y - height / 2), radius * Math.sin(angle)];
  });
}

/** Rolls a strip along its foundation into a rose that faces the viewer. The outer petals lean outwards. */
export function createRoll(rounds: readonly TubeRound[]): FlatForm {
  const strip = createStrip(rounds);
  const { height } = getExtent(strip.outline);
  const radiusPerRadian = ROLL_LAYER_SPACING / FULL_TURN;
  return toForm(strip, ({ x, y }) => {
    const angle = Math.sqrt((2 * Math.max(0, y + 1)) / radiusPerRadian);
    const lean = 0.1 + (y / height) ** 2;
    const radius = radiusPerRadian * angle + x * Math.sin(lean);
    return [radius * Math.cos(angle), radius * Math.sin(angle), x * Math.cos(lean) + 1 - y / height];
  });
}
