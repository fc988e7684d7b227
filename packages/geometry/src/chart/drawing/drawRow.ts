import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { isTallStitch } from '../../graph/stitchGraph';
import { addScaled, getDistance, interpolatePoints } from '../../math/point';
import type { RowShape } from '../layout/rowShape';
import { drawSymbol } from '../symbols/drawSymbol';
import { formatPath, roundCoordinate, type Stroke } from '../symbols/stroke';
import { SYMBOL_STROKE_WIDTH } from '../symbols/symbolPlacement';
import type { ChartSymbol } from './chartSymbol';
import { getSymbols, type SymbolChunk } from './symbolChunks';

/** A path that is stroked with round caps and joins, and not filled. */
export interface PathLayer {
  /** Unique within a row. */
  id: string;
  path: string;
  color: string;
  strokeWidth: number;
  opacity?: number;
}

export interface ChartPalette {
  /** The symbols of every row but the current one. */
  row: string;
  band: string;
  workedStitch: string;
  comingStitch: string;
  /** The marker behind the current stitch, and the symbol on it. */
  marker: string;
  currentStitch: string;
  /** The yarn colors that tint the symbols, by color key; empty for a piece in one color. */
  yarnTints: ReadonlyMap<string, string>;
}

/** The entries of `ExpandedRow.stitches` that the user works next. The end is exclusive. */
export interface StitchRange {
  stitchIndex: number;
  stitchEndIndex: number;
}

export type RowProgress = 'worked' | 'coming' | StitchRange;

/** Tints are translucent, so that symbols keep their contrast on any yarn and no row hides another. */
const TINT_OPACITY = 0.28;
const COMING_ROW_OPACITY = 0.5;
const TINT_WIDTH = 1.04;
const SHORT_MARKER_WIDTH = 1.36;
const TALL_MARKER_WIDTH = 1;
/** The outline of the band clears the top bars of the stitches. */
const OUTLINE_MARGIN = 0.2;
const OUTLINE_WIDTH = 0.04;
const EMPHASIZED_STROKE_WIDTH = 0.1;
const TALL_MARKER_INSET = 0.15;
const TINT_INSET = TINT_WIDTH * 0.4;
const INCREASE_TINT_HALF_LENGTH = 0.3;
/** Below 0.5, so that a line that is inset from both ends keeps a length. */
const MAX_INSET_FRACTION = 0.49;

const getSymbolPath = memoizeByIdentity((symbol: ChartSymbol) => formatPath(drawSymbol(symbol)));
const getChunkPath = memoizeByIdentity((chunk: SymbolChunk) => getSymbols(chunk).map(getSymbolPath).join(''));
const getBandPath = memoizeByIdentity(({ band }: RowShape) => formatPath([{ points: band.points, isCurved: false }]));

/** Returns the lines that cover a symbol when they are stroked about one stitch wide. */
function traceSymbol({ foot, top, legFeet }: ChartSymbol, inset: number): Stroke[] {
  return (legFeet.length > 0 ? legFeet : [foot]).map((legFoot) => {
    const fraction = Math.min(MAX_INSET_FRACTION, inset / getDistance(legFoot, top));
    return {
      points: [interpolatePoints(legFoot, top, fraction), interpolatePoints(top, legFoot, fraction)],
      isCurved: false,
    };
  });
}

function traceTint(symbol: ChartSymbol): Stroke[] {
  const { foot, top, tangent, width } = symbol;
  if (width <= 1 || isTallStitch(symbol.stitch)) return traceSymbol(symbol, TINT_INSET);
  const center = interpolatePoints(foot, top, 0.5);
  return [
    {
      points: [
        addScaled(center, tangent, -INCREASE_TINT_HALF_LENGTH),
        addScaled(center, tangent, INCREASE_TINT_HALF_LENGTH),
      ],
      isCurved: false,
    },
  ];
}

const getTintPaths = memoizeByIdentity((chunk: SymbolChunk) => {
  const paths = new Map<string | null, string>();
  for (const symbol of getSymbols(chunk))
    paths.set(symbol.colorKey, (paths.get(symbol.colorKey) ?? '') + formatPath(traceTint(symbol)));
  return paths;
});

