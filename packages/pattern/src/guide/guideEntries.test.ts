import { expect, it } from 'vitest';

import { deriveShapingStitch, STITCHES } from '../stitches/stitchTable';
import { findGuideId, getGuideEntry } from './guideEntries';
import { GUIDE_IDS } from './guideIds';
import { scheduleMotions } from './scheduleMotions';
import { getVideoScript } from './videoScripts';

it.each(GUIDE_IDS)('has motions for each written step of %s', (id) => {
  expect(getVideoScript(id).steps).toHaveLength(getGuideEntry(id, 'US').steps.length);
});

it('demonstrates every entry at working speed', () => {
  expect(GUIDE_IDS.filter((id) => scheduleMotions(getVideoScript(id)).repeatStartSeconds === null)).toEqual([]);
});

it('shows different motions in every video', () => {
  expect(new Set(GUIDE_IDS.map((id) => JSON.stringify(getVideoScript(id).steps))).size).toBe(31);
});

it('names a stitch in UK terms', () => {
  expect(getGuideEntry('single-crochet', 'UK').title).toBe('Double crochet');
});

it('gives the turning chains in UK terms', () => {
  expect(getGuideEntry('turning', 'UK').tips[0]).toContain(
    '1 for a row of double crochet, 2 for half treble and 3 for treble',
  );
});

it('writes every step for either hand', () => {
  const steps = GUIDE_IDS.flatMap((id) => getGuideEntry(id, 'US').steps);

  expect(steps.filter((step) => /\b(?:left|right|clockwise)\b/.test(step))).toEqual([]);
});

it.each([
  ['inc', STITCHES.inc, 'both', 'increase'],
  ['dc inc', deriveShapingStitch(STITCHES.dc, STITCHES.inc), 'both', 'dc-increase'],
  ['sc2tog', STITCHES.sc2tog, 'both', 'decrease'],
  ['hdc dec', deriveShapingStitch(STITCHES.hdc, STITCHES.dec), 'both', 'hdc2tog'],
  ['invdec', STITCHES.invdec, 'both', 'invisible-decrease'],
  ['sc in the back loop', STITCHES.sc, 'back', 'back-loop'],
  ['dc in the back loop', STITCHES.dc, 'back', 'double-crochet'],
  ['a stitch without a video', STITCHES.spike, 'both', undefined],
])('finds the entry for %s', (_name, stitch, loop, expectedId) => {
  expect(findGuideId(stitch, loop)).toBe(expectedId);
});
