import { expandSection } from '@crochet/pattern';

import { buildStitchGraph } from '../../graph/buildStitchGraph';
import { importText } from '../../source/testing/builders';
import { getChunks, getSymbols } from '../drawing/symbolChunks';
import { layoutChart } from '../layoutChart';

export function createGraph(text) {
  const content = importText(text);
  const sectionIndex = content.sections.findIndex(({ rows }) => rows.length > 0);
  return buildStitchGraph(expandSection(content, sectionIndex), content.sections[sectionIndex].constructionType);
}

export function createChart(text) {
  return layoutChart(createGraph(text));
}

export function getRow(chart, rowNumber) {
  return chart.rows.find((row) => row.rowNumber === rowNumber);
}

export function getRowSymbols(shape) {
  return getChunks(shape).flatMap(getSymbols);
}

/** Returns the foot and the top of each stitch of a row in chart coordinates, without chains. */
export function getStitches(chart, rowNumber) {
  const { shape, offsetY } = getRow(chart, rowNumber);
  const translate = ({ x, y }) => ({ x, y: y + offsetY });
  return shape.nodes
    .filter((_, index) => shape.structure.nodes[index].kind === 'stitch')
    .map(({ foot, top }) => ({ foot: translate(foot), top: translate(top) }));
}
