import type { SpecialStitch } from '@crochet/pattern';

import type { PatternSource } from './patternSource';

const STANDARD_DEFINITIONS = {
  Bobble:
    'Work 5 dc in the same stitch, leaving the last loop of each on the hook, then yarn over and pull through all 6 loops. Push it to the right side.',
  Popcorn:
    'Work 5 dc in the same stitch, take the hook out, insert it in the first of them, catch the dropped loop and pull it through.',
  Puff: 'Yarn over and pull up a tall loop 4 times in the same stitch, then yarn over and pull through all 9 loops.',
  Cluster:
    'Work 3 dc in the same place, leaving the last loop of each on the hook, then yarn over and pull through all 4 loops.',
  Picot: 'Ch 3, then sl st in the first of those chains. It does not count as a stitch.',
  'Spike st':
    'Insert the hook one row below the next stitch, pull up a loop to the height of the current row and finish as an sc.',
  'Loop st':
    'Wrap the yarn around your finger, pull both strands through the stitch, then yarn over and pull through all the loops on the hook.',
  FPsc: 'Insert the hook from front to back to front around the post of the stitch below, and finish as an sc.',
  BPsc: 'Insert the hook from back to front to back around the post of the stitch below, and finish as an sc.',
};

/** Returns the designer's definitions, and the standard one of each other special stitch that the rows name. */
export function listSpecialStitches({ pieces, specialStitches }: PatternSource): SpecialStitch[] {
  const text = pieces.map(({ rows }) => rows).join('\n');
  const definedNames = new Set(Object.keys(specialStitches).map((name) => name.toLowerCase()));
  const standardEntries = Object.entries(STANDARD_DEFINITIONS).filter(
    ([name]) => !definedNames.has(name.toLowerCase()) && new RegExp(`\\b${name}\\b`, 'i').test(text),
  );
  return [...Object.entries(specialStitches), ...standardEntries].map(([name, definition]) => ({ name, definition }));
}
