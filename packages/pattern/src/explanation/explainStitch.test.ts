import { expect, it } from 'vitest';

import { deriveTogetherStitch, STITCHES } from '../stitches/stitchTable';
import { explainPatternStitch, explainStitch } from './explainStitch';

const KNOWN_STITCHES = Object.values(STITCHES).filter(({ id }) => id !== 'custom');

it.each(KNOWN_STITCHES)('gives $id at least two steps and a tip', (stitch) => {
  const { steps, tips } = explainStitch(stitch, 'US');

  expect(steps.length).toBeGreaterThanOrEqual(2);
  expect(tips).not.toEqual([]);
});

it('gives different steps to every stitch, except that dec is sc2tog', () => {
  const distinctSteps = new Set(KNOWN_STITCHES.map((stitch) => explainStitch(stitch, 'US').steps.join()));

  expect(distinctSteps.size).toBe(KNOWN_STITCHES.length - 1);
});

it('works the loops of a treble off in pairs', () => {
  expect(explainStitch(STITCHES.tr, 'US').steps).toEqual([
    'Yarn over twice, then insert the hook under both top loops of the next stitch.',
    'Yarn over and pull up a loop. You have 4 loops on the hook.',
    'Yarn over and pull through 2 loops, leaving 3 on the hook.',
    'Yarn over and pull through 2 loops, leaving 2 on the hook.',
    'Yarn over and pull through both loops.',
  ]);
});

it.each([
  ['sc', 2, 3],
  ['hdc', 2, 5],
  ['hdc', 3, 7],
  ['dc', 5, 6],
])('closes %s%itog through %i loops', (baseId, stitchCount, loopCount) => {
  const { steps } = explainStitch(deriveTogetherStitch(STITCHES[baseId], stitchCount), 'US');

  expect(steps.at(-1)).toBe(`Yarn over and pull through all ${loopCount} loops.`);
});

it('uses no US-only name in the steps or summary in UK terms', () => {
  const texts = KNOWN_STITCHES.map((stitch) => explainStitch(stitch, 'UK')).flatMap(({ summary, steps }) => [
    summary,
    ...steps,
  ]);

  expect(texts.filter((text) => /single crochet|half double/i.test(text))).toEqual([]);
});

it('names the stitch in the other terms', () => {
  expect(explainStitch(STITCHES.sc, 'UK')).toMatchObject({
    title: 'Double crochet',
    tips: expect.arrayContaining(['US patterns call this single crochet (sc).']),
  });
});

it('inserts the hook under the given loop', () => {
  expect(explainStitch(STITCHES.sc, 'US', 'back').steps[0]).toBe(
    'Insert the hook under only the back loop of the next stitch.',
  );
});

it("gives a pattern's own definition of a stitch", () => {
  const pattern = { termsStyle: 'US', specialStitches: [{ name: 'Shell', definition: '7 dc in one stitch.' }] };

  expect(explainPatternStitch(STITCHES.shell, pattern).summary).toBe('In this pattern: 7 dc in one stitch.');
});
