import type { PhysicalStitch } from '../chart/layoutPhysicalFabric';
import { createSequence, getCyclicItem, getItem, getLastItem } from '../math/lists';
import { getMean, getModulo } from '../math/numbers';
import { addScaled, getDirection, ORIGIN, type Point } from '../math/point';
import type { TubeRound } from './layoutTube';
import { createPath, getCornerPolygon, getOutwardNormal, offsetPolyline } from './outline';
import type { Sheet, SheetRow } from './sheet';

/** The first round is worked into the edge stitches, this far inside the outline. */
const EDGE_OVERLAP = 0.3;
/** The length over which stitches fan out around a corner. */
const CORNER_LENGTH = 2.4;
/** The lean of a side is the mean over this many stitches in each direction. */
const LEAN_WINDOW_RADIUS = 6;

function placeBorderRound(round: TubeRound, baseLevel: number, edge: readonly Point[]): SheetRow {
  const isClosed = edge[0] === edge.at(-1);
  const pathLevel = (baseLevel + round.level) / 2;
  const path = createPath(offsetPolyline(edge, pathLevel - EDGE_OVERLAP));
  const getPathPoint = (fraction: number): Point => path.getPoint(isClosed ? getModulo(fraction, 1) : fraction);
  const leans = round.stitches.map(({ base, top }) => base.x - top.x);

  const stitches = round.stitches.map((stitch, index): PhysicalStitch => {
    const fraction = getModulo(-stitch.top.x, 1);
    const reach = CORNER_LENGTH / 2 / path.length;
    const [before, after] = [getPathPoint(fraction - reach), getPathPoint(fraction + reach)];
    const [tangent, normal] = [getDirection(before, after), getOutwardNormal(before, after)];
    // On a cylinder, corner increases make whole sides lean. Along a polygon they stand upright.
    const sideLean = getMean(
      createSequence(2 * LEAN_WINDOW_RADIUS + 1, (offset) => getCyclicItem(leans, index + offset - LEAN_WINDOW_RADIUS)),
    );
    const movePoint = (origin: Point, turns: number, rise: number): Point =>
      addScaled(addScaled(origin, tangent, -turns * path.length), normal, rise);
    const center = getPathPoint(fraction);
    const mapBase = ({ x, y }: Point): Point => movePoint(center, x - stitch.top.x - sideLean, y - pathLevel);
    return {
      ...stitch,
      top: movePoint(center, 0, stitch.top.y - pathLevel),
      base: mapBase(stitch.base),
      legBases: stitch.legBases.map(mapBase),
      direction: getDirection(ORIGIN, movePoint(ORIGIN, stitch.direction.x, stitch.direction.y)),
      width: (stitch.width * path.length) / round.perimeter,
    };
  });
  return { rowNumber: null, isReversed: round.isReversed, stitches };
}

/** Adds `rounds` along each of `edges`, which are polylines on the outline of `sheet`. */
export function addBorder(sheet: Sheet, edges: readonly Point[][], rounds: readonly TubeRound[]): Sheet {
  const outerEdges = edges.map((edge) => offsetPolyline(edge, getLastItem(rounds).level - EDGE_OVERLAP));
  const isClosed = edges.some((edge) => edge[0] === edge.at(-1));
  const placeRounds = (edge: readonly Point[]): SheetRow[] =>
    rounds.slice(1).map((round, index) => placeBorderRound(round, getItem(rounds, index).level, edge));
  return {
    rows: sheet.rows,
    listDrawnRows: () => [...sheet.listDrawnRows(), ...edges.flatMap(placeRounds)],
    outline: isClosed ? outerEdges.flat().slice(0, -1) : getCornerPolygon([...sheet.outline, ...outerEdges.flat()]),
  };
}
