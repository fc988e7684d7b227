import type { GuideId } from './guideIds';

const REUSED_STITCH = 'Starting the next stitch in the second of the two that you joined. Both are used up.';
const POST_AND_TOP = 'Working into the top of the same stitch as well, which adds a stitch.';

export const COMMON_MISTAKES: Record<GuideId, string[]> = {
  'slip-knot': ['Pulling the knot so tight that the head of the hook cannot get back through the loop.'],
  chain: [
    'Making the loops on the narrow neck of the hook. Slide each one onto the shaft, which sets its size.',
    'Holding the chain far from the hook. Move your fingers up every few chains.',
  ],
  'magic-ring': [
    'Working over one strand only. The stitches must cover the tail too.',
    'Jerking the tail, which can snap it. Pull steadily, close to the ring.',
  ],
  'working-into-chain': [
    'Letting the chain twist. Keep every V facing you.',
    'Missing the last chain, next to the slip knot.',
  ],
  turning: ['Missing the first or last stitch, so that the piece narrows. Count each row.'],
  'joining-round': ['Working into the join on the next round, which adds a stitch each time.'],
  'changing-color': ['Finishing the stitch in the old colour, which leaves that colour on top of the next stitch.'],
  'fastening-off': ['Cutting the tail close to the knot. It needs weaving in, or it will work loose.'],
  'slip-stitch': ['Adding a second yarn over, which makes a taller stitch.'],
  'single-crochet': [
    'Catching one strand of the V instead of both.',
    'Pulling the first loop straight through the loop on the hook. That makes a slip stitch.',
  ],
  'half-double-crochet': ['Pulling through only 2 of the 3 loops. Take all three in one go.'],
  'double-crochet': [
    'Forgetting the yarn over before the hook goes in.',
    'Pulling through all 3 loops at once. Work them off two at a time.',
  ],
  treble: ['Losing a wrap as the hook goes in. Check for 4 loops after you pull up.'],
  'double-treble': ['Stopping a step early. You pull through 2 loops four times, until 1 is left.'],
  increase: ['Moving on for the second stitch. Look for the hole that the first one has stretched open.'],
  'dc-increase': ['Skipping the next stitch, which the pair can hide. Push them aside to find it.'],
  decrease: [REUSED_STITCH],
  'invisible-decrease': ['Making a yarn over between the two front loops.', REUSED_STITCH],
  hdc2tog: ['Leaving out the yarn over before the second stitch. You need 5 loops.', REUSED_STITCH],
  dc2tog: ['Finishing the first stitch. Stop when 2 loops are left on the hook.', REUSED_STITCH],
  'back-loop': ['Swapping loops after a turn. The back loop is always the one further from you as you work.'],
  'front-loop': ['Pulling hard on the single loop, which stretches it into a hole.'],
  'front-post': [POST_AND_TOP],
  'back-post': ['Bringing the yarn to the front. The whole stitch is made behind the work.', POST_AND_TOP],
  puff: ['Keeping the loops short and tight, so that the hook sticks on its way through.'],
  bobble: ['Finishing each stitch. One more loop should stay on the hook each time.'],
  popcorn: ['Leaving the dropped loop so short that it slips out of its stitch.'],
  shell: ['Miscounting the skipped stitches after the shell, because the fan covers the first one.'],
  'v-stitch': ['Working the next row between two Vs instead of into the middle of one.'],
  picot: ['Making the first chain too tight to get the hook back into it.'],
  'granny-cluster': ['Piercing the chain itself. Work around it, so that the stitches can slide.'],
};
