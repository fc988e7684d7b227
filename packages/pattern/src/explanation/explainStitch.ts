import type { Loop } from '../parser/syntaxTree';
import type { PatternContent, TermsStyle } from '../schema/pattern';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Explanation, Topic } from './explanation';
import { NAMED_STITCH_GUIDES } from './namedStitchGuides';
import { getFamilyGuide } from './stitchFamilyGuides';
import { TOP_LOOPS } from './stitchSteps';
import { capitalize } from './wording';

export const LOOP_TOPICS: Record<Loop, Topic> = {
  back: { title: 'Back loop only', tip: 'The top of a stitch is a V. Its back loop is the strand further from you.' },
  front: { title: 'Front loop only', tip: 'The top of a stitch is a V. Its front loop is the strand nearer to you.' },
  third: { title: 'Third loop', tip: 'The third loop is the bar just below the V, on the back of the stitch.' },
  both: { title: 'Both loops', tip: 'Work under both strands of the V unless a pattern says otherwise.' },
};

export function listTermsTips({ terms }: StitchDefinition, termsStyle: TermsStyle): string[] {
  const otherStyle = termsStyle === 'US' ? 'UK' : 'US';
  const { name, abbreviation } = terms[otherStyle];
  return name === terms[termsStyle].name ? [] : [`${otherStyle} patterns call this ${name} (${abbreviation}).`];
}

export function explainStitch(stitch: StitchDefinition, termsStyle: TermsStyle, loop: Loop = 'both'): Explanation {
  const baseName = STITCHES[stitch.baseId ?? 'sc'].terms[termsStyle].name;
  const { summary, steps, tips } = NAMED_STITCH_GUIDES[stitch.id]?.(baseName) ?? getFamilyGuide(stitch, termsStyle);
  const hookPath = loop === 'both' ? TOP_LOOPS : `under only the ${loop} loop of the next stitch`;
  const loopTips = loop === 'both' ? [] : [LOOP_TOPICS[loop].tip];
  return {
    title: capitalize(stitch.terms[termsStyle].name),
    summary,
    steps: steps.map((step) => step.replace(TOP_LOOPS, hookPath)),
    tips: [...loopTips, ...tips, ...listTermsTips(stitch, termsStyle)],
    stitch,
    loop,
  };
}

/** Like `explainStitch`, and gives the definition that `pattern` has for `stitch`. */
export function explainPatternStitch(
  stitch: StitchDefinition,
  { termsStyle, specialStitches }: Pick<PatternContent, 'termsStyle' | 'specialStitches'>,
  loop?: Loop,
): Explanation {
  const explanation = explainStitch(stitch, termsStyle, loop);
  const title = explanation.title.toLowerCase();
  const definition = specialStitches.find(({ name }) => name.toLowerCase() === title)?.definition;
  if (!definition) {
    return explanation;
  }
  const summary = `In this pattern: ${definition}`;
  return stitch.id === 'custom' ? { ...explanation, summary, tips: [] } : { ...explanation, summary };
}
