import { MISSING_IMAGE_PROBLEM } from '@crochet/contracts';
import { buildStitchGraph, formatDimensions, layoutChart, renderChartSvg, renderShapeSvg } from '@crochet/geometry';
import { reviewPatternSource } from '@crochet/geometry/content';
import { expandSection, formatPattern, type Pattern } from '@crochet/pattern';

import { type PatternFormValues, toSource, validateYamlFields } from '../formValues';

const CHART_ROW_COUNT = 40;
const CHART_SIZE = { width: 440, height: 440 };

export interface Figure {
  label: string;
  svg: string;
}

export interface Review {
  problems: string[];
  /** `undefined` when the source cannot be compiled. */
  previews?: { shapes: Figure[]; charts: Figure[]; text: string };
}

export function createReview(values: PatternFormValues): Review {
  const yamlTexts = [...values.pieces.map(({ assemblyYaml }) => assemblyYaml), values.otherFieldsYaml];
  const syntaxErrors = yamlTexts.flatMap((yamlText) => validateYamlFields(yamlText) ?? []);
  if (syntaxErrors.length > 0) {
    return { problems: syntaxErrors };
  }
  const { pattern, problems } = reviewPatternSource(toSource(values), values.category);
  return {
    problems: values.imageKey === null ? [...problems, MISSING_IMAGE_PROBLEM] : problems,
    previews: pattern && { shapes: renderShapes(pattern), charts: renderCharts(pattern), text: formatPattern(pattern) },
  };
}

function renderShapes(pattern: Pattern): Figure[] {
  const svg = renderShapeSvg(pattern);
  return svg === null ? [] : [{ label: `Shape (${formatDimensions(pattern.finishedSize)})`, svg }];
}

function renderCharts(pattern: Pattern): Figure[] {
  const { sections, termsStyle, colors } = pattern;
  return sections.flatMap(({ name, rows, constructionType }, sectionIndex) => {
    if (rows.length === 0) {
      return [];
    }
    const chart = layoutChart(
      buildStitchGraph(expandSection(pattern, sectionIndex), constructionType, CHART_ROW_COUNT),
    );
    return { label: `Chart of ${name}`, svg: renderChartSvg(chart, { termsStyle, colors, maxSize: CHART_SIZE }) };
  });
}
