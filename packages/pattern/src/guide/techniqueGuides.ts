import { LOOP_TOPICS } from '../explanation/explainStitch';
import type { Explanation } from '../explanation/explanation';
import { listOpeningSteps } from '../explanation/stitchSteps';
import type { TermsStyle } from '../schema/pattern';
import { STITCHES } from '../stitches/stitchTable';

function listShortStitchSteps(hookPath: string): string[] {
  return [...listOpeningSteps('sc', hookPath), 'Yarn over and pull through both loops.'];
}

function getStitchNames(termsStyle: TermsStyle): Record<'sc' | 'hdc' | 'dc', string> {
  const { sc, hdc, dc } = STITCHES;
  return { sc: sc.terms[termsStyle].name, hdc: hdc.terms[termsStyle].name, dc: dc.terms[termsStyle].name };
}

function formatLoopTip(abbreviation: string, termsStyle: TermsStyle): string {
  const { sc } = getStitchNames(termsStyle);
  return `Patterns shorten it to ${abbreviation}. These steps make a ${sc}, but any stitch can be worked this way.`;
}

export const SLIP_KNOT: Explanation = {
  title: 'Slip knot',
  summary: 'The adjustable loop that puts the yarn on your hook. Every chain starts with one.',
  steps: [
    'Leave a tail as long as your hand. Wrap the yarn around two fingers, so that the yarn from the ball crosses over the tail.',
    'Put the hook through the circle, catch the yarn from the ball and pull up a loop.',
    'With your fingers out, pull both ends until the knot closes under the hook.',
  ],
  tips: ['The loop should slide freely along the hook.', 'The slip knot never counts as a stitch.'],
};

export function explainWorkingIntoChain(termsStyle: TermsStyle): Explanation {
  const { sc, hdc, dc } = getStitchNames(termsStyle);
  return {
    title: 'Working into a chain',
    summary: `The first row of a flat piece is worked back along the starting chain. These steps make a ${sc}.`,
    steps: [
      'Hold the chain flat, with its Vs facing you. Count back from the hook, leaving out the loop on it.',
      ...listShortStitchSteps('into the second chain from the hook, under the top strand of its V'),
    ],
    tips: [
      'Then work one stitch into every chain, as far as the slip knot.',
      `Taller stitches start further from the hook: usually the third chain for a ${hdc}, and the fourth for a ${dc}.`,
    ],
  };
}

export function explainTurning(termsStyle: TermsStyle): Explanation {
  const { sc, hdc, dc } = getStitchNames(termsStyle);
  return {
    title: 'Turning',
    summary: 'At the end of a row, a turning chain lifts the hook to the height of the next one.',
    steps: [
      'After the last stitch of the row, make the turning chain. Here it is 1 chain.',
      'Keep the hook in the loop and turn the work over, like the page of a book.',
      'Skip the chain and work into the first stitch, under both of its top loops.',
    ],
    tips: [
      `Unless the pattern says otherwise, chain 1 for a row of ${sc}, 2 for ${hdc} and 3 for ${dc}.`,
      'Turn the same way every time, for even edges.',
      'If the pattern says that the turning chain counts as a stitch, skip the stitch at its base too.',
    ],
  };
}

export const JOINING_ROUND: Explanation = {
  title: 'Joining a round',
  summary: 'A slip stitch links the last stitch of a round to the first, and closes the circle.',
  steps: [
    'Find the first stitch of the round by counting the Vs back from the hook.',
    'Insert the hook under both top loops of that stitch.',
    'Yarn over.',
    'Pull through the stitch and the loop on your hook. The round is closed.',
  ],
  tips: [
    'Put a marker in the first stitch as soon as you make it.',
    'If the starting chain counts as a stitch, join into its top chain.',
  ],
  stitch: STITCHES.slst,
};

export const CHANGING_COLOR: Explanation = {
  title: 'Changing colour',
  summary: 'The new colour finishes the last stitch of the old one, so that the change is clean.',
  steps: [
    'Work the last stitch in the old colour, and stop before its last yarn over.',
    'Drop the old colour behind the work. Bring in the new one, leaving a tail as long as your hand.',
    'Yarn over with the new colour and pull it through the loops on your hook.',
  ],
  tips: ['Tug both ends gently to even out the stitch.', 'Join a new ball of the same colour in the same way.'],
};

export const FASTENING_OFF: Explanation = {
  title: 'Fastening off',
  summary: 'Locks the last stitch, so that the work cannot unravel.',
  steps: [
    'After the last stitch, cut the yarn, leaving a tail as long as your hand.',
    'Yarn over with the tail and pull it through the loop on your hook.',
    'Keep lifting the hook until the end of the tail comes through.',
    'Pull the tail to tighten the knot.',
  ],
  tips: ['If you will sew with the tail, leave three times the length of the seam.'],
};

export function explainBackLoop(termsStyle: TermsStyle): Explanation {
  return {
    title: LOOP_TOPICS.back.title,
    summary: 'Leaves the front loops as a ridge. Row after row, it makes a stretchy rib.',
    steps: listShortStitchSteps('down into the middle of the next V, under its back loop only'),
    tips: [LOOP_TOPICS.back.tip, formatLoopTip('BLO', termsStyle)],
    stitch: STITCHES.sc,
    loop: 'back',
  };
}

export function explainFrontLoop(termsStyle: TermsStyle): Explanation {
  return {
    title: LOOP_TOPICS.front.title,
    summary: 'Leaves the back loops free behind the work, and makes a softer fabric that bends towards you.',
    steps: listShortStitchSteps('up under the front loop only of the next stitch, and out through the middle of its V'),
    tips: [LOOP_TOPICS.front.tip, formatLoopTip('FLO', termsStyle)],
    stitch: STITCHES.sc,
    loop: 'front',
  };
}

export function explainGrannyCluster(termsStyle: TermsStyle): Explanation {
  const { dc } = getStitchNames(termsStyle);
  return {
    title: 'Granny cluster',
    summary: `Three ${dc} stitches in one space: the building block of granny squares and stripes.`,
    steps: [
      `Work 1 ${dc} into the next chain space. The hook goes into the gap, under the whole chain.`,
      'Work 2 more into the same space, finishing each one.',
      'Chain 1 to make the space for the next row.',
    ],
    tips: ['For a corner, work 2 clusters into one space, with 2 or 3 chains between them.'],
  };
}
