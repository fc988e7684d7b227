import type { StitchId } from '../stitches/stitchTable';
import type { StitchGuide } from './explanation';
import { listOpeningSteps } from './stitchSteps';

const DESIGNER_TIP = 'Designers vary this stitch. If your pattern describes its own version, follow that.';

/** The stitches that no general rule derives. `baseName` names the plain stitch that each is made of. */
export const NAMED_STITCH_GUIDES: Partial<Record<StitchId, (baseName: string) => StitchGuide>> = {
  ch: () => ({
    summary: 'A loop pulled through a loop. Chains start a piece, lift the yarn to a new row and make open spaces.',
    steps: [
      'Begin with one loop on the hook. For a new piece, that is a slip knot.',
      'Yarn over: bring the yarn over the hook from back to front.',
      'With the hook facing down, pull the yarn through the loop. That is one chain.',
    ],
    tips: [
      'Count the Vs. The slip knot and the loop on your hook do not count.',
      'If your starting edge is tight, make the chain with a hook one size larger.',
    ],
  }),
  slst: () => ({
    summary: 'A flat stitch that joins a round, or moves the yarn along without adding height.',
    steps: [
      'Insert the hook into the stitch.',
      'Yarn over.',
      'Pull the yarn through the stitch and straight on through the loop on your hook.',
    ],
    tips: ['Keep it loose if you will work into it later.', 'A slip stitch that joins a round is not usually counted.'],
  }),
  mr: () => ({
    summary: 'An adjustable starting loop that pulls closed, so that the centre has no hole.',
    steps: [
      'Wrap the yarn around two fingers so that the working yarn crosses over the tail.',
      'Insert the hook into the ring, catch the working yarn and pull up a loop.',
      'Chain 1 to hold it. This chain does not count as a stitch.',
      'Work the first round into the ring, over both the ring and the tail.',
      'Pull the tail until the centre closes.',
    ],
    tips: [
      'Leave a tail as long as your hand, and weave it around the ring so that it cannot work loose.',
      'If the ring is fiddly, chain 2 and work the first round into the second chain from the hook instead.',
    ],
  }),
  invdec: () => ({
    summary: 'Joins 2 stitches into 1 through their front loops, so that it hardly shows on the outside.',
    steps: [
      'Insert the hook up under the front loop only of the next stitch.',
      'Without a yarn over, insert it under the front loop of the stitch after. You have 3 loops on the hook.',
      'Yarn over and pull through the two front loops, leaving 2 on the hook.',
      'Yarn over and pull through both loops.',
    ],
    tips: ['Count it as 1 stitch.', 'It leaves two bars on the back, so it suits toys and other work in the round.'],
  }),
  revsc: (baseName) => ({
    summary: `Also called crab stitch: ${baseName} worked backwards, which makes a corded edge.`,
    steps: [
      'Do not turn. You will work back along the row that you have just made.',
      ...listOpeningSteps('sc', 'from front to back into the nearest stitch on the side of your hook hand'),
      'Yarn over and pull through both loops.',
    ],
    tips: ['The loops are meant to twist.', 'It is hard to work into, so keep it for the last row.'],
  }),
  bobble: (baseName) => ({
    summary: 'Several unfinished stitches in one place, closed together so that they bulge out.',
    steps: [
      `Start a ${baseName} in the next stitch, and stop before its last yarn over. You have 2 loops on the hook.`,
      'Do the same 4 more times in that stitch. You have 6 loops on the hook.',
      'Yarn over and pull through all 6 loops.',
    ],
    tips: ['A bobble counts as 1 stitch, and pops out on the side away from you.', DESIGNER_TIP],
  }),
  popcorn: (baseName) => ({
    summary: 'Several finished stitches in one place, folded into a firm, raised cup.',
    steps: [
      `Work 5 ${baseName} stitches into the next stitch, finishing each one.`,
      'Lengthen the loop a little and take the hook out.',
      'Insert the hook from front to back through the top of the first of the 5 stitches.',
      'Catch the dropped loop and pull it through.',
    ],
    tips: ['A popcorn counts as 1 stitch. Some patterns close it with a chain.', DESIGNER_TIP],
  }),
  puff: () => ({
    summary: 'Long, soft loops gathered in one stitch. It looks the same on both sides.',
    steps: [
      'Yarn over and insert the hook into the next stitch. Yarn over again and pull up a loop as tall as the row. You have 3 loops on the hook.',
      'Do the same twice more in that stitch. You have 7 loops on the hook.',
      'Yarn over and pull through all 7 loops.',
    ],
    tips: ['Pull every loop to the same height, and point the hook down to slide through them.', DESIGNER_TIP],
  }),
  cluster: (baseName) => ({
    summary: 'A few unfinished stitches that are closed together and share one top.',
    steps: [
      `Start a ${baseName}, and stop before its last yarn over. You have 2 loops on the hook.`,
      'Do the same twice more, where the pattern says. You have 4 loops on the hook.',
      'Yarn over and pull through all 4 loops.',
    ],
    tips: [`In granny squares, “cluster” often means 3 separate ${baseName} in one space.`, DESIGNER_TIP],
  }),
  shell: (baseName) => ({
    summary: 'Several tall stitches in one place, which spread out like a fan.',
    steps: [
      `Work 1 ${baseName} in the stitch or space that the pattern names.`,
      'Work the rest of the shell in that same place. Most shells have 5 stitches in all.',
    ],
    tips: ['The stitches on either side are usually skipped, to leave room for the fan.', DESIGNER_TIP],
  }),
  vst: (baseName) => ({
    summary: 'Two tall stitches in one place with a chain between them, in the shape of a V.',
    steps: [`Work 1 ${baseName} in the stitch or space.`, 'Chain 1.', `Work another ${baseName} in the same place.`],
    tips: ['The next row is usually worked into the chain space in the middle of each V.', DESIGNER_TIP],
  }),
  picot: () => ({
    summary: 'A tiny loop of chains that decorates an edge.',
    steps: [
      'Chain 3.',
      'Insert the hook into the first of those chains.',
      'Yarn over and pull through that chain and the loop on your hook.',
    ],
    tips: ['A picot does not count as a stitch.', DESIGNER_TIP],
  }),
  spike: (baseName) => ({
    summary: `A long ${baseName} that reaches down over earlier rows and draws a line of colour.`,
    steps: [
      'Insert the hook straight below the next stitch, as many rows down as the pattern says.',
      'Yarn over and pull up a long loop, level with the current row.',
      'Yarn over and pull through both loops.',
    ],
    tips: ['The spike replaces the stitch that it covers.', 'If the fabric puckers, pull the loop up higher.'],
  }),
  loop: (baseName) => ({
    summary: `A ${baseName} that holds a long loop, for fur, hair and fringes.`,
    steps: [
      'Insert the hook into the next stitch, with the yarn wrapped over your raised index finger.',
      'Reach over the near strand, catch the strand behind your finger and pull it through the stitch.',
      'Keeping the long loop on your finger, yarn over and pull through all the loops on the hook.',
      'Slide your finger out.',
    ],
    tips: ['The loops form on the side away from you.', 'Hold your finger at the same height for even loops.'],
  }),
  custom: () => ({
    summary: 'A stitch that this pattern defines for itself.',
    steps: [],
    tips: ['Look for it under “Special stitches” or “Abbreviations”, near the start of the pattern.'],
  }),
};
