import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { getItem } from '../../math/lists';
import { interpolatePoints, type Point } from '../../math/point';
import type { RowShape } from '../layout/rowShape';
import { formatPath, roundCoordinate } from '../symbols/stroke';
import { type ChartPalette, getRowOpacity, type PathLayer, type RowProgress } from './drawRow';

/** Within a run of one color, the line passes through every node whose index is a multiple of this. */
const NODE_STRIDE = 2;
const PLAIN_ROW_COVERAGE = 0.4;

/** Returns, for each color key, a line through each run of stitches in that color. */
const getColorRunPaths = memoizeByIdentity(({ structure, nodes }: RowShape) => {
  const paths = new Map<string | null, string>();
  let points: Point[] = [];
  structure.nodes.forEach(({ colorKey }, index) => {
    const endsRun = structure.nodes[index + 1]?.colorKey !== colorKey;
    const { foot, top } = getItem(nodes, index);
    if (points.length === 0 || index % NODE_STRIDE === 0) points.push(interpolatePoints(foot, top, 0.5));
    if (!endsRun) return;
    points.push(interpolatePoints(foot, top, 0.52));
    paths.set(colorKey, (paths.get(colorKey) ?? '') + formatPath([{ points, isCurved: false }]));
    points = [];
  });
  return paths;
});

/** Draws a row as a line in its yarn colors, for a scale at which symbols would be too small to read. */
export function drawRowOverview(shape: RowShape, progress: RowProgress, palette: ChartPalette): PathLayer[] {
  const opacity = getRowOpacity(progress);
  return [...getColorRunPaths(shape)].map(([colorKey, path]) => {
    const solidColor = typeof progress === 'string' ? palette.yarnTints.get(colorKey ?? '') : palette.marker;
    const coverage = solidColor === undefined ? PLAIN_ROW_COVERAGE : 1;
    const strokeWidth = roundCoordinate(shape.band.height * coverage);
    return { id: `overview ${colorKey ?? ''}`, path, color: solidColor ?? palette.row, strokeWidth, opacity };
  });
}
