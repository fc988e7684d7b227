import { explainStitch, listTermsTips } from '../explanation/explainStitch';
import type { Explanation } from '../explanation/explanation';
import type { Loop } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import { deriveShapingStitch, type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import { COMMON_MISTAKES } from './commonMistakes';
import { GUIDE_IDS, type GuideId } from './guideIds';
import * as techniques from './techniqueGuides';

export interface GuideEntry extends Explanation {
  id: GuideId;
  /** The US and UK names of a stitch. A technique has none. */
  terms?: StitchDefinition['terms'];
  mistakes: string[];
}

const SOURCES: Record<GuideId, StitchDefinition | Explanation | ((termsStyle: TermsStyle) => Explanation)> = {
  'slip-knot': techniques.SLIP_KNOT,
  chain: STITCHES.ch,
  'magic-ring': STITCHES.mr,
  'working-into-chain': techniques.explainWorkingIntoChain,
  turning: techniques.explainTurning,
  'joining-round': techniques.JOINING_ROUND,
  'changing-color': techniques.CHANGING_COLOR,
  'fastening-off': techniques.FASTENING_OFF,
  'slip-stitch': STITCHES.slst,
  'single-crochet': STITCHES.sc,
  'half-double-crochet': STITCHES.hdc,
  'double-crochet': STITCHES.dc,
  treble: STITCHES.tr,
  'double-treble': STITCHES.dtr,
  increase: STITCHES.inc,
  'dc-increase': deriveShapingStitch(STITCHES.dc, STITCHES.inc),
  decrease: STITCHES.dec,
  'invisible-decrease': STITCHES.invdec,
  hdc2tog: STITCHES.hdc2tog,
  dc2tog: STITCHES.dc2tog,
  'back-loop': techniques.explainBackLoop,
  'front-loop': techniques.explainFrontLoop,
  'front-post': STITCHES.fpdc,
  'back-post': STITCHES.bpdc,
  puff: STITCHES.puff,
  bobble: STITCHES.bobble,
  popcorn: STITCHES.popcorn,
  shell: STITCHES.shell,
  'v-stitch': STITCHES.vst,
  picot: STITCHES.picot,
  'granny-cluster': techniques.explainGrannyCluster,
};

export function getGuideEntry(id: GuideId, termsStyle: TermsStyle): GuideEntry {
  const source = SOURCES[id];
  const common = { id, mistakes: COMMON_MISTAKES[id] };
  if ('terms' in source) {
    const explanation = explainStitch(source, termsStyle);
    const termsTips = listTermsTips(source, termsStyle);
    const tips = explanation.tips.filter((tip) => !termsTips.includes(tip));
    return { ...common, ...explanation, tips, terms: source.terms };
  }
  return { ...common, ...(typeof source === 'function' ? source(termsStyle) : source) };
}

/** Returns a key that is equal for two names of one stitch, such as "dec" and "sc2tog". */
function getTechniqueKey({ id, group, baseId }: StitchDefinition): string {
  const isShaping = id !== 'invdec' && (group === 'increase' || group === 'decrease');
  return isShaping ? `${baseId ?? 'sc'} ${group}` : id;
}

/** Returns the entry whose video shows how `stitch` is worked into `loop`, if there is one. */
export function findGuideId(stitch: StitchDefinition, loop: Loop = 'both'): GuideId | undefined {
  if (stitch.id === 'sc' && (loop === 'back' || loop === 'front')) {
    return `${loop}-loop`;
  }
  return GUIDE_IDS.find((id) => {
    const source = SOURCES[id];
    return 'terms' in source && getTechniqueKey(source) === getTechniqueKey(stitch);
  });
}
