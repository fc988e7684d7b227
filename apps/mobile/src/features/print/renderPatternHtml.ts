import { DIFFICULTY_LABELS, type Settings } from '@crochet/contracts';
import { buildStitchGraph, layoutChart, renderChartSvg } from '@crochet/geometry';
import { convertPatternTerms, expandSection, type PatternContent } from '@crochet/pattern';

import { formatGauge, formatQuantity } from '../patterns/formatMeasurements';
import { type InstructionLine, listInstructionLines } from '../patterns/listInstructionLines';
import { listPatternFacts } from '../patterns/listPatternFacts';
import { listUsedStitches } from '../patterns/listUsedStitches';
import { formatSpecialStitchName, getSectionName } from '../patterns/patternLabels';

/** More rows than this are illegible on one page. */
const MAX_CHART_ROW_COUNT = 60;

const STYLE_SHEET = `
@page { margin: 15mm; }
body { margin: 0; font: 11pt/1.45 sans-serif; overflow-wrap: anywhere; }
h1, h2 { font-family: Georgia, serif; break-after: avoid; }
h1 { margin: 0; font-size: 24pt; }
h2 { margin: 16pt 0 4pt; font-size: 14pt; border-bottom: 0.5pt solid; }
p { margin: 3pt 0; }
.row { display: flex; gap: 8pt; break-inside: avoid; }
.row b { flex: none; min-width: 64pt; }
figure { margin: 0; break-inside: avoid; }
figure > svg { max-width: 100%; height: auto; }`;

/** Returns an element whose content is `text`, escaped. */
function renderText(tagName: string, text: string): string {
  return `<${tagName}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tagName}>`;
}

function renderParagraphs(texts: (string | undefined)[]): string {
  return texts.map((text) => (text ? renderText('p', text) : '')).join('');
}

function renderTopic(title: string, texts: string[]): string {
  return texts.length === 0 ? '' : renderText('h2', title) + renderParagraphs(texts);
}

function renderFrontMatter(pattern: PatternContent, { units }: Settings): string {
  const { title, designerName, sourceUrl, description, difficulty, termsStyle, gauge } = pattern;
  const facts = [
    ...(difficulty ? [DIFFICULTY_LABELS[difficulty]] : []),
    ...listPatternFacts(pattern, units).map(({ label, value }) => `${label}: ${value}`),
    `${termsStyle} terms`,
  ];
  const materials = pattern.materials.map((item) => {
    const quantity = formatQuantity(item, units);
    return quantity === '' ? item.name : `${item.name} (${quantity})`;
  });
  const stitches = [
    ...listUsedStitches(pattern).map(({ terms }) => `${terms[termsStyle].abbreviation}: ${terms[termsStyle].name}`),
    ...pattern.specialStitches.map((stitch) => `${formatSpecialStitchName(stitch)}: ${stitch.definition}`),
  ];
  return [
    renderText('h1', title),
    renderParagraphs([designerName && `By ${designerName}`, sourceUrl, facts.join(' · '), description]),
    renderTopic('You will need', materials),
    renderTopic('Gauge', gauge ? [formatGauge(gauge, units)] : []),
    renderTopic('Stitches used', stitches),
    renderTopic('Notes', pattern.notes),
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
    const expansion = expandSection(pattern, sectionIndex);
    const extent = expansion.workedRows.length > MAX_CHART_ROW_COUNT ? `, first ${MAX_CHART_ROW_COUNT} rows` : '';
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
