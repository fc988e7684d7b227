import { DIFFICULTY_LABELS, type Settings } from '@crochet/contracts';
import { buildStitchGraph, layoutChart, renderChartSvg } from '@crochet/geometry';
import { capitalize, convertPatternTerms, expandSection, listWorkedRows, type PatternContent } from '@crochet/pattern';

import { annotateLengths } from '../../formatting/annotateLengths';
import { formatGauge, formatQuantity } from '../../formatting/formatMeasurements';
import { joinLabelParts } from '../../formatting/formatText';
import { createTolerantExpansion } from '../chart/createTolerantExpansion';
import { type InstructionLine, listInstructionLines } from '../patterns/listInstructionLines';
import { formatMaterialName, listMaterials } from '../patterns/listMaterials';
import { listPatternFacts } from '../patterns/listPatternFacts';
import { listUsedStitches } from '../patterns/listUsedStitches';
import { formatStitchName, GAUGE_LABELS, getSectionName } from '../patterns/patternLabels';

/** More rows than this are illegible on one page. */
const MAX_CHART_ROW_COUNT = 60;

const STYLE_SHEET = `
@page { margin: 15mm; @bottom-center { content: counter(page) ' of ' counter(pages); font: 9pt sans-serif; } }
body { margin: 0; font: 11pt/1.45 sans-serif; overflow-wrap: anywhere; }
h1, h2 { font-family: Georgia, serif; break-after: avoid; }
h1 { margin: 0; font-size: 24pt; }
h2 { margin: 16pt 0 4pt; font-size: 14pt; border-bottom: 0.5pt solid; }
p { margin: 3pt 0; }
.row { display: flex; gap: 8pt; break-inside: avoid; }
.row b { flex: none; min-width: 64pt; }
.list { columns: 2; }
.list p { margin: 0; padding: 1.5pt 0 1.5pt 10pt; text-indent: -10pt; break-inside: avoid; }
figure { margin: 0; break-inside: avoid; }
figure > svg { max-width: 100%; height: auto; }`;

/** Returns an element whose content is `text`, escaped. */
function renderText(tagName: string, text: string): string {
  return `<${tagName}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tagName}>`;
}

function renderParagraphs(texts: (string | undefined)[]): string {
  return texts.map((text) => (text ? renderText('p', text) : '')).join('');
}

function renderList(texts: string[]): string {
  return texts.length === 0 ? '' : `<div class="list">${renderParagraphs(texts)}</div>`;
}

function renderTopic(title: string, bodyHtml: string): string {
  return bodyHtml === '' ? '' : renderText('h2', title) + bodyHtml;
}

function renderFrontMatter(pattern: PatternContent, { units }: Settings): string {
  const { title, designerName, sourceUrl, description, difficulty, termsStyle, gauge } = pattern;
  const facts = [
    difficulty && DIFFICULTY_LABELS[difficulty],
    ...listPatternFacts(pattern, units).map(({ label, value }) => `${label}: ${value}`),
    `${termsStyle} terms`,
  ];
  const materials = listMaterials(pattern).map((item) =>
    joinLabelParts([formatMaterialName(item, units), formatQuantity(item, units)]),
  );
  const stitches = listUsedStitches(pattern).map(({ terms }) => capitalize(formatStitchName(terms[termsStyle])));
  const specialStitches = pattern.specialStitches.map((stitch) => `${formatStitchName(stitch)}: ${stitch.definition}`);
  return [
    renderText('h1', title),
    renderParagraphs([
      designerName && `By ${designerName}`,
      sourceUrl,
      joinLabelParts(facts),
      description && annotateLengths(description, units),
    ]),
    renderTopic('You will need', renderList(materials)),
    renderTopic(GAUGE_LABELS[termsStyle], renderParagraphs([gauge && formatGauge(gauge, units)])),
    renderTopic('Stitches used', renderList(stitches) + renderParagraphs(specialStitches)),
    renderTopic('Notes', renderParagraphs(pattern.notes.map((note) => annotateLengths(note, units)))),
  ].join('');
}

function renderLine(line: InstructionLine): string {
  return line.kind === 'row'
    ? `<p class="row">${renderText('b', line.label)}${renderText('span', line.text)}</p>`
    : renderText(line.kind === 'heading' ? 'h2' : 'p', line.text);
}

function renderCharts(pattern: PatternContent, { termsStyle, handedness }: Settings): string[] {
  return pattern.sections.flatMap((section, sectionIndex) => {
    if (section.rows.length === 0) {
      return [];
    }
    const expansion = createTolerantExpansion(listWorkedRows(section), () => expandSection(pattern, sectionIndex));
    const extent = expansion.workedRows.length > MAX_CHART_ROW_COUNT ? ', first rows' : '';
    const graph = buildStitchGraph(expansion, section.constructionType, MAX_CHART_ROW_COUNT);
    const svg = renderChartSvg(layoutChart(graph), {
      termsStyle,
      colors: pattern.colors,
      isMirrored: handedness === 'left',
    });
    return `<figure>${renderText('h2', `Chart: ${getSectionName(section, sectionIndex)}${extent}`)}${svg}</figure>`;
  });
}

/** Returns a self-contained document of `pattern` and its charts, in the user's terms and units. */
export function renderPatternHtml(pattern: PatternContent, settings: Settings): string {
  const converted = convertPatternTerms(pattern, settings.termsStyle);
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `${renderText('title', pattern.title)}<style>${STYLE_SHEET}</style></head><body>`,
    renderFrontMatter(converted, settings),
    ...listInstructionLines(converted, settings.units).map(renderLine),
    ...renderCharts(pattern, settings),
    '</body></html>',
  ].join('\n');
}