function drawTints(chunks: readonly SymbolChunk[], yarnTints: ChartPalette['yarnTints'], opacity: number): PathLayer[] {
  return [...yarnTints].map(([colorKey, color]) => ({
    id: `yarn ${colorKey}`,
    path: chunks.map((chunk) => getTintPaths(chunk).get(colorKey) ?? '').join(''),
    color,
    strokeWidth: TINT_WIDTH,
    opacity,
  }));
}

export function getRowOpacity(progress: RowProgress): number {
  return progress === 'coming' ? COMING_ROW_OPACITY : 1;
}

function hasPath({ path }: PathLayer): boolean {
  return path !== '';
}

export function isInRange(symbol: StitchRange, { stitchIndex, stitchEndIndex }: StitchRange): boolean {
  return symbol.stitchEndIndex > stitchIndex && symbol.stitchIndex < stitchEndIndex;
}

/** Returns the highlight of a row. Among yarn tints it has an outline, since a tint alone would not stand out. */
export function drawBand(shape: RowShape, palette: ChartPalette): PathLayer[] {
  const drawLayer = (id: string, color: string, margin: number): PathLayer => ({
    id,
    path: getBandPath(shape),
    color,
    strokeWidth: roundCoordinate(shape.band.height + 2 * margin),
  });
  return palette.yarnTints.size === 0
    ? [drawLayer('band', palette.band, 0)]
    : [
        drawLayer('outline', palette.marker, OUTLINE_MARGIN + OUTLINE_WIDTH),
        drawLayer('band', palette.band, OUTLINE_MARGIN),
      ];
}

function drawCurrentRow(chunks: readonly SymbolChunk[], range: StitchRange, palette: ChartPalette): PathLayer[] {
  const symbols = chunks.flatMap(getSymbols);
  const worked = symbols.filter(({ stitchEndIndex }) => stitchEndIndex <= range.stitchIndex);
  const coming = symbols.filter(({ stitchIndex }) => stitchIndex >= range.stitchEndIndex);
  const current = symbols.filter((symbol) => isInRange(symbol, range));
  const drawSymbols = (id: string, layerSymbols: readonly ChartSymbol[], color: string): PathLayer => ({
    id,
    path: layerSymbols.map(getSymbolPath).join(''),
    color,
    strokeWidth: EMPHASIZED_STROKE_WIDTH,
  });
  const marker = {
    id: 'marker',
    path: formatPath(
      current.flatMap((symbol) => traceSymbol(symbol, isTallStitch(symbol.stitch) ? TALL_MARKER_INSET : Infinity)),
    ),
    color: palette.marker,
    strokeWidth: current.every(({ stitch }) => stitch?.height === 1) ? SHORT_MARKER_WIDTH : TALL_MARKER_WIDTH,
  };
  return [
    ...drawTints(chunks, palette.yarnTints, TINT_OPACITY),
    drawSymbols('worked', worked, palette.workedStitch),
    drawSymbols('coming', coming, palette.comingStitch),
    marker,
    drawSymbols('current', current, palette.currentStitch),
  ];
}

/** Returns the layers of a row that is not being worked. */
export function drawPlainRow(
  chunks: readonly SymbolChunk[],
  color: string,
  yarnTints: ChartPalette['yarnTints'],
  opacity = 1,
): PathLayer[] {
  const symbols = {
    id: 'symbols',
    path: chunks.map(getChunkPath).join(''),
    color,
    strokeWidth: SYMBOL_STROKE_WIDTH,
    opacity,
  };
  return [...drawTints(chunks, yarnTints, TINT_OPACITY * opacity), symbols].filter(hasPath);
}

/** Returns the layers of `chunks` of a row, from back to front, in the coordinates of its shape. */
export function drawRow(chunks: readonly SymbolChunk[], progress: RowProgress, palette: ChartPalette): PathLayer[] {
  return typeof progress === 'string'
    ? drawPlainRow(chunks, palette.row, palette.yarnTints, getRowOpacity(progress))
    : drawCurrentRow(chunks, progress, palette).filter(hasPath);
}
