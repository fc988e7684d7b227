import type { TermsStyle } from '../schema/pattern';
import { type BaseStitchId, type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { StitchGuide } from './explanation';
import {
  listExtendedSteps,
  listFoundationSteps,
  listPlainSteps,
  listPostSteps,
  listTogetherSteps,
} from './stitchSteps';

const WRAP_TIP = 'Keep the wraps close together and hold them with a finger, so that the top of the stitch stays neat.';

const PLAIN_GUIDES: Record<BaseStitchId, Omit<StitchGuide, 'steps'>> = {
  sc: {
    summary: 'A short, dense stitch. It makes the firm fabric of toys, baskets and bags.',
    tips: [
      '“Yarn over” means bring the yarn over the hook from back to front.',
      'Each V along the top edge is one stitch. The loop on your hook never counts.',
      'Start a row with 1 turning chain. It does not usually count as a stitch.',
    ],
  },
  hdc: {
    summary: 'A medium-height stitch that makes a soft, warm fabric without gaps.',
    tips: [
      'Start a row with 2 turning chains. The pattern says whether they count as a stitch.',
      'This stitch has a third loop behind its top V. Leave it alone unless the pattern asks for it.',
    ],
  },
  dc: {
    summary: 'A tall stitch that grows quickly and drapes well. Granny squares are made of it.',
    tips: [
      'Start a row with 3 turning chains. They usually count as the first stitch, so skip the stitch at their base.',
      'When the turning chain counts, work the last stitch of the next row into its top chain.',
    ],
  },
  tr: {
    summary: 'A very tall stitch that makes an open, airy fabric.',
    tips: [WRAP_TIP, 'Start a row with 4 turning chains. They usually count as the first stitch.'],
  },
  dtr: {
    summary: 'An extra-tall stitch for lace, petals and points.',
    tips: [WRAP_TIP, 'Start a row with 5 turning chains. They usually count as the first stitch.'],
  },
  trtr: {
    summary: 'One of the tallest stitches, used for long spokes in lace.',
    tips: [WRAP_TIP, 'Start a row with 6 turning chains. They usually count as the first stitch.'],
  },
};

/** Returns the guide of a plain stitch, or of a stitch that a general rule derives from one. */
export function getFamilyGuide(stitch: StitchDefinition, termsStyle: TermsStyle): StitchGuide {
  const baseId = stitch.baseId ?? 'sc';
  const baseName = STITCHES[baseId].terms[termsStyle].name;
  switch (stitch.group) {
    case 'post':
      return {
        summary: `A ${baseName} worked around the stitch below, which then stands out on the side ${stitch.post === 'back' ? 'away from' : 'facing'} you. It makes ribbing and cables.`,
        steps: listPostSteps(baseId, stitch.post ?? 'front'),
        tips: [
          'The post is the upright body of a stitch. Once you have worked around it, leave its top loops empty.',
          'Pull the first loop up a little higher than usual, so that the row keeps its height.',
        ],
      };
    case 'extended':
      return {
        summary: `A ${baseName} with an extra chain at its base, which makes it a little taller and softer.`,
        steps: listExtendedSteps(baseId),
        tips: ['The extra chain is part of the stitch. Count the whole thing as one.'],
      };
    case 'foundation':
      return {
        summary: `Makes the starting chain and the first row of ${baseName} in one go, with a stretchier edge.`,
        steps: listFoundationSteps(baseId),
        tips: ['Keep each base chain loose and pinch it as you make it, so that you can find it again.'],
      };
    case 'increase': {
      const producedCount = stitch.producedCount ?? 2;
      return {
        summary: `Turns 1 stitch into ${producedCount}, which makes the fabric wider.`,
        steps: [`Work 1 ${baseName} in the next stitch.`, `Work ${producedCount - 1} more in that same stitch.`],
        tips: [
          `Count it as ${producedCount} stitches, and work into each of them on the next row.`,
          'A circle that curls into a bowl has too few increases. One that ruffles has too many.',
        ],
      };
    }
    case 'decrease':
      return {
        summary: `Joins ${stitch.consumedCount} stitches into 1, which makes the fabric narrower.`,
        steps: listTogetherSteps(baseId, stitch.consumedCount),
        tips: [
          'It has a single V on top, so count it as 1 stitch.',
          baseId === 'sc' && stitch.consumedCount === 2
            ? 'In toys, an invisible decrease gives the same count with a smaller bump.'
            : 'Pull the last loop snug to close the top neatly.',
        ],
      };
    default:
      return { ...PLAIN_GUIDES[baseId], steps: listPlainSteps(baseId) };
  }
}
