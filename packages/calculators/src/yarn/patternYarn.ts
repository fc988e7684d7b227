import { GAUGE_SIZE_CM, getYarnWeight } from '@crochet/geometry';
import { type MaterialItem, type PatternContent, STITCHES } from '@crochet/pattern';

import { parseFibers } from './fibers';
import type { YarnProfile } from './yarn';

export interface YarnRequirement {
  /** The name of the color, or else of the material. */
  name: string;
  hex?: string;
  meters: number;
}

const NOTION_WORD = /\b(?:stuffing|filling|fib(?:er|re) ?fill|embroidery|sewing|lining|fabric|felt|ribbon|needles?)\b/i;
/** In "cotton yarn in linen (A)", linen is a color. */
const COLOR_SUFFIX = / in [a-z ]+(?: \(\w+\))?$/;
/** Labels recommend hooks down to this far below the standard range of their weight. */
const LABEL_HOOK_MARGIN_MM = 0.5;

export function isYarnLength({ unit }: MaterialItem): boolean {
  return unit === 'm';
}

export function listYarnRequirements({ materials, colors }: PatternContent): YarnRequirement[] {
  return materials.filter(isYarnLength).map(({ name, qty, colorKey }) => {
    const color = colors.find(({ key }) => key === colorKey);
    return { name: color?.name ?? name, hex: color?.hex, meters: qty };
  });
}

/** A pattern's gauge is comparable with a label's only in single crochet, and not at the tight tension of a toy. */
function findLabelGauge({ gauge, hookMm = 0, termsStyle }: PatternContent, weight: number): number | undefined {
  const isUsualHook = hookMm >= getYarnWeight(weight).hookMm[0] - LABEL_HOOK_MARGIN_MM;
  const isSingleCrochet = gauge?.stitchName === STITCHES.sc.terms[termsStyle].abbreviation;
  return isUsualHook && isSingleCrochet ? (GAUGE_SIZE_CM * gauge.stitches) / gauge.sizeCm : undefined;
}

/** Returns what `content` says about its yarn, or `undefined` when it names no weight. */
export function getPatternYarn(content: PatternContent): YarnProfile | undefined {
  const { yarnWeight: weight, hookMm, materials, notes } = content;
  if (weight === undefined) {
    return undefined;
  }
  const names = materials.map(({ name, colorKey }) => (colorKey === undefined ? name : name.replace(COLOR_SUFFIX, '')));
  const texts = [...names, ...notes].filter((text) => !NOTION_WORD.test(text));
  const text = texts.find((candidate) => parseFibers(candidate).length > 0) ?? texts[0] ?? '';
  return {
    weight,
    hookMm,
    fibers: parseFibers(text),
    hasAssumedShares: !text.includes('%'),
    texture: text,
    crochetGauge: findLabelGauge(content, weight),
  };
}
