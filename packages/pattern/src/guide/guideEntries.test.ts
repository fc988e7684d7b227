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
