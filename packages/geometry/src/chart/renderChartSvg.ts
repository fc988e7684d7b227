import type { TermsStyle, YarnColor } from '@crochet/pattern';

import { getFittingScale, getPreviewCamera, MIN_LEGIBLE_SCALE, type Camera, type ViewportSize } from './drawing/camera';
import { drawPlainRow, type ChartPalette, type PathLayer } from './drawing/drawRow';
import { describeReadingOrder, formatYarnLabel, listLegendEntries } from './drawing/legend';
import { listVisibleRows, type VisibleRow } from './drawing/listVisibleRows';
import { BASELINE_OFFSET, PINNED_LABEL_RADIUS } from './drawing/placeRowLabel';
import { getYarnTints, listYarnColors } from './drawing/yarnColors';
import type { Chart } from './layoutChart';
import { getStitchSymbol } from './symbols/getStitchSymbol';
import { roundCoordinate } from './symbols/stroke';

export interface ChartSvgOptions {
  termsStyle: TermsStyle;
  colors: readonly YarnColor[];
  /** True for a left-handed user. */
  isMirrored?: boolean;
  /** The largest size of the chart without its legend, in pixels. A chart that would be illegible in it is cropped. */
  maxSize?: ViewportSize;
}

/** The printable area of an A4 or US Letter page, less room for a heading and the legend. */
const PAGE_SIZE: ViewportSize = { width: 680, height: 700 };
const INK_COLOR = '#2e2622';
/** Alternate rows differ in color, as in printed charts. */
const ALTERNATE_INK_COLOR = '#a84a32';
const PAPER_COLOR = '#ffffff';
const FONT_SIZE = 12;
const LINE_HEIGHT = 28;
const LEGEND_SYMBOL_SIZE = 24;
const LEGEND_COLUMN_WIDTH = 320;
const XML_SPECIAL_CHARACTER = /[&<>"']/g;

function escapeXml(text: string): string {
  return text.replace(XML_SPECIAL_CHARACTER, (character) => `&#${character.charCodeAt(0)};`);
}

function renderElement(name: string, attributes: Record<string, string | number>, children = ''): string {
  const formatValue = (value: string | number): string =>
    typeof value === 'number' ? `${roundCoordinate(value)}` : escapeXml(value);
  const attributeText = Object.entries(attributes).map(([key, value]) => ` ${key}="${formatValue(value)}"`);
  return `<${name}${attributeText.join('')}>${children}</${name}>`;
}

function renderPath({ path, color, strokeWidth, opacity = 1 }: Omit<PathLayer, 'id'>): string {
  return renderElement('path', {
    d: path,
    fill: 'none',
    stroke: color,
    'stroke-width': strokeWidth,
    'stroke-opacity': opacity,
  });
}

function renderText(text: string, x: number, middleY: number, fontSize: number): string {
  return renderElement('text', { x, y: middleY + fontSize * BASELINE_OFFSET, 'font-size': fontSize }, escapeXml(text));
}

function renderRow({ row, chunks }: VisibleRow, yarnTints: ChartPalette['yarnTints']): string {
  const ink = yarnTints.size === 0 && row.workedRowIndex % 2 === 1 ? ALTERNATE_INK_COLOR : INK_COLOR;
  const paths = drawPlainRow(chunks ?? [], ink, yarnTints).map(renderPath);
  return renderElement('g', { transform: `translate(0 ${roundCoordinate(row.offsetY)})` }, paths.join(''));
}

function renderRowNumber({ row, label }: VisibleRow, camera: Camera, signX: number): string {
  if (!label) return '';
  const { scale } = camera;
  const x = signX * (label.x + (label.isPinned ? camera.x : 0)) * scale;
  const y = (label.y + row.offsetY) * scale;
  const backdrop = renderElement('circle', { cx: x, cy: y, r: PINNED_LABEL_RADIUS * scale, fill: PAPER_COLOR });
  return (label.isPinned ? backdrop : '') + renderText(String(row.rowNumber), x, y, label.fontSize * scale);
}

function renderFigure(
  chart: Chart,
  camera: Camera,
  size: ViewportSize,
  signX: number,
  yarnColors: YarnColor[],
): string {
  const { scale } = camera;
  const visibleRows = listVisibleRows(chart, camera, size);
  const yarnTints = getYarnTints(yarnColors);
  const rows = visibleRows.map((visibleRow) => renderRow(visibleRow, yarnTints));
  const numbers = visibleRows.map((visibleRow) => renderRowNumber(visibleRow, camera, signX));
  return (
    renderElement('g', { transform: `scale(${signX * scale} ${scale})` }, rows.join('')) +
    renderElement('g', { 'text-anchor': 'middle', 'font-weight': 'bold' }, numbers.join(''))
  );
}

/** Returns one element for each symbol and each yarn color, with its origin at the top left. */
function renderLegendItems(chart: Chart, termsStyle: TermsStyle, yarnColors: readonly YarnColor[]): string[] {
  const size = LEGEND_SYMBOL_SIZE;
  const renderLabel = (label: string): string => renderText(label, size + FONT_SIZE / 2, size / 2, FONT_SIZE);
  const stitchItems = listLegendEntries(chart, termsStyle).map(({ stitch, loop, label }) => {
    const { viewBox, path, strokeWidth } = getStitchSymbol(stitch, loop);
    const symbol = renderPath({ path, color: INK_COLOR, strokeWidth });
    return renderElement('svg', { width: size, height: size, viewBox }, symbol) + renderLabel(label);
  });
  const colorItems = yarnColors.map((color) => {
    const swatch = renderElement('circle', {
      cx: size / 2,
      cy: size / 2,
      r: size / 3,
      fill: color.hex,
      stroke: INK_COLOR,
    });
    return swatch + renderLabel(formatYarnLabel(color));
  });
  return [...stitchItems, ...colorItems];
}

/** Returns a standalone SVG document of `chart` with its legend, for print and for the web. */
export function renderChartSvg(chart: Chart, options: ChartSvgOptions): string {
  const { termsStyle, colors, isMirrored = false, maxSize = PAGE_SIZE } = options;
  const { width } = maxSize;
  const { scale } = getPreviewCamera(chart, maxSize);
  const size = { width, height: Math.min(maxSize.height, Math.ceil((chart.bounds.bottom - chart.bounds.top) * scale)) };
  const camera = getPreviewCamera(chart, size);
  const signX = isMirrored ? -1 : 1;
  const yarnColors = listYarnColors(chart, colors);
  const viewBox = [signX * camera.x * scale - width / 2, camera.y * scale - size.height / 2, width, size.height];
  const figure = renderElement(
    'svg',
    { ...size, viewBox: viewBox.map(roundCoordinate).join(' ') },
    renderFigure(chart, camera, size, signX, yarnColors),
  );

  const isCropped = !chart.isComplete || getFittingScale(chart.bounds, maxSize) < MIN_LEGIBLE_SCALE;
  const captions = [
    ...(isCropped ? ['The chart shows the start of the piece.'] : []),
    ...describeReadingOrder(chart, isMirrored),
  ];
  const captionLines = captions.map((text, index) =>
    renderText(text, 0, size.height + (index + 0.5) * LINE_HEIGHT, FONT_SIZE),
  );
  const legendTop = size.height + captions.length * LINE_HEIGHT;
  const columnCount = Math.max(1, Math.floor(width / LEGEND_COLUMN_WIDTH));
  const legendItems = renderLegendItems(chart, termsStyle, yarnColors).map((item, index) => {
    const y = legendTop + Math.floor(index / columnCount) * LINE_HEIGHT;
    return renderElement('g', { transform: `translate(${(index % columnCount) * LEGEND_COLUMN_WIDTH} ${y})` }, item);
  });
  const height = legendTop + Math.ceil(legendItems.length / columnCount) * LINE_HEIGHT;
  return renderElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: `0 0 ${width} ${height}`,
      fill: INK_COLOR,
      'font-family': 'sans-serif',
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    [renderElement('rect', { width, height, fill: PAPER_COLOR }), figure, ...captionLines, ...legendItems].join(''),
  );
}
