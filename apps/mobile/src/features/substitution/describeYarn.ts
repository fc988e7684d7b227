import {
  classifySurface,
  convertUnit,
  estimateDrape,
  type YarnProfile,
  type YarnSuggestion,
} from '@crochet/calculators';
import { getYarnWeight } from '@crochet/geometry';

import { formatSwatchSize, type Units, YARN_UNITS } from '../../formatting/formatMeasurements';
import { formatPercentage, joinLabelParts, preventLineBreaks } from '../../formatting/formatText';

/** A finding about one property: how the yarns agree, or how they differ. */
type Finding = { match: string } | { difference: string } | undefined;

const TOLERANCES = { length: 0.1, gauge: 0.07, drape: 0.1 };
const FIBER_SIMILARITIES = { same: 0.99, similar: 0.7 };
const SURFACE_NAMES = {
  smooth: 'smooth',
  chenille: 'a velvety chenille',
  fluffy: 'fluffy',
  furry: 'furry',
  scrubby: 'a rough scrubbing yarn',
  textured: 'textured',
};

function formatFibers({ fibers, hasAssumedShares, modelLabelledFields }: YarnProfile): string {
  const text = fibers
    .map(({ name, percentage }) => (hasAssumedShares ? name : `${Math.round(percentage)}% ${name}`))
    .join(', ');
  return modelLabelledFields?.includes('fibers') ? `${text}*` : text;
}

/** Lists what is known, as in "DK · 100% cotton · 125 m in 50 g". */
export function summarizeYarn(yarn: YarnProfile, units: Units): string {
  const { weight, skeinMeters, skeinGrams } = yarn;
  const length = skeinMeters && `${Math.round(convertUnit(skeinMeters, 'm', YARN_UNITS[units]))} ${YARN_UNITS[units]}`;
  const skein = length && (skeinGrams ? `${length} in ${Math.round(skeinGrams)} g` : `${length} a ball`);
  return joinLabelParts([
    getYarnWeight(weight).commonName,
    formatFibers(yarn),
    skein ? preventLineBreaks(skein) : null,
  ]);
}

export function formatYarnDetails({ yarn }: YarnSuggestion, units: Units): string {
  const drape = estimateDrape(yarn);
  const gauge = yarn.crochetGauge ?? yarn.knitGauge;
  return joinLabelParts([
    drape && `${drape} drape`,
    gauge !== undefined && `${gauge} ${yarn.crochetGauge ? 'crochet' : 'knit'} stitches to ${formatSwatchSize(units)}`,
    yarn.isMachineWashable && 'Machine washable',
    yarn.lastSeenYear !== undefined && `Seen on sale in ${yarn.lastSeenYear}`,
  ]);
}

function isSimilarLength(lengthRatio: number | undefined): boolean {
  return lengthRatio !== undefined && Math.abs(lengthRatio - 1) <= TOLERANCES.length;
}

function compareWeight({ comparison: { weightDifference, lengthRatio } }: YarnSuggestion): Finding {
  if (weightDifference === 0) {
    return { match: 'the same weight' };
  }
  const [thickness, size] = weightDifference > 0 ? ['thicker', 'larger'] : ['thinner', 'smaller'];
  return {
    difference: isSimilarLength(lengthRatio)
      ? `It is labelled one weight ${thickness}, so swatch first.`
      : `It is one weight ${thickness}, so your work will be ${size}.`,
  };
}

function compareLength({ comparison: { lengthRatio } }: YarnSuggestion): Finding {
  if (lengthRatio === undefined) {
    return undefined;
  }
  const effect =
    lengthRatio > 1
      ? 'more length per 100 g, so the fabric is lighter'
      : 'less length per 100 g, so the fabric is heavier';
  return isSimilarLength(lengthRatio)
    ? { match: 'a similar length per 100 g' }
    : { difference: `It has ${formatPercentage(lengthRatio - 1)} ${effect}.` };
}

function compareFibers({ yarn, comparison: { fiberSimilarity } }: YarnSuggestion): Finding {
  if (fiberSimilarity === undefined) {
    return yarn.fibers.length === 0 ? { difference: 'Its fibre is not known, so check the label.' } : undefined;
  }
  if (fiberSimilarity < FIBER_SIMILARITIES.similar) {
    return { difference: 'Its fibre differs, so it will feel and wash differently.' };
  }
  return { match: fiberSimilarity >= FIBER_SIMILARITIES.same ? 'the same fibre' : 'a similar fibre' };
}

function compareDrape({ comparison: { drapeDifference } }: YarnSuggestion): Finding {
  if (drapeDifference === undefined) {
    return undefined;
  }
  const difference = drapeDifference > 0 ? 'It is likely to drape more.' : 'It is likely to be firmer.';
  return Math.abs(drapeDifference) <= TOLERANCES.drape ? { match: 'a similar drape' } : { difference };
}

function compareGauge({ comparison: { gauge } }: YarnSuggestion): Finding {
  if (!gauge) {
    return undefined;
  }
  const effect = gauge.ratio > 1 ? 'more stitches, so try a larger hook' : 'fewer stitches, so try a smaller hook';
  return Math.abs(gauge.ratio - 1) <= TOLERANCES.gauge
    ? { match: `a matching ${gauge.kind} gauge` }
    : { difference: `Its ${gauge.kind} gauge has ${formatPercentage(gauge.ratio - 1)} ${effect}.` };
}

function compareSurface({ yarn, comparison }: YarnSuggestion): Finding {
  const surface = classifySurface(yarn);
  const mark = yarn.modelLabelledFields?.includes('texture') ? '*' : '';
  if (comparison.hasSameSurface) {
    return surface === 'smooth' ? undefined : { match: `the same texture${mark}` };
  }
  return {
    difference:
      yarn.texture === undefined && surface === 'smooth'
        ? 'Its texture may differ.'
        : `It is ${SURFACE_NAMES[surface]}${mark}, unlike the original.`,
  };
}

export function describeSuggestion(suggestion: YarnSuggestion): { reason: string; differences: string } {
  const findings = [compareWeight, compareFibers, compareSurface, compareLength, compareDrape, compareGauge].flatMap(
    (compare) => compare(suggestion) ?? [],
  );
  const matches = findings.flatMap((finding) => ('match' in finding ? finding.match : []));
  const differences = findings.flatMap((finding) => ('difference' in finding ? finding.difference : []));
  const matchList = [matches.slice(0, -1).join(', '), matches.at(-1)].filter(Boolean).join(' and ');
  return {
    reason: matches.length > 0 ? `It has ${matchList}.` : 'It is among the nearest that pass your filters.',
    differences: differences.join(' ') || 'Nothing that the labels show. Swatch to be sure.',
  };
}
